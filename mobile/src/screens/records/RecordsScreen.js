import { formatCount } from '@ridebell/domain';
import IconButton from '../../components/controls/IconButton';
import UnderlineTabs from '../../components/controls/UnderlineTabs';
import Column from '../../components/layout/Column';
import Screen from '../../components/layout/Screen';
import { usePendingLinkRequests } from '../../hooks/useRiderLinks';
import RecordList from './list/RecordList';
import RecordsMenu from './list/RecordsMenu';
import RiderList from './list/RiderList';

/** The route's optional params are the open tab, `recordType`, and the Riders tab's `filter`. */
export default function RecordsScreen({ navigation, route }) {
  const { recordType = 'vehicle', filter } = route.params ?? {};
  const requestCount = usePendingLinkRequests().data?.totalCount ?? 0;
  const tabs = [
    { value: 'vehicle', label: 'Vehicles' },
    { value: 'driver', label: 'Drivers' },
    { value: 'client', label: 'Clients' },
    {
      value: 'rider',
      label: 'Riders',
      notice: requestCount > 0 ? formatCount(requestCount, 'link request') : undefined,
    },
  ];

  const actions = (
    <>
      <RecordsMenu />
      <IconButton
        icon="add"
        label={`New ${recordType}`}
        onPress={() => navigation.navigate('RecordEditor', { recordType })}
      />
    </>
  );

  return (
    <Screen title="Records" actions={actions}>
      <Column hasScreenPadding>
        <UnderlineTabs
          options={tabs}
          value={recordType}
          onChange={(value) => navigation.setParams({ recordType: value, filter: undefined })}
        />
      </Column>
      {recordType === 'rider' ? (
        <RiderList
          filter={filter}
          requestCount={requestCount}
          onFilterChange={(value) => navigation.setParams({ filter: value })}
        />
      ) : (
        <RecordList key={recordType} recordType={recordType} />
      )}
    </Screen>
  );
}

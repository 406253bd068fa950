import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@ridebell/domain';
import { useState } from 'react';
import ShortcutCard from '../../../components/display/ShortcutCard';
import { useUnpinnedAddresses } from '../../../hooks/usePlaces';
import RecordList from './RecordList';
import RiderFilterChips from './RiderFilterChips';

export default function RiderList({ filter, requestCount, onFilterChange }) {
  const navigation = useNavigation();
  const [client, setClient] = useState(null);
  const unpinnedCount = useUnpinnedAddresses().data?.totalCount ?? 0;

  const header = (
    <>
      {requestCount > 0 && (
        <ShortcutCard
          icon="person-add"
          tone="info"
          title={formatCount(requestCount, 'link request')}
          subtitle="Waiting for your approval"
          onPress={() => navigation.navigate('LinkRequests')}
        />
      )}
      {unpinnedCount > 0 && (
        <ShortcutCard
          icon="location"
          title={`${formatCount(unpinnedCount, 'address needs', 'addresses need')} a pin`}
          subtitle="Set them before you schedule"
          onPress={() => navigation.navigate('MissingPins')}
        />
      )}
    </>
  );

  return (
    <RecordList
      recordType="rider"
      filters={{ filter, clientId: client?.id }}
      header={requestCount + unpinnedCount > 0 && header}
      filterControls={
        <RiderFilterChips
          filter={filter}
          client={client}
          onFilterChange={onFilterChange}
          onClientChange={setClient}
        />
      }
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@ridebell/domain';
import { useState } from 'react';
import { useRecordList } from '../../hooks/useRecords';
import PillButton from '../controls/PillButton';
import Banner from '../feedback/Banner';
import QueryList from '../lists/QueryList';
import NoRecordsState from '../records/NoRecordsState';
import SearchSheet from '../sheets/SearchSheet';
import RiderChoiceRow from './RiderChoiceRow';
import RiderFilters from './RiderFilters';
import { useRiderSelection } from './useRiderSelection';

/** A multiple selection of at most `maxCount` riders. `lockedRiderIds` are on the trip already. */
export default function RiderSelectionSheet({
  initialRiders = [],
  lockedRiderIds = [],
  maxCount,
  limitMessage,
  formatConfirmLabel,
  onConfirm,
  ...sheetProps
}) {
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const [client, setClient] = useState(null);
  const query = useRecordList('rider', { search, clientId: client?.id });
  const selection = useRiderSelection(query, { initialRiders, lockedRiderIds, maxCount });
  const isOverLimit = selection.riders.length > maxCount;

  const footer = (
    <>
      {isOverLimit && (
        <Banner
          title={limitMessage}
          message={`Choose at most ${formatCount(maxCount, 'rider')}.`}
        />
      )}
      <PillButton
        label={formatConfirmLabel(selection.riders.length)}
        disabled={!selection.hasChanges || isOverLimit}
        onPress={() => onConfirm(selection.riders)}
      />
    </>
  );

  return (
    <SearchSheet
      {...sheetProps}
      searchLabel="Search riders"
      onSearch={setSearch}
      filters={<RiderFilters client={client} onClientChange={setClient} selection={selection} />}
      hasUnsavedChanges={selection.hasChanges}
      footer={footer}
    >
      <QueryList
        query={query}
        canRefresh={false}
        renderRow={(rider) => <RiderChoiceRow rider={rider} selection={selection} />}
        emptyState={
          <NoRecordsState
            recordType="rider"
            isFiltered={search !== '' || client !== null}
            onAdd={() => navigation.navigate('RecordEditor', { recordType: 'rider' })}
          />
        }
      />
    </SearchSheet>
  );
}

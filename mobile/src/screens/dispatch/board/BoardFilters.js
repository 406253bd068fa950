import { filterBoardEntries, formatCount, MANIFEST_STATUSES } from '@ridebell/domain';
import { useState } from 'react';
import ChipRow from '../../../components/controls/ChipRow';
import FilterChip from '../../../components/controls/FilterChip';
import RecordPickerSheet from '../../../components/records/RecordPickerSheet';
import OptionSheet from '../../../components/sheets/OptionSheet';
import { MANIFEST_STATUS_STYLES } from '../../../utils/statusStyles';

function listStatusOptions(entries) {
  return [undefined, ...MANIFEST_STATUSES].map((status) => ({
    value: status,
    label: MANIFEST_STATUS_STYLES[status]?.label ?? 'Any status',
    description: formatCount(filterBoardEntries(entries, { status }).length, 'trip'),
  }));
}

/** `filters` is `{ needsAttention, driverId, driverName, status }`, each optional. */
export default function BoardFilters({ entries, filters, onChange }) {
  const [openSheet, setOpenSheet] = useState(null);
  const { needsAttention, driverId, driverName, status } = filters;
  const problemCount = filterBoardEntries(entries, { needsAttention: true }).length;
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <ChipRow>
        <FilterChip
          label={`All ${entries.length}`}
          isSelected={!needsAttention && !driverId && !status}
          onPress={() => onChange({})}
        />
        {(problemCount > 0 || needsAttention) && (
          <FilterChip
            label={`Needs attention ${problemCount}`}
            isSelected={needsAttention}
            onPress={() => onChange({ needsAttention: !needsAttention })}
          />
        )}
        <FilterChip
          label={driverName ?? 'Driver'}
          hasMenu
          isSelected={Boolean(driverId)}
          onPress={() => setOpenSheet('driver')}
        />
        <FilterChip
          label={MANIFEST_STATUS_STYLES[status]?.label ?? 'Status'}
          hasMenu
          isSelected={Boolean(status)}
          onPress={() => setOpenSheet('status')}
        />
      </ChipRow>
      {openSheet === 'driver' && (
        <RecordPickerSheet
          recordType="driver"
          title="Filter by driver"
          noneLabel="Any driver"
          selectedId={driverId}
          onChange={(driver) =>
            onChange({ ...filters, driverId: driver?.id, driverName: driver?.name })
          }
          onClose={closeSheet}
        />
      )}
      {openSheet === 'status' && (
        <OptionSheet
          title="Filter by status"
          options={listStatusOptions(entries)}
          value={status}
          onChange={(value) => onChange({ ...filters, status: value })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

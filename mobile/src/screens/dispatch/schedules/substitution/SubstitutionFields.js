import { addDays, LIMITS } from '@ridebell/domain';
import { useState } from 'react';
import ChipRow from '../../../../components/controls/ChipRow';
import FilterChip from '../../../../components/controls/FilterChip';
import UnderlineTabs from '../../../../components/controls/UnderlineTabs';
import DateRangeFields from '../../../../components/forms/DateRangeFields';
import SelectorRow from '../../../../components/forms/SelectorRow';
import Column from '../../../../components/layout/Column';
import RecordPickerSheet from '../../../../components/records/RecordPickerSheet';
import { useRecord } from '../../../../hooks/useRecords';
import { RECORD_TYPES } from '../../../../utils/recordTypes';
import SubstitutePickerSheet from './SubstitutePickerSheet';

const RESOURCE_TABS = [
  { value: 'driver', label: 'Driver' },
  { value: 'vehicle', label: 'Vehicle' },
];

const DURATIONS = [
  { label: '1 day', dateCount: 1 },
  { label: '1 week', dateCount: 7 },
  { label: '4 weeks', dateCount: 28 },
  { label: '1 year', dateCount: LIMITS.scheduleDays },
];

/** Calls `onChange` with the changed fields of `substitution`. `manifests` are those that it affects. */
export default function SubstitutionFields({ substitution, manifests, minDate, onChange }) {
  const { resourceType, originalId, substitute, startDate, endDate } = substitution;
  const { icon, getTitle } = RECORD_TYPES[resourceType];
  const { data: original, isLoading } = useRecord(resourceType, originalId);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  function changeResourceType(newType) {
    if (newType !== resourceType)
      onChange({ resourceType: newType, originalId: null, substitute: null });
  }

  function renderDurationChip({ label, dateCount }) {
    const lastDate = addDays(startDate, dateCount - 1);
    return (
      <FilterChip
        key={label}
        label={label}
        isSelected={lastDate === endDate}
        onPress={() => onChange({ endDate: lastDate })}
      />
    );
  }

  return (
    <Column>
      <UnderlineTabs options={RESOURCE_TABS} value={resourceType} onChange={changeResourceType} />
      <Column gap="smallGap">
        <SelectorRow
          icon={icon}
          label="Replace"
          value={original && getTitle(original)}
          placeholder={isLoading ? 'Loading…' : `Choose a ${resourceType}`}
          onPress={() => setOpenSheet('original')}
        />
        <Column gap="tinyGap">
          <DateRangeFields
            range={substitution}
            minDate={minDate}
            maxDateCount={LIMITS.scheduleDays}
            onChange={onChange}
          />
          <ChipRow>{DURATIONS.map(renderDurationChip)}</ChipRow>
          <SelectorRow
            icon="swap-horizontal"
            label="With"
            value={substitute && getTitle(substitute)}
            placeholder="Choose a substitute"
            disabled={manifests.length === 0}
            onPress={() => setOpenSheet('substitute')}
          />
        </Column>
      </Column>
      {openSheet === 'original' && (
        <RecordPickerSheet
          recordType={resourceType}
          title={`Which ${resourceType}?`}
          selectedId={originalId}
          onChange={({ id }) => onChange({ originalId: id, substitute: null })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'substitute' && (
        <SubstitutePickerSheet
          substitution={substitution}
          manifests={manifests}
          onChange={(resource) => onChange({ substitute: resource })}
          onClose={closeSheet}
        />
      )}
    </Column>
  );
}

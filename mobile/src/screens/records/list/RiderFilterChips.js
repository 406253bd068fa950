import { RIDER_FILTERS } from '@ridebell/domain';
import { useState } from 'react';
import ChipRow from '../../../components/controls/ChipRow';
import FilterChip from '../../../components/controls/FilterChip';
import RecordPickerSheet from '../../../components/records/RecordPickerSheet';

const FILTER_LABELS = {
  needs_pin: 'Needs a map pin',
  no_guardian: 'No guardian',
  address_changed: 'Address changed',
};

export default function RiderFilterChips({ filter, client, onFilterChange, onClientChange }) {
  const [isChoosingClient, setIsChoosingClient] = useState(false);

  function clearFilters() {
    onFilterChange(undefined);
    onClientChange(null);
  }

  return (
    <>
      <ChipRow>
        <FilterChip label="All" isSelected={!filter && !client} onPress={clearFilters} />
        <FilterChip
          label={client?.name ?? 'Client'}
          hasMenu
          isSelected={Boolean(client)}
          onPress={() => setIsChoosingClient(true)}
        />
        {/* A filter that another screen chose would be scrolled out of view among the others. */}
        {(filter ? [filter] : RIDER_FILTERS).map((value) => (
          <FilterChip
            key={value}
            label={FILTER_LABELS[value]}
            icon={filter && 'close'}
            isSelected={value === filter}
            onPress={() => onFilterChange(value === filter ? undefined : value)}
          />
        ))}
      </ChipRow>
      {isChoosingClient && (
        <RecordPickerSheet
          recordType="client"
          title="Client"
          selectedId={client?.id}
          noneLabel="All clients"
          onChange={onClientChange}
          onClose={() => setIsChoosingClient(false)}
        />
      )}
    </>
  );
}

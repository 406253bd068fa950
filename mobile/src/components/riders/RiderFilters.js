import { useState } from 'react';
import FilterChip from '../controls/FilterChip';
import TextButton from '../controls/TextButton';
import Row from '../layout/Row';
import RecordPickerSheet from '../records/RecordPickerSheet';

export default function RiderFilters({ client, onClientChange, selection }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Row gap="none" isSpread wraps>
      <FilterChip
        label={client?.name ?? 'All clients'}
        isSelected={client !== null}
        hasMenu
        onPress={() => setIsPickerOpen(true)}
      />
      <TextButton
        label={selection.areAllSelected ? 'Select none' : 'Select all'}
        disabled={!selection.canToggleAll}
        onPress={selection.toggleAll}
      />
      {isPickerOpen && (
        <RecordPickerSheet
          recordType="client"
          title="Client"
          noneLabel="All clients"
          selectedId={client?.id}
          onChange={onClientChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Row>
  );
}

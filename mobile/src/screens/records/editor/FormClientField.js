import { useState } from 'react';
import { useController } from 'react-hook-form';
import SelectorRow from '../../../components/forms/SelectorRow';
import RecordPickerSheet from '../../../components/records/RecordPickerSheet';

export default function FormClientField({ form, initialClientName }) {
  const { field, fieldState } = useController({ control: form.control, name: 'clientId' });
  const [clientName, setClientName] = useState(initialClientName);
  const [isOpen, setIsOpen] = useState(false);

  function chooseClient(client) {
    field.onChange(client?.id ?? null);
    setClientName(client?.name);
  }

  return (
    <>
      <SelectorRow
        icon="business"
        label="Client"
        value={clientName}
        placeholder="No client"
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <RecordPickerSheet
          recordType="client"
          title="Client"
          selectedId={field.value}
          noneLabel="No client"
          onChange={chooseClient}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

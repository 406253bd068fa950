import { useState } from 'react';
import { useController } from 'react-hook-form';
import SelectorRow from '../../../../components/forms/SelectorRow';
import RecordPickerSheet from '../../../../components/records/RecordPickerSheet';
import { useRecord } from '../../../../hooks/useRecords';

const NEW_RECORD_LABEL = 'Add a new driver';

/** Chooses the driver record that an invitation connects to the new account. */
export default function DriverRecordField({ form }) {
  const { field, fieldState } = useController({ control: form.control, name: 'driverId' });
  const { data: driver } = useRecord('driver', field.value);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectorRow
        icon="person"
        label="Driver record"
        value={field.value ? driver?.name : NEW_RECORD_LABEL}
        placeholder="An existing driver"
        hint="Already in Records? Choose them, so that they see their manifests."
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <RecordPickerSheet
          recordType="driver"
          title="Driver record"
          selectedId={field.value}
          noneLabel={NEW_RECORD_LABEL}
          onChange={(record) => field.onChange(record?.id ?? null)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

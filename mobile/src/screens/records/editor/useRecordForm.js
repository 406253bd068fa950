import { clientSchema, driverSchema, riderSchema, vehicleSchema } from '@ridebell/domain';
import { useState } from 'react';
import { useCreationId } from '../../../hooks/useCreationId';
import { useCreateRecord, useUpdateRecord } from '../../../hooks/useRecords';
import { useRequestForm } from '../../../hooks/useRequestForm';

const SCHEMAS = {
  vehicle: vehicleSchema,
  driver: driverSchema,
  client: clientSchema,
  rider: riderSchema,
};

const NEW_RECORD_VALUES = {
  vehicle: { label: '', plate: '', capacity: '', wheelchairSlots: 0, active: true },
  driver: { name: '', licenseNo: '', active: true },
  client: { name: '', contactEmail: '', notes: '' },
  rider: {
    name: '',
    externalId: '',
    clientId: null,
    defaultPickup: null,
    defaultDropoff: null,
    needs: '',
    usesWheelchair: false,
    defaultEscortCount: 0,
  },
};

function getFormValues(recordType, record) {
  const entries = Object.entries(NEW_RECORD_VALUES[recordType]);
  return Object.fromEntries(entries.map(([name, value]) => [name, record?.[name] ?? value]));
}

function pickChangedValues(values, initialValues) {
  const isChanged = ([name, value]) =>
    JSON.stringify(value) !== JSON.stringify(initialValues[name]);
  return Object.fromEntries(Object.entries(values).filter(isChanged));
}

/** A record's form. An edit sends only the changed fields, so it keeps a colleague's other changes. */
export function useRecordForm(recordType, record, onSaved) {
  const schema = SCHEMAS[recordType];
  const [defaultValues] = useState(() => getFormValues(recordType, record));
  const id = useCreationId();
  const creation = useCreateRecord(recordType);
  const update = useUpdateRecord(recordType, record?.id);

  async function saveRecord(values) {
    const savedRecord = record
      ? await update.mutateAsync(pickChangedValues(values, schema.parse(defaultValues)))
      : await creation.mutateAsync({ ...values, id });
    onSaved(savedRecord);
  }

  const form = useRequestForm({ schema, defaultValues, onSubmit: saveRecord });
  return { ...form, updateError: update.error };
}

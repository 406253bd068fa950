import { planNameSchema, planPassengerCountSchema } from '@ridebell/domain';
import FormTextField from '../../../../components/forms/FormTextField';
import SubmitButton from '../../../../components/forms/SubmitButton';
import ScrollContent from '../../../../components/layout/ScrollContent';
import ModalSheet from '../../../../components/sheets/ModalSheet';
import { useRequestForm } from '../../../../hooks/useRequestForm';

const TEXT_FIELDS = {
  name: {
    title: 'Name',
    schema: planNameSchema,
    label: 'Trip name',
    placeholder: 'Route 4 AM',
    hint: 'Without a name, the trip is listed by its first time.',
    autoCapitalize: 'sentences',
  },
  passengerCount: {
    title: 'Passengers',
    schema: planPassengerCountSchema,
    label: 'Number of passengers',
    hint: 'Count everyone but the driver. If this is empty, the rider list is counted.',
    keyboardType: 'number-pad',
  },
};

/** Edits the plan's `name` or `passengerCount`. */
export default function TextFieldSheet({ editor: { plan, changePlan }, name, onClose }) {
  const { title, schema, ...fieldProps } = TEXT_FIELDS[name];
  const form = useRequestForm({
    schema,
    defaultValues: { [name]: String(plan[name] ?? '') },
    onSubmit(values) {
      changePlan(values);
      onClose();
    },
  });

  return (
    <ModalSheet
      title={title}
      hasUnsavedChanges={form.isDirty}
      footer={<SubmitButton form={form} label="Done" />}
      onClose={onClose}
    >
      <ScrollContent>
        <FormTextField form={form} name={name} autoFocus autoComplete="off" {...fieldProps} />
      </ScrollContent>
    </ModalSheet>
  );
}

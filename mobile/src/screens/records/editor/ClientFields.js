import FormEmailField from '../../../components/forms/FormEmailField';
import FormTextField from '../../../components/forms/FormTextField';

export default function ClientFields({ form }) {
  return (
    <>
      <FormTextField
        form={form}
        name="name"
        label="Name"
        hint="A school, clinic or company that you drive for"
        autoCapitalize="words"
        nextField="contactEmail"
      />
      <FormEmailField
        form={form}
        name="contactEmail"
        label="Contact email (optional)"
        autoComplete="off"
        nextField="notes"
      />
      <FormTextField form={form} name="notes" label="Notes (optional)" multiline />
    </>
  );
}

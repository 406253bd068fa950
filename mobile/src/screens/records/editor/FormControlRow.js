import { useController } from 'react-hook-form';
import FieldMessage from '../../../components/forms/FieldMessage';

/** Connects a `SwitchRow` or `StepperRow` to the field `name`, and shows its error. */
export default function FormControlRow({ component: Control, form, name, ...rowProps }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <>
      <Control value={field.value} onChange={field.onChange} {...rowProps} />
      <FieldMessage error={fieldState.error?.message} />
    </>
  );
}

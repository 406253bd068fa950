import { useController } from 'react-hook-form';
import TextField from './TextField';

/** A `TextField` for `name` in a `useRequestForm` form. The return key focuses `nextField`, or else submits. */
export default function FormTextField({ form, name, nextField, ...fieldProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  const returnKeyProps = nextField
    ? {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextField),
      }
    : { returnKeyType: 'done', onSubmitEditing: form.submitForm };
  return (
    <TextField
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...(!fieldProps.multiline && returnKeyProps)}
      {...fieldProps}
    />
  );
}

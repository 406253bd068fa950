import FormTextField from './FormTextField';

export default function FormEmailField(fieldProps) {
  return (
    <FormTextField
      name="email"
      label="Email"
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      {...fieldProps}
    />
  );
}

import FormTextField from '../forms/FormTextField';

export default function DisplayNameField(fieldProps) {
  return (
    <FormTextField
      name="displayName"
      label="Your name"
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

import { MIN_PASSWORD_LENGTH } from '@ridebell/domain';
import FormPasswordField from '../forms/FormPasswordField';

export default function NewPasswordField({ form, label = 'New password' }) {
  return (
    <FormPasswordField
      form={form}
      name="password"
      label={label}
      hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
      isNew
    />
  );
}

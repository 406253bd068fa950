import { signInSchema } from '@ridebell/domain';
import FormEmailField from '../../components/forms/FormEmailField';
import FormPasswordField from '../../components/forms/FormPasswordField';
import SubmitButton from '../../components/forms/SubmitButton';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import { usePasswordSignIn } from '../../hooks/useAccount';
import { useRequestForm } from '../../hooks/useRequestForm';

export default function SignInScreen() {
  const signIn = usePasswordSignIn();
  const form = useRequestForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: signIn,
  });
  return (
    <Screen title="Sign in" footer={<SubmitButton form={form} label="Sign in" />}>
      <ScrollContent>
        <FormEmailField form={form} nextField="password" />
        <FormPasswordField form={form} name="password" label="Password" />
      </ScrollContent>
    </Screen>
  );
}

import { signUpSchema } from '@ridebell/domain';
import DisplayNameField from '../../components/account/DisplayNameField';
import NewPasswordField from '../../components/account/NewPasswordField';
import TextButton from '../../components/controls/TextButton';
import FormEmailField from '../../components/forms/FormEmailField';
import FormIntro from '../../components/forms/FormIntro';
import SubmitButton from '../../components/forms/SubmitButton';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useSignIn } from '../../hooks/useSignIn';

export default function SignUpScreen({ navigation }) {
  const { signUp } = useSignIn();
  const form = useRequestForm({
    schema: signUpSchema,
    defaultValues: { displayName: '', email: '', password: '' },
    onSubmit: signUp,
  });
  useDiscardGuard(form.isDirty);

  return (
    <Screen title="Create account" footer={<SubmitButton form={form} label="Sign up" />}>
      <ScrollContent>
        <FormIntro icon="person-add">
          One account, whether you plan trips, drive them or follow a rider.
        </FormIntro>
        <DisplayNameField form={form} nextField="email" />
        <FormEmailField form={form} nextField="password" textContentType="username" />
        <NewPasswordField form={form} label="Password" />
        <TextButton
          icon="mail-outline"
          label="Email me a code instead"
          onPress={() => navigation.navigate('RequestCode', { email: form.getValues('email') })}
        />
      </ScrollContent>
    </Screen>
  );
}

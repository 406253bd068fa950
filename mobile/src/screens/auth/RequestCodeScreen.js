import { SIGN_IN_CODE_LENGTH, signInCodeRequestSchema } from '@ridebell/domain';
import FormEmailField from '../../components/forms/FormEmailField';
import FormIntro from '../../components/forms/FormIntro';
import SubmitButton from '../../components/forms/SubmitButton';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useSignIn } from '../../hooks/useSignIn';

export default function RequestCodeScreen({ navigation, route }) {
  const { email: initialEmail, isPasswordForgotten = false } = route.params;
  const { requestCode } = useSignIn();
  const form = useRequestForm({
    schema: signInCodeRequestSchema,
    defaultValues: { email: initialEmail },
    async onSubmit({ email }) {
      await requestCode(email);
      navigation.navigate('EnterCode', { email, isPasswordForgotten });
    },
  });
  const nextStep = isPasswordForgotten ? 'Then you choose a new password.' : 'No password needed.';

  return (
    <Screen
      title={isPasswordForgotten ? 'Reset password' : 'Sign in by code'}
      footer={<SubmitButton form={form} label="Send code" />}
    >
      <ScrollContent>
        <FormIntro icon="mail">{`We'll email you a ${SIGN_IN_CODE_LENGTH}-digit code. ${nextStep}`}</FormIntro>
        <FormEmailField form={form} />
      </ScrollContent>
    </Screen>
  );
}

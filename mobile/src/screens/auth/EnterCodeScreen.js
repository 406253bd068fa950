import { SIGN_IN_CODE_LIFETIME_MINUTES, signInCodeSchema } from '@ridebell/domain';
import AppText from '../../components/display/AppText';
import FormIntro from '../../components/forms/FormIntro';
import SubmitButton from '../../components/forms/SubmitButton';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useSignIn } from '../../hooks/useSignIn';
import ResendCodeButton from './ResendCodeButton';
import SignInCodeField from './SignInCodeField';

export default function EnterCodeScreen({ route }) {
  const { email, isPasswordForgotten } = route.params;
  const { signInWithCode } = useSignIn();
  const form = useRequestForm({
    schema: signInCodeSchema,
    defaultValues: { email, code: '' },
    onSubmit: (input) => signInWithCode(input, { isPasswordForgotten }),
  });

  return (
    <Screen title="Check your email" footer={<SubmitButton form={form} label="Continue" />}>
      <ScrollContent>
        <FormIntro icon="mail-unread">
          We sent a code to <AppText variant="label">{email}</AppText>
          {`. It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`}
        </FormIntro>
        <SignInCodeField form={form} />
        <ResendCodeButton email={email} onSent={() => form.resetField('code')} />
      </ScrollContent>
    </Screen>
  );
}

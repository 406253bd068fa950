import { passwordChangeSchema } from '@ridebell/domain';
import NewPasswordField from '../../components/account/NewPasswordField';
import TextButton from '../../components/controls/TextButton';
import FormIntro from '../../components/forms/FormIntro';
import SubmitButton from '../../components/forms/SubmitButton';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import { useSession } from '../../context/SessionProvider';
import { useToast } from '../../context/ToastProvider';
import { useChangePassword } from '../../hooks/useAccount';
import { useRequestForm } from '../../hooks/useRequestForm';

const EXPLANATIONS = {
  forgotten: "You're signed in. Choose the password that you'll use next time.",
  revoked:
    'Your email is now confirmed. To keep the account yours alone, we removed its old password and signed out other phones.',
};
const RESET_EXPIRED_MESSAGE =
  'Too much time has passed since you entered the code. Tap Skip, sign out, and ask for a new code.';

/** Offers a new password after a sign-in by code, for the reason in the session's `passwordPrompt`. */
export default function NewPasswordScreen() {
  const { passwordPrompt, setPasswordPrompt } = useSession();
  const showToast = useToast();
  const { mutateAsync: changePassword } = useChangePassword();
  const form = useRequestForm({
    schema: passwordChangeSchema,
    defaultValues: { password: '' },
    async onSubmit(input) {
      try {
        await changePassword(input);
      } catch (error) {
        // After the reset window, the server asks for the current password again.
        throw error.code === 'wrong_password' ? new Error(RESET_EXPIRED_MESSAGE) : error;
      }
      setPasswordPrompt(null);
      showToast('Password saved');
    },
  });

  return (
    <Screen
      title="Set a password"
      hasBackButton={false}
      actions={<TextButton label="Skip" tone="neutral" onPress={() => setPasswordPrompt(null)} />}
      footer={<SubmitButton form={form} label="Save password" />}
    >
      <ScrollContent>
        <FormIntro icon="key">{EXPLANATIONS[passwordPrompt]}</FormIntro>
        <NewPasswordField form={form} />
      </ScrollContent>
    </Screen>
  );
}

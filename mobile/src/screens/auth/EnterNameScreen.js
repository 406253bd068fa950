import { profileSchema } from '@ridebell/domain';
import DisplayNameField from '../../components/account/DisplayNameField';
import TextButton from '../../components/controls/TextButton';
import FormIntro from '../../components/forms/FormIntro';
import SubmitButton from '../../components/forms/SubmitButton';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import { useSession } from '../../context/SessionProvider';
import { useUpdateProfile } from '../../hooks/useAccount';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useSignOut } from '../../hooks/useSignOut';

/** Asks for the name of an account that a sign-in code created. */
export default function EnterNameScreen() {
  const { user } = useSession();
  const signOut = useSignOut();
  const { mutateAsync: updateProfile } = useUpdateProfile();
  const form = useRequestForm({
    schema: profileSchema,
    defaultValues: { displayName: '' },
    onSubmit: updateProfile,
  });

  return (
    <Screen
      title="Almost there"
      hasBackButton={false}
      actions={<TextButton label="Sign out" tone="neutral" onPress={signOut} />}
      footer={<SubmitButton form={form} label="Continue" />}
    >
      <ScrollContent>
        <FormIntro icon="person">
          {`This is a new account for ${user.email}. Add your name, so that people recognize you.`}
        </FormIntro>
        <DisplayNameField form={form} />
      </ScrollContent>
    </Screen>
  );
}

import { INVITATION_CODE_LENGTH, invitationAcceptanceSchema } from '@ridebell/domain';
import FormIntro from '../../../components/forms/FormIntro';
import SubmitButton from '../../../components/forms/SubmitButton';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import { useSession } from '../../../context/SessionProvider';
import { useAcceptInvitation, useSwitchMembership } from '../../../hooks/useAccount';
import { useRequestForm } from '../../../hooks/useRequestForm';
import CodeField from './CodeField';

export default function AcceptInvitationScreen({ navigation }) {
  const { user, membership } = useSession();
  const { mutateAsync: acceptInvitation } = useAcceptInvitation();
  const switchMembership = useSwitchMembership();
  const form = useRequestForm({
    schema: invitationAcceptanceSchema,
    defaultValues: { invitationCode: '' },
    async onSubmit(input) {
      const { id } = await acceptInvitation(input);
      // A driver who is invited to another driver record keeps their membership.
      if (id === membership?.id) navigation.popToTop();
      else await switchMembership(id);
    },
  });

  return (
    <Screen title="Staff invitation" footer={<SubmitButton form={form} label="Join" />}>
      <ScrollContent>
        <FormIntro icon="mail-open">{`Enter the code that your admin emailed to ${user.email}.`}</FormIntro>
        <CodeField
          form={form}
          name="invitationCode"
          label="Invitation code"
          hint={`${INVITATION_CODE_LENGTH} characters. Sent to another email? Sign in with it.`}
        />
      </ScrollContent>
    </Screen>
  );
}

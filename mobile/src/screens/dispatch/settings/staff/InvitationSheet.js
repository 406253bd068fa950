import ActionSheet from '../../../../components/sheets/ActionSheet';
import { useRunAction } from '../../../../hooks/useRunAction';
import { useResendInvitation, useRevokeInvitation } from '../../../../hooks/useStaff';

export default function InvitationSheet({ invitation: { id, email }, onClose }) {
  const { mutateAsync: resendInvitation } = useResendInvitation();
  const { mutateAsync: revokeInvitation } = useRevokeInvitation();
  const runAction = useRunAction();

  const actions = [
    {
      label: 'Resend invitation',
      description: 'Emails a new code. The earlier one stops working.',
      icon: 'paper-plane',
      onPress: () =>
        runAction(() => resendInvitation(id), { successMessage: `New code sent to ${email}` }),
    },
    {
      label: 'Revoke invitation',
      description: 'Its code stops working.',
      icon: 'close-circle',
      tone: 'danger',
      onPress: () =>
        runAction(() => revokeInvitation(id), { successMessage: 'Invitation revoked' }),
    },
  ];
  return <ActionSheet title="Invitation" subtitle={email} actions={actions} onClose={onClose} />;
}

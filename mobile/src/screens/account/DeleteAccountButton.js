import TextButton from '../../components/controls/TextButton';
import { useSession } from '../../context/SessionProvider';
import { useDeleteAccount } from '../../hooks/useAccount';
import { usePendingEventCount } from '../../hooks/useEventQueue';
import { useRunAction } from '../../hooks/useRunAction';

export default function DeleteAccountButton() {
  const { memberships } = useSession();
  const pendingEventCount = usePendingEventCount();
  const deleteAccount = useDeleteAccount();
  const runAction = useRunAction();

  function confirmDeletion() {
    const consequences = [
      'Your profile, alerts and access to every provider are removed. Providers keep their trip history.',
      memberships.some(({ role }) => role === 'admin') &&
        'An organization that nobody else uses is closed.',
      pendingEventCount > 0 && "Trip updates that this phone hasn't sent are lost.",
      "This can't be undone.",
    ];
    runAction(deleteAccount, {
      confirmation: {
        icon: 'trash',
        title: 'Delete your account?',
        message: consequences.filter(Boolean).join(' '),
        confirmLabel: 'Delete my account',
        cancelLabel: 'Keep my account',
        isDestructive: true,
      },
      successMessage: 'Your account was deleted',
    });
  }

  return <TextButton label="Delete account" tone="danger" onPress={confirmDeletion} />;
}

import { useConfirmation } from '../../../context/ConfirmationProvider';
import { useToast } from '../../../context/ToastProvider';
import {
  useCreateGuardianLink,
  useDeclineLinkRequest,
  useRevokeLink,
} from '../../../hooks/useRiderLinks';
import { formatRiderIdentity } from './linkTexts';

/** Link changes that each ask for a confirmation, and report their result in a toast. */
export function useLinkActions() {
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const creation = useCreateGuardianLink();
  const revocation = useRevokeLink();
  const refusal = useDeclineLinkRequest();

  function reportResult(promise, successMessage) {
    return promise.then(
      () => showToast(successMessage),
      (error) => showToast(error.message, { tone: 'danger' }),
    );
  }

  async function linkGuardian(user, rider) {
    const identity = formatRiderIdentity(rider);
    const riderText = identity ? `${rider.name} (${identity})` : rider.name;
    const isConfirmed = await requestConfirmation({
      icon: 'shield-checkmark',
      title: `Link ${user.displayName} to ${rider.name}?`,
      message: `${user.displayName} (${user.email}) will see the stops, alerts and live vehicle location of ${riderText}.`,
      confirmLabel: 'Link',
    });
    if (!isConfirmed) return;
    await reportResult(
      creation.mutateAsync({ riderId: rider.id, guardianUserId: user.id }),
      `${user.displayName} is linked to ${rider.name}`,
    );
  }

  async function revokeLink({ user, guardianLinkId }, rider) {
    const isConfirmed = await requestConfirmation({
      title: `Unlink ${user.displayName}?`,
      message: `They stop seeing the trips and alerts of ${rider.name} at once.`,
      confirmLabel: 'Unlink',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await reportResult(
      revocation.mutateAsync({ riderId: rider.id, guardianLinkId }),
      `${user.displayName} was unlinked`,
    );
  }

  async function declineRequest({ id, user, riderName }) {
    const isConfirmed = await requestConfirmation({
      title: `Decline ${user.displayName}?`,
      message: `They are told that their request for “${riderName}” was declined, and can ask again.`,
      confirmLabel: 'Decline request',
      isDestructive: true,
    });
    if (isConfirmed) await reportResult(refusal.mutateAsync(id), 'The request was declined');
  }

  return { linkGuardian, revokeLink, declineRequest };
}

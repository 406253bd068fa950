import {
  useCreateGuardianLink,
  useDeclineLinkRequest,
  useRevokeLink,
} from '../../../hooks/useRiderLinks';
import { useRunAction } from '../../../hooks/useRunAction';
import { formatRiderIdentity } from './linkTexts';

/** Link changes that each ask for a confirmation, and report their result in a toast. */
export function useLinkActions() {
  const runAction = useRunAction();
  const creation = useCreateGuardianLink();
  const revocation = useRevokeLink();
  const refusal = useDeclineLinkRequest();

  function linkGuardian(user, rider) {
    const identity = formatRiderIdentity(rider);
    const riderText = identity ? `${rider.name} (${identity})` : rider.name;
    return runAction(() => creation.mutateAsync({ riderId: rider.id, guardianUserId: user.id }), {
      confirmation: {
        icon: 'shield-checkmark',
        title: `Link ${user.displayName} to ${rider.name}?`,
        message: `${user.displayName} (${user.email}) will see the stops, alerts and live vehicle location of ${riderText}.`,
        confirmLabel: 'Link',
      },
      successMessage: `${user.displayName} is linked to ${rider.name}`,
    });
  }

  function revokeLink({ user, guardianLinkId }, rider) {
    return runAction(() => revocation.mutateAsync({ riderId: rider.id, guardianLinkId }), {
      confirmation: {
        title: `Unlink ${user.displayName}?`,
        message: `They stop seeing the trips and alerts of ${rider.name} at once.`,
        confirmLabel: 'Unlink',
        isDestructive: true,
      },
      successMessage: `${user.displayName} was unlinked`,
    });
  }

  function declineRequest({ id, user, riderName }) {
    return runAction(() => refusal.mutateAsync(id), {
      confirmation: {
        title: `Decline ${user.displayName}?`,
        message: `They are told that their request for “${riderName}” was declined, and can ask again.`,
        confirmLabel: 'Decline request',
        isDestructive: true,
      },
      successMessage: 'The request was declined',
    });
  }

  return { linkGuardian, revokeLink, declineRequest };
}

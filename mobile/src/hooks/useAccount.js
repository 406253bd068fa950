import { useMutation } from '@tanstack/react-query';
import { useServices } from '../context/ServicesProvider';
import { useSession } from '../context/SessionProvider';
import { ignoreError } from '../utils/promises';

/** A mutation that changes what `useSession` returns. It settles after the account is fetched again. */
export function useAccountMutation(mutationFn) {
  const { refetchAccount } = useSession();
  return useMutation({ mutationFn, onSuccess: () => refetchAccount() });
}

/** Returns `switchMembership(membershipId)`, which opens the first tab of that role. */
export function useSwitchMembership() {
  const { selectMembership } = useSession();
  // The choice applies even if it could not be stored for the next launch.
  return (membershipId) => selectMembership(membershipId).catch(ignoreError);
}

export function useUpdateProfile() {
  return useAccountMutation(useServices().api.account.updateProfile);
}

export function useChangePassword() {
  return useAccountMutation(useServices().api.account.changePassword);
}

export function useRequestLink() {
  return useAccountMutation(useServices().api.links.requestLink);
}

/** The mutation takes the id of a pending or declined request. */
export function useWithdrawLinkRequest() {
  return useAccountMutation(useServices().api.links.withdrawLinkRequest);
}

/** The mutation resolves to the membership. */
export function useAcceptInvitation() {
  return useAccountMutation(useServices().api.organizations.acceptInvitation);
}

export function useDeleteAccount() {
  const { api, sessionStore } = useServices();
  return async function deleteAccount() {
    await api.account.deleteAccount();
    await sessionStore.endSession();
  };
}

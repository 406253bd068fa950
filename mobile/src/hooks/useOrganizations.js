import { useServices } from '../context/ServicesProvider';
import { useOrganization, useSession } from '../context/SessionProvider';
import { useAccountMutation, useSwitchMembership } from './useAccount';

/** Returns a function that creates an organization and opens its Board. */
export function useCreateOrganization() {
  const { api } = useServices();
  const { refetchAccount } = useSession();
  const switchMembership = useSwitchMembership();

  return async function createOrganization(input) {
    const organization = await api.organizations.createOrganization(input);
    const { data: account } = await refetchAccount({ throwOnError: true });
    await switchMembership(account.memberships.find(({ orgId }) => orgId === organization.id).id);
  };
}

export function useUpdateOrganization() {
  const { api } = useServices();
  const orgId = useOrganization().id;
  return useAccountMutation((update) => api.organizations.updateOrganization(orgId, update));
}

export function useRotateInviteCode() {
  const { api } = useServices();
  const orgId = useOrganization().id;
  return useAccountMutation(() => api.organizations.rotateInviteCode(orgId));
}

/** The mutation takes a receipt from `adapters.storeBilling`. */
export function useRedeemReceipt() {
  const { api } = useServices();
  const orgId = useOrganization().id;
  return useAccountMutation((receipt) => api.organizations.redeemReceipt(orgId, receipt));
}

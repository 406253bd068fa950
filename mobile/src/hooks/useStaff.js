import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesProvider';
import { useOrganization } from '../context/SessionProvider';
import { QUERY_SCOPES } from '../services/queryClient';
import { usePagedQuery } from './usePagedQuery';

const INVITATION_META = { invalidates: [QUERY_SCOPES.staff] };
// A membership can be the user's own, and a driver's is connected to a driver record.
const MEMBER_META = {
  invalidates: [QUERY_SCOPES.staff, QUERY_SCOPES.account, QUERY_SCOPES.records],
};

export function useStaffMembers(search) {
  const { api } = useServices();
  const orgId = useOrganization().id;
  return usePagedQuery({
    queryKey: [QUERY_SCOPES.staff, orgId, 'members', search],
    fetchPage: (cursor) => api.organizations.listMembers(orgId, { search, cursor }),
    placeholderData: keepPreviousData,
  });
}

export function useInvitations() {
  const { api } = useServices();
  const orgId = useOrganization().id;
  return useQuery({
    queryKey: [QUERY_SCOPES.staff, orgId, 'invitations'],
    queryFn: () => api.organizations.listInvitations(orgId),
  });
}

/** `sendRequest(orgId, variables)` is a function of `api.organizations`. */
function useStaffMutation(sendRequest, meta) {
  const orgId = useOrganization().id;
  return useMutation({ mutationFn: (variables) => sendRequest(orgId, variables), meta });
}

export function useCreateInvitation() {
  return useStaffMutation(useServices().api.organizations.createInvitation, INVITATION_META);
}

export function useResendInvitation() {
  return useStaffMutation(useServices().api.organizations.resendInvitation, INVITATION_META);
}

export function useRevokeInvitation() {
  return useStaffMutation(useServices().api.organizations.revokeInvitation, INVITATION_META);
}

/** The mutation takes `{ membershipId, role }`. */
export function useChangeStaffRole() {
  return useStaffMutation(useServices().api.organizations.changeStaffRole, MEMBER_META);
}

export function useRemoveMember() {
  return useStaffMutation(useServices().api.organizations.removeMember, MEMBER_META);
}

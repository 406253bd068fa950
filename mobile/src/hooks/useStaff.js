import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesProvider';
import { useOrganization } from '../context/SessionProvider';
import { QUERY_SCOPES } from '../services/queryClient';
import { usePagedQuery } from './usePagedQuery';

const INVITATION_MUTATION_META = { invalidates: [QUERY_SCOPES.staff] };
// A membership can be the user's own, and a driver's is connected to a driver record.
const MEMBER_MUTATION_META = {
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

export function useCreateInvitation() {
  const { api } = useServices();
  const orgId = useOrganization().id;
  return useMutation({
    mutationFn: (input) => api.organizations.createInvitation(orgId, input),
    meta: INVITATION_MUTATION_META,
  });
}

export function useResendInvitation() {
  const { api } = useServices();
  const orgId = useOrganization().id;
  return useMutation({
    mutationFn: (invitationId) => api.organizations.resendInvitation(orgId, invitationId),
    meta: INVITATION_MUTATION_META,
  });
}

export function useRevokeInvitation() {
  const { api } = useServices();
  const orgId = useOrganization().id;
  return useMutation({
    mutationFn: (invitationId) => api.organizations.revokeInvitation(orgId, invitationId),
    meta: INVITATION_MUTATION_META,
  });
}

/** The mutation takes `{ membershipId, role }`. */
export function useChangeStaffRole() {
  const { api } = useServices();
  const orgId = useOrganization().id;
  return useMutation({
    mutationFn: ({ membershipId, role }) =>
      api.organizations.changeStaffRole(orgId, membershipId, role),
    meta: MEMBER_MUTATION_META,
  });
}

export function useRemoveMember() {
  const { api } = useServices();
  const orgId = useOrganization().id;
  return useMutation({
    mutationFn: (membershipId) => api.organizations.removeMember(orgId, membershipId),
    meta: MEMBER_MUTATION_META,
  });
}

import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesProvider';
import { useOrganization } from '../context/SessionProvider';
import { QUERY_SCOPES } from '../services/queryClient';
import { useIsAdmin } from './useIsAdmin';
import { usePagedQuery } from './usePagedQuery';

const PAGE_SIZE = 25;
const LINK_MUTATION_META = { invalidates: [QUERY_SCOPES.links, QUERY_SCOPES.records] };

/** Queries the organization's pending link requests. For a dispatcher, the query is disabled. */
export function usePendingLinkRequests() {
  const { api } = useServices();
  const orgId = useOrganization().id;
  return usePagedQuery({
    queryKey: [QUERY_SCOPES.links, orgId, 'requests'],
    fetchPage: (cursor) => api.links.listLinkRequests(orgId, { cursor, limit: PAGE_SIZE }),
    enabled: useIsAdmin(),
  });
}

/** Queries a rider's guardian links as `items`, and their own account as `riderUser`. */
export function useRiderLinks(riderId) {
  const { api } = useServices();
  const orgId = useOrganization().id;
  return useQuery({
    queryKey: [QUERY_SCOPES.links, orgId, 'rider', riderId],
    queryFn: () => api.links.listRiderLinks(orgId, riderId),
  });
}

export function useGuardianMembers(search) {
  const { api } = useServices();
  const orgId = useOrganization().id;
  return usePagedQuery({
    queryKey: [QUERY_SCOPES.links, orgId, 'guardians', search],
    fetchPage: (cursor) =>
      api.organizations.listMembers(orgId, { role: 'guardian', search, cursor, limit: PAGE_SIZE }),
    placeholderData: keepPreviousData,
  });
}

/** The mutation takes a list of `{ request, riders }`, and resolves to the failed ones with their `error`. */
export function useApproveLinkRequests() {
  const { api } = useServices();
  const orgId = useOrganization().id;

  async function approveRequests(approvals) {
    const failures = [];
    for (const [index, { request, riders }] of approvals.entries()) {
      const riderIds = riders.map((rider) => rider.id);
      try {
        await api.links.approveLinkRequest(orgId, request.id, riderIds);
      } catch (error) {
        // In an outage, each remaining request would wait for its own timeout.
        const failedApprovals = error.isRetryable ? approvals.slice(index) : [approvals[index]];
        failures.push(...failedApprovals.map((approval) => ({ ...approval, error })));
        if (error.isRetryable) break;
      }
    }
    return failures;
  }

  return useMutation({ mutationFn: approveRequests, meta: LINK_MUTATION_META });
}

export function useDeclineLinkRequest() {
  const { api } = useServices();
  const orgId = useOrganization().id;
  return useMutation({
    mutationFn: (requestId) => api.links.declineLinkRequest(orgId, requestId),
    meta: LINK_MUTATION_META,
  });
}

/** The mutation takes `{ riderId, guardianUserId }`. */
export function useCreateGuardianLink() {
  const { api } = useServices();
  const orgId = useOrganization().id;
  return useMutation({
    mutationFn: (input) => api.links.createGuardianLink(orgId, input),
    meta: LINK_MUTATION_META,
  });
}

/** The mutation takes `{ riderId, guardianLinkId }`. Without the link, it unlinks the rider's own account. */
export function useRevokeLink() {
  const { api } = useServices();
  const orgId = useOrganization().id;
  return useMutation({
    mutationFn: ({ riderId, guardianLinkId }) =>
      guardianLinkId
        ? api.links.revokeGuardianLink(orgId, guardianLinkId)
        : api.links.unlinkRiderAccount(orgId, riderId),
    meta: LINK_MUTATION_META,
  });
}

import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesProvider';
import { useOrganization } from '../context/SessionProvider';
import { QUERY_SCOPES } from '../services/queryClient';
import { usePagedQuery } from './usePagedQuery';
import { RECORD_MUTATION_META } from './useRecords';

const PAGE_SIZE = 50;

/** Queries the pinned places that the organization uses, most used first. */
export function useUsedPlaces(search = '') {
  const { api } = useServices();
  const orgId = useOrganization().id;
  return useQuery({
    queryKey: [QUERY_SCOPES.records, orgId, 'places', search],
    queryFn: () => api.records.listPlaces(orgId, { search, limit: PAGE_SIZE }),
    placeholderData: keepPreviousData,
  });
}

export function useUnpinnedAddresses(search = '') {
  const { api } = useServices();
  const orgId = useOrganization().id;
  return usePagedQuery({
    queryKey: [QUERY_SCOPES.records, orgId, 'unpinnedAddresses', search],
    fetchPage: (cursor) =>
      api.records.listUnpinnedAddresses(orgId, { search, cursor, limit: PAGE_SIZE }),
    placeholderData: keepPreviousData,
  });
}

/** The mutation takes `{ address, pin, previousPin }`. */
export function useSetAddressPin() {
  const { api } = useServices();
  const orgId = useOrganization().id;
  return useMutation({
    mutationFn: (input) => api.records.setAddressPin(orgId, input),
    meta: RECORD_MUTATION_META,
  });
}

/** The mutation takes `{ riderIds, place }`. */
export function useSetSharedPickup() {
  const { api } = useServices();
  const orgId = useOrganization().id;
  return useMutation({
    mutationFn: (input) => api.records.setSharedPickup(orgId, input),
    meta: RECORD_MUTATION_META,
  });
}

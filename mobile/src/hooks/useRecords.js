import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../context/ServicesProvider';
import { useOrganization } from '../context/SessionProvider';
import { QUERY_SCOPES } from '../services/queryClient';
import { usePagedQuery } from './usePagedQuery';

const PAGE_SIZE = 50;

/** Manifests show records' names, and link requests suggest riders. */
export const RECORD_MUTATION_META = {
  invalidates: [QUERY_SCOPES.records, QUERY_SCOPES.trips, QUERY_SCOPES.links],
};

function getRecordKey(orgId, recordType, recordId) {
  return [QUERY_SCOPES.records, orgId, recordType, 'record', recordId];
}

/** `filters` is `{ search }`, and for riders also `{ clientId, filter }`. */
export function useRecordList(recordType, filters) {
  const { api } = useServices();
  const orgId = useOrganization().id;
  return usePagedQuery({
    queryKey: [QUERY_SCOPES.records, orgId, recordType, 'list', filters],
    fetchPage: (cursor) =>
      api.records.listRecords(orgId, recordType, { ...filters, cursor, limit: PAGE_SIZE }),
    placeholderData: keepPreviousData,
  });
}

/** Without a `recordId`, the query is disabled. */
export function useRecord(recordType, recordId) {
  const { api } = useServices();
  const orgId = useOrganization().id;
  return useQuery({
    queryKey: getRecordKey(orgId, recordType, recordId),
    queryFn: () => api.records.getRecord(orgId, recordType, recordId),
    enabled: Boolean(recordId),
    // An editor copies the record once, so it must not open on the result of an earlier visit.
    gcTime: 0,
  });
}

export function useCreateRecord(recordType) {
  const { api } = useServices();
  const orgId = useOrganization().id;
  return useMutation({
    mutationFn: (input) => api.records.createRecord(orgId, recordType, input),
    meta: RECORD_MUTATION_META,
  });
}

export function useUpdateRecord(recordType, recordId) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const orgId = useOrganization().id;
  return useMutation({
    mutationFn: (update) => api.records.updateRecord(orgId, recordType, recordId, update),
    onSuccess: (record) =>
      queryClient.setQueryData(getRecordKey(orgId, recordType, recordId), record),
    meta: RECORD_MUTATION_META,
  });
}

/** The mutation takes `{ confirm }`, which must be true for a rider with future stops. */
export function useDeleteRecord(recordType, recordId) {
  const { api } = useServices();
  const orgId = useOrganization().id;
  return useMutation({
    mutationFn: (params) => api.records.deleteRecord(orgId, recordType, recordId, params),
    meta: RECORD_MUTATION_META,
  });
}

/** The mutation takes `{ action: 'move', fromDate }` or `{ action: 'keep' }`. */
export function useDecideAddressChange(riderId, onSuccess) {
  const { api } = useServices();
  const orgId = useOrganization().id;
  return useMutation({
    mutationFn: (decision) => api.records.decideAddressChange(orgId, riderId, decision),
    onSuccess,
    meta: RECORD_MUTATION_META,
  });
}

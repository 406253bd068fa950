import { keepPreviousData, useMutation } from '@tanstack/react-query';
import { useServices } from '../context/ServicesProvider';
import { useOrganization } from '../context/SessionProvider';
import { QUERY_SCOPES } from '../services/queryClient';
import { usePagedQuery } from './usePagedQuery';

const PAGE_SIZE = 50;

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

export function useCreateRecord(recordType) {
  const { api } = useServices();
  const orgId = useOrganization().id;
  return useMutation({
    mutationFn: (input) => api.records.createRecord(orgId, recordType, input),
    meta: { invalidates: [QUERY_SCOPES.records, QUERY_SCOPES.trips] },
  });
}

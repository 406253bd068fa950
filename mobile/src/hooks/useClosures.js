import { useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesProvider';
import { useOrganization } from '../context/SessionProvider';
import { QUERY_SCOPES } from '../services/queryClient';

/** Queries the closure dates from today onward. */
export function useClosures() {
  const { api } = useServices();
  const orgId = useOrganization().id;
  return useQuery({
    queryKey: [QUERY_SCOPES.trips, 'closures', orgId],
    queryFn: () => api.schedules.listClosures(orgId),
  });
}

/** The mutation takes `{ id, date, endDate, note, confirm }`. */
export function useCreateClosure() {
  const { api } = useServices();
  const orgId = useOrganization().id;
  return useMutation({
    mutationFn: ({ confirm, ...input }) => api.schedules.createClosure(orgId, input, { confirm }),
    meta: { invalidates: [QUERY_SCOPES.trips] },
  });
}

/** The mutation takes the `id` of the first closure to remove, and the `endDate` of the last. */
export function useDeleteClosures() {
  const { api } = useServices();
  const orgId = useOrganization().id;
  return useMutation({
    mutationFn: ({ id, endDate }) => api.schedules.deleteClosure(orgId, id, { endDate }),
    meta: { invalidates: [QUERY_SCOPES.trips] },
  });
}

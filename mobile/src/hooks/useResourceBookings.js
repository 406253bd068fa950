import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesProvider';
import { useOrganization } from '../context/SessionProvider';
import { fetchAllPages } from '../services/api/fetchAllPages';
import { QUERY_SCOPES } from '../services/queryClient';

/** Queries the active `drivers` and `vehicles`, with their `conflicts` in `spans`. */
export function useSpanAvailability(date, spans) {
  const { api } = useServices();
  const orgId = useOrganization().id;
  return useQuery({
    queryKey: [QUERY_SCOPES.trips, 'spanAvailability', orgId, date, spans],
    queryFn: () => api.manifests.getAvailability(orgId, { date, spans }),
  });
}

/** Queries a driver's or vehicle's manifest summaries. Without a `resourceId`, it is disabled. */
export function useResourceManifests(resourceType, resourceId, { startDate, endDate }) {
  const { api } = useServices();
  const orgId = useOrganization().id;
  const filters = { [`${resourceType}Id`]: resourceId, date: startDate, endDate };
  return useQuery({
    queryKey: [QUERY_SCOPES.trips, 'resourceManifests', orgId, filters],
    queryFn: () =>
      fetchAllPages((page) => api.manifests.listManifests(orgId, { ...filters, ...page })),
    enabled: Boolean(resourceId),
  });
}

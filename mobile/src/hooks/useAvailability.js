import { convertToAvailabilityQuery } from '@ridebell/domain';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../context/ServicesProvider';
import { useOrganization } from '../context/SessionProvider';
import { QUERY_SCOPES } from '../services/queryClient';

/**
 * Queries the drivers and vehicles with their conflicts at the times of a plan or manifest.
 * `exclusions` is `{ excludedManifestId, excludedScheduleId }`: what the plan replaces.
 */
export function useAvailability(plan, exclusions) {
  const { api } = useServices();
  const { id: orgId, timeZone } = useOrganization();
  const query = useMemo(() => convertToAvailabilityQuery(plan, timeZone), [plan, timeZone]);
  return useQuery({
    queryKey: [QUERY_SCOPES.trips, 'availability', orgId, query, exclusions],
    queryFn: () => api.manifests.getAvailability(orgId, { ...query, ...exclusions }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

/** The mutation takes `{ driverId }` or `{ vehicleId }`. */
export function useReassignManifest(manifestId) {
  const { api } = useServices();
  return useMutation({
    mutationFn: (assignment) => api.manifests.reassignManifest(manifestId, assignment),
    meta: { invalidates: [QUERY_SCOPES.trips] },
  });
}

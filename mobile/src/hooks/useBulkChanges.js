import { useMutation } from '@tanstack/react-query';
import { useServices } from '../context/ServicesProvider';
import { useOrganization } from '../context/SessionProvider';
import { QUERY_SCOPES } from '../services/queryClient';

function useBulkChange(sendChange) {
  const orgId = useOrganization().id;
  return useMutation({
    mutationFn: (input) => sendChange(orgId, input),
    meta: { invalidates: [QUERY_SCOPES.trips] },
  });
}

/** The mutation takes `{ manifestIds, note }`. */
export function useBulkCancellation() {
  return useBulkChange(useServices().api.manifests.cancelManifests);
}

/** The mutation takes `{ manifestIds, minutes, versions }`. */
export function useBulkShift() {
  return useBulkChange(useServices().api.manifests.shiftManifests);
}

/** The mutation takes `{ resourceType, originalId, substituteId, startDate, endDate }`. */
export function useSubstitution() {
  return useBulkChange(useServices().api.manifests.substituteResource);
}

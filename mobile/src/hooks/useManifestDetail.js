import { SECOND_MS } from '@ridebell/domain';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../context/ServicesProvider';
import { fetchAllPages } from '../services/api/fetchAllPages';
import { QUERY_SCOPES } from '../services/queryClient';
import { getManifestKey } from './useManifests';
import { usePagedQuery } from './usePagedQuery';

// No socket event says that a push was sent or an alert was read.
const DELIVERY_POLL_INTERVAL_MS = 5 * SECOND_MS;

export function useEventLog(manifestId, { enabled }) {
  const { api } = useServices();
  return useQuery({
    queryKey: [...getManifestKey(manifestId), 'events'],
    queryFn: () => fetchAllPages((page) => api.tripEvents.listEvents(manifestId, page)),
    staleTime: 0,
    enabled,
  });
}

export function useDeliveries(manifestId, { enabled }) {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: [...getManifestKey(manifestId), 'deliveries'],
    fetchPage: (cursor) => api.alerts.listDeliveries(manifestId, { cursor }),
    refetchInterval: DELIVERY_POLL_INTERVAL_MS,
    staleTime: 0,
    enabled,
  });
}

/**
 * The mutation takes events without ids, and fails if one is rejected. A retry is safe, because the
 * server answers a transition that it already has with 'duplicate'. The driver's queue is not used,
 * also when this user is the manifest's driver.
 */
export function useSendDispatchEvents(manifestId) {
  const { api, adapters } = useServices();
  const queryClient = useQueryClient();

  async function sendEvents(events) {
    const { results, manifest } = await api.tripEvents.sendEvents(
      manifestId,
      events.map((event) => ({ ...event, id: adapters.createId() })),
    );
    // The response has no `warnings`, so the cached ones stay until the refetch.
    queryClient.setQueryData(getManifestKey(manifestId), (cachedManifest) =>
      cachedManifest?.revision < manifest.revision ? { ...cachedManifest, ...manifest } : undefined,
    );
    const rejection = results.find((result) => result.status === 'rejected');
    if (rejection) throw new Error(rejection.message);
  }

  return useMutation({ mutationFn: sendEvents, meta: { invalidates: [QUERY_SCOPES.trips] } });
}

/** The mutation takes `{ id, message }`. */
export function useSendAnnouncement(manifestId) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (announcement) => api.alerts.sendAnnouncement(manifestId, announcement),
    onSuccess() {
      queryClient.invalidateQueries({ queryKey: getManifestKey(manifestId) });
    },
  });
}

import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../context/ServicesProvider';
import { useOrganization } from '../context/SessionProvider';
import { fetchAllPages } from '../services/api/fetchAllPages';
import { QUERY_SCOPES } from '../services/queryClient';
import { useOrganizationRoom, useSocketEvent } from './useRealtime';

/** The key of one manifest, and the prefix of the keys of its lists, such as its event log. */
export function getManifestKey(manifestId) {
  return [QUERY_SCOPES.trips, 'manifest', manifestId];
}

export function useManifest(manifestId) {
  const { api } = useServices();
  return useQuery({
    queryKey: getManifestKey(manifestId),
    queryFn: () => api.manifests.getManifest(manifestId),
  });
}

/** Queries all of a date's manifest summaries, and keeps them current as events are recorded. */
export function useDayManifests(date) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const orgId = useOrganization().id;
  const queryKey = [QUERY_SCOPES.trips, 'day', orgId, date];

  useOrganizationRoom(orgId);
  useSocketEvent('manifest:summary', (update) => {
    const isOutdated = (summary) => summary.id === update.id && summary.revision < update.revision;
    queryClient.setQueryData(queryKey, (summaries) =>
      summaries?.map((summary) => (isOutdated(summary) ? update : summary)),
    );
  });

  return useQuery({
    queryKey,
    queryFn: () => fetchAllPages((page) => api.manifests.listManifests(orgId, { date, ...page })),
  });
}

import { getLocalDate, mergeSummaries } from '@ridebell/domain';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../context/ServicesProvider';
import { useOrganization } from '../context/SessionProvider';
import { fetchAllPages } from '../services/api/fetchAllPages';
import { QUERY_SCOPES } from '../services/queryClient';
import { getCurrentInstant } from './useClock';
import { useManifestRoom, useOrganizationRoom, useSocketEvent } from './useRealtime';

const SUMMARY_BATCH_INTERVAL_MS = 500;

/** The key of one manifest, and the prefix of the keys of its lists, such as its event log. */
export function getManifestKey(manifestId) {
  return [QUERY_SCOPES.trips, 'manifest', manifestId];
}

export function useManifest(manifestId, queryOptions) {
  const { api } = useServices();
  return useQuery({
    queryKey: getManifestKey(manifestId),
    queryFn: () => api.manifests.getManifest(manifestId),
    ...queryOptions,
  });
}

/** Queries a manifest for dispatch, and refetches it and its lists whenever events are recorded. */
export function useLiveManifest(manifestId) {
  const queryClient = useQueryClient();

  async function handleChange(changedId) {
    if (changedId !== manifestId) return;
    const filters = { queryKey: getManifestKey(manifestId) };
    // Invalidation alone would keep a first fetch that began before the event.
    await queryClient.cancelQueries(filters);
    await queryClient.invalidateQueries(filters);
  }

  useManifestRoom(manifestId);
  useSocketEvent('manifest:summary', (summary) => handleChange(summary.id));
  // A rejected event is logged and alerted, but changes no summary.
  useSocketEvent('alert', (alert) => handleChange(alert.manifestId));
  return useManifest(manifestId, { staleTime: 0 });
}

/** Calls `listener(summaries)` at most twice a second. A large fleet emits 50 summaries a second. */
function useSummaryBatches(listener) {
  const { realtime } = useServices();
  const handleBatch = useEffectEvent(listener);
  useEffect(() => {
    const batch = [];
    let timer = null;
    const unsubscribe = realtime.subscribe('manifest:summary', (summary) => {
      if (batch.length === 0) {
        timer = setTimeout(() => handleBatch(batch.splice(0)), SUMMARY_BATCH_INTERVAL_MS);
      }
      batch.push(summary);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [realtime]);
}

/** Queries all of a date's manifest summaries, and keeps them current as events are recorded. */
export function useDayManifests(date) {
  const { api, realtime } = useServices();
  const queryClient = useQueryClient();
  const { id: orgId, timeZone } = useOrganization();
  const queryKey = [QUERY_SCOPES.trips, 'day', orgId, date];

  // Today's list also holds a manifest of another date once it has started.
  function belongsInList(summary) {
    const isToday = date === getLocalDate(getCurrentInstant(), timeZone);
    return isToday && summary.isActive && summary.orgId === orgId;
  }

  // A page can be older than an update that arrives while it loads.
  async function fetchSummaries() {
    const updates = [];
    const unsubscribe = realtime.subscribe('manifest:summary', (update) => updates.push(update));
    const summaries = await fetchAllPages((page) =>
      api.manifests.listManifests(orgId, { date, ...page }),
    ).finally(unsubscribe);
    return mergeSummaries(summaries, updates, belongsInList);
  }

  useOrganizationRoom(orgId);
  useSummaryBatches((updates) => {
    queryClient.setQueryData(
      queryKey,
      (summaries) => summaries && mergeSummaries(summaries, updates, belongsInList),
    );
  });
  return useQuery({ queryKey, queryFn: fetchSummaries });
}

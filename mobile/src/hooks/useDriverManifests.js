import { indexById, sortBy } from '@ridebell/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useServices } from '../context/ServicesProvider';
import { useOrganization } from '../context/SessionProvider';
import { PERSISTED_QUERY_OPTIONS, QUERY_SCOPES } from '../services/queryClient';
import { useManifestRoom, useSocketEvent } from './useRealtime';
import { useStore } from './useStore';

// One action by dispatch emits an update per stop.
const REFETCH_DEBOUNCE_MS = 100;

export function useRuns() {
  return useStore(useServices().runStore).runs;
}

/** Returns the driver's `manifests` in time order, and their `query`. Later ones have no stops. */
export function useAssignedManifests(today) {
  const { manifestSync } = useServices();
  const orgId = useOrganization().id;
  const runs = useRuns();
  // The key has no date, so that the stored result is found offline on a later day.
  const query = useQuery({
    queryKey: [QUERY_SCOPES.trips, 'assigned'],
    queryFn: ({ signal }) => manifestSync.syncAssignedManifests(today, signal),
    ...PERSISTED_QUERY_OPTIONS,
  });
  const { data: summaries = [], refetch } = query;

  useEffect(() => {
    refetch({ cancelRefetch: false });
  }, [refetch, today]);

  const runById = indexById(runs);
  const manifests = [
    ...runs.filter((run) => !run.isRemoved).map((run) => run.manifest),
    ...summaries.filter((summary) => !runById.has(summary.id)),
  ].filter((manifest) => manifest.orgId === orgId);
  return { query, manifests: sortBy(manifests, ({ firstStopAt, id }) => `${firstStopAt} ${id}`) };
}

/** Returns a manifest's `run`, which follows dispatch's changes, and the `query` that fetches it. */
export function useLiveRun(manifestId) {
  const { manifestSync } = useServices();
  const run = useRuns().find(({ id }) => id === manifestId);
  const refetchTimerRef = useRef(null);
  const query = useQuery({
    queryKey: [QUERY_SCOPES.trips, 'run', manifestId],
    queryFn: () => manifestSync.syncManifest(manifestId),
    gcTime: 0,
  });

  useManifestRoom(manifestId);
  useSocketEvent('stop:update', (update) => {
    const stop = run?.manifest.stops.find(({ id }) => id === update.id);
    // The driver's own events come back as updates that are already on screen.
    if (!stop || stop.state === update.state) return;
    clearTimeout(refetchTimerRef.current);
    refetchTimerRef.current = setTimeout(() => query.refetch(), REFETCH_DEBOUNCE_MS);
  });
  useEffect(() => () => clearTimeout(refetchTimerRef.current), []);

  return { run, query };
}

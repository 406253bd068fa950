import { addDays } from '@ridebell/domain';
import { fetchAllPages } from '../api/fetchAllPages';
import { mergeFetchedManifest } from './runs';

const UPCOMING_DAY_COUNT = 7;

// Android's storage holds 6 MB, which also has to fit yesterday's runs and the query cache.
const MAX_PREFETCH_CHARACTERS = 2_000_000;

function limitToStorageBudget(manifests) {
  let characterCount = 0;
  return manifests.filter((manifest) => {
    characterCount += JSON.stringify(manifest).length;
    return characterCount <= MAX_PREFETCH_CHARACTERS;
  });
}

/** Copies the driver's manifests from the server to the run store. */
export function createManifestSync({ api, sessionStore, runStore }) {
  function fetchManifests(query) {
    return fetchAllPages((page) => api.manifests.listDriverManifests({ ...query, ...page }));
  }

  async function fetchAssignedManifest(manifestId) {
    try {
      const manifest = await api.manifests.getManifest(manifestId);
      // A former driver who is also a guardian receives the guardian's view, which has no `driverId`.
      return manifest.driverId ? manifest : null;
    } catch (error) {
      if (error.status === 403 || error.status === 404) return null;
      throw error;
    }
  }

  function storeManifest(userId, manifest) {
    return runStore.updateRun({ userId, runId: manifest.id }, (run) =>
      mergeFetchedManifest(run, manifest),
    );
  }

  function markRemoved(userId, runId) {
    return runStore.updateRun({ userId, runId }, (run) => run && { ...run, isRemoved: true });
  }

  return {
    /**
     * Stores the manifests of `today` and of the driver's next working day, for use offline.
     * Resolves to the summaries from yesterday through the coming week.
     */
    async syncAssignedManifests(today, abortSignal) {
      const { userId } = sessionStore.getState();
      const summaries = await fetchManifests({
        date: addDays(today, -1),
        endDate: addDays(today, UPCOMING_DAY_COUNT),
      });
      const nextSummary = summaries.find(
        ({ date, status }) => date > today && status === 'scheduled',
      );
      const endDate = nextSummary?.date ?? today;
      const manifests = await fetchManifests({ date: today, endDate, include: 'stops' });
      if (abortSignal?.aborted) return summaries;

      await runStore.loadRuns();
      const assignedIds = new Set([...summaries, ...manifests].map(({ id }) => id));
      for (const { id } of runStore.getState().runs) {
        if (!assignedIds.has(id)) await markRemoved(userId, id);
      }
      for (const manifest of limitToStorageBudget(manifests)) await storeManifest(userId, manifest);
      return summaries;
    },

    /** Stores one manifest. Resolves to `{ isAssigned }`. */
    async syncManifest(manifestId) {
      const { userId } = sessionStore.getState();
      const manifest = await fetchAssignedManifest(manifestId);
      await (manifest ? storeManifest(userId, manifest) : markRemoved(userId, manifestId));
      return { isAssigned: Boolean(manifest) };
    },
  };
}

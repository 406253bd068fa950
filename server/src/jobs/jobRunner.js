import { MINUTE_MS, SECOND_MS } from '@ridebell/domain';
import { deleteExpiredRows } from './deleteExpiredRows.js';
import { disconnectEndedSessions } from './disconnectEndedSessions.js';
import { sendOverdueAlerts } from './sendOverdueAlerts.js';

async function evictUnusedCacheEntries({ realtime, positionStore }) {
  realtime.snapshotCache.evictUnusedEntries();
  positionStore.evictUnusedTracks();
}

// Another process's message about a changed manifest is lost if that process ends right after its
// commit, or while the socket adapter reconnects.
function evictOutdatedSnapshots({ realtime }) {
  return realtime.snapshotCache.evictOutdatedEntries();
}

// Each job is safe to run in several processes at once.
const JOBS = [
  { runJob: evictOutdatedSnapshots, intervalMs: 5 * SECOND_MS },
  { runJob: sendOverdueAlerts, intervalMs: 15 * SECOND_MS },
  { runJob: disconnectEndedSessions, intervalMs: MINUTE_MS },
  { runJob: evictUnusedCacheEntries, intervalMs: 2 * MINUTE_MS },
  { runJob: deleteExpiredRows, intervalMs: 10 * MINUTE_MS },
];

export function createJobRunner(context) {
  const activeRuns = new Map();
  let timers = [];

  /** Starts a job unless it is still running, and returns its run. */
  function startJob({ runJob }) {
    if (!activeRuns.has(runJob)) {
      const run = runJob(context)
        .catch((error) => context.logger.error({ error, job: runJob.name }, 'Job failed'))
        .finally(() => activeRuns.delete(runJob));
      activeRuns.set(runJob, run);
    }
    return activeRuns.get(runJob);
  }

  return {
    /** Runs every job once, after the runs that are in progress. */
    async runJobs() {
      await Promise.all(activeRuns.values());
      await Promise.all(JOBS.map(startJob));
    },

    start() {
      timers = JOBS.map((job) => setInterval(() => startJob(job), job.intervalMs));
    },

    async stop() {
      timers.forEach(clearInterval);
      await Promise.all(activeRuns.values());
    },
  };
}

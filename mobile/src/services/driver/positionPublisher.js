import {
  appendSpeedSample,
  isPlausiblePoint,
  isSharingOverdue,
  LIMITS,
  SECOND_MS,
  selectDuePositions,
  toInstant,
} from '@ridebell/domain';
import { createStore } from '../createStore';
import { invalidateScopes, QUERY_SCOPES } from '../queryClient';
import { createLocationUpdates } from './locationUpdates';

// The background task has 15 s to finish.
const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const SHARING_ENDED_CODES = ['position_sharing_ended', 'forbidden', 'not_found'];
const EMPTY_TRACK = { position: null, speeds: [] };

// iOS reports a speed or heading that it can't determine as a negative number.
function normalizePosition({ speed, heading, ...position }) {
  return { ...position, speed: speed >= 0 ? speed : null, heading: heading >= 0 ? heading : null };
}

/**
 * Shares the phone's position with the manifest that the driver started or resumed last, for as long
 * as it is in progress. `trackStore` holds the phone's latest `{ position, speeds }`.
 */
export function createPositionPublisher(dependencies) {
  const { adapters, api, realtime, queryClient, runStore, eventQueue } = dependencies;
  const trackStore = createStore(EMPTY_TRACK);
  let lastPublishedPosition = null;

  const locationUpdates = createLocationUpdates(dependencies, {
    getManifestId: () => findSharedRun()?.id ?? null,
    onPositions: publishPositions,
  });

  function findSharedRun() {
    const run = runStore.getState().runs.find(({ isShared, isRemoved }) => isShared && !isRemoved);
    if (run?.manifest.status !== 'in_progress') return null;
    return isSharingOverdue(run.manifest, toInstant(Date.now())) ? null : run;
  }

  function setRunShared(runId, isShared) {
    const { userId } = runStore.getState();
    return runStore.updateRun({ userId, runId }, (run) =>
      !run || run.isShared === isShared ? run : { ...run, isShared },
    );
  }

  /** Resolves to the code of a failure, if any. A lost position is not sent again: the next replaces it. */
  async function sendPositions(manifestId, positions) {
    try {
      if (adapters.appState.isForeground() && realtime.isConnected()) {
        const acknowledgements = await Promise.all(
          positions.map((position) => realtime.sendPosition({ ...position, manifestId })),
        );
        return acknowledgements.at(-1).code;
      }
      await api.tripEvents.sendPositions(manifestId, positions, { timeout: REQUEST_TIMEOUT_MS });
      return undefined;
    } catch (error) {
      return error.code;
    }
  }

  async function sharePositions(run, positions) {
    const failureCode = await sendPositions(run.id, positions);
    if (!SHARING_ENDED_CODES.includes(failureCode)) return;
    // An event that the server had not applied by then, such as an undo, can reopen the manifest.
    const hasChanged = runStore.findRun(run.id)?.manifest !== run.manifest;
    if (run.pendingEvents.length > 0 || hasChanged) return;
    await setRunShared(run.id, false);
    invalidateScopes(queryClient, [QUERY_SCOPES.trips]);
  }

  function extendTrack(positions) {
    const speeds = positions
      .map((position) => position.speed)
      .reduce(appendSpeedSample, trackStore.getState().speeds);
    trackStore.setState({ position: positions.at(-1), speeds });
  }

  /** Handles positions from the device, also in the background task. Resolves once they are sent. */
  async function publishPositions(devicePositions) {
    await runStore.loadRuns();
    const run = findSharedRun();
    const positions = devicePositions.filter(isPlausiblePoint).map(normalizePosition);
    if (run && positions.length > 0) extendTrack(positions);

    const duePositions = selectDuePositions(positions, lastPublishedPosition);
    if (run && duePositions.length > 0) {
      lastPublishedPosition = duePositions.at(-1);
      await Promise.all([
        sharePositions(run, duePositions.slice(-LIMITS.positionsPerRequest)),
        // Android runs no retry timer in the background.
        eventQueue.flushEvents(),
      ]);
    }
    if (!findSharedRun()) await locationUpdates.syncUpdates();
  }

  locationUpdates.sharingStore.subscribe(({ status }) => {
    if (status === 'sharing' || status === 'starting') return;
    lastPublishedPosition = null;
    trackStore.setState(EMPTY_TRACK);
  });

  return {
    ...locationUpdates,
    trackStore,
    publishPositions,

    /** Makes `manifestId` the only manifest that this phone shares its position with. */
    async shareWithManifest(manifestId) {
      for (const { id, isShared } of runStore.getState().runs) {
        if (isShared && id !== manifestId) await setRunShared(id, false);
      }
      await setRunShared(manifestId, true);
      await locationUpdates.syncUpdates();
    },
  };
}

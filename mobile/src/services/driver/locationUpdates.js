import { SECOND_MS } from '@ridebell/domain';
import { createOperationQueue } from '../../utils/promises';
import { createStore } from '../createStore';

// Location can be turned off, and a manifest become overdue, without any event reaching the app.
const CHECK_INTERVAL_MS = 15 * SECOND_MS;

/**
 * Runs the device's location updates while `getManifestId()` returns an id. `sharingStore` holds
 * `{ manifestId, status }`, where `status` is 'off', 'starting', 'sharing', 'permission_needed',
 * 'permission_denied', 'services_off' or 'failed'.
 */
export function createLocationUpdates({ adapters, runStore }, { getManifestId, onPositions }) {
  const { appState, location } = adapters;
  const sharingStore = createStore({ manifestId: null, status: 'off' });
  const enqueueOperation = createOperationQueue();
  let checkTimer = null;
  let isStopped = false;

  async function startUpdates(isRunning) {
    const { isGranted, canAskAgain } = await location.getPermission();
    if (!isGranted) return canAskAgain ? 'permission_needed' : 'permission_denied';
    if (!(await location.areServicesEnabled())) return 'services_off';
    if (isRunning) return 'sharing';
    // Android refuses to start in the background, where an earlier registration still delivers.
    if (!appState.isForeground()) return 'starting';
    await location.startUpdates(onPositions);
    return 'sharing';
  }

  async function stopUpdates() {
    await location.stopUpdates();
    return 'off';
  }

  async function applyCurrentManifest(forcesRestart) {
    // While the session or the runs can't be read, it is unknown whether a manifest is in progress.
    if (!(await runStore.loadRuns()) || isStopped) return;
    const manifestId = getManifestId();
    const previous = sharingStore.getState();
    const isRunning = previous.status === 'sharing' && !forcesRestart;
    const status = await (manifestId ? startUpdates(isRunning) : stopUpdates()).catch(
      () => 'failed',
    );
    if (manifestId !== previous.manifestId || status !== previous.status) {
      sharingStore.setState({ manifestId, status });
    }
    clearTimeout(checkTimer);
    if (status !== 'off' && !isStopped) checkTimer = setTimeout(syncUpdates, CHECK_INTERVAL_MS);
  }

  /** Starts or stops the updates as the current manifest and the permission require. */
  function syncUpdates({ forcesRestart = false } = {}) {
    return enqueueOperation(() => applyCurrentManifest(forcesRestart));
  }

  runStore.subscribe(() => syncUpdates());
  appState.subscribeToForeground((isForeground) => {
    // On Android, updates that were started with location turned off deliver nothing afterwards.
    if (isForeground) syncUpdates({ forcesRestart: true });
  });
  // A registration persists across launches, so it may have to be stopped.
  syncUpdates();

  return {
    sharingStore,
    syncUpdates,

    stopChecks() {
      isStopped = true;
      clearTimeout(checkTimer);
    },
  };
}

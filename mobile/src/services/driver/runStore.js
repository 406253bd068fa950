import { createOperationQueue, ignoreError } from '../../utils/promises';
import { createStore } from '../createStore';
import { hasUnresolvedEvents } from './runs';
import { createRunStorage } from './runStorage';

const UNLOADED_STATE = { userId: null, runs: [] };
const WRITE_FAILURE_MESSAGE = "That wasn't saved. Free some storage on this phone and try again.";

/** Holds `{ userId, runs }` of the signed-in user. `userId` is null until their runs are loaded. */
export function createRunStore({ adapters, sessionStore }) {
  const storage = createRunStorage(adapters.keyValueStorage);
  const store = createStore(UNLOADED_STATE);
  const enqueueOperation = createOperationQueue();
  let sessionUserId = null;

  function findRun(runId) {
    return store.getState().runs.find((run) => run.id === runId);
  }

  async function readRunsOnce(userId) {
    if (store.getState().userId === userId) return;
    const runs = await storage.readRuns(userId);
    if (userId === sessionUserId) store.setState({ userId, runs });
  }

  async function deleteResolvedRuns(userId) {
    for (const run of await storage.readRuns(userId)) {
      if (!hasUnresolvedEvents(run)) await storage.deleteRun(userId, run.id);
    }
  }

  async function applyUpdate({ userId, runId, isWriteRequired }, getNextRun) {
    await readRunsOnce(userId);
    if (userId !== sessionUserId) return;
    const previousRun = findRun(runId);
    const run = getNextRun(previousRun);
    if (run === previousRun) return;

    const isObsolete = run.isRemoved && !hasUnresolvedEvents(run);
    try {
      await (isObsolete ? storage.deleteRun(userId, runId) : storage.writeRun(userId, run));
    } catch (cause) {
      // What came from the server is still shown: after a restart it is fetched or acknowledged again.
      if (isWriteRequired) throw new Error(WRITE_FAILURE_MESSAGE, { cause });
    }
    if (userId !== sessionUserId) return;
    const otherRuns = store.getState().runs.filter(({ id }) => id !== runId);
    store.setState({ userId, runs: isObsolete ? otherRuns : [...otherRuns, run] });
  }

  /** Resolves to whether the runs are those of the current session. A failed read is retried by the next call. */
  async function loadRuns() {
    const { status, userId } = await sessionStore.restoreSession();
    if (userId) await enqueueOperation(() => readRunsOnce(userId)).catch(ignoreError);
    return status !== 'unreadable' && store.getState().userId === userId;
  }

  sessionStore.subscribe(({ userId }) => {
    const previousUserId = sessionUserId;
    if (userId === previousUserId) return;
    sessionUserId = userId;
    store.setState(UNLOADED_STATE);
    if (previousUserId)
      enqueueOperation(() => deleteResolvedRuns(previousUserId)).catch(ignoreError);
    loadRuns();
  });

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    findRun,
    loadRuns,

    /**
     * Stores `getNextRun(run)` and then publishes it, unless `userId` has signed out. `target` is
     * `{ userId, runId, isWriteRequired }`. With `isWriteRequired`, a failed write changes nothing
     * and rejects.
     */
    updateRun: (target, getNextRun) => enqueueOperation(() => applyUpdate(target, getNextRun)),

    /** Ignores every later update. */
    closeStore() {
      sessionUserId = null;
    },
  };
}

import { LIMITS, SECOND_MS, sortBy } from '@ridebell/domain';
import { createStore } from '../createStore';
import { mergeEventResults } from './runs';

const MIN_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 15 * SECOND_MS;

// After a 401 the events wait for the user's next sign-in. A 409 is a conflict between transactions.
const TEMPORARY_REFUSAL_STATUSES = [401, 409];

/** Posts pending events, oldest first, and retries with backoff until the server answers for each. */
export function createEventSender({ adapters, api, realtime, sessionStore, runStore }) {
  const sendFailureStore = createStore(false);
  let activeFlush = null;
  let retryTimer = null;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let isStopped = false;

  function findOldestPendingRun() {
    const pendingRuns = runStore.getState().runs.filter((run) => run.pendingEvents.length > 0);
    return sortBy(pendingRuns, (run) => run.pendingEvents[0].at)[0];
  }

  /** Resolves to the response, in which a permanent refusal rejects every event, or to null for a retry. */
  async function postEvents(manifestId, events, token) {
    try {
      // The token is explicit because another user can sign in before the request is sent.
      const headers = { Authorization: `Bearer ${token}` };
      const response = await api.tripEvents.sendEvents(manifestId, events, { headers });
      // A captive portal answers 200 with a body of its own.
      const isAcknowledged = events.every(({ id }, index) => response?.results?.[index]?.id === id);
      return isAcknowledged ? response : null;
    } catch (error) {
      const { status, code, message } = error;
      if (error.isRetryable || TEMPORARY_REFUSAL_STATUSES.includes(status)) return null;
      return { results: events.map(({ id }) => ({ id, status: 'rejected', code, message })) };
    }
  }

  /** Resolves to whether every request was answered. */
  async function sendPendingEvents() {
    await runStore.loadRuns();
    for (let run = findOldestPendingRun(); run && !isStopped; run = findOldestPendingRun()) {
      const { userId, token } = sessionStore.getState();
      const events = run.pendingEvents.slice(0, LIMITS.eventsPerRequest);
      const response = await postEvents(run.id, events, token);
      if (!response) return false;
      await runStore.updateRun({ userId, runId: run.id }, (latestRun) =>
        mergeEventResults(latestRun, response),
      );
    }
    return true;
  }

  async function runFlush() {
    clearTimeout(retryTimer);
    try {
      sendFailureStore.setState(!(await sendPendingEvents()));
    } finally {
      activeFlush = null;
      scheduleRetry();
    }
  }

  function scheduleRetry() {
    if (isStopped || !findOldestPendingRun()) {
      retryDelayMs = MIN_RETRY_DELAY_MS;
      return;
    }
    retryTimer = setTimeout(flushEvents, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  /** Resolves when the queue is empty or a request has failed. Concurrent calls share one attempt. */
  function flushEvents() {
    activeFlush ??= runFlush();
    return activeFlush;
  }

  function skipBackoff(isReachable) {
    if (!isReachable) return;
    retryDelayMs = MIN_RETRY_DELAY_MS;
    flushEvents();
  }

  adapters.network.subscribeToConnectivity(skipBackoff);
  adapters.appState.subscribeToForeground(skipBackoff);
  realtime.subscribe('connect', () => skipBackoff(true));
  sessionStore.subscribe(({ status }) => skipBackoff(status === 'signed_in'));

  return {
    flushEvents,
    sendFailureStore,

    stopSending() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}

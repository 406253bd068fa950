import { SECOND_MS } from '@ridebell/domain';
import { invalidateMatchingQueries } from './queryClient';

export const MAX_REQUEST_DELAY_MS = SECOND_MS;
export const MAX_REFETCH_DELAY_MS = 5 * SECOND_MS;

/**
 * Refetches after each connection, because events that were emitted while the socket was down are
 * not replayed.
 *
 * Screens also fetch at a launch and when the foreground or the network returns. Those requests
 * await `waitForConnection`, so that they follow the connection and need no second fetch. Any other
 * connection refetches after a random delay, because a server restart reconnects every phone at once.
 */
export function createConnectionRefetch({ queryClient, realtime }) {
  let requestDelay = null;
  let isImmediateAttempt = false;
  let refetchTimer = null;

  function startRequestDelay() {
    const delay = { queries: new Set(), timer: setTimeout(endRequestDelay, MAX_REQUEST_DELAY_MS) };
    delay.promise = new Promise((resolve) => {
      delay.resolve = resolve;
    });
    return delay;
  }

  function endRequestDelay() {
    clearTimeout(requestDelay?.timer);
    requestDelay?.resolve();
    requestDelay = null;
  }

  function handleImmediateAttempt() {
    isImmediateAttempt = true;
    requestDelay ??= startRequestDelay();
  }

  function handleAttemptEnd() {
    isImmediateAttempt = false;
    endRequestDelay();
  }

  function handleConnection() {
    const delayedQueries = requestDelay?.queries ?? new Set();
    const refetchQueries = () =>
      invalidateMatchingQueries(queryClient, (query) => !delayedQueries.has(query));
    clearTimeout(refetchTimer);
    if (isImmediateAttempt) refetchQueries();
    else refetchTimer = setTimeout(refetchQueries, Math.random() * MAX_REFETCH_DELAY_MS);
    handleAttemptEnd();
  }

  queryClient.getQueryCache().subscribe(({ query, action }) => {
    if (action?.type === 'fetch') requestDelay?.queries.add(query);
  });
  realtime.subscribeToImmediateAttempts(handleImmediateAttempt);
  realtime.subscribe('connect', handleConnection);
  realtime.subscribe('connect_error', handleAttemptEnd);

  return {
    /** Resolves once the socket's immediate attempt has ended, or after `MAX_REQUEST_DELAY_MS`. */
    async waitForConnection() {
      await requestDelay?.promise;
    },

    stopRefetching() {
      clearTimeout(refetchTimer);
      handleAttemptEnd();
    },
  };
}

import { listDistinct, SECOND_MS } from '@ridebell/domain';
import { createOperationQueue } from '../utils/promises';

const RETRY_DELAY_MS = 15 * SECOND_MS;

/**
 * Signs out at once, online or not. The token stays in secure storage until the server has revoked
 * its session, because the session's push token delivers the user's alerts until then.
 */
export function createSignOut({ adapters, api, sessionStore }) {
  const { appState, network, secureStorage } = adapters;
  const enqueueOperation = createOperationQueue();
  let retryTimer = null;
  let isStopped = false;

  // Updates run in sequence, so that none overwrites a token that another has just added.
  function updateStoredTokens(getNextTokens) {
    return enqueueOperation(async () =>
      secureStorage.writeTokensToRevoke(getNextTokens(await secureStorage.readTokensToRevoke())),
    );
  }

  async function revokeToken(token) {
    try {
      await api.account.revokeSession(token);
    } catch (error) {
      if (error.code !== 'unauthenticated') throw error;
    }
  }

  async function revokeStoredTokens() {
    try {
      for (const token of await secureStorage.readTokensToRevoke()) {
        await revokeToken(token);
        await updateStoredTokens((tokens) => tokens.filter((other) => other !== token));
      }
    } catch {
      clearTimeout(retryTimer);
      if (!isStopped) retryTimer = setTimeout(revokeStoredTokens, RETRY_DELAY_MS);
    }
  }

  const unsubscribeFunctions = [
    network.subscribeToConnectivity((isOnline) => isOnline && revokeStoredTokens()),
    appState.subscribeToForeground((isForeground) => isForeground && revokeStoredTokens()),
  ];

  return {
    /** Rejects, and keeps the session, only if its token can be neither stored nor revoked. */
    async signOut() {
      const { token } = sessionStore.getState();
      if (!token) return;
      try {
        await updateStoredTokens((tokens) => listDistinct([...tokens, token]));
      } catch {
        await revokeToken(token);
      }
      revokeStoredTokens();
      await sessionStore.endSession();
    },

    stopRevocations() {
      isStopped = true;
      clearTimeout(retryTimer);
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
  };
}

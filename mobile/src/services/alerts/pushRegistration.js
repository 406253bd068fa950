import { SECOND_MS } from '@ridebell/domain';
import { createStore } from '../createStore';

const RETRY_DELAY_MS = 30 * SECOND_MS;

/**
 * Keeps the phone's push token registered with the current session. `permissionStore` holds
 * `{ isGranted, canAskAgain }`, or null until it is read. `statusStore` holds 'unregistered',
 * 'registered', 'failed' (until a retry succeeds) or 'unavailable' (the phone has no token).
 */
export function createPushRegistration({ adapters, api, realtime, sessionStore }) {
  const { push, appState } = adapters;
  const permissionStore = createStore(null);
  const statusStore = createStore('unregistered');
  let tokenRequest = null;
  let attemptCount = 0;
  let retryTimer = null;

  // `getToken` also calls the token listener, so two attempts can send the same token at once.
  async function sendTokenOnce(deviceToken) {
    const key = `${sessionStore.getState().token}:${deviceToken.token}`;
    if (tokenRequest?.key !== key) {
      tokenRequest = { key, response: api.alerts.registerPushToken(deviceToken) };
    }
    try {
      await tokenRequest.response;
    } catch (error) {
      tokenRequest = null;
      throw error;
    }
  }

  async function registerDevice(getToken) {
    if (sessionStore.getState().status !== 'signed_in') return 'unregistered';
    const permission = await push.getPermission();
    permissionStore.setState(permission);
    if (!permission.isGranted) return 'unregistered';
    const deviceToken = await getToken();
    if (!deviceToken) return 'unavailable';
    await sendTokenOnce(deviceToken);
    return 'registered';
  }

  function cancelAttempts() {
    attemptCount += 1;
    clearTimeout(retryTimer);
  }

  async function runAttempt(getToken) {
    cancelAttempts();
    const attemptNumber = attemptCount;
    const status = await registerDevice(getToken).catch(() => 'failed');
    if (attemptNumber !== attemptCount) return;
    statusStore.setState(status);
    if (status === 'failed') retryTimer = setTimeout(syncRegistration, RETRY_DELAY_MS);
  }

  /** Returns at once, because `getToken` stays pending while iOS can't reach APNs. */
  function syncRegistration() {
    runAttempt(() => push.getToken());
  }

  const unsubscribeFunctions = [
    sessionStore.subscribe(syncRegistration),
    realtime.subscribe('connect', syncRegistration),
    push.subscribeToToken((deviceToken) => runAttempt(() => deviceToken)),
    // The user may have changed the permission in Settings.
    appState.subscribeToForeground((isForeground) => isForeground && syncRegistration()),
  ];

  return {
    permissionStore,
    statusStore,

    async requestPermission() {
      permissionStore.setState(await push.requestPermission());
      syncRegistration();
    },

    stopRegistration() {
      cancelAttempts();
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
  };
}

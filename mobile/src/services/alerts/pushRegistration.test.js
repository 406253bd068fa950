import { createFakeAppState } from '@ridebell/dev/fakes/phone/lifecycle.js';
import { createFakePush } from '@ridebell/dev/fakes/phone/push.js';
import { createStore } from '../createStore';
import { createPushRegistration } from './pushRegistration';

const RETRY_DELAY_MS = 30_000;

jest.useFakeTimers();

/** Signs in with a server that refuses the first registration, and a socket that never reconnects. */
async function failFirstRegistration() {
  const push = createFakePush();
  push.setPermission({ isGranted: true });
  const sessionStore = createStore({ status: 'loading' });
  const registerPushToken = jest.fn().mockRejectedValueOnce(new Error('Request failed'));
  const { statusStore } = createPushRegistration({
    adapters: { push, appState: createFakeAppState() },
    api: { alerts: { registerPushToken } },
    realtime: { subscribe: jest.fn() },
    sessionStore,
  });
  sessionStore.setState({ status: 'signed_in', token: 'session-token' });
  await jest.advanceTimersByTimeAsync(0);
  return { sessionStore, statusStore, registerPushToken };
}

test('retries a failed registration after a delay', async () => {
  const { statusStore } = await failFirstRegistration();

  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(statusStore.getState()).toBe('registered');
});

test('does not retry after sign-out', async () => {
  const { sessionStore, registerPushToken } = await failFirstRegistration();
  sessionStore.setState({ status: 'signed_out', token: null });

  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(registerPushToken).toHaveBeenCalledTimes(1);
});

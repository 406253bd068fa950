import { EventEmitter } from 'node:events';
import { QueryClient, QueryObserver } from '@tanstack/react-query';
import {
  createConnectionRefetch,
  MAX_REFETCH_DELAY_MS,
  MAX_REQUEST_DELAY_MS,
} from './connectionRefetch';

jest.useFakeTimers();

afterEach(() => jest.restoreAllMocks());

function createFixture() {
  const socket = new EventEmitter();
  const queryClient = new QueryClient();
  const { waitForConnection } = createConnectionRefetch({
    queryClient,
    realtime: {
      subscribe: (eventName, listener) => socket.on(eventName, listener),
      subscribeToImmediateAttempts: (listener) => socket.on('immediate_attempt', listener),
    },
  });
  const sendRequest = jest.fn(async () => 'response');

  return {
    sendRequest,

    async mountQuery() {
      const queryFn = () => waitForConnection().then(sendRequest);
      new QueryObserver(queryClient, { queryKey: ['trips'], queryFn }).subscribe(jest.fn());
      await jest.advanceTimersByTimeAsync(0);
    },

    async emitEvent(eventName) {
      socket.emit(eventName);
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

async function createLaunchFixture() {
  const fixture = createFixture();
  await fixture.emitEvent('immediate_attempt');
  await fixture.mountQuery();
  return fixture;
}

test('sends no request while the socket connects', async () => {
  const { sendRequest } = await createLaunchFixture();

  expect(sendRequest).not.toHaveBeenCalled();
});

test('sends a delayed request once when the socket has connected', async () => {
  const { emitEvent, sendRequest } = await createLaunchFixture();

  await emitEvent('connect');

  expect(sendRequest).toHaveBeenCalledTimes(1);
});

test('sends a delayed request when the connection fails', async () => {
  const { emitEvent, sendRequest } = await createLaunchFixture();

  await emitEvent('connect_error');

  expect(sendRequest).toHaveBeenCalledTimes(1);
});

test('repeats a request that was sent before a slow connection', async () => {
  const { emitEvent, sendRequest } = await createLaunchFixture();
  await jest.advanceTimersByTimeAsync(MAX_REQUEST_DELAY_MS);

  await emitEvent('connect');

  expect(sendRequest).toHaveBeenCalledTimes(2);
});

test.each([
  ['has not refetched before', -1, 1],
  ['refetches after', 0, 2],
])('an automatic reconnection %s its random delay', async (_title, offsetMs, expectedCount) => {
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  const { emitEvent, mountQuery, sendRequest } = createFixture();
  await mountQuery();
  await emitEvent('connect');

  await jest.advanceTimersByTimeAsync(MAX_REFETCH_DELAY_MS / 2 + offsetMs);

  expect(sendRequest).toHaveBeenCalledTimes(expectedCount);
});

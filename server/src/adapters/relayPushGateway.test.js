import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { registerPushToken } from '@ridebell/dev/fixtures/index.js';
import { acceptNotifications, startPushRelay } from '../../test/pushRelay.js';
import { setUpTestServer } from '../../test/testServer.js';
import { createStartedTrip, sendStopEvent } from '../../test/tripRuns.js';
import { createLogger } from '../logger.js';
import { createRelayPushGateway } from './relayPushGateway.js';

const relay = await startPushRelay();
const pushGateway = createRelayPushGateway(
  { pushRelayUrl: `${relay.url}/`, iosBundleId: 'app.ridebell', iosPushEnvironment: 'production' },
  createLogger({ level: 'silent' }),
);
const server = setUpTestServer({ pushGateway });

const TEXT = { title: 'Zoë is on board', message: 'Zoë Tanaka got on Bus 4 at 07:52.' };
const COMMON_FIELDS = {
  notif_id: 'notification-1',
  tokens: ['token-1'],
  ...TEXT,
  priority: 'high',
  sound: 'default',
  data: { ...TEXT, body: { kind: 'check_in' } },
};

function resetRelay() {
  Object.assign(relay, { notifications: [], sendResponse: acceptNotifications });
}

beforeEach(resetRelay);
after(() => relay.close());

function sendPush(platform = 'ios', { title, message } = TEXT) {
  return pushGateway.send('user-1', title, message, {
    token: 'token-1',
    platform,
    notificationId: 'notification-1',
    ttlSeconds: 3600,
    data: { kind: 'check_in' },
  });
}

function createFailureResponder(error) {
  return (response, notifications) => {
    const logs = notifications.map(({ notif_id }) => ({ notif_id, type: 'failed-push', error }));
    response.end(JSON.stringify({ success: 'ok', counts: logs.length, logs }));
  };
}

test('an iOS push has the bundle id as its topic and the notification id as its collapse id', async (testContext) => {
  testContext.mock.method(Date, 'now', () => 1_800_000_000_000);

  await sendPush('ios');

  assert.deepEqual(relay.notifications, [
    {
      ...COMMON_FIELDS,
      platform: 1,
      topic: 'app.ridebell',
      push_type: 'alert',
      collapse_id: 'notification-1',
      expiration: 1_800_003_600,
      production: true,
    },
  ]);
});

test('an Android push has a channel and a tag, and no topic', async () => {
  await sendPush('android');

  const notification = { channel_id: 'trip-alerts', tag: 'notification-1' };
  assert.deepEqual(relay.notifications, [
    { ...COMMON_FIELDS, platform: 2, android: { ttl: '3600s', notification } },
  ]);
});

test('resolves to sent when the relay logs no failure', async () => {
  assert.equal(await sendPush(), 'sent');
});

for (const error of ['Unregistered', 'NotRegistered', 'Requested entity was not found.']) {
  test(`resolves to unregistered when the relay logs "${error}"`, async () => {
    relay.sendResponse = createFailureResponder(error);

    assert.equal(await sendPush(), 'unregistered');
  });
}

const RETRYABLE_RESPONDERS = {
  'logs another failure': createFailureResponder('ServiceUnavailable'),
  'drops a disabled platform': (response) => acceptNotifications(response, []),
  'returns 503': (response) => response.writeHead(503).end(),
  'returns a body that is not JSON': (response) => response.end('<html>'),
  'closes the connection': (response) => response.destroy(),
  'does not answer': () => {},
};

for (const [description, sendResponse] of Object.entries(RETRYABLE_RESPONDERS)) {
  test(`resolves to retryable when the relay ${description}`, async () => {
    relay.sendResponse = sendResponse;

    assert.equal(await sendPush(), 'retryable');
  });
}

test('the pushes of a relay outage are posted in order when it ends', async () => {
  const { driver, guardian, pickup, dropoff } = await createStartedTrip(server);
  await registerPushToken(guardian);
  relay.sendResponse = RETRYABLE_RESPONDERS['returns 503'];
  await sendStopEvent(driver, 'arrive', pickup);
  await sendStopEvent(driver, 'check_in', pickup);
  await sendStopEvent(driver, 'check_out', dropoff);
  await server.drainPushOutbox();

  resetRelay();
  server.clock.advanceMinutes(1);
  await server.drainPushOutbox();

  const titles = relay.notifications.map((notification) => notification.title);
  assert.deepEqual(titles, ['Bus 4 is at the stop', 'Maya is on board', 'Maya was dropped off']);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addGuardian,
  createApiClient,
  listAlerts,
  registerPushToken,
  waitUntil,
} from '@ridebell/dev/fixtures/index.js';
import { listPushes, setUpTestServer } from '../../test/testServer.js';
import {
  createStartedTrip,
  listPushedKinds,
  revokeGuardianLink,
  sendStopEvent,
} from '../../test/tripRuns.js';

const server = setUpTestServer();

/** Creates a started trip whose guardian has the push `token`. Its stops are too far off to be late. */
async function createTripWithToken() {
  const trip = await createStartedTrip(server, { leadMinutes: 180 });
  return { ...trip, token: await registerPushToken(trip.guardian) };
}

/** Creates a trip in which the first attempt to push an event of `kind` ended with `result`. */
async function createTripWithFailedPush({ kind = 'check_in', result = 'retryable' } = {}) {
  const trip = await createTripWithToken();
  server.pushGateway.resultByToken.set(trip.token, result);
  await sendStopEvent(trip.driver, kind, trip.pickup);
  await server.drainPushOutbox();
  return trip;
}

async function endOutage(token, elapsedSeconds) {
  await server.drainPushOutbox();
  server.pushGateway.resultByToken.delete(token);
  server.clock.advanceSeconds(elapsedSeconds);
}

async function listPushedTokens(account) {
  return (await listPushes(account)).map((push) => push.token);
}

test("a push carries the alert's text, its id and the manifest to open", async () => {
  const { driver, guardian, manifest, pickup } = await createTripWithToken();

  await sendStopEvent(driver, 'check_in', pickup);

  const [push] = await listPushes(guardian);
  const [alert] = await listAlerts(guardian);
  assert.deepEqual(
    [push.title, push.body, push.notificationId, push.data.manifestId],
    ['Maya is on board', alert.body, alert.id, manifest.id],
  );
});

test('a user with two sessions gets the push on both phones', async () => {
  const { driver, guardian, pickup, token } = await createTripWithToken();
  const { email, password } = guardian;
  const session = await guardian.api.post('/auth/login', { email, password });
  const secondToken = await registerPushToken({
    api: createApiClient(server.apiUrl, session.token),
  });

  await sendStopEvent(driver, 'check_in', pickup);

  assert.deepEqual((await listPushedTokens(guardian)).sort(), [token, secondToken].sort());
});

test("one guardian's failing token does not withhold the other guardian's push", async () => {
  const { provider, driver, riders, dropoff } = await createTripWithFailedPush();
  const secondGuardian = await addGuardian(provider, [riders[0]]);
  await registerPushToken(secondGuardian);

  await sendStopEvent(driver, 'check_out', dropoff);

  assert.deepEqual(await listPushedKinds(secondGuardian), ['check_out']);
});

test('a send that does not return delays no other token', async (testContext) => {
  const [blockedTrip, trip] = [await createTripWithToken(), await createTripWithToken()];
  const { send, pushes } = server.pushGateway;
  const blockedSend = new Promise((resolve) => testContext.after(() => resolve('sent')));
  testContext.mock.method(server.pushGateway, 'send', (userId, ...parameters) =>
    userId === blockedTrip.guardian.user.id ? blockedSend : send(userId, ...parameters),
  );
  await sendStopEvent(blockedTrip.driver, 'check_in', blockedTrip.pickup);

  await sendStopEvent(trip.driver, 'check_in', trip.pickup);

  const push = await waitUntil(() => pushes.find(({ token }) => token === trip.token));
  assert.equal(push.data.kind, 'check_in');
});

test('a failed push is retried after 1 second', async () => {
  const { guardian, token } = await createTripWithFailedPush();

  await endOutage(token, 1);

  assert.deepEqual(await listPushedKinds(guardian), ['check_in']);
});

test('the retry delay grows after a second failure', async () => {
  const { guardian, token } = await createTripWithFailedPush();
  server.clock.advanceSeconds(1);

  await endOutage(token, 1);

  assert.deepEqual(await listPushedKinds(guardian), []);
});

test('a push whose send throws is retried', async (testContext) => {
  const { driver, guardian, pickup } = await createTripWithToken();
  const { mock } = testContext.mock.method(server.pushGateway, 'send', async () => {
    throw new Error('Simulated gateway failure');
  });
  await sendStopEvent(driver, 'check_in', pickup);
  await server.drainPushOutbox();
  mock.restore();

  server.clock.advanceSeconds(1);

  assert.deepEqual(await listPushedKinds(guardian), ['check_in']);
});

test('pushes queued during an outage are sent in order', async () => {
  const { driver, guardian, dropoff, token } = await createTripWithFailedPush();
  await sendStopEvent(driver, 'check_out', dropoff);

  await endOutage(token, 59 * 60);

  assert.deepEqual(await listPushedKinds(guardian), ['check_in', 'check_out']);
});

test('a push is not retried after an hour', async () => {
  const { guardian, token } = await createTripWithFailedPush();

  await endOutage(token, 60 * 60);

  assert.deepEqual(await listPushedKinds(guardian), []);
});

test('an arrival that an outage delayed by 10 minutes is dropped, and later pushes are sent', async () => {
  const { driver, guardian, pickup, token } = await createTripWithFailedPush({ kind: 'arrive' });
  await sendStopEvent(driver, 'check_in', pickup);

  await endOutage(token, 10 * 60 + 1);

  assert.deepEqual(await listPushedKinds(guardian), ['check_in']);
});

test('a token that the gateway reports as unregistered gets no more pushes', async () => {
  const trip = await createTripWithFailedPush({ result: 'unregistered' });
  await endOutage(trip.token, 60);

  await sendStopEvent(trip.driver, 'check_out', trip.dropoff);

  assert.deepEqual(await listPushes(trip.guardian), []);
});

test('a rotated token replaces the old one and takes over its queued pushes', async () => {
  const { guardian, token } = await createTripWithFailedPush();

  const rotatedToken = await registerPushToken(guardian);

  await endOutage(token, 60);
  assert.deepEqual(await listPushedTokens(guardian), [rotatedToken]);
});

test('registering the same token again keeps its queued pushes', async () => {
  const { guardian, token } = await createTripWithFailedPush();

  await registerPushToken(guardian, { token });

  await endOutage(token, 60);
  assert.deepEqual(await listPushedTokens(guardian), [token]);
});

test('concurrent registrations of one token all succeed', async () => {
  const { guardian } = await createStartedTrip(server);
  const body = { token: `token-${guardian.user.id}`, platform: 'ios' };

  const responses = await Promise.all(
    Array.from({ length: 8 }, () => guardian.api.sendRequest('PUT', '/me/push-token', body)),
  );

  assert.deepEqual(new Set(responses.map((response) => response.status)), new Set([204]));
});

test('a second account on the same phone takes over the token', async () => {
  const { admin, driver, guardian, pickup, token } = await createTripWithToken();
  await registerPushToken(admin, { token });

  await sendStopEvent(driver, 'no_show', pickup);

  assert.deepEqual(await listPushedTokens(admin), [token]);
  assert.deepEqual(await listPushedTokens(guardian), []);
});

const QUEUE_ENDINGS = {
  'a second account registers the token': ({ admin, token }) => registerPushToken(admin, { token }),
  'the user signs out': ({ guardian }) => guardian.api.post('/auth/logout'),
  'the link is revoked': revokeGuardianLink,
};

for (const [description, endAccess] of Object.entries(QUEUE_ENDINGS)) {
  test(`a queued push is discarded when ${description}`, async () => {
    const trip = await createTripWithFailedPush();

    await endAccess(trip);

    await endOutage(trip.token, 60);
    assert.deepEqual(await listPushes(trip.guardian), []);
  });
}

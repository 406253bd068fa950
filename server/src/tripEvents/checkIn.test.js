import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  connectSocket,
  createTripScenario,
  listAlerts,
  registerPushToken,
  sendEvent,
} from '@ridebell/dev/fixtures/index.js';
import { listPushes, setUpTestServer } from '../../test/testServer.js';

const server = setUpTestServer();

test('a check-in sets the pickup to onboard', async () => {
  const { driver, admin, manifest, pickup } = await createTripScenario(server, { isStarted: true });

  await sendEvent(driver, manifest, { kind: 'check_in', stopId: pickup.id });

  const { stops } = await admin.api.get(`/manifests/${manifest.id}`);
  assert.equal(stops[0].state, 'onboard');
});

test('a check-in stores an alert that names the rider and the time', async () => {
  const { driver, guardian, manifest, pickup } = await createTripScenario(server, {
    isStarted: true,
  });

  await sendEvent(driver, manifest, { kind: 'check_in', stopId: pickup.id });

  const [alert] = await listAlerts(guardian);
  assert.equal(alert.body, 'Maya Chen got on Bus 4 at 07:30.');
});

test("a check-in reaches the guardian's socket", async () => {
  const { driver, guardian, manifest, pickup } = await createTripScenario(server, {
    isStarted: true,
  });
  const guardianSocket = await connectSocket(guardian);

  await sendEvent(driver, manifest, { kind: 'check_in', stopId: pickup.id });

  assert.equal((await guardianSocket.waitForPayload('alert')).kind, 'check_in');
});

test('a check-in is pushed to the guardian', async () => {
  const { driver, guardian, manifest, pickup } = await createTripScenario(server, {
    isStarted: true,
  });
  await registerPushToken(guardian);

  await sendEvent(driver, manifest, { kind: 'check_in', stopId: pickup.id });

  assert.deepEqual(
    (await listPushes(guardian)).map((push) => push.title),
    ['Maya is on board'],
  );
});

test("a check-in becomes the latest event on the guardian's rider card", async () => {
  const { driver, guardian, manifest, pickup } = await createTripScenario(server, {
    isStarted: true,
  });

  await sendEvent(driver, manifest, { kind: 'check_in', stopId: pickup.id });

  const { items } = await guardian.api.get('/me/riders');
  assert.equal(items[0].latestEvent.kind, 'check_in');
});

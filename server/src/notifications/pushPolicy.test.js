import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addGuardian,
  createTripScenario,
  findStop,
  listAlerts,
  registerPushToken,
  sendEvent,
} from '@ridebell/dev/fixtures/index.js';
import { addMinutes } from '@ridebell/domain';
import { setUpTestServer } from '../../test/testServer.js';
import {
  buildPosition,
  createStartedTrip,
  linkSibling,
  listPushedKinds,
  postPositions,
  sendStopEvent,
} from '../../test/tripRuns.js';

const server = setUpTestServer();

const PICKUP_KINDS = ['vehicle_approaching', 'arrive', 'check_in'];
const DROPOFF_KINDS = ['vehicle_approaching', 'arrive', 'check_out'];

async function serveStop(driver, stop, finalKind) {
  server.clock.setInstant(addMinutes(stop.scheduledAt, -3));
  await postPositions(driver, [buildPosition(server, stop, 3)]);
  await sendStopEvent(driver, 'arrive', stop);
  await sendStopEvent(driver, finalKind, stop);
  await server.drainPushOutbox();
}

async function runWholeTrip({ driver, manifest, pickup, dropoff }) {
  await sendEvent(driver, manifest, { kind: 'start_manifest' });
  await serveStop(driver, pickup, 'check_in');
  await serveStop(driver, dropoff, 'check_out');
}

function updateRiderSettings(account, rider, fields) {
  const settings = { mutedKinds: [], pushesAtDefaultDropoff: false, ...fields };
  return account.api.patch('/me/alert-settings', { riders: { [rider.id]: settings } });
}

test('an ordinary trip is four pushes for a guardian', async () => {
  const trip = await createTripScenario(server, { riderCount: 1 });
  await registerPushToken(trip.guardian);

  await runWholeTrip(trip);

  assert.deepEqual(await listPushedKinds(trip.guardian), [...PICKUP_KINDS, 'check_out']);
});

test('a rider also gets the pushes at their default dropoff', async () => {
  const trip = await createTripScenario(server, { riderCount: 1 });
  const riderAccount = await addGuardian(trip.provider, trip.riders, { role: 'rider' });
  await registerPushToken(riderAccount);

  await runWholeTrip(trip);

  assert.deepEqual(await listPushedKinds(riderAccount), [...PICKUP_KINDS, ...DROPOFF_KINDS]);
});

test('a guardian can turn on the pushes that are muted by default', async () => {
  const trip = await createTripScenario(server, { riderCount: 1 });
  await registerPushToken(trip.guardian);
  await updateRiderSettings(trip.guardian, trip.riders[0], { pushesAtDefaultDropoff: true });

  await runWholeTrip(trip);

  const expectedKinds = ['start_manifest', ...PICKUP_KINDS, ...DROPOFF_KINDS];
  assert.deepEqual(await listPushedKinds(trip.guardian), expectedKinds);
});

test('a muted kind is listed in Alerts without a push', async () => {
  const { driver, guardian, riders, pickup } = await createStartedTrip(server);
  await registerPushToken(guardian);
  await updateRiderSettings(guardian, riders[0], { mutedKinds: ['check_in'] });

  await sendStopEvent(driver, 'check_in', pickup);

  assert.equal((await listAlerts(guardian, 'check_in')).length, 1);
  assert.deepEqual(await listPushedKinds(guardian), []);
});

test("muting a kind for one rider keeps a sibling's pushes", async () => {
  const trip = await createStartedTrip(server);
  const { driver, guardian, manifest, riders } = trip;
  await linkSibling(trip);
  await registerPushToken(guardian);
  await updateRiderSettings(guardian, riders[0], { mutedKinds: ['check_in'] });

  await sendStopEvent(driver, 'check_in', findStop(manifest, riders[1], 'pickup'));

  assert.deepEqual(await listPushedKinds(guardian), ['check_in']);
});

test('refuses to mute no_show for a rider', async () => {
  const { guardian, riders } = await createTripScenario(server);

  await assert.rejects(
    updateRiderSettings(guardian, riders[0], { mutedKinds: ['no_show'] }),
    /returned 4\d\d.*can't be muted/,
  );
});

test('returns 404 for settings of a rider who is not linked', async () => {
  const { guardian, riders } = await createTripScenario(server);

  await assert.rejects(updateRiderSettings(guardian, riders[1]), /returned 404/);
});

test('an update keeps the settings that it does not name', async () => {
  const { guardian, riders } = await createTripScenario(server);
  await guardian.api.patch('/me/alert-settings', { approachThresholdMinutes: 10 });

  await updateRiderSettings(guardian, riders[0]);

  assert.equal((await guardian.api.get('/me/alert-settings')).approachThresholdMinutes, 10);
});

test('a no-show is pushed to dispatch', async () => {
  const { admin, driver, pickup } = await createStartedTrip(server);
  await registerPushToken(admin);

  await sendStopEvent(driver, 'no_show', pickup);

  assert.deepEqual(await listPushedKinds(admin), ['no_show']);
});

test('dispatch can mute a stop event', async () => {
  const { admin, driver, pickup } = await createStartedTrip(server);
  await registerPushToken(admin);
  await admin.api.patch('/me/alert-settings', { dispatchMutedKinds: ['no_show'] });

  await sendStopEvent(driver, 'no_show', pickup);

  assert.deepEqual(await listPushedKinds(admin), []);
});

test('a driver gets no push for their own event', async () => {
  const { driver, pickup } = await createStartedTrip(server);
  await registerPushToken(driver);

  await sendStopEvent(driver, 'no_show', pickup);

  assert.deepEqual(await listPushedKinds(driver), []);
});

test("a guardian's cancellation is pushed to the driver", async () => {
  const { driver, guardian, pickup } = await createStartedTrip(server);
  await registerPushToken(driver);

  await sendStopEvent(guardian, 'cancel_stop', pickup);

  assert.deepEqual(await listPushedKinds(driver), ['cancel_stop']);
});

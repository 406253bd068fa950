import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTripScenario, findStop, sendEvent } from '@ridebell/dev/fixtures/index.js';
import { getInstant, setUpTestServer } from '../../test/testServer.js';
import {
  buildPosition,
  countAlertsByRole,
  createStartedTrip,
  editManifest,
  listAlertBodies,
  postPositions,
  sendStopEvent,
} from '../../test/tripRuns.js';

const server = setUpTestServer();

const STAFF_ONLY = { guardian: 0, dispatch: 1, driver: 1 };

function runJobsAt(localTime) {
  server.clock.setInstant(getInstant(localTime));
  return server.runJobs();
}

test('a manifest that has not started by its first stop alerts dispatch and the driver', async () => {
  const trip = await createTripScenario(server);

  await runJobsAt('07:50');

  assert.deepEqual(await listAlertBodies(trip.admin, 'start_overdue'), [
    'Sam Ortiz has not started Route 4 AM. Its first stop was due at 07:50.',
  ]);
  assert.deepEqual(await countAlertsByRole(trip, 'start_overdue'), STAFF_ONLY);
});

test('start_overdue is sent once', async () => {
  const trip = await createTripScenario(server);
  await runJobsAt('07:50');

  await runJobsAt('08:10');

  assert.deepEqual(await countAlertsByRole(trip, 'start_overdue'), STAFF_ONLY);
});

const START_EXEMPTIONS = {
  'has started': ({ driver, manifest }) => sendEvent(driver, manifest, { kind: 'start_manifest' }),
  'is cancelled': ({ admin, manifest }) => sendEvent(admin, manifest, { kind: 'cancel_manifest' }),
  'is a draft': (trip) => editManifest(trip, { status: 'draft' }),
  'has only a cancelled stop due': ({ admin, pickup }) =>
    sendStopEvent(admin, 'cancel_stop', pickup),
};

for (const [description, prepareTrip] of Object.entries(START_EXEMPTIONS)) {
  test(`a manifest that ${description} sends no start_overdue`, async () => {
    const trip = await createTripScenario(server);
    await prepareTrip(trip);

    await runJobsAt('07:54');

    assert.deepEqual(await listAlertBodies(trip.admin, 'start_overdue'), []);
  });
}

test('a bus that never starts tells the guardian 10 minutes after the pickup time', async () => {
  const { guardian } = await createTripScenario(server);

  await runJobsAt('08:00');

  assert.deepEqual(await listAlertBodies(guardian, 'stop_delayed'), [
    "No update from Bus 4 yet. Maya Chen's pickup was scheduled for 07:50.",
  ]);
});

test('a bus that lost its signal is reported with its last update and no delay', async () => {
  const { driver, guardian, pickup } = await createStartedTrip(server);
  server.clock.setInstant(getInstant('07:41'));
  await postPositions(driver, [buildPosition(server, pickup, 9)]);

  await runJobsAt('08:00');

  assert.deepEqual(await listAlertBodies(guardian, 'stop_delayed'), [
    "No update from Bus 4 since 07:41. Maya Chen's pickup was scheduled for 07:50.",
  ]);
});

test('"No update" is sent once to the guardian and once to dispatch', async () => {
  const trip = await createStartedTrip(server);
  await runJobsAt('08:00');

  await runJobsAt('08:45');

  const counts = await countAlertsByRole(trip, 'stop_delayed');
  assert.deepEqual(counts, { guardian: 1, dispatch: 1, driver: 0 });
});

test('an on-time bus that sends events but no positions causes no delay alert', async () => {
  const { driver, guardian, pickup } = await createStartedTrip(server);
  server.clock.setInstant(getInstant('07:50'));
  await sendStopEvent(driver, 'check_in', pickup);

  await runJobsAt('08:20');

  assert.deepEqual(await listAlertBodies(guardian, 'stop_delayed'), []);
});

test('a late bus with a live position causes a delay alert and no "No update"', async () => {
  const { driver, guardian, pickup } = await createStartedTrip(server);
  server.clock.setInstant(getInstant('07:59'));
  await postPositions(driver, [buildPosition(server, pickup, 9)]);

  await runJobsAt('08:00');

  assert.deepEqual(await listAlertBodies(guardian, 'stop_delayed'), [
    "Maya Chen's pickup is now expected at about 08:08 instead of 07:50.",
  ]);
});

for (const localTime of ['07:59', '09:51']) {
  test(`sends no "No update" at ${localTime} for a pickup at 07:50`, async () => {
    const { guardian } = await createStartedTrip(server);

    await runJobsAt(localTime);

    assert.deepEqual(await listAlertBodies(guardian, 'stop_delayed'), []);
  });
}

test('riders on board 30 minutes after their dropoff time share one alert to staff', async () => {
  const trip = await createStartedTrip(server);
  for (const rider of trip.riders) {
    await sendStopEvent(trip.driver, 'check_in', findStop(trip.manifest, rider, 'pickup'));
  }

  await runJobsAt('08:55');

  assert.deepEqual(await listAlertBodies(trip.driver, 'check_out_overdue'), [
    'No check-out from Bus 4 for Maya Chen and Jonah Reyes, due at 08:25.',
  ]);
  assert.deepEqual(await countAlertsByRole(trip, 'check_out_overdue'), STAFF_ONLY);
});

test('sends no check_out_overdue 29 minutes after the dropoff time', async () => {
  const { driver, pickup } = await createStartedTrip(server);
  await sendStopEvent(driver, 'check_in', pickup);

  await runJobsAt('08:54');

  assert.deepEqual(await listAlertBodies(driver, 'check_out_overdue'), []);
});

test('a rider without a dropoff is overdue 30 minutes after the last stop', async () => {
  const trip = await createTripScenario(server);
  const { driver, manifest, pickup } = trip;
  await editManifest(trip, { stops: manifest.stops.filter((stop) => stop.type === 'pickup') });
  await sendEvent(driver, manifest, { kind: 'start_manifest' });
  await sendStopEvent(driver, 'check_in', pickup);

  await runJobsAt('08:25');

  assert.deepEqual(await listAlertBodies(driver, 'check_out_overdue'), [
    'No check-out from Bus 4 for Maya Chen, due at 07:55.',
  ]);
});

test('a rider left on board a cancelled manifest is overdue', async () => {
  const trip = await createStartedTrip(server);
  await sendStopEvent(trip.driver, 'check_in', trip.pickup);
  await sendEvent(trip.admin, trip.manifest, { kind: 'cancel_manifest' });

  await runJobsAt('08:55');

  assert.deepEqual(await countAlertsByRole(trip, 'check_out_overdue'), STAFF_ONLY);
});

test('an earlier check-in that arrives after check_out_overdue raises another alert', async () => {
  const { admin, driver, manifest, riders, pickup } = await createStartedTrip(server);
  server.clock.setInstant(getInstant('07:55'));
  await sendStopEvent(admin, 'check_in', findStop(manifest, riders[1], 'pickup'));
  await runJobsAt('08:55');
  await sendStopEvent(driver, 'check_in', pickup, { at: getInstant('07:50') });

  await runJobsAt('08:56');

  assert.match((await listAlertBodies(admin, 'check_out_overdue')).at(-1), /Maya Chen/);
});

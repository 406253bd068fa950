import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTripScenario, listAlerts, sendEvent } from '@ridebell/dev/fixtures/index.js';
import { setUpTestServer, TODAY } from '../../test/testServer.js';
import {
  addReturnSchedule,
  countAlertsByRole,
  createStartedTrip,
  editManifest,
  linkSibling,
  listAlertBodies,
  sendStopEvent,
  sendUndo,
} from '../../test/tripRuns.js';

const server = setUpTestServer();

function cancelManifest({ admin, manifest }, note) {
  return sendEvent(admin, manifest, { kind: 'cancel_manifest', note });
}

test('cancelling a manifest alerts every role, with the note', async () => {
  const trip = await createTripScenario(server);

  await cancelManifest(trip, 'Flat tire');

  assert.deepEqual(await listAlertBodies(trip.guardian, 'cancel_manifest'), [
    "Maya Chen's trip at 07:50 was cancelled by Maple School Bus at 07:30. “Flat tire”",
  ]);
  const counts = await countAlertsByRole(trip, 'cancel_manifest');
  assert.deepEqual(counts, { guardian: 1, dispatch: 1, driver: 1 });
});

test('cancelling a manifest sends the guardian of siblings one alert', async () => {
  const trip = await createTripScenario(server);
  await linkSibling(trip);

  await cancelManifest(trip);

  const titles = (await listAlerts(trip.guardian, 'cancel_manifest')).map((alert) => alert.title);
  assert.deepEqual(titles, ["Maya and Jonah's trip was cancelled"]);
});

test('a cancellation says that a checked-in rider is still on board', async () => {
  const trip = await createStartedTrip(server);
  await sendStopEvent(trip.driver, 'check_in', trip.pickup);

  await cancelManifest(trip);

  const [body] = await listAlertBodies(trip.guardian, 'cancel_manifest');
  assert.match(body, /Maya Chen is still on Bus 4\.$/);
});

test('a cancellation says that a checked-out rider was dropped off', async () => {
  const trip = await createStartedTrip(server);
  await sendStopEvent(trip.driver, 'check_in', trip.pickup);
  await sendStopEvent(trip.driver, 'check_out', trip.dropoff);

  await cancelManifest(trip);

  const [body] = await listAlertBodies(trip.guardian, 'cancel_manifest');
  assert.match(body, /Maya Chen had already been dropped off at 07:30\.$/);
});

test('a closure sends one alert for all trips of the date, with its note once', async () => {
  const trip = await createTripScenario(server);
  await addReturnSchedule(trip, TODAY);

  await trip.admin.api.post(`${trip.provider.path}/closures?confirm=true`, {
    date: TODAY,
    note: 'Snow day',
  });

  assert.deepEqual(await listAlertBodies(trip.guardian, 'cancel_manifest'), [
    "Maya Chen's trip at 07:50 and Maya Chen's trip at 15:00 were cancelled by Maple School Bus at 07:30. “Snow day”",
  ]);
});

test('cancelling a draft alerts nobody', async () => {
  const trip = await createTripScenario(server);
  await editManifest(trip, { status: 'draft' });

  await cancelManifest(trip);

  const counts = await countAlertsByRole(trip, 'cancel_manifest');
  assert.deepEqual(counts, { guardian: 0, dispatch: 0, driver: 0 });
});

test("undoing a ride's cancellation on a cancelled manifest does not promise a pickup", async () => {
  const trip = await createStartedTrip(server);
  const cancellation = await sendStopEvent(trip.guardian, 'cancel_stop', trip.pickup);
  await cancelManifest(trip);

  await sendUndo(trip.driver, cancellation);

  assert.deepEqual(await listAlertBodies(trip.guardian, 'undo_event'), [
    'Maya Chen is no longer marked as not riding at 07:50, but the whole trip is cancelled. Corrected at 07:30.',
  ]);
});

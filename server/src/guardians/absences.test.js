import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  addStaffMember,
  createTripScenario,
  listAlerts,
  sendEvent,
} from '@ridebell/dev/fixtures/index.js';
import { setUpTestServer, TODAY } from '../../test/testServer.js';
import {
  addReturnSchedule,
  countAlertsByRole,
  createStartedTrip,
  fetchManifest,
  joinManifestRoom,
  listAlertBodies,
  sendStopEvent,
} from '../../test/tripRuns.js';

const server = setUpTestServer();

const [WEDNESDAY, THURSDAY, FRIDAY] = ['2027-01-13', '2027-01-14', '2027-01-15'];

function addAbsence(account, rider, fields) {
  const input = { startDate: TODAY, endDate: TODAY, ...fields };
  return account.api.post(`/riders/${rider.id}/absences`, input);
}

function deleteAbsence(account, absence) {
  return account.api.delete(`/absences/${absence.id}`);
}

async function listCancelledDates({ guardian, riders }) {
  const { items } = await guardian.api.get(`/riders/${riders[0].id}/trips`);
  return items.filter((trip) => trip.stops[0].state === 'cancelled').map((trip) => trip.date);
}

test('an absence cancels the rides in its date range', async () => {
  const trip = await createTripScenario(server);
  await addReturnSchedule(trip, FRIDAY);

  await addAbsence(trip.guardian, trip.riders[0], { startDate: WEDNESDAY, endDate: THURSDAY });

  assert.deepEqual(await listCancelledDates(trip), [WEDNESDAY, THURSDAY]);
});

test('an absence over several rides sends each role one alert that names its author', async () => {
  const trip = await createTripScenario(server);
  await addReturnSchedule(trip, FRIDAY);

  await addAbsence(trip.guardian, trip.riders[0], { endDate: WEDNESDAY });

  assert.deepEqual(await listAlertBodies(trip.driver, 'cancel_stop'), [
    'Grace Chen marked Maya Chen as not riding on Tue 12 Jan – Wed 13 Jan. This cancelled 3 rides.',
  ]);
  const counts = await countAlertsByRole(trip, 'cancel_stop');
  assert.deepEqual(counts, { guardian: 1, dispatch: 1, driver: 1 });
});

test("an absence reaches the driver's socket during a trip", async () => {
  const { driver, guardian, manifest, riders, pickup } = await createStartedTrip(server);
  const connection = await joinManifestRoom(driver, manifest);

  await addAbsence(guardian, riders[0]);

  const stop = await connection.waitForPayload('stop:update', ({ id }) => id === pickup.id);
  assert.equal(stop.state, 'cancelled');
});

test('an absence leaves a rider who is on board', async () => {
  const trip = await createStartedTrip(server);
  await sendStopEvent(trip.driver, 'check_in', trip.pickup);

  await addAbsence(trip.guardian, trip.riders[0]);

  assert.equal((await fetchManifest(trip)).stops[0].state, 'onboard');
});

test('a schedule that is extended into an absence starts those rides cancelled', async () => {
  const trip = await createTripScenario(server);
  const { id, version } = await addReturnSchedule(trip, WEDNESDAY);
  await addAbsence(trip.guardian, trip.riders[0], { startDate: THURSDAY, endDate: THURSDAY });

  await trip.admin.api.put(`/schedules/${id}/end-date`, { version, endDate: FRIDAY });

  assert.deepEqual(await listCancelledDates(trip), [THURSDAY]);
});

test('an absence that is retried with its id is stored once', async () => {
  const { guardian, riders } = await createTripScenario(server);
  const absence = await addAbsence(guardian, riders[0], { id: randomUUID() });

  await addAbsence(guardian, riders[0], { id: absence.id });

  assert.deepEqual((await guardian.api.get(`/riders/${riders[0].id}/absences`)).items, [absence]);
});

test('returns 422 for an absence that has already ended', async () => {
  const { guardian, riders } = await createTripScenario(server);
  const dates = { startDate: '2027-01-10', endDate: '2027-01-11' };

  await assert.rejects(addAbsence(guardian, riders[0], dates), /returned 422.*already passed/);
});

test("returns 404 for an absence of another family's rider", async () => {
  const { guardian, riders } = await createTripScenario(server);

  await assert.rejects(addAbsence(guardian, riders[1]), /returned 404/);
});

test('deleting an absence restores its stops', async () => {
  const trip = await createTripScenario(server);
  const absence = await addAbsence(trip.guardian, trip.riders[0]);

  await deleteAbsence(trip.guardian, absence);

  assert.deepEqual((await fetchManifest(trip)).stops, trip.manifest.stops);
});

test('deleting an absence keeps a ride that was cancelled on its own', async () => {
  const trip = await createTripScenario(server);
  await sendStopEvent(trip.admin, 'cancel_stop', trip.pickup);
  const absence = await addAbsence(trip.guardian, trip.riders[0]);

  await deleteAbsence(trip.guardian, absence);

  assert.deepEqual(await listCancelledDates(trip), [TODAY]);
});

test('deleting one of two overlapping absences restores and announces only the uncovered dates', async () => {
  const trip = await createTripScenario(server);
  const { guardian, riders } = trip;
  await addReturnSchedule(trip, FRIDAY);
  const absence = await addAbsence(guardian, riders[0], { endDate: THURSDAY });
  await addAbsence(guardian, riders[0], { startDate: THURSDAY, endDate: FRIDAY });

  await deleteAbsence(guardian, absence);

  assert.deepEqual(await listCancelledDates(trip), [THURSDAY, FRIDAY]);
  assert.deepEqual(await listAlertBodies(guardian, 'undo_event'), [
    "Maya Chen's rides are back on for Tue 12 Jan and Wed 13 Jan.",
  ]);
});

test('deleting an absence after Start restores no ride and says so', async () => {
  const trip = await createStartedTrip(server);
  const absence = await addAbsence(trip.guardian, trip.riders[0]);

  await deleteAbsence(trip.guardian, absence);

  assert.deepEqual(await listCancelledDates(trip), [TODAY]);
  assert.match((await listAlerts(trip.guardian))[0].body, /No ride was restored\.$/);
});

test("another rider's absence does not restore a ride on a started manifest", async () => {
  const trip = await createStartedTrip(server, { riderCount: 3 });
  await deleteAbsence(trip.guardian, await addAbsence(trip.guardian, trip.riders[0]));

  await addAbsence(trip.admin, trip.riders[1]);

  assert.deepEqual(await listCancelledDates(trip), [TODAY]);
});

test('deleting an absence on a closure date does not announce its rides as back on', async () => {
  const { provider, admin, guardian, riders } = await createTripScenario(server);
  const absence = await addAbsence(guardian, riders[0]);
  await admin.api.post(`${provider.path}/closures?confirm=true`, { date: TODAY });

  await deleteAbsence(guardian, absence);

  assert.match((await listAlerts(guardian))[0].body, /No ride was restored\.$/);
});

test('refuses to delete an absence whose seat was taken meanwhile', async () => {
  const { provider, admin, guardian, riders, vehicle } = await createTripScenario(server);
  const absence = await addAbsence(guardian, riders[0]);
  await admin.api.patch(`${provider.path}/vehicles/${vehicle.id}`, { capacity: 1 });

  await assert.rejects(
    deleteAbsence(guardian, absence),
    /returned 422.*Maya Chen's seat on Tue 12 Jan has been taken/,
  );
});

test('returns 403 when a guardian deletes an absence that dispatch added', async () => {
  const { admin, guardian, riders } = await createTripScenario(server);
  const absence = await addAbsence(admin, riders[0]);

  await assert.rejects(deleteAbsence(guardian, absence), /returned 403/);
});

test('an absence that cancels the last open ride completes a started manifest', async () => {
  const trip = await createTripScenario(server, { riderCount: 1 });
  await sendEvent(trip.driver, trip.manifest, { kind: 'start_manifest' });

  await addAbsence(trip.guardian, trip.riders[0]);

  assert.equal((await fetchManifest(trip)).status, 'completed');
});

test("a dispatcher who is the rider's guardian can remove an absence that dispatch entered", async () => {
  const trip = await createTripScenario(server);
  await addStaffMember(trip.provider, 'dispatcher', { account: trip.guardian });
  const absence = await addAbsence(trip.admin, trip.riders[0]);

  await deleteAbsence(trip.guardian, absence);

  assert.deepEqual(await listCancelledDates(trip), []);
});

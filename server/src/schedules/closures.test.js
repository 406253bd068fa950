import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addGuardian, buildRideStops, listAlerts } from '@ridebell/dev/fixtures/index.js';
import { addDays } from '@ridebell/domain';
import {
  addAbsence,
  addSecondAssignment,
  buildRide,
  buildScheduleStops,
  cancelFirstRide,
  cancelManifest,
  createFleet,
  FRIDAY,
  getManifest,
  getScheduleManifest,
  listManifests,
  listScheduleValues,
  listValues,
  MONDAY,
  putSchedule,
  saveManifest,
  saveSchedule,
  startManifest,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from '../../test/planning.js';
import { getInstant, setUpTestServer, TODAY } from '../../test/testServer.js';

const server = setUpTestServer();

function postClosure(fleet, fields) {
  return fleet.api.sendRequest('POST', `${fleet.path}/closures`, fields);
}

function addClosure(fleet, date) {
  return fleet.api.post(`${fleet.path}/closures?confirm=true`, { date, note: 'Snow day' });
}

function removeClosure(fleet, closure) {
  return fleet.api.delete(`${fleet.path}/closures/${closure.id}`);
}

/** Creates a closure on `WEDNESDAY`, and then a schedule from `MONDAY` to `FRIDAY`. */
async function createSkippedDateScenario() {
  const fleet = await createFleet(server);
  const closure = await addClosure(fleet, WEDNESDAY);
  return { fleet, closure, schedule: await saveSchedule(fleet) };
}

test('an unconfirmed closure returns 409 with the manifests that it would cancel', async () => {
  const fleet = await createFleet(server);
  const manifest = await saveManifest(fleet);

  const { status, body } = await postClosure(fleet, { date: TODAY });

  assert.deepEqual([status, body.code], [409, 'confirmation_required']);
  assert.deepEqual(listValues(body.details.manifests, 'id'), [manifest.id]);
  assert.equal((await getManifest(fleet, manifest)).status, 'scheduled');
});

test('a closure on a date without manifests needs no confirmation', async () => {
  const fleet = await createFleet(server);

  await postClosure(fleet, { date: MONDAY });

  const { items } = await fleet.api.get(`${fleet.path}/closures`);
  assert.deepEqual(listValues(items, 'date'), [MONDAY]);
});

test('a second closure on one date returns 409', async () => {
  const fleet = await createFleet(server);
  await addClosure(fleet, MONDAY);

  const { status, body } = await postClosure(fleet, { date: MONDAY });

  assert.deepEqual([status, body.code], [409, 'already_closed']);
});

test('a closure on a past date returns 422', async () => {
  const fleet = await createFleet(server);

  const { status, body } = await postClosure(fleet, { date: addDays(TODAY, -1) });

  assert.deepEqual([status, body.message], [422, 'Mon 11 Jan has already passed.']);
});

test("a closure cancels its date's unstarted manifests only", async () => {
  const fleet = await createFleet(server);
  await startManifest(fleet, await saveManifest(fleet));
  await saveManifest(fleet, { stops: buildRide(fleet.riders[0], '15:00', '16:00') });

  await addClosure(fleet, TODAY);

  const items = await listManifests(fleet, TODAY);
  assert.deepEqual(listValues(items, 'status'), ['in_progress', 'cancelled']);
});

test("a closure's note is in the guardian's alert", async () => {
  const fleet = await createFleet(server);
  await saveManifest(fleet);
  const guardian = await addGuardian(fleet, fleet.riders);

  await addClosure(fleet, TODAY);

  const [alert] = await listAlerts(guardian, 'cancel_manifest');
  assert.match(alert.body, /Snow day/);
});

test('removing a closure restores a manifest and keeps its cancelled ride', async () => {
  const fleet = await createFleet(server);
  const manifest = await saveManifest(fleet, {
    stops: buildRideStops(fleet.riders, getInstant('08:00')),
  });
  await cancelFirstRide(fleet, manifest);
  const closure = await addClosure(fleet, TODAY);

  await removeClosure(fleet, closure);

  const { status, stops } = await getManifest(fleet, manifest);
  assert.equal(status, 'scheduled');
  assert.deepEqual(listValues(stops, 'state'), ['cancelled', 'pending', 'cancelled', 'pending']);
});

test('removing a closure restores a manifest that now conflicts as a draft', async () => {
  const fleet = await createFleet(server);
  const manifest = await saveManifest(fleet);
  const closure = await addClosure(fleet, TODAY);
  await saveManifest(fleet);

  await removeClosure(fleet, closure);

  assert.equal((await getManifest(fleet, manifest)).status, 'draft');
});

test('removing a closure restores a draft as a draft', async () => {
  const fleet = await createFleet(server);
  const draft = await saveManifest(fleet, { status: 'draft' });
  const closure = await addClosure(fleet, TODAY);

  await removeClosure(fleet, closure);

  assert.equal((await getManifest(fleet, draft)).status, 'draft');
});

test('removing a closure leaves a manifest that was cancelled before it', async () => {
  const fleet = await createFleet(server);
  const manifest = await saveManifest(fleet);
  await cancelManifest(fleet, manifest);
  const closure = await addClosure(fleet, TODAY);

  await removeClosure(fleet, closure);

  assert.equal((await getManifest(fleet, manifest)).status, 'cancelled');
});

test('a restored manifest has the schedule edits made during its closure', async () => {
  const fleet = await createFleet(server);
  const schedule = await saveSchedule(fleet);
  const closure = await addClosure(fleet, WEDNESDAY);
  await putSchedule(fleet, schedule, { stops: buildScheduleStops(fleet.riders, '09:00') });

  const { items } = await removeClosure(fleet, closure);

  assert.deepEqual(listValues(items, 'firstStopAt'), [getInstant('09:00', WEDNESDAY)]);
});

test('a new schedule skips a closure date', async () => {
  const fleet = await createFleet(server);
  await addClosure(fleet, WEDNESDAY);

  const schedule = await saveSchedule(fleet, { weekdays: [2, 3] });

  assert.deepEqual([schedule.createdDates, schedule.closedDates], [[TUESDAY], [WEDNESDAY]]);
  assert.deepEqual(await listScheduleValues(fleet, schedule, 'date'), [TUESDAY]);
  assert.deepEqual(await listManifests(fleet, WEDNESDAY), []);
});

test("a skipped date is not a rider's next trip", async () => {
  const { fleet } = await createSkippedDateScenario();
  const guardian = await addGuardian(fleet, [fleet.riders[0]]);
  server.clock.setInstant(getInstant('06:00', WEDNESDAY));

  const { items } = await guardian.api.get('/me/riders');

  assert.equal(items[0].nextTrip.date, THURSDAY);
});

test('removing a closure schedules the date that a later schedule skipped', async () => {
  const { fleet, closure, schedule } = await createSkippedDateScenario();

  await removeClosure(fleet, closure);

  const { status, stops } = await getScheduleManifest(fleet, schedule, WEDNESDAY);
  assert.equal(status, 'scheduled');
  assert.deepEqual(listValues(stops, 'state'), ['pending', 'pending', 'pending', 'pending']);
});

test('removing a closure tells a guardian that the skipped date is booked', async () => {
  const { fleet, closure } = await createSkippedDateScenario();
  const guardian = await addGuardian(fleet, [fleet.riders[0]]);

  await removeClosure(fleet, closure);

  const [alert] = await listAlerts(guardian, 'trip_changed');
  assert.match(alert.title, /booked/);
  assert.match(alert.body, /Wed 20 Jan/);
});

test('a skipped date is restored without an edit that takes effect after it', async () => {
  const { fleet, closure, schedule } = await createSkippedDateScenario();
  await putSchedule(fleet, schedule, {
    stops: buildScheduleStops(fleet.riders, '09:00'),
    effectiveDate: THURSDAY,
  });

  const { items } = await removeClosure(fleet, closure);

  assert.deepEqual(listValues(items, 'firstStopAt'), [getInstant('08:00', WEDNESDAY)]);
});

test("a skipped date is restored with its week's substitute", async () => {
  const { fleet, closure } = await createSkippedDateScenario();
  const { driverId } = await addSecondAssignment(fleet);
  await fleet.api.post(`${fleet.path}/manifests/substitute`, {
    resourceType: 'driver',
    originalId: fleet.driver.id,
    substituteId: driverId,
    startDate: MONDAY,
    endDate: FRIDAY,
  });

  const { items } = await removeClosure(fleet, closure);

  assert.deepEqual(listValues(items, 'driverId'), [driverId]);
});

test("a skipped date is restored with an absent rider's ride cancelled", async () => {
  const { fleet, closure } = await createSkippedDateScenario();
  await addAbsence(fleet, fleet.riders[0], WEDNESDAY);

  const { items } = await removeClosure(fleet, closure);

  assert.deepEqual(listValues(items, 'finishedStopCount'), [2]);
});

test('a skipped date is restored without a deleted rider', async () => {
  const { fleet, closure } = await createSkippedDateScenario();
  await fleet.api.delete(`${fleet.path}/riders/${fleet.riders[0].id}?confirm=true`);

  const { items } = await removeClosure(fleet, closure);

  assert.deepEqual(listValues(items, 'stopCount'), [2]);
});

test('a skipped date whose riders were all deleted is not restored', async () => {
  const { fleet, closure } = await createSkippedDateScenario();
  for (const { id } of fleet.riders) {
    await fleet.api.delete(`${fleet.path}/riders/${id}?confirm=true`);
  }

  const { items } = await removeClosure(fleet, closure);

  assert.deepEqual(items, []);
  assert.deepEqual(await listManifests(fleet, WEDNESDAY), []);
});

test('removing a closure restores nothing of a deleted schedule', async () => {
  const { fleet, closure, schedule } = await createSkippedDateScenario();
  await fleet.api.delete(`/schedules/${schedule.id}`);

  const { items } = await removeClosure(fleet, closure);

  assert.deepEqual(items, []);
});

test("removing another organization's closure returns 404", async () => {
  const [fleet, otherFleet] = await Promise.all([createFleet(server), createFleet(server)]);
  const closure = await addClosure(otherFleet, MONDAY);

  const { status } = await fleet.api.sendRequest('DELETE', `${fleet.path}/closures/${closure.id}`);

  assert.equal(status, 404);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addGuardian, addRider, addVehicle, listAlerts } from '@ridebell/dev/fixtures/index.js';
import { getLocalTime, shiftStops } from '@ridebell/domain';
import {
  addSecondAssignment,
  buildRide,
  buildScheduleStops,
  cancelFirstRide,
  cancelManifest,
  createFleet,
  getManifest,
  getScheduleManifest,
  listManifests,
  listScheduleValues,
  listValues,
  MONDAY,
  putManifest,
  putSchedule,
  saveManifest,
  saveSchedule,
  startManifest,
  TUESDAY,
  WEDNESDAY,
} from '../../test/planning.js';
import { getInstant, setUpTestServer } from '../../test/testServer.js';

const server = setUpTestServer();

/** Creates a schedule at 08:00 from `MONDAY` to `WEDNESDAY`, and returns it with `TUESDAY`'s manifest. */
async function createScenario() {
  const fleet = await createFleet(server);
  const schedule = await saveSchedule(fleet, { weekdays: [1, 2, 3] });
  return { fleet, schedule, manifest: await getScheduleManifest(fleet, schedule, TUESDAY) };
}

/** Moves the first pickup to 09:00, by default from `MONDAY` onward. */
function putLaterTimes(fleet, schedule, fields) {
  const stops = buildScheduleStops(fleet.riders, '09:00');
  return putSchedule(fleet, schedule, { stops, effectiveDate: MONDAY, ...fields });
}

async function listStartTimes(fleet, schedule) {
  const instants = await listScheduleValues(fleet, schedule, 'firstStopAt');
  return instants.map((instant) => getLocalTime(instant, fleet.organization.timeZone));
}

function saveConflictOnTuesday(fleet) {
  return saveManifest(fleet, { stops: buildRide(fleet.riders[0], '09:15', '10:00', TUESDAY) });
}

test('an edit changes the dates from its effective date onward', async () => {
  const { fleet, schedule } = await createScenario();

  const { body } = await putLaterTimes(fleet, schedule, { effectiveDate: TUESDAY });

  assert.deepEqual([body.version, body.updatedDates], [2, [TUESDAY, WEDNESDAY]]);
  assert.deepEqual(await listStartTimes(fleet, schedule), ['08:00', '09:00', '09:00']);
});

test('an edit without an effective date applies from today', async () => {
  const { fleet, schedule } = await createScenario();
  server.clock.setInstant(getInstant('06:00', TUESDAY));

  await putLaterTimes(fleet, schedule, { effectiveDate: undefined });

  assert.deepEqual(await listStartTimes(fleet, schedule), ['08:00', '09:00', '09:00']);
});

test('an edit keeps manifest and stop ids', async () => {
  const { fleet, schedule, manifest } = await createScenario();

  await putLaterTimes(fleet, schedule);

  const { stops } = await getManifest(fleet, manifest);
  assert.deepEqual(listValues(stops, 'id'), listValues(manifest.stops, 'id'));
});

test('an edit that changes nothing creates no manifest version', async () => {
  const { fleet, schedule } = await createScenario();

  const { body } = await putSchedule(fleet, schedule);

  assert.deepEqual(body.updatedDates, []);
  assert.deepEqual(await listScheduleValues(fleet, schedule, 'version'), [1, 1, 1]);
});

test('an edit with a stale version returns 409', async () => {
  const { fleet, schedule } = await createScenario();
  await putSchedule(fleet, schedule, { name: 'First edit' });

  const { status, body } = await putLaterTimes(fleet, schedule);

  assert.deepEqual([status, body.code], [409, 'stale_version']);
});

test('an edit gives a guardian one alert with the old and the new time', async () => {
  const { fleet, schedule } = await createScenario();
  const guardian = await addGuardian(fleet, [fleet.riders[0]]);

  await putLaterTimes(fleet, schedule);

  const alerts = await listAlerts(guardian, 'trip_changed');
  assert.equal(alerts.length, 1);
  assert.match(alerts[0].body, /08:00 to 09:00/);
});

test('an edit leaves a started manifest unchanged', async () => {
  const { fleet, schedule, manifest } = await createScenario();
  server.clock.setInstant(getInstant('07:50', TUESDAY));
  await startManifest(fleet, manifest);

  await putLaterTimes(fleet, schedule, { effectiveDate: TUESDAY });

  assert.deepEqual(await listStartTimes(fleet, schedule), ['08:00', '08:00', '09:00']);
});

test('removing a weekday removes its manifests', async () => {
  const { fleet, schedule } = await createScenario();

  const { body } = await putSchedule(fleet, schedule, { weekdays: [1, 3] });

  assert.deepEqual(body.removedDates, [TUESDAY]);
  assert.deepEqual(await listScheduleValues(fleet, schedule, 'date'), [MONDAY, WEDNESDAY]);
});

test('adding a removed weekday again creates its manifests', async () => {
  const { fleet, schedule } = await createScenario();
  const { body: editedSchedule } = await putSchedule(fleet, schedule, { weekdays: [1, 3] });

  await putSchedule(fleet, editedSchedule, { weekdays: [1, 2, 3] });

  assert.deepEqual(listValues(await listManifests(fleet, TUESDAY), 'status'), ['scheduled']);
});

test('a manifest that an edit removes does not conflict with one that it creates', async () => {
  const fleet = await createFleet(server);
  const schedule = await saveSchedule(fleet, {
    weekdays: [1],
    stops: buildScheduleStops(fleet.riders, '23:50'),
  });

  const { status } = await putSchedule(fleet, schedule, {
    weekdays: [2],
    stops: buildScheduleStops(fleet.riders, '00:10'),
  });

  assert.equal(status, 200);
});

test("an edit keeps a date's substitute driver and vehicle, and changes its times", async () => {
  const { fleet, schedule, manifest } = await createScenario();
  await fleet.api.put(`/manifests/${manifest.id}/assignment`, await addSecondAssignment(fleet));

  await putLaterTimes(fleet, schedule);

  const { driver, vehicle, firstStopAt } = await getManifest(fleet, manifest);
  assert.deepEqual([driver.name, vehicle.label], ['Lee Park', 'Bus 9']);
  assert.equal(firstStopAt, getInstant('09:00', TUESDAY));
});

test('a date whose driver was changed in the editor still follows the times of its schedule', async () => {
  const { fleet, schedule, manifest } = await createScenario();
  const { driverId } = await addSecondAssignment(fleet);
  await putManifest(fleet, manifest, { driverId });

  await putLaterTimes(fleet, schedule);

  const { driver, firstStopAt } = await getManifest(fleet, manifest);
  assert.deepEqual([driver.id, firstStopAt], [driverId, getInstant('09:00', TUESDAY)]);
});

test("a date that returned to its regular driver follows the schedule's next driver", async () => {
  const { fleet, schedule, manifest } = await createScenario();
  const { driverId } = await addSecondAssignment(fleet);
  await fleet.api.put(`/manifests/${manifest.id}/assignment`, { driverId });
  await fleet.api.put(`/manifests/${manifest.id}/assignment`, { driverId: fleet.driver.id });

  await putSchedule(fleet, schedule, { driverId });

  assert.equal((await getManifest(fleet, manifest)).driverId, driverId);
});

test('an edit keeps a cancelled stop, and changes its time', async () => {
  const { fleet, schedule, manifest } = await createScenario();
  await cancelFirstRide(fleet, manifest);

  await putLaterTimes(fleet, schedule);

  const { stops } = await getManifest(fleet, manifest);
  assert.deepEqual(listValues(stops, 'state'), ['cancelled', 'pending', 'cancelled', 'pending']);
  assert.equal(stops[0].scheduledAt, getInstant('09:00', TUESDAY));
});

test('an edit keeps a cancelled date', async () => {
  const { fleet, schedule, manifest } = await createScenario();
  await cancelManifest(fleet, manifest);

  const { body } = await putLaterTimes(fleet, schedule);

  assert.deepEqual(body.updatedDates, [MONDAY, WEDNESDAY]);
  assert.deepEqual(listValues(await listManifests(fleet, TUESDAY), 'status'), ['cancelled']);
});

test('an edit leaves a date whose stops were edited on its own, and lists it', async () => {
  const { fleet, schedule, manifest } = await createScenario();
  await putManifest(fleet, manifest, { stops: shiftStops(manifest.stops, 20) });

  const { body } = await putLaterTimes(fleet, schedule);

  assert.deepEqual(body.unchangedDates, [TUESDAY]);
  assert.deepEqual(await listStartTimes(fleet, schedule), ['09:00', '08:20', '09:00']);
});

test('removing a weekday leaves a date whose stops were edited on its own', async () => {
  const { fleet, schedule, manifest } = await createScenario();
  await putManifest(fleet, manifest, { stops: shiftStops(manifest.stops, 20) });

  const { body } = await putSchedule(fleet, schedule, { weekdays: [1, 3] });

  assert.deepEqual([body.unchangedDates, body.removedDates], [[TUESDAY], []]);
});

test('an edit with a conflict returns 409 and changes no date', async () => {
  const { fleet, schedule } = await createScenario();
  await saveConflictOnTuesday(fleet);

  const { status, body } = await putLaterTimes(fleet, schedule);

  assert.equal(status, 409);
  assert.deepEqual(listValues(body.details.conflicts, 'date'), [TUESDAY]);
  assert.deepEqual(await listStartTimes(fleet, schedule), ['08:00', '08:00', '08:00']);
});

test('a substitute vehicle that an edit overfills is a conflict on its date', async () => {
  const { fleet, schedule, manifest } = await createScenario();
  const van = await addVehicle(fleet, { label: 'Van 2', capacity: 2 });
  await fleet.api.put(`/manifests/${manifest.id}/assignment`, { vehicleId: van.id });
  const riders = [...fleet.riders, await addRider(fleet, { name: 'Ella Novak' })];

  const { body } = await putSchedule(fleet, schedule, {
    stops: buildScheduleStops(riders, '08:00'),
  });

  assert.deepEqual(body.details.conflicts, [{ date: TUESDAY, message: 'Exceeds capacity 2' }]);
});

/** Like `createScenario`, with `TUESDAY`'s manifest saved as a draft because of `otherManifest`. */
async function createDraftDateScenario() {
  const { fleet, schedule, manifest } = await createScenario();
  const otherManifest = await saveConflictOnTuesday(fleet);
  const { body } = await putLaterTimes(fleet, schedule, { conflictPolicy: 'draft' });
  return { fleet, schedule: body, manifest, otherManifest };
}

test('a date that is already a draft does not refuse the next edit', async () => {
  const { fleet, schedule } = await createDraftDateScenario();

  const { status, body } = await putSchedule(fleet, schedule, { name: 'Late run' });

  assert.deepEqual([status, body.draftDates], [200, [TUESDAY]]);
});

test('an edit schedules a draft date whose conflict is gone', async () => {
  const { fleet, schedule, manifest, otherManifest } = await createDraftDateScenario();
  await cancelManifest(fleet, otherManifest);

  await putSchedule(fleet, schedule);

  assert.equal((await getManifest(fleet, manifest)).status, 'scheduled');
});

test('deleting a draft date excludes it from its schedule', async () => {
  const { fleet, schedule, manifest } = await createDraftDateScenario();

  await fleet.api.delete(`/manifests/${manifest.id}`);

  const { excludedDates } = await fleet.api.get(`/schedules/${schedule.id}`);
  assert.deepEqual(excludedDates, [TUESDAY]);
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addDriver, addGuardian, listAlerts, SCHOOL_PLACE } from '@ridebell/dev/fixtures/index.js';
import { addDays } from '@ridebell/domain';
import {
  addAbsence,
  addSecondAssignment,
  buildRide,
  buildScheduleInput,
  buildScheduleStops,
  createFleet,
  FRIDAY,
  getScheduleManifest,
  listManifests,
  listScheduleManifests,
  listScheduleValues,
  listValues,
  MONDAY,
  postSchedule,
  saveManifest,
  saveSchedule,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from '../../test/planning.js';
import { getInstant, setUpTestServer } from '../../test/testServer.js';

const server = setUpTestServer();

const EVERY_WEEKDAY = [1, 2, 3, 4, 5, 6, 7];

/** Creates a fleet whose driver and vehicle are busy on `WEDNESDAY` from 08:00 to 09:00. */
async function createBusyFleet() {
  const fleet = await createFleet(server);
  await saveManifest(fleet, { stops: buildRide(fleet.riders[0], '08:00', '09:00', WEDNESDAY) });
  return fleet;
}

async function listSchedules(fleet, query = '') {
  const { items } = await fleet.api.get(`${fleet.path}/schedules${query}`);
  return items;
}

test('creates a scheduled manifest on each chosen weekday', async () => {
  const fleet = await createFleet(server);

  const { status, body } = await postSchedule(fleet, { weekdays: [1, 3, 5] });

  const items = await listScheduleManifests(fleet, body);
  assert.deepEqual([status, body.version], [201, 1]);
  assert.deepEqual(listValues(items, 'date'), [MONDAY, WEDNESDAY, FRIDAY]);
  assert.deepEqual(listValues(items, 'status'), ['scheduled', 'scheduled', 'scheduled']);
});

test("creates a rider's stops only on that rider's weekdays", async () => {
  const fleet = await createFleet(server);
  const stops = buildScheduleStops(fleet.riders, '08:00').map((stop) =>
    stop.riderId === fleet.riders[1].id ? { ...stop, weekdays: [2, 4] } : stop,
  );

  const schedule = await saveSchedule(fleet, { stops });

  assert.deepEqual(await listScheduleValues(fleet, schedule, 'stopCount'), [2, 4, 2, 4, 2]);
});

test('riders on different weekdays share one seat', async () => {
  const fleet = await createFleet(server, { vehicle: { capacity: 1 } });
  const stops = buildScheduleStops(fleet.riders, '08:00').map((stop) => ({
    ...stop,
    weekdays: stop.riderId === fleet.riders[0].id ? [1] : [2],
  }));

  const schedule = await saveSchedule(fleet, { stops });

  assert.deepEqual(schedule.createdDates, [MONDAY, TUESDAY]);
});

test('skips excluded dates', async () => {
  const fleet = await createBusyFleet();

  const schedule = await saveSchedule(fleet, { excludedDates: [WEDNESDAY, THURSDAY] });

  assert.deepEqual(await listScheduleValues(fleet, schedule, 'date'), [MONDAY, TUESDAY, FRIDAY]);
});

test('puts a stop with a dayOffset on the next date', async () => {
  const fleet = await createFleet(server, { riderCount: 1 });

  const schedule = await saveSchedule(fleet, {
    weekdays: [1],
    stops: buildScheduleStops(fleet.riders, '23:45'),
  });

  const [manifest] = await listScheduleManifests(fleet, schedule);
  assert.deepEqual([manifest.date, manifest.lastStopAt], [MONDAY, getInstant('00:15', TUESDAY)]);
});

test("gives each manifest of a group schedule the group's count and rider list", async () => {
  const fleet = await createFleet(server);
  const riderIds = listValues(fleet.riders, 'id');
  const stops = [{ type: 'pickup', place: SCHOOL_PLACE, localTime: '15:00' }];

  const schedule = await saveSchedule(fleet, {
    kind: 'group',
    passengerCount: 18,
    riderIds,
    stops,
  });

  const manifest = await getScheduleManifest(fleet, schedule, FRIDAY);
  assert.deepEqual([manifest.passengerCount, manifest.riderIds], [18, riderIds]);
});

test('starts the rides of an absent rider cancelled', async () => {
  const fleet = await createFleet(server);
  await addAbsence(fleet, fleet.riders[0], TUESDAY);

  const schedule = await saveSchedule(fleet);

  assert.deepEqual(await listScheduleValues(fleet, schedule, 'finishedStopCount'), [0, 2, 0, 0, 0]);
});

test('gives a guardian of two riders one alert for all dates', async () => {
  const fleet = await createFleet(server);
  const guardian = await addGuardian(fleet, fleet.riders);

  await saveSchedule(fleet);

  assert.equal((await listAlerts(guardian, 'trip_changed')).length, 1);
});

test('returns 422 "Exceeds capacity 1" for a template that exceeds capacity', async () => {
  const fleet = await createFleet(server, { vehicle: { capacity: 1 } });

  const { status, body } = await postSchedule(fleet);

  assert.deepEqual([status, body.message], [422, 'Exceeds capacity 1']);
});

test('returns 422 for a template without a driver', async () => {
  const fleet = await createFleet(server);

  const { status, body } = await postSchedule(fleet, { driverId: null });

  assert.deepEqual([status, body.code], [422, 'driver_required']);
});

test('returns 422 when no date falls on the weekdays', async () => {
  const fleet = await createFleet(server);

  const { status, body } = await postSchedule(fleet, { weekdays: [6, 7] });

  assert.deepEqual([status, body.code], [422, 'no_dates']);
});

test('creates every date of a range of 366 days', async () => {
  const fleet = await createFleet(server);

  const schedule = await saveSchedule(fleet, {
    weekdays: EVERY_WEEKDAY,
    endDate: addDays(MONDAY, 366),
  });

  assert.equal((await listScheduleManifests(fleet, schedule)).length, 367);
});

test('returns 400 that names the limit for a range of 367 days', async () => {
  const fleet = await createFleet(server);

  const { status, body } = await postSchedule(fleet, { endDate: addDays(MONDAY, 367) });

  assert.equal(status, 400);
  assert.match(body.message, /366 days/);
});

test('a conflict returns 409 with its date and stores nothing', async () => {
  const fleet = await createBusyFleet();

  const { status, body } = await postSchedule(fleet);

  assert.equal(status, 409);
  assert.deepEqual(listValues(body.details.conflicts, 'date'), [WEDNESDAY]);
  assert.match(body.details.conflicts[0].message, /^Sam Ortiz is already on Route 4 AM/);
  assert.deepEqual(await listSchedules(fleet), []);
  assert.deepEqual(await listManifests(fleet, MONDAY), []);
});

test('the draft policy saves a conflicting date as a draft', async () => {
  const fleet = await createBusyFleet();

  const schedule = await saveSchedule(fleet, { weekdays: [2, 3], conflictPolicy: 'draft' });

  assert.deepEqual(schedule.draftDates, [WEDNESDAY]);
  assert.deepEqual(await listScheduleValues(fleet, schedule, 'status'), ['scheduled', 'draft']);
});

test('a dry run reports the dates and conflicts and stores nothing', async () => {
  const fleet = await createBusyFleet();

  const result = await fleet.api.post(
    `${fleet.path}/schedules?dryRun=true`,
    buildScheduleInput(fleet),
  );

  assert.deepEqual(result.dates, [MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY]);
  assert.deepEqual(listValues(result.conflicts, 'date'), [WEDNESDAY]);
  assert.deepEqual(await listSchedules(fleet), []);
});

test('a retry with the same id reports the dates and creates nothing', async () => {
  const fleet = await createFleet(server);
  const schedule = await saveSchedule(fleet, { id: randomUUID() });

  const retriedSchedule = await saveSchedule(fleet, { id: schedule.id });

  assert.deepEqual(retriedSchedule.dates, schedule.dates);
  assert.equal((await listManifests(fleet, MONDAY)).length, 1);
});

test("returns 409 for the id of another organization's schedule", async () => {
  const [fleet, otherFleet] = await Promise.all([createFleet(server), createFleet(server)]);
  const { id } = await saveSchedule(otherFleet);

  const { status, body } = await postSchedule(fleet, { id });

  assert.deepEqual([status, body.code], [409, 'id_conflict']);
});

test('one of two concurrent overlapping schedules is saved', async () => {
  const fleet = await createFleet(server);

  const responses = await Promise.all([postSchedule(fleet), postSchedule(fleet)]);

  assert.deepEqual(listValues(responses, 'status').sort(), [201, 409]);
});

test("the list finds a schedule by its driver's name", async () => {
  const fleet = await createFleet(server);
  await saveSchedule(fleet);
  const schedule = await saveSchedule(fleet, await addSecondAssignment(fleet));

  const items = await listSchedules(fleet, '?search=LEE');

  assert.deepEqual(listValues(items, 'id'), [schedule.id]);
});

test('a schedule returns 403 to its driver', async () => {
  const fleet = await createFleet(server);
  const driver = await addDriver(fleet);
  const schedule = await saveSchedule(fleet, { driverId: driver.record.id });

  const { status } = await driver.api.sendRequest('GET', `/schedules/${schedule.id}`);

  assert.equal(status, 403);
});

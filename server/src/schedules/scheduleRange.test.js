import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addGuardian, listAlerts } from '@ridebell/dev/fixtures/index.js';
import { addDays, shiftStops } from '@ridebell/domain';
import {
  buildRide,
  createFleet,
  FRIDAY,
  getScheduleManifest,
  listScheduleValues,
  listValues,
  MONDAY,
  putManifest,
  putSchedule,
  saveManifest,
  saveSchedule,
  startManifest,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from '../../test/planning.js';
import { getInstant, setUpTestServer } from '../../test/testServer.js';

const server = setUpTestServer();

/** Creates a schedule from `TUESDAY` to `THURSDAY`. */
async function createScenario() {
  const fleet = await createFleet(server);
  return { fleet, schedule: await saveSchedule(fleet, { startDate: TUESDAY, endDate: THURSDAY }) };
}

function putEndDate(fleet, { id, version }, endDate) {
  return fleet.api.sendRequest('PUT', `/schedules/${id}/end-date`, { version, endDate });
}

test('extending adds the new dates and leaves the others untouched', async () => {
  const { fleet, schedule } = await createScenario();
  const { body } = await putSchedule(fleet, schedule, {
    name: 'Late run',
    effectiveDate: THURSDAY,
  });

  await putEndDate(fleet, body, FRIDAY);

  const expectedNames = ['School run', 'School run', 'Late run', 'Late run'];
  assert.deepEqual(await listScheduleValues(fleet, schedule, 'name'), expectedNames);
});

test('extending into a conflict returns 409 with its date', async () => {
  const { fleet, schedule } = await createScenario();
  await saveManifest(fleet, { stops: buildRide(fleet.riders[0], '08:00', '09:00', FRIDAY) });

  const { status, body } = await putEndDate(fleet, schedule, FRIDAY);

  assert.equal(status, 409);
  assert.deepEqual(listValues(body.details.conflicts, 'date'), [FRIDAY]);
});

test('extending a schedule that has ended creates no past dates', async () => {
  const { fleet, schedule } = await createScenario();
  const nextTuesday = addDays(TUESDAY, 7);
  server.clock.setInstant(getInstant('06:00', nextTuesday));

  const { body } = await putEndDate(fleet, schedule, nextTuesday);

  assert.deepEqual(body.createdDates, [nextTuesday]);
});

test('extending a running schedule past 366 days moves its start date and keeps its manifests', async () => {
  const { fleet, schedule } = await createScenario();
  server.clock.setInstant(getInstant('06:00', THURSDAY));

  const { body } = await putEndDate(fleet, schedule, addDays(THURSDAY, 366));

  const [firstDate] = await listScheduleValues(fleet, schedule, 'date');
  assert.deepEqual([body.startDate, firstDate], [THURSDAY, TUESDAY]);
});

test('extending more than 366 days ahead returns 422', async () => {
  const { fleet, schedule } = await createScenario();

  const { status, body } = await putEndDate(fleet, schedule, addDays(TUESDAY, 367));

  assert.deepEqual([status, body.code], [422, 'range_too_long']);
});

test('ending removes the later dates, also one that was edited on its own', async () => {
  const { fleet, schedule } = await createScenario();
  const manifest = await getScheduleManifest(fleet, schedule, THURSDAY);
  await putManifest(fleet, manifest, { stops: shiftStops(manifest.stops, 20) });

  await putEndDate(fleet, schedule, TUESDAY);

  assert.deepEqual(await listScheduleValues(fleet, schedule, 'date'), [TUESDAY]);
});

test('ending before the start date returns 422', async () => {
  const { fleet, schedule } = await createScenario();

  const { status, body } = await putEndDate(fleet, schedule, MONDAY);

  assert.deepEqual([status, body.code], [422, 'end_before_start']);
});

test('an edit removes the dates between its end date and a later effective date', async () => {
  const { fleet, schedule } = await createScenario();

  await putSchedule(fleet, schedule, { endDate: TUESDAY, effectiveDate: THURSDAY });

  assert.deepEqual(await listScheduleValues(fleet, schedule, 'date'), [TUESDAY]);
});

test('an edit creates the dates that an earlier start date adds before its effective date', async () => {
  const { fleet, schedule } = await createScenario();

  const { body } = await putSchedule(fleet, schedule, {
    name: 'Late run',
    startDate: MONDAY,
    effectiveDate: THURSDAY,
  });

  assert.deepEqual([body.createdDates, body.updatedDates], [[MONDAY], [THURSDAY]]);
});

test('an edit removes a date that it excludes before its effective date', async () => {
  const { fleet, schedule } = await createScenario();

  await putSchedule(fleet, schedule, { excludedDates: [TUESDAY], effectiveDate: THURSDAY });

  assert.deepEqual(await listScheduleValues(fleet, schedule, 'date'), [WEDNESDAY, THURSDAY]);
});

test('a later start date removes an earlier date that was edited on its own', async () => {
  const { fleet, schedule } = await createScenario();
  const manifest = await getScheduleManifest(fleet, schedule, TUESDAY);
  await putManifest(fleet, manifest, { stops: shiftStops(manifest.stops, 20) });

  await putSchedule(fleet, schedule, { startDate: WEDNESDAY });

  assert.deepEqual(await listScheduleValues(fleet, schedule, 'date'), [WEDNESDAY, THURSDAY]);
});

test('deleting keeps the past and started manifests only', async () => {
  const { fleet, schedule } = await createScenario();
  server.clock.setInstant(getInstant('07:50', WEDNESDAY));
  await startManifest(fleet, await getScheduleManifest(fleet, schedule, WEDNESDAY));

  await fleet.api.delete(`/schedules/${schedule.id}`);

  const { items } = await fleet.api.get(`${fleet.path}/manifests?date=${MONDAY}&endDate=${FRIDAY}`);
  assert.deepEqual(listValues(items, 'date'), [TUESDAY, WEDNESDAY]);
});

test('deleting gives a guardian one alert', async () => {
  const { fleet, schedule } = await createScenario();
  const guardian = await addGuardian(fleet, fleet.riders);

  await fleet.api.delete(`/schedules/${schedule.id}`);

  assert.equal((await listAlerts(guardian, 'trip_changed')).length, 1);
});

test('a deleted schedule returns 404', async () => {
  const { fleet, schedule } = await createScenario();
  await fleet.api.delete(`/schedules/${schedule.id}`);

  const { status } = await fleet.api.sendRequest('GET', `/schedules/${schedule.id}`);

  assert.equal(status, 404);
});

test("deleting another organization's schedule returns 404", async () => {
  const { schedule } = await createScenario();
  const otherFleet = await createFleet(server);

  const { status } = await otherFleet.api.sendRequest('DELETE', `/schedules/${schedule.id}`);

  assert.equal(status, 404);
});

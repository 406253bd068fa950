import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addGuardian, listAlerts } from '@ridebell/dev/fixtures/index.js';
import { addDays } from '@ridebell/domain';
import {
  createFleet,
  listScheduleValues,
  listValues,
  MONDAY,
  saveSchedule,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from '../../test/planning.js';
import { setUpTestServer } from '../../test/testServer.js';

const server = setUpTestServer();

const HOLIDAY = { date: TUESDAY, endDate: THURSDAY, note: 'Winter break' };

function postClosure(fleet, fields) {
  return fleet.api.sendRequest('POST', `${fleet.path}/closures`, fields);
}

function addClosure(fleet, fields) {
  return fleet.api.post(`${fleet.path}/closures?confirm=true`, fields);
}

async function listClosureValues(fleet, field) {
  const { items } = await fleet.api.get(`${fleet.path}/closures`);
  return listValues(items, field);
}

test('an unconfirmed range lists the manifests of all of its dates', async () => {
  const fleet = await createFleet(server);
  await saveSchedule(fleet);

  const { body } = await postClosure(fleet, HOLIDAY);

  assert.equal(body.details.manifestCount, 3);
  assert.deepEqual(listValues(body.details.manifests, 'date'), [TUESDAY, WEDNESDAY, THURSDAY]);
});

test('a range cancels the manifests of its dates only', async () => {
  const fleet = await createFleet(server);
  const schedule = await saveSchedule(fleet);

  await addClosure(fleet, HOLIDAY);

  const statuses = await listScheduleValues(fleet, schedule, 'status');
  assert.deepEqual(statuses, ['scheduled', 'cancelled', 'cancelled', 'cancelled', 'scheduled']);
});

test('a range sends a guardian one alert', async () => {
  const fleet = await createFleet(server);
  await saveSchedule(fleet);
  const guardian = await addGuardian(fleet, fleet.riders);

  await addClosure(fleet, HOLIDAY);

  assert.equal((await listAlerts(guardian, 'cancel_manifest')).length, 1);
});

test('a range keeps a closure that is already in it', async () => {
  const fleet = await createFleet(server);
  await addClosure(fleet, { date: WEDNESDAY, note: 'Training' });

  await addClosure(fleet, HOLIDAY);

  const notes = await listClosureValues(fleet, 'note');
  assert.deepEqual(notes, ['Winter break', 'Training', 'Winter break']);
});

test('a retried range returns the stored closure', async () => {
  const fleet = await createFleet(server);
  const input = { ...HOLIDAY, id: randomUUID() };
  await addClosure(fleet, input);

  const { status, body } = await postClosure(fleet, input);

  assert.deepEqual([status, body.id], [201, input.id]);
});

test('a range of 32 dates returns 400', async () => {
  const fleet = await createFleet(server);

  const { status, body } = await postClosure(fleet, { date: MONDAY, endDate: addDays(MONDAY, 31) });

  assert.deepEqual([status, body.message], [400, 'Close at most 31 days at a time']);
});

test('a range that ends before it starts returns 400', async () => {
  const fleet = await createFleet(server);

  const { status, body } = await postClosure(fleet, { date: TUESDAY, endDate: MONDAY });

  assert.deepEqual([status, body.message], [400, "The last day can't be before the first day"]);
});

test('a removal with endDate restores the dates through it', async () => {
  const fleet = await createFleet(server);
  await saveSchedule(fleet);
  const { id } = await addClosure(fleet, HOLIDAY);

  const { items } = await fleet.api.delete(`${fleet.path}/closures/${id}?endDate=${WEDNESDAY}`);

  assert.deepEqual(listValues(items, 'date'), [TUESDAY, WEDNESDAY]);
  assert.deepEqual(await listClosureValues(fleet, 'date'), [THURSDAY]);
});

test("a removal with endDate keeps another organization's closures", async () => {
  const [fleet, otherFleet] = await Promise.all([createFleet(server), createFleet(server)]);
  const { id } = await addClosure(fleet, HOLIDAY);
  await addClosure(otherFleet, { date: WEDNESDAY });

  await fleet.api.delete(`${fleet.path}/closures/${id}?endDate=${THURSDAY}`);

  assert.deepEqual(await listClosureValues(otherFleet, 'date'), [WEDNESDAY]);
});

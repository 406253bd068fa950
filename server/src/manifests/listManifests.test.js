import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDriver, buildHomePlace, buildRideStops } from '@ridebell/dev/fixtures/index.js';
import { addDays } from '@ridebell/domain';
import {
  addSecondAssignment,
  buildRide,
  cancelFirstRide,
  createFleet,
  listManifests,
  listValues,
  MONDAY,
  saveManifest,
  saveSchedule,
  startManifest,
  TUESDAY,
  WEDNESDAY,
} from '../../test/planning.js';
import { getInstant, setUpTestServer, TODAY } from '../../test/testServer.js';

const server = setUpTestServer();

function saveRide(fleet, pickupTime, dropoffTime, date, fields) {
  return saveManifest(fleet, {
    stops: buildRide(fleet.riders[0], pickupTime, dropoffTime, date),
    ...fields,
  });
}

/** Starts a manifest that should end at 23:45 on `MONDAY`, and sets the clock to 00:30 on `TUESDAY`. */
async function createOvernightScenario() {
  const fleet = await createFleet(server);
  const driver = await addDriver(fleet);
  const manifest = await saveRide(fleet, '23:00', '23:45', MONDAY, { driverId: driver.record.id });
  server.clock.setInstant(getInstant('22:50', MONDAY));
  await startManifest(fleet, manifest);
  server.clock.setInstant(getInstant('00:30', TUESDAY));
  return { fleet, driver, manifest };
}

async function listAttentionItems(fleet) {
  const { items } = await fleet.api.get(`${fleet.path}/attention`);
  return items.map(({ kind, id }) => ({ kind, id }));
}

test("the day list has that date's manifests in time order", async () => {
  const fleet = await createFleet(server);
  const evening = await saveRide(fleet, '21:00', '22:00', MONDAY);
  const morning = await saveRide(fleet, '08:00', '09:00', MONDAY);
  await saveRide(fleet, '08:00', '09:00', TUESDAY);

  const items = await listManifests(fleet, MONDAY);

  assert.deepEqual(listValues(items, 'id'), [morning.id, evening.id]);
});

test('the day list has stop counts and no stops', async () => {
  const fleet = await createFleet(server);
  const manifest = await saveManifest(fleet, {
    stops: buildRideStops(fleet.riders, getInstant('08:00')),
  });
  await cancelFirstRide(fleet, manifest);

  const [summary] = await listManifests(fleet, TODAY);

  assert.deepEqual([summary.stopCount, summary.finishedStopCount], [4, 2]);
  assert.equal(summary.stops, undefined);
});

test("the day list has each manifest's driver, vehicle and span", async () => {
  const fleet = await createFleet(server);
  await saveManifest(fleet);

  const [{ driver, vehicle, spanStart, spanEnd }] = await listManifests(fleet, TODAY);

  assert.deepEqual([driver.name, vehicle.label], ['Sam Ortiz', 'Bus 4']);
  assert.deepEqual([spanStart, spanEnd], [getInstant('07:45'), getInstant('09:00')]);
});

test('a cursor continues after a draft without stops', async () => {
  const fleet = await createFleet(server);
  await saveRide(fleet, '08:00', '09:00', MONDAY);
  await saveManifest(fleet, { status: 'draft', date: MONDAY, stops: [] });
  const lastManifest = await saveRide(fleet, '08:00', '09:00', TUESDAY);
  const url = `${fleet.path}/manifests?date=${MONDAY}&endDate=${TUESDAY}&limit=2`;
  const { nextCursor } = await fleet.api.get(url);

  const page = await fleet.api.get(`${url}&cursor=${nextCursor}`);

  assert.deepEqual(listValues(page.items, 'id'), [lastManifest.id]);
  assert.equal(page.nextCursor, null);
});

test('the day list filters by driver and status', async () => {
  const fleet = await createFleet(server);
  const manifest = await saveManifest(fleet);
  await saveManifest(fleet, { status: 'draft' });
  await saveManifest(fleet, await addSecondAssignment(fleet));

  const { items } = await fleet.api.get(
    `${fleet.path}/manifests?driverId=${fleet.driver.id}&status=scheduled`,
  );

  assert.deepEqual(listValues(items, 'id'), [manifest.id]);
});

test('the day list filters by vehicle', async () => {
  const fleet = await createFleet(server);
  const manifest = await saveManifest(fleet);
  await saveManifest(fleet, await addSecondAssignment(fleet));

  const { items } = await fleet.api.get(`${fleet.path}/manifests?vehicleId=${fleet.vehicle.id}`);

  assert.deepEqual(listValues(items, 'id'), [manifest.id]);
});

test("a manifest in progress stays in dispatch's list after midnight", async () => {
  const { fleet, manifest } = await createOvernightScenario();

  const items = await listManifests(fleet, TUESDAY);

  assert.deepEqual(listValues(items, 'id'), [manifest.id]);
});

test("a manifest in progress stays in its driver's list after midnight", async () => {
  const { driver, manifest } = await createOvernightScenario();

  const { items } = await driver.api.get(`/me/manifests?date=${TUESDAY}`);

  assert.deepEqual(listValues(items, 'id'), [manifest.id]);
});

test('a manifest in progress is not in the list of a future date', async () => {
  const { fleet } = await createOvernightScenario();

  const items = await listManifests(fleet, WEDNESDAY);

  assert.deepEqual(items, []);
});

test("a driver's list has only their own manifests", async () => {
  const fleet = await createFleet(server);
  const driver = await addDriver(fleet);
  const manifest = await saveRide(fleet, '10:00', '11:00', TODAY, { driverId: driver.record.id });
  await saveManifest(fleet);

  const { items } = await driver.api.get('/me/manifests');

  assert.deepEqual(listValues(items, 'id'), [manifest.id]);
});

test('/me/manifests is empty for a user who is not a driver', async () => {
  const fleet = await createFleet(server);
  await saveManifest(fleet);

  const page = await fleet.api.get('/me/manifests');

  assert.deepEqual(page, { items: [], nextCursor: null });
});

test("a driver's list with include=stops continues at its cursor", async () => {
  const fleet = await createFleet(server);
  const driver = await addDriver(fleet);
  await saveManifest(fleet, { driverId: driver.record.id });
  const manifest = await saveRide(fleet, '10:00', '11:00', TODAY, { driverId: driver.record.id });
  const url = '/me/manifests?include=stops&limit=1';
  const { nextCursor } = await driver.api.get(url);

  const { items } = await driver.api.get(`${url}&cursor=${nextCursor}`);

  assert.deepEqual(listValues(items, 'stops'), [manifest.stops]);
});

test('Needs attention lists drafts from today onward', async () => {
  const fleet = await createFleet(server);
  await saveManifest(fleet);
  await saveRide(fleet, '08:00', '09:00', addDays(TODAY, -1), { status: 'draft' });
  const draft = await saveManifest(fleet, { status: 'draft' });

  const items = await listAttentionItems(fleet);

  assert.deepEqual(items, [{ kind: 'draft', id: draft.id }]);
});

test('Needs attention lists schedules that end within 14 days', async () => {
  const fleet = await createFleet(server);
  const schedule = await saveSchedule(fleet, { endDate: addDays(TODAY, 14) });
  await saveSchedule(fleet, { ...(await addSecondAssignment(fleet)), endDate: addDays(TODAY, 15) });

  const items = await listAttentionItems(fleet);

  assert.deepEqual(items, [{ kind: 'schedule_ending', id: schedule.id }]);
});

test("Needs attention lists a manifest that has no slot for a rider's new wheelchair", async () => {
  const fleet = await createFleet(server);
  const manifest = await saveManifest(fleet);
  await fleet.api.patch(`${fleet.path}/riders/${fleet.riders[0].id}`, { usesWheelchair: true });

  const items = await listAttentionItems(fleet);

  assert.deepEqual(items, [{ kind: 'over_capacity', id: manifest.id }]);
});

test('Needs attention lists a rider who has stops at a former address', async () => {
  const fleet = await createFleet(server);
  const [{ id }] = fleet.riders;
  await saveManifest(fleet);
  await fleet.api.patch(`${fleet.path}/riders/${id}`, { defaultPickup: buildHomePlace(5) });

  const items = await listAttentionItems(fleet);

  assert.deepEqual(items, [{ kind: 'address_changed', id }]);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDriver, addDriverRecord, addVehicle } from '@ridebell/dev/fixtures/index.js';
import { classifyResources } from '@ridebell/domain';
import {
  buildRide,
  createFleet,
  MONDAY,
  saveManifest,
  saveSchedule,
  TUESDAY,
  WEDNESDAY,
} from '../../test/planning.js';
import { getInstant, setUpTestServer, TODAY } from '../../test/testServer.js';

const server = setUpTestServer();

function buildSpan(startTime, endTime, date) {
  return { spanStart: getInstant(startTime, date), spanEnd: getInstant(endTime, date) };
}

function getAvailability(fleet, fields) {
  const query = { date: TODAY, spans: [buildSpan('08:15', '09:30')], ...fields };
  return fleet.api.post(`${fleet.path}/availability`, query);
}

test('lists active drivers and vehicles only', async () => {
  const fleet = await createFleet(server);
  await addDriverRecord(fleet, { name: 'Lee Park', active: false });
  await addVehicle(fleet, { label: 'Bus 9', active: false });

  const { drivers, vehicles } = await getAvailability(fleet);

  assert.deepEqual(
    [...drivers, ...vehicles].map((record) => record.id),
    [fleet.driver.id, fleet.vehicle.id],
  );
});

test('gives classifyResources the manifest that makes a driver busy', async () => {
  const fleet = await createFleet(server);
  await saveManifest(fleet);

  const availability = await getAvailability(fleet);

  const { drivers } = classifyResources(
    { kind: 'individual', stops: [] },
    { ...availability, organization: fleet.organization },
  );
  assert.equal(drivers[0].status, 'busy');
  assert.equal(drivers[0].reason, 'Route 4 AM · 08:00–09:00');
});

test("returns the date's trips and no conflict when there is no span", async () => {
  const fleet = await createFleet(server);
  await saveManifest(fleet);

  const { conflicts } = await getAvailability(fleet, { spans: [], riderIds: [fleet.riders[0].id] });

  assert.deepEqual(conflicts.vehicles[fleet.vehicle.id], {
    busySpanCount: 0,
    firstConflict: null,
    trips: [{ firstStopAt: getInstant('08:00'), lastStopAt: getInstant('09:00') }],
  });
});

test('a span that touches a manifest is no conflict', async () => {
  const fleet = await createFleet(server);
  await saveManifest(fleet);

  const { conflicts } = await getAvailability(fleet, {
    spans: [buildSpan('07:00', '07:45'), buildSpan('09:00', '10:00')],
  });

  assert.equal(conflicts.drivers[fleet.driver.id].busySpanCount, 0);
});

test('counts each busy span once and reports the earliest conflict', async () => {
  const fleet = await createFleet(server);
  const [maya] = fleet.riders;
  await saveManifest(fleet, { stops: buildRide(maya, '08:00', '08:30', WEDNESDAY) });
  await saveManifest(fleet, { stops: buildRide(maya, '09:00', '09:30', TUESDAY) });
  const earliest = await saveManifest(fleet, { stops: buildRide(maya, '08:00', '08:30', TUESDAY) });

  const { conflicts } = await getAvailability(fleet, {
    date: MONDAY,
    spans: [MONDAY, TUESDAY, WEDNESDAY].map((date) => buildSpan('08:15', '09:30', date)),
  });

  assert.equal(conflicts.drivers[fleet.driver.id].busySpanCount, 2);
  assert.equal(conflicts.drivers[fleet.driver.id].firstConflict.id, earliest.id);
});

test('finds a conflict with a manifest that began several days earlier', async () => {
  const fleet = await createFleet(server);
  const [pickup] = buildRide(fleet.riders[0], '08:00', '09:00');
  const [, dropoff] = buildRide(fleet.riders[0], '08:00', '09:00', WEDNESDAY);
  const tour = await saveManifest(fleet, { stops: [pickup, dropoff] });

  const { conflicts } = await getAvailability(fleet, {
    date: TUESDAY,
    spans: [buildSpan('08:15', '09:30', TUESDAY)],
  });

  assert.equal(conflicts.vehicles[fleet.vehicle.id].firstConflict.id, tour.id);
});

test('ignores drafts', async () => {
  const fleet = await createFleet(server);
  await saveManifest(fleet, { status: 'draft' });

  const { conflicts } = await getAvailability(fleet);

  assert.deepEqual(conflicts, { spanCount: 1, drivers: {}, vehicles: {} });
});

test('ignores the manifest of excludedManifestId', async () => {
  const fleet = await createFleet(server);
  const manifest = await saveManifest(fleet);

  const { conflicts, riderBookings } = await getAvailability(fleet, {
    riderIds: [fleet.riders[0].id],
    excludedManifestId: manifest.id,
  });

  assert.deepEqual(conflicts.drivers, {});
  assert.deepEqual(riderBookings, []);
});

test('ignores the manifests of excludedScheduleId and no others', async () => {
  const fleet = await createFleet(server);
  const schedule = await saveSchedule(fleet);
  await saveManifest(fleet, { stops: buildRide(fleet.riders[0], '09:15', '09:45', TUESDAY) });

  const { conflicts } = await getAvailability(fleet, {
    date: MONDAY,
    spans: [MONDAY, TUESDAY].map((date) => buildSpan('08:15', '09:30', date)),
    excludedScheduleId: schedule.id,
  });

  assert.equal(conflicts.drivers[fleet.driver.id].busySpanCount, 1);
});

test("lists the riders' other trips", async () => {
  const fleet = await createFleet(server);
  await saveManifest(fleet);
  const riderId = fleet.riders[0].id;

  const { riderBookings } = await getAvailability(fleet, { riderIds: [riderId] });

  assert.deepEqual(riderBookings, [
    {
      riderId,
      manifestName: 'Route 4 AM',
      startAt: getInstant('08:00'),
      endAt: getInstant('09:00'),
    },
  ]);
});

test("returns nothing about another organization's manifests and riders", async () => {
  const [fleet, otherFleet] = await Promise.all([createFleet(server), createFleet(server)]);
  await saveManifest(otherFleet);

  const { conflicts, riderBookings } = await getAvailability(fleet, {
    riderIds: [otherFleet.riders[0].id],
  });

  assert.deepEqual(conflicts.drivers, {});
  assert.deepEqual(riderBookings, []);
});

test('returns 403 to a driver', async () => {
  const fleet = await createFleet(server);
  const driver = await addDriver(fleet);

  const { status } = await driver.api.sendRequest('POST', `${fleet.path}/availability`, {
    date: TODAY,
    spans: [],
  });

  assert.equal(status, 403);
});

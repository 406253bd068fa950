import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  addRider,
  addRiders,
  buildGroupStops,
  buildRideStops,
} from '@ridebell/dev/fixtures/index.js';
import {
  buildPickup,
  buildRide,
  cancelFirstRide,
  createFleet,
  getManifest,
  listValues,
  postManifest,
  putManifest,
  saveManifest,
} from '../../test/planning.js';
import { getInstant, setUpTestServer } from '../../test/testServer.js';

const server = setUpTestServer();

function buildGroupFields(fields) {
  return { kind: 'group', stops: buildGroupStops(getInstant('08:00')), ...fields };
}

test('returns 422 "Exceeds capacity 2" for three pickups before any dropoff', async () => {
  const fleet = await createFleet(server, { riderCount: 3, vehicle: { capacity: 2 } });

  const { status, body } = await postManifest(fleet, {
    stops: buildRideStops(fleet.riders, getInstant('08:00')),
  });

  assert.deepEqual([status, body.message], [422, 'Exceeds capacity 2']);
});

test('a capacity error has the id of the stop that causes it', async () => {
  const fleet = await createFleet(server, { vehicle: { capacity: 1 } });
  const stops = fleet.riders.map((rider) => ({ ...buildPickup(rider, '08:00'), id: randomUUID() }));

  const { body } = await postManifest(fleet, { stops });

  assert.equal(body.details.errors[0].stopId, stops[1].id);
});

test('capacity 2 carries two riders and then two more', async () => {
  const fleet = await createFleet(server, { riderCount: 4, vehicle: { capacity: 2 } });

  const manifest = await saveManifest(fleet, {
    stops: [
      ...buildRideStops(fleet.riders.slice(0, 2), getInstant('08:00')),
      ...buildRideStops(fleet.riders.slice(2), getInstant('09:00')),
    ],
  });

  assert.equal(manifest.peakPassengerCount, 2);
});

test('returns 422 when wheelchair riders exceed the wheelchair slots', async () => {
  const fleet = await createFleet(server, { vehicle: { wheelchairSlots: 1 } });
  const riders = await addRiders(fleet, 2, { usesWheelchair: true });

  const { status, body } = await postManifest(fleet, {
    stops: buildRideStops(riders, getInstant('08:00')),
  });

  assert.deepEqual([status, body.message], [422, 'Exceeds wheelchair slots 1']);
});

test("a rider's default escorts count against capacity", async () => {
  const fleet = await createFleet(server, { vehicle: { capacity: 2 } });
  const rider = await addRider(fleet, { defaultEscortCount: 2 });

  const { body } = await postManifest(fleet, { stops: [buildPickup(rider, '08:00')] });

  assert.equal(body.message, 'Exceeds capacity 2');
});

test("a stop's escortCount replaces the rider's default", async () => {
  const fleet = await createFleet(server, { vehicle: { capacity: 2 } });
  const rider = await addRider(fleet, { defaultEscortCount: 2 });

  const manifest = await saveManifest(fleet, {
    stops: [{ ...buildPickup(rider, '08:00'), escortCount: 0 }],
  });

  assert.equal(manifest.peakPassengerCount, 1);
});

test("a cancelled rider's seat can be given to another rider", async () => {
  const fleet = await createFleet(server, { vehicle: { capacity: 1 } });
  const manifest = await saveManifest(fleet);
  await cancelFirstRide(fleet, manifest);

  const { status } = await putManifest(fleet, manifest, {
    stops: [...manifest.stops, ...buildRide(fleet.riders[1], '08:10', '08:50')],
  });

  assert.equal(status, 200);
});

test("returns 422 when a group's passengerCount exceeds capacity", async () => {
  const fleet = await createFleet(server, { vehicle: { capacity: 20 } });

  const { status, body } = await postManifest(fleet, buildGroupFields({ passengerCount: 21 }));

  assert.deepEqual([status, body.message], [422, 'Exceeds capacity 20']);
});

test('stores a group that fills its vehicle, with its rider list', async () => {
  const fleet = await createFleet(server, { vehicle: { capacity: 20 } });
  const riderIds = listValues(fleet.riders, 'id');

  const manifest = await saveManifest(fleet, buildGroupFields({ passengerCount: 20, riderIds }));

  const storedManifest = await getManifest(fleet, manifest);
  assert.deepEqual([storedManifest.passengerCount, storedManifest.riderIds], [20, riderIds]);
});

test("a wheelchair rider on a group's list needs a wheelchair slot", async () => {
  const fleet = await createFleet(server);
  const rider = await addRider(fleet, { usesWheelchair: true });

  const { body } = await postManifest(
    fleet,
    buildGroupFields({ passengerCount: 5, riderIds: [rider.id] }),
  );

  assert.equal(body.message, 'Exceeds wheelchair slots 0');
});

test('returns 422 for a group stop that has a rider', async () => {
  const fleet = await createFleet(server);

  const { status, body } = await postManifest(fleet, { kind: 'group', passengerCount: 5 });

  assert.deepEqual([status, body.code], [422, 'rider_not_allowed']);
});

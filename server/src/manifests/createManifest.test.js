import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { buildGroupStops } from '@ridebell/dev/fixtures/index.js';
import {
  addSecondAssignment,
  buildPickup,
  buildRide,
  cancelFirstRide,
  createFleet,
  getManifest,
  listManifests,
  listValues,
  MONDAY,
  postManifest,
  saveManifest,
  TUESDAY,
} from '../../test/planning.js';
import { getInstant, setUpTestServer, TODAY } from '../../test/testServer.js';

const server = setUpTestServer();

test('orders stops by time and numbers them from 1', async () => {
  const fleet = await createFleet(server, { riderCount: 3 });
  const [maya, jonah, ella] = fleet.riders;

  const { status, body } = await postManifest(fleet, {
    stops: [buildPickup(maya, '08:20'), buildPickup(jonah, '07:50'), buildPickup(ella, '08:05')],
  });

  assert.equal(status, 201);
  assert.deepEqual(listValues(body.stops, 'riderId'), [jonah.id, ella.id, maya.id]);
  assert.deepEqual(listValues(body.stops, 'seq'), [1, 2, 3]);
});

test('stores stops with equal times in entry order', async () => {
  const fleet = await createFleet(server, { riderCount: 6 });

  const manifest = await saveManifest(fleet, {
    stops: fleet.riders.map((rider) => buildPickup(rider, '08:00')),
  });

  const { stops } = await getManifest(fleet, manifest);
  assert.deepEqual(listValues(stops, 'riderId'), listValues(fleet.riders, 'id'));
});

test('dates a manifest by the local date of its first stop', async () => {
  const fleet = await createFleet(server);

  const manifest = await saveManifest(fleet, {
    date: TUESDAY,
    stops: [buildPickup(fleet.riders[0], '23:30', MONDAY)],
  });

  assert.equal(manifest.date, MONDAY);
});

test("accepts a rider's round trip", async () => {
  const fleet = await createFleet(server);
  const [maya] = fleet.riders;

  const { status } = await postManifest(fleet, {
    stops: [...buildRide(maya, '08:00', '08:30'), ...buildRide(maya, '11:00', '11:30')],
  });

  assert.equal(status, 201);
});

const INVALID_PLANS = [
  { title: 'no stops', code: 'stop_required', buildFields: () => ({ stops: [] }) },
  { title: 'no driver', code: 'driver_required', buildFields: () => ({ driverId: null }) },
  {
    title: 'a dropoff before its pickup',
    code: 'dropoff_before_pickup',
    buildFields: (rider) => ({ stops: buildRide(rider, '08:30', '08:00') }),
  },
  {
    title: 'a dropoff at the time of its pickup',
    code: 'dropoff_before_pickup',
    buildFields: (rider) => ({ stops: buildRide(rider, '08:00', '08:00') }),
  },
  {
    title: 'two pickups of a rider with no dropoff between them',
    code: 'repeated_pickup',
    buildFields: (rider) => ({ stops: [buildPickup(rider, '08:00'), buildPickup(rider, '08:30')] }),
  },
  {
    title: 'a stop that has no coordinates',
    code: 'pin_required',
    buildFields: (rider) => ({
      stops: [{ ...buildPickup(rider, '08:00'), place: { address: '14 Alder St' } }],
    }),
  },
];

for (const { title, code, buildFields } of INVALID_PLANS) {
  test(`returns 422 and stores nothing for a manifest with ${title}`, async () => {
    const fleet = await createFleet(server);

    const { status, body } = await postManifest(fleet, buildFields(fleet.riders[0]));

    assert.deepEqual([status, body.code], [422, code]);
    assert.deepEqual(await listManifests(fleet, TODAY), []);
  });
}

test('returns 422 for an inactive vehicle', async () => {
  const fleet = await createFleet(server, { vehicle: { active: false } });

  const { status, body } = await postManifest(fleet);

  assert.deepEqual([status, body.message], [422, 'Bus 4 is not active']);
});

test('returns 422 that names a deleted rider', async () => {
  const fleet = await createFleet(server);
  await fleet.api.delete(`${fleet.path}/riders/${fleet.riders[0].id}`);

  const { status, body } = await postManifest(fleet);

  assert.deepEqual([status, body.message], [422, 'Maya Chen was deleted from your records.']);
});

test('returns 400 that names the limit for 401 stops', async () => {
  const fleet = await createFleet(server);

  const { status, body } = await postManifest(fleet, {
    stops: Array(401).fill(buildPickup(fleet.riders[0], '08:00')),
  });

  assert.deepEqual([status, body.message], [400, 'A manifest can have at most 400 stops']);
});

const FOREIGN_RECORD_FIELDS = {
  driver: ({ driver }) => ({ driverId: driver.id }),
  vehicle: ({ vehicle }) => ({ vehicleId: vehicle.id }),
  rider: ({ riders }) => ({ stops: [buildPickup(riders[0], '08:00')] }),
  'group rider': ({ riders }) => ({ kind: 'group', stops: [], riderIds: [riders[0].id] }),
};

for (const [recordType, buildFields] of Object.entries(FOREIGN_RECORD_FIELDS)) {
  test(`returns 404 for a draft with another organization's ${recordType}`, async () => {
    const [fleet, otherFleet] = await Promise.all([createFleet(server), createFleet(server)]);

    const { status } = await postManifest(fleet, { status: 'draft', ...buildFields(otherFleet) });

    assert.equal(status, 404);
  });
}

test('creates one manifest for repeated requests with one id', async () => {
  const fleet = await createFleet(server);
  const id = randomUUID();

  const responses = await Promise.all([postManifest(fleet, { id }), postManifest(fleet, { id })]);

  assert.deepEqual(listValues(responses, 'status'), [201, 201]);
  assert.deepEqual(listValues(await listManifests(fleet, TODAY), 'id'), [id]);
});

test("returns 409 for the id of another organization's manifest", async () => {
  const [fleet, otherFleet] = await Promise.all([createFleet(server), createFleet(server)]);
  const { id } = await saveManifest(otherFleet);

  const { status, body } = await postManifest(fleet, { id });

  assert.deepEqual([status, body.code], [409, 'id_conflict']);
});

test("leaves another manifest's stop unchanged when the input has its id", async () => {
  const [fleet, otherFleet] = await Promise.all([createFleet(server), createFleet(server)]);
  const otherManifest = await saveManifest(otherFleet);
  const { id } = otherManifest.stops[0];

  const manifest = await saveManifest(fleet, {
    stops: [{ ...buildPickup(fleet.riders[0], '10:00'), id }],
  });

  assert.notEqual(manifest.stops[0].id, id);
  assert.deepEqual((await getManifest(otherFleet, otherManifest)).stops, otherManifest.stops);
});

test('gives a repeated client-generated stop id to the first stop only', async () => {
  const fleet = await createFleet(server);
  const id = randomUUID();

  const { stops } = await saveManifest(fleet, {
    stops: buildRide(fleet.riders[0], '08:00', '09:00').map((stop) => ({ ...stop, id })),
  });

  assert.equal(stops[0].id, id);
  assert.notEqual(stops[1].id, id);
});

const WARNED_RIDES = [
  { code: 'time_in_past', ride: ['07:00', '08:00', TODAY] },
  { code: 'time_at_night', ride: ['03:00', '03:30', MONDAY] },
  { code: 'leg_too_fast', ride: ['08:00', '08:01', TODAY] },
];

for (const { code, ride } of WARNED_RIDES) {
  test(`saves a manifest with the warning ${code}`, async () => {
    const fleet = await createFleet(server);

    const { warnings } = await saveManifest(fleet, { stops: buildRide(fleet.riders[0], ...ride) });

    assert.deepEqual(listValues(warnings, 'code'), [code]);
  });
}

test('warns about a rider who is on another manifest at that time', async () => {
  const fleet = await createFleet(server);
  await saveManifest(fleet, await addSecondAssignment(fleet));

  const { warnings } = await saveManifest(fleet, {
    stops: buildRide(fleet.riders[0], '08:20', '08:50'),
  });

  assert.deepEqual(listValues(warnings, 'message'), [
    'Maya Chen is also on Route 4 AM (08:00–09:00)',
  ]);
});

test('warns about a rider who is in a group at that time', async () => {
  const fleet = await createFleet(server);
  await saveManifest(fleet, {
    ...(await addSecondAssignment(fleet)),
    kind: 'group',
    stops: buildGroupStops(getInstant('08:10')),
    riderIds: [fleet.riders[0].id],
  });

  const { warnings } = await saveManifest(fleet);

  assert.deepEqual(listValues(warnings, 'code'), ['rider_overlap']);
});

test("does not warn about a rider's cancelled ride", async () => {
  const fleet = await createFleet(server);
  await cancelFirstRide(fleet, await saveManifest(fleet, await addSecondAssignment(fleet)));

  const { warnings } = await saveManifest(fleet);

  assert.deepEqual(warnings, []);
});

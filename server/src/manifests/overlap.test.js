import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sendEvents } from '@ridebell/dev/fixtures/index.js';
import { eq } from 'drizzle-orm';
import {
  addSecondAssignment,
  buildDropoff,
  buildPickup,
  buildRide,
  cancelManifest,
  createFleet,
  listManifests,
  listValues,
  MONDAY,
  postManifest,
  saveManifest,
  TUESDAY,
} from '../../test/planning.js';
import { getInstant, setUpTestServer, TODAY } from '../../test/testServer.js';
import { manifests } from '../db/schema/index.js';

const server = setUpTestServer();

/** Creates a fleet whose driver and vehicle hold `manifest`, today from 08:00 to 09:00. */
async function createBusyFleet() {
  const fleet = await createFleet(server);
  return { fleet, manifest: await saveManifest(fleet), ...(await addSecondAssignment(fleet)) };
}

function postRide(fleet, pickupTime, dropoffTime, fields) {
  return postManifest(fleet, {
    stops: buildRide(fleet.riders[1], pickupTime, dropoffTime),
    ...fields,
  });
}

test('returns 409 that names the busy driver, the other manifest and its times', async () => {
  const { fleet, vehicleId } = await createBusyFleet();

  const { status, body } = await postRide(fleet, '08:30', '09:30', { vehicleId });

  assert.equal(status, 409);
  assert.match(body.message, /^Sam Ortiz is already on Route 4 AM \(08:00–09:00\)/);
});

test('returns 409 that names the busy vehicle', async () => {
  const { fleet, driverId } = await createBusyFleet();

  const { status, body } = await postRide(fleet, '08:30', '09:30', { driverId });

  assert.equal(status, 409);
  assert.match(body.message, /^Bus 4 is already on Route 4 AM/);
});

test('accepts spans that touch', async () => {
  const { fleet } = await createBusyFleet();

  const { status } = await postRide(fleet, '09:15', '10:00');

  assert.equal(status, 201);
});

test('refuses a first stop 14 minutes after the last stop of another manifest', async () => {
  const { fleet } = await createBusyFleet();

  const { status } = await postRide(fleet, '09:14', '10:00');

  assert.equal(status, 409);
});

test('refuses 00:30 after a manifest from 23:30 to 01:00', async () => {
  const fleet = await createFleet(server);
  const [maya, jonah] = fleet.riders;
  await saveManifest(fleet, {
    stops: [buildPickup(maya, '23:30', MONDAY), buildDropoff(maya, '01:00', TUESDAY)],
  });

  const { status, body } = await postManifest(fleet, {
    stops: buildRide(jonah, '00:30', '01:30', TUESDAY),
  });

  assert.equal(status, 409);
  assert.match(body.message, /23:30–01:00/);
});

test('a cancelled manifest reserves nothing', async () => {
  const { fleet, manifest } = await createBusyFleet();
  await cancelManifest(fleet, manifest);

  const { status } = await postRide(fleet, '08:30', '09:30');

  assert.equal(status, 201);
});

async function completeManifestAt(fleet, manifest, localTime) {
  const stopId = manifest.stops[0].id;
  server.clock.setInstant(getInstant(localTime));
  await sendEvents(fleet.admin, manifest, [
    { kind: 'start_manifest' },
    { kind: 'check_in', stopId },
    { kind: 'check_out', stopId },
  ]);
}

test('completing early frees the rest of the span', async () => {
  const { fleet, manifest } = await createBusyFleet();
  await completeManifestAt(fleet, manifest, '08:20');

  const { status } = await postRide(fleet, '08:35', '09:30');

  assert.equal(status, 201);
});

test('a completed manifest still reserves the time until its completion', async () => {
  const { fleet, manifest } = await createBusyFleet();
  await completeManifestAt(fleet, manifest, '08:20');

  const { status } = await postRide(fleet, '08:34', '09:30');

  assert.equal(status, 409);
});

test('exactly one of 20 concurrent overlapping saves succeeds, and the others return 409', async () => {
  const fleet = await createFleet(server);

  const responses = await Promise.all(Array.from({ length: 20 }, () => postManifest(fleet)));

  assert.deepEqual(listValues(responses, 'status').sort(), [201, ...Array(19).fill(409)]);
  assert.equal((await listManifests(fleet, TODAY)).length, 1);
});

function scheduleInDatabase(draft) {
  return server.database
    .update(manifests)
    .set({ status: 'scheduled' })
    .where(eq(manifests.id, draft.id))
    .execute();
}

test("PostgreSQL refuses a driver's overlap without the server's check", async () => {
  const { fleet, vehicleId } = await createBusyFleet();
  const draft = await saveManifest(fleet, { status: 'draft', vehicleId });

  const update = scheduleInDatabase(draft);

  await assert.rejects(update, (error) => error.cause.constraint === 'manifests_driver_overlap');
});

test("PostgreSQL refuses a vehicle's overlap without the server's check", async () => {
  const { fleet, driverId } = await createBusyFleet();
  const draft = await saveManifest(fleet, { status: 'draft', driverId });

  const update = scheduleInDatabase(draft);

  await assert.rejects(update, (error) => error.cause.constraint === 'manifests_vehicle_overlap');
});

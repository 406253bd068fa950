import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addGuardian,
  addVehicle,
  buildRideStops,
  listAlerts,
  sendEvent,
} from '@ridebell/dev/fixtures/index.js';
import {
  addSecondAssignment,
  buildRide,
  cancelManifest,
  createFleet,
  listScheduleValues,
  saveManifest,
  saveSchedule,
  startManifest,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from '../../test/planning.js';
import { getInstant, setUpTestServer } from '../../test/testServer.js';

const server = setUpTestServer();

function putAssignment(fleet, manifest, assignment) {
  return fleet.api.sendRequest('PUT', `/manifests/${manifest.id}/assignment`, assignment);
}

/** By default, replaces the fleet's driver from `TUESDAY` to `THURSDAY`. */
function postSubstitution(fleet, fields) {
  return fleet.api.sendRequest('POST', `${fleet.path}/manifests/substitute`, {
    resourceType: 'driver',
    originalId: fleet.driver.id,
    startDate: TUESDAY,
    endDate: THURSDAY,
    ...fields,
  });
}

test('an assignment replaces the driver and the vehicle in a new version', async () => {
  const fleet = await createFleet(server);
  const manifest = await saveManifest(fleet);
  const assignment = await addSecondAssignment(fleet);

  const { body } = await putAssignment(fleet, manifest, assignment);

  assert.deepEqual([body.driver.name, body.vehicle.label, body.version], ['Lee Park', 'Bus 9', 2]);
});

test('an assignment of the current driver creates no version', async () => {
  const fleet = await createFleet(server);
  const manifest = await saveManifest(fleet);

  const { body } = await putAssignment(fleet, manifest, { driverId: fleet.driver.id });

  assert.equal(body.version, manifest.version);
});

test('a manifest in progress keeps its progress under a new assignment', async () => {
  const fleet = await createFleet(server);
  const manifest = await saveManifest(fleet);
  const assignment = await addSecondAssignment(fleet);
  await startManifest(fleet, manifest);
  await sendEvent(fleet.admin, manifest, { kind: 'check_in', stopId: manifest.stops[0].id });

  const { body } = await putAssignment(fleet, manifest, assignment);

  assert.equal(body.driverId, assignment.driverId);
  assert.deepEqual([body.status, body.stops[0].state], ['in_progress', 'onboard']);
});

test('assigning a busy driver to a manifest in progress returns 409', async () => {
  const fleet = await createFleet(server);
  const manifest = await saveManifest(fleet);
  const { driverId } = await saveManifest(fleet, await addSecondAssignment(fleet));
  await startManifest(fleet, manifest);

  const { status, body } = await putAssignment(fleet, manifest, { driverId });

  assert.equal(status, 409);
  assert.match(body.message, /^Lee Park is already on/);
});

test('assigning a vehicle that is too small returns 422', async () => {
  const fleet = await createFleet(server);
  const manifest = await saveManifest(fleet, {
    stops: buildRideStops(fleet.riders, getInstant('08:00')),
  });
  const car = await addVehicle(fleet, { label: 'Car 1', capacity: 1 });

  const { status, body } = await putAssignment(fleet, manifest, { vehicleId: car.id });

  assert.deepEqual([status, body.message], [422, 'Exceeds capacity 1']);
});

test('a missing wheelchair slot does not block a change of driver', async () => {
  const fleet = await createFleet(server);
  const manifest = await saveManifest(fleet);
  const { driverId } = await addSecondAssignment(fleet);
  await fleet.api.patch(`${fleet.path}/riders/${fleet.riders[0].id}`, { usesWheelchair: true });

  const { status } = await putAssignment(fleet, manifest, { driverId });

  assert.equal(status, 200);
});

test('an assignment to a cancelled manifest returns 409', async () => {
  const fleet = await createFleet(server);
  const manifest = await saveManifest(fleet);
  const assignment = await addSecondAssignment(fleet);
  await cancelManifest(fleet, manifest);

  const { status, body } = await putAssignment(fleet, manifest, assignment);

  assert.deepEqual([status, body.code], [409, 'manifest_cancelled']);
});

test("assigning another organization's driver returns 404", async () => {
  const [fleet, otherFleet] = await Promise.all([createFleet(server), createFleet(server)]);
  const manifest = await saveManifest(fleet);

  const { status } = await putAssignment(fleet, manifest, { driverId: otherFleet.driver.id });

  assert.equal(status, 404);
});

for (const resourceType of ['driver', 'vehicle']) {
  test(`a substitution replaces a ${resourceType} in its date range only`, async () => {
    const fleet = await createFleet(server);
    const schedule = await saveSchedule(fleet);
    const field = `${resourceType}Id`;
    const originalId = schedule[field];
    const substituteId = (await addSecondAssignment(fleet))[field];

    await postSubstitution(fleet, { resourceType, originalId, substituteId });

    const expectedIds = [originalId, substituteId, substituteId, substituteId, originalId];
    assert.deepEqual(await listScheduleValues(fleet, schedule, field), expectedIds);
  });
}

test('a substitution that conflicts on one date names it and changes no date', async () => {
  const fleet = await createFleet(server);
  const schedule = await saveSchedule(fleet);
  const { driverId } = await saveManifest(fleet, {
    ...(await addSecondAssignment(fleet)),
    stops: buildRide(fleet.riders[0], '08:00', '09:00', WEDNESDAY),
  });

  const { status, body } = await postSubstitution(fleet, { substituteId: driverId });

  assert.equal(status, 409);
  assert.match(body.message, /^School run on Wed 20 Jan: Lee Park is already on/);
  assert.deepEqual(await listScheduleValues(fleet, schedule, 'version'), [1, 1, 1, 1, 1]);
});

test('a substitution gives a guardian one alert for all of its dates', async () => {
  const fleet = await createFleet(server);
  await saveSchedule(fleet);
  const guardian = await addGuardian(fleet, fleet.riders);
  const { driverId } = await addSecondAssignment(fleet);

  await postSubstitution(fleet, { substituteId: driverId });

  assert.equal((await listAlerts(guardian, 'trip_changed')).length, 1);
});

test('a substitution for dates without manifests returns 422', async () => {
  const fleet = await createFleet(server);
  const { driverId } = await addSecondAssignment(fleet);

  const { status, body } = await postSubstitution(fleet, { substituteId: driverId });

  assert.deepEqual([status, body.code], [422, 'no_manifests']);
});

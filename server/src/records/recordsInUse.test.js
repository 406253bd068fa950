import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addManifest,
  addVehicle,
  createProvider,
  createTripScenario,
  listAlerts,
  sendEvent,
  sendEvents,
} from '@ridebell/dev/fixtures/index.js';
import { addWeeklySchedule, assertRefusal } from '../../test/accountSupport.js';
import { setUpTestServer } from '../../test/testServer.js';

const server = setUpTestServer();

async function createScenario(options) {
  const scenario = await createTripScenario(server, options);
  const { admin, provider, driver, vehicle, riders, manifest } = scenario;
  const paths = {
    vehicle: `${provider.path}/vehicles/${vehicle.id}`,
    driver: `${provider.path}/drivers/${driver.record.id}`,
    rider: `${provider.path}/riders/${riders[0].id}`,
  };
  return {
    ...scenario,
    api: admin.api,
    paths,
    loadManifest: () => admin.api.get(`/manifests/${manifest.id}`),
    deleteRider: () => admin.api.delete(`${paths.rider}?confirm=true`),
  };
}

function finishFirstRide({ driver, manifest, pickup, dropoff }) {
  return sendEvents(driver, manifest, [
    { kind: 'check_in', stopId: pickup.id },
    { kind: 'check_out', stopId: dropoff.id },
  ]);
}

function assertNamesManifest(response) {
  assertRefusal(response, 409, 'record_in_use');
  assert.match(response.body.message, /Route 4 AM/);
}

for (const type of ['vehicle', 'driver']) {
  test(`deleting a ${type} with a future manifest gets a 409 that names it`, async () => {
    const { api, paths } = await createScenario();

    assertNamesManifest(await api.sendRequest('DELETE', paths[type]));
  });

  test(`deactivating a ${type} with a future manifest gets a 409 that names it`, async () => {
    const { api, paths } = await createScenario();

    assertNamesManifest(await api.sendRequest('PATCH', paths[type], { active: false }));
  });

  test(`a cancelled manifest does not block deleting its ${type}`, async () => {
    const { api, admin, manifest, paths } = await createScenario();
    await sendEvent(admin, manifest, { kind: 'cancel_manifest' });

    assert.equal((await api.sendRequest('DELETE', paths[type])).status, 204);
  });
}

test('deleting a vehicle removes it from drafts', async () => {
  const provider = await createProvider(server);
  const vehicle = await addVehicle(provider);
  const draft = await addManifest(provider, { status: 'draft', vehicleId: vehicle.id });

  await provider.admin.api.delete(`${provider.path}/vehicles/${vehicle.id}`);

  assert.equal((await provider.admin.api.get(`/manifests/${draft.id}`)).vehicleId, null);
});

test('a completed manifest still names its deleted vehicle, driver and rider', async () => {
  const scenario = await createScenario({ riderCount: 1, isStarted: true });
  await finishFirstRide(scenario);

  for (const path of Object.values(scenario.paths)) await scenario.api.delete(path);

  const { vehicle, driver, stops } = await scenario.loadManifest();
  assert.deepEqual(
    [vehicle.label, driver.name, stops[0].rider.name],
    ['Bus 4', 'Sam Ortiz', 'Maya Chen'],
  );
});

test("lowering capacity below a manifest's occupancy gets a 409 that names it", async () => {
  const { api, paths } = await createScenario();

  assertNamesManifest(await api.sendRequest('PATCH', paths.vehicle, { capacity: 1 }));
});

test("capacity can be lowered to a manifest's occupancy", async () => {
  const { api, paths } = await createScenario();

  assert.equal((await api.patch(paths.vehicle, { capacity: 2 })).capacity, 2);
});

test('removing a wheelchair slot that a manifest needs gets a 409 that names it', async () => {
  const { api, paths } = await createScenario();
  await api.patch(paths.vehicle, { wheelchairSlots: 1 });
  await api.patch(paths.rider, { usesWheelchair: true });

  assertNamesManifest(await api.sendRequest('PATCH', paths.vehicle, { wheelchairSlots: 0 }));
});

test('usesWheelchair is saved with a list of the manifests that no longer fit', async () => {
  const { api, paths, manifest } = await createScenario();

  const rider = await api.patch(paths.rider, { usesWheelchair: true });

  assert.equal(rider.usesWheelchair, true);
  assert.deepEqual(
    rider.overloadedManifests.map(({ id }) => id),
    [manifest.id],
  );
});

test('a manifest that lacks a wheelchair slot needs attention', async () => {
  const { api, paths, provider, manifest } = await createScenario();

  await api.patch(paths.rider, { usesWheelchair: true });

  const { items } = await api.get(`${provider.path}/attention`);
  assert.deepEqual(
    items.map(({ kind, id }) => [kind, id]),
    [['over_capacity', manifest.id]],
  );
});

test('deleting a rider with future stops changes nothing without confirmation', async () => {
  const { api, paths, loadManifest } = await createScenario();

  assertRefusal(await api.sendRequest('DELETE', paths.rider), 409, 'confirmation_required');
  assert.equal((await loadManifest()).stops.length, 4);
});

test("a confirmed deletion removes only that rider's stops", async () => {
  const { deleteRider, loadManifest, riders } = await createScenario();

  await deleteRider();

  const { stops } = await loadManifest();
  assert.deepEqual(
    stops.map((stop) => stop.riderId),
    [riders[1].id, riders[1].id],
  );
});

test("deleting a scheduled manifest's only rider cancels it", async () => {
  const { deleteRider, loadManifest } = await createScenario({ riderCount: 1 });

  await deleteRider();

  assert.equal((await loadManifest()).status, 'cancelled');
});

test('deleting the last unserved rider of a running manifest completes it', async () => {
  const scenario = await createScenario({ isStarted: true });
  const { api, provider, riders, loadManifest } = scenario;
  await finishFirstRide(scenario);

  await api.delete(`${provider.path}/riders/${riders[1].id}?confirm=true`);

  assert.equal((await loadManifest()).status, 'completed');
});

test('a rider on board cannot be deleted', async () => {
  const { deleteRider, driver, manifest, pickup } = await createScenario({ isStarted: true });
  await sendEvent(driver, manifest, { kind: 'check_in', stopId: pickup.id });

  await assert.rejects(deleteRider(), /409.*Maya Chen is on board/);
});

test("deleting a rider removes them from a group's rider list", async () => {
  const { deleteRider, loadManifest, riders } = await createScenario({ kind: 'group' });

  await deleteRider();

  assert.deepEqual((await loadManifest()).riderIds, [riders[1].id]);
});

test("deleting a rider removes their guardian's card", async () => {
  const { deleteRider, guardian } = await createScenario();

  await deleteRider();

  assert.deepEqual((await guardian.api.get('/me/riders')).items, []);
});

test('deleting a rider alerts their guardian to the removed trip', async () => {
  const { deleteRider, guardian } = await createScenario();
  const earlierAlerts = await listAlerts(guardian, 'trip_changed');

  await deleteRider();

  assert.equal((await listAlerts(guardian, 'trip_changed')).length, earlierAlerts.length + 1);
});

test("deleting a rider removes their stops from a schedule's template", async () => {
  const scenario = await createScenario();
  const { api, deleteRider, riders } = scenario;
  const schedule = await addWeeklySchedule(scenario, riders);

  await deleteRider();

  const { stops } = await api.get(`/schedules/${schedule.id}`);
  assert.deepEqual(
    stops.map((stop) => stop.riderId),
    [riders[1].id, riders[1].id],
  );
});

test("deleting a schedule's only rider deletes the schedule", async () => {
  const scenario = await createScenario();
  const { api, deleteRider, provider, riders } = scenario;
  await addWeeklySchedule(scenario, [riders[0]]);

  await deleteRider();

  assert.deepEqual((await api.get(`${provider.path}/schedules`)).items, []);
});

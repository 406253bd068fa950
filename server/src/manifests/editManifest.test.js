import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDriver, addGuardian, listAlerts } from '@ridebell/dev/fixtures/index.js';
import { shiftStops } from '@ridebell/domain';
import {
  addAbsence,
  buildPickup,
  buildRide,
  cancelFirstRide,
  cancelManifest,
  createFleet,
  getManifest,
  listManifests,
  listValues,
  MONDAY,
  postManifest,
  putManifest,
  saveManifest,
  startManifest,
} from '../../test/planning.js';
import { getInstant, setUpTestServer, TODAY } from '../../test/testServer.js';

const server = setUpTestServer();

/** Creates a draft whose driver and first rider's guardian have accounts. */
async function createDraftScenario() {
  const fleet = await createFleet(server);
  const [driver, guardian] = await Promise.all([
    addDriver(fleet),
    addGuardian(fleet, [fleet.riders[0]]),
  ]);
  const draft = await saveManifest(fleet, { status: 'draft', driverId: driver.record.id });
  return { fleet, driver, guardian, draft };
}

test('a draft needs no driver, vehicle or stops', async () => {
  const fleet = await createFleet(server);

  const draft = await saveManifest(fleet, {
    status: 'draft',
    date: MONDAY,
    driverId: null,
    vehicleId: null,
    stops: [],
  });

  assert.deepEqual([draft.status, draft.date], ['draft', MONDAY]);
});

test('a draft reserves nothing', async () => {
  const fleet = await createFleet(server);
  await saveManifest(fleet, { status: 'draft' });

  const { status } = await postManifest(fleet);

  assert.equal(status, 201);
});

test('scheduling a draft that overlaps returns 409', async () => {
  const fleet = await createFleet(server);
  await saveManifest(fleet);
  const draft = await saveManifest(fleet, { status: 'draft' });

  const { status, body } = await putManifest(fleet, draft, { status: 'scheduled' });

  assert.deepEqual([status, body.code], [409, 'overlap']);
});

for (const role of ['driver', 'guardian']) {
  test(`a draft returns 404 to its ${role}`, async () => {
    const scenario = await createDraftScenario();

    const { status } = await scenario[role].api.sendRequest(
      'GET',
      `/manifests/${scenario.draft.id}`,
    );

    assert.equal(status, 404);
  });

  test(`the ${role} is first alerted when a draft is scheduled`, async () => {
    const scenario = await createDraftScenario();

    await putManifest(scenario.fleet, scenario.draft, { status: 'scheduled' });

    const alerts = await listAlerts(scenario[role], 'trip_changed');
    assert.equal(alerts.length, 1);
    assert.match(alerts[0].title, /booked/);
  });
}

test("a driver's list leaves out drafts", async () => {
  const { driver } = await createDraftScenario();

  const { items } = await driver.api.get(`/me/manifests?date=${TODAY}`);

  assert.deepEqual(items, []);
});

test('a cancelled draft stays hidden from its driver', async () => {
  const { fleet, driver, draft } = await createDraftScenario();
  await cancelManifest(fleet, draft);

  const { status } = await driver.api.sendRequest('GET', `/manifests/${draft.id}`);

  assert.equal(status, 404);
});

test('deleting a draft removes it from the day list', async () => {
  const fleet = await createFleet(server);
  const draft = await saveManifest(fleet, { status: 'draft' });

  await fleet.api.delete(`/manifests/${draft.id}`);

  assert.deepEqual(await listManifests(fleet, TODAY), []);
});

test('deleting a scheduled manifest returns 409', async () => {
  const fleet = await createFleet(server);
  const manifest = await saveManifest(fleet);

  const { status, body } = await fleet.api.sendRequest('DELETE', `/manifests/${manifest.id}`);

  assert.deepEqual([status, body.code], [409, 'manifest_published']);
});

test('a save with a stale version returns 409 and changes nothing', async () => {
  const fleet = await createFleet(server);
  const manifest = await saveManifest(fleet);
  await putManifest(fleet, manifest, { name: 'First edit' });

  const { status, body } = await putManifest(fleet, manifest, { name: 'Second edit' });

  assert.deepEqual([status, body.code, body.details.version], [409, 'stale_version', 2]);
  assert.equal((await getManifest(fleet, manifest)).name, 'First edit');
});

test('one of two concurrent edits of a version succeeds', async () => {
  const fleet = await createFleet(server);
  const manifest = await saveManifest(fleet);

  const responses = await Promise.all(
    ['A', 'B'].map((name) => putManifest(fleet, manifest, { name })),
  );

  assert.deepEqual(listValues(responses, 'status').sort(), [200, 409]);
});

test('an edit that reorders stops keeps their ids', async () => {
  const fleet = await createFleet(server);
  const [maya, jonah] = fleet.riders;
  const manifest = await saveManifest(fleet, {
    stops: [buildPickup(maya, '08:00'), buildPickup(jonah, '08:10')],
  });
  const [firstStop, secondStop] = manifest.stops;

  await putManifest(fleet, manifest, {
    stops: [{ ...firstStop, scheduledAt: getInstant('08:20') }, secondStop],
  });

  const { stops } = await getManifest(fleet, manifest);
  assert.deepEqual(listValues(stops, 'id'), [secondStop.id, firstStop.id]);
});

test('an edit keeps a cancellation that was recorded while the editor was open', async () => {
  const fleet = await createFleet(server);
  const manifest = await saveManifest(fleet);
  await cancelFirstRide(fleet, manifest);

  const { body } = await putManifest(fleet, manifest, { stops: shiftStops(manifest.stops, 10) });

  assert.deepEqual(listValues(body.stops, 'state'), ['cancelled', 'cancelled']);
});

test("an edit without stop ids keeps each rider's stop ids", async () => {
  const fleet = await createFleet(server);
  const manifest = await saveManifest(fleet);

  const { body } = await putManifest(fleet, manifest, {
    stops: buildRide(fleet.riders[0], '08:10', '09:10'),
  });

  assert.deepEqual(listValues(body.stops, 'id'), listValues(manifest.stops, 'id'));
});

test('a cancelled stop that is given to another rider becomes a new pending stop', async () => {
  const fleet = await createFleet(server);
  const manifest = await saveManifest(fleet);
  const [pickup] = manifest.stops;
  await cancelFirstRide(fleet, manifest);

  await putManifest(fleet, manifest, { stops: [{ ...pickup, riderId: fleet.riders[1].id }] });

  const { stops } = await getManifest(fleet, manifest);
  assert.deepEqual(listValues(stops, 'state'), ['pending']);
  assert.notEqual(stops[0].id, pickup.id);
});

test('a ride created during an absence starts cancelled', async () => {
  const fleet = await createFleet(server);
  await addAbsence(fleet, fleet.riders[0], TODAY);

  const { stops } = await saveManifest(fleet);

  assert.deepEqual(listValues(stops, 'state'), ['cancelled', 'cancelled']);
});

test('a ride that is moved out of an absence is pending again', async () => {
  const fleet = await createFleet(server);
  await addAbsence(fleet, fleet.riders[0], TODAY);
  const manifest = await saveManifest(fleet);

  const { body } = await putManifest(fleet, manifest, {
    stops: shiftStops(manifest.stops, 24 * 60),
  });

  assert.deepEqual(listValues(body.stops, 'state'), ['pending', 'pending']);
});

test('editing a started manifest returns 409', async () => {
  const fleet = await createFleet(server);
  const manifest = await saveManifest(fleet);
  await startManifest(fleet, manifest);

  const { status, body } = await putManifest(fleet, manifest, { name: 'Late edit' });

  assert.deepEqual([status, body.code], [409, 'manifest_in_progress']);
});

test('editing a cancelled manifest returns 409', async () => {
  const fleet = await createFleet(server);
  const manifest = await saveManifest(fleet);
  await cancelManifest(fleet, manifest);

  const { status, body } = await putManifest(fleet, manifest, { name: 'Late edit' });

  assert.deepEqual([status, body.code], [409, 'manifest_cancelled']);
});

test("editing another organization's manifest returns 404", async () => {
  const [fleet, otherFleet] = await Promise.all([createFleet(server), createFleet(server)]);
  const manifest = await saveManifest(otherFleet);

  const { status } = await putManifest(fleet, manifest, { name: 'Foreign edit' });

  assert.equal(status, 404);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildHomePlace,
  createTripScenario,
  findStop,
  listAlerts,
} from '@ridebell/dev/fixtures/index.js';
import { addWeeklySchedule } from '../../test/accountSupport.js';
import { setUpTestServer, TODAY } from '../../test/testServer.js';

const server = setUpTestServer();

const OLD_HOME = buildHomePlace(0);
const NEW_HOME = { label: '', address: '9 Willow Way', lat: 42.301, lng: -71.14 };

/** Creates a trip today and a weekly schedule, and then sets Maya Chen's pickup to `newPlace`. */
async function createMovedRider(newPlace = NEW_HOME) {
  const scenario = await createTripScenario(server);
  const { provider, riders } = scenario;
  const { api } = provider.admin;
  const schedule = await addWeeklySchedule(scenario, riders);
  const riderPath = `${provider.path}/riders/${riders[0].id}`;
  await api.patch(riderPath, { defaultPickup: newPlace });
  return { ...scenario, api, rider: riders[0], riderPath, schedule };
}

function moveStops({ api, riderPath }, fromDate) {
  return api.post(`${riderPath}/address-change`, { action: 'move', fromDate });
}

function keepStops({ api, riderPath }) {
  return api.post(`${riderPath}/address-change`, { action: 'keep' });
}

async function needsAttention({ api, provider, rider }) {
  const { items } = await api.get(`${provider.path}/attention`);
  return items.some(({ kind, id }) => kind === 'address_changed' && id === rider.id);
}

async function listStopPlaces({ api, manifest }) {
  return (await api.get(`/manifests/${manifest.id}`)).stops.map((stop) => stop.place);
}

test('a rider with future stops at their old address needs attention', async () => {
  assert.equal(await needsAttention(await createMovedRider()), true);
});

test('changing only the label of a place needs no attention', async () => {
  assert.equal(await needsAttention(await createMovedRider({ ...OLD_HOME, label: 'Home' })), false);
});

for (const [description, decide] of [
  ['moving the stops', (scenario) => moveStops(scenario, '2027-01-20')],
  ['keeping the stops', keepStops],
  [
    'restoring the address',
    ({ api, riderPath }) => api.patch(riderPath, { defaultPickup: OLD_HOME }),
  ],
]) {
  test(`${description} removes the rider from Needs attention`, async () => {
    const scenario = await createMovedRider();

    await decide(scenario);

    assert.equal(await needsAttention(scenario), false);
  });
}

test('keeping the stops leaves them at the old address', async () => {
  const scenario = await createMovedRider();

  await keepStops(scenario);

  assert.deepEqual((await listStopPlaces(scenario))[0], OLD_HOME);
});

test("a move changes only the rider's stop at the old address", async () => {
  const scenario = await createMovedRider();
  const [, ...otherPlaces] = await listStopPlaces(scenario);

  await moveStops(scenario, TODAY);

  assert.deepEqual(await listStopPlaces(scenario), [NEW_HOME, ...otherPlaces]);
});

test('a move applies to dropoffs from the chosen date onward', async () => {
  const scenario = await createMovedRider();
  const { api, schedule, rider } = scenario;

  await moveStops(scenario, '2027-01-20');

  const { items } = await api.get(`/schedules/${schedule.id}/manifests`);
  const manifests = await Promise.all(items.map(({ id }) => api.get(`/manifests/${id}`)));
  assert.deepEqual(
    manifests.map((manifest) => findStop(manifest, rider, 'dropoff').place),
    [OLD_HOME, NEW_HOME, NEW_HOME],
  );
});

test("a move updates the schedule's template", async () => {
  const scenario = await createMovedRider();

  await moveStops(scenario, '2027-01-20');

  const schedule = await scenario.api.get(`/schedules/${scenario.schedule.id}`);
  assert.deepEqual(findStop(schedule, scenario.rider, 'dropoff').place, NEW_HOME);
});

test('a move alerts the guardian once, with the new address', async () => {
  const scenario = await createMovedRider();

  await moveStops(scenario, TODAY);

  const alerts = await listAlerts(scenario.guardian, 'trip_changed');
  assert.equal(alerts.filter((alert) => alert.body.includes(NEW_HOME.address)).length, 1);
});

test('a move to an address with no map pin returns 422', async () => {
  const scenario = await createMovedRider({ address: NEW_HOME.address });

  await assert.rejects(moveStops(scenario, TODAY), /422.*pin_required/);
});

test('stops can move once the new address gets its map pin', async () => {
  const scenario = await createMovedRider({ address: NEW_HOME.address });
  await scenario.api.patch(scenario.riderPath, { defaultPickup: NEW_HOME });

  await moveStops(scenario, TODAY);

  assert.deepEqual((await listStopPlaces(scenario))[0], NEW_HOME);
});

test("the place list holds riders' current places, most used first", async () => {
  const { api, provider } = await createMovedRider();

  const { items } = await api.get(`${provider.path}/places`);

  assert.deepEqual(
    items.map((place) => place.address),
    ['19 Kennard Rd', '21 Birch Ave', '9 Willow Way'],
  );
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addGuardian, buildRideStops, listAlerts } from '@ridebell/dev/fixtures/index.js';
import { shiftStops } from '@ridebell/domain';
import {
  addAbsence,
  buildPickup,
  buildRide,
  createFleet,
  listManifests,
  listValues,
  MONDAY,
  saveManifest,
  startManifest,
  TUESDAY,
} from '../../test/planning.js';
import { getInstant, setUpTestServer, TODAY } from '../../test/testServer.js';
import { MANIFEST_BATCH_SIZE } from './commitChanges.js';

const server = setUpTestServer();

/** Creates a fleet with two manifests whose spans touch: 08:00–09:00 and 09:15–10:00. */
async function createScenario() {
  const fleet = await createFleet(server);
  const first = await saveManifest(fleet);
  const second = await saveManifest(fleet, {
    name: 'Route 5 AM',
    stops: buildRide(fleet.riders[1], '09:15', '10:00'),
  });
  return { fleet, first, second };
}

function postShift(fleet, selection, minutes) {
  return fleet.api.sendRequest('POST', `${fleet.path}/manifests/shift`, {
    manifestIds: listValues(selection, 'id'),
    versions: Object.fromEntries(selection.map(({ id, version }) => [id, version])),
    minutes,
  });
}

function postCancellation(fleet, selection) {
  return fleet.api.sendRequest('POST', `${fleet.path}/manifests/cancel`, {
    manifestIds: listValues(selection, 'id'),
    note: 'Road closed',
  });
}

async function listTodayValues(fleet, field) {
  return listValues(await listManifests(fleet, TODAY), field);
}

test("a shift can move a manifest into another selected manifest's former span", async () => {
  const { fleet, first, second } = await createScenario();

  await postShift(fleet, [first, second], 60);

  assert.deepEqual(await listTodayValues(fleet, 'firstStopAt'), [
    getInstant('09:00'),
    getInstant('10:15'),
  ]);
});

test('a shift moves more adjacent manifests than one write batch holds', async () => {
  const fleet = await createFleet(server);
  const stops = [buildPickup(fleet.riders[0], '08:00')];
  const selection = await Promise.all(
    Array.from({ length: MANIFEST_BATCH_SIZE + 1 }, (_, index) =>
      saveManifest(fleet, { stops: shiftStops(stops, index * 15) }),
    ),
  );

  const { status } = await postShift(fleet, selection, 15);

  assert.equal(status, 200);
});

test("a shift into an unselected manifest's span returns 409 and moves none", async () => {
  const { fleet, first, second } = await createScenario();
  await saveManifest(fleet, { stops: buildRide(fleet.riders[0], '10:30', '11:00') });

  const { status, body } = await postShift(fleet, [first, second], 30);

  assert.equal(status, 409);
  assert.match(body.message, /^Route 5 AM on Tue 12 Jan: /);
  assert.deepEqual(await listTodayValues(fleet, 'version'), [1, 1, 1]);
});

test('a repeated shift request returns 409', async () => {
  const { fleet, second } = await createScenario();
  await postShift(fleet, [second], 30);

  const { status, body } = await postShift(fleet, [second], 30);

  assert.deepEqual([status, body.code], [409, 'stale_version']);
});

test('a shift across midnight changes the date', async () => {
  const fleet = await createFleet(server);
  const manifest = await saveManifest(fleet, {
    stops: buildRide(fleet.riders[0], '23:00', '23:45', MONDAY),
  });

  const { body } = await postShift(fleet, [manifest], 90);

  assert.equal(body.items[0].date, TUESDAY);
});

test('a shift that includes a started manifest returns 409', async () => {
  const { fleet, first, second } = await createScenario();
  await startManifest(fleet, first);

  const { status, body } = await postShift(fleet, [first, second], 30);

  assert.deepEqual([status, body.code], [409, 'manifest_in_progress']);
});

test('a missing wheelchair slot does not block a shift', async () => {
  const { fleet, first, second } = await createScenario();
  await fleet.api.patch(`${fleet.path}/riders/${fleet.riders[0].id}`, { usesWheelchair: true });

  const { status } = await postShift(fleet, [first, second], 30);

  assert.equal(status, 200);
});

test("a shift out of an absence returns 422 when the rider's seat is taken", async () => {
  const fleet = await createFleet(server, { vehicle: { capacity: 1 } });
  await addAbsence(fleet, fleet.riders[0], TODAY);
  const manifest = await saveManifest(fleet, {
    stops: buildRideStops(fleet.riders, getInstant('23:00')),
  });

  const { status, body } = await postShift(fleet, [manifest], 90);

  assert.deepEqual([status, body.message], [422, 'Exceeds capacity 1']);
});

test('a bulk cancellation cancels each selected manifest with the note', async () => {
  const { fleet, first, second } = await createScenario();

  await postCancellation(fleet, [first, second]);

  assert.deepEqual(await listTodayValues(fleet, 'status'), ['cancelled', 'cancelled']);
  assert.deepEqual(await listTodayValues(fleet, 'cancellationNote'), [
    'Road closed',
    'Road closed',
  ]);
});

test('a bulk cancellation gives a guardian one alert', async () => {
  const { fleet, first, second } = await createScenario();
  const guardian = await addGuardian(fleet, fleet.riders);

  await postCancellation(fleet, [first, second]);

  assert.equal((await listAlerts(guardian, 'cancel_manifest')).length, 1);
});

test("a selection with another organization's manifest returns 404 and cancels none", async () => {
  const { fleet, first } = await createScenario();
  const foreignManifest = await saveManifest(await createFleet(server));

  const { status } = await postCancellation(fleet, [first, foreignManifest]);

  assert.equal(status, 404);
  assert.deepEqual(await listTodayValues(fleet, 'status'), ['scheduled', 'scheduled']);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  connectSocket,
  createAccount,
  createTripScenario,
  findStop,
  sendEvent,
} from '@ridebell/dev/fixtures/index.js';
import { calculateDistanceMeters } from '@ridebell/domain';
import { getInstant, setUpTestServer } from '../../test/testServer.js';
import {
  buildPosition,
  createStartedTrip,
  joinManifestRoom,
  postPositions,
  replaceDriver,
  sendStopEvent,
} from '../../test/tripRuns.js';

const server = setUpTestServer();

/** Returns the position that `account` receives on joining the manifest's room, if any. */
async function fetchLatestPosition(account, manifest) {
  const connection = await joinManifestRoom(account, manifest);
  return connection.listPayloads('position')[0];
}

test("a socket position reaches the guardian with the ETAs of their rider's stops", async () => {
  const { driver, guardian, manifest, pickup, dropoff } = await createStartedTrip(server);
  const guardianConnection = await joinManifestRoom(guardian, manifest);
  const position = buildPosition(server, pickup, 12);

  (await connectSocket(driver)).socket.emit('position', position);

  const { etas, ...receivedPosition } = await guardianConnection.waitForPayload('position');
  assert.deepEqual(receivedPosition, position);
  assert.deepEqual(
    etas.map((eta) => eta.stopId),
    [pickup.id, dropoff.id],
  );
  assert.equal(etas[0].etaSeconds, 12 * 60);
});

test('an HTTP position reaches the Board', async () => {
  const { provider, admin, driver, pickup } = await createStartedTrip(server);
  const board = await connectSocket(admin);
  await board.emitWithAck('organization:join', { orgId: provider.organization.id });
  const position = buildPosition(server, pickup, 12);

  const { status } = await postPositions(driver, [position]);

  assert.equal(status, 204);
  assert.equal((await board.waitForPayload('position')).lat, position.lat);
});

test('joining the Board sends the latest position of each manifest in progress', async () => {
  const { provider, admin, driver, manifest, pickup } = await createStartedTrip(server);
  await postPositions(driver, [buildPosition(server, pickup, 12)]);
  const board = await connectSocket(admin);

  await board.emitWithAck('organization:join', { orgId: provider.organization.id });

  assert.equal((await board.waitForPayload('position')).manifestId, manifest.id);
});

test('the ETA sums the legs through the earlier open stops', async () => {
  const { admin, driver, manifest, riders, pickup } = await createStartedTrip(server);
  const legMeters = calculateDistanceMeters(pickup.place, riders[1].defaultPickup);

  await postPositions(driver, [buildPosition(server, pickup, 10)]);

  const { etas } = await fetchLatestPosition(admin, manifest);
  assert.equal(etas[1].etaSeconds, Math.round(600 + (legMeters * 1.4) / 10));
});

test("the ETA leaves out another rider's stop that the driver skipped", async () => {
  const { admin, driver, manifest, riders } = await createStartedTrip(server, { riderCount: 3 });
  await sendStopEvent(driver, 'check_in', findStop(manifest, riders[1], 'pickup'));
  const thirdPickup = findStop(manifest, riders[2], 'pickup');

  await postPositions(driver, [buildPosition(server, thirdPickup, 1)]);

  const { etas } = await fetchLatestPosition(admin, manifest);
  assert.equal(etas.find((eta) => eta.stopId === thirdPickup.id).etaSeconds, 60);
});

// The vehicle is 6,000 road meters from the stop.
const SPEED_CASES = [
  { title: 'averages the last 5 speeds', speeds: [40, 10, 10, 20, 30, 30], etaSeconds: 300 },
  { title: 'leaves a speed of -1 out of the average', speeds: [10, -1], etaSeconds: 600 },
  { title: 'leaves a missing speed out of the average', speeds: [10, undefined], etaSeconds: 600 },
  { title: 'of a parked vehicle assumes 15 km/h', speeds: [0, 0, 0], etaSeconds: 1440 },
];

for (const { title, speeds, etaSeconds } of SPEED_CASES) {
  test(`the ETA ${title}`, async () => {
    const { driver, guardian, manifest, pickup } = await createStartedTrip(server);
    const positions = speeds.map((speed) => {
      server.clock.advanceSeconds(10);
      return { ...buildPosition(server, pickup, 10), speed };
    });

    await postPositions(driver, positions);

    assert.equal((await fetchLatestPosition(guardian, manifest)).etas[0].etaSeconds, etaSeconds);
  });
}

const IGNORED_POSITIONS = {
  'at 0,0': { lat: 0, lng: 0 },
  'with a latitude out of range': { lat: 91 },
  'dated tomorrow': { at: getInstant('07:30', '2027-01-13') },
  'older than the latest one': { at: getInstant('07:29') },
};

for (const [description, fields] of Object.entries(IGNORED_POSITIONS)) {
  test(`ignores a position ${description}`, async () => {
    const { driver, guardian, manifest, pickup } = await createStartedTrip(server);
    await postPositions(driver, [buildPosition(server, pickup, 12)]);
    server.clock.advanceSeconds(10);

    const { status } = await postPositions(driver, [
      { ...buildPosition(server, pickup, 11), ...fields },
    ]);

    assert.equal(status, 204);
    assert.equal((await fetchLatestPosition(guardian, manifest)).at, getInstant('07:30'));
  });
}

test('the newest position of an unordered batch becomes the latest', async () => {
  const { driver, guardian, manifest, pickup } = await createStartedTrip(server);
  const position = buildPosition(server, pickup, 12);

  await postPositions(driver, [position, { ...position, at: getInstant('07:29') }]);

  assert.equal((await fetchLatestPosition(guardian, manifest)).at, position.at);
});

test('a position more than 60 seconds old is sent without ETAs', async () => {
  const { driver, guardian, manifest, pickup } = await createStartedTrip(server);
  await postPositions(driver, [buildPosition(server, pickup, 12)]);

  server.clock.advanceSeconds(61);

  assert.deepEqual((await fetchLatestPosition(guardian, manifest)).etas, []);
});

test('a position from before Start is not shared', async () => {
  const { driver, guardian, manifest, pickup } = await createTripScenario(server);
  await postPositions(driver, [buildPosition(server, pickup, 12)]);

  await sendEvent(driver, manifest, { kind: 'start_manifest' });

  assert.equal(await fetchLatestPosition(guardian, manifest), undefined);
});

test('joining a completed manifest sends no position', async () => {
  const { driver, guardian, manifest, pickup } = await createStartedTrip(server, { riderCount: 1 });
  await postPositions(driver, [buildPosition(server, pickup, 12)]);

  await sendStopEvent(driver, 'no_show', pickup);

  assert.equal(await fetchLatestPosition(guardian, manifest), undefined);
});

const SHARING_ENDINGS = {
  'is completed': ({ driver, pickup }) => sendStopEvent(driver, 'no_show', pickup),
  'is cancelled': ({ admin, manifest }) => sendEvent(admin, manifest, { kind: 'cancel_manifest' }),
  'is reassigned': replaceDriver,
  'is more than 4 hours past its last stop': () => server.clock.setInstant(getInstant('12:21')),
};

for (const [description, endSharing] of Object.entries(SHARING_ENDINGS)) {
  test(`returns 409 position_sharing_ended when the manifest ${description}`, async () => {
    const trip = await createStartedTrip(server, { riderCount: 1 });
    await postPositions(trip.driver, [buildPosition(server, trip.pickup, 12)]);
    await endSharing(trip);

    const { status, body } = await postPositions(trip.driver, [
      buildPosition(server, trip.pickup, 11),
    ]);

    assert.deepEqual([status, body.code], [409, 'position_sharing_ended']);
  });
}

test('an event after the last scheduled stop extends sharing to 4 hours after it', async () => {
  const { driver, pickup } = await createStartedTrip(server);
  server.clock.setInstant(getInstant('10:00'));
  await sendStopEvent(driver, 'check_in', pickup);
  server.clock.setInstant(getInstant('14:00'));

  assert.equal((await postPositions(driver, [buildPosition(server, pickup, 1)])).status, 204);
});

for (const role of ['guardian', 'admin']) {
  test(`returns 403 for a position from the ${role}`, async () => {
    const trip = await createStartedTrip(server);

    const { status } = await postPositions(trip[role], [buildPosition(server, trip.pickup, 1)]);

    assert.equal(status, 403);
  });
}

test('returns 404 for a position from a user outside the organization', async () => {
  const { pickup } = await createStartedTrip(server);
  const account = await createAccount(server);

  assert.equal((await postPositions(account, [buildPosition(server, pickup, 1)])).status, 404);
});

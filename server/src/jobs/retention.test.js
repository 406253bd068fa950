import assert from 'node:assert/strict';
import { test } from 'node:test';
import { connectSocket, createAccount, waitUntil } from '@ridebell/dev/fixtures/index.js';
import { eq } from 'drizzle-orm';
import { getInstant, setUpTestServer } from '../../test/testServer.js';
import {
  buildPosition,
  createStartedTrip,
  joinManifestRoom,
  listEventLog,
  postPositions,
} from '../../test/tripRuns.js';
import { positions } from '../db/schema/index.js';

const server = setUpTestServer();

function listStoredPositions({ id }) {
  return server.database.select().from(positions).where(eq(positions.manifestId, id));
}

/** Creates a started trip with stored positions at 07:29 and 07:31. */
async function createTripWithPositions() {
  const trip = await createStartedTrip(server);
  const position = buildPosition(server, trip.pickup, 15);
  await postPositions(trip.driver, [
    { ...position, at: getInstant('07:29') },
    { ...position, at: getInstant('07:31') },
  ]);
  await waitUntil(async () => (await listStoredPositions(trip.manifest)).length === 2);
  return trip;
}

test('deletes the positions that are more than 30 days old', async () => {
  const { manifest } = await createTripWithPositions();
  server.clock.setInstant(getInstant('07:30', '2027-02-11'));

  await server.runJobs();

  const times = (await listStoredPositions(manifest)).map((position) => position.at);
  assert.deepEqual(times, [getInstant('07:31')]);
});

test('keeps events that are more than 30 days old', async () => {
  const { admin, manifest } = await createStartedTrip(server);
  server.clock.setInstant(getInstant('07:30', '2027-03-01'));

  await server.runJobs();

  assert.equal((await listEventLog(admin, manifest)).length, 1);
});

test('the latest position is read from the database after its cache entry is evicted', async () => {
  const { guardian, manifest } = await createTripWithPositions();
  await server.runJobs();
  await server.runJobs();

  const connection = await joinManifestRoom(guardian, manifest);

  assert.equal((await connection.waitForPayload('position')).at, getInstant('07:31'));
});

test('closes the socket of an expired session', async () => {
  const { socket } = await connectSocket(await createAccount(server));
  server.clock.setInstant(getInstant('07:30', '2027-04-20'));
  await server.runJobs();

  await server.runJobs();

  assert.ok(await waitUntil(() => socket.disconnected));
});

test('keeps the socket of a current session open', async () => {
  const { socket, flushEvents } = await connectSocket(await createAccount(server));

  await server.runJobs();

  await flushEvents();
  assert.equal(socket.connected, true);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addGuardian,
  addRider,
  addStaffMember,
  connectSocket,
  createTripScenario,
  sendEvent,
  waitUntil,
} from '@ridebell/dev/fixtures/index.js';
import { setUpTestServer } from '../../test/testServer.js';
import {
  buildPosition,
  editManifest,
  joinManifestRoom,
  linkSibling,
  postPositions,
  replaceDriver,
  revokeGuardianLink,
  sendStopEvent,
} from '../../test/tripRuns.js';
import { setSubscriptionState } from '../organizations/subscription.js';

const server = setUpTestServer();

/** Runs the trip with a Start, a position and no-shows, and lists what `connection` receives of it. */
async function listEventsOfRun(connection, { driver, manifest, pickup }) {
  await connection.flushEvents();
  const previousCount = connection.events.length;
  const { stops } = (await sendEvent(driver, manifest, { kind: 'start_manifest' })).manifest;
  await postPositions(driver, [buildPosition(server, pickup, 1)]);
  for (const stop of stops.filter(({ type }) => type === 'pickup')) {
    await sendStopEvent(driver, 'no_show', stop);
  }
  await connection.flushEvents();
  return connection.events.slice(previousCount);
}

async function removeMembership({ provider, admin }, account) {
  const { memberships } = await account.api.get('/me');
  await admin.api.delete(`${provider.path}/memberships/${memberships[0].id}`);
}

test("a guardian's socket receives each kind of event while access lasts", async () => {
  const trip = await createTripScenario(server);
  const connection = await joinManifestRoom(trip.guardian, trip.manifest);

  const events = await listEventsOfRun(connection, trip);

  assert.deepEqual(
    new Set(events.map((event) => event.name)),
    new Set(['manifest:status', 'position', 'stop:update', 'alert']),
  );
});

const GUARDIAN_ACCESS_ENDINGS = {
  'the link is revoked': revokeGuardianLink,
  'the membership is removed': (trip) => removeMembership(trip, trip.guardian),
  'the rider is removed from the manifest': (trip) => {
    const stops = trip.manifest.stops.filter((stop) => stop.riderId !== trip.pickup.riderId);
    return editManifest(trip, { stops });
  },
  'the rider is deleted': ({ provider, admin, riders }) =>
    admin.api.delete(`${provider.path}/riders/${riders[0].id}?confirm=true`),
};

for (const [description, endAccess] of Object.entries(GUARDIAN_ACCESS_ENDINGS)) {
  test(`a guardian's socket receives nothing after ${description}`, async () => {
    const trip = await createTripScenario(server);
    const connection = await joinManifestRoom(trip.guardian, trip.manifest);

    await endAccess(trip);

    assert.deepEqual(await listEventsOfRun(connection, trip), []);
  });
}

test("a guardian's socket receives nothing after the subscription ends", async () => {
  const trip = await createTripScenario(server);
  const connection = await joinManifestRoom(trip.guardian, trip.manifest);

  await setSubscriptionState(server.database, trip.provider.organization.id, 'ended');

  await connection.waitForPayload('refresh');
  assert.deepEqual(await listEventsOfRun(connection, trip), []);
});

test("revoking one sibling's link keeps only the other's events", async () => {
  const trip = await createTripScenario(server);
  await linkSibling(trip);
  const connection = await joinManifestRoom(trip.guardian, trip.manifest);

  await revokeGuardianLink(trip);

  const eventsJson = JSON.stringify(await listEventsOfRun(connection, trip));
  assert.match(eventsJson, /Jonah/);
  assert.doesNotMatch(eventsJson, /Maya/);
});

test("a driver's socket receives nothing after the manifest is reassigned", async () => {
  const trip = await createTripScenario(server);
  const connection = await joinManifestRoom(trip.driver, trip.manifest);

  const newDriver = await replaceDriver(trip);

  const events = await listEventsOfRun(connection, { ...trip, driver: newDriver });
  assert.deepEqual(
    events.filter((event) => event.name !== 'refresh'),
    [],
  );
});

test("a dispatcher's Board receives nothing after the membership is removed", async () => {
  const trip = await createTripScenario(server);
  const dispatcher = await addStaffMember(trip.provider, 'dispatcher');
  const connection = await joinManifestRoom(dispatcher, trip.manifest);
  await connection.emitWithAck('organization:join', { orgId: trip.provider.organization.id });

  await removeMembership(trip, dispatcher);

  assert.deepEqual(await listEventsOfRun(connection, trip), []);
});

test('a socket receives only alerts after leaving the room', async () => {
  const trip = await createTripScenario(server);
  const connection = await joinManifestRoom(trip.guardian, trip.manifest);

  await connection.emitWithAck('manifest:leave', { manifestId: trip.manifest.id });

  const events = await listEventsOfRun(connection, trip);
  assert.deepEqual(new Set(events.map((event) => event.name)), new Set(['alert']));
});

test("signing out closes the session's socket", async () => {
  const { guardian } = await createTripScenario(server);
  const { socket } = await connectSocket(guardian);

  await guardian.api.post('/auth/logout');

  assert.ok(await waitUntil(() => socket.disconnected));
});

for (const token of [undefined, 'unknown-token', { length: 1 }]) {
  test(`refuses a connection with the token ${JSON.stringify(token)}`, async () => {
    await assert.rejects(connectSocket({ server, token }), { message: 'unauthenticated' });
  });
}

test("refuses to join a manifest that has none of the guardian's riders", async () => {
  const { provider, manifest } = await createTripScenario(server);
  const otherRider = await addRider(provider, { name: 'Ella Novak' });
  const connection = await connectSocket(await addGuardian(provider, [otherRider]));

  const { ok } = await connection.emitWithAck('manifest:join', { manifestId: manifest.id });

  assert.equal(ok, false);
});

for (const role of ['guardian', 'driver']) {
  test(`refuses to join a ${role} to the Board`, async () => {
    const trip = await createTripScenario(server);
    const connection = await connectSocket(trip[role]);

    const { ok } = await connection.emitWithAck('organization:join', {
      orgId: trip.manifest.orgId,
    });

    assert.equal(ok, false);
  });
}

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createTripScenario, listAlerts, sendEvent } from '@ridebell/dev/fixtures/index.js';
import { eq } from 'drizzle-orm';
import { setUpTestServer } from '../../test/testServer.js';
import { buildPosition, postPositions } from '../../test/tripRuns.js';
import { drivers, guardianLinks, manifests, organizations } from '../db/schema/index.js';

const server = setUpTestServer();

/** Start is the event that caches the manifest's snapshot. */
function createCachedTrip() {
  return createTripScenario(server, { isStarted: true });
}

/** Changes a row without invalidating the cache, as if another process's notification were late. */
function updateRow(table, id, fields) {
  return server.database.update(table).set(fields).where(eq(table.id, id));
}

function sendCheckIn({ driver, manifest, pickup }) {
  return sendEvent(driver, manifest, { kind: 'check_in', stopId: pickup.id });
}

test('an event does not alert a revoked guardian who is still in the cached audience', async () => {
  const trip = await createCachedTrip();
  await updateRow(guardianLinks, trip.guardian.guardianLinks[0].id, { status: 'revoked' });

  await sendCheckIn(trip);

  assert.deepEqual(await listAlerts(trip.guardian, 'check_in'), []);
});

test('an event alerts a guardian whose link is missing from the cached audience', async () => {
  const trip = await createCachedTrip();
  const secondPickup = trip.manifest.stops[1];
  const [link] = trip.guardian.guardianLinks;
  await updateRow(guardianLinks, link.id, { riderId: secondPickup.riderId });

  await sendCheckIn({ ...trip, pickup: secondPickup });

  assert.equal((await listAlerts(trip.guardian, 'check_in')).length, 1);
});

test('an alert uses the stored time format when the cached organization has another', async () => {
  const trip = await createCachedTrip();
  await updateRow(organizations, trip.manifest.orgId, { timeFormat: '12h' });

  await sendCheckIn(trip);

  const [alert] = await listAlerts(trip.guardian, 'check_in');
  assert.match(alert.body, /7:30 AM/);
});

test('an event from a removed driver who is still in the cached audience returns 404', async () => {
  const trip = await createCachedTrip();
  await updateRow(drivers, trip.driver.record.id, { userId: null });

  await assert.rejects(sendCheckIn(trip), /returned 404/);
});

test('an event keeps a revision that is newer than the cached manifest', async () => {
  const trip = await createCachedTrip();
  const { id, revision } = trip.manifest;
  await updateRow(manifests, id, { name: 'Route 5 AM', revision: revision + 1 });

  const { manifest } = await sendCheckIn(trip);

  assert.equal(manifest.name, 'Route 5 AM');
});

test('the jobs end location sharing for a manifest whose completion was not published', async () => {
  const { driver, manifest, pickup } = await createCachedTrip();
  await updateRow(manifests, manifest.id, { status: 'completed', revision: manifest.revision + 1 });

  await server.runJobs();

  const { body } = await postPositions(driver, [buildPosition(server, pickup, 12)]);
  assert.equal(body.code, 'position_sharing_ended');
});

test('each of several concurrent sends of an invalid event is rejected', async () => {
  const { driver, manifest, dropoff } = await createCachedTrip();
  const event = { id: randomUUID(), kind: 'check_out', stopId: dropoff.id };

  const results = await Promise.all(
    Array.from({ length: 8 }, () => sendEvent(driver, manifest, event)),
  );

  assert.deepEqual(
    results.map((result) => result.status),
    Array(8).fill('rejected'),
  );
});

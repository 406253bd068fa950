import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addDriver,
  addGuardian,
  addStaffMember,
  createProvider,
  createTripScenario,
  findStop,
  sendEvent,
} from '@ridebell/dev/fixtures/index.js';
import { findUndoableCancellation } from '@ridebell/domain';
import { setUpTestServer } from '../../test/testServer.js';
import { createStartedTrip, listEventLog, sendStopEvent, sendUndo } from '../../test/tripRuns.js';

const server = setUpTestServer();

test('a dispatcher can record a check-in for the driver', async () => {
  const { provider, pickup } = await createStartedTrip(server);
  const dispatcher = await addStaffMember(provider, 'dispatcher');

  assert.equal((await sendStopEvent(dispatcher, 'check_in', pickup)).status, 'applied');
});

test("returns 404 for events from another of the organization's drivers", async () => {
  const { provider, pickup } = await createStartedTrip(server);
  const otherDriver = await addDriver(provider, { name: 'Pat Kim' });

  await assert.rejects(sendStopEvent(otherDriver, 'check_in', pickup), /returned 404/);
});

test("returns 404 for events from another organization's admin", async () => {
  const { pickup } = await createStartedTrip(server);
  const { admin: otherAdmin } = await createProvider(server);

  await assert.rejects(sendStopEvent(otherAdmin, 'check_in', pickup), /returned 404/);
});

test('returns 403 when a driver cancels an individual manifest', async () => {
  const { driver, manifest } = await createStartedTrip(server);

  await assert.rejects(sendEvent(driver, manifest, { kind: 'cancel_manifest' }), /returned 403/);
});

test("rejects a driver's cancellation of a stop before Start", async () => {
  const { driver, pickup } = await createTripScenario(server);

  const result = await sendStopEvent(driver, 'cancel_stop', pickup);

  assert.equal(result.code, 'manifest_unstarted');
  assert.equal(result.manifest.stops[0].state, 'pending');
});

test("rejects a driver's undo of a guardian's cancellation before Start", async () => {
  const { driver, guardian, pickup } = await createTripScenario(server);
  const cancellation = await sendStopEvent(guardian, 'cancel_stop', pickup);

  assert.equal((await sendUndo(driver, cancellation)).code, 'manifest_unstarted');
});

test("a driver cancels their own child's stop before Start as a guardian", async () => {
  const { provider, admin, driver, riders, manifest, pickup } = await createTripScenario(server);
  await addGuardian(provider, [riders[0]], { account: driver });

  await sendStopEvent(driver, 'cancel_stop', pickup);

  const [event] = await listEventLog(admin, manifest);
  assert.deepEqual([event.status, event.byRole], ['applied', 'guardian']);
});

test("a dispatcher cancels their own child's stop as a guardian", async () => {
  const { provider, admin, riders, pickup } = await createTripScenario(server);
  await addGuardian(provider, [riders[0]], { account: admin });

  const cancellation = await sendStopEvent(admin, 'cancel_stop', pickup);

  const [{ cancelledTrip }] = (await admin.api.get('/me/riders')).items;
  assert.equal(findUndoableCancellation(cancelledTrip, 'guardian')?.id, cancellation.id);
});

test("a dispatcher can restore their own child's stop after Start", async () => {
  const { provider, admin, riders, pickup } = await createStartedTrip(server);
  await addGuardian(provider, [riders[0]], { account: admin });
  const cancellation = await sendStopEvent(admin, 'cancel_stop', pickup);

  assert.equal((await sendUndo(admin, cancellation)).status, 'applied');
});

for (const role of ['guardian', 'rider']) {
  test(`a ${role} can cancel their own pickup before Start`, async () => {
    const { provider, riders, pickup } = await createTripScenario(server);
    const account = await addGuardian(provider, [riders[0]], { role });

    assert.equal((await sendStopEvent(account, 'cancel_stop', pickup)).status, 'applied');
  });
}

test('a guardian can undo their cancellation before Start', async () => {
  const { guardian, pickup } = await createTripScenario(server);
  const cancellation = await sendStopEvent(guardian, 'cancel_stop', pickup);

  const { manifest } = await sendUndo(guardian, cancellation);

  assert.equal(manifest.stops[0].state, 'pending');
});

test("rejects a guardian's undo after Start", async () => {
  const { guardian, pickup } = await createStartedTrip(server);
  const cancellation = await sendStopEvent(guardian, 'cancel_stop', pickup);

  assert.equal((await sendUndo(guardian, cancellation)).message, 'This trip has already started.');
});

test("rejects a guardian's undo of a cancellation by dispatch", async () => {
  const { admin, guardian, pickup } = await createTripScenario(server);
  const cancellation = await sendStopEvent(admin, 'cancel_stop', pickup);

  assert.equal((await sendUndo(guardian, cancellation)).code, 'not_undoable');
});

test("returns 404 when a guardian cancels another rider's pickup", async () => {
  const { guardian, manifest, riders } = await createTripScenario(server);
  const otherPickup = findStop(manifest, riders[1], 'pickup');

  await assert.rejects(sendStopEvent(guardian, 'cancel_stop', otherPickup), /returned 404/);
});

for (const kind of ['start_manifest', 'check_in', 'no_show', 'cancel_manifest']) {
  test(`returns 403 when a guardian sends ${kind}`, async () => {
    const { guardian, pickup } = await createStartedTrip(server);

    await assert.rejects(sendStopEvent(guardian, kind, pickup), /returned 403/);
  });
}

test('the log shows staff a rejected event with its reason and author', async () => {
  const { admin, driver, manifest, dropoff } = await createStartedTrip(server);
  await sendStopEvent(driver, 'check_out', dropoff);

  const event = (await listEventLog(admin, manifest)).at(-1);

  assert.equal(event.rejectionReason, 'Maya Chen has not been checked in.');
  assert.equal(event.byName, 'Sam Ortiz');
});

test('the log omits duplicates', async () => {
  const { admin, driver, manifest } = await createStartedTrip(server);
  await sendEvent(driver, manifest, { kind: 'start_manifest' });

  assert.equal((await listEventLog(admin, manifest)).length, 1);
});

test('the log shows a guardian only the applied events of the manifest and of their rider', async () => {
  const { driver, guardian, manifest, riders, pickup, dropoff } = await createStartedTrip(server);
  await sendStopEvent(driver, 'check_out', dropoff);
  await sendStopEvent(driver, 'arrive', pickup);
  const otherPickup = findStop(manifest, riders[1], 'pickup');
  await sendUndo(driver, await sendStopEvent(driver, 'no_show', otherPickup));

  const events = await listEventLog(guardian, manifest);

  assert.deepEqual(
    events.map((event) => event.kind),
    ['start_manifest', 'arrive'],
  );
});

test('the log hides from a guardian where an event was recorded', async () => {
  const { driver, guardian, manifest } = await createTripScenario(server);
  await sendEvent(driver, manifest, { kind: 'start_manifest', lat: 42.1, lng: -71.1 });

  const [event] = await listEventLog(guardian, manifest);

  assert.deepEqual([event.lat, event.lng], [undefined, undefined]);
});

test('the log continues from its cursor', async () => {
  const { admin, driver, manifest, pickup } = await createStartedTrip(server);
  await sendStopEvent(driver, 'check_in', pickup);
  const path = `/manifests/${manifest.id}/events?limit=2`;
  const { nextCursor } = await admin.api.get(path);

  const { items } = await admin.api.get(`${path}&cursor=${nextCursor}`);

  assert.deepEqual(
    items.map((event) => event.kind),
    ['check_in'],
  );
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addManifest,
  addVehicle,
  buildRideStops,
  createTripScenario,
  sendEvent,
} from '@ridebell/dev/fixtures/index.js';
import { getInstant, setUpTestServer, TODAY } from '../../test/testServer.js';
import { createStartedTrip, listEventLog, sendStopEvent, sendUndo } from '../../test/tripRuns.js';

const server = setUpTestServer();

/** Completes a trip early with `noShow`, and gives its driver and vehicle the freed time. */
async function createTripWithFreedTimeTaken() {
  const trip = await createStartedTrip(server, { riderCount: 1 });
  const noShow = await sendStopEvent(trip.driver, 'no_show', trip.pickup);
  await addManifest(trip.provider, {
    name: 'Extra trip',
    driverId: trip.driver.record.id,
    vehicleId: trip.vehicle.id,
    stops: buildRideStops(trip.riders, getInstant('08:10')),
  });
  return { ...trip, noShow };
}

test('undoing a check-in also removes its implied arrival', async () => {
  const { driver, pickup } = await createStartedTrip(server);
  const checkIn = await sendStopEvent(driver, 'check_in', pickup);

  const { manifest } = await sendUndo(driver, checkIn);

  assert.deepEqual(manifest.stops[0], pickup);
});

test('undoing a no-show restores the pickup and the dropoff', async () => {
  const trip = await createStartedTrip(server);
  const noShow = await sendStopEvent(trip.driver, 'no_show', trip.pickup);

  const { manifest } = await sendUndo(trip.driver, noShow);

  assert.deepEqual(manifest.stops, trip.manifest.stops);
});

test('an undo and its target both stay in the log', async () => {
  const { admin, driver, manifest, pickup } = await createStartedTrip(server);
  const noShow = await sendStopEvent(driver, 'no_show', pickup);

  const undo = await sendUndo(driver, noShow);

  const stopEvents = (await listEventLog(admin, manifest)).slice(1);
  assert.deepEqual(
    stopEvents.map((event) => event.id),
    [noShow.id, undo.id],
  );
});

test('rejects the undo of an event that is not the latest of its ride', async () => {
  const { driver, pickup, dropoff } = await createStartedTrip(server);
  const checkIn = await sendStopEvent(driver, 'check_in', pickup);
  await sendStopEvent(driver, 'arrive', dropoff);

  assert.equal((await sendUndo(driver, checkIn)).code, 'not_undoable');
});

test('resending an undone event does not apply it again', async () => {
  const { driver, pickup } = await createStartedTrip(server);
  const noShow = await sendStopEvent(driver, 'no_show', pickup);
  await sendUndo(driver, noShow);

  const result = await sendStopEvent(driver, 'no_show', pickup, { id: noShow.id });

  assert.deepEqual([result.status, result.manifest.stops[0].state], ['duplicate', 'pending']);
});

test('rejects an undo that would exceed the capacity', async () => {
  const { provider, admin, vehicle, pickup } = await createTripScenario(server);
  const cancellation = await sendStopEvent(admin, 'cancel_stop', pickup);
  await admin.api.patch(`${provider.path}/vehicles/${vehicle.id}`, { capacity: 1 });

  assert.equal((await sendUndo(admin, cancellation)).message, 'Exceeds capacity 1');
});

test('undoing a Start returns the manifest to scheduled', async () => {
  const { driver, manifest } = await createTripScenario(server);
  const start = await sendEvent(driver, manifest, { kind: 'start_manifest' });

  assert.equal((await sendUndo(driver, start)).manifest.status, 'scheduled');
});

test('rejects the undo of a Start that a stop event has followed', async () => {
  const { driver, manifest, pickup } = await createTripScenario(server);
  const start = await sendEvent(driver, manifest, { kind: 'start_manifest' });
  await sendStopEvent(driver, 'arrive', pickup);

  assert.equal((await sendUndo(driver, start)).code, 'not_undoable');
});

test('undoing a Start that completed a manifest without rides returns it to scheduled', async () => {
  const { driver, guardian, manifest, pickup } = await createTripScenario(server, {
    riderCount: 1,
  });
  await sendStopEvent(guardian, 'cancel_stop', pickup);
  const start = await sendEvent(driver, manifest, { kind: 'start_manifest' });

  const undo = await sendUndo(driver, start);

  assert.deepEqual([start.manifest.status, undo.manifest.status], ['completed', 'scheduled']);
});

test('an undo within an hour of completion reopens the manifest', async () => {
  const { driver, pickup } = await createStartedTrip(server, { riderCount: 1 });
  const noShow = await sendStopEvent(driver, 'no_show', pickup);
  server.clock.advanceMinutes(60);

  assert.equal((await sendUndo(driver, noShow)).manifest.status, 'in_progress');
});

test('rejects an undo more than an hour after completion', async () => {
  const { driver, pickup } = await createStartedTrip(server, { riderCount: 1 });
  const noShow = await sendStopEvent(driver, 'no_show', pickup);
  server.clock.advanceMinutes(61);

  assert.equal((await sendUndo(driver, noShow)).code, 'not_undoable');
});

test('a manifest reopens although another has taken its freed time', async () => {
  const { driver, noShow } = await createTripWithFreedTimeTaken();

  assert.equal((await sendUndo(driver, noShow)).manifest.status, 'in_progress');
});

test('a reopened manifest completes within the time that another has taken', async () => {
  const { driver, noShow, pickup, dropoff } = await createTripWithFreedTimeTaken();
  await sendUndo(driver, noShow);
  await sendStopEvent(driver, 'check_in', pickup);
  server.clock.setInstant(getInstant('08:15'));

  assert.equal((await sendStopEvent(driver, 'check_out', dropoff)).manifest.status, 'completed');
});

test('a reopened manifest whose freed time was taken can get another vehicle', async () => {
  const { provider, admin, driver, manifest, noShow } = await createTripWithFreedTimeTaken();
  await sendUndo(driver, noShow);
  const { id: vehicleId } = await addVehicle(provider, { label: 'Bus 9', plate: 'SB 9' });

  const reassignedManifest = await admin.api.put(`/manifests/${manifest.id}/assignment`, {
    driverId: driver.record.id,
    vehicleId,
  });

  assert.equal(reassignedManifest.vehicleId, vehicleId);
});

test('a reopened manifest whose freed time was taken does not block an absence', async () => {
  const { driver, guardian, riders, noShow } = await createTripWithFreedTimeTaken();
  await sendUndo(driver, noShow);
  server.clock.setInstant(getInstant('08:00'));

  const { status } = await guardian.api.sendRequest('POST', `/riders/${riders[0].id}/absences`, {
    startDate: TODAY,
    endDate: TODAY,
  });

  assert.equal(status, 201);
});

test('rejects the undo of a Start after the deletion of its only rider cancelled the manifest', async () => {
  const { provider, admin, driver, riders, manifest } = await createTripScenario(server, {
    riderCount: 1,
  });
  const start = await sendEvent(driver, manifest, { kind: 'start_manifest' });
  await admin.api.delete(`${provider.path}/riders/${riders[0].id}?confirm=true`);

  assert.equal((await sendUndo(driver, start)).code, 'not_undoable');
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createTripScenario,
  findStop,
  listAlerts,
  registerPushToken,
  sendEvent,
  sendEvents,
} from '@ridebell/dev/fixtures/index.js';
import { getInstant, listPushes, setUpTestServer, TODAY } from '../../test/testServer.js';
import {
  addReturnSchedule,
  createStartedTrip,
  editManifest,
  linkSibling,
  listAlertBodies,
  listEventLog,
  listPushedKinds,
  replaceDriver,
  sendStopEvent,
} from '../../test/tripRuns.js';

const server = setUpTestServer();

function buildEvent(kind, stop, localTime) {
  return { kind, stopId: stop.id, at: getInstant(localTime) };
}

/** Moves the clock to `localTime`, and sends the driver's queued events in one request. */
function sendBacklog({ driver, manifest }, localTime, events) {
  server.clock.setInstant(getInstant(localTime));
  return sendEvents(driver, manifest, events);
}

function buildRideEvents({ pickup, dropoff }) {
  return [
    buildEvent('arrive', pickup, '07:50'),
    buildEvent('check_in', pickup, '07:51'),
    buildEvent('arrive', dropoff, '08:24'),
    buildEvent('check_out', dropoff, '08:25'),
  ];
}

test('a backlog is logged in order with its original times', async () => {
  const trip = await createStartedTrip(server);
  const events = [
    buildEvent('arrive', trip.pickup, '07:50'),
    buildEvent('no_show', trip.pickup, '07:54'),
  ];

  await sendBacklog(trip, '09:00', events);

  const stopEvents = (await listEventLog(trip.admin, trip.manifest)).slice(1);
  assert.deepEqual(
    stopEvents.map(({ kind, stopId, at }) => ({ kind, stopId, at })),
    events,
  );
});

test('every event of a backlog is listed in Alerts, newest first', async () => {
  const trip = await createStartedTrip(server);

  await sendBacklog(trip, '08:26', buildRideEvents(trip));

  const eventAlerts = (await listAlerts(trip.guardian)).filter((alert) => alert.eventId);
  assert.deepEqual(
    eventAlerts.map((alert) => alert.kind),
    ['check_out', 'arrive', 'check_in', 'arrive', 'start_manifest'],
  );
});

test('only the newest event of a backlog is pushed, with its own time', async () => {
  const trip = await createStartedTrip(server);
  await registerPushToken(trip.guardian);

  await sendBacklog(trip, '11:00', buildRideEvents(trip));

  const bodies = (await listPushes(trip.guardian)).map((push) => push.body);
  assert.deepEqual(bodies, ['Maya Chen got off at Lincoln Elementary at 08:25.']);
});

test('a muted newest event does not keep the check-in before it from being pushed', async () => {
  const trip = await createStartedTrip(server);
  await registerPushToken(trip.guardian);

  await sendBacklog(trip, '08:26', buildRideEvents(trip).slice(0, 3));

  assert.deepEqual(await listPushedKinds(trip.guardian), ['check_in']);
});

test('a backlog pushes the newest event of each sibling', async () => {
  const trip = await createStartedTrip(server);
  await linkSibling(trip);
  await registerPushToken(trip.guardian);
  const siblingPickup = findStop(trip.manifest, trip.riders[1], 'pickup');

  await sendBacklog(trip, '08:26', [
    buildEvent('no_show', siblingPickup, '07:45'),
    ...buildRideEvents(trip),
  ]);

  assert.deepEqual(await listPushedKinds(trip.guardian), ['no_show', 'check_out']);
});

test('an arrival more than 10 minutes old is not pushed', async () => {
  const trip = await createStartedTrip(server);
  await registerPushToken(trip.guardian);

  await sendBacklog(trip, '07:51', [buildEvent('arrive', trip.pickup, '07:40')]);

  assert.deepEqual(await listPushedKinds(trip.guardian), []);
});

test("an alert for an earlier day's event names its date", async () => {
  const { driver, guardian, manifest, pickup } = await createStartedTrip(server);
  server.clock.setInstant(getInstant('06:00', '2027-01-13'));

  await sendEvent(driver, manifest, buildEvent('check_in', pickup, '07:51'));

  assert.deepEqual(await listAlertBodies(guardian, 'check_in'), [
    'Maya Chen got on Bus 4 at 07:51 on Tue 12 Jan.',
  ]);
});

test("dispatch gets one push for a backlog's rejected events of one rider", async () => {
  const trip = await createStartedTrip(server);
  await sendStopEvent(trip.guardian, 'cancel_stop', trip.pickup);
  await registerPushToken(trip.admin);

  await sendBacklog(trip, '11:00', buildRideEvents(trip));

  assert.deepEqual(await listPushedKinds(trip.admin), ['event_rejected']);
});

test('a check-in for a ride that was cancelled meanwhile is rejected as ride_cancelled', async () => {
  const { driver, guardian, pickup } = await createStartedTrip(server);
  await sendStopEvent(guardian, 'cancel_stop', pickup);

  assert.equal((await sendStopEvent(driver, 'check_in', pickup)).code, 'ride_cancelled');
});

test('the driver can undo a cancellation and resend the check-in with its original time', async () => {
  const trip = await createStartedTrip(server, { riderCount: 1 });
  const cancellation = await sendStopEvent(trip.guardian, 'cancel_stop', trip.pickup);

  const { manifest } = await sendBacklog(trip, '08:00', [
    { kind: 'undo_event', targetEventId: cancellation.id },
    buildEvent('check_in', trip.pickup, '07:51'),
  ]);

  assert.equal(manifest.stops[0].checkInAt, getInstant('07:51'));
});

test('a queued check-in applies to a cancelled manifest and alerts the guardian', async () => {
  const trip = await createStartedTrip(server);
  await sendEvent(trip.admin, trip.manifest, { kind: 'cancel_manifest' });

  const { manifest } = await sendBacklog(trip, '08:00', buildRideEvents(trip).slice(0, 2));

  assert.deepEqual([manifest.status, manifest.stops[0].state], ['cancelled', 'onboard']);
  assert.equal((await listAlerts(trip.guardian, 'check_in')).length, 1);
});

test('an arrival queued before a check-in on a cancelled manifest does not alert dispatch', async () => {
  const trip = await createStartedTrip(server);
  await sendEvent(trip.admin, trip.manifest, { kind: 'cancel_manifest' });

  await sendBacklog(trip, '08:30', buildRideEvents(trip));

  assert.deepEqual(await listAlerts(trip.admin, 'event_rejected'), []);
});

test('an arrival without a check-in on a cancelled manifest alerts dispatch', async () => {
  const trip = await createStartedTrip(server);
  await sendEvent(trip.admin, trip.manifest, { kind: 'cancel_manifest' });

  await sendBacklog(trip, '07:51', [buildEvent('arrive', trip.pickup, '07:50')]);

  assert.equal((await listAlerts(trip.admin, 'event_rejected')).length, 1);
});

test("a queued check-in returns a removed manifest to the driver's day", async () => {
  const trip = await createTripScenario(server);
  const { admin, driver } = trip;
  const schedule = await addReturnSchedule(trip, TODAY);
  const [{ id }] = (await admin.api.get(`/schedules/${schedule.id}/manifests`)).items;
  const manifest = await driver.api.get(`/manifests/${id}`);
  await admin.api.delete(`/schedules/${schedule.id}`);

  await sendBacklog({ driver, manifest }, '15:10', [
    { kind: 'start_manifest', at: getInstant('14:50') },
    buildEvent('check_in', manifest.stops[0], '15:00'),
  ]);

  const { items } = await driver.api.get(`/me/manifests?date=${TODAY}`);
  assert.equal(items.find((item) => item.id === id).onboardCount, 1);
});

test('a check-in at a removed stop alerts dispatch with the name of the rider', async () => {
  const trip = await createTripScenario(server);
  const stops = trip.manifest.stops.filter((stop) => stop.riderId !== trip.pickup.riderId);
  await editManifest(trip, { stops });

  await sendBacklog(trip, '07:52', [
    { kind: 'start_manifest', at: getInstant('07:40') },
    buildEvent('check_in', trip.pickup, '07:51'),
  ]);

  assert.deepEqual(await listAlertBodies(trip.admin, 'event_rejected'), [
    'Check-in for Maya Chen at 07:51 by Sam Ortiz (driver) was not accepted. This stop is no longer on the trip.',
  ]);
});

test("a reassigned driver's events apply only up to the reassignment", async () => {
  const trip = await createStartedTrip(server);
  server.clock.setInstant(getInstant('07:55'));
  await replaceDriver(trip);

  const { results } = await sendBacklog(trip, '08:30', buildRideEvents(trip));

  assert.deepEqual(
    results.map((result) => result.status),
    ['applied', 'applied', 'rejected', 'rejected'],
  );
});

test('a reassigned driver gets only the results', async () => {
  const trip = await createStartedTrip(server);
  await replaceDriver(trip);

  const response = await sendBacklog(trip, '07:40', [buildEvent('arrive', trip.pickup, '07:30')]);

  assert.deepEqual(Object.keys(response), ['results']);
});

test('a check-in on a manifest that became a draft and was deleted alerts dispatch', async () => {
  const trip = await createTripScenario(server);
  await editManifest(trip, { status: 'draft' });
  await trip.admin.api.delete(`/manifests/${trip.manifest.id}`);

  await sendStopEvent(trip.driver, 'check_in', trip.pickup);

  assert.deepEqual(await listAlertBodies(trip.admin, 'event_rejected'), [
    'Check-in for Maya Chen at 07:30 by Sam Ortiz (driver) was not accepted. This trip was cancelled.',
  ]);
});

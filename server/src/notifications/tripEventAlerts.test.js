import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addGuardian,
  addStaffMember,
  connectSocket,
  createTripScenario,
  findStop,
  listAlerts,
  requestLink,
  sendEvent,
  sendEvents,
} from '@ridebell/dev/fixtures/index.js';
import { setUpTestServer } from '../../test/testServer.js';
import {
  countAlertsByRole,
  createStartedTrip,
  linkSibling,
  listAlertBodies,
  sendStopEvent,
  sendUndo,
} from '../../test/tripRuns.js';

const server = setUpTestServer();

const LINKED_USERS_ONLY = { guardian: 1, dispatch: 0, driver: 0 };
const ALL_ROLES = { guardian: 1, dispatch: 1, driver: 1 };

const STOP_EVENT_CASES = [
  {
    kind: 'arrive',
    stopType: 'pickup',
    counts: LINKED_USERS_ONLY,
    body: 'Bus 4 arrived for Maya Chen at 07:30.',
    correction: 'Bus 4 had not arrived for Maya Chen at 07:30.',
  },
  {
    kind: 'check_in',
    stopType: 'pickup',
    counts: LINKED_USERS_ONLY,
    body: 'Maya Chen got on Bus 4 at 07:30.',
    correction: 'Maya Chen did not get on Bus 4 at 07:30.',
  },
  {
    kind: 'arrive',
    stopType: 'dropoff',
    counts: LINKED_USERS_ONLY,
    body: 'Bus 4 reached Lincoln Elementary with Maya Chen at 07:30.',
    correction: 'Bus 4 had not reached Lincoln Elementary with Maya Chen at 07:30.',
  },
  {
    kind: 'check_out',
    stopType: 'dropoff',
    counts: LINKED_USERS_ONLY,
    body: 'Maya Chen got off at Lincoln Elementary at 07:30.',
    correction: 'Maya Chen did not get off at 07:30 and is still on Bus 4.',
  },
  {
    kind: 'no_show',
    stopType: 'pickup',
    counts: ALL_ROLES,
    body: 'Bus 4 left without Maya Chen at 07:30.',
    correction: 'Maya Chen was marked as not at the stop at 07:30 by mistake.',
  },
  {
    kind: 'cancel_stop',
    stopType: 'pickup',
    counts: ALL_ROLES,
    body: "Maya Chen's pickup at 07:50 was cancelled by Sam Ortiz (driver) at 07:30.",
    correction: "Maya Chen's pickup at 07:50 is back on.",
  },
];

/** Creates a started trip in which the first rider's next stop has `stopType`. */
async function createTripBeforeStop(stopType) {
  const trip = await createStartedTrip(server);
  if (stopType === 'dropoff') await sendStopEvent(trip.driver, 'check_in', trip.pickup);
  return trip;
}

for (const { kind, stopType, counts, body, correction } of STOP_EVENT_CASES) {
  test(`${kind} at a ${stopType} alerts its recipients with the rider and the time`, async () => {
    const trip = await createTripBeforeStop(stopType);

    await sendStopEvent(trip.driver, kind, trip[stopType]);

    assert.deepEqual(await listAlertBodies(trip.guardian, kind), [body]);
    assert.deepEqual(await countAlertsByRole(trip, kind), counts);
  });

  test(`undoing ${kind} at a ${stopType} sends a correction to every role`, async () => {
    const trip = await createTripBeforeStop(stopType);
    const result = await sendStopEvent(trip.driver, kind, trip[stopType]);
    server.clock.advanceMinutes(2);

    await sendUndo(trip.driver, result);

    const bodies = await listAlertBodies(trip.guardian, 'undo_event');
    assert.deepEqual(bodies, [`${correction} Corrected at 07:32.`]);
    assert.deepEqual(await countAlertsByRole(trip, 'undo_event'), ALL_ROLES);
  });
}

test("an alert reaches its user's socket without a join", async () => {
  const { driver, guardian, pickup } = await createStartedTrip(server);
  const connection = await connectSocket(guardian);

  await sendStopEvent(driver, 'check_in', pickup);

  const [storedAlert] = await listAlerts(guardian, 'check_in');
  assert.deepEqual(await connection.waitForPayload('alert'), {
    ...storedAlert,
    isSilent: false,
    isPushQueued: true,
  });
});

test('an implied arrival sends no alert', async () => {
  const { driver, guardian, pickup } = await createStartedTrip(server);

  await sendStopEvent(driver, 'check_in', pickup);

  assert.deepEqual(await listAlerts(guardian, 'arrive'), []);
});

test("an alert uses the organization's time zone and time format", async () => {
  const organization = { timeZone: 'Asia/Kolkata', timeFormat: '12h' };
  const { driver, guardian, pickup } = await createStartedTrip(server, { organization });

  await sendStopEvent(driver, 'check_in', pickup);

  assert.deepEqual(await listAlertBodies(guardian, 'check_in'), [
    'Maya Chen got on Bus 4 at 6:00 PM.',
  ]);
});

const RECIPIENT_CASES = [
  ['a second guardian', 1, ({ provider, riders }) => addGuardian(provider, [riders[0]])],
  ['the rider', 1, ({ provider, riders }) => addGuardian(provider, [riders[0]], { role: 'rider' })],
  ['a dispatcher', 1, ({ provider }) => addStaffMember(provider, 'dispatcher')],
  [
    'an admin who is also a guardian',
    1,
    ({ provider, riders, admin }) => addGuardian(provider, [riders[0]], { account: admin }),
  ],
  ["another rider's guardian", 0, ({ provider, riders }) => addGuardian(provider, [riders[1]])],
  ['a guardian whose link is pending', 0, ({ provider }) => requestLink(provider)],
];

for (const [description, expectedCount, addAccount] of RECIPIENT_CASES) {
  test(`a no-show sends ${expectedCount ? 'one' : 'no'} alert to ${description}`, async () => {
    const trip = await createStartedTrip(server);
    const account = await addAccount(trip);

    await sendStopEvent(trip.driver, 'no_show', trip.pickup);

    assert.equal((await listAlerts(account, 'no_show')).length, expectedCount);
  });
}

test('checking in siblings in one request sends an alert per rider', async () => {
  const trip = await createStartedTrip(server);
  await linkSibling(trip);
  const pickups = trip.riders.map((rider) => findStop(trip.manifest, rider, 'pickup'));
  const events = pickups.map(({ id }) => ({ kind: 'check_in', stopId: id }));

  await sendEvents(trip.driver, trip.manifest, events);

  assert.deepEqual(await listAlertBodies(trip.guardian, 'check_in'), [
    'Maya Chen got on Bus 4 at 07:30.',
    'Jonah Reyes got on Bus 4 at 07:30.',
  ]);
});

test('a Start sends the guardian of siblings one alert with both pickups', async () => {
  const trip = await createTripScenario(server);
  await linkSibling(trip);

  await sendEvent(trip.driver, trip.manifest, { kind: 'start_manifest' });

  assert.deepEqual(await listAlertBodies(trip.guardian, 'start_manifest'), [
    "Bus 4 set off at 07:30. Maya Chen's pickup is scheduled for 07:50. Jonah Reyes's pickup is scheduled for 07:55.",
  ]);
});

test('a Start and its undo do not alert the guardian of a cancelled ride', async () => {
  const { driver, guardian, manifest, pickup } = await createTripScenario(server);
  await sendStopEvent(guardian, 'cancel_stop', pickup);

  await sendUndo(driver, await sendEvent(driver, manifest, { kind: 'start_manifest' }));

  const [newestAlert] = await listAlerts(guardian);
  assert.equal(newestAlert.kind, 'cancel_stop');
});

test('undoing a Start sends a correction', async () => {
  const { driver, guardian, manifest } = await createTripScenario(server);
  const start = await sendEvent(driver, manifest, { kind: 'start_manifest' });

  await sendUndo(driver, start);

  assert.deepEqual(await listAlertBodies(guardian, 'undo_event'), [
    "Maya Chen's trip was started by mistake. Corrected at 07:30.",
  ]);
});

test("a driver's rejected event alerts only dispatch, once however often it is sent", async () => {
  const trip = await createStartedTrip(server);
  const { id } = await sendStopEvent(trip.driver, 'check_out', trip.dropoff);

  await sendStopEvent(trip.driver, 'check_out', trip.dropoff, { id });

  const counts = await countAlertsByRole(trip, 'event_rejected');
  assert.deepEqual(counts, { guardian: 0, dispatch: 1, driver: 0 });
});

test("a guardian's rejected event does not alert dispatch", async () => {
  const { admin, driver, guardian, pickup } = await createStartedTrip(server);
  await sendStopEvent(driver, 'check_in', pickup);

  await sendStopEvent(guardian, 'cancel_stop', pickup);

  assert.deepEqual(await listAlerts(admin, 'event_rejected'), []);
});

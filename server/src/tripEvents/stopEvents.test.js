import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  createTripScenario,
  findStop,
  listAlerts,
  sendEvent,
  sendEvents,
} from '@ridebell/dev/fixtures/index.js';
import { getInstant, setUpTestServer } from '../../test/testServer.js';
import {
  createStartedTrip,
  fetchManifest,
  listEventLog,
  sendStopEvent,
} from '../../test/tripRuns.js';

const server = setUpTestServer();

/** Sends steps such as 'arrive pickup' for the first rider, and returns the last result. */
async function sendSteps(trip, steps) {
  const events = steps
    .map((step) => step.split(' '))
    .map(([kind, stopType]) => ({ kind, stopId: trip[stopType].id }));
  return (await sendEvents(trip.driver, trip.manifest, events)).results.at(-1);
}

const TRANSITIONS = [
  { steps: ['arrive pickup'], states: ['arrived', 'pending'] },
  { steps: ['arrive pickup', 'check_in pickup'], states: ['onboard', 'pending'] },
  { steps: ['check_in pickup'], states: ['onboard', 'pending'] },
  { steps: ['check_in pickup', 'arrive dropoff'], states: ['onboard', 'arrived'] },
  { steps: ['check_in pickup', 'check_out pickup'], states: ['done', 'done'] },
  { steps: ['check_in pickup', 'arrive dropoff', 'check_out dropoff'], states: ['done', 'done'] },
  { steps: ['check_in pickup', 'check_out dropoff'], states: ['done', 'done'] },
  { steps: ['no_show pickup'], states: ['no_show', 'cancelled'] },
  { steps: ['arrive pickup', 'no_show pickup'], states: ['no_show', 'cancelled'] },
  { steps: ['cancel_stop pickup'], states: ['cancelled', 'cancelled'] },
];

for (const { steps, states } of TRANSITIONS) {
  test(`${steps.join(', ')} stores the pickup as ${states[0]} and the dropoff as ${states[1]}`, async () => {
    const trip = await createStartedTrip(server, { riderCount: 1 });

    await sendSteps(trip, steps);

    const { stops } = await fetchManifest(trip);
    assert.deepEqual(
      stops.map((stop) => stop.state),
      states,
    );
  });
}

const INVALID_SEQUENCES = [
  ['arrive dropoff'],
  ['check_out pickup'],
  ['check_out dropoff'],
  ['arrive pickup', 'cancel_stop pickup'],
  ['check_in pickup', 'no_show pickup'],
  ['check_in pickup', 'cancel_stop dropoff'],
  ['no_show pickup', 'check_in pickup'],
];

for (const steps of INVALID_SEQUENCES) {
  test(`rejects the last event of ${steps.join(', ')}`, async () => {
    const trip = await createStartedTrip(server);

    const result = await sendSteps(trip, steps);

    assert.equal(result.status, 'rejected');
  });
}

test('a check-in on a pending pickup logs an arrival with the same time before it', async () => {
  const { driver, admin, manifest, pickup } = await createStartedTrip(server);
  const at = getInstant('07:31');

  await sendStopEvent(driver, 'check_in', pickup, { at });

  const stopEvents = (await listEventLog(admin, manifest)).slice(1);
  assert.deepEqual(
    stopEvents.map((event) => [event.kind, event.at]),
    [
      ['arrive', at],
      ['check_in', at],
    ],
  );
});

test('stops can be served out of order', async () => {
  const { driver, manifest, riders } = await createStartedTrip(server);

  const result = await sendStopEvent(driver, 'check_in', findStop(manifest, riders[1], 'pickup'));

  assert.equal(result.status, 'applied');
});

test('the event that finishes the last stop completes the manifest', async () => {
  const trip = await createStartedTrip(server, { riderCount: 1 });

  await sendSteps(trip, ['check_in pickup', 'check_out dropoff']);

  assert.equal((await fetchManifest(trip)).status, 'completed');
});

test('an unstarted manifest stays scheduled when its last ride is cancelled', async () => {
  const { admin, pickup } = await createTripScenario(server, { riderCount: 1 });

  const { manifest } = await sendStopEvent(admin, 'cancel_stop', pickup);

  assert.equal(manifest.status, 'scheduled');
});

test('rejects a check-in before Start', async () => {
  const { driver, pickup } = await createTripScenario(server);

  const result = await sendStopEvent(driver, 'check_in', pickup);

  assert.equal(result.message, 'Start the trip first.');
});

test('rejects a Start more than 12 hours before the first stop', async () => {
  const { driver, manifest } = await createTripScenario(server, { leadMinutes: 12 * 60 + 1 });

  const result = await sendEvent(driver, manifest, { kind: 'start_manifest' });

  assert.equal(result.code, 'start_too_early');
});

test('accepts a Start after the last scheduled stop', async () => {
  const { driver, manifest } = await createTripScenario(server, { leadMinutes: -180 });

  const result = await sendEvent(driver, manifest, { kind: 'start_manifest' });

  assert.equal(result.manifest.status, 'in_progress');
});

test('replaces an `at` more than 5 minutes in the future with the time of receipt', async () => {
  const { driver, pickup } = await createStartedTrip(server);

  const { manifest } = await sendStopEvent(driver, 'arrive', pickup, { at: getInstant('07:36') });

  assert.equal(manifest.stops[0].arrivedAt, getInstant('07:30'));
});

test('stores an `at` with a UTC offset as the same instant', async () => {
  const { driver, pickup } = await createStartedTrip(server);

  const { manifest } = await sendStopEvent(driver, 'arrive', pickup, {
    at: '2027-01-12T07:35:00-05:00',
  });

  assert.equal(manifest.stops[0].arrivedAt, getInstant('07:35'));
});

test('a resent event is a duplicate and sends no second alert', async () => {
  const { driver, guardian, pickup } = await createStartedTrip(server);
  const { id } = await sendStopEvent(driver, 'check_in', pickup);

  const result = await sendStopEvent(driver, 'check_in', pickup, { id });

  assert.equal(result.status, 'duplicate');
  assert.equal((await listAlerts(guardian, 'check_in')).length, 1);
});

test('one of several concurrent sends of an event is applied', async () => {
  const { driver, pickup } = await createStartedTrip(server);
  const id = randomUUID();

  const results = await Promise.all(
    Array.from({ length: 3 }, () => sendStopEvent(driver, 'check_in', pickup, { id })),
  );

  const statuses = results.map((result) => result.status).sort();
  assert.deepEqual(statuses, ['applied', 'duplicate', 'duplicate']);
});

test('an event repeated within one request is applied once', async () => {
  const { driver, manifest, pickup } = await createStartedTrip(server);
  const event = { id: randomUUID(), kind: 'arrive', stopId: pickup.id };

  const { results } = await sendEvents(driver, manifest, [event, event]);

  assert.deepEqual(results, [
    { id: event.id, status: 'applied' },
    { id: event.id, status: 'duplicate' },
  ]);
});

test('concurrent events for different riders are all stored', async () => {
  const trip = await createStartedTrip(server, { riderCount: 4 });
  const pickups = trip.manifest.stops.filter((stop) => stop.type === 'pickup');

  await Promise.all(pickups.map((pickup) => sendStopEvent(trip.driver, 'check_in', pickup)));

  assert.equal((await fetchManifest(trip)).onboardCount, 4);
});

test('a transition that dispatch already recorded is a duplicate', async () => {
  const { driver, admin, pickup } = await createStartedTrip(server);
  await sendStopEvent(admin, 'check_in', pickup);

  const result = await sendStopEvent(driver, 'check_in', pickup);

  assert.equal(result.status, 'duplicate');
});

test('a rejected event is rejected again when it is resent after it became valid', async () => {
  const { driver, pickup, dropoff } = await createStartedTrip(server);
  const { id, message } = await sendStopEvent(driver, 'check_out', dropoff);
  await sendStopEvent(driver, 'check_in', pickup);

  const result = await sendStopEvent(driver, 'check_out', dropoff, { id });

  assert.deepEqual([result.status, result.message], ['rejected', message]);
});

test('a rejected first event does not block the later ones', async () => {
  const { driver, manifest, pickup, dropoff } = await createStartedTrip(server);

  const { results } = await sendEvents(driver, manifest, [
    { kind: 'check_out', stopId: dropoff.id },
    { kind: 'check_in', stopId: pickup.id },
  ]);

  assert.deepEqual(
    results.map((result) => result.status),
    ['rejected', 'applied'],
  );
});

for (const kind of ['check_in', 'undo_event', 'group_status']) {
  test(`rejects a ${kind} event that lacks the field of its kind`, async () => {
    const { driver, manifest } = await createStartedTrip(server);

    const result = await sendEvent(driver, manifest, { kind });

    assert.equal(result.status, 'rejected');
  });
}

test('refuses a request with more than 500 events, naming the limit', async () => {
  const { driver, manifest } = await createStartedTrip(server);
  const events = Array.from({ length: 501 }, () => ({ kind: 'start_manifest' }));

  await assert.rejects(sendEvents(driver, manifest, events), /returned 4\d\d.*at most 500 events/);
});

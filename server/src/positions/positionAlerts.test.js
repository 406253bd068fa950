import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addGuardian,
  createTripScenario,
  findStop,
  listAlerts,
  sendEvent,
} from '@ridebell/dev/fixtures/index.js';
import { getInstant, setUpTestServer } from '../../test/testServer.js';
import {
  buildPosition,
  countAlertsByRole,
  createStartedTrip,
  editManifest,
  listAlertBodies,
  postPositions,
  sendStopEvent,
} from '../../test/tripRuns.js';

const server = setUpTestServer();

/** Moves the clock to `localTime`, and reports the vehicle `etaMinutes` from the first pickup. */
function reportEta({ driver, pickup }, localTime, etaMinutes) {
  server.clock.setInstant(getInstant(localTime));
  return postPositions(driver, [buildPosition(server, pickup, etaMinutes)]);
}

async function countApproachAlerts(account) {
  return (await listAlerts(account, 'vehicle_approaching')).length;
}

test('an ETA of 5 minutes alerts only linked users, with the expected and scheduled times', async () => {
  const trip = await createStartedTrip(server);

  await reportEta(trip, '07:44', 5);

  const [{ title, body }] = await listAlerts(trip.guardian, 'vehicle_approaching');
  assert.equal(title, 'Bus 4 is about 5 min away');
  assert.equal(
    body,
    "Maya Chen's pickup at 14 Alder St is expected at about 07:49 (scheduled for 07:50).",
  );
  const counts = await countAlertsByRole(trip, 'vehicle_approaching');
  assert.deepEqual(counts, { guardian: 1, dispatch: 0, driver: 0 });
});

const THRESHOLD_CASES = [
  { thresholdMinutes: 5, etaMinutes: 5.1, expectedCount: 0 },
  { thresholdMinutes: 2, etaMinutes: 3, expectedCount: 0 },
  { thresholdMinutes: 10, etaMinutes: 9, expectedCount: 1 },
];

for (const { thresholdMinutes, etaMinutes, expectedCount } of THRESHOLD_CASES) {
  test(`a threshold of ${thresholdMinutes} min set during the trip gives ${expectedCount} alerts at an ETA of ${etaMinutes} min`, async () => {
    const trip = await createStartedTrip(server);
    await reportEta(trip, '07:35', 15);
    await trip.guardian.api.patch('/me/alert-settings', {
      approachThresholdMinutes: thresholdMinutes,
    });

    await reportEta(trip, '07:42', etaMinutes);

    assert.equal(await countApproachAlerts(trip.guardian), expectedCount);
  });
}

test('an ETA that crosses the threshold twice alerts once', async () => {
  const trip = await createStartedTrip(server);
  await reportEta(trip, '07:43', 4.8);
  await reportEta(trip, '07:44', 5.5);

  await reportEta(trip, '07:45', 4);

  assert.equal(await countApproachAlerts(trip.guardian), 1);
});

test('an older position inside the threshold sends no alert after a newer one outside it', async () => {
  const trip = await createStartedTrip(server);
  const olderPosition = buildPosition(server, trip.pickup, 4);
  await reportEta(trip, '07:31', 6);

  await postPositions(trip.driver, [olderPosition]);

  assert.equal(await countApproachAlerts(trip.guardian), 0);
});

test('a position that arrives more than a minute late sends no alert', async () => {
  const { driver, guardian, pickup } = await createStartedTrip(server);
  const position = buildPosition(server, pickup, 1);
  server.clock.advanceSeconds(61);

  await postPositions(driver, [position]);

  assert.equal(await countApproachAlerts(guardian), 0);
});

test('a vehicle that passes a home on its way to an earlier stop sends no alert', async () => {
  const trip = await createTripScenario(server);
  const { driver, guardian, manifest, riders } = trip;
  const otherPickup = findStop(manifest, riders[1], 'pickup');
  const distantFields = {
    scheduledAt: getInstant('07:40'),
    place: { ...otherPickup.place, lat: 42.32 },
  };
  const stops = manifest.stops.map((stop) =>
    stop === otherPickup ? { ...stop, ...distantFields } : stop,
  );
  await editManifest(trip, { stops });
  await sendEvent(driver, manifest, { kind: 'start_manifest' });

  await reportEta(trip, '07:34', 0);

  assert.equal(await countApproachAlerts(guardian), 0);
});

test('each earlier open place adds 30 seconds to the approach time', async () => {
  const trip = await createStartedTrip(server);
  const secondGuardian = await addGuardian(trip.provider, [trip.riders[1]]);

  // The leg between the two pickups takes 56 s, so the second ETA is 4 min 56 s.
  await reportEta(trip, '07:46', 4);

  assert.equal(await countApproachAlerts(secondGuardian), 0);
});

test('a vehicle parked near a stop more than 20 minutes before its time sends no alert', async () => {
  const { driver, guardian, pickup } = await createStartedTrip(server, { leadMinutes: 21 });

  await postPositions(driver, [{ ...buildPosition(server, pickup, 0.5), speed: 0 }]);

  assert.equal(await countApproachAlerts(guardian), 0);
});

for (const kind of ['arrive', 'cancel_stop']) {
  test(`a nearby vehicle sends no alert after ${kind}`, async () => {
    const trip = await createStartedTrip(server);
    await reportEta(trip, '07:35', 15);
    await sendStopEvent(trip.driver, kind, trip.pickup);

    await reportEta(trip, '07:49', 0);

    assert.equal(await countApproachAlerts(trip.guardian), 0);
  });
}

test('the dropoff of a rider on board has its own approach alert', async () => {
  const trip = await createStartedTrip(server, { riderCount: 1 });
  await reportEta(trip, '07:46', 4);
  await sendStopEvent(trip.driver, 'check_in', trip.pickup);
  server.clock.setInstant(getInstant('08:16'));

  await postPositions(trip.driver, [buildPosition(server, trip.dropoff, 4)]);

  const [alert] = await listAlerts(trip.guardian, 'vehicle_approaching');
  assert.match(alert.body, /^Maya Chen's drop-off at Lincoln Elementary/);
});

test("a group's approach alert names only the recipient's rider", async () => {
  const trip = await createStartedTrip(server, { kind: 'group' });

  await reportEta(trip, '07:45', 4);

  const [alert] = await listAlerts(trip.guardian, 'vehicle_approaching');
  assert.match(alert.body, /^Maya Chen's pickup at Lincoln Elementary/);
});

test('an ETA 10 minutes late alerts with the expected and scheduled times', async () => {
  const trip = await createStartedTrip(server);

  await reportEta(trip, '07:45', 15);

  const [{ title, body }] = await listAlerts(trip.guardian, 'stop_delayed');
  assert.equal(title, 'Bus 4 is about 10 min late');
  assert.equal(body, "Maya Chen's pickup is now expected at about 08:00 instead of 07:50.");
});

test('an ETA 9 minutes late sends no delay alert', async () => {
  const trip = await createStartedTrip(server);

  await reportEta(trip, '07:45', 14);

  assert.deepEqual(await listAlerts(trip.guardian, 'stop_delayed'), []);
});

test('a growing delay alerts linked users again per further 15 minutes', async () => {
  const trip = await createStartedTrip(server);
  await reportEta(trip, '07:45', 15);
  await reportEta(trip, '07:59', 15);

  await reportEta(trip, '08:00', 15);

  const titles = (await listAlerts(trip.guardian, 'stop_delayed')).map((alert) => alert.title);
  assert.deepEqual(titles, ['Bus 4 is about 25 min late', 'Bus 4 is about 10 min late']);
});

test('a growing delay at several stops alerts dispatch once', async () => {
  const trip = await createStartedTrip(server);
  await reportEta(trip, '07:45', 25);

  await reportEta(trip, '07:46', 45);

  assert.deepEqual(await listAlertBodies(trip.admin, 'stop_delayed'), [
    'A pickup on Route 4 AM is now expected at about 08:10 instead of 07:50.',
  ]);
});

test('sends no delay alert more than 2 hours after the scheduled time', async () => {
  const trip = await createStartedTrip(server);

  await reportEta(trip, '09:51', 15);

  assert.deepEqual(await listAlerts(trip.guardian, 'stop_delayed'), []);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addVehicle,
  buildHomePlace,
  createTripScenario,
  findStop,
  listAlerts,
  registerPushToken,
} from '@ridebell/dev/fixtures/index.js';
import { shiftStops } from '@ridebell/domain';
import { getInstant, setUpTestServer, TODAY } from '../../test/testServer.js';
import {
  addReturnSchedule,
  createStartedTrip,
  editManifest,
  linkSibling,
  listAlertBodies,
  listPushedKinds,
  replaceDriver,
  sendStopEvent,
} from '../../test/tripRuns.js';

const server = setUpTestServer();

/** Lists the bodies of the `trip_changed` alerts after the one that booked the trip. */
async function listChangeBodies(account) {
  return (await listAlertBodies(account, 'trip_changed')).slice(1);
}

function editStop(trip, editedStop, fields) {
  const stops = trip.manifest.stops.map((stop) =>
    stop === editedStop ? { ...stop, ...fields } : stop,
  );
  return editManifest(trip, { stops });
}

async function substituteVehicle({ provider, admin, vehicle }, endDate = TODAY) {
  const substitute = await addVehicle(provider, { label: 'Bus 9', plate: 'SB 9' });
  await admin.api.post(`${provider.path}/manifests/substitute`, {
    resourceType: 'vehicle',
    originalId: vehicle.id,
    substituteId: substitute.id,
    startDate: TODAY,
    endDate,
  });
}

test('a booking tells the guardian the time, place and vehicle', async () => {
  const { guardian } = await createTripScenario(server);

  const [{ title, body }] = await listAlerts(guardian, 'trip_changed');

  assert.equal(title, 'Trip booked for Maya');
  assert.equal(
    body,
    "Maya Chen's pickup at 07:50 from 14 Alder St is booked with Bus 4 on Tue 12 Jan.",
  );
});

test('a booking tells the driver', async () => {
  const { driver } = await createTripScenario(server);

  assert.deepEqual(await listAlertBodies(driver, 'trip_changed'), [
    'You drive Route 4 AM at 07:50 in Bus 4 on Tue 12 Jan.',
  ]);
});

const CHANGE_CASES = [
  {
    description: 'a new time',
    changeTrip: (trip) => editStop(trip, trip.pickup, { scheduledAt: getInstant('07:40') }),
    body: "Maya Chen's pickup moved from 07:50 to 07:40 on Tue 12 Jan.",
  },
  {
    description: 'a new date',
    changeTrip: (trip) =>
      editManifest(trip, { date: '2027-01-13', stops: shiftStops(trip.manifest.stops, 24 * 60) }),
    body: "Maya Chen's pickup moved from 07:50 on Tue 12 Jan to 07:50 on Wed 13 Jan. Maya Chen's drop-off moved from 08:25 on Tue 12 Jan to 08:25 on Wed 13 Jan.",
  },
  {
    description: 'a new place',
    changeTrip: (trip) => editStop(trip, trip.pickup, { place: buildHomePlace(4) }),
    body: "Maya Chen's pickup moved from 14 Alder St to 42 Elm Rd on Tue 12 Jan.",
  },
  {
    description: 'a new driver',
    changeTrip: replaceDriver,
    body: "Maya Chen's driver is Pat Kim instead of Sam Ortiz on Tue 12 Jan.",
  },
  {
    description: 'a substitute vehicle',
    changeTrip: substituteVehicle,
    body: "Maya Chen's trip uses Bus 9 instead of Bus 4 on Tue 12 Jan.",
  },
  {
    description: 'a removed dropoff',
    changeTrip: (trip) =>
      editManifest(trip, { stops: trip.manifest.stops.filter((stop) => stop !== trip.dropoff) }),
    body: 'Maya Chen no longer has a drop-off at 08:25 on Tue 12 Jan.',
  },
  {
    description: 'a return to draft',
    changeTrip: (trip) => editManifest(trip, { status: 'draft' }),
    body: 'Maya Chen no longer has a pickup at 07:50 on Tue 12 Jan.',
  },
];

for (const { description, changeTrip, body } of CHANGE_CASES) {
  test(`${description} sends the guardian one pushed alert that says what changed`, async () => {
    const trip = await createTripScenario(server);
    await registerPushToken(trip.guardian);

    await changeTrip(trip);

    assert.deepEqual(await listChangeBodies(trip.guardian), [body]);
    assert.deepEqual(await listPushedKinds(trip.guardian), ['trip_changed']);
  });
}

test('a time change under 5 minutes is listed without a push', async () => {
  const trip = await createTripScenario(server);
  await registerPushToken(trip.guardian);

  await editStop(trip, trip.pickup, { scheduledAt: getInstant('07:54') });

  assert.equal((await listChangeBodies(trip.guardian)).length, 1);
  assert.deepEqual(await listPushedKinds(trip.guardian), []);
});

test("a change to another rider's stop alerts the driver and not the guardian", async () => {
  const trip = await createTripScenario(server);
  const otherPickup = findStop(trip.manifest, trip.riders[1], 'pickup');

  await editStop(trip, otherPickup, { scheduledAt: getInstant('08:05') });

  assert.deepEqual(await listChangeBodies(trip.driver), [
    'Route 4 AM has 1 stop change on Tue 12 Jan.',
  ]);
  assert.deepEqual(await listChangeBodies(trip.guardian), []);
});

test('a reassignment tells the former and the new driver', async () => {
  const trip = await createTripScenario(server);

  const newDriver = await replaceDriver(trip);

  assert.deepEqual(await listChangeBodies(trip.driver), [
    'Pat Kim drives Route 4 AM at 07:50 instead of you on Tue 12 Jan.',
  ]);
  assert.equal((await listAlerts(newDriver, 'trip_changed')).length, 1);
});

test('a substitution for several dates and siblings is one alert', async () => {
  const trip = await createTripScenario(server);
  await linkSibling(trip);
  await addReturnSchedule(trip, '2027-01-15');

  await substituteVehicle(trip, '2027-01-15');

  assert.deepEqual((await listChangeBodies(trip.guardian)).slice(1), [
    "Maya Chen's trip uses Bus 9 instead of Bus 4 on 4 dates from Tue 12 Jan to Fri 15 Jan. Jonah Reyes's trip uses Bus 9 instead of Bus 4 on Tue 12 Jan.",
  ]);
});

test('a new schedule is one alert for all of its dates', async () => {
  const trip = await createTripScenario(server);

  await addReturnSchedule(trip, '2027-01-29');

  assert.deepEqual(await listChangeBodies(trip.guardian), [
    "Maya Chen's pickup at 15:00 from Lincoln Elementary is booked with Bus 4 on 14 dates from Tue 12 Jan to Fri 29 Jan.",
  ]);
});

test("a pickup after midnight is announced with its own date, not the manifest's", async () => {
  server.clock.setInstant(getInstant('23:38'));
  const trip = await createTripScenario(server);
  await linkSibling(trip);
  const siblingPickup = findStop(trip.manifest, trip.riders[1], 'pickup');

  await editStop(trip, siblingPickup, { scheduledAt: getInstant('00:15', '2027-01-13') });

  assert.deepEqual(await listChangeBodies(trip.guardian), [
    "Jonah Reyes's pickup moved from 00:03 to 00:15 on Wed 13 Jan.",
  ]);
});

test('a substitute vehicle during a trip alerts the guardian of a rider on board', async () => {
  const trip = await createStartedTrip(server);
  await sendStopEvent(trip.driver, 'check_in', trip.pickup);

  await substituteVehicle(trip);

  assert.equal((await listChangeBodies(trip.guardian)).length, 1);
});

test('a substitute vehicle does not alert the guardian of a rider who was dropped off', async () => {
  const trip = await createStartedTrip(server);
  await sendStopEvent(trip.driver, 'check_in', trip.pickup);
  await sendStopEvent(trip.driver, 'check_out', trip.dropoff);

  await substituteVehicle(trip);

  assert.deepEqual(await listChangeBodies(trip.guardian), []);
});

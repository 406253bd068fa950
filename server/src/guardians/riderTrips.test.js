import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addGuardian,
  createTripScenario,
  requestLink,
  sendEvent,
} from '@ridebell/dev/fixtures/index.js';
import { getInstant, setUpTestServer, TODAY } from '../../test/testServer.js';
import {
  addReturnSchedule,
  createStartedTrip,
  sendStopEvent,
  sendUndo,
} from '../../test/tripRuns.js';
import { setSubscriptionState } from '../organizations/subscription.js';

const server = setUpTestServer();

async function listRiderCards(account) {
  return (await account.api.get('/me/riders')).items;
}

function fetchTripPage({ guardian, riders }, query) {
  return guardian.api.get(`/riders/${riders[0].id}/trips?${new URLSearchParams(query)}`);
}

function listPickupTimes({ items }) {
  return items.map((trip) => trip.pickupAt);
}

test("a rider card has the next trip with its time, driver, vehicle and the rider's stops", async () => {
  const { guardian, pickup, dropoff } = await createTripScenario(server);

  const [{ name, nextTrip, latestEvent }] = await listRiderCards(guardian);

  assert.deepEqual(
    [name, nextTrip.pickupAt, nextTrip.driverName, nextTrip.vehicleLabel, latestEvent],
    ['Maya Chen', getInstant('07:50'), 'Sam Ortiz', 'Bus 4', null],
  );
  assert.deepEqual(
    nextTrip.stops.map((stop) => stop.id),
    [pickup.id, dropoff.id],
  );
});

test('a guardian whose link is pending has no rider card', async () => {
  const { provider } = await createTripScenario(server);

  assert.deepEqual(await listRiderCards(await requestLink(provider)), []);
});

test('after a check-out, the card shows it and the following trip', async () => {
  const trip = await createStartedTrip(server);
  await addReturnSchedule(trip, TODAY);
  await sendStopEvent(trip.driver, 'check_in', trip.pickup);
  await sendStopEvent(trip.driver, 'check_out', trip.dropoff);

  const [{ nextTrip, latestEvent }] = await listRiderCards(trip.guardian);

  assert.deepEqual([latestEvent.kind, nextTrip.pickupAt], ['check_out', getInstant('15:00')]);
});

test('an undone event is not the latest event', async () => {
  const { driver, guardian, pickup } = await createStartedTrip(server);
  await sendStopEvent(driver, 'arrive', pickup);
  await sendUndo(driver, await sendStopEvent(driver, 'no_show', pickup));

  assert.equal((await listRiderCards(guardian))[0].latestEvent.kind, 'arrive');
});

test("a group's status is the latest event of a rider on its list", async () => {
  const { driver, guardian, manifest } = await createStartedTrip(server, { kind: 'group' });
  await sendEvent(driver, manifest, { kind: 'group_status', groupStatus: 'delayed' });

  const [{ nextTrip, latestEvent }] = await listRiderCards(guardian);

  assert.deepEqual([nextTrip.name, latestEvent.groupStatus], ['Museum trip', 'delayed']);
});

test('during a long absence, the card has the first cancelled trip and the first one after it', async () => {
  const trip = await createTripScenario(server);
  await addReturnSchedule(trip, '2027-01-29');
  await trip.guardian.api.post(`/riders/${trip.riders[0].id}/absences`, {
    startDate: TODAY,
    endDate: '2027-01-22',
  });

  const [{ nextTrip, cancelledTrip }] = await listRiderCards(trip.guardian);

  assert.deepEqual([cancelledTrip.date, nextTrip.date], [TODAY, '2027-01-25']);
});

test('a trip in progress stays on the card after midnight', async () => {
  server.clock.setInstant(getInstant('23:20'));
  const { guardian, manifest } = await createStartedTrip(server);
  server.clock.setInstant(getInstant('00:30', '2027-01-13'));

  assert.equal((await listRiderCards(guardian))[0].nextTrip.manifestId, manifest.id);
});

test('a cancelled trip stays on the card while the rider is on board', async () => {
  const { admin, driver, guardian, manifest, pickup } = await createStartedTrip(server);
  await sendStopEvent(driver, 'check_in', pickup);
  await sendEvent(admin, manifest, { kind: 'cancel_manifest' });

  assert.equal((await listRiderCards(guardian))[0].nextTrip.stops[0].state, 'onboard');
});

test('an overdue manifest does not hide the next trip', async () => {
  const trip = await createStartedTrip(server);
  await addReturnSchedule(trip, TODAY);
  server.clock.setInstant(getInstant('14:00'));

  assert.equal((await listRiderCards(trip.guardian))[0].nextTrip.pickupAt, getInstant('15:00'));
});

test("an ended subscription empties only that provider's card", async () => {
  const { provider, guardian } = await createTripScenario(server);
  const otherTrip = await createTripScenario(server);
  await addGuardian(otherTrip.provider, [otherTrip.riders[1]], { account: guardian });
  await setSubscriptionState(server.database, provider.organization.id, 'ended');

  const cards = await listRiderCards(guardian);

  assert.deepEqual(
    cards.map((card) => [card.name, card.isServiceAvailable, Boolean(card.nextTrip)]),
    [
      ['Jonah Reyes', true, true],
      ['Maya Chen', false, false],
    ],
  );
});

test('a past_due subscription keeps serving trips', async () => {
  const trip = await createTripScenario(server);
  await setSubscriptionState(server.database, trip.provider.organization.id, 'past_due');

  assert.equal((await fetchTripPage(trip)).items.length, 1);
});

test('returns 403 for trips when the subscription has ended', async () => {
  const trip = await createTripScenario(server);
  await setSubscriptionState(server.database, trip.provider.organization.id, 'ended');

  await assert.rejects(fetchTripPage(trip), /returned 403.*Service unavailable from provider/);
});

test("returns 404 for the trips of another family's rider", async () => {
  const { guardian, riders } = await createTripScenario(server);

  await assert.rejects(guardian.api.get(`/riders/${riders[1].id}/trips`), /returned 404/);
});

test('upcoming trips continue from the cursor, soonest first', async () => {
  const trip = await createTripScenario(server);
  await addReturnSchedule(trip, '2027-01-13');
  const { nextCursor } = await fetchTripPage(trip, { limit: 1 });

  const page = await fetchTripPage(trip, { cursor: nextCursor });

  assert.deepEqual(listPickupTimes(page), [getInstant('15:00'), getInstant('15:00', '2027-01-13')]);
});

test('past trips are listed latest first, including one that never started', async () => {
  const trip = await createStartedTrip(server);
  await addReturnSchedule(trip, '2027-01-13');
  await sendStopEvent(trip.driver, 'no_show', trip.pickup);
  server.clock.setInstant(getInstant('20:00'));

  const page = await fetchTripPage(trip, { period: 'past' });

  assert.deepEqual(listPickupTimes(page), [getInstant('15:00'), getInstant('07:50')]);
});

test('past trips continue from an individual trip to a group trip', async () => {
  const trip = await createTripScenario(server, { kind: 'group' });
  await addReturnSchedule(trip, '2027-01-13');
  server.clock.setInstant(getInstant('20:00', '2027-01-13'));
  const { nextCursor } = await fetchTripPage(trip, { period: 'past', limit: 1 });

  const page = await fetchTripPage(trip, { period: 'past', cursor: nextCursor });

  assert.deepEqual(listPickupTimes(page), [getInstant('15:00'), getInstant('07:50')]);
});

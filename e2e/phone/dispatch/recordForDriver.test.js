import {
  addDriver,
  createTripScenario,
  getInstantFromNow,
  sendEvent,
  sendEvents,
} from '@ridebell/dev/fixtures/index.js';
import { getLocalTime } from '@ridebell/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { chooseTime, enterText, expectText, openTab, pressControl } from '../support/actions.js';
import { openManifestDetail, pressStop } from '../support/dispatchApp.js';
import { createDriverAdapters, fetchManifest, listLoggedEvents } from '../support/driverApp.js';
import { setUpPhoneServer } from '../support/phoneApp.js';

const server = setUpPhoneServer();

async function openScenario(options) {
  const scenario = await createTripScenario(server, options);
  return { ...scenario, app: await openManifestDetail(scenario) };
}

async function checkInEveryRider({ driver, manifest }) {
  const pickups = manifest.stops.filter((stop) => stop.type === 'pickup');
  const events = pickups.map((stop) => ({ kind: 'check_in', stopId: stop.id }));
  await sendEvents(driver, manifest, events);
  await expectText('2 riders · 2 on board');
}

async function enterEventTime(instant) {
  await pressControl('Time it happened');
  await chooseTime(getLocalTime(instant, server.timeZone));
}

async function chooseAndConfirm(label) {
  await pressControl(label);
  await expectText('Keep as is');
  await pressControl(label);
}

async function listStopStates(scenario) {
  return (await fetchManifest(scenario)).stops.map((stop) => stop.state);
}

test('the banner of a manifest that has not started records its Start', async () => {
  const scenario = await openScenario({ leadMinutes: -5 });
  await pressControl('Record Start');

  await pressControl('Record');

  await expectText('Start recorded');
  expect(await fetchManifest(scenario)).toMatchObject({ status: 'in_progress' });
});

test('a check-in is recorded with the time that it happened', async () => {
  const scenario = await openScenario({ isStarted: true });
  const at = getInstantFromNow(server, -12);
  await pressStop('Maya Chen');
  await pressControl('Check-in');
  await enterEventTime(at);

  await pressControl('Record');

  await expectText('Check-in recorded');
  const events = await listLoggedEvents(scenario);
  expect(events.at(-1)).toMatchObject({ kind: 'check_in', at, byRole: 'admin' });
});

test('a time in the future is refused', async () => {
  await openScenario({ isStarted: true });
  await pressStop('Maya Chen');
  await pressControl('Check-in');
  await enterEventTime(getInstantFromNow(server, 30));

  await pressControl('Record');

  await expectText(/^\d\d:\d\d is in the future\.$/);
});

test('a check-in retried after a lost response is logged once', async () => {
  const scenario = await openScenario({ isStarted: true });
  scenario.app.dropNextResponse(/^POST \S+\/events/);
  await pressStop('Maya Chen');
  await pressControl('Check-in');
  await pressControl('Record');

  await pressControl('Retry');

  await expectText('Check-in recorded');
  const kinds = (await listLoggedEvents(scenario)).map((event) => event.kind);
  expect(kinds).toEqual(['start_manifest', 'arrive', 'check_in']);
});

test('a no-show is refused when the driver checks the rider in meanwhile', async () => {
  const scenario = await openScenario({ isStarted: true });
  await pressStop('Maya Chen');
  await pressControl('No-show');
  const { driver, manifest, pickup } = scenario;
  await sendEvent(driver, manifest, { kind: 'check_in', stopId: pickup.id });

  await pressControl('Record');

  await expectText('Maya Chen is already on board.');
});

test('a shared place checks out all of its riders after a caution', async () => {
  const scenario = await openScenario({ isStarted: true });
  await checkInEveryRider(scenario);
  await pressStop('Lincoln Elementary', 'Drop-off');
  await pressControl('Check-out (2)');
  await expectText('This completes the trip');

  await pressControl('Record');

  await expectText('Completed');
  expect(await listStopStates(scenario)).toEqual(['done', 'done', 'done', 'done']);
});

test('the banner of a cancelled manifest checks out its riders', async () => {
  const scenario = await openScenario({ isStarted: true });
  await checkInEveryRider(scenario);
  await sendEvent(scenario.admin, scenario.manifest, { kind: 'cancel_manifest' });
  await pressControl('Check out');

  await pressControl('Record');

  await expectText('Check-out recorded');
  expect(await fetchManifest(scenario)).toMatchObject({ status: 'cancelled', onboardCount: 0 });
});

test('Undo returns a checked-in rider to pending', async () => {
  const scenario = await openScenario({ isStarted: true });
  await checkInEveryRider(scenario);
  await pressStop('Maya Chen');

  await chooseAndConfirm('Undo Check-in');

  await expectText('Step undone');
  expect(await listStopStates(scenario)).toEqual(['pending', 'onboard', 'pending', 'pending']);
});

test('Cancel ride cancels the pickup and its dropoff before Start', async () => {
  const scenario = await openScenario();
  await pressStop('Maya Chen');

  await chooseAndConfirm('Cancel ride');

  await expectText('Ride cancelled');
  expect(await listStopStates(scenario)).toEqual(['cancelled', 'pending', 'cancelled', 'pending']);
});

test('a failed cancellation of a ride is shown', async () => {
  const { app } = await openScenario();
  await pressStop('Maya Chen');
  app.setOnline(false);

  await chooseAndConfirm('Cancel ride');

  await expectText(/^Can't reach Ridebell/);
});

test('a group status is recorded with its note', async () => {
  const scenario = await openScenario({ kind: 'group', isStarted: true });
  await pressControl('Set status');
  await pressControl('Delayed');
  await enterText('Note (optional)', 'Flat tire');

  await pressControl('Record');

  await expectText('Status recorded');
  expect(await fetchManifest(scenario)).toMatchObject({
    groupStatus: 'delayed',
    groupNote: 'Flat tire',
  });
});

test('the group status Other needs a note', async () => {
  await openScenario({ kind: 'group', isStarted: true });
  await pressControl('Set status');
  await pressControl('Other');

  await pressControl('Record');

  await expectText('Add a note that says what happened.');
});

describe('an admin who also drives the manifest', () => {
  async function chooseRole(label) {
    fireEvent.press(await screen.findByHintText(label));
  }

  async function switchFromDetailToRun() {
    await pressControl('Back');
    await openTab('Settings');
    await pressControl('Account');
    await chooseRole('Driver');
    await pressControl('Resume');
    await expectText('Navigate');
  }

  async function openOwnManifest() {
    const scenario = await createTripScenario(server, { isStarted: true });
    const { provider, admin, manifest } = scenario;
    const { record } = await addDriver(provider, { name: 'Dana Wells', account: admin });
    await admin.api.put(`/manifests/${manifest.id}/assignment`, { driverId: record.id });
    return openManifestDetail(scenario, { adapters: createDriverAdapters(server) });
  }

  test('sees a check-in from Manifest Detail in Run Manifest', async () => {
    await openOwnManifest();
    await pressStop('Maya Chen');
    await pressControl('Check-in');
    await pressControl('Record');
    await expectText('Check-in recorded');

    await switchFromDetailToRun();

    await expectText('1 on board');
  });

  test('sees a queued check-in in Manifest Detail only once it is sent', async () => {
    const app = await openOwnManifest();
    await switchFromDetailToRun();
    app.setOnline(false);
    await pressControl('Check-in');
    await expectText('Offline — 1 pending');
    await pressControl('Back');
    await openTab('Profile');
    await chooseRole('Admin');
    await expectText('1 on the road');
    await pressControl('Route 4 AM');
    await expectText('Event log');
    await expectText('0/4 stops done');

    app.setOnline(true);

    await expectText('1/4 stops done');
  });
});

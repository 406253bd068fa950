import {
  createTripScenario,
  listAlerts,
  sendEvent,
  waitUntil,
} from '@ridebell/dev/fixtures/index.js';
import { DAY_MS } from '@ridebell/domain';
import { expectNoText, expectText, openTab, pressControl } from '../support/actions.js';
import {
  fetchManifest,
  listLoggedEvents,
  openRunManifest,
  openToday,
  restartApp,
  waitForLoggedEvent,
} from '../support/driverApp.js';
import { launchApp, setUpPhoneServer } from '../support/phoneApp.js';

const server = setUpPhoneServer();

async function checkInOffline(options) {
  const scenario = await openRunManifest(server, options);
  scenario.app.setOnline(false);
  await pressControl('Check-in');
  await expectText('Offline — 1 pending');
  return scenario;
}

async function checkInCancelledRide(options) {
  const scenario = await checkInOffline(options);
  const { admin, app, manifest, pickup } = scenario;
  await sendEvent(admin, manifest, { kind: 'cancel_stop', stopId: pickup.id });
  app.setOnline(true);
  await expectText('Did Maya Chen get on?');
  return scenario;
}

test('a whole manifest runs from a cold start in airplane mode', async () => {
  const scenario = await openToday(server, { riderCount: 1 });
  scenario.app.setOnline(false);
  const app = await restartApp(server, scenario.app);

  for (const label of ['Start', 'Check-in', 'Check-out', 'Finish trip']) await pressControl(label);
  await expectText('Offline — 3 pending');
  app.setOnline(true);

  await waitForLoggedEvent(scenario, 'check_out');
  expect((await fetchManifest(scenario)).status).toBe('completed');
});

test('a manifest can be started offline on the morning after the last sync', async () => {
  const { driver } = await createTripScenario(server);
  const getRealTime = Date.now;
  const clockSpy = jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() - DAY_MS);
  const app = await launchApp(server, { account: driver });
  await expectText('Tomorrow').finally(() => clockSpy.mockRestore());
  app.setOnline(false);
  await restartApp(server, app);

  await pressControl('Start');
  await pressControl('Not now');

  await expectText('Offline — 1 pending');
});

test('queued events are still shown after an app restart', async () => {
  const { app } = await checkInOffline();

  await restartApp(server, app);

  await expectText('Offline — 1 pending');
  await expectText(/^1 on board/);
});

test('an action that storage refuses is reported and changes nothing', async () => {
  const { app } = await openRunManifest(server);
  app.adapters.keyValueStorage.setWriteError(new Error('database or disk is full'));

  await pressControl('Check-in');

  await expectText(/^That wasn't saved/);
  await expectText('0 on board');
});

test('signing out with pending events warns first', async () => {
  await checkInOffline();
  await pressControl('Back');
  await openTab('Profile');

  await pressControl('Sign out');

  await expectText('1 trip update not sent yet');
});

test('Yes restores a ride that was cancelled during an offline check-in, with the original time', async () => {
  const scenario = await checkInCancelledRide({ riderCount: 1 });
  const rejectedCheckIn = await waitForLoggedEvent(scenario, 'check_in');

  await pressControl('Yes, got on');

  await waitUntil(async () => (await fetchManifest(scenario)).onboardCount === 1);
  expect((await fetchManifest(scenario)).stops[0].checkInAt).toBe(rejectedCheckIn.at);
});

test('No leaves a ride cancelled that was cancelled during an offline check-in', async () => {
  const scenario = await checkInCancelledRide();

  await pressControl('No');

  await expectNoText('Did Maya Chen get on?');
  await scenario.app.services.eventQueue.flushEvents();
  expect((await listLoggedEvents(scenario)).at(-1)).toMatchObject({ status: 'rejected' });
});

test('an offline check-in applies and alerts after dispatch cancelled the whole manifest', async () => {
  const { admin, app, guardian, manifest } = await checkInOffline();
  await sendEvent(admin, manifest, { kind: 'cancel_manifest' });

  app.setOnline(true);

  await expectText('Cancelled with 1 rider on board');
  expect(await listAlerts(guardian, 'check_in')).toHaveLength(1);
});

test('a rejected event is shown with its reason', async () => {
  const { admin, app, manifest } = await openToday(server);
  app.setOnline(false);
  await pressControl('Start');
  await expectText('Offline — 1 pending');
  await sendEvent(admin, manifest, { kind: 'cancel_manifest' });

  app.setOnline(true);

  await expectText("1 step wasn't accepted");
  await expectText('This trip was cancelled.');
});

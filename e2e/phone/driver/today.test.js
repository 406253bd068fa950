import {
  addDriver,
  createProvider,
  createTripScenario,
  sendEvents,
  waitUntil,
} from '@ridebell/dev/fixtures/index.js';
import { expectText, pressControl } from '../support/actions.js';
import { openToday, waitForLoggedEvent } from '../support/driverApp.js';
import { createPhoneAdapters, launchApp, setUpPhoneServer } from '../support/phoneApp.js';

const server = setUpPhoneServer();

test('shows the empty state to a driver without manifests', async () => {
  const driver = await addDriver(await createProvider(server));

  await launchApp(server, { account: driver });

  await expectText('No trips scheduled today');
});

test("lists tomorrow's manifest, which can't be started yet", async () => {
  const { driver } = await createTripScenario(server, { leadMinutes: 24 * 60 });
  await launchApp(server, { account: driver });
  await expectText('Tomorrow');

  await pressControl('Route 4 AM');

  await expectText('A trip can start at most 12 hours before its first stop.');
});

test('Start explains the location permission, and shares once it is granted', async () => {
  const { app } = await openToday(server, { adapters: createPhoneAdapters(server) });

  await pressControl('Start');
  await pressControl('Continue');

  await waitUntil(app.adapters.location.isUpdating);
  await pressControl('Back');
  await expectText('Sharing your location until the trip ends');
});

test('Start works with the location permission denied, and links to Settings', async () => {
  const scenario = await openToday(server);
  const { location, links } = scenario.app.adapters;
  location.setPermission({ isGranted: false });

  await pressControl('Start');
  await pressControl('Settings');

  expect(await waitForLoggedEvent(scenario, 'start_manifest')).toMatchObject({ status: 'applied' });
  expect(links.openedUrls).toEqual(['app-settings:']);
});

test('a Start more than an hour early asks for confirmation', async () => {
  await openToday(server, { leadMinutes: 90 });

  await pressControl('Start');

  await expectText('Start this trip early?');
});

test('undoing Start schedules the manifest again and stops sharing', async () => {
  const { app } = await openToday(server);
  await pressControl('Start');
  await waitUntil(app.adapters.location.isUpdating);

  await pressControl('Undo Start');

  await expectText('Scheduled');
  await waitUntil(() => !app.adapters.location.isUpdating());
});

test('keeps a cancelled manifest active while a rider is on board', async () => {
  const { admin, manifest, pickup } = await openToday(server, { isStarted: true });

  await sendEvents(admin, manifest, [
    { kind: 'check_in', stopId: pickup.id },
    { kind: 'cancel_manifest' },
  ]);

  await expectText('Cancelled with 1 rider on board');
});

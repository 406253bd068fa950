import {
  addGuardian,
  addRider,
  createProvider,
  createTripScenario,
  requestLink,
  sendEvent,
} from '@ridebell/dev/fixtures/index.js';
import { postDemoPositions } from '@ridebell/dev/seed/index.js';
import { addMinutes } from '@ridebell/domain';
import {
  captureScreen,
  expectText,
  getControl,
  openTab,
  pressControl,
} from '../support/actions.js';
import { test } from '../support/previewTest.js';

const ORGANIZATION = { phone: '617 555 0142' };

test("a guardian's riders at two providers", async ({ demo, openApp }) => {
  await postDemoPositions(demo);
  const page = await openApp(demo.accounts.guardian);
  await captureScreen(page, 'guardian-home', /min away$/);

  await pressControl(page, 'Track Bus 4');
  await captureScreen(page, 'guardian-map', /^Live · /);
  // A click that is retried while the sheet still moves would scroll the sheet's container.
  await getControl(page, 'Leo').dispatchEvent('click');
  await captureScreen(page, 'guardian-map-next-trip', 'Erin Doyle');

  await openTab(page, 'Home');
  await pressControl(page, "Maya's trips");
  await captureScreen(page, 'guardian-trips', 'Today');
  await pressControl(page, 'History');
  await captureScreen(page, 'guardian-trips-history', 'Yesterday');
});

test("a rider's own account", async ({ demo, openApp }) => {
  await postDemoPositions(demo);
  const page = await openApp(demo.accounts.rider);
  await captureScreen(page, 'rider-home', /min away$/);
  await openTab(page, 'Map');
  await captureScreen(page, 'rider-map', /^Live · /);
});

test('not riding', async ({ server, openApp }) => {
  const { guardian } = await createTripScenario(server);
  const page = await openApp(guardian);
  await pressControl(page, 'Not riding');
  await captureScreen(page, 'guardian-not-riding', 'Only this trip');
  await pressControl(page, 'One or more days');
  await captureScreen(page, 'guardian-absence', 'First day');
  await pressControl(page, 'Mark as not riding');
  await captureScreen(page, 'guardian-home-not-riding', 'Change');
  await pressControl(page, "Maya's trips");
  await captureScreen(page, 'guardian-trips-absence', 'Ride after all');
});

test('a vehicle on its way', async ({ server, openApp }) => {
  const { guardian, driver, manifest } = await createTripScenario(server, {
    isStarted: true,
    leadMinutes: 4,
    organization: ORGANIZATION,
  });
  const postPosition = (at) =>
    driver.api.post(`/manifests/${manifest.id}/positions`, {
      positions: [{ lat: 42.308, lng: -71.162, speed: 10, at }],
    });
  await postPosition(addMinutes(server.clock.now(), -3));
  const page = await openApp(guardian);
  await captureScreen(page, 'guardian-home-no-gps', 'No live location');
  await openTab(page, 'Map');
  await captureScreen(page, 'guardian-map-no-gps', 'Last seen 3 min ago');

  await postPosition(server.clock.now());
  await captureScreen(page, 'guardian-map-pickup', /^Live · /);
  await page.evaluate(() => globalThis.previewAdapters.map.setLoadFailure(true));
  await captureScreen(page, 'guardian-map-failed', "The map couldn't load");
});

test('a delayed and a cancelled group trip', async ({ server, openApp }) => {
  const { guardian, admin, driver, manifest } = await createTripScenario(server, {
    kind: 'group',
    isStarted: true,
  });
  const delay = { groupStatus: 'delayed', note: 'Roadworks on Storrow Drive' };
  await sendEvent(driver, manifest, { kind: 'group_status', ...delay });
  const page = await openApp(guardian);
  await captureScreen(page, 'guardian-home-group', /^Running late/);

  await sendEvent(admin, manifest, { kind: 'cancel_manifest', note: 'The museum is closed' });
  await captureScreen(page, 'guardian-home-cancelled', 'The museum is closed');
});

test('an ended subscription, a pending link and no riders', async ({ server, openApp }) => {
  const provider = await createProvider(server, {
    ...ORGANIZATION,
    name: 'Greater Middlesex County Regional Para-Transit Authority',
  });
  const rider = await addRider(provider, { name: 'Maximiliana Featherstonehaugh-Oyelaran' });
  const guardian = await addGuardian(provider, [rider]);
  await requestLink(await createProvider(server), { account: guardian, riderName: 'Leo Chen' });
  await server.setSubscriptionState(provider, 'ended');
  const page = await openApp(guardian);
  await captureScreen(page, 'guardian-home-unavailable', 'Service unavailable from provider');

  await server.setSubscriptionState(provider, 'active');
  await expectText(page, 'No upcoming trips');
  await openTab(page, 'Map');
  await captureScreen(page, 'guardian-map-empty', 'No upcoming trips');

  await provider.admin.api.delete(`${provider.path}/riders/${rider.id}`);
  await openTab(page, 'Home');
  await captureScreen(page, 'guardian-home-empty', /^No linked riders/);
});

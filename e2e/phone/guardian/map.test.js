import {
  addGuardian,
  buildManifestInput,
  createTripScenario,
  sendEvent,
  sendEvents,
  waitUntil,
} from '@ridebell/dev/fixtures/index.js';
import { addMilliseconds, addMinutes, formatTime } from '@ridebell/domain';
import { screen } from '@testing-library/react-native';
import {
  expectNoText,
  expectText,
  findControl,
  openTab,
  pressControl,
} from '../support/actions.js';
import {
  addSecondProviderRider,
  launchGuardianScenario,
  POINT_2_MINUTES_AWAY,
  postPosition,
} from '../support/guardianApp.js';
import { launchApp, setUpPhoneServer } from '../support/phoneApp.js';

const VEHICLE_MARKER_LABEL = /^Bus 4, .* location$/;

const server = setUpPhoneServer();

async function openLiveMap({ position, ...options } = {}) {
  const scenario = await launchGuardianScenario(server, { isStarted: true, ...options });
  await postPosition(scenario, position);
  await openTab('Map');
  await findControl(VEHICLE_MARKER_LABEL);
  return scenario;
}

test('before Start, Map shows the next trip and no vehicle', async () => {
  await launchGuardianScenario(server);

  await openTab('Map');

  await expectText('Bus 4 appears here when the trip starts');
  await expectText('Pickup today at 14 Alder St');
  expect(screen.queryByLabelText(VEHICLE_MARKER_LABEL)).toBeNull();
});

test('the vehicle appears when the trip starts while Map is open', async () => {
  const scenario = await launchGuardianScenario(server);
  await openTab('Map');

  await sendEvent(scenario.driver, scenario.manifest, { kind: 'start_manifest' });
  await postPosition(scenario);

  expect(await findControl('Bus 4, live location')).toBeOnTheScreen();
});

test("the ETA is counted from the position's time, and is shown with the scheduled time", async () => {
  const scenario = await launchGuardianScenario(server, { isStarted: true });
  const formatLocalTime = (instant) => formatTime(instant, scenario.provider.organization);
  await openTab('Map');
  const at = addMilliseconds(server.clock.now(), -35_000);

  await postPosition(scenario, { at });

  await expectText('4 min away');
  await expectText(/^Live · [345]\d s ago$/);
  await expectText(
    `Expected ${formatLocalTime(addMinutes(at, 5))} · Scheduled ${formatLocalTime(scenario.pickup.scheduledAt)}`,
  );
});

test('a stale position is shown as the last known one, without an ETA', async () => {
  await openLiveMap({ position: { at: addMinutes(server.clock.now(), -3) } });

  await expectText('Last seen 3 min ago');
  expect(screen.getByLabelText('Bus 4, last known location')).toBeOnTheScreen();
  expect(screen.queryByText(/min away/)).toBeNull();
});

test("an earlier rider's stop is counted and not drawn", async () => {
  const scenario = await createTripScenario(server, { isStarted: true });
  await postPosition(scenario);
  await launchApp(server, { account: await addGuardian(scenario.provider, [scenario.riders[1]]) });

  await openTab('Map');

  await expectText('Bus 4 · 1 stop before yours');
  expect(screen.getByLabelText(/stop, /)).toHaveAccessibleName('Your stop, 21 Birch Ave');
});

test('a check-in moves the stop marker to the drop-off', async () => {
  const { driver, manifest, pickup } = await openLiveMap();

  await sendEvent(driver, manifest, { kind: 'check_in', stopId: pickup.id });

  await expectText("Maya's drop-off");
  expect(screen.getByLabelText(/stop, /)).toHaveAccessibleName('Your stop, Lincoln Elementary');
});

test("the call button dials the provider's dispatch phone", async () => {
  const { app } = await openLiveMap({ organization: { phone: '617 555 0142' } });

  await pressControl('Call Maple School Bus');

  expect(app.adapters.links.openedUrls).toEqual(['tel:617 555 0142']);
});

test("choosing another rider shows that rider's trip", async () => {
  const { guardian } = await openLiveMap();
  await addSecondProviderRider(guardian);

  await pressControl('Leo');

  await expectText('Erin Doyle');
  expect(screen.queryByLabelText(VEHICLE_MARKER_LABEL)).toBeNull();
});

test('the ETA and the driver remain when the map fails to load', async () => {
  const { app } = await openLiveMap();

  app.adapters.map.setLoadFailure(true);

  await expectText("The map couldn't load");
  await expectText('5 min away');
  await expectText('Sam Ortiz');
});

test('positions resume after a server restart with Map open', async () => {
  const scenario = await openLiveMap();
  const { realtime } = scenario.app.services;
  const handleConnection = jest.fn();
  realtime.subscribe('connect', handleConnection);

  await server.restartServer();
  await waitUntil(() => handleConnection.mock.calls.length > 0);
  await postPosition(scenario, POINT_2_MINUTES_AWAY);

  await expectText('2 min away');
});

test('an event that was recorded while the phone was offline appears after reconnecting', async () => {
  const { app, driver, manifest, pickup } = await openLiveMap();
  app.setOnline(false);
  await sendEvent(driver, manifest, { kind: 'arrive', stopId: pickup.id });

  app.setOnline(true);

  await expectText('At the stop');
});

test.each([
  [
    'the rider is dropped off',
    ({ driver, manifest, pickup, dropoff }) =>
      sendEvents(driver, manifest, [
        { kind: 'check_in', stopId: pickup.id },
        { kind: 'check_out', stopId: dropoff.id },
      ]),
  ],
  [
    'the link is revoked',
    ({ admin, provider, guardian }) =>
      admin.api.delete(`${provider.path}/guardian-links/${guardian.guardianLinks[0].id}`),
  ],
  ['the subscription ends', ({ provider }) => server.setSubscriptionState(provider, 'ended')],
])('the vehicle and its driver disappear when %s', async (_cause, endAccess) => {
  const scenario = await openLiveMap();

  await endAccess(scenario);

  await expectNoText('Sam Ortiz');
  expect(screen.queryByLabelText(VEHICLE_MARKER_LABEL)).toBeNull();
});

test('the trip disappears when dispatch removes the rider from the manifest', async () => {
  const { admin, provider, manifest, pickup } = await launchGuardianScenario(server);
  await openTab('Map');
  await expectText('Sam Ortiz');
  const stops = manifest.stops.filter((stop) => stop.riderId !== pickup.riderId);

  await admin.api.put(
    `/manifests/${manifest.id}`,
    buildManifestInput(provider, { ...manifest, stops }),
  );

  await expectText('No upcoming trips');
  expect(screen.queryByText('Sam Ortiz')).toBeNull();
});

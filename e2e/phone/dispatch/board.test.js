import {
  addStaffMember,
  createProvider,
  createTripScenario,
  getInstantFromNow,
  sendEvent,
} from '@ridebell/dev/fixtures/index.js';
import { getLocalTime } from '@ridebell/domain';
import { screen, waitFor, within } from '@testing-library/react-native';
import { enterText, expectNoText, expectText, pressControl } from '../support/actions.js';
import { addSecondTrip, listRowTexts, openBoard, postPosition } from '../support/dispatchApp.js';
import { createPhoneAdapters, launchApp, setUpPhoneServer } from '../support/phoneApp.js';

const server = setUpPhoneServer();

const listManifestNames = () => listRowTexts(/^(Route 4 AM|Swim team)$/);

/** Opens Board with Route 4 AM on time with GPS, and the later Swim team. */
async function openTwoTripBoard(secondTripOptions) {
  const scenario = await createTripScenario(server, { isStarted: true });
  await addSecondTrip(scenario, secondTripOptions);
  await postPosition(scenario);
  const app = await openBoard(scenario);
  await expectText(/On time$/);
  return { ...scenario, app };
}

test('a Start with location denied shows No GPS', async () => {
  const scenario = await createTripScenario(server);
  await openBoard(scenario);
  const board = within(screen.root);
  const adapters = createPhoneAdapters(server);
  adapters.location.setPermission({ isGranted: false });
  await launchApp(server, { account: scenario.driver, adapters });

  await pressControl('Start');

  expect(await board.findByText('No GPS')).toBeVisible();
});

test('a position older than 60 s shows No GPS and its time', async () => {
  const scenario = await createTripScenario(server, { isStarted: true });
  await openBoard(scenario);
  const at = getInstantFromNow(server, -3);

  await postPosition(scenario, { at });

  await expectText(`Bus 4 · ${getLocalTime(at, server.timeZone)}`);
  await expectText('No GPS');
});

test('a first position replaces No GPS with the lateness', async () => {
  const scenario = await createTripScenario(server, { isStarted: true, leadMinutes: -15 });
  await openBoard(scenario);
  await expectText('No GPS');

  await postPosition(scenario);

  await expectText(/^ETA \d\d:\d\d · 1[56] min late$/);
  await expectText('Late');
  await expectNoText('No GPS');
});

test('a position moves its marker', async () => {
  const scenario = await openTwoTripBoard();

  await postPosition(scenario, { lat: 42.3, lng: -71.14 });

  await waitFor(() =>
    expect(screen.getByLabelText('Bus 4 on the map')).toHaveAccessibilityValue({
      text: '42.3,-71.14',
    }),
  );
});

test("a driver's check-in advances the progress", async () => {
  const { driver, manifest, pickup } = await openTwoTripBoard();

  await sendEvent(driver, manifest, { kind: 'check_in', stopId: pickup.id });

  await expectText('1/4 stops done');
});

test('a rider on board long after the dropoff time is a problem when Board opens', async () => {
  const scenario = await createTripScenario(server, { isStarted: true, leadMinutes: -90 });
  const { driver, manifest, pickup } = scenario;
  await sendEvent(driver, manifest, { kind: 'check_in', stopId: pickup.id });

  await openBoard(scenario);

  await expectText('Still on board');
});

test('a manifest with a problem comes before an earlier one without', async () => {
  await openTwoTripBoard({ isStarted: true });

  expect(listManifestNames()).toEqual(['Swim team', 'Route 4 AM']);
});

test('a marker selects its manifest and moves it to the top', async () => {
  await openTwoTripBoard({ isStarted: true });

  await pressControl('Bus 4 on the map');

  expect(await screen.findByRole('button', { name: /Route 4 AM/, selected: true })).toBeVisible();
  expect(listManifestNames()).toEqual(['Route 4 AM', 'Swim team']);
});

test('Needs attention lists only the manifests with a problem', async () => {
  await openTwoTripBoard({ isStarted: true });

  await pressControl('Needs attention 1');

  await expectNoText('Route 4 AM');
  expect(listManifestNames()).toEqual(['Swim team']);
});

test("the driver filter hides other drivers' manifests and markers", async () => {
  await openTwoTripBoard();
  await pressControl('Driver');

  await pressControl('Lee Wong');

  await expectNoText('Route 4 AM');
  expect(listManifestNames()).toEqual(['Swim team']);
  expect(screen.queryByLabelText('Bus 4 on the map')).toBeNull();
});

test('the status filter lists only that status', async () => {
  await openTwoTripBoard();
  await pressControl('Status');

  await pressControl('In progress');

  await expectNoText('Swim team');
  expect(listManifestNames()).toEqual(['Route 4 AM']);
});

test('the list and the ETA remain when the map fails', async () => {
  const { app } = await openTwoTripBoard();

  app.adapters.map.setLoadFailure(true);

  await expectText("The map couldn't load");
  await expectText(/^ETA \d\d:\d\d · On time$/);
});

test('an offline Board claims neither an ETA nor No GPS', async () => {
  const { app } = await openTwoTripBoard({ isStarted: true });

  app.setOnline(false);

  await expectText('Not live');
  await expectNoText(/^(ETA|No GPS)/);
});

test('a new organization sees the empty state, its trial and the first steps', async () => {
  await openBoard({ provider: await createProvider(server) });

  await expectText('No trips scheduled today');
  await expectText('Trial');
  await expectText('0 of 4 steps done');
});

test('adding a vehicle completes its first step', async () => {
  await openBoard({ provider: await createProvider(server) });
  await pressControl('Add a vehicle');
  await enterText('Name', 'Bus 4');
  await enterText('Capacity', '20');

  await pressControl('Save');

  await expectText('1 of 4 steps done');
});

test('the last of the first steps opens the editor', async () => {
  await openBoard({ provider: await createProvider(server) });

  await pressControl('Build a manifest');

  await expectText('No stops yet');
});

test('an organization with a manifest on another date gets no first steps', async () => {
  await openBoard(await createTripScenario(server, { leadMinutes: 24 * 60 }));

  await expectText('No trips scheduled today');
  await expectNoText('Add a vehicle');
});

test.each([
  ['past_due', 'Your subscription is past due'],
  ['ended', 'Your subscription has ended'],
])('an admin is told that the subscription is %s', async (state, expectedText) => {
  const provider = await createProvider(server);
  await server.setSubscriptionState(provider, state);

  await openBoard({ provider });

  await expectText(expectedText);
});

test('a dispatcher sees no subscription banner', async () => {
  const provider = await createProvider(server);
  const dispatcher = await addStaffMember(provider, 'dispatcher');
  await server.setSubscriptionState(provider, 'past_due');

  await openBoard({ provider }, { account: dispatcher });

  await expectText('No trips scheduled today');
  await expectNoText(/subscription/);
});

import {
  addGuardian,
  createTripScenario,
  listAlerts,
  registerPushToken,
  sendEvent,
  sendEvents,
  waitUntil,
} from '@ridebell/dev/fixtures/index.js';
import { screen } from '@testing-library/react-native';
import { enterText, expectText, findControl, openTab, pressControl } from '../support/actions.js';
import { launchConnectedApp, launchGuardianScenario } from '../support/guardianApp.js';
import { createPhoneAdapters, launchApp, setUpPhoneServer } from '../support/phoneApp.js';

const server = setUpPhoneServer();

async function getLatestPushData(account) {
  return (await server.listPushes(account)).at(-1).data;
}

function findHeader(name) {
  return screen.findByRole('header', { name });
}

/** Returns a started scenario whose admin is also Maya's guardian, with the `data` of a check-in push. */
async function createTwoRoleScenario() {
  const scenario = await createTripScenario(server, { isStarted: true });
  const { provider, admin, driver, riders, manifest, pickup } = scenario;
  await addGuardian(provider, [riders[0]], { account: admin });
  await registerPushToken(admin);
  await sendEvent(driver, manifest, { kind: 'check_in', stopId: pickup.id });
  return { ...scenario, data: await getLatestPushData(admin) };
}

test("a guardian's alert opens Map while its trip is in progress", async () => {
  const { driver, manifest, pickup } = await launchGuardianScenario(server, { isStarted: true });
  await sendEvent(driver, manifest, { kind: 'check_in', stopId: pickup.id });
  await openTab('Alerts');

  await pressControl(/Maya is on board/);

  await expectText("Maya's drop-off");
});

test("a guardian's alert opens History once its trip has ended", async () => {
  const { driver, manifest, pickup, dropoff } = await launchGuardianScenario(server, {
    isStarted: true,
  });
  await sendEvents(driver, manifest, [
    { kind: 'check_in', stopId: pickup.id },
    { kind: 'check_out', stopId: dropoff.id },
  ]);
  await openTab('Alerts');

  await pressControl(/Maya was dropped off/);

  await expectText(/Got off \d\d:\d\d$/);
  expect(await findControl('History')).toBeSelected();
});

test("a driver's push that launches the app opens Run Manifest", async () => {
  const { admin, driver, manifest } = await createTripScenario(server);
  await registerPushToken(driver);
  await admin.api.post(`/manifests/${manifest.id}/announcements`, { message: 'Use the side gate' });
  const adapters = createPhoneAdapters(server);
  adapters.push.emitTap(await getLatestPushData(driver));

  await launchApp(server, { account: driver, adapters });

  expect(await findHeader('Route 4 AM')).toBeOnTheScreen();
});

test("dispatch's alert opens Manifest Detail", async () => {
  const { admin, driver, manifest, pickup } = await createTripScenario(server, { isStarted: true });
  await sendEvent(driver, manifest, { kind: 'no_show', stopId: pickup.id });
  await launchApp(server, { account: admin });
  await openTab('Alerts');

  await pressControl(/Maya was not at the stop/);

  expect(await findHeader('Route 4 AM')).toBeOnTheScreen();
});

test("an admin's alert about a link request opens Link requests", async () => {
  const { admin } = await createTripScenario(server);
  await launchApp(server, { account: admin });
  await openTab('Alerts');

  await pressControl(/New link request/);

  expect(await findHeader('Link requests')).toBeOnTheScreen();
});

test('a push that launches the app opens its trip and is marked as read', async () => {
  const { guardian, driver, manifest, pickup } = await createTripScenario(server, {
    isStarted: true,
  });
  await registerPushToken(guardian);
  await sendEvent(driver, manifest, { kind: 'check_in', stopId: pickup.id });
  const adapters = createPhoneAdapters(server);
  adapters.push.emitTap(await getLatestPushData(guardian));

  await launchApp(server, { account: guardian, adapters });

  await expectText("Maya's drop-off");
  await waitUntil(async () => (await listAlerts(guardian, 'check_in'))[0].readAt);
});

/** Opens a driver's profile sheet, edits the name, and taps a push that opens Run Manifest. */
async function tapPushAboveSheet() {
  const { admin, driver, manifest } = await createTripScenario(server);
  await registerPushToken(driver);
  await admin.api.post(`/manifests/${manifest.id}/announcements`, { message: 'Use the side gate' });
  const data = await getLatestPushData(driver);
  const { adapters } = await launchConnectedApp(server, { account: driver });
  await openTab('Profile');
  await pressControl('Edit profile');
  await enterText('Your name', 'Samuel Ortiz');
  adapters.push.emitTap(data);
  await findHeader('Route 4 AM');
}

test('a push hides the sheet that was open', async () => {
  await tapPushAboveSheet();

  expect(screen.queryByLabelText('Your name')).toBeNull();
});

test('a sheet that a push hid returns with its input', async () => {
  await tapPushAboveSheet();

  await pressControl('Back');

  expect(await findControl('Your name')).toHaveDisplayValue('Samuel Ortiz');
});

test('a push for another role switches to that membership', async () => {
  const { admin, data } = await createTwoRoleScenario();
  const { adapters } = await launchConnectedApp(server, { account: admin });

  adapters.push.emitTap(data);

  await expectText("Maya's drop-off");
  expect(screen.queryByLabelText('Board tab')).toBeNull();
});

test('a push for another role asks before it discards an open screen', async () => {
  const { admin, data } = await createTwoRoleScenario();
  const { adapters } = await launchConnectedApp(server, { account: admin });
  await openTab('Alerts');
  await pressControl('Alert settings');
  await findHeader('Alert settings');
  adapters.push.emitTap(data);

  await pressControl('Stay here');

  expect(await findHeader('Alert settings')).toBeOnTheScreen();
});

test('a push that was tapped while signed out opens nothing after the next sign-in', async () => {
  const { guardian, data } = await createTwoRoleScenario();
  const adapters = createPhoneAdapters(server);
  adapters.push.emitTap(data);
  const { services } = await launchApp(server, { adapters });
  await expectText('Sign in');

  await services.sessionStore.startSession(guardian);

  await expectText('Track Bus 4');
  expect(await findControl('Home tab')).toBeSelected();
});

import {
  addGuardian,
  createTripScenario,
  sendEvent,
  waitUntil,
} from '@ridebell/dev/fixtures/index.js';
import { screen } from '@testing-library/react-native';
import { expectNoText, expectText, openTab, pressControl } from '../support/actions.js';
import { launchConnectedApp } from '../support/guardianApp.js';
import { createPhoneAdapters, launchApp, setUpPhoneServer } from '../support/phoneApp.js';

const GRANTED = { isGranted: true };
const UNDECIDED = { isGranted: false, canAskAgain: true };
const DENIED = { isGranted: false, canAskAgain: false };

const server = setUpPhoneServer();

async function launchWithPermission(permission, options = { isStarted: true }) {
  const scenario = await createTripScenario(server, options);
  const adapters = createPhoneAdapters(server);
  adapters.push.setPermission(permission);
  const app = await launchConnectedApp(server, { account: scenario.guardian, adapters });
  return { ...scenario, app, adapters };
}

/** Resolves to an account's registered tokens once there have been `count` registrations. */
function waitForTokens(account, count) {
  return waitUntil(async () => {
    const registrations = await server.listPushRegistrations(account);
    return registrations.length >= count && registrations.map(({ token }) => token);
  });
}

function waitForPushStatus({ services }, status) {
  return waitUntil(() => services.pushRegistration.statusStore.getState() === status);
}

async function getDeviceToken({ push }) {
  return (await push.getToken()).token;
}

function sendCheckIn({ driver, manifest, pickup }) {
  return sendEvent(driver, manifest, { kind: 'check_in', stopId: pickup.id });
}

describe('the permission', () => {
  test('is explained, and not requested, at launch', async () => {
    const { adapters, guardian } = await launchWithPermission(UNDECIDED);

    await expectText('Get alerts on this phone');
    expect(adapters.push.isPermissionGranted()).toBe(false);
    expect(await server.listPushRegistrations(guardian)).toEqual([]);
  });

  test.each([
    ['Today', 'driver'],
    ['Board', 'admin'],
  ])('is offered on %s', async (_tabName, role) => {
    const scenario = await createTripScenario(server);
    const adapters = createPhoneAdapters(server);
    adapters.push.setPermission(UNDECIDED);

    await launchApp(server, { account: scenario[role], adapters });

    await expectText('Turn on notifications');
  });

  test('registers the token when it is granted from the card', async () => {
    const { adapters, guardian } = await launchWithPermission(UNDECIDED);

    await pressControl('Turn on notifications');

    expect(await waitForTokens(guardian, 1)).toEqual([await getDeviceToken(adapters)]);
    await expectNoText('Get alerts on this phone');
  });

  test('offers Settings on Alerts after a denial, also once the card on Home is dismissed', async () => {
    const { adapters } = await launchWithPermission(DENIED);
    await pressControl('Later');
    await expectNoText('Notifications are off');
    await openTab('Alerts');

    await pressControl('Open Settings');

    expect(adapters.links.openedUrls).toEqual(['app-settings:']);
  });

  test('registers the token when it is granted in Settings', async () => {
    const { adapters, guardian } = await launchWithPermission(DENIED);
    adapters.appState.setForeground(false);
    adapters.push.setPermission(GRANTED);

    adapters.appState.setForeground(true);

    expect(await waitForTokens(guardian, 1)).toEqual([await getDeviceToken(adapters)]);
  });
});

describe('the token', () => {
  test('is registered once per launch', async () => {
    const { app, adapters, guardian } = await launchWithPermission(GRANTED);
    const [token] = await waitForTokens(guardian, 1);
    app.closeApp();

    await launchConnectedApp(server, { adapters });

    expect(await waitForTokens(guardian, 2)).toEqual([token, token]);
  });

  test('receives pushes after it rotates', async () => {
    const scenario = await launchWithPermission(GRANTED);
    await waitForTokens(scenario.guardian, 1);
    const { token } = scenario.adapters.push.rotateToken();
    await waitForTokens(scenario.guardian, 2);

    await sendCheckIn(scenario);

    expect(await server.listPushes(scenario.guardian)).toMatchObject([{ token }]);
  });

  test('is registered for a second account that signs in on the phone', async () => {
    const { app, provider, riders, guardian } = await launchWithPermission(GRANTED);
    const tokens = await waitForTokens(guardian, 1);
    const otherGuardian = await addGuardian(provider, [riders[1]]);
    await app.services.sessionStore.endSession();

    await app.services.sessionStore.startSession(otherGuardian);

    expect(await waitForTokens(otherGuardian, 1)).toEqual(tokens);
  });

  test('is registered when the network returns after an offline launch', async () => {
    const { guardian } = await createTripScenario(server);
    const adapters = createPhoneAdapters(server);
    adapters.network.setOnline(false);
    const app = await launchApp(server, { account: guardian, adapters });
    await waitForPushStatus(app, 'failed');

    app.setOnline(true);

    expect(await waitForTokens(guardian, 1)).toEqual([await getDeviceToken(adapters)]);
  });

  test('does not delay Home while the phone is still waiting for one', async () => {
    const { guardian } = await createTripScenario(server);
    const adapters = createPhoneAdapters(server);
    adapters.push.getToken = () => new Promise(() => {});

    await launchApp(server, { account: guardian, adapters });

    await expectText('Maya Chen');
  });
});

describe('an alert that arrives while the app is open', () => {
  test('shows a banner that opens its trip when push is denied', async () => {
    await sendCheckIn(await launchWithPermission(DENIED));

    await pressControl('New alert: Maya is on board');

    await expectText("Maya's drop-off");
  });

  test('shows no banner of its own when the system shows its push', async () => {
    const scenario = await launchWithPermission(GRANTED);
    await waitForPushStatus(scenario.app, 'registered');

    await sendCheckIn(scenario);

    await expectText(/^Got on at/);
    expect(screen.queryByLabelText(/^New alert/)).toBeNull();
  });

  test('shows no banner when its kind is muted', async () => {
    const { driver, manifest } = await launchWithPermission(DENIED, { isStarted: false });

    await sendEvent(driver, manifest, { kind: 'start_manifest' });

    await expectText('Track Bus 4');
    expect(screen.queryByLabelText(/^New alert/)).toBeNull();
  });
});

test('the end of a session dismisses the delivered notifications', async () => {
  const { adapters, guardian } = await launchWithPermission(GRANTED);

  await guardian.api.post('/auth/logout');

  await expectText('Sign in');
  expect(adapters.push.getDismissCount()).toBeGreaterThan(0);
});

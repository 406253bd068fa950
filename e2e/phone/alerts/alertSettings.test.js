import {
  createProvider,
  createTripScenario,
  sendEvent,
  waitUntil,
} from '@ridebell/dev/fixtures/index.js';
import { waitFor } from '@testing-library/react-native';
import { expectText, findControl, openTab, pressControl, setSwitch } from '../support/actions.js';
import { addSecondProviderRider, launchConnectedApp } from '../support/guardianApp.js';
import { createPhoneAdapters, setUpPhoneServer } from '../support/phoneApp.js';

const server = setUpPhoneServer();

async function openAlertSettings(account, adapters) {
  const app = await launchConnectedApp(server, { account, adapters });
  await openTab('Alerts');
  await pressControl('Alert settings');
  return app;
}

async function getSavedSettings(app, account) {
  await waitUntil(() => app.services.queryClient.isMutating() === 0);
  return account.api.get('/me/alert-settings');
}

test('a muted kind is no longer pushed', async () => {
  const { guardian, driver, manifest, pickup } = await createTripScenario(server, {
    isStarted: true,
  });
  const app = await openAlertSettings(guardian);
  await setSwitch('Vehicle is at the stop', false);
  await getSavedSettings(app, guardian);

  await sendEvent(driver, manifest, { kind: 'arrive', stopId: pickup.id });
  await sendEvent(driver, manifest, { kind: 'check_in', stopId: pickup.id });

  expect(await server.listPushes(guardian)).toMatchObject([{ title: 'Maya is on board' }]);
});

test('consecutive changes are all saved, for the chosen rider only', async () => {
  const { guardian, riders } = await createTripScenario(server);
  await addSecondProviderRider(guardian);
  const app = await openAlertSettings(guardian);
  await pressControl('Maya');

  await setSwitch('Trip starts', true);
  await setSwitch('Dropped off', false);
  await setSwitch('Near the usual drop-off', true);

  expect((await getSavedSettings(app, guardian)).riders).toEqual({
    [riders[0].id]: { mutedKinds: ['check_out'], pushesAtDefaultDropoff: true },
  });
});

test('the approach threshold is saved', async () => {
  const { guardian } = await createTripScenario(server);
  const app = await openAlertSettings(guardian);

  await pressControl('10 min');

  expect(await getSavedSettings(app, guardian)).toMatchObject({ approachThresholdMinutes: 10 });
});

test("dispatch's muted kinds are saved", async () => {
  const { admin } = await createProvider(server);
  const app = await openAlertSettings(admin);

  await setSwitch('No-shows', false);

  expect(await getSavedSettings(app, admin)).toMatchObject({ dispatchMutedKinds: ['no_show'] });
});

test('a failed save shows the error and resets the switch', async () => {
  const { admin } = await createProvider(server);
  const app = await openAlertSettings(admin);
  const noShowSwitch = await findControl('No-shows');
  app.setOnline(false);

  await setSwitch('No-shows', false);

  await expectText(/^Can't reach Ridebell/);
  await waitFor(() => expect(noShowSwitch).toBeChecked());
});

test('"Send a test alert" pushes to this phone', async () => {
  const { admin } = await createProvider(server);
  const { services } = await openAlertSettings(admin);
  await waitUntil(() => services.pushRegistration.statusStore.getState() === 'registered');

  await pressControl('Send a test alert');

  await expectText('A notification is on its way');
  expect(await server.listPushes(admin)).toMatchObject([{ title: 'Test alert' }]);
});

test('"Send a test alert" says when the phone has no push token', async () => {
  const { admin } = await createProvider(server);
  const adapters = createPhoneAdapters(server);
  adapters.push.setAvailable(false);
  await openAlertSettings(admin, adapters);

  await pressControl('Send a test alert');

  await expectText("This version of the app can't get notifications here.");
});

import { createAccount, waitUntil } from '@ridebell/dev/fixtures/index.js';
import { ROLE_QUESTION } from '../support/accounts.js';
import { expectText, pressControl } from '../support/actions.js';
import { createPhoneAdapters, launchApp, setUpPhoneServer } from '../support/phoneApp.js';

const server = setUpPhoneServer();

afterEach(() => jest.restoreAllMocks());

test('a retry restores the session after secure storage was unreadable', async () => {
  const adapters = createPhoneAdapters(server);
  adapters.secureStorage.setReadError(new Error('The keychain is locked'));
  await launchApp(server, { account: await createAccount(server), adapters });
  await expectText("Ridebell couldn't read your sign-in");
  adapters.secureStorage.setReadError(null);

  await pressControl('Retry');

  await expectText(ROLE_QUESTION);
});

test('a return to the foreground after a long suspension fetches the account once', async () => {
  const { adapters, services } = await launchApp(server, { account: await createAccount(server) });
  const { queryClient, realtime } = services;
  const isIdle = () => realtime.isConnected() && queryClient.isFetching() === 0;
  await expectText(ROLE_QUESTION);
  await waitUntil(isIdle);
  const actionTypes = [];
  queryClient.getQueryCache().subscribe(({ action }) => actionTypes.push(action?.type));
  jest.spyOn(Date, 'now').mockReturnValueOnce(0);
  adapters.appState.setForeground(false);

  adapters.appState.setForeground(true);

  await waitUntil(() => actionTypes.includes('success') && isIdle());
  expect(actionTypes.filter((type) => type === 'fetch')).toHaveLength(1);
});

test('a first launch without a connection continues once the phone is online', async () => {
  const adapters = createPhoneAdapters(server);
  adapters.network.setOnline(false);
  const app = await launchApp(server, { account: await createAccount(server), adapters });
  await expectText(/^Can't reach Ridebell/);

  app.setOnline(true);

  await expectText(ROLE_QUESTION);
});

test("the error boundary's retry restores the signed-in app", async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { adapters } = await launchApp(server, { account: await createAccount(server) });
  jest.spyOn(adapters.device, 'getTimeZone').mockImplementation(() => {
    throw new Error('Simulated render failure');
  });
  await pressControl('Organization');
  await expectText('Something went wrong');

  await pressControl('Try again');

  await expectText(ROLE_QUESTION);
});

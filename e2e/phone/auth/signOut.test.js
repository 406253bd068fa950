import { createAccount, requestLink, waitUntil } from '@ridebell/dev/fixtures/index.js';
import { waitFor } from '@testing-library/react-native';
import {
  launchNewAccount,
  openAdminSettings,
  ROLE_QUESTION,
  submitSignIn,
} from '../support/accounts.js';
import { expectText, openTab, pressControl } from '../support/actions.js';
import { openRunManifest } from '../support/driverApp.js';
import { launchApp, setUpPhoneServer } from '../support/phoneApp.js';

const server = setUpPhoneServer();

async function confirmSignOut() {
  await pressControl('Sign out');
  await expectText('Sign out?');
  await pressControl('Sign out');
  await expectText('Create account');
}

/** Returns a provider whose admin registered a push token, and then signed out in airplane mode. */
async function signOutOffline() {
  const provider = await openAdminSettings(server);
  await waitUntil(async () => (await server.listPushRegistrations(provider.admin)).length > 0);
  provider.app.setOnline(false);
  await confirmSignOut();
  return provider;
}

async function expectRevokedSession({ api }) {
  await waitUntil(async () => (await api.sendRequest('GET', '/me')).status === 401);
}

test('signing out without a membership revokes the session', async () => {
  const account = await launchNewAccount(server);
  await pressControl('Account');

  await confirmSignOut();

  await expectRevokedSession(account);
});

test('after an offline sign-out, pushes stop once the phone is online', async () => {
  const provider = await signOutOffline();

  provider.app.setOnline(true);

  await expectRevokedSession(provider.admin);
  await requestLink(provider);
  expect(await server.listPushes(provider.admin)).toEqual([]);
});

test('an offline sign-out is revoked at the next launch', async () => {
  const { admin, app } = await signOutOffline();
  app.closeApp();
  app.adapters.network.setOnline(true);

  await launchApp(server, { adapters: app.adapters });

  await expectRevokedSession(admin);
});

test('a signed-out token that the server has already revoked is removed from storage', async () => {
  const { admin, app } = await signOutOffline();
  await admin.api.post('/auth/logout');

  app.setOnline(true);

  await waitFor(async () =>
    expect(await app.adapters.secureStorage.readTokensToRevoke()).toEqual([]),
  );
});

test("the next user of the phone gets their own screens, not the previous user's", async () => {
  await openAdminSettings(server);
  await confirmSignOut();

  await submitSignIn(await createAccount(server));

  await expectText(ROLE_QUESTION);
});

test("signing out warns about the driver's pending events", async () => {
  const { app } = await openRunManifest(server);
  app.setOnline(false);
  await pressControl('Arrived');
  await expectText('Offline — 1 pending');
  await pressControl('Back');
  await openTab('Profile');

  await pressControl('Sign out');

  await expectText('1 trip update not sent yet');
});

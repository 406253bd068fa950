import { addDriver, createAccount, createProvider } from '@ridebell/dev/fixtures/index.js';
import { captureScreen, enterText, expectText, openTab, pressControl } from '../support/actions.js';
import { test } from '../support/previewTest.js';

const LONG_ORGANIZATION_NAME = 'Greater Norfolk County Special Education Collaborative';
const LONG_PERSON_NAME = 'Maria-Fernanda Castellanos de la Fuente Wojciechowski';
const MEMBER_LIST_URL = /\/memberships/;

const STAFF_STATES = [
  ['loading', 'Loading', (page) => page.route(MEMBER_LIST_URL, () => {})],
  ['error', 'Retry', (page) => page.route(MEMBER_LIST_URL, (route) => route.abort())],
  ['offline', 'Retry', (page) => page.context().setOffline(true)],
];

async function openSettings(openApp, { admin }) {
  const page = await openApp(admin);
  await openTab(page, 'Settings');
  await expectText(page, 'Subscription');
  return page;
}

for (const [stateName, expectedText, causeState] of STAFF_STATES) {
  test(`Staff in the ${stateName} state`, async ({ openApp, server }) => {
    const page = await openSettings(openApp, await createProvider(server));
    await causeState(page);

    await pressControl(page, 'Staff');

    await captureScreen(page, `settings-staff-${stateName}`, expectedText);
  });
}

test('Settings and Staff with long names', async ({ openApp, server }) => {
  const provider = await createProvider(server, { name: LONG_ORGANIZATION_NAME });
  await addDriver(provider, { name: LONG_PERSON_NAME });
  await provider.admin.api.post(`${provider.path}/invitations`, {
    email: 'transportation.coordinator@norfolk-county-collaborative.example.org',
    role: 'dispatcher',
  });
  await server.setSubscriptionState(provider, 'ended');
  const page = await openSettings(openApp, provider);
  await captureScreen(page, 'settings-ended', 'Ended');

  await pressControl(page, 'Staff');
  await captureScreen(page, 'settings-staff-long-names', 'Invited');
  await pressControl(page, `${LONG_PERSON_NAME}, Driver`);
  await captureScreen(page, 'settings-member-long-name', 'Remove from staff');
  await pressControl(page, 'Remove from staff');
  await captureScreen(page, 'settings-member-removal', 'Remove');
  await pressControl(page, 'Not now');
  await enterText(page, 'Search staff', 'Zelda');
  await captureScreen(page, 'settings-staff-empty', /^Nobody matches/);
});

test('field errors of sign-up', async ({ openApp }) => {
  const page = await openApp();
  await pressControl(page, 'Create account');

  await pressControl(page, 'Sign up');

  await captureScreen(page, 'auth-sign-up-errors', 'Sign up');
});

test('a refused link request, and Waiting with long names', async ({ openApp, server }) => {
  const provider = await createProvider(server, { name: LONG_ORGANIZATION_NAME });
  await server.setSubscriptionState(provider, 'ended');
  const page = await openApp(await createAccount(server, { displayName: LONG_PERSON_NAME }));
  await pressControl(page, 'Guardian/Rider');
  await enterText(page, 'Invite code', provider.organization.inviteCode);
  await enterText(page, "Rider's name", LONG_PERSON_NAME);
  await pressControl(page, 'Send request');
  await captureScreen(page, 'join-link-error', 'Provider not subscribed');

  await server.setSubscriptionState(provider, 'active');
  await pressControl(page, 'Send request');
  await expectText(page, 'Waiting for approval');
  await page.context().setOffline(true);
  await captureScreen(page, 'join-waiting-offline', "You're offline");
});

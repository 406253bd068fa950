import {
  addDriver,
  addGuardian,
  addRider,
  createAccount,
  createProvider,
  generateEmail,
} from '@ridebell/dev/fixtures/index.js';
import { readEmailedCode } from '../../support/emails.js';
import { captureScreen, enterText, expectText, openTab, pressControl } from '../support/actions.js';
import { test } from '../support/previewTest.js';

test('welcome, sign-up and sign-in by code', async ({ openApp, server }) => {
  const email = generateEmail('Grace Chen');
  const page = await openApp();
  await captureScreen(page, 'auth-welcome', 'Ridebell');

  await pressControl(page, 'Create account');
  await captureScreen(page, 'auth-sign-up', 'Sign up');

  await pressControl(page, 'Email me a code instead');
  await expectText(page, 'Send code');
  await enterText(page, 'Email', email);
  await captureScreen(page, 'auth-request-code', 'Send code');

  await pressControl(page, 'Send code');
  await expectText(page, 'Check your email');
  const code = await readEmailedCode(server, email);
  await enterText(page, 'Sign-in code', code.slice(0, 4));
  await captureScreen(page, 'auth-enter-code', 'Continue');

  await enterText(page, 'Sign-in code', code === '482913' ? '482914' : '482913');
  await captureScreen(page, 'auth-wrong-code', /^This code is not right/);

  await enterText(page, 'Sign-in code', code);
  await captureScreen(page, 'auth-name', 'Almost there');
});

test('sign-in and a new password', async ({ openApp, server }) => {
  const { email, password } = await createAccount(server);
  const page = await openApp();
  await pressControl(page, 'Sign in');
  await enterText(page, 'Email', email);
  await enterText(page, 'Password', password.slice(0, 12));
  await captureScreen(page, 'auth-sign-in', 'Forgot password?');

  await page.context().setOffline(true);
  await pressControl(page, 'Sign in');
  await captureScreen(page, 'auth-offline', 'Retry');

  await page.context().setOffline(false);
  await pressControl(page, 'Email me a code');
  await pressControl(page, 'Send code');
  await expectText(page, 'Check your email');
  await enterText(page, 'Sign-in code', await readEmailedCode(server, email));
  await captureScreen(page, 'auth-new-password', 'Save password');
});

test('launch, its failure and the error boundary', async ({ openApp, server }) => {
  const { email, password } = await createAccount(server);
  const page = await openApp();
  const accountRequest = new Promise((resolve) => page.route('**/me', resolve, { times: 1 }));
  await pressControl(page, 'Sign in');
  await enterText(page, 'Email', email);
  await enterText(page, 'Password', password);
  await pressControl(page, 'Sign in');
  await captureScreen(page, 'auth-launch', 'Loading');

  await page.route('**/me', (route) => route.abort());
  await (await accountRequest).abort();
  await captureScreen(page, 'auth-launch-error', 'Retry');

  await page.unrouteAll();
  await page.reload();
  await expectText(page, 'Organization');
  await page.evaluate(() => {
    globalThis.previewAdapters.device.getTimeZone = () => {
      throw new Error('Simulated render failure');
    };
  });
  await pressControl(page, 'Organization');
  await captureScreen(page, 'auth-error-boundary', 'Something went wrong');
});

test('joining an organization', async ({ openApp, server }) => {
  const { admin, organization, path } = await createProvider(server);
  const page = await openApp(await createAccount(server, { displayName: 'Grace Chen' }));
  await captureScreen(page, 'join-choose-role', 'Guardian/Rider');

  await pressControl(page, 'Organization');
  await captureScreen(page, 'join-create-organization', 'Create organization');
  await pressControl(page, 'Time zone');
  await enterText(page, 'Search city, country or zone', 'eastern');
  await captureScreen(page, 'join-time-zone', 'Detroit');
  await pressControl(page, 'Close');
  await pressControl(page, 'Back');

  await pressControl(page, 'I have a staff invitation');
  await captureScreen(page, 'join-staff-invitation', 'Join');
  await pressControl(page, 'Back');

  await pressControl(page, 'Guardian/Rider');
  await enterText(page, 'Invite code', organization.inviteCode);
  await enterText(page, "Rider's name", 'Maya Chen');
  await captureScreen(page, 'join-link-organization', 'Send request');
  await pressControl(page, 'Send request');
  await captureScreen(page, 'join-waiting', 'Waiting for approval');

  const { items } = await admin.api.get(`${path}/link-requests`);
  await admin.api.post(`${path}/link-requests/${items[0].id}/decline`);
  await captureScreen(page, 'join-declined', 'Request declined');
});

test('Account with two roles and long names', async ({ openApp, server }) => {
  const driver = await addDriver(await createProvider(server), {
    name: 'Maria-Fernanda Castellanos',
  });
  const school = await createProvider(server, {
    name: 'Greater Norfolk County Special Education Collaborative',
  });
  await addGuardian(school, [await addRider(school)], { account: driver });
  const page = await openApp(driver);
  await openTab(page, 'Profile');
  await captureScreen(page, 'account', 'Switch role');

  await pressControl(page, 'Edit profile');
  await captureScreen(page, 'account-edit-profile', 'Save');
  await pressControl(page, 'Close');
  await pressControl(page, 'Change password');
  await captureScreen(page, 'account-change-password', 'Save password');
  await pressControl(page, 'Close');
  await pressControl(page, 'Delete account');
  await captureScreen(page, 'account-delete', 'Delete my account');
  await pressControl(page, 'Keep my account');

  await page.context().setOffline(true);
  await captureScreen(page, 'account-offline', "You're offline");
  await pressControl(page, 'Sign out');
  await captureScreen(page, 'account-sign-out-offline', 'Sign out?');
});

test('Settings', async ({ openApp, demo }) => {
  const page = await openApp(demo.accounts.admin);
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings', 'Subscription');

  await pressControl(page, 'Show QR code');
  await captureScreen(page, 'settings-qr-code', 'Scan to link');
  await pressControl(page, 'Close');
  await pressControl(page, 'Details and formats');
  await captureScreen(page, 'settings-organization', 'Save');
  await pressControl(page, 'Back');

  await pressControl(page, 'Staff');
  await captureScreen(page, 'settings-staff', 'Team');
  await pressControl(page, 'Marcus Bell, Dispatcher');
  await captureScreen(page, 'settings-staff-member', 'Remove from staff');
  await pressControl(page, 'Close');
  await pressControl(page, /Valid until/);
  await captureScreen(page, 'settings-invitation', 'Resend invitation');

  const dispatcherPage = await openApp(demo.accounts.dispatcher);
  await openTab(dispatcherPage, 'Settings');
  await captureScreen(dispatcherPage, 'settings-dispatcher', 'Closure dates');
});

test('a past-due subscription and a staff invitation', async ({ openApp, server }) => {
  const provider = await createProvider(server);
  await server.setSubscriptionState(provider, 'past_due');
  const page = await openApp(provider.admin);
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings-past-due', 'Renew subscription');

  await pressControl(page, 'Staff');
  await pressControl(page, 'Invite staff');
  await enterText(page, 'Email', 'kim.diaz@example.com');
  await captureScreen(page, 'settings-invite-staff', 'Send invitation');
  await pressControl(page, 'Send invitation');
  await captureScreen(page, 'settings-staff-invited', 'Invited');
});

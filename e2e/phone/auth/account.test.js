import { randomUUID } from 'node:crypto';
import {
  addDriver,
  addGuardian,
  addRider,
  addStaffMember,
  createApiClient,
  createProvider,
  generateEmail,
} from '@ridebell/dev/fixtures/index.js';
import { readEmailedCode } from '../../support/emails.js';
import { launchNewAccount, openAdminSettings } from '../support/accounts.js';
import { enterText, expectText, findControl, openTab, pressControl } from '../support/actions.js';
import { launchApp, setUpPhoneServer } from '../support/phoneApp.js';

const server = setUpPhoneServer();

async function openAccount() {
  const account = await launchNewAccount(server);
  await pressControl('Account');
  return account;
}

async function createPasswordlessAccount() {
  const email = generateEmail();
  const api = createApiClient(server.apiUrl);
  await api.post('/auth/code/request', { email });
  const code = await readEmailedCode(server, email);
  const account = await api.post('/auth/code/verify', { email, code });
  await createApiClient(server.apiUrl, account.token).patch('/me', { displayName: 'Grace Chen' });
  return account;
}

async function submitPasswordChange(currentPassword, password) {
  await pressControl('Change password');
  await enterText('Current password', currentPassword);
  await enterText('New password', password);
  await pressControl('Save password');
}

async function confirmAccountDeletion() {
  await pressControl('Delete account');
  await pressControl('Delete my account');
}

test('Account shows an edited name and phone', async () => {
  await openAccount();

  await pressControl('Edit profile');
  await enterText('Your name', 'Alex Rivera');
  await enterText('Phone', '617 555 0142');
  await pressControl('Save');

  await expectText('Alex Rivera');
  await expectText('617 555 0142');
});

test('a changed password signs in', async () => {
  const { api, email, password: currentPassword } = await openAccount();
  const password = randomUUID();

  await submitPasswordChange(currentPassword, password);

  await expectText('Password saved');
  expect((await api.sendRequest('POST', '/auth/login', { email, password })).status).toBe(200);
});

test('a wrong current password shows the refusal at the field', async () => {
  await openAccount();

  await submitPasswordChange('wrong password', randomUUID());

  await expectText('Your current password is not right.');
});

test('an account without a password sets one without a current password', async () => {
  await launchApp(server, { account: await createPasswordlessAccount() });
  await pressControl('Account');

  await pressControl('Set a password');
  await enterText('New password', randomUUID());
  await pressControl('Save password');

  await expectText('Change password');
});

test('a driver switches to their guardian role from Profile', async () => {
  const driver = await addDriver(await createProvider(server));
  const school = await createProvider(server, { name: 'Oak School' });
  await addGuardian(school, [await addRider(school)], { account: driver });
  await launchApp(server, { account: driver });
  await openTab('Profile');

  await pressControl('Oak School');

  expect(await findControl('Home tab')).toBeOnTheScreen();
});

test('a user without a membership deletes their account', async () => {
  const { api, email, password } = await openAccount();

  await confirmAccountDeletion();

  await expectText('Create account');
  expect((await api.sendRequest('POST', '/auth/login', { email, password })).status).toBe(401);
});

test('the only admin of a staffed organization cannot delete their account', async () => {
  await addStaffMember(await openAdminSettings(server), 'dispatcher');
  await pressControl('Account');

  await confirmAccountDeletion();

  await expectText(/^You are the only admin of Maple School Bus/);
});

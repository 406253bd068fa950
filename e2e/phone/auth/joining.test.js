import { createProvider } from '@ridebell/dev/fixtures/index.js';
import { readEmailedCode } from '../../support/emails.js';
import { launchNewAccount, openAdminSettings } from '../support/accounts.js';
import {
  enterText,
  expectNoText,
  expectText,
  findControl,
  openTab,
  pressControl,
} from '../support/actions.js';
import { setUpPhoneServer } from '../support/phoneApp.js';

const server = setUpPhoneServer();

async function submitOrganization() {
  await enterText('Organization name', 'Harbor Charters');
  await pressControl('Type');
  await pressControl('Charter');
  await pressControl('Create organization');
  await findControl('Board tab');
}

async function fetchOrganization(account) {
  return (await account.api.get('/me')).memberships[0].organization;
}

test("a new organization gets the phone's time zone", async () => {
  const account = await launchNewAccount(server);
  await pressControl('Organization');

  await submitOrganization();

  expect((await fetchOrganization(account)).timeZone).toBe(server.timeZone);
});

test('a new organization gets the time zone that was searched for', async () => {
  const account = await launchNewAccount(server);
  await pressControl('Organization');
  await pressControl('Time zone');
  await enterText('Search city, country or zone', 'nepal');
  await pressControl('Kathmandu');

  await submitOrganization();

  expect((await fetchOrganization(account)).timeZone).toBe('Asia/Kathmandu');
});

test('creating a second organization switches to it', async () => {
  await openAdminSettings(server);
  await pressControl('Account');
  await pressControl('Create an organization');

  await submitOrganization();

  await openTab('Settings');
  await expectText('Harbor Charters');
  await expectNoText('Maple School Bus');
});

test("accepting a staff invitation opens the role's tabs", async () => {
  const { admin, path } = await createProvider(server);
  const { email } = await launchNewAccount(server);
  await admin.api.post(`${path}/invitations`, { email, role: 'driver' });
  await pressControl('I have a staff invitation');

  await enterText('Invitation code', await readEmailedCode(server, email));
  await pressControl('Join');

  expect(await findControl('Today tab')).toBeOnTheScreen();
});

test('an unknown invitation code shows the refusal at the field', async () => {
  await launchNewAccount(server);
  await pressControl('I have a staff invitation');

  await enterText('Invitation code', 'ABCDE23456');
  await pressControl('Join');

  await expectText(/^This code is not valid for /);
});

import {
  addDriverRecord,
  addStaffMember,
  createProvider,
  generateEmail,
} from '@ridebell/dev/fixtures/index.js';
import { act, fireEvent } from '@testing-library/react-native';
import {
  enterText,
  expectNoText,
  expectText,
  findControl,
  openTab,
  pressControl,
} from '../support/actions.js';
import { launchApp, setUpPhoneServer } from '../support/phoneApp.js';

const server = setUpPhoneServer();

async function openStaff({ admin }) {
  const app = await launchApp(server, { account: admin });
  await openTab('Settings');
  await pressControl('Staff');
  return app;
}

async function submitInvitation(email) {
  await enterText('Email', email);
  await pressControl('Send invitation');
}

/** Opens the menu of a pending invitation, and returns its email. */
async function openInvitation() {
  const provider = await createProvider(server);
  const email = generateEmail();
  await provider.admin.api.post(`${provider.path}/invitations`, { email, role: 'driver' });
  await openStaff(provider);
  await pressControl(email);
  return email;
}

async function openDispatcher() {
  const provider = await createProvider(server);
  await addStaffMember(provider, 'dispatcher', { displayName: 'Marcus Bell' });
  await openStaff(provider);
  await pressControl('Marcus Bell, Dispatcher');
}

test('a sent invitation is listed with its role', async () => {
  const email = generateEmail();
  await openStaff(await createProvider(server));
  await pressControl('Invite staff');

  await pressControl('Dispatcher');
  await submitInvitation(email);

  await expectText(email);
  await expectText(/^Dispatcher · Valid until /);
});

test('a double tap sends one invitation', async () => {
  const { services } = await openStaff(await createProvider(server));
  const createInvitation = jest.spyOn(services.api.organizations, 'createInvitation');
  await pressControl('Invite staff');
  await enterText('Email', generateEmail());
  const button = await findControl('Send invitation');

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await expectText('Invited');
  expect(createInvitation).toHaveBeenCalledTimes(1);
});

test("an invitation from a driver's record names that record", async () => {
  const provider = await createProvider(server);
  const driver = await addDriverRecord(provider, { name: 'Kim Diaz' });
  await launchApp(server, { account: provider.admin });
  await openTab('Records');
  await pressControl('Drivers');
  await pressControl('Kim Diaz');
  await pressControl('Invite');

  await submitInvitation(generateEmail());

  await expectText(/^Invitation sent to /);
  const { items } = await provider.admin.api.get(`${provider.path}/invitations`);
  expect(items).toMatchObject([{ role: 'driver', driverId: driver.id }]);
});

test('the retry banner repeats a request that failed with a server error', async () => {
  const email = generateEmail();
  await openStaff(await createProvider(server));
  await pressControl('Invite staff');
  await server.setMailerFailing(true);
  await submitInvitation(email);
  await expectText('Retry').finally(() => server.setMailerFailing(false));

  await pressControl('Retry');

  await expectText(`Invitation sent to ${email}`);
});

test('resending an invitation emails a second code', async () => {
  const email = await openInvitation();

  await pressControl('Resend invitation');

  await expectText(`New code sent to ${email}`);
  expect(await server.listEmails(email)).toHaveLength(2);
});

test('a revoked invitation leaves the list', async () => {
  const email = await openInvitation();

  await pressControl('Revoke invitation');

  await expectText('Invitation revoked');
  await expectNoText(email);
});

test("the list shows a member's new role", async () => {
  await openDispatcher();

  await pressControl('Admin');
  await pressControl('Change role');

  expect(await findControl('Marcus Bell, Admin')).toBeOnTheScreen();
});

test('a removed member leaves the list', async () => {
  await openDispatcher();

  await pressControl('Remove from staff');
  await pressControl('Remove');

  await expectText('Marcus Bell was removed');
  await expectNoText('Marcus Bell');
});

test('removing the last admin shows the refusal', async () => {
  await openStaff(await createProvider(server));
  await pressControl('Dana Wells, Admin');

  await pressControl('Remove from staff');
  await pressControl('Remove');

  await expectText('An organization needs an admin. Make someone else an admin first.');
});

import { addRider, createAccount, createProvider } from '@ridebell/dev/fixtures/index.js';
import { screen } from '@testing-library/react-native';
import { enterText, expectText, pressControl } from '../support/actions.js';
import { launchApp, setUpPhoneServer } from '../support/phoneApp.js';
import { openRecords } from '../support/records.js';

const server = setUpPhoneServer();

test("check 5: once the admin approves a guardian's link, their Home shows the rider's card", async () => {
  const provider = await createProvider(server);
  await addRider(provider, { name: 'Maya Chen' });
  await launchApp(server, { account: await createAccount(server, { displayName: 'Grace Chen' }) });
  // The guardian's app stays open while `screen` refers to the admin's.
  const guardianScreen = screen;

  await pressControl('Guardian/Rider');
  await enterText('Invite code', provider.organization.inviteCode);
  await enterText("Rider's name", 'Maya Chen');
  await pressControl('Send request');
  await expectText(/^Waiting/);

  await openRecords(provider.admin, 'Riders');
  await pressControl('1 link request');
  await expectText('Asks to follow “Maya Chen”');
  await pressControl('Maya Chen');
  await pressControl('Approve');
  await pressControl('Approve 1 request');

  await guardianScreen.findByText('No upcoming trips');
  expect(guardianScreen.getByText('Maya Chen')).toBeVisible();
});

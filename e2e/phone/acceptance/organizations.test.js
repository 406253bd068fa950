import { createProvider } from '@ridebell/dev/fixtures/index.js';
import { launchNewAccount, submitLinkRequest, submitSignUp } from '../support/accounts.js';
import { enterText, expectText, openTab, pressControl } from '../support/actions.js';
import { launchApp, setUpPhoneServer } from '../support/phoneApp.js';

const server = setUpPhoneServer();

test('check 1: a new school bus organization opens with empty states, on trial', async () => {
  await launchApp(server);
  await submitSignUp();

  await pressControl('Organization');
  await enterText('Organization name', 'Maple School Bus');
  await pressControl('Type');
  await pressControl('School bus');
  await pressControl('Create organization');

  await expectText('No trips scheduled today');
  await openTab('Records');
  await pressControl('Vehicles');
  await expectText('No vehicles yet — add your first');
  await openTab('Settings');
  await expectText('Trial');
});

test('check 6: the invite code of an ended subscription shows "Provider not subscribed"', async () => {
  const provider = await createProvider(server);
  await server.setSubscriptionState(provider, 'ended');
  await launchNewAccount(server);
  await pressControl('Guardian/Rider');

  await submitLinkRequest(provider);

  await expectText('Provider not subscribed');
});

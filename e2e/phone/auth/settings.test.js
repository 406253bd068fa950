import {
  addStaffMember,
  createProvider,
  createTripScenario,
} from '@ridebell/dev/fixtures/index.js';
import { screen, waitFor } from '@testing-library/react-native';
import { openAdminSettings } from '../support/accounts.js';
import { enterText, expectNoText, expectText, openTab, pressControl } from '../support/actions.js';
import { createPhoneAdapters, launchApp, setUpPhoneServer } from '../support/phoneApp.js';

const server = setUpPhoneServer();

test("a dispatcher sees none of the admin's settings", async () => {
  const provider = await createProvider(server);
  await launchApp(server, { account: await addStaffMember(provider, 'dispatcher') });

  await openTab('Settings');

  await expectText('Closure dates');
  expect(screen.queryAllByText(/^(Staff|Invite code|Details and formats|Subscribe)$/)).toEqual([]);
});

describe('organization details', () => {
  test('saves the phone and the formats', async () => {
    const { admin, path } = await openAdminSettings(server);
    await pressControl('Details and formats');

    await enterText('Dispatch phone', '617 555 0100');
    await pressControl('Clock');
    await pressControl('12-hour');
    await pressControl('Distance');
    await pressControl('Miles');
    await pressControl('Save');

    await expectText('Details saved');
    expect(await admin.api.get(path)).toMatchObject({
      phone: '617 555 0100',
      timeFormat: '12h',
      distanceUnit: 'mi',
    });
  });

  test('refuses a new time zone once there is a manifest', async () => {
    const { admin } = await createTripScenario(server);
    await launchApp(server, { account: admin });
    await openTab('Settings');
    await pressControl('Details and formats');

    await pressControl('Time zone');
    await enterText('Search city, country or zone', 'zurich');
    await pressControl('Zurich');
    await pressControl('Save');

    await expectText("The time zone can't change once there is a manifest.");
  });
});

describe('invite code', () => {
  test('Copy puts the code on the clipboard', async () => {
    const { app, organization } = await openAdminSettings(server);

    await pressControl('Copy');

    await expectText('Invite code copied');
    expect(app.adapters.device.copiedTexts).toEqual([organization.inviteCode]);
  });

  test('Share offers a message with the invite URL', async () => {
    const { app, organization } = await openAdminSettings(server);

    await pressControl('Share');

    expect(app.adapters.device.sharedTexts).toEqual([
      expect.stringContaining(`ridebell://link?code=${organization.inviteCode}`),
    ]);
  });

  test('the QR code encodes the invite URL', async () => {
    const { organization } = await openAdminSettings(server);

    await pressControl('Show QR code');

    const value = `ridebell://link?code=${organization.inviteCode}`;
    await waitFor(() => expect(screen.UNSAFE_queryAllByProps({ value })).toHaveLength(1));
  });

  test('New code replaces the code', async () => {
    const { admin, path, organization } = await openAdminSettings(server);

    await pressControl('New code');
    await pressControl('Replace code');

    await expectText('The invite code was replaced');
    await expectText((await admin.api.get(path)).inviteCode);
    await expectNoText(organization.inviteCode);
  });
});

describe('subscription', () => {
  test('a purchase makes it active', async () => {
    await openAdminSettings(server);

    await pressControl('Subscribe');

    await expectText('Active');
  });

  test('a retry sends the receipt again without a second purchase', async () => {
    const { app } = await openAdminSettings(server);
    const purchaseSpy = jest.spyOn(app.adapters.storeBilling, 'purchaseSubscription');
    app.setOnline(false);
    await pressControl('Subscribe');
    await expectText('Retry');
    app.setOnline(true);

    await pressControl('Retry');

    await expectText('Active');
    expect(purchaseSpy).toHaveBeenCalledTimes(1);
  });

  test('without a store, the state has no purchase button', async () => {
    const adapters = { ...createPhoneAdapters(server), storeBilling: null };

    await openAdminSettings(server, { adapters });

    await expectText('Trial');
    await expectNoText('Subscribe');
  });

  test('a change of state shows what it means', async () => {
    const provider = await openAdminSettings(server);

    await server.setSubscriptionState(provider, 'past_due');

    await expectText(/new ones can't link/);
  });
});

import {
  addGuardian,
  addRider,
  createProvider,
  requestLink,
} from '@ridebell/dev/fixtures/index.js';
import {
  launchNewAccount,
  ROLE_QUESTION,
  submitLinkRequest,
  submitSignUp,
} from '../support/accounts.js';
import { enterText, expectText, findControl, openTab, pressControl } from '../support/actions.js';
import { createPhoneAdapters, launchApp, setUpPhoneServer } from '../support/phoneApp.js';

const server = setUpPhoneServer();

async function listPendingRequests({ admin, path }) {
  return (await admin.api.get(`${path}/link-requests`)).items;
}

async function approvePendingRequest(provider) {
  const [{ id, riderName }] = await listPendingRequests(provider);
  const rider = await addRider(provider, { name: riderName });
  await provider.admin.api.post(`${provider.path}/link-requests/${id}/approve`, {
    riderIds: [rider.id],
  });
}

async function openWaiting() {
  const provider = await createProvider(server);
  const account = await requestLink(provider);
  await launchApp(server, { account });
  await expectText('Waiting for approval');
  return { ...provider, linkRequest: account.linkRequest };
}

async function expectRiderOnHome(riderName) {
  await findControl('Home tab');
  await expectText(riderName);
}

test('Waiting advances to Home on approval', async () => {
  const provider = await openWaiting();

  await approvePendingRequest(provider);

  await expectRiderOnHome('Maya Chen');
});

test('Waiting shows a decline', async () => {
  const { admin, path, linkRequest } = await openWaiting();

  await admin.api.post(`${path}/link-requests/${linkRequest.id}/decline`);

  await expectText('Request declined');
});

test('withdrawing the only request returns to the choice of role', async () => {
  const provider = await openWaiting();

  await pressControl('Withdraw');
  await pressControl('Withdraw request');

  await expectText(ROLE_QUESTION);
  expect(await listPendingRequests(provider)).toEqual([]);
});

test("a rider's request carries their own name", async () => {
  const provider = await createProvider(server);
  const { user } = await launchNewAccount(server);
  await pressControl('Guardian/Rider');

  await enterText('Invite code', provider.organization.inviteCode.toLowerCase());
  await pressControl('Rider');
  await pressControl('Send request');

  await expectText('Waiting for approval');
  expect(await listPendingRequests(provider)).toMatchObject([
    { role: 'rider', riderName: user.displayName },
  ]);
});

test('a request for another rider reuses the invite code', async () => {
  const provider = await createProvider(server);
  await launchNewAccount(server);
  await pressControl('Guardian/Rider');
  await submitLinkRequest(provider);

  await pressControl('Ask for another rider');
  await enterText("Rider's name", 'Leo Chen');
  await pressControl('Send request');

  await expectText('Leo Chen');
  await expectText('Maya Chen');
});

test("the approval of a guardian's second provider returns to Home", async () => {
  const provider = await createProvider(server);
  const secondProvider = await createProvider(server, { name: 'Harbor Charters' });
  await launchApp(server, { account: await addGuardian(provider, [await addRider(provider)]) });
  await pressControl('Link another rider');
  await submitLinkRequest(secondProvider, 'Leo Chen');
  await expectText('Your requests');

  await approvePendingRequest(secondProvider);

  await expectRiderOnHome('Leo Chen');
});

test("the approval of a staff member's request switches to their guardian role", async () => {
  const provider = await createProvider(server);
  await launchApp(server, { account: await requestLink(provider, { account: provider.admin }) });
  await openTab('Settings');
  await pressControl('Account');
  await pressControl('View');
  await expectText('Your requests');

  await approvePendingRequest(provider);

  await expectRiderOnHome('Maya Chen');
});

describe('an invite URL fills in Link Organization', () => {
  const INVITE_URL = 'ridebell://link?code=ABCD2345';

  test('while the app is open', async () => {
    const { admin } = await createProvider(server);
    const { adapters } = await launchApp(server, { account: admin });
    await expectText('Records');

    adapters.links.emitAppUrl(INVITE_URL);

    expect(await findControl('Invite code')).toHaveDisplayValue('ABCD2345');
  });

  test('at a cold start', async () => {
    const { admin } = await createProvider(server);
    const adapters = createPhoneAdapters(server);
    adapters.links.emitAppUrl(INVITE_URL);

    await launchApp(server, { account: admin, adapters });

    expect(await findControl('Invite code')).toHaveDisplayValue('ABCD2345');
  });

  test('after a sign-up', async () => {
    const adapters = createPhoneAdapters(server);
    adapters.links.emitAppUrl(INVITE_URL);
    await launchApp(server, { adapters });

    await submitSignUp();

    expect(await findControl('Invite code')).toHaveDisplayValue('ABCD2345');
  });
});

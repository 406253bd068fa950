import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addGuardian,
  addRider,
  addRiders,
  addStaffMember,
  connectSocket,
  createAccount,
  createProvider,
  createTripScenario,
  listAlerts,
  requestLink,
} from '@ridebell/dev/fixtures/index.js';
import { assertRefusal, repeatRequest } from '../../test/accountSupport.js';
import { setUpTestServer } from '../../test/testServer.js';

const server = setUpTestServer();

/** Creates a provider with Maya Chen and Jonah Reyes, and a pending request by `requester`. */
async function createRequestScenario(options) {
  const provider = await createProvider(server);
  const riders = await addRiders(provider, 2);
  const requester = await requestLink(provider, options);
  const { admin } = provider;
  const path = `${provider.path}/link-requests/${requester.linkRequest.id}`;
  return {
    provider,
    admin,
    riders,
    requester,
    approveRequest: (linkedRiders) =>
      admin.api.sendRequest('POST', `${path}/approve`, {
        riderIds: linkedRiders.map(({ id }) => id),
      }),
    declineRequest: () => admin.api.post(`${path}/decline`),
  };
}

async function listRiderNames({ api }) {
  return (await api.get('/me/riders')).items.map((rider) => rider.name);
}

function postInviteCode({ api }, inviteCode) {
  return api.sendRequest('POST', '/link-requests', {
    inviteCode,
    role: 'guardian',
    riderName: 'Ada',
  });
}

function postGuardianLink({ admin, path }, rider, { user }) {
  return admin.api.sendRequest('POST', `${path}/guardian-links`, {
    riderId: rider.id,
    guardianUserId: user.id,
  });
}

test('an invite code is trimmed and compared without case', async () => {
  const { organization } = await createProvider(server);
  const account = await createAccount(server);

  const response = await postInviteCode(account, ` ${organization.inviteCode.toLowerCase()} `);

  assert.deepEqual([response.status, response.body.status], [201, 'pending']);
});

test('after 10 wrong invite codes, the right one gets a 429', async () => {
  const { organization } = await createProvider(server);
  const account = await createAccount(server);
  await repeatRequest(10, () => postInviteCode(account, '00000000'));

  assertRefusal(await postInviteCode(account, organization.inviteCode), 429, 'rate_limited');
});

test('a pending requester sees no rider', async () => {
  const { requester } = await createRequestScenario();

  assert.deepEqual(await listRiderNames(requester), []);
});

test('a request alerts admins and not dispatchers', async () => {
  const provider = await createProvider(server);
  const dispatcher = await addStaffMember(provider, 'dispatcher');

  await requestLink(provider);

  assert.equal((await listAlerts(provider.admin, 'link_requested')).length, 1);
  assert.deepEqual(await listAlerts(dispatcher), []);
});

test('repeating a pending request returns that request', async () => {
  const { provider, requester } = await createRequestScenario();

  const retry = await requestLink(provider, { account: requester, riderName: 'maya  CHEN' });

  assert.equal(retry.linkRequest.id, requester.linkRequest.id);
});

test('an eleventh pending request with one provider returns 422', async () => {
  const { provider, requester: account } = await createRequestScenario();
  await repeatRequest(9, (index) =>
    requestLink(provider, { account, riderName: `Rider ${index}` }),
  );

  assertRefusal(
    await postInviteCode(account, provider.organization.inviteCode),
    422,
    'too_many_requests',
  );
});

test('withdrawing the only request removes the pending membership', async () => {
  const { requester } = await createRequestScenario();

  await requester.api.delete(`/link-requests/${requester.linkRequest.id}`);

  assert.deepEqual((await requester.api.get('/me')).memberships, []);
});

for (const riderName of ['maya chén', 'Chen, Maya', 'Maia Chen', 'Maya']) {
  test(`a request for "${riderName}" suggests Maya Chen`, async () => {
    const { admin, provider } = await createRequestScenario({ riderName });

    const { items } = await admin.api.get(`${provider.path}/link-requests`);

    assert.deepEqual(
      items[0].suggestedRiders.map((rider) => rider.name),
      ['Maya Chen'],
    );
  });
}

test('an approval links every chosen rider', async () => {
  const { approveRequest, riders, requester } = await createRequestScenario();

  await approveRequest(riders);

  assert.deepEqual(await listRiderNames(requester), ['Jonah Reyes', 'Maya Chen']);
});

test("an approval alerts the requester's socket", async () => {
  const { approveRequest, riders, requester } = await createRequestScenario();
  const socket = await connectSocket(requester);

  await approveRequest([riders[0]]);

  assert.equal((await socket.waitForPayload('alert')).kind, 'link_decided');
});

test("an approval that includes another organization's rider links nobody", async () => {
  const { approveRequest, riders, requester } = await createRequestScenario();
  const otherRider = await addRider(await createProvider(server));

  assertRefusal(await approveRequest([riders[0], otherRider]), 404, 'not_found');
  assert.deepEqual(await listRiderNames(requester), []);
});

test('a declined request cannot be approved', async () => {
  const { approveRequest, declineRequest, riders } = await createRequestScenario();
  await declineRequest();

  assertRefusal(await approveRequest(riders), 409, 'already_decided');
});

test('declining alerts the requester', async () => {
  const { declineRequest, requester } = await createRequestScenario();

  await declineRequest();

  assert.match((await listAlerts(requester, 'link_decided'))[0].body, /declined/);
});

test("declining a request keeps the requester's other link", async () => {
  const { declineRequest, provider, riders, requester } = await createRequestScenario();
  await addGuardian(provider, [riders[1]], { account: requester });

  await declineRequest();

  assert.deepEqual(await listRiderNames(requester), ['Jonah Reyes']);
});

test('approving the role rider sets riderUserId', async () => {
  const { approveRequest, admin, provider, riders, requester } = await createRequestScenario({
    role: 'rider',
  });

  await approveRequest([riders[0]]);

  const rider = await admin.api.get(`${provider.path}/riders/${riders[0].id}`);
  assert.equal(rider.riderUserId, requester.user.id);
});

test('the role rider cannot be approved for two riders', async () => {
  const { approveRequest, riders } = await createRequestScenario({ role: 'rider' });

  assertRefusal(await approveRequest(riders), 422, 'one_rider_only');
});

test('the role rider cannot be approved for a rider who has an account', async () => {
  const { approveRequest, provider, riders } = await createRequestScenario({ role: 'rider' });
  await addGuardian(provider, [riders[0]], { role: 'rider' });

  assertRefusal(await approveRequest([riders[0]]), 409, 'rider_has_account');
});

test("unlinking a rider's account removes their card", async () => {
  const { approveRequest, admin, provider, riders, requester } = await createRequestScenario({
    role: 'rider',
  });
  await approveRequest([riders[0]]);

  await admin.api.delete(`${provider.path}/riders/${riders[0].id}/account`);

  assert.deepEqual(await listRiderNames(requester), []);
});

test('an admin can add a sibling to a linked guardian', async () => {
  const { provider, riders, guardian } = await createTripScenario(server);

  await postGuardianLink(provider, riders[1], guardian);

  assert.deepEqual((await listRiderNames(guardian)).sort(), ['Jonah Reyes', 'Maya Chen']);
});

test('repeating a guardian link returns the existing one', async () => {
  const { provider, riders, guardian } = await createTripScenario(server);

  const { body } = await postGuardianLink(provider, riders[0], guardian);

  assert.deepEqual(body, guardian.guardianLinks[0]);
});

test('a user who never requested a link cannot be linked', async () => {
  const { provider, riders } = await createRequestScenario();
  const account = await createAccount(server);

  assertRefusal(await postGuardianLink(provider, riders[0], account), 404, 'not_found');
});

test('revoking a link removes only that rider', async () => {
  const { admin, provider, riders, guardian } = await createTripScenario(server);
  await postGuardianLink(provider, riders[1], guardian);

  await admin.api.delete(`${provider.path}/guardian-links/${guardian.guardianLinks[0].id}`);

  assert.deepEqual(await listRiderNames(guardian), ['Jonah Reyes']);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addStaffMember,
  createAccount,
  createProvider,
  createTripScenario,
  listAlerts,
  registerPushToken,
  sendEvent,
} from '@ridebell/dev/fixtures/index.js';
import {
  assertRefusal,
  isSessionValid,
  listTablesContaining,
  postWithoutSession,
} from '../../test/accountSupport.js';
import { setUpTestServer, TODAY } from '../../test/testServer.js';

const server = setUpTestServer();

/** Creates a trip whose guardian, named `displayName`, has cancelled Maya Chen's pickup. */
async function createCancelledRide(displayName) {
  const scenario = await createTripScenario(server);
  const { guardian, manifest, pickup } = scenario;
  await guardian.api.patch('/me', { displayName });
  await sendEvent(guardian, manifest, { kind: 'cancel_stop', stopId: pickup.id });
  return scenario;
}

test('a profile update keeps the fields that it omits', async () => {
  const { api } = await createAccount(server);
  await api.patch('/me', { phone: '617 555 0142' });

  const user = await api.patch('/me', { displayName: ' Alex Kim ' });

  assert.deepEqual([user.displayName, user.phone], ['Alex Kim', '617 555 0142']);
});

test('a profile update does not change the email', async () => {
  const { api, email } = await createAccount(server);

  assert.equal((await api.patch('/me', { email: 'other@example.com' })).email, email);
});

test("GET /me lists a user's memberships in every organization", async () => {
  const { guardian } = await createTripScenario(server);
  await addStaffMember(await createProvider(server, { name: 'Harbor Vans' }), 'driver', {
    account: guardian,
  });

  const { memberships } = await guardian.api.get('/me');

  assert.deepEqual(
    memberships.map(({ role, organization }) => `${role} at ${organization.name}`),
    ['driver at Harbor Vans', 'guardian at Maple School Bus'],
  );
});

test('deleting an account revokes its session', async () => {
  const { api, token } = await createAccount(server);

  await api.delete('/me');

  assert.equal(await isSessionValid(server, token), false);
});

test("deleting an account leaves the user's name, email, phone and push token in no table", async () => {
  const { guardian, admin, provider } = await createCancelledRide('Wilma Zeller');
  const { email } = guardian;
  await guardian.api.patch('/me', { phone: '617 555 0199' });
  const pushToken = await registerPushToken(guardian);
  await admin.api.post(`${provider.path}/invitations`, { email, role: 'driver' });
  await postWithoutSession(server, '/auth/code/request', { email });

  await guardian.api.delete('/me');

  for (const value of ['Wilma Zeller', email, '617 555 0199', pushToken]) {
    assert.deepEqual(await listTablesContaining(server, value), [], value);
  }
});

test('deleting an account also removes a name that the user had earlier', async () => {
  const { guardian } = await createCancelledRide('Vera (Mom) Yost');
  await guardian.api.patch('/me', { displayName: 'Vera \\1 Lang' });

  await guardian.api.delete('/me');

  assert.deepEqual(await listTablesContaining(server, 'Vera '), []);
});

test("deleting an account keeps a rider's name that contains the user's name", async () => {
  const { guardian, admin } = await createCancelledRide('Chen');

  await guardian.api.delete('/me');

  const [alert] = await listAlerts(admin, 'cancel_stop');
  assert.match(alert.body, /Maya Chen.* by A deleted user/);
});

test("a deleted user's events stay in the event log", async () => {
  const { guardian, admin, manifest } = await createCancelledRide('Grace Chen');

  await guardian.api.delete('/me');

  const { items } = await admin.api.get(`/manifests/${manifest.id}/events`);
  assert.deepEqual(
    items.map(({ kind, byName }) => [kind, byName]),
    [['cancel_stop', 'A deleted user']],
  );
});

test("a new account with a deleted guardian's email has no riders", async () => {
  const { guardian } = await createTripScenario(server);
  await guardian.api.delete('/me');

  const { api } = await createAccount(server, { email: guardian.email });

  assert.deepEqual((await api.get('/me/riders')).items, []);
});

test('the last admin of an organization with other members cannot delete their account', async () => {
  const provider = await createProvider(server);
  await addStaffMember(provider, 'dispatcher');

  assertRefusal(await provider.admin.api.sendRequest('DELETE', '/me'), 409, 'last_admin');
});

test("deleting an organization's only member closes it to link requests", async () => {
  const { admin, organization } = await createProvider(server);
  const { api } = await createAccount(server);

  await admin.api.delete('/me');

  const input = { inviteCode: organization.inviteCode, role: 'guardian', riderName: 'Maya' };
  assertRefusal(
    await api.sendRequest('POST', '/link-requests', input),
    403,
    'provider_not_subscribed',
  );
});

test("deleting an account removes the user's name from the alerts of an absence", async () => {
  const { guardian, admin, riders } = await createTripScenario(server);
  await guardian.api.post(`/riders/${riders[0].id}/absences`, { startDate: TODAY, endDate: TODAY });

  await guardian.api.delete('/me');

  const [alert] = await listAlerts(admin, 'cancel_stop');
  assert.match(alert.body, /^A deleted user marked Maya Chen as not riding/);
});

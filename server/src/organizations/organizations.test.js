import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  addManifest,
  addStaffMember,
  createProvider,
  createTripScenario,
  requestLink,
} from '@ridebell/dev/fixtures/index.js';
import { assertRefusal } from '../../test/accountSupport.js';
import { setUpTestServer } from '../../test/testServer.js';
import { generateCode } from './codes.js';

const server = setUpTestServer();

async function getMembershipPath(provider, account) {
  const { memberships } = await account.api.get('/me');
  return `${provider.path}/memberships/${memberships[0].id}`;
}

test('a new organization is on trial, whatever the request says', async () => {
  const { organization } = await createProvider(server, { subscriptionState: 'active' });

  assert.equal(organization.subscriptionState, 'trial');
});

test('repeating a create with its id returns the same organization', async () => {
  const { admin, organization } = await createProvider(server, { id: randomUUID() });

  const retry = await createProvider(server, { admin, id: organization.id });

  assert.deepEqual(retry.organization, organization);
});

test("a create with the id of someone else's organization returns 409", async () => {
  const { organization } = await createProvider(server);

  await assert.rejects(createProvider(server, { id: organization.id }), /409.*id_conflict/);
});

test('generated codes omit 0, O, 1, I and L', () => {
  assert.match(generateCode(5000), /^[A-HJKMNP-Z2-9]{5000}$/);
});

test('rotating the invite code replaces the code that links', async () => {
  const provider = await createProvider(server);

  const organization = await provider.admin.api.post(`${provider.path}/invite-code/rotate`);

  await assert.rejects(requestLink(provider), /404.*invalid_invite_code/);
  await assert.doesNotReject(requestLink({ ...provider, organization }));
});

test('a dispatcher does not receive the invite code', async () => {
  const provider = await createProvider(server);
  const { api } = await addStaffMember(provider, 'dispatcher');

  const responses = [await api.get('/me'), await api.get(provider.path)];

  assert.equal(JSON.stringify(responses).includes(provider.organization.inviteCode), false);
});

test('an update changes only the given fields', async () => {
  const { admin, path, organization } = await createProvider(server);

  const updatedOrganization = await admin.api.patch(path, { timeFormat: '12h' });

  assert.deepEqual(updatedOrganization, { ...organization, timeFormat: '12h' });
});

test('the time zone is fixed once there is a manifest', async () => {
  const provider = await createProvider(server);
  await addManifest(provider, { status: 'draft' });

  const response = await provider.admin.api.sendRequest('PATCH', provider.path, {
    timeZone: 'America/Denver',
  });

  assertRefusal(response, 422, 'time_zone_fixed');
});

test('a deleted draft does not fix the time zone', async () => {
  const provider = await createProvider(server);
  const { api } = provider.admin;
  const draft = await addManifest(provider, { status: 'draft' });
  await api.delete(`/manifests/${draft.id}`);

  const { timeZone } = await api.patch(provider.path, { timeZone: 'America/Denver' });

  assert.equal(timeZone, 'America/Denver');
});

test('the member list holds only staff by default', async () => {
  const { admin, provider } = await createTripScenario(server);

  const { items } = await admin.api.get(`${provider.path}/memberships`);

  assert.deepEqual(
    items.map((member) => member.role),
    ['admin', 'driver'],
  );
});

test('a role change replaces the former role', async () => {
  const provider = await createProvider(server);
  const member = await addStaffMember(provider, 'admin');

  await provider.admin.api.patch(await getMembershipPath(provider, member), { role: 'dispatcher' });

  const { memberships } = await member.api.get('/me');
  assert.deepEqual(
    memberships.map(({ role }) => role),
    ['dispatcher'],
  );
});

test('a role change to driver creates a driver record', async () => {
  const provider = await createProvider(server);
  const member = await addStaffMember(provider, 'dispatcher');

  await provider.admin.api.patch(await getMembershipPath(provider, member), { role: 'driver' });

  const { items } = await provider.admin.api.get(`${provider.path}/drivers`);
  assert.deepEqual(
    items.map((driver) => driver.userId),
    [member.user.id],
  );
});

test('a role change cannot make a guardian staff', async () => {
  const { admin, provider, guardian } = await createTripScenario(server);
  const path = await getMembershipPath(provider, guardian);

  assertRefusal(await admin.api.sendRequest('PATCH', path, { role: 'admin' }), 422, 'not_staff');
});

test('the last admin cannot be removed', async () => {
  const provider = await createProvider(server);
  const path = await getMembershipPath(provider, provider.admin);

  assertRefusal(await provider.admin.api.sendRequest('DELETE', path), 409, 'last_admin');
});

test('the last admin cannot take another role', async () => {
  const provider = await createProvider(server);
  const path = await getMembershipPath(provider, provider.admin);

  const response = await provider.admin.api.sendRequest('PATCH', path, { role: 'driver' });

  assertRefusal(response, 409, 'last_admin');
});

test('of two admins who leave concurrently, one stays', async () => {
  const provider = await createProvider(server);
  const admins = [provider.admin, await addStaffMember(provider, 'admin')];

  const responses = await Promise.all(
    admins.map(async (admin) =>
      admin.api.sendRequest('DELETE', await getMembershipPath(provider, admin)),
    ),
  );

  assert.deepEqual(responses.map((response) => response.status).sort(), [204, 409]);
});

for (const role of ['driver', 'guardian']) {
  test(`a removed ${role} can no longer read their manifest`, async () => {
    const { admin, provider, manifest, [role]: member } = await createTripScenario(server);

    await admin.api.delete(await getMembershipPath(provider, member));

    assertRefusal(
      await member.api.sendRequest('GET', `/manifests/${manifest.id}`),
      404,
      'not_found',
    );
  });
}

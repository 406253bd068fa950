import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  addDriver,
  addDriverRecord,
  addStaffMember,
  createAccount,
  createProvider,
  generateEmail,
} from '@ridebell/dev/fixtures/index.js';
import {
  assertRefusal,
  DAY_MINUTES,
  listTablesContaining,
  repeatRequest,
} from '../../test/accountSupport.js';
import { setUpTestServer } from '../../test/testServer.js';

const server = setUpTestServer();

function postInvitation({ admin, path }, fields) {
  return admin.api.sendRequest('POST', `${path}/invitations`, {
    email: generateEmail(),
    role: 'driver',
    ...fields,
  });
}

async function createInvitationScenario(fields) {
  const provider = await createProvider(server);
  const invitee = await createAccount(server);
  const { body: invitation } = await postInvitation(provider, { email: invitee.email, ...fields });
  return { provider, invitee, invitation, path: `${provider.path}/invitations/${invitation.id}` };
}

function acceptInvitation({ api }, { invitationCode }) {
  return api.sendRequest('POST', '/invitations/accept', { invitationCode });
}

async function listItems({ admin, path }, collection) {
  return (await admin.api.get(`${path}/${collection}`)).items;
}

test('returns 429 for the 11th invitation to one email, from any organization', async () => {
  const email = generateEmail();
  const provider = await createProvider(server);
  await repeatRequest(10, () => postInvitation(provider, { email }));

  const response = await postInvitation(await createProvider(server), { email });

  assertRefusal(response, 429, 'rate_limited');
});

test('an invitation emails its code to the invitee', async () => {
  const { invitee, invitation } = await createInvitationScenario();

  const email = server.mailer.emails.findLast(({ to }) => to === invitee.email);
  assert.match(email.text, new RegExp(`code is ${invitation.invitationCode}`));
});

test('an invitation code is not stored in plain text', async () => {
  const { invitation } = await createInvitationScenario();

  assert.deepEqual(await listTablesContaining(server, invitation.invitationCode), []);
});

test('accepting an invitation returns an active membership in its role', async () => {
  const { invitee, invitation, provider } = await createInvitationScenario({ role: 'dispatcher' });

  const { body } = await acceptInvitation(invitee, invitation);

  assert.deepEqual(
    [body.orgId, body.role, body.status],
    [provider.organization.id, 'dispatcher', 'active'],
  );
});

test('an invitation code is trimmed and compared without case', async () => {
  const { invitee, invitation } = await createInvitationScenario();
  const invitationCode = ` ${invitation.invitationCode.toLowerCase()} `;

  assert.equal((await acceptInvitation(invitee, { invitationCode })).status, 200);
});

test('an invitation is refused for another email', async () => {
  const { invitation } = await createInvitationScenario();
  const otherAccount = await createAccount(server);

  assertRefusal(await acceptInvitation(otherAccount, invitation), 404, 'invalid_invitation');
});

test('an invitation is valid just before 7 days have passed', async () => {
  const { invitee, invitation } = await createInvitationScenario();
  server.clock.advanceMinutes(7 * DAY_MINUTES - 1);

  assert.equal((await acceptInvitation(invitee, invitation)).status, 200);
});

test('an invitation expires after 7 days', async () => {
  const { invitee, invitation } = await createInvitationScenario();
  server.clock.advanceMinutes(7 * DAY_MINUTES);

  assertRefusal(await acceptInvitation(invitee, invitation), 404, 'invalid_invitation');
});

test('a used invitation is refused', async () => {
  const { invitee, invitation } = await createInvitationScenario();
  await acceptInvitation(invitee, invitation);

  assertRefusal(await acceptInvitation(invitee, invitation), 404, 'invalid_invitation');
});

test('a revoked invitation is refused', async () => {
  const { provider, invitee, invitation, path } = await createInvitationScenario();

  await provider.admin.api.delete(path);

  assertRefusal(await acceptInvitation(invitee, invitation), 404, 'invalid_invitation');
});

test('removing a staff member revokes their unused invitation', async () => {
  const { provider, invitee, invitation } = await createInvitationScenario({ role: 'dispatcher' });
  const { membership } = await addStaffMember(provider, 'admin', { account: invitee });

  await provider.admin.api.delete(`${provider.path}/memberships/${membership.id}`);

  assertRefusal(await acceptInvitation(invitee, invitation), 404, 'invalid_invitation');
});

test('resending an invitation invalidates its earlier code', async () => {
  const { provider, invitee, invitation, path } = await createInvitationScenario();

  await provider.admin.api.post(`${path}/resend`);

  assertRefusal(await acceptInvitation(invitee, invitation), 404, 'invalid_invitation');
});

test('resending an expired invitation gives a valid code', async () => {
  const { provider, invitee, path } = await createInvitationScenario();
  server.clock.advanceMinutes(8 * DAY_MINUTES);

  const invitation = await provider.admin.api.post(`${path}/resend`);

  assert.equal((await acceptInvitation(invitee, invitation)).status, 200);
});

test('a resend whose email fails keeps the earlier code valid', async ({ mock }) => {
  const { provider, invitee, invitation, path } = await createInvitationScenario();
  mock.method(server.mailer, 'sendEmail', () => Promise.reject(new Error('SMTP timeout')));

  const response = await provider.admin.api.sendRequest('POST', `${path}/resend`);

  assertRefusal(response, 503, 'email_unavailable');
  assert.equal((await acceptInvitation(invitee, invitation)).status, 200);
});

test('repeating a create with its id leaves one invitation', async () => {
  const { provider, invitation } = await createInvitationScenario({ id: randomUUID() });

  const response = await postInvitation(provider, { id: invitation.id, email: invitation.email });

  assert.equal(response.status, 201);
  assert.equal((await listItems(provider, 'invitations')).length, 1);
});

test("a create with another invitation's id is refused before an email is sent", async () => {
  const { provider, invitation } = await createInvitationScenario();
  const emailCount = server.mailer.emails.length;

  assertRefusal(await postInvitation(provider, { id: invitation.id }), 409, 'id_conflict');
  assert.equal(server.mailer.emails.length, emailCount);
});

test('inviting a member to the role that they hold returns 409', async () => {
  const provider = await createProvider(server);

  const response = await postInvitation(provider, { email: provider.admin.email, role: 'admin' });

  assertRefusal(response, 409, 'already_member');
});

test('after 10 wrong invitation codes, the right one gets a 429', async () => {
  const { invitee, invitation } = await createInvitationScenario();
  await repeatRequest(10, () => acceptInvitation(invitee, { invitationCode: '0000000000' }));

  assertRefusal(await acceptInvitation(invitee, invitation), 429, 'rate_limited');
});

test('a driver invitation that names no record creates one', async () => {
  const { provider, invitee, invitation } = await createInvitationScenario();

  await acceptInvitation(invitee, invitation);

  const drivers = await listItems(provider, 'drivers');
  assert.deepEqual(
    drivers.map(({ name, userId }) => [name, userId]),
    [['Alex Morgan', invitee.user.id]],
  );
});

test('a driver invitation that names a record sets its userId', async () => {
  const provider = await createProvider(server);

  const { record, user } = await addDriver(provider);

  const drivers = await listItems(provider, 'drivers');
  assert.deepEqual(
    drivers.map(({ id, userId }) => [id, userId]),
    [[record.id, user.id]],
  );
});

test('an invitation for a driver record that has an account returns 409', async () => {
  const provider = await createProvider(server);
  const { record } = await addDriver(provider);

  assertRefusal(await postInvitation(provider, { driverId: record.id }), 409, 'driver_has_account');
});

test("an invitation for another organization's driver record returns 404", async () => {
  const provider = await createProvider(server);
  const record = await addDriverRecord(await createProvider(server));

  assertRefusal(await postInvitation(provider, { driverId: record.id }), 404, 'not_found');
});

import { randomUUID } from 'node:crypto';
import { createFakeReceipt } from '@ridebell/dev/fakes/server/fakeStoreBilling.js';
import {
  addRider,
  addStaffMember,
  createProvider,
  generateEmail,
  requestLink,
} from '@ridebell/dev/fixtures/index.js';
import { ADMIN, defineOwnerPolicy, DISPATCH, PUBLIC, SIGNED_IN, STAFF } from './policies.js';
import { addResource } from './scenario.js';

const DESTRUCTIVE = { isDestructive: true };

async function prepareSignInCode({ server, callers }) {
  const email = generateEmail();
  await callers.anonymous.api.post('/auth/code/request', { email });
  return { body: { email, code: server.mailer.emails.at(-1).text.match(/\d{6}/)[0] } };
}

async function prepareAcceptance({ server, callers }, { email }) {
  const { admin, path } = await createProvider(server, { admin: callers.outsider });
  const { invitationCode } = await admin.api.post(`${path}/invitations`, { email, role: 'driver' });
  return { body: { invitationCode } };
}

async function prepareInvitation(scenario) {
  const { id } = await addResource(scenario, 'invitations', {
    email: generateEmail(),
    role: 'driver',
  });
  return { id };
}

async function prepareMembership({ provider }) {
  return { id: (await addStaffMember(provider, 'dispatcher')).membership.id };
}

async function prepareLinkRequest({ provider }) {
  return { id: (await requestLink(provider)).linkRequest.id };
}

async function prepareGuardianLink({ provider, guardian }) {
  const rider = await addRider(provider);
  return { body: { id: randomUUID(), riderId: rider.id, guardianUserId: guardian.user.id } };
}

export const ACCOUNT_ROUTES = [
  ['GET /health', PUBLIC],
  [
    'POST /auth/signup',
    PUBLIC,
    () => ({ body: { displayName: 'Alex', email: generateEmail(), password: randomUUID() } }),
  ],
  [
    'POST /auth/login',
    PUBLIC,
    ({ driver: { email, password } }) => ({ body: { email, password } }),
  ],
  ['POST /auth/code/request', PUBLIC, () => ({ body: { email: generateEmail() } })],
  ['POST /auth/code/verify', PUBLIC, prepareSignInCode],
  ['POST /auth/logout', SIGNED_IN, undefined, DESTRUCTIVE],
  ['GET /me', SIGNED_IN],
  ['PATCH /me', SIGNED_IN, () => ({ body: { displayName: 'Alex', phone: '617 555 0142' } })],
  [
    'PUT /me/password',
    SIGNED_IN,
    (_scenario, { password }) => ({ body: { currentPassword: password, password } }),
  ],
  ['DELETE /me', SIGNED_IN, undefined, DESTRUCTIVE],

  [
    'POST /organizations',
    SIGNED_IN,
    () => ({ body: { id: randomUUID(), name: 'Harbor Vans', type: 'other', timeZone: 'UTC' } }),
  ],
  ['GET ORG', STAFF],
  ['PATCH ORG', ADMIN, () => ({ body: { timeZone: 'America/New_York', phone: '617 555 0100' } })],
  ['POST ORG/invite-code/rotate', ADMIN, undefined, DESTRUCTIVE],
  [
    'POST ORG/subscription/receipts',
    ADMIN,
    ({ manifest }) => ({ body: { receipt: createFakeReceipt(manifest.orgId, randomUUID()) } }),
  ],
  ['GET ORG/memberships', ADMIN, () => ({ query: { role: 'guardian' } })],
  [
    'PATCH ORG/memberships/:id',
    ADMIN,
    async (scenario) => ({ ...(await prepareMembership(scenario)), body: { role: 'driver' } }),
  ],
  ['DELETE ORG/memberships/:id', ADMIN, prepareMembership],
  ['GET ORG/invitations', ADMIN],
  [
    'POST ORG/invitations',
    ADMIN,
    () => ({ body: { id: randomUUID(), email: generateEmail(), role: 'driver', driverId: null } }),
  ],
  ['POST ORG/invitations/:id/resend', ADMIN, prepareInvitation],
  ['DELETE ORG/invitations/:id', ADMIN, prepareInvitation],
  ['POST /invitations/accept', SIGNED_IN, prepareAcceptance],

  [
    'POST /link-requests',
    SIGNED_IN,
    ({ otherProvider: { organization } }) => ({
      body: {
        id: randomUUID(),
        inviteCode: organization.inviteCode,
        role: 'rider',
        riderName: 'Al',
      },
    }),
  ],
  [
    'DELETE /link-requests/:id',
    defineOwnerPolicy('guardian'),
    async ({ provider, guardian }) => ({
      id: (await requestLink(provider, { account: guardian })).linkRequest.id,
    }),
  ],
  ['GET ORG/link-requests', ADMIN],
  [
    'POST ORG/link-requests/:id/approve',
    ADMIN,
    async (scenario) => ({
      ...(await prepareLinkRequest(scenario)),
      body: { riderIds: [scenario.riders[1].id] },
    }),
  ],
  ['POST ORG/link-requests/:id/decline', ADMIN, prepareLinkRequest],
  ['POST ORG/guardian-links', ADMIN, prepareGuardianLink, { hasIdsInBody: true }],
  [
    'DELETE ORG/guardian-links/:id',
    ADMIN,
    async (scenario) => {
      const { body } = await prepareGuardianLink(scenario);
      return { id: (await addResource(scenario, 'guardian-links', body)).id };
    },
  ],
  ['GET ORG/riders/:id/links', DISPATCH, ({ riders }) => ({ id: riders[0].id })],
  ['DELETE ORG/riders/:id/account', ADMIN, ({ riders }) => ({ id: riders[1].id })],
];

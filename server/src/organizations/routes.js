import {
  ADMIN_ROLES,
  idSchema,
  invitationAcceptanceSchema,
  invitationSchema,
  listQuerySchema,
  organizationSchema,
  ROLES,
  STAFF_ROLES,
  staffRoleSchema,
  storeReceiptSchema,
} from '@ridebell/domain';
import { z } from 'zod';
import { requireRole } from '../access/middleware.js';
import { serializeOrganization } from '../access/organizationAccess.js';
import { parseInput } from '../http/parseInput.js';
import { createRouter } from '../http/router.js';
import {
  acceptInvitation,
  createInvitation,
  listInvitations,
  resendInvitation,
  revokeInvitation,
} from './invitations.js';
import { changeStaffRole, deleteMembership, listMembers } from './memberships.js';
import { createOrganization, rotateInviteCode, updateOrganization } from './saveOrganization.js';
import { redeemReceipt } from './subscription.js';

const creationSchema = organizationSchema.extend({ id: idSchema.optional() });
const updateSchema = organizationSchema.partial();
const memberQuerySchema = listQuerySchema.extend({ role: z.enum(ROLES).optional() });

export function createOrganizationRouter(context) {
  const router = createRouter();
  const requireAdmin = requireRole(context, ADMIN_ROLES);

  router.post('/organizations', async ({ user, body }, response) => {
    response
      .status(201)
      .json(await createOrganization(context, user, parseInput(creationSchema, body)));
  });

  router.get('/organizations/:orgId', requireRole(context, STAFF_ROLES), ({ actor }, response) => {
    response.json(serializeOrganization(actor.organization, actor.role));
  });

  router.patch('/organizations/:orgId', requireAdmin, async ({ actor, body }, response) => {
    response.json(
      await updateOrganization(context, actor.organization, parseInput(updateSchema, body)),
    );
  });

  router.post(
    '/organizations/:orgId/invite-code/rotate',
    requireAdmin,
    async ({ params }, response) => {
      response.json(await rotateInviteCode(context, params.orgId));
    },
  );

  router.post(
    '/organizations/:orgId/subscription/receipts',
    requireAdmin,
    async ({ actor, body }, response) => {
      response.json(
        await redeemReceipt(
          context,
          actor.organization,
          parseInput(storeReceiptSchema, body).receipt,
        ),
      );
    },
  );

  router.get(
    '/organizations/:orgId/memberships',
    requireAdmin,
    async ({ params, query }, response) => {
      response.json(await listMembers(context, params.orgId, parseInput(memberQuerySchema, query)));
    },
  );

  router.patch(
    '/organizations/:orgId/memberships/:id',
    requireAdmin,
    async ({ params, body }, response) => {
      response.json(
        await changeStaffRole(
          context,
          params.orgId,
          params.id,
          parseInput(staffRoleSchema, body).role,
        ),
      );
    },
  );

  router.delete(
    '/organizations/:orgId/memberships/:id',
    requireAdmin,
    async ({ params }, response) => {
      await deleteMembership(context, params.orgId, params.id);
      response.status(204).end();
    },
  );

  router.get('/organizations/:orgId/invitations', requireAdmin, async ({ params }, response) => {
    response.json(await listInvitations(context, params.orgId));
  });

  router.post(
    '/organizations/:orgId/invitations',
    requireAdmin,
    async ({ actor, body }, response) => {
      response
        .status(201)
        .json(await createInvitation(context, actor, parseInput(invitationSchema, body)));
    },
  );

  router.post(
    '/organizations/:orgId/invitations/:id/resend',
    requireAdmin,
    async ({ actor, params }, response) => {
      response.json(await resendInvitation(context, actor, params.id));
    },
  );

  router.delete(
    '/organizations/:orgId/invitations/:id',
    requireAdmin,
    async ({ params }, response) => {
      await revokeInvitation(context, params.orgId, params.id);
      response.status(204).end();
    },
  );

  router.post('/invitations/accept', async ({ user, body, ip }, response) => {
    const { invitationCode } = parseInput(invitationAcceptanceSchema, body);
    response.json(await acceptInvitation(context, user, invitationCode, ip));
  });

  return router;
}

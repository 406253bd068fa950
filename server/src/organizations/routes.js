import {
  ADMIN_ROLES,
  generatedIdSchema,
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
import { changeStaffRole, deleteMembership, listMembers } from './manageMembers.js';
import { createOrganization, rotateInviteCode, updateOrganization } from './saveOrganization.js';
import { redeemReceipt } from './subscription.js';

const creationSchema = organizationSchema.extend({ id: generatedIdSchema });
const updateSchema = organizationSchema.partial();
const memberQuerySchema = listQuerySchema.extend({ role: z.enum(ROLES).optional() });

const PATH = '/organizations/:orgId';

export function createOrganizationRouter(context) {
  const router = createRouter();
  const requireAdmin = requireRole(context, ADMIN_ROLES);

  router.post('/organizations', async ({ user, body }, response) => {
    const input = parseInput(creationSchema, body);
    response.status(201).json(await createOrganization(context, user, input));
  });

  router.get(PATH, requireRole(context, STAFF_ROLES), ({ actor }, response) => {
    response.json(serializeOrganization(actor.organization, actor.role));
  });

  router.patch(PATH, requireAdmin, async ({ actor, body }, response) => {
    const update = parseInput(updateSchema, body);
    response.json(await updateOrganization(context, actor.organization, update));
  });

  router.post(`${PATH}/invite-code/rotate`, requireAdmin, async ({ params }, response) => {
    response.json(await rotateInviteCode(context, params.orgId));
  });

  router.post(`${PATH}/subscription/receipts`, requireAdmin, async ({ actor, body }, response) => {
    const { receipt } = parseInput(storeReceiptSchema, body);
    response.json(await redeemReceipt(context, actor.organization, receipt));
  });

  router.get(`${PATH}/memberships`, requireAdmin, async ({ params, query }, response) => {
    response.json(await listMembers(context, params.orgId, parseInput(memberQuerySchema, query)));
  });

  router.patch(`${PATH}/memberships/:id`, requireAdmin, async ({ params, body }, response) => {
    const { role } = parseInput(staffRoleSchema, body);
    response.json(await changeStaffRole(context, params.orgId, params.id, role));
  });

  router.delete(`${PATH}/memberships/:id`, requireAdmin, async ({ params }, response) => {
    await deleteMembership(context, params.orgId, params.id);
    response.status(204).end();
  });

  router.get(`${PATH}/invitations`, requireAdmin, async ({ params }, response) => {
    response.json(await listInvitations(context, params.orgId));
  });

  router.post(`${PATH}/invitations`, requireAdmin, async ({ actor, body }, response) => {
    const input = parseInput(invitationSchema, body);
    response.status(201).json(await createInvitation(context, actor, input));
  });

  router.post(`${PATH}/invitations/:id/resend`, requireAdmin, async (request, response) => {
    response.json(await resendInvitation(context, request.actor, request.params.id));
  });

  router.delete(`${PATH}/invitations/:id`, requireAdmin, async ({ params }, response) => {
    await revokeInvitation(context, params.orgId, params.id);
    response.status(204).end();
  });

  router.post('/invitations/accept', async ({ user, body, ip }, response) => {
    const { invitationCode } = parseInput(invitationAcceptanceSchema, body);
    response.json(await acceptInvitation(context, user, invitationCode, ip));
  });

  return router;
}

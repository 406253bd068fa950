import {
  ADMIN_ROLES,
  DISPATCH_ROLES,
  guardianLinkSchema,
  linkApprovalSchema,
  linkRequestSchema,
  listQuerySchema,
} from '@ridebell/domain';
import { requireRole } from '../access/middleware.js';
import { parseInput } from '../http/parseInput.js';
import { createRouter } from '../http/router.js';
import { approveLinkRequest, declineLinkRequest } from './decideLinkRequest.js';
import { listLinkRequests } from './listLinkRequests.js';
import { requestLink, withdrawLinkRequest } from './requestLink.js';
import {
  createGuardianLink,
  listRiderLinks,
  revokeGuardianLink,
  unlinkRiderAccount,
} from './riderLinks.js';

const PATH = '/organizations/:orgId';

export function createLinkRouter(context) {
  const router = createRouter();
  const requireAdmin = requireRole(context, ADMIN_ROLES);
  const requireDispatch = requireRole(context, DISPATCH_ROLES);

  router.post('/link-requests', async ({ user, body, ip }, response) => {
    const input = parseInput(linkRequestSchema, body);
    response.status(201).json(await requestLink(context, user, input, ip));
  });

  router.delete('/link-requests/:id', async ({ user, params }, response) => {
    await withdrawLinkRequest(context, user.id, params.id);
    response.status(204).end();
  });

  router.get(`${PATH}/link-requests`, requireAdmin, async ({ params, query }, response) => {
    const pageQuery = parseInput(listQuerySchema, query);
    response.json(await listLinkRequests(context, params.orgId, pageQuery));
  });

  router.post(`${PATH}/link-requests/:id/approve`, requireAdmin, async (request, response) => {
    const { actor, params, body } = request;
    const { riderIds } = parseInput(linkApprovalSchema, body);
    const links = await approveLinkRequest(context, actor.organization, params.id, riderIds);
    response.json({ guardianLinks: links });
  });

  router.post(`${PATH}/link-requests/:id/decline`, requireAdmin, async (request, response) => {
    await declineLinkRequest(context, request.actor.organization, request.params.id);
    response.status(204).end();
  });

  router.post(`${PATH}/guardian-links`, requireAdmin, async ({ actor, body }, response) => {
    const input = parseInput(guardianLinkSchema, body);
    response.status(201).json(await createGuardianLink(context, actor.organization, input));
  });

  router.delete(`${PATH}/guardian-links/:id`, requireAdmin, async ({ params }, response) => {
    await revokeGuardianLink(context, params.orgId, params.id);
    response.status(204).end();
  });

  router.get(`${PATH}/riders/:id/links`, requireDispatch, async ({ params }, response) => {
    response.json(await listRiderLinks(context, params.orgId, params.id));
  });

  router.delete(`${PATH}/riders/:id/account`, requireAdmin, async ({ params }, response) => {
    await unlinkRiderAccount(context, params.orgId, params.id);
    response.status(204).end();
  });

  return router;
}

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

export function createLinkRouter(context) {
  const router = createRouter();
  const requireAdmin = requireRole(context, ADMIN_ROLES);

  router.post('/link-requests', async ({ user, body, ip }, response) => {
    response
      .status(201)
      .json(await requestLink(context, user, parseInput(linkRequestSchema, body), ip));
  });

  router.delete('/link-requests/:id', async ({ user, params }, response) => {
    await withdrawLinkRequest(context, user.id, params.id);
    response.status(204).end();
  });

  router.get(
    '/organizations/:orgId/link-requests',
    requireAdmin,
    async ({ params, query }, response) => {
      response.json(
        await listLinkRequests(context, params.orgId, parseInput(listQuerySchema, query)),
      );
    },
  );

  router.post(
    '/organizations/:orgId/link-requests/:id/approve',
    requireAdmin,
    async ({ actor, params, body }, response) => {
      const { riderIds } = parseInput(linkApprovalSchema, body);
      response.json({
        guardianLinks: await approveLinkRequest(context, actor.organization, params.id, riderIds),
      });
    },
  );

  router.post(
    '/organizations/:orgId/link-requests/:id/decline',
    requireAdmin,
    async ({ actor, params }, response) => {
      await declineLinkRequest(context, actor.organization, params.id);
      response.status(204).end();
    },
  );

  router.post(
    '/organizations/:orgId/guardian-links',
    requireAdmin,
    async ({ actor, body }, response) => {
      response
        .status(201)
        .json(
          await createGuardianLink(
            context,
            actor.organization,
            parseInput(guardianLinkSchema, body),
          ),
        );
    },
  );

  router.delete(
    '/organizations/:orgId/guardian-links/:id',
    requireAdmin,
    async ({ params }, response) => {
      await revokeGuardianLink(context, params.orgId, params.id);
      response.status(204).end();
    },
  );

  router.get(
    '/organizations/:orgId/riders/:id/links',
    requireRole(context, DISPATCH_ROLES),
    async ({ params }, response) => {
      response.json(await listRiderLinks(context, params.orgId, params.id));
    },
  );

  router.delete(
    '/organizations/:orgId/riders/:id/account',
    requireAdmin,
    async ({ params }, response) => {
      await unlinkRiderAccount(context, params.orgId, params.id);
      response.status(204).end();
    },
  );

  return router;
}

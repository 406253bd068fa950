import {
  assignmentSchema,
  availabilityQuerySchema,
  bulkShiftSchema,
  dateSchema,
  DISPATCH_ROLES,
  getDaysBetween,
  idSchema,
  LIMITS,
  listQuerySchema,
  MANIFEST_STATUSES,
  manifestInputSchema,
  manifestUpdateSchema,
  substitutionSchema,
} from '@ridebell/domain';
import { z } from 'zod';
import {
  authorizeManifestDispatch,
  loadSnapshot,
  requireViewer,
} from '../access/manifestAccess.js';
import {
  serializeManifest,
  serializeManifestSummary,
  serializeStaffManifest,
} from '../access/manifestViews.js';
import { requireResourceAccess, requireRole } from '../access/middleware.js';
import { createSinglePage } from '../http/pagination.js';
import { parseInput } from '../http/parseInput.js';
import { createRouter } from '../http/router.js';
import { deleteDraft } from './deleteDraft.js';
import { getAvailability } from './getAvailability.js';
import { listAttentionItems } from './listAttentionItems.js';
import { listDriverManifests, listOrganizationManifests } from './listManifests.js';
import { reassignManifest, substituteResource } from './reassignManifests.js';
import { loadManifestWarnings } from './riderBookings.js';
import { createManifest, updateManifest } from './saveManifest.js';
import { shiftManifests } from './shiftManifests.js';

const MANIFESTS_PATH = '/organizations/:orgId/manifests';
const MAX_DRIVER_RANGE_DAYS = 31;

const dateRangeQuerySchema = listQuerySchema.extend({
  date: dateSchema.optional(),
  endDate: dateSchema.optional(),
});

const organizationQuerySchema = dateRangeQuerySchema.extend({
  driverId: idSchema.optional(),
  vehicleId: idSchema.optional(),
  status: z.enum(MANIFEST_STATUSES).optional(),
});

const driverQuerySchema = dateRangeQuerySchema
  .extend({ include: z.literal('stops').optional() })
  .refine(
    ({ date, endDate }) => !endDate || getDaysBetween(date, endDate) <= MAX_DRIVER_RANGE_DAYS,
    {
      path: ['endDate'],
      error: `endDate needs a date at most ${MAX_DRIVER_RANGE_DAYS} days before it`,
    },
  );

export function createManifestRouter(context) {
  const router = createRouter();
  const requireDispatch = requireRole(context, DISPATCH_ROLES);
  const requireManifestDispatch = requireResourceAccess(context, authorizeManifestDispatch);

  async function serializeWithWarnings(manifest, { organization }) {
    return {
      ...serializeStaffManifest(manifest),
      warnings: await loadManifestWarnings(context, organization, manifest),
    };
  }

  router.get('/me/manifests', async (request, response) => {
    const query = parseInput(driverQuerySchema, { limit: LIMITS.pageSize, ...request.query });
    response.json(await listDriverManifests(context, request.user.id, query));
  });

  router.get('/manifests/:id', async (request, response) => {
    const snapshot = await loadSnapshot(context.database, request.params.id);
    const viewer = requireViewer(snapshot, request.user.id);
    const { manifest, audience } = snapshot;
    response.json(
      viewer.isDispatch
        ? await serializeWithWarnings(manifest, audience)
        : serializeManifest(manifest, viewer),
    );
  });

  router.put('/manifests/:id', requireManifestDispatch, async (request, response) => {
    const input = parseInput(manifestUpdateSchema, request.body);
    const manifest = await updateManifest(context, request.actor, request.params.id, input);
    response.json(await serializeWithWarnings(manifest, request.actor));
  });

  router.delete('/manifests/:id', requireManifestDispatch, async (request, response) => {
    await deleteDraft(context, request.actor, request.params.id);
    response.status(204).end();
  });

  router.put('/manifests/:id/assignment', requireManifestDispatch, async (request, response) => {
    const assignment = parseInput(assignmentSchema, request.body);
    const manifest = await reassignManifest(context, request.actor, request.params.id, assignment);
    response.json(await serializeWithWarnings(manifest, request.actor));
  });

  router.get(MANIFESTS_PATH, requireDispatch, async (request, response) => {
    const query = parseInput(organizationQuerySchema, request.query);
    response.json(await listOrganizationManifests(context, request.actor.organization, query));
  });

  router.post(MANIFESTS_PATH, requireDispatch, async ({ actor, body }, response) => {
    const manifest = await createManifest(context, actor, parseInput(manifestInputSchema, body));
    response.status(201).json(await serializeWithWarnings(manifest, actor));
  });

  router.post(`${MANIFESTS_PATH}/shift`, requireDispatch, async ({ actor, body }, response) => {
    const manifests = await shiftManifests(context, actor, parseInput(bulkShiftSchema, body));
    response.json(createSinglePage(manifests.map(serializeManifestSummary)));
  });

  router.post(`${MANIFESTS_PATH}/substitute`, requireDispatch, async (request, response) => {
    const substitution = parseInput(substitutionSchema, request.body);
    const manifests = await substituteResource(context, request.actor, substitution);
    response.json(createSinglePage(manifests.map(serializeManifestSummary)));
  });

  router.post('/organizations/:orgId/availability', requireDispatch, async (request, response) => {
    const query = parseInput(availabilityQuerySchema, request.body);
    response.json(await getAvailability(context, request.actor.organization, query));
  });

  router.get('/organizations/:orgId/attention', requireDispatch, async ({ actor }, response) => {
    response.json(await listAttentionItems(context, actor.organization));
  });

  return router;
}

import {
  closureInputSchema,
  closureRemovalSchema,
  DISPATCH_ROLES,
  LIMITS,
  listQuerySchema,
  scheduleEndDateSchema,
  scheduleInputSchema,
  scheduleUpdateSchema,
} from '@ridebell/domain';
import { serializeManifestSummary } from '../access/manifestViews.js';
import { requireResourceAccess, requireRole } from '../access/middleware.js';
import { createSinglePage } from '../http/pagination.js';
import { parseInput, parseQueryFlag } from '../http/parseInput.js';
import { createRouter } from '../http/router.js';
import { createClosure, deleteClosure, listClosures } from './closures.js';
import {
  createSchedule,
  deleteSchedule,
  setScheduleEndDate,
  updateSchedule,
} from './saveSchedule.js';
import {
  authorizeScheduleDispatch,
  listScheduleManifests,
  listSchedules,
  loadSchedule,
} from './scheduleQueries.js';

function parseSaveOptions(request) {
  return { isDryRun: parseQueryFlag(request, 'dryRun') };
}

export function createScheduleRouter(context) {
  const router = createRouter();
  const requireDispatch = requireRole(context, DISPATCH_ROLES);
  const requireScheduleDispatch = requireResourceAccess(context, authorizeScheduleDispatch);

  router.get(
    '/organizations/:orgId/schedules',
    requireDispatch,
    async ({ params, query }, response) => {
      response.json(await listSchedules(context, params.orgId, parseInput(listQuerySchema, query)));
    },
  );

  router.post('/organizations/:orgId/schedules', requireDispatch, async (request, response) => {
    const options = parseSaveOptions(request);
    const schedule = await createSchedule(
      context,
      request.actor,
      parseInput(scheduleInputSchema, request.body),
      options,
    );
    response.status(options.isDryRun ? 200 : 201).json(schedule);
  });

  router.get('/schedules/:id', requireScheduleDispatch, async ({ params }, response) => {
    response.json(await loadSchedule(context.database, params.id));
  });

  router.put('/schedules/:id', requireScheduleDispatch, async (request, response) => {
    const { actor, params, body } = request;
    const input = parseInput(scheduleUpdateSchema, body);
    const options = parseSaveOptions(request);
    response.json(await updateSchedule(context, actor, params.id, input, options));
  });

  router.put('/schedules/:id/end-date', requireScheduleDispatch, async (request, response) => {
    const { actor, params, body } = request;
    const input = parseInput(scheduleEndDateSchema, body);
    const options = parseSaveOptions(request);
    response.json(await setScheduleEndDate(context, actor, params.id, input, options));
  });

  router.delete('/schedules/:id', requireScheduleDispatch, async ({ actor, params }, response) => {
    await deleteSchedule(context, actor, params.id);
    response.status(204).end();
  });

  router.get(
    '/schedules/:id/manifests',
    requireScheduleDispatch,
    async ({ params, query }, response) => {
      const pageQuery = parseInput(listQuerySchema, { limit: LIMITS.pageSize, ...query });
      response.json(await listScheduleManifests(context, params.id, pageQuery));
    },
  );

  router.get('/organizations/:orgId/closures', requireDispatch, async ({ actor }, response) => {
    response.json(await listClosures(context, actor.organization));
  });

  router.post('/organizations/:orgId/closures', requireDispatch, async (request, response) => {
    const input = parseInput(closureInputSchema, request.body);
    response.status(201).json(
      await createClosure(context, request.actor, input, {
        isConfirmed: parseQueryFlag(request, 'confirm'),
      }),
    );
  });

  router.delete(
    '/organizations/:orgId/closures/:id',
    requireDispatch,
    async ({ actor, params, query }, response) => {
      const removal = parseInput(closureRemovalSchema, query);
      const restoredManifests = await deleteClosure(context, actor, params.id, removal);
      response.json(createSinglePage(restoredManifests.map(serializeManifestSummary)));
    },
  );

  return router;
}

import {
  bulkCancellationSchema,
  DISPATCH_ROLES,
  listQuerySchema,
  tripEventBatchSchema,
} from '@ridebell/domain';
import { serializeManifestSummary } from '../access/manifestViews.js';
import { requireRole } from '../access/middleware.js';
import { createSinglePage } from '../http/pagination.js';
import { parseInput } from '../http/parseInput.js';
import { createRouter } from '../http/router.js';
import { cancelSelectedManifests } from './cancelManifests.js';
import { stringifyEventResponse } from './eventResponseJson.js';
import { listTripEvents } from './listTripEvents.js';
import { recordTripEvents } from './recordTripEvents.js';

export function createTripEventRouter(context) {
  const router = createRouter();

  router.post('/manifests/:id/events', async ({ user, params, body }, response) => {
    const { events } = parseInput(tripEventBatchSchema, body);
    const result = await recordTripEvents(context, user, params.id, events);
    response.type('json').send(stringifyEventResponse(result));
  });

  router.get('/manifests/:id/events', async ({ user, params, query }, response) => {
    response.json(
      await listTripEvents(context, user.id, params.id, parseInput(listQuerySchema, query)),
    );
  });

  router.post(
    '/organizations/:orgId/manifests/cancel',
    requireRole(context, DISPATCH_ROLES),
    async ({ actor, body }, response) => {
      const manifests = await cancelSelectedManifests(
        context,
        actor,
        parseInput(bulkCancellationSchema, body),
      );
      response.json(createSinglePage(manifests.map(serializeManifestSummary)));
    },
  );

  return router;
}

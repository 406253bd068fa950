import { absenceInputSchema, listQuerySchema } from '@ridebell/domain';
import { z } from 'zod';
import { requireResourceAccess } from '../access/middleware.js';
import { authorizeRider } from '../access/riderAccess.js';
import { parseInput } from '../http/parseInput.js';
import { createRouter } from '../http/router.js';
import { createAbsence, deleteAbsence, listAbsences } from './absences.js';
import { listRiderCards } from './listRiderCards.js';
import { listTripsOfRider } from './riderTrips.js';

const tripQuerySchema = listQuerySchema.extend({
  period: z.enum(['upcoming', 'past']).default('upcoming'),
});

export function createGuardianRouter(context) {
  const router = createRouter();
  const requireRiderAccess = requireResourceAccess(context, authorizeRider);

  router.get('/me/riders', async ({ user }, response) => {
    response.json(await listRiderCards(context, user.id));
  });

  router.get('/riders/:id/trips', requireRiderAccess, async ({ params, query }, response) => {
    response.json(await listTripsOfRider(context, params.id, parseInput(tripQuerySchema, query)));
  });

  router.get('/riders/:id/absences', requireRiderAccess, async ({ actor }, response) => {
    response.json(await listAbsences(context, actor));
  });

  router.post('/riders/:id/absences', requireRiderAccess, async ({ actor, body }, response) => {
    response
      .status(201)
      .json(await createAbsence(context, actor, parseInput(absenceInputSchema, body)));
  });

  router.delete('/absences/:id', async ({ user, params }, response) => {
    await deleteAbsence(context, user, params.id);
    response.status(204).end();
  });

  return router;
}

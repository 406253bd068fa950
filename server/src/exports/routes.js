import { createDateRangeSchema, DISPATCH_ROLES } from '@ridebell/domain';
import { requireRole } from '../access/middleware.js';
import { parseInput } from '../http/parseInput.js';
import { createRouter } from '../http/router.js';
import { createRiderExport } from './riderExport.js';
import { sendCsv } from './sendCsv.js';
import { createTripLogExport } from './tripLogExport.js';

const dateRangeSchema = createDateRangeSchema({});

export function createExportRouter(context) {
  const router = createRouter();
  const requireDispatch = requireRole(context, DISPATCH_ROLES);
  const path = '/organizations/:orgId/exports';

  router.get(`${path}/riders`, requireDispatch, async ({ actor }, response) => {
    await sendCsv(response, createRiderExport(context, actor.organization));
  });

  router.get(`${path}/trip-log`, requireDispatch, async ({ actor, query }, response) => {
    const dateRange = parseInput(dateRangeSchema, query);
    await sendCsv(response, await createTripLogExport(context, actor.organization, dateRange));
  });

  return router;
}

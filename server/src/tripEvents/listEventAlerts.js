import { eq, and } from 'drizzle-orm';
import { riders, stops } from '../db/schema/index.js';
import {
  listRejectionAlerts,
  listTripEventAlerts,
} from '../notifications/alerts/tripEventAlerts.js';

// The stop may have been removed from the manifest, so its rider is read from the table.
async function findRiderName(database, { manifestId, stopId }) {
  if (!stopId) return undefined;
  const [row] = await database
    .select({ name: riders.name })
    .from(stops)
    .innerJoin(riders, eq(riders.id, stops.riderId))
    .where(and(eq(stops.id, stopId), eq(stops.manifestId, manifestId)));
  return row?.name;
}

/** Lists the alerts for a batch's new events. Dispatch hears of a rejection when staff sent the event. */
export async function listEventAlerts({ database, now }, { audience, actor, sender }, newEvents) {
  const alerts = [];
  for (const { event, outcome } of newEvents) {
    if (outcome.status === 'applied') {
      alerts.push(...listTripEventAlerts({ audience, actor, now }, event, outcome));
    } else if (outcome.status === 'rejected' && sender.isStaff) {
      const rejection = {
        manifest: outcome.manifest,
        riderName: await findRiderName(database, event),
        reason: outcome.message,
      };
      alerts.push(...listRejectionAlerts({ audience, actor }, event, rejection));
    }
  }
  return alerts;
}

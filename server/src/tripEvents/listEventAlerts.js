import { and, eq } from 'drizzle-orm';
import { riders, stops } from '../db/schema/index.js';
import {
  listRejectionAlerts,
  listTripEventAlerts,
} from '../notifications/alerts/tripEventAlerts.js';

// The stop may have been removed from the manifest, so it is read from the table.
async function findEventStop(database, { manifestId, stopId }) {
  if (!stopId) return undefined;
  const [stop] = await database
    .select({ riderId: riders.id, riderName: riders.name })
    .from(stops)
    .innerJoin(riders, eq(riders.id, stops.riderId))
    .where(and(eq(stops.id, stopId), eq(stops.manifestId, manifestId)));
  return stop;
}

// A cancelled manifest rejects an Arrived but accepts the check-in after it, which records the
// arrival too. Nothing is lost, so dispatch has nothing to act on.
function isArrivalRecordedByCheckIn({ kind, stopId }, newEvents) {
  return (
    kind === 'arrive' &&
    newEvents.some(
      ({ event, outcome }) =>
        event.kind === 'check_in' && event.stopId === stopId && outcome.status === 'applied',
    )
  );
}

/** Lists the alerts for a batch's new events. Only a rejection of a staff event alerts dispatch. */
export async function listEventAlerts({ database, now }, { audience, actor, sender }, newEvents) {
  const alerts = [];
  for (const { event, outcome } of newEvents) {
    const { status, manifest, message } = outcome;
    if (status === 'applied') {
      alerts.push(...listTripEventAlerts({ audience, actor, now }, event, outcome));
    }
    if (status === 'rejected' && sender.isStaff && !isArrivalRecordedByCheckIn(event, newEvents)) {
      const rejection = { manifest, stop: await findEventStop(database, event), reason: message };
      alerts.push(...listRejectionAlerts({ audience, actor }, event, rejection));
    }
  }
  return alerts;
}

import {
  addMinutes,
  CHECK_OUT_GRACE_MINUTES,
  DELAY_ALERT_WINDOW_MINUTES,
  DELAY_THRESHOLD_MINUTES,
  isLivePosition,
  listDistinct,
} from '@ridebell/domain';
import { and, between, lte, or, sql } from 'drizzle-orm';
import { manifests } from '../db/schema/index.js';
import {
  listCheckOutOverdueCandidates,
  listNoUpdateCandidates,
  listStartOverdueCandidates,
} from '../notifications/alerts/timedAlerts.js';
import { sendTimedAlerts } from '../positions/sendTimedAlerts.js';

// Bounds the index scan over manifests that were never started.
const UNSTARTED_LOOKBACK_MINUTES = 48 * 60;

function listOverdueManifests(database, now) {
  const isUnstartedAndDue = and(
    sql`${manifests.status} = 'scheduled'`,
    between(manifests.firstStopAt, addMinutes(now, -UNSTARTED_LOOKBACK_MINUTES), now),
    sql`${manifests.lastStopAt} >= ${addMinutes(now, -DELAY_ALERT_WINDOW_MINUTES)}`,
  );
  const isActiveAndLate = and(
    manifests.isActive,
    or(
      lte(manifests.nextStopAt, addMinutes(now, -DELAY_THRESHOLD_MINUTES)),
      lte(manifests.checkOutDueAt, addMinutes(now, -CHECK_OUT_GRACE_MINUTES)),
    ),
  );
  return database
    .select({ id: manifests.id })
    .from(manifests)
    .where(or(isUnstartedAndDue, isActiveAndLate));
}

function listSilenceCandidates(snapshot, { position }, now) {
  const { status, lastEventAt } = snapshot.manifest;
  if (status === 'scheduled') return listNoUpdateCandidates(snapshot, null, now);
  if (status !== 'in_progress' || isLivePosition(position, now)) return [];
  const lastUpdateAt = listDistinct([position?.at, lastEventAt]).sort().at(-1);
  return listNoUpdateCandidates(snapshot, lastUpdateAt, now);
}

/** Sends the alerts that are caused by something not happening: a Start, a position or a check-out. */
export async function sendOverdueAlerts(context) {
  const { database, realtime, positionStore, clock, logger } = context;
  for (const { id } of await listOverdueManifests(database, clock.now())) {
    try {
      const track = await positionStore.getTrack(id);
      const snapshot = await realtime.snapshotCache.getSnapshot(id);
      const now = clock.now();
      await sendTimedAlerts(context, track, [
        ...listStartOverdueCandidates(snapshot, now),
        ...listSilenceCandidates(snapshot, track, now),
        ...listCheckOutOverdueCandidates(snapshot, now),
      ]);
    } catch (error) {
      // One manifest's failure must not withhold the alerts of the others.
      logger.error({ error, manifestId: id }, 'Sending overdue alerts failed');
    }
  }
}

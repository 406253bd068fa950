import { and, eq, isNull, or, sql } from 'drizzle-orm';
import { lockAndLoadManifests } from '../db/manifestQueries.js';
import { schedules } from '../db/schema/index.js';
import { CAN_STILL_RUN, carriesRider, isTodayOrLater } from '../manifests/manifestConditions.js';

/** Locks and loads the manifests, from today onward, on which a rider may still travel. */
export function lockFutureManifests({ database, now }, organization, riderId) {
  return lockAndLoadManifests(
    database,
    and(carriesRider(riderId), CAN_STILL_RUN, isTodayOrLater(organization, now)),
  );
}

/** Stores the fields from `getUpdate(schedule)` on each schedule whose template has the rider. */
export async function updateRiderSchedules(database, rider, getUpdate) {
  const hasRider = or(
    sql`${schedules.stops} @> ${JSON.stringify([{ riderId: rider.id }])}`,
    sql`${schedules.riderIds} @> ${JSON.stringify([rider.id])}`,
  );
  const riderSchedules = await database
    .select()
    .from(schedules)
    .where(and(eq(schedules.orgId, rider.orgId), isNull(schedules.deletedAt), hasRider));
  for (const schedule of riderSchedules) {
    await database
      .update(schedules)
      .set({ ...getUpdate(schedule), version: schedule.version + 1 })
      .where(eq(schedules.id, schedule.id));
  }
}

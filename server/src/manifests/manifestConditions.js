import { addDays, getLocalDate, resolveLocalTime } from '@ridebell/domain';
import { and, between, eq, gte, isNotNull, isNull, or, sql } from 'drizzle-orm';
import { manifests } from '../db/schema/index.js';

// The statuses are literals so that PostgreSQL can match them to the partial indexes.
export const IS_RESERVING = sql`${manifests.status} in ('scheduled', 'in_progress', 'completed')`;
export const IS_SCHEDULED_OR_RUNNING = sql`${manifests.status} in ('scheduled', 'in_progress')`;
export const IS_UNSTARTED = sql`${manifests.status} in ('draft', 'scheduled')`;

/** Manifests that have not ended, or that the removal of a closure would restore. */
export const CAN_STILL_RUN = or(
  IS_UNSTARTED,
  eq(manifests.status, 'in_progress'),
  isNotNull(manifests.closureId),
);

/** Leaves out removed manifests, and the unpublished ones of a closure date. */
export const IS_LISTED = and(
  isNull(manifests.deletedAt),
  or(manifests.isPublished, isNull(manifests.closureId)),
);

export function overlapsPeriod(startAt, endAt) {
  return sql`tstzrange(${manifests.spanStart}, ${manifests.spanEnd}) && tstzrange(${startAt}, ${endAt})`;
}

export function isTodayOrLater({ timeZone }, now) {
  const today = getLocalDate(now, timeZone);
  return or(gte(manifests.date, today), manifests.isActive, continuesIntoDate(today, timeZone));
}

function continuesIntoDate(date, timeZone) {
  return and(
    eq(manifests.date, addDays(date, -1)),
    gte(manifests.lastStopAt, resolveLocalTime(date, '00:00', timeZone)),
  );
}

/** A range that includes today also holds the manifests of other dates that are running today. */
export function isInDateRange({ date, endDate }, { timeZone }, now) {
  const today = getLocalDate(now, timeZone);
  const firstDate = date ?? today;
  const lastDate = endDate ?? firstDate;
  const isDatedInRange = between(manifests.date, firstDate, lastDate);
  const includesToday = firstDate <= today && today <= lastDate;
  return includesToday
    ? or(isDatedInRange, manifests.isActive, continuesIntoDate(today, timeZone))
    : isDatedInRange;
}

export function listsAnyGroupRider(riderIds) {
  return sql`${manifests.kind} = 'group' and ${manifests.riderIds} && ${sql.param(riderIds)}::uuid[]`;
}

/** `riderId` may be a placeholder. */
export function listsGroupRider(riderId) {
  return sql`${manifests.kind} = 'group' and ${manifests.riderIds} && array[${riderId}::uuid]`;
}

export function carriesRider(riderId) {
  return sql`${manifests.id} in (
    select manifest_id from stops where rider_id = ${riderId} and deleted_at is null
    union select id from manifests where ${listsGroupRider(riderId)}
  )`;
}

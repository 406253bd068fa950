import {
  addMilliseconds,
  DAY_MS,
  DELAY_ALERT_WINDOW_MINUTES,
  addMinutes,
  groupBy,
  idSchema,
  indexById,
  instantSchema,
  isSharingOverdue,
  listDistinct,
  listRiderTrips,
} from '@ridebell/domain';
import { and, eq, getTableColumns, gte, isNull, not, or, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { isAnyOf } from '../db/conditions.js';
import { selectManifestSummaries } from '../db/manifestQueries.js';
import { manifests, stops } from '../db/schema/index.js';
import { definePageSelection, definePagination } from '../http/pagination.js';
import { listsAnyGroupRider } from '../manifests/manifestConditions.js';

// Bounds the index scan for trips that were started and never finished.
const UNFINISHED_LOOKBACK_MS = 7 * DAY_MS;

/** A trip is upcoming until it ends. A cancelled one stays until its time, so that it can be restored. */
function isUpcomingTrip(now) {
  const isUnfinished = sql`(${manifests.kind} = 'group' or ${stops.state} in ('pending', 'arrived', 'onboard'))`;
  const isStillExpected = and(
    eq(manifests.status, 'scheduled'),
    gte(manifests.lastStopAt, addMinutes(now, -DELAY_ALERT_WINDOW_MINUTES)),
  );
  return and(
    gte(stops.scheduledAt, addMilliseconds(now, -UNFINISHED_LOOKBACK_MS)),
    or(
      and(isUnfinished, or(manifests.isActive, isStillExpected)),
      and(eq(stops.state, 'cancelled'), gte(stops.scheduledAt, now)),
    ),
  );
}

function listSortKeys(timeColumn, idColumn) {
  return [
    { column: timeColumn, schema: instantSchema, getValue: (row) => row.scheduledAt },
    { column: idColumn, schema: idSchema, getValue: (row) => row.id },
  ];
}

/** Returns a page of the first stops of a rider's trips that match `condition`. */
function fetchFirstStops(database, { riderId, condition, isDescending }, pageQuery) {
  // Each side of the union is limited to a page, so that neither reads the rider's whole history.
  const selectStops = (timeColumn, stopCondition) =>
    definePageSelection(listSortKeys(timeColumn, stops.id), { isDescending })(
      database
        .select({ id: stops.id, manifestId: stops.manifestId, scheduledAt: stops.scheduledAt })
        .from(stops)
        .innerJoin(manifests, eq(manifests.id, stops.manifestId)),
      and(
        stopCondition,
        condition,
        isNull(stops.deletedAt),
        manifests.isPublished,
        isNull(manifests.deletedAt),
      ),
      pageQuery,
    );
  const firstStops = unionAll(
    selectStops(stops.scheduledAt, and(eq(stops.riderId, riderId), eq(stops.type, 'pickup'))),
    selectStops(manifests.firstStopAt, and(listsAnyGroupRider([riderId]), eq(stops.seq, 1))),
  ).as('first_stops');
  const fetchPage = definePagination(listSortKeys(firstStops.scheduledAt, firstStops.id), {
    isDescending,
  });
  return fetchPage(database.select().from(firstStops), undefined, pageQuery);
}

async function loadTrips(database, riderId, manifestIds, now) {
  if (manifestIds.length === 0) return [];
  const { deletedAt, ...stopColumns } = getTableColumns(stops);
  const summaries = await selectManifestSummaries(database).where(
    isAnyOf(manifests.id, manifestIds),
  );
  const visibleStops = await database
    .select(stopColumns)
    .from(stops)
    .where(
      and(
        isAnyOf(stops.manifestId, manifestIds),
        isNull(deletedAt),
        or(eq(stops.riderId, riderId), isNull(stops.riderId)),
      ),
    )
    .orderBy(stops.seq);
  const stopsByManifestId = groupBy(visibleStops, (stop) => stop.manifestId);
  return summaries.flatMap((summary) => {
    const isOverdue = summary.status === 'in_progress' && isSharingOverdue(summary, now);
    const trips = listRiderTrips(
      { ...summary, stops: stopsByManifestId.get(summary.id) ?? [] },
      riderId,
    );
    return trips.map((trip) => ({ ...trip, isOverdue }));
  });
}

/** Returns a page of a rider's trips: 'upcoming' ones soonest first, or 'past' ones latest first. */
export async function listTripsOfRider({ database, clock }, riderId, { period, ...pageQuery }) {
  const now = clock.now();
  const isPast = period === 'past';
  const condition = isPast ? not(isUpcomingTrip(now)) : isUpcomingTrip(now);
  const { items, nextCursor } = await fetchFirstStops(
    database,
    { riderId, condition, isDescending: isPast },
    pageQuery,
  );
  const tripById = indexById(
    await loadTrips(database, riderId, listDistinct(items.map((row) => row.manifestId)), now),
  );
  return { items: listDistinct(items.map((row) => tripById.get(row.id))), nextCursor };
}

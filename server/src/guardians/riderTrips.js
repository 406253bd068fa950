import {
  groupBy,
  indexById,
  isSharingOverdue,
  listDistinct,
  listRiderTrips,
} from '@ridebell/domain';
import { and, eq, getTableColumns, isNull, or, sql } from 'drizzle-orm';
import { loadManifestSummaries } from '../db/manifestQueries.js';
import { definePreparedQuery } from '../db/preparedQueries.js';
import { stops } from '../db/schema/index.js';
import { fetchFirstStops } from './firstStopQueries.js';

const queryVisibleStops = definePreparedQuery('rider_visible_stops', (database) => {
  const { deletedAt, ...stopColumns } = getTableColumns(stops);
  return database
    .select(stopColumns)
    .from(stops)
    .where(
      and(
        sql`${stops.manifestId} = any(${sql.placeholder('manifestIds')})`,
        isNull(deletedAt),
        or(eq(stops.riderId, sql.placeholder('riderId')), isNull(stops.riderId)),
      ),
    )
    .orderBy(stops.seq);
});

async function loadTrips(database, riderId, manifestIds, now) {
  if (manifestIds.length === 0) return [];
  const summaries = await loadManifestSummaries(database, manifestIds);
  const visibleStops = await queryVisibleStops(database, { manifestIds, riderId });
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
export async function listTripsOfRider({ database, clock }, riderId, query) {
  const now = clock.now();
  const { items, nextCursor } = await fetchFirstStops(database, { riderId, now }, query);
  const manifestIds = listDistinct(items.map((row) => row.manifestId));
  const tripById = indexById(await loadTrips(database, riderId, manifestIds, now));
  return { items: listDistinct(items.map((row) => tripById.get(row.id))), nextCursor };
}

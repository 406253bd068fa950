import { addMilliseconds, DAY_MS, sortBy } from '@ridebell/domain';
import { and, desc, eq, gte, isNotNull, isNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { definePreparedQuery } from '../db/preparedQueries.js';
import { manifests, stops } from '../db/schema/index.js';
import { listsGroupRider } from '../manifests/manifestConditions.js';

const LOOKBACK_MS = 30 * DAY_MS;
const IS_VISIBLE_MANIFEST = and(manifests.isPublished, isNull(manifests.deletedAt));

const queryLatestStopEvent = definePreparedQuery('latest_stop_event', (database) => {
  const lastEntry = sql`${stops.eventHistory} -> -1`;
  const eventStops = alias(stops, 'event_stops');
  return database
    .select({
      entry: lastEntry,
      manifestId: stops.manifestId,
      stopType: eventStops.type,
      place: eventStops.place,
    })
    .from(stops)
    .innerJoin(manifests, eq(manifests.id, stops.manifestId))
    .innerJoin(eventStops, eq(eventStops.id, sql`(${lastEntry} ->> 'stopId')::uuid`))
    .where(
      and(
        eq(stops.riderId, sql.placeholder('riderId')),
        gte(stops.scheduledAt, sql.placeholder('since')),
        isNotNull(lastEntry),
        isNull(stops.deletedAt),
        IS_VISIBLE_MANIFEST,
      ),
    )
    .orderBy(desc(sql`${lastEntry} ->> 'at'`), stops.scheduledAt)
    .limit(1);
});

const queryLatestGroupEvent = definePreparedQuery('latest_group_event', (database) =>
  database
    .select({
      manifestId: manifests.id,
      at: manifests.lastEventAt,
      groupStatus: manifests.groupStatus,
      note: manifests.groupNote,
    })
    .from(manifests)
    .where(
      and(
        listsGroupRider(sql.placeholder('riderId')),
        isNotNull(manifests.groupStatus),
        gte(manifests.lastEventAt, sql.placeholder('since')),
        IS_VISIBLE_MANIFEST,
      ),
    )
    .orderBy(desc(manifests.lastEventAt))
    .limit(1),
);

/** Returns the rider's latest event of the last 30 days that was not undone, or null. */
export async function findLatestEvent({ database, clock }, riderId) {
  const values = { riderId, since: addMilliseconds(clock.now(), -LOOKBACK_MS) };
  const stopRows = await queryLatestStopEvent(database, values);
  const groupRows = await queryLatestGroupEvent(database, values);
  const events = [
    ...stopRows.map(({ entry, ...fields }) => ({ ...entry, ...fields })),
    ...groupRows.map((row) => ({ kind: 'group_status', ...row })),
  ];
  return sortBy(events, (event) => event.at).at(-1) ?? null;
}

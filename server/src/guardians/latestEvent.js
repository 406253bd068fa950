import { addMilliseconds, DAY_MS, sortBy } from '@ridebell/domain';
import { and, desc, eq, gte, isNotNull, isNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { manifests, stops } from '../db/schema/index.js';
import { listsAnyGroupRider } from '../manifests/manifestConditions.js';

const LOOKBACK_MS = 30 * DAY_MS;
const IS_VISIBLE_MANIFEST = and(manifests.isPublished, isNull(manifests.deletedAt));

async function listLatestStopEvents(database, riderId, since) {
  const lastEntry = sql`${stops.eventHistory} -> -1`;
  const eventStops = alias(stops, 'event_stops');
  const rows = await database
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
        eq(stops.riderId, riderId),
        gte(stops.scheduledAt, since),
        isNotNull(lastEntry),
        isNull(stops.deletedAt),
        IS_VISIBLE_MANIFEST,
      ),
    )
    .orderBy(desc(sql`${lastEntry} ->> 'at'`), stops.scheduledAt)
    .limit(1);
  return rows.map(({ entry, ...fields }) => ({ ...entry, ...fields }));
}

async function listLatestGroupEvents(database, riderId, since) {
  const rows = await database
    .select({
      manifestId: manifests.id,
      at: manifests.lastEventAt,
      groupStatus: manifests.groupStatus,
      note: manifests.groupNote,
    })
    .from(manifests)
    .where(
      and(
        listsAnyGroupRider([riderId]),
        isNotNull(manifests.groupStatus),
        gte(manifests.lastEventAt, since),
        IS_VISIBLE_MANIFEST,
      ),
    )
    .orderBy(desc(manifests.lastEventAt))
    .limit(1);
  return rows.map((row) => ({ kind: 'group_status', ...row }));
}

/** Returns the rider's latest event of the last 30 days that was not undone, or null. */
export async function findLatestEvent({ database, clock }, riderId) {
  const since = addMilliseconds(clock.now(), -LOOKBACK_MS);
  const events = [
    ...(await listLatestStopEvents(database, riderId, since)),
    ...(await listLatestGroupEvents(database, riderId, since)),
  ];
  return sortBy(events, (event) => event.at).at(-1) ?? null;
}

import { and, eq, getTableColumns, isNull, ne, or } from 'drizzle-orm';
import { z } from 'zod';
import { loadSnapshot, requireViewer } from '../access/manifestAccess.js';
import { isAnyOf } from '../db/conditions.js';
import { riders, stops, tripEvents, users } from '../db/schema/index.js';
import { definePagination } from '../http/pagination.js';

const fetchEventPage = definePagination([
  { column: tripEvents.sequence, schema: z.int(), getValue: (row) => row.sequence },
]);

function isVisibleTo(viewer) {
  if (viewer.isStaff) return ne(tripEvents.status, 'duplicate');
  return and(
    eq(tripEvents.status, 'applied'),
    or(isNull(tripEvents.stopId), isAnyOf(stops.riderId, viewer.riderIds)),
  );
}

function serializeStaffEvent({ sequence, ...event }) {
  return event;
}

function serializeLinkedEvent({
  id,
  manifestId,
  kind,
  at,
  stopId,
  targetEventId,
  groupStatus,
  note,
  byRole,
}) {
  return { id, manifestId, kind, at, stopId, targetEventId, groupStatus, note, byRole };
}

/** Returns a page of a manifest's event log, in the order applied. */
export async function listTripEvents({ database }, userId, manifestId, pageQuery) {
  const viewer = requireViewer(await loadSnapshot(database, manifestId), userId);
  const query = database
    .select({
      ...getTableColumns(tripEvents),
      byName: users.displayName,
      riderName: riders.name,
      stopType: stops.type,
    })
    .from(tripEvents)
    .innerJoin(users, eq(users.id, tripEvents.byUserId))
    .leftJoin(stops, and(eq(stops.id, tripEvents.stopId), eq(stops.manifestId, manifestId)))
    .leftJoin(riders, eq(riders.id, stops.riderId));
  const condition = and(eq(tripEvents.manifestId, manifestId), isVisibleTo(viewer));
  const { items, nextCursor } = await fetchEventPage(query, condition, pageQuery);
  return {
    items: items.map(viewer.isStaff ? serializeStaffEvent : serializeLinkedEvent),
    nextCursor,
  };
}

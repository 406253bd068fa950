import { findResourceConflicts, indexById, listDistinct } from '@ridebell/domain';
import { and, eq, isNull, ne, sql } from 'drizzle-orm';
import { isAnyOf } from '../db/conditions.js';
import { MANIFEST_DRIVER_COLUMNS, MANIFEST_VEHICLE_COLUMNS } from '../db/manifestQueries.js';
import { drivers, manifests, vehicles } from '../db/schema/index.js';
import { RESERVATION_COLUMNS } from './checkManifests.js';
import { IS_RESERVING } from './manifestConditions.js';
import { listRiderBookings } from './riderBookings.js';

const DRIVER_COLUMNS = { ...MANIFEST_DRIVER_COLUMNS, userId: drivers.userId };
const VEHICLE_COLUMNS = { ...MANIFEST_VEHICLE_COLUMNS, plate: vehicles.plate };

function listActiveRecords(database, orgId, table, columns) {
  return database
    .select(columns)
    .from(table)
    .where(and(eq(table.orgId, orgId), table.active, isNull(table.deletedAt)))
    .orderBy(table.sortKey, table.id);
}

/**
 * Lists `{ resourceId, busySpanCount, firstConflictId }` for each driver or vehicle, as `idColumn`
 * selects, that is busy in any of `spans`.
 */
async function listBusyResources(database, idColumn, spans, condition) {
  if (spans.length === 0) return [];
  const ranges = sql.param(spans.map(({ spanStart, spanEnd }) => `[${spanStart},${spanEnd})`));
  const { rows } = await database.execute(sql`
    with spans as (select unnest(${ranges}::tstzrange[]) as span),
    resources as (
      select ${idColumn} as id,
        range_agg(tstzrange(span_start, span_end)) as busy_times,
        (array_agg(id order by span_start))[1] as first_conflict_id
      from manifests
      where ${condition} and ${IS_RESERVING}
        and tstzrange(span_start, span_end) && (select range_agg(span) from spans)
      group by ${idColumn}
    )
    select id as "resourceId", first_conflict_id as "firstConflictId",
      (select count(*)::int from spans where span && busy_times) as "busySpanCount"
    from resources`);
  return rows;
}

function setBusySpanCounts(conflictsByResourceId, busyResources) {
  for (const { resourceId, busySpanCount } of busyResources) {
    const resourceConflicts = conflictsByResourceId[resourceId];
    // The first conflict is missing if it was changed between the queries.
    if (resourceConflicts?.firstConflict) resourceConflicts.busySpanCount = busySpanCount;
  }
}

function listReservations(database, condition) {
  return database.select(RESERVATION_COLUMNS).from(manifests).where(condition);
}

// A school year overlaps over 100,000 manifests of a large fleet. So PostgreSQL counts them, and
// only each resource's first conflict is loaded.
async function loadConflicts(database, { spans, date }, condition) {
  const [dateManifests, busyDrivers, busyVehicles] = await Promise.all([
    listReservations(database, and(condition, eq(manifests.date, date))),
    listBusyResources(database, manifests.driverId, spans, condition),
    listBusyResources(database, manifests.vehicleId, spans, condition),
  ]);
  const dateManifestById = indexById(dateManifests);
  const conflictIds = [...busyDrivers, ...busyVehicles].map((row) => row.firstConflictId);
  const unloadedIds = listDistinct(conflictIds).filter((id) => !dateManifestById.has(id));
  const otherManifests = await listReservations(database, isAnyOf(manifests.id, unloadedIds));

  const conflicts = findResourceConflicts([...dateManifests, ...otherManifests], { spans, date });
  setBusySpanCounts(conflicts.drivers, busyDrivers);
  setBusySpanCounts(conflicts.vehicles, busyVehicles);
  return conflicts;
}

/**
 * Returns `{ drivers, vehicles, conflicts, riderBookings }` for the editor's pickers and live
 * checks. `conflicts` is the result of `findResourceConflicts`, and `riderBookings` are the riders'
 * other trips around the first span.
 */
export async function getAvailability({ database }, organization, query) {
  const { spans, riderIds, excludedManifestId, excludedScheduleId } = query;
  const condition = and(
    eq(manifests.orgId, organization.id),
    excludedManifestId && ne(manifests.id, excludedManifestId),
    excludedScheduleId && sql`${manifests.scheduleId} is distinct from ${excludedScheduleId}`,
  );
  const [firstSpan] = spans;
  const [activeDrivers, activeVehicles, conflicts, riderBookings] = await Promise.all([
    listActiveRecords(database, organization.id, drivers, DRIVER_COLUMNS),
    listActiveRecords(database, organization.id, vehicles, VEHICLE_COLUMNS),
    loadConflicts(database, query, condition),
    firstSpan
      ? listRiderBookings(database, organization, {
          riderIds,
          startAt: firstSpan.spanStart,
          endAt: firstSpan.spanEnd,
          condition,
        })
      : [],
  ]);
  return { drivers: activeDrivers, vehicles: activeVehicles, conflicts, riderBookings };
}

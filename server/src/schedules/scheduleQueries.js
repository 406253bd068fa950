import { dateSchema, DISPATCH_ROLES, idSchema, summarizeSchedule } from '@ridebell/domain';
import { and, eq, getTableColumns, isNull, sql } from 'drizzle-orm';
import { authorizeOrganization } from '../access/organizationAccess.js';
import { matchesSearch } from '../db/conditions.js';
import { MANIFEST_DRIVER_COLUMNS, MANIFEST_VEHICLE_COLUMNS } from '../db/manifestQueries.js';
import { drivers, manifests, schedules, vehicles } from '../db/schema/index.js';
import { requireResource } from '../http/errors.js';
import { definePagination } from '../http/pagination.js';
import { listManifestSummaries } from '../manifests/listManifests.js';
import { attachRiders } from '../manifests/planRecords.js';

const fetchSchedulePage = definePagination(
  [
    { column: schedules.endDate, schema: dateSchema, getValue: (row) => row.endDate },
    { column: schedules.id, schema: idSchema, getValue: (row) => row.id },
  ],
  { isDescending: true },
);

function selectSchedules(database) {
  const { deletedAt, ...columns } = getTableColumns(schedules);
  return database
    .select({ ...columns, driver: MANIFEST_DRIVER_COLUMNS, vehicle: MANIFEST_VEHICLE_COLUMNS })
    .from(schedules)
    .innerJoin(drivers, eq(drivers.id, schedules.driverId))
    .innerJoin(vehicles, eq(vehicles.id, schedules.vehicleId));
}

async function requireScheduleRow(database, scheduleId) {
  const [row] = await selectSchedules(database).where(
    and(eq(schedules.id, scheduleId), isNull(schedules.deletedAt)),
  );
  return requireResource(row, 'schedule');
}

/** Loads a schedule as a plan, with its `driver`, `vehicle`, `riders` and `stops[].rider`. */
export async function loadSchedule(database, scheduleId) {
  const row = await requireScheduleRow(database, scheduleId);
  return attachRiders(database, row.orgId, row);
}

export async function authorizeScheduleDispatch(database, user, scheduleId) {
  const { orgId } = await requireScheduleRow(database, scheduleId);
  return authorizeOrganization(database, user, orgId, DISPATCH_ROLES);
}

export async function storeSchedule(database, { driver, vehicle, riders, ...fields }) {
  const row = { ...fields, stops: fields.stops.map(({ rider, ...stop }) => stop) };
  await database
    .insert(schedules)
    .values(row)
    .onConflictDoUpdate({ target: schedules.id, set: row });
}

/** Returns a page of schedules without their stops, those that end latest first. */
export async function listSchedules({ database }, orgId, query) {
  const searchedText = sql`concat_ws(' ', ${schedules.name}, ${drivers.name}, ${vehicles.label})`;
  const condition = and(
    eq(schedules.orgId, orgId),
    isNull(schedules.deletedAt),
    matchesSearch(searchedText, query.search),
  );
  const { items, nextCursor } = await fetchSchedulePage(
    selectSchedules(database),
    condition,
    query,
  );
  return { items: items.map(summarizeSchedule), nextCursor };
}

export function listScheduleManifests({ database }, scheduleId, pageQuery) {
  return listManifestSummaries(database, eq(manifests.scheduleId, scheduleId), pageQuery);
}

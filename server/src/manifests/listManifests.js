import { dateSchema, idSchema, instantSchema } from '@ridebell/domain';
import { and, eq, getTableColumns, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import { serializeManifestSummary, serializeStaffManifest } from '../access/manifestViews.js';
import { loadManifests, selectManifestSummaries } from '../db/manifestQueries.js';
import { drivers, manifests, organizations } from '../db/schema/index.js';
import { createSinglePage, definePagination } from '../http/pagination.js';
import { IS_LISTED, isInDateRange } from './manifestConditions.js';

// A large fleet's day has thousands of rows, so its list leaves out what only the server reads.
const INTERNAL_FIELDS = [
  'formerDrivers',
  'deletedAt',
  'undoableStartEventId',
  'scheduleDate',
  'hasEditedStops',
  'hasSubstituteDriver',
  'hasSubstituteVehicle',
  'closureId',
];

const DAY_LIST_COLUMNS = Object.fromEntries(
  Object.entries(getTableColumns(manifests)).filter(([field]) => !INTERNAL_FIELDS.includes(field)),
);

const fetchManifestPage = definePagination([
  { column: manifests.date, schema: dateSchema, getValue: (row) => row.date },
  // A manifest without stops has no first stop, and comes last on its date.
  {
    column: sql`coalesce(${manifests.firstStopAt}, 'infinity')`,
    schema: z.literal('infinity').or(instantSchema),
    getValue: (row) => row.firstStopAt ?? 'infinity',
  },
  { column: manifests.id, schema: idSchema, getValue: (row) => row.id },
]);

/** Returns a page of the summaries that match `condition`, in chronological order. */
export async function listManifestSummaries(database, condition, pageQuery) {
  const { items, nextCursor } = await fetchManifestPage(
    selectManifestSummaries(database),
    and(condition, IS_LISTED),
    pageQuery,
  );
  return { items: items.map(serializeManifestSummary), nextCursor };
}

export function listOrganizationManifests({ database, clock }, organization, query) {
  const condition = and(
    eq(manifests.orgId, organization.id),
    IS_LISTED,
    isInDateRange(query, organization, clock.now()),
    query.driverId && eq(manifests.driverId, query.driverId),
    query.vehicleId && eq(manifests.vehicleId, query.vehicleId),
    query.status && eq(manifests.status, query.status),
  );
  return fetchManifestPage(selectManifestSummaries(database, DAY_LIST_COLUMNS), condition, query);
}

/** Lists the published manifests that a user drives, in every organization. */
export async function listDriverManifests({ database, clock }, userId, query) {
  const driverRows = await database
    .select({ driverId: drivers.id, organization: organizations })
    .from(drivers)
    .innerJoin(organizations, eq(organizations.id, drivers.orgId))
    .where(eq(drivers.userId, userId));
  if (driverRows.length === 0) return createSinglePage([]);

  const driverConditions = driverRows.map(({ driverId, organization }) =>
    and(eq(manifests.driverId, driverId), isInDateRange(query, organization, clock.now())),
  );
  const condition = and(manifests.isPublished, or(...driverConditions));
  const page = await listManifestSummaries(database, condition, query);
  if (query.include !== 'stops') return page;

  const manifestIds = page.items.map((summary) => summary.id);
  const driverManifests = await loadManifests(database, manifestIds);
  return { ...page, items: driverManifests.map(serializeStaffManifest) };
}

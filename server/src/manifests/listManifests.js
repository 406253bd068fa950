import { idSchema, instantSchema, sortBy } from '@ridebell/domain';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { serializeManifestSummary, serializeStaffManifest } from '../access/manifestViews.js';
import { loadManifests, selectManifestSummaries } from '../db/manifestQueries.js';
import { drivers, manifests, organizations } from '../db/schema/index.js';
import { createSinglePage, definePagination } from '../http/pagination.js';
import { isInDateRange } from './manifestConditions.js';

// A draft without stops has no first stop, and comes last.
const fetchManifestPage = definePagination([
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
    condition,
    pageQuery,
  );
  return { items: items.map(serializeManifestSummary), nextCursor };
}

export function listOrganizationManifests({ database, clock }, organization, query) {
  const condition = and(
    eq(manifests.orgId, organization.id),
    isInDateRange(query, organization, clock.now()),
    query.driverId && eq(manifests.driverId, query.driverId),
    query.status && eq(manifests.status, query.status),
  );
  return listManifestSummaries(database, condition, query);
}

/** Lists the published manifests that a user drives, in every organization. */
export async function listDriverManifests({ database, clock }, userId, query) {
  const driverRows = await database
    .select({ driverId: drivers.id, organization: organizations })
    .from(drivers)
    .innerJoin(organizations, eq(organizations.id, drivers.orgId))
    .where(eq(drivers.userId, userId));
  const summaries = [];
  for (const { driverId, organization } of driverRows) {
    const condition = and(
      eq(manifests.driverId, driverId),
      manifests.isPublished,
      isInDateRange(query, organization, clock.now()),
    );
    summaries.push(...(await selectManifestSummaries(database).where(condition)));
  }
  if (query.include !== 'stops') {
    return createSinglePage(
      sortBy(summaries, (summary) => summary.firstStopAt).map(serializeManifestSummary),
    );
  }
  const driverManifests = await loadManifests(
    database,
    summaries.map((summary) => summary.id),
  );
  return createSinglePage(driverManifests.map(serializeStaffManifest));
}

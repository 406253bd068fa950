import { idSchema, instantSchema, normalizeSearchText } from '@ridebell/domain';
import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { linkRequests, riders, users } from '../db/schema/index.js';
import { definePagination } from '../http/pagination.js';
import { CONTACT_COLUMNS } from '../organizations/manageMembers.js';
import { isRecordOf } from '../records/recordQueries.js';

const MAX_SUGGESTED_RIDERS = 3;

const fetchRequestPage = definePagination([
  { column: linkRequests.createdAt, schema: instantSchema, getValue: (row) => row.createdAt },
  { column: linkRequests.id, schema: idSchema, getValue: (row) => row.id },
]);

/** Lists the riders whose names resemble the requested one by trigram similarity, best first. */
async function listSuggestedRiders(database, { orgId, riderName }) {
  const searchedName = normalizeSearchText(riderName);
  const { id, name, externalId, defaultPickup, searchText, sortKey } = riders;
  const rows = await database
    .select({ id, name, externalId, defaultPickup })
    .from(riders)
    .where(
      and(
        isRecordOf(riders, orgId),
        sql`(${searchText} % ${searchedName} or ${searchText} %> ${searchedName})`,
      ),
    )
    .orderBy(desc(sql`similarity(${sortKey}, ${searchedName})`), sortKey)
    .limit(MAX_SUGGESTED_RIDERS);
  return rows.map((rider) => ({
    ...rider,
    isExactMatch: normalizeSearchText(rider.name) === searchedName,
  }));
}

/** Returns a page of pending requests, oldest first, and their `totalCount`. */
export async function listLinkRequests({ database }, orgId, pageQuery) {
  const isPending = and(eq(linkRequests.orgId, orgId), eq(linkRequests.status, 'pending'));
  const query = database
    .select({
      ...getTableColumns(linkRequests),
      user: CONTACT_COLUMNS,
      isEmailVerified: sql`${users.emailVerifiedAt} is not null`,
    })
    .from(linkRequests)
    .innerJoin(users, eq(users.id, linkRequests.userId));
  const page = await fetchRequestPage(query, isPending, pageQuery);
  const items = [];
  for (const request of page.items) {
    items.push({ ...request, suggestedRiders: await listSuggestedRiders(database, request) });
  }
  return {
    items,
    nextCursor: page.nextCursor,
    totalCount: await database.$count(linkRequests, isPending),
  };
}

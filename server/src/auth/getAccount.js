import { addMilliseconds, DAY_MS } from '@ridebell/domain';
import { and, eq, gte, ne, or } from 'drizzle-orm';
import { serializeOrganization } from '../access/organizationAccess.js';
import { linkRequests, memberships, organizations } from '../db/schema/index.js';
import { loadUser, serializeUser } from './users.js';

const DECLINED_REQUEST_VISIBILITY_MS = 30 * DAY_MS;

async function listMemberships(database, userId) {
  const rows = await database
    .select({ membership: memberships, organization: organizations })
    .from(memberships)
    .innerJoin(organizations, eq(organizations.id, memberships.orgId))
    .where(and(eq(memberships.userId, userId), ne(memberships.status, 'removed')))
    .orderBy(memberships.createdAt, memberships.role);
  return rows.map(({ membership, organization }) => ({
    ...membership,
    organization: serializeOrganization(organization, membership.role),
  }));
}

function listOwnLinkRequests({ database, clock }, userId) {
  const { id, orgId, role, riderName, status, createdAt } = linkRequests;
  const isRecentlyDeclined = and(
    eq(status, 'declined'),
    gte(createdAt, addMilliseconds(clock.now(), -DECLINED_REQUEST_VISIBILITY_MS)),
  );
  return database
    .select({ id, orgId, organizationName: organizations.name, role, riderName, status, createdAt })
    .from(linkRequests)
    .innerJoin(organizations, eq(organizations.id, orgId))
    .where(and(eq(linkRequests.userId, userId), or(eq(status, 'pending'), isRecentlyDeclined)))
    .orderBy(createdAt);
}

export async function getAccount(context, userId) {
  const [user, userMemberships, userLinkRequests] = await Promise.all([
    loadUser(context.database, userId),
    listMemberships(context.database, userId),
    listOwnLinkRequests(context, userId),
  ]);
  return {
    user: serializeUser(user),
    memberships: userMemberships,
    linkRequests: userLinkRequests,
  };
}

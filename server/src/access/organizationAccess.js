import { and, eq, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../db/preparedQueries.js';
import { memberships, organizations } from '../db/schema/index.js';
import { createForbiddenError, createNotFoundError } from '../http/errors.js';

const queryActiveRoles = definePreparedQuery('active_roles', (database) =>
  database
    .select({ role: memberships.role, organization: organizations })
    .from(memberships)
    .innerJoin(organizations, eq(organizations.id, memberships.orgId))
    .where(
      and(
        eq(memberships.userId, sql.placeholder('userId')),
        eq(memberships.orgId, sql.placeholder('orgId')),
        eq(memberships.status, 'active'),
      ),
    ),
);

/**
 * Returns the actor `{ user, role, organization }`, with the first of `allowedRoles` that the user
 * holds. Throws 404 for a user outside the organization, and 403 for a member in another role.
 */
export async function authorizeOrganization(database, user, orgId, allowedRoles) {
  const rows = await queryActiveRoles(database, { userId: user.id, orgId });
  if (rows.length === 0) throw createNotFoundError('organization');
  const role = allowedRoles.find((allowedRole) => rows.some((row) => row.role === allowedRole));
  if (!role) throw createForbiddenError();
  return { user, role, organization: rows[0].organization };
}

export function serializeOrganization({ inviteCode, ...organization }, role) {
  return role === 'admin' ? { ...organization, inviteCode } : organization;
}

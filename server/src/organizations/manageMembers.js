import { createTextSchema, idSchema, LINKED_ROLES, STAFF_ROLES } from '@ridebell/domain';
import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import { matchesSearch } from '../db/conditions.js';
import { invitations, memberships, users } from '../db/schema/index.js';
import { runWithOrganizationLock } from '../db/transactions.js';
import { HttpError, requireResource } from '../http/errors.js';
import { definePagination } from '../http/pagination.js';
import { connectDriverRecord } from './driverAccounts.js';
import { activateMembership, endMembership, isLastAdmin } from './memberships.js';

const fetchMemberPage = definePagination([
  {
    column: users.displayName,
    schema: createTextSchema('cursor'),
    getValue: (row) => row.user.displayName,
  },
  { column: memberships.id, schema: idSchema, getValue: (row) => row.id },
]);

export const CONTACT_COLUMNS = {
  id: users.id,
  displayName: users.displayName,
  email: users.email,
  phone: users.phone,
};

function selectMembers(database) {
  const { id, userId, orgId, role, status } = memberships;
  return database
    .select({ id, userId, orgId, role, status, user: CONTACT_COLUMNS })
    .from(memberships)
    .innerJoin(users, eq(users.id, userId));
}

/** Returns a page of the active members in `role`, or of all staff. */
export function listMembers({ database }, orgId, query) {
  const condition = and(
    eq(memberships.orgId, orgId),
    eq(memberships.status, 'active'),
    inArray(memberships.role, query.role ? [query.role] : STAFF_ROLES),
    matchesSearch(sql`concat_ws(' ', ${users.displayName}, ${users.email})`, query.search),
  );
  return fetchMemberPage(selectMembers(database), condition, query);
}

async function requireMember(database, orgId, membershipId) {
  const [member] = await selectMembers(database).where(
    and(
      eq(memberships.id, membershipId),
      eq(memberships.orgId, orgId),
      ne(memberships.status, 'removed'),
    ),
  );
  return requireResource(member, 'member');
}

async function removeMember(transaction, member) {
  if (await isLastAdmin(transaction.database, member)) {
    throw new HttpError(
      409,
      'last_admin',
      'An organization needs an admin. Make someone else an admin first.',
    );
  }
  await endMembership(transaction, member);
  if (!STAFF_ROLES.includes(member.role)) return;
  // An unused invitation would give a removed staff member their access back.
  await transaction.database
    .delete(invitations)
    .where(and(eq(invitations.orgId, member.orgId), eq(invitations.email, member.user.email)));
}

export function deleteMembership(context, orgId, membershipId) {
  return runWithOrganizationLock(context, orgId, async (transaction) => {
    await removeMember(transaction, await requireMember(transaction.database, orgId, membershipId));
  });
}

/** Replaces a staff member's membership with one in `role`, and returns that one. */
export function changeStaffRole(context, orgId, membershipId, role) {
  return runWithOrganizationLock(context, orgId, async (transaction) => {
    const member = await requireMember(transaction.database, orgId, membershipId);
    const { user } = member;
    if (LINKED_ROLES.includes(member.role)) {
      throw new HttpError(
        422,
        'not_staff',
        'Send a staff invitation to give this person a staff role.',
      );
    }
    if (member.role === role) return member;
    await removeMember(transaction, member);
    if (role === 'driver') await connectDriverRecord(transaction.database, orgId, user, null);
    return { ...(await activateMembership(transaction, { userId: user.id, orgId, role })), user };
  });
}

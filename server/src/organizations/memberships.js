import { createTextSchema, idSchema, LINKED_ROLES, STAFF_ROLES } from '@ridebell/domain';
import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import { matchesSearch } from '../db/queryHelpers.js';
import {
  drivers,
  guardianLinks,
  invitations,
  linkRequests,
  memberships,
  notifications,
  riders,
  users,
} from '../db/schema/index.js';
import { runWithOrganizationLock } from '../db/transactions.js';
import { HttpError, requireResource } from '../http/errors.js';
import { definePagination } from '../http/pagination.js';
import { discardPushes } from '../notifications/delivery/pushOutbox.js';
import { invalidateSnapshots } from '../realtime/changeChannel.js';
import { connectDriverRecord } from './driverAccounts.js';

const RECIPIENT_TYPE_BY_ROLE = {
  admin: 'dispatch',
  dispatcher: 'dispatch',
  driver: 'driver',
  guardian: 'linked',
  rider: 'linked',
};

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

async function publishAccessChange(transaction, { userId, orgId, role }) {
  // New staff can see manifests whose cached audience does not have them yet.
  await invalidateSnapshots(transaction, [STAFF_ROLES.includes(role) ? orgId : userId]);
  transaction.afterCommit(() => transaction.realtime.requestRefresh([userId], 'account'));
}

export async function activateMembership(transaction, { userId, orgId, role }) {
  const [membership] = await transaction.database
    .insert(memberships)
    .values({ userId, orgId, role, status: 'active', createdAt: transaction.now })
    .onConflictDoUpdate({
      target: [memberships.userId, memberships.orgId, memberships.role],
      set: { status: 'active' },
    })
    .returning();
  await publishAccessChange(transaction, membership);
  return membership;
}

async function disconnectRecords(database, { userId, orgId, role }) {
  if (role === 'driver') {
    await database
      .update(drivers)
      .set({ userId: null })
      .where(and(eq(drivers.userId, userId), eq(drivers.orgId, orgId)));
  } else if (role === 'guardian') {
    await database
      .update(guardianLinks)
      .set({ status: 'revoked' })
      .where(and(eq(guardianLinks.guardianUserId, userId), eq(guardianLinks.orgId, orgId)));
  } else if (role === 'rider') {
    await database
      .update(riders)
      .set({ riderUserId: null })
      .where(and(eq(riders.riderUserId, userId), eq(riders.orgId, orgId)));
  }
}

/** Ends a membership with all the access that it gave, on open sockets and for unsent pushes too. */
export async function endMembership(transaction, membership) {
  const { database } = transaction;
  const { id, userId, orgId, role } = membership;
  await database.update(memberships).set({ status: 'removed' }).where(eq(memberships.id, id));
  await disconnectRecords(database, membership);
  await database
    .update(linkRequests)
    .set({ status: 'declined' })
    .where(
      and(
        eq(linkRequests.userId, userId),
        eq(linkRequests.orgId, orgId),
        eq(linkRequests.role, role),
        eq(linkRequests.status, 'pending'),
      ),
    );
  await discardPushes(
    database,
    and(
      eq(notifications.userId, userId),
      eq(notifications.orgId, orgId),
      eq(notifications.recipientType, RECIPIENT_TYPE_BY_ROLE[role]),
    ),
  );
  await publishAccessChange(transaction, membership);
}

export async function isLastAdmin(database, { id, orgId, role }) {
  if (role !== 'admin') return false;
  const isOtherAdmin = and(
    eq(memberships.orgId, orgId),
    eq(memberships.role, 'admin'),
    eq(memberships.status, 'active'),
    ne(memberships.id, id),
  );
  return (await database.$count(memberships, isOtherAdmin)) === 0;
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

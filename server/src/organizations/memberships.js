import { STAFF_ROLES } from '@ridebell/domain';
import { and, eq, ne } from 'drizzle-orm';
import {
  drivers,
  guardianLinks,
  linkRequests,
  memberships,
  notifications,
  riders,
} from '../db/schema/index.js';
import { discardPushes } from '../notifications/delivery/pushOutbox.js';
import { invalidateSnapshots } from '../realtime/changeChannel.js';

const RECIPIENT_TYPE_BY_ROLE = {
  admin: 'dispatch',
  dispatcher: 'dispatch',
  driver: 'driver',
  guardian: 'linked',
  rider: 'linked',
};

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

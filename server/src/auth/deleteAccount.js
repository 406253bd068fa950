import { DEFAULT_ALERT_SETTINGS } from '@ridebell/domain';
import { and, eq, ne, or } from 'drizzle-orm';
import {
  invitations,
  linkRequests,
  memberships,
  notifications,
  organizations,
  sessions,
  signInCodes,
} from '../db/schema/index.js';
import { lockOrganization, runInTransaction } from '../db/transactions.js';
import { HttpError } from '../http/errors.js';
import { endMembership, isLastAdmin } from '../organizations/memberships.js';
import { setSubscriptionState } from '../organizations/subscription.js';
import { replaceNameInAlerts } from './profile.js';
import { revokeSessions, updateUser } from './users.js';

const DELETED_USER_NAME = 'A deleted user';

/** An organization that other people use needs an admin. One that nobody else uses is closed. */
async function closeUnusedOrganization(database, { orgId, userId }) {
  const otherMemberCount = await database.$count(
    memberships,
    and(
      eq(memberships.orgId, orgId),
      eq(memberships.status, 'active'),
      ne(memberships.userId, userId),
    ),
  );
  if (otherMemberCount > 0) {
    const [{ name }] = await database
      .select()
      .from(organizations)
      .where(eq(organizations.id, orgId));
    throw new HttpError(
      409,
      'last_admin',
      `You are the only admin of ${name}. Make someone else an admin first.`,
    );
  }
  await database.delete(invitations).where(eq(invitations.orgId, orgId));
  await setSubscriptionState(database, orgId, 'ended');
}

async function leaveOrganizations(transaction, userId) {
  const { database } = transaction;
  const userMemberships = await database
    .select()
    .from(memberships)
    .where(and(eq(memberships.userId, userId), ne(memberships.status, 'removed')))
    .orderBy(memberships.orgId);
  for (const membership of userMemberships) {
    await lockOrganization(database, membership.orgId);
    if (await isLastAdmin(database, membership)) {
      await closeUnusedOrganization(database, membership);
    }
    await endMembership(transaction, membership);
  }
}

/** Removes a user's personal data and access. The users row stays, so that trip history is whole. */
export function deleteAccount(context, user) {
  const { id: userId, email } = user;
  return runInTransaction(context, async (transaction) => {
    const { database } = transaction;
    await leaveOrganizations(transaction, userId);
    await revokeSessions(transaction, eq(sessions.userId, userId));
    const isLinkRequestAlert = and(
      eq(notifications.namedUserId, userId),
      eq(notifications.kind, 'link_requested'),
    );
    await database
      .delete(notifications)
      .where(or(eq(notifications.userId, userId), isLinkRequestAlert));
    await database.delete(linkRequests).where(eq(linkRequests.userId, userId));
    await database.delete(signInCodes).where(eq(signInCodes.email, email));
    await database.delete(invitations).where(eq(invitations.email, email));
    await replaceNameInAlerts(database, user, DELETED_USER_NAME);
    await updateUser(database, userId, {
      email: null,
      displayName: DELETED_USER_NAME,
      phone: null,
      passwordHash: null,
      alertSettings: DEFAULT_ALERT_SETTINGS,
    });
  });
}

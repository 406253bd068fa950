import { canServeLinkedUsers } from '@ridebell/domain';
import { and, arrayContains, eq, getTableColumns, ne } from 'drizzle-orm';
import { isAnyOf } from '../db/conditions.js';
import { guardianLinks, memberships, notifications, riders, users } from '../db/schema/index.js';
import { runWithOrganizationLock } from '../db/transactions.js';
import { createNotFoundError, HttpError, requireResource } from '../http/errors.js';
import { createSinglePage } from '../http/pagination.js';
import { discardPushes } from '../notifications/delivery/pushOutbox.js';
import { createLinkApprovalMessage } from '../notifications/messages/noticeMessages.js';
import { storeAlerts } from '../notifications/storeAlerts.js';
import { CONTACT_COLUMNS } from '../organizations/manageMembers.js';
import { activateMembership } from '../organizations/memberships.js';
import { assertAcceptsLinks } from '../organizations/subscription.js';
import { invalidateSnapshots } from '../realtime/changeChannel.js';
import { isRecordOf } from '../records/recordQueries.js';

export async function sendLinkDecision(transaction, organization, userId, message) {
  if (!canServeLinkedUsers(organization)) return;
  const recipient = { userId, recipientType: 'linked', riderIds: [] };
  await storeAlerts(transaction, [
    { ...message, kind: 'link_decided', recipient, orgId: organization.id },
  ]);
}

async function requireRiders(database, orgId, riderIds) {
  const rows = await database
    .select()
    .from(riders)
    .where(and(isAnyOf(riders.id, riderIds), isRecordOf(riders, orgId)))
    .orderBy(riders.sortKey);
  if (rows.length < riderIds.length) throw createNotFoundError('rider');
  return rows;
}

async function setRiderUser(database, linkedRiders, userId) {
  const [rider] = linkedRiders;
  if (linkedRiders.length > 1) {
    throw new HttpError(422, 'one_rider_only', 'A rider account links to one rider only.');
  }
  if (rider.riderUserId && rider.riderUserId !== userId) {
    throw new HttpError(
      409,
      'rider_has_account',
      `${rider.name} is already linked to another rider account. Unlink it first.`,
    );
  }
  await database.update(riders).set({ riderUserId: userId }).where(eq(riders.id, rider.id));
  return [];
}

function upsertGuardianLinks(database, linkedRiders, userId, linkId) {
  return database
    .insert(guardianLinks)
    .values(
      linkedRiders.map((rider) => ({
        id: linkId,
        orgId: rider.orgId,
        riderId: rider.id,
        guardianUserId: userId,
        status: 'approved',
      })),
    )
    .onConflictDoUpdate({
      target: [guardianLinks.riderId, guardianLinks.guardianUserId],
      set: { status: 'approved' },
    })
    .returning();
}

/** Gives a user access to riders in `role`, alerts them, and returns their guardian links. */
export async function linkUserToRiders(
  transaction,
  organization,
  { userId, role, riderIds, linkId },
) {
  assertAcceptsLinks(organization);
  const { database } = transaction;
  const linkedRiders = await requireRiders(database, organization.id, riderIds);
  const links =
    role === 'rider'
      ? await setRiderUser(database, linkedRiders, userId)
      : await upsertGuardianLinks(database, linkedRiders, userId, linkId);
  await activateMembership(transaction, { userId, orgId: organization.id, role });
  await invalidateSnapshots(transaction, riderIds);
  await sendLinkDecision(
    transaction,
    organization,
    userId,
    createLinkApprovalMessage(organization, linkedRiders),
  );
  return links;
}

/** Links another rider, such as a sibling, to someone who has asked to be a guardian here. */
export function createGuardianLink(context, organization, { id, riderId, guardianUserId }) {
  const orgId = organization.id;
  return runWithOrganizationLock(context, orgId, async (transaction) => {
    const { database } = transaction;
    const isGuardianMembership = and(
      eq(memberships.userId, guardianUserId),
      eq(memberships.orgId, orgId),
      eq(memberships.role, 'guardian'),
      ne(memberships.status, 'removed'),
    );
    if ((await database.$count(memberships, isGuardianMembership)) === 0) {
      throw createNotFoundError('guardian');
    }
    const [existingLink] = await database
      .select()
      .from(guardianLinks)
      .where(
        and(
          isApprovedLinkOf(orgId),
          eq(guardianLinks.riderId, riderId),
          eq(guardianLinks.guardianUserId, guardianUserId),
        ),
      );
    if (existingLink) return existingLink;
    const [link] = await linkUserToRiders(transaction, organization, {
      userId: guardianUserId,
      role: 'guardian',
      riderIds: [riderId],
      linkId: id,
    });
    return link;
  });
}

function isApprovedLinkOf(orgId) {
  return and(eq(guardianLinks.orgId, orgId), eq(guardianLinks.status, 'approved'));
}

/** Lists a rider's guardian links, each with its `user`, and the rider's own account as `riderUser`. */
export async function listRiderLinks({ database }, orgId, riderId) {
  const [rider] = await requireRiders(database, orgId, [riderId]);
  const links = await database
    .select({ ...getTableColumns(guardianLinks), user: CONTACT_COLUMNS })
    .from(guardianLinks)
    .innerJoin(users, eq(users.id, guardianLinks.guardianUserId))
    .where(and(isApprovedLinkOf(orgId), eq(guardianLinks.riderId, riderId)))
    .orderBy(users.displayName);
  const [riderUser = null] = rider.riderUserId
    ? await database.select(CONTACT_COLUMNS).from(users).where(eq(users.id, rider.riderUserId))
    : [];
  return { ...createSinglePage(links), riderUser };
}

async function endRiderAccess(transaction, userId, riderId) {
  await discardPushes(
    transaction.database,
    and(eq(notifications.userId, userId), arrayContains(notifications.riderIds, [riderId])),
  );
  await invalidateSnapshots(transaction, [riderId]);
  transaction.afterCommit(() => transaction.realtime.requestRefresh([userId], 'account'));
}

export function revokeGuardianLink(context, orgId, linkId) {
  return runWithOrganizationLock(context, orgId, async (transaction) => {
    const [link] = await transaction.database
      .update(guardianLinks)
      .set({ status: 'revoked' })
      .where(and(eq(guardianLinks.id, linkId), eq(guardianLinks.orgId, orgId)))
      .returning();
    const { guardianUserId, riderId } = requireResource(link, 'link');
    await endRiderAccess(transaction, guardianUserId, riderId);
  });
}

export function unlinkRiderAccount(context, orgId, riderId) {
  return runWithOrganizationLock(context, orgId, async (transaction) => {
    const [{ riderUserId }] = await requireRiders(transaction.database, orgId, [riderId]);
    if (!riderUserId) return;
    await transaction.database
      .update(riders)
      .set({ riderUserId: null })
      .where(eq(riders.id, riderId));
    await endRiderAccess(transaction, riderUserId, riderId);
  });
}

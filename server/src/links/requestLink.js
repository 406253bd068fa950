import { normalizeSearchText } from '@ridebell/domain';
import { and, eq, ne } from 'drizzle-orm';
import { loadAudience } from '../access/audience.js';
import { linkRequests, memberships, organizations } from '../db/schema/index.js';
import { runWithOrganizationLock } from '../db/transactions.js';
import { createFieldError, HttpError, requireResource } from '../http/errors.js';
import { createLinkRequestMessage } from '../notifications/messages/noticeMessages.js';
import { listRecipients } from '../notifications/recipients.js';
import { storeAlerts } from '../notifications/storeAlerts.js';
import { assertAcceptsLinks } from '../organizations/subscription.js';

const MAX_PENDING_REQUESTS = 10;

function findOrganizationByInviteCode({ database, rateLimits }, inviteCode, caller) {
  return rateLimits.inviteCode.limitFailures(caller, async () => {
    const [organization] = await database
      .select()
      .from(organizations)
      .where(eq(organizations.inviteCode, inviteCode));
    if (organization) return organization;
    throw createFieldError(
      404,
      'invalid_invite_code',
      'inviteCode',
      'No provider has this code. Check it and try again.',
    );
  });
}

async function alertAdmins(transaction, user, linkRequest) {
  const { orgId } = linkRequest;
  const audience = await loadAudience(transaction.database, orgId);
  const dispatchMembers = audience.dispatchMembers.filter((member) => member.role === 'admin');
  const recipients = listRecipients({ ...audience, dispatchMembers }, { includesDispatch: true });
  const message = createLinkRequestMessage(user, linkRequest);
  await storeAlerts(
    transaction,
    recipients.map((recipient) => ({ ...message, kind: 'link_requested', recipient, orgId })),
  );
}

/** Asks an organization for a link. Repeating a pending request returns that request. */
export async function requestLink(context, user, { id, inviteCode, role, riderName }, ipAddress) {
  const organization = await findOrganizationByInviteCode(context, inviteCode, {
    account: user.id,
    ipAddress,
  });
  assertAcceptsLinks(organization);

  return runWithOrganizationLock(context, organization.id, async (transaction) => {
    const { database, now } = transaction;
    const ownRequests = await database
      .select()
      .from(linkRequests)
      .where(and(eq(linkRequests.userId, user.id), eq(linkRequests.orgId, organization.id)));
    const pendingRequests = ownRequests.filter((request) => request.status === 'pending');
    const repeatedRequest =
      ownRequests.find((request) => request.id === id) ??
      pendingRequests.find(
        (request) =>
          request.role === role &&
          normalizeSearchText(request.riderName) === normalizeSearchText(riderName),
      );
    if (repeatedRequest) return repeatedRequest;
    if (pendingRequests.length >= MAX_PENDING_REQUESTS) {
      throw new HttpError(
        422,
        'too_many_requests',
        `You can have at most ${MAX_PENDING_REQUESTS} requests waiting with one provider.`,
      );
    }

    const fields = {
      userId: user.id,
      orgId: organization.id,
      role,
      status: 'pending',
      createdAt: now,
    };
    const [linkRequest] = await database
      .insert(linkRequests)
      .values({ ...fields, id, riderName })
      .returning();
    await database
      .insert(memberships)
      .values(fields)
      .onConflictDoUpdate({
        target: [memberships.userId, memberships.orgId, memberships.role],
        set: { status: 'pending' },
        setWhere: eq(memberships.status, 'removed'),
      });
    await alertAdmins(transaction, user, linkRequest);
    return linkRequest;
  });
}

/** Removes the requester's pending membership once none of their requests is pending. */
export async function removeUnusedMembership(database, { userId, orgId, role }) {
  const isPendingIn = (table) =>
    and(
      eq(table.userId, userId),
      eq(table.orgId, orgId),
      eq(table.role, role),
      eq(table.status, 'pending'),
    );
  if ((await database.$count(linkRequests, isPendingIn(linkRequests))) > 0) return;
  await database.update(memberships).set({ status: 'removed' }).where(isPendingIn(memberships));
}

/** Withdraws the user's pending request, or dismisses a declined one. */
export async function withdrawLinkRequest(context, userId, requestId) {
  const isOwnRequest = and(
    eq(linkRequests.id, requestId),
    eq(linkRequests.userId, userId),
    ne(linkRequests.status, 'approved'),
  );
  const [linkRequest] = await context.database.select().from(linkRequests).where(isOwnRequest);
  await runWithOrganizationLock(
    context,
    requireResource(linkRequest, 'request').orgId,
    async ({ database }) => {
      await database.delete(linkRequests).where(isOwnRequest);
      await removeUnusedMembership(database, linkRequest);
    },
  );
}

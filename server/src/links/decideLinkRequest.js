import { and, eq } from 'drizzle-orm';
import { linkRequests } from '../db/schema/index.js';
import { runWithOrganizationLock } from '../db/transactions.js';
import { HttpError, requireResource } from '../http/errors.js';
import { createLinkDeclineMessage } from '../notifications/messages/noticeMessages.js';
import { removeUnusedMembership } from './requestLink.js';
import { linkUserToRiders, sendLinkDecision } from './riderLinks.js';

async function setRequestStatus(database, orgId, requestId, status) {
  const [row] = await database
    .select()
    .from(linkRequests)
    .where(and(eq(linkRequests.id, requestId), eq(linkRequests.orgId, orgId)));
  const linkRequest = requireResource(row, 'request');
  if (linkRequest.status !== 'pending') {
    throw new HttpError(409, 'already_decided', `This request was already ${linkRequest.status}.`);
  }
  await database.update(linkRequests).set({ status }).where(eq(linkRequests.id, requestId));
  return linkRequest;
}

/** Returns the guardian links that the approval created. A rider's own account has none. */
export function approveLinkRequest(context, organization, requestId, riderIds) {
  return runWithOrganizationLock(context, organization.id, async (transaction) => {
    const { userId, role } = await setRequestStatus(
      transaction.database,
      organization.id,
      requestId,
      'approved',
    );
    return linkUserToRiders(transaction, organization, { userId, role, riderIds });
  });
}

export function declineLinkRequest(context, organization, requestId) {
  return runWithOrganizationLock(context, organization.id, async (transaction) => {
    const linkRequest = await setRequestStatus(
      transaction.database,
      organization.id,
      requestId,
      'declined',
    );
    await removeUnusedMembership(transaction.database, linkRequest);
    await sendLinkDecision(
      transaction,
      organization,
      linkRequest.userId,
      createLinkDeclineMessage(organization, linkRequest),
    );
    transaction.afterCommit(() =>
      transaction.realtime.requestRefresh([linkRequest.userId], 'account'),
    );
  });
}

import { canAcceptLinks } from '@ridebell/domain';
import { and, eq } from 'drizzle-orm';
import { notifications, organizations, storeTransactions } from '../db/schema/index.js';
import { runInTransaction } from '../db/transactions.js';
import { createFieldError, HttpError } from '../http/errors.js';
import { discardPushes } from '../notifications/delivery/pushOutbox.js';
import { sendChange } from '../realtime/changeChannel.js';

export function assertAcceptsLinks(organization) {
  if (canAcceptLinks(organization)) return;
  throw createFieldError(403, 'provider_not_subscribed', 'inviteCode', 'Provider not subscribed');
}

/** Sets the state and tells every server process. Returns undefined for an unknown `orgId`. */
export async function setSubscriptionState(database, orgId, subscriptionState) {
  const [organization] = await database
    .update(organizations)
    .set({ subscriptionState })
    .where(eq(organizations.id, orgId))
    .returning();
  await sendChange(database, { ids: [orgId], refreshedOrgId: orgId });
  if (subscriptionState === 'ended') {
    await discardPushes(
      database,
      and(eq(notifications.orgId, orgId), eq(notifications.recipientType, 'linked')),
    );
  }
  return organization;
}

/**
 * Activates a subscription that was bought in an app store. `storeBilling.verifyReceipt(receipt)`
 * resolves to `{ transactionId, orgId }`, or to null for a receipt that the store does not confirm.
 */
export async function redeemReceipt(context, organization, receipt) {
  if (!context.storeBilling) {
    throw new HttpError(422, 'billing_unavailable', "Subscriptions can't be bought in the app.");
  }
  const purchase = await context.storeBilling.verifyReceipt(receipt);
  if (purchase?.orgId !== organization.id) {
    throw new HttpError(
      422,
      'invalid_receipt',
      'The store did not confirm this purchase for your organization.',
    );
  }
  return runInTransaction(context, async ({ database, now }) => {
    const { rowCount } = await database
      .insert(storeTransactions)
      .values({ id: purchase.transactionId, orgId: organization.id, createdAt: now })
      .onConflictDoNothing();
    // A receipt counts once, so resending it can't revive a subscription that has since ended.
    return rowCount === 0
      ? organization
      : setSubscriptionState(database, organization.id, 'active');
  });
}

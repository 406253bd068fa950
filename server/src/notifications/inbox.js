import { and, eq, isNull, sql } from 'drizzle-orm';
import { notifications, pushTokens } from '../db/schema/index.js';
import { runInTransaction } from '../db/transactions.js';
import { requireResource } from '../http/errors.js';
import { TEST_MESSAGE } from './messages/noticeMessages.js';
import {
  fetchNotificationPage,
  isAboutManifest,
  NOTIFICATION_COLUMNS,
  serializeNotification,
} from './notificationQueries.js';
import { storeAlerts } from './storeAlerts.js';

// The badge shows no exact count this high, and counting further takes longer as alerts accumulate.
const MAX_UNREAD_COUNT = 1000;

function isUnreadFor(userId) {
  return and(eq(notifications.userId, userId), isNull(notifications.readAt));
}

function countUnread(database, userId) {
  const unreadRows = database.select({}).from(notifications).where(isUnreadFor(userId));
  return database.$count(unreadRows.limit(MAX_UNREAD_COUNT).as('unread'));
}

export async function listNotifications({ database }, userId, { manifestId, ...pageQuery }) {
  const { items, nextCursor } = await fetchNotificationPage(
    database.select(NOTIFICATION_COLUMNS).from(notifications),
    and(eq(notifications.userId, userId), manifestId && isAboutManifest(manifestId)),
    pageQuery,
  );
  const unreadCount = await countUnread(database, userId);
  return { items: items.map(serializeNotification), nextCursor, unreadCount };
}

export async function markNotificationRead({ database, clock }, userId, notificationId) {
  const [notification] = await database
    .update(notifications)
    .set({ readAt: sql`coalesce(${notifications.readAt}, ${clock.now()})` })
    .where(and(eq(notifications.id, notificationId), eq(notifications.userId, userId)))
    .returning({ id: notifications.id });
  requireResource(notification, 'alert');
}

export async function markAllNotificationsRead({ database, clock }, userId) {
  await database.update(notifications).set({ readAt: clock.now() }).where(isUnreadFor(userId));
}

/** Returns the notification with `isPushed`, which is false without a push gateway or a token. */
export function sendTestAlert(context, userId) {
  return runInTransaction(context, async (transaction) => {
    const recipient = { userId, recipientType: null, riderIds: [] };
    const [notification] = await storeAlerts(transaction, [
      { ...TEST_MESSAGE, kind: 'test', recipient },
    ]);
    const tokenCount = await transaction.database.$count(pushTokens, eq(pushTokens.userId, userId));
    return { ...notification, isPushed: Boolean(context.pushGateway) && tokenCount > 0 };
  });
}

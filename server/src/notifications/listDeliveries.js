import { indexById, listDistinct } from '@ridebell/domain';
import { and, eq, sql } from 'drizzle-orm';
import { notifications, users } from '../db/schema/index.js';
import {
  fetchNotificationPage,
  isAboutManifest,
  NOTIFICATION_COLUMNS,
  serializeNotification,
} from './notificationQueries.js';

function getPushStatus({ pushSentAt, pushFailedAt, pushSkipReason, isQueued }) {
  if (pushSentAt) return 'sent';
  if (isQueued) return 'pending';
  if (pushFailedAt) return 'failed';
  return pushSkipReason ?? 'no_device';
}

function listUnlinkedRiders({ manifest, audience }) {
  const riders = listDistinct([...manifest.riders, ...manifest.stops.map((stop) => stop.rider)]);
  return [...indexById(riders).values()]
    .filter((rider) => !audience.linkedMembersByRiderId.has(rider.id))
    .map(({ id, name }) => ({ id, name }));
}

/** Lists a manifest's alerts to linked users with their delivery, and the riders whom none reaches. */
export async function listDeliveries({ database }, snapshot, pageQuery) {
  const { items, nextCursor } = await fetchNotificationPage(
    database
      .select({
        ...NOTIFICATION_COLUMNS,
        pushSkipReason: notifications.pushSkipReason,
        pushSentAt: notifications.pushSentAt,
        pushFailedAt: notifications.pushFailedAt,
        displayName: users.displayName,
        isQueued: sql`exists (select from push_outbox where notification_id = ${notifications.id})`,
      })
      .from(notifications)
      .innerJoin(users, eq(users.id, notifications.userId)),
    and(isAboutManifest(snapshot.manifest.id), eq(notifications.recipientType, 'linked')),
    pageQuery,
  );
  return {
    items: items.map((row) => ({
      ...serializeNotification(row),
      userId: row.userId,
      displayName: row.displayName,
      pushStatus: getPushStatus(row),
    })),
    nextCursor,
    unlinkedRiders: listUnlinkedRiders(snapshot),
  };
}

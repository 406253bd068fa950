import { randomUUID } from 'node:crypto';
import { indexById, listDistinct } from '@ridebell/domain';
import { sql } from 'drizzle-orm';
import { defineBatchedLookup } from '../db/preparedQueries.js';
import { notifications, riders } from '../db/schema/index.js';
import { defineInsertWrite, executeWrites } from '../db/writes.js';
import { createPushWrite } from './delivery/pushOutbox.js';
import { serializeNotification } from './notificationQueries.js';
import { getPushExpiry, isProximityAlert, listPushSkipReasons } from './pushPolicy.js';

const createNotificationWrite = defineInsertWrite(notifications);

const findRiderDropoff = defineBatchedLookup('rider_dropoffs', (database) =>
  database
    .select({
      key: riders.id,
      id: riders.id,
      defaultDropoff: riders.defaultDropoff,
      riderUserId: riders.riderUserId,
    })
    .from(riders)
    .where(sql`${riders.id} = any(${sql.placeholder('keys')})`),
);

async function loadProximityRiders(database, alerts) {
  const riderIds = listDistinct(alerts.filter(isProximityAlert).map((alert) => alert.stop.riderId));
  return indexById(await Promise.all(riderIds.map((id) => findRiderDropoff(database, id))));
}

function createNotification(alert, pushSkipReason, now) {
  const { kind, title, body, namedUserId, recipient, manifest, event, orgId } = alert;
  const otherManifestIds = listDistinct(alert.manifestIds ?? []).filter(
    (id) => id !== manifest?.id,
  );
  return {
    id: randomUUID(),
    userId: recipient.userId,
    recipientType: recipient.recipientType,
    riderIds: recipient.riderIds,
    orgId: manifest?.orgId ?? orgId ?? null,
    manifestId: manifest?.id ?? null,
    otherManifestIds: otherManifestIds.length > 0 ? otherManifestIds : null,
    eventId: event?.id ?? null,
    namedUserId,
    kind,
    title,
    body,
    createdAt: now,
    readAt: null,
    pushSkipReason,
    pushExpiresAt: getPushExpiry(alert, now),
  };
}

function createPush({ id, userId, createdAt, pushExpiresAt }) {
  return { notificationId: id, userId, availableAt: createdAt, expiresAt: pushExpiresAt };
}

/** An open app shows its own banner for an alert that is not silent and that no push brings to it. */
function createSocketAlert(row, policySkipReason) {
  return {
    ...serializeNotification(row),
    isSilent: Boolean(policySkipReason),
    isPushQueued: !row.pushSkipReason,
  };
}

/**
 * Returns the `notifications` for alerts, the `writes` that store them with their pushes, and
 * `publish()`, which sends them once those writes are committed. An alert is `{ kind, title, body,
 * recipient, manifest?, manifestIds?, orgId?, stop?, event?, isMinor?, namedUserId? }`, where
 * `manifestIds` lists all manifests of an alert that covers several.
 */
export async function prepareAlerts({ database, now, pushGateway, pushWorker, realtime }, alerts) {
  const skipReasons = listPushSkipReasons(alerts, await loadProximityRiders(database, alerts), now);
  const rows = alerts.map((alert, index) =>
    createNotification(alert, pushGateway ? skipReasons[index] : 'unavailable', now),
  );
  const pushes = rows.filter((row) => !row.pushSkipReason).map(createPush);
  return {
    notifications: rows.map(serializeNotification),
    writes: [createNotificationWrite(rows), createPushWrite(pushes)],
    publish() {
      for (const [index, row] of rows.entries()) {
        realtime.publishAlert(row.userId, createSocketAlert(row, skipReasons[index]));
      }
      if (pushes.length > 0) pushWorker.requestDelivery();
    },
  };
}

/** Stores alerts in the transaction that stores their cause, and returns the notifications. */
export async function storeAlerts(transaction, alerts) {
  const preparedAlerts = await prepareAlerts(transaction, alerts);
  await executeWrites(transaction.database, preparedAlerts.writes);
  transaction.afterCommit(preparedAlerts.publish);
  return preparedAlerts.notifications;
}

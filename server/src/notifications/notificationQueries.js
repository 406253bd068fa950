import { arrayContains, eq, or } from 'drizzle-orm';
import { z } from 'zod';
import { notifications } from '../db/schema/index.js';
import { definePagination } from '../http/pagination.js';

const PUBLIC_FIELDS = [
  'id',
  'kind',
  'title',
  'body',
  'recipientType',
  'orgId',
  'manifestId',
  'eventId',
  'riderIds',
  'createdAt',
  'readAt',
];

function pickPublicFields(source) {
  return Object.fromEntries(PUBLIC_FIELDS.map((field) => [field, source[field]]));
}

/** The columns that `serializeNotification` and `fetchNotificationPage` read, and `userId`. */
export const NOTIFICATION_COLUMNS = {
  ...pickPublicFields(notifications),
  sequence: notifications.sequence,
  userId: notifications.userId,
};

export function serializeNotification(row) {
  return pickPublicFields(row);
}

export function isAboutManifest(manifestId) {
  return or(
    eq(notifications.manifestId, manifestId),
    arrayContains(notifications.otherManifestIds, [manifestId]),
  );
}

export const fetchNotificationPage = definePagination(
  [{ column: notifications.sequence, schema: z.int(), getValue: (row) => row.sequence }],
  { isDescending: true },
);

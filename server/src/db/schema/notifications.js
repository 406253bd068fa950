import { isNotNull, isNull } from 'drizzle-orm';
import { bigint, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { sessions, users } from './accounts.js';
import { createIdColumn, createReferenceColumn, instant } from './columns.js';

export const notifications = pgTable(
  'notifications',
  {
    id: createIdColumn(),
    sequence: bigint({ mode: 'number' }).generatedByDefaultAsIdentity(),
    userId: createReferenceColumn(users).notNull(),
    // 'linked', 'dispatch' or 'driver': the capacity in which the user receives it.
    recipientType: text(),
    orgId: uuid(),
    manifestId: uuid(),
    // The manifests besides `manifestId` that it is about, or null.
    otherManifestIds: uuid().array(),
    eventId: uuid(),
    riderIds: uuid().array().notNull(),
    // The user whom `body` names, so that deleting their account can remove the name.
    namedUserId: uuid(),
    kind: text().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    createdAt: instant().notNull(),
    readAt: instant(),
    // Why it is not pushed ('muted', 'outdated', 'minor' or 'unavailable'), or null.
    pushSkipReason: text(),
    pushSentAt: instant(),
    pushFailedAt: instant(),
  },
  (table) => [
    index().on(table.userId, table.sequence),
    index().on(table.manifestId, table.sequence),
    index('notifications_other_manifests_index')
      .using('gin', table.otherManifestIds)
      .where(isNotNull(table.otherManifestIds)),
    index().on(table.namedUserId).where(isNotNull(table.namedUserId)),
    index('notifications_unread_index').on(table.userId).where(isNull(table.readAt)),
  ],
);

export const pushTokens = pgTable(
  'push_tokens',
  {
    token: text().primaryKey(),
    sessionId: createReferenceColumn(sessions, { onDelete: 'cascade' })
      .notNull()
      .unique('push_tokens_session_unique'),
    userId: createReferenceColumn(users).notNull(),
    platform: text().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const pushOutbox = pgTable(
  'push_outbox',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
    notificationId: createReferenceColumn(notifications, { onDelete: 'cascade' }).notNull(),
    token: text()
      .notNull()
      .references(() => pushTokens.token, { onDelete: 'cascade', onUpdate: 'cascade' }),
    attemptCount: integer().notNull(),
    // The time of the next attempt. While an attempt is in flight, it is the end of its lease.
    availableAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.token, table.id), index().on(table.notificationId)],
);

/** The highest level at which each once-only alert was sent to a user. */
export const alertLevels = pgTable(
  'alert_levels',
  {
    userId: uuid().notNull(),
    key: text().notNull(),
    level: bigint({ mode: 'number' }).notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] })],
);

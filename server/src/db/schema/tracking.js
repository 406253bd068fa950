import {
  bigint,
  doublePrecision,
  index,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts.js';
import { createReferenceColumn, instant } from './columns.js';
import { manifests } from './manifests.js';

export const tripEvents = pgTable(
  'trip_events',
  {
    manifestId: createReferenceColumn(manifests).notNull(),
    id: uuid().notNull(),
    sequence: bigint({ mode: 'number' }).generatedByDefaultAsIdentity(),
    kind: text().notNull(),
    at: instant().notNull(),
    stopId: uuid(),
    targetEventId: uuid(),
    groupStatus: text(),
    note: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    byUserId: createReferenceColumn(users).notNull(),
    byRole: text().notNull(),
    // 'applied', 'rejected' or 'duplicate'. Duplicates are stored so that a resend is one too.
    status: text().notNull(),
    rejectionCode: text(),
    rejectionReason: text(),
  },
  (table) => [primaryKey({ columns: [table.manifestId, table.id] })],
);

// No foreign keys: checking them would lock manifest rows on every batch.
export const positions = pgTable(
  'positions',
  {
    manifestId: uuid().notNull(),
    driverId: uuid().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    heading: doublePrecision(),
    speed: doublePrecision(),
    at: instant().notNull(),
  },
  (table) => [index().on(table.manifestId, table.at), index().on(table.at)],
);

import { isNull } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { users } from './accounts.js';
import { createIdColumn, createReferenceColumn, instant } from './columns.js';
import { organizations } from './organizations.js';

function createRecordColumns() {
  return {
    id: createIdColumn(),
    orgId: createReferenceColumn(organizations).notNull(),
    sortKey: text().notNull(),
    searchText: text().notNull(),
    // A deleted record is kept so that past manifests stay readable.
    deletedAt: instant(),
  };
}

function createListIndex(table) {
  return index().on(table.orgId, table.sortKey, table.id);
}

export const vehicles = pgTable(
  'vehicles',
  {
    ...createRecordColumns(),
    label: text().notNull(),
    plate: text().notNull().default(''),
    capacity: integer().notNull(),
    wheelchairSlots: integer().notNull().default(0),
    active: boolean().notNull().default(true),
  },
  (table) => [createListIndex(table)],
);

export const drivers = pgTable(
  'drivers',
  {
    ...createRecordColumns(),
    // Set only while that user has an active driver membership.
    userId: createReferenceColumn(users),
    name: text().notNull(),
    licenseNo: text().notNull().default(''),
    active: boolean().notNull().default(true),
  },
  (table) => [createListIndex(table), index().on(table.userId)],
);

export const clients = pgTable(
  'clients',
  {
    ...createRecordColumns(),
    name: text().notNull(),
    contactEmail: text(),
    notes: text().notNull().default(''),
  },
  (table) => [createListIndex(table)],
);

export const riders = pgTable(
  'riders',
  {
    ...createRecordColumns(),
    clientId: createReferenceColumn(clients),
    externalId: text(),
    name: text().notNull(),
    defaultPickup: jsonb(),
    defaultDropoff: jsonb(),
    // `[{ field, place }]`: replaced default places that future stops still use, or null.
    formerPlaces: jsonb(),
    // `{ defaultPickup, defaultDropoff }` as the last imported file gave them, or null.
    importedPlaces: jsonb(),
    needs: text(),
    usesWheelchair: boolean().notNull().default(false),
    defaultEscortCount: integer().notNull().default(0),
    riderUserId: createReferenceColumn(users),
  },
  (table) => [
    createListIndex(table),
    index().on(table.riderUserId),
    uniqueIndex().on(table.orgId, table.externalId).where(isNull(table.deletedAt)),
    index('riders_search_text_index').using('gin', table.searchText.op('gin_trgm_ops')),
  ],
);

export const guardianLinks = pgTable(
  'guardian_links',
  {
    id: createIdColumn(),
    orgId: createReferenceColumn(organizations).notNull(),
    riderId: createReferenceColumn(riders).notNull(),
    guardianUserId: createReferenceColumn(users).notNull(),
    status: text().notNull(),
  },
  (table) => [
    unique('guardian_links_rider_guardian_unique').on(table.riderId, table.guardianUserId),
    index().on(table.guardianUserId),
  ],
);

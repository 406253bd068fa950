import { date, index, integer, jsonb, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { users } from './accounts.js';
import { createIdColumn, createReferenceColumn, instant } from './columns.js';
import { organizations } from './organizations.js';
import { drivers, riders, vehicles } from './records.js';

export const schedules = pgTable(
  'schedules',
  {
    id: createIdColumn(),
    orgId: createReferenceColumn(organizations).notNull(),
    name: text(),
    kind: text().notNull(),
    driverId: createReferenceColumn(drivers).notNull(),
    vehicleId: createReferenceColumn(vehicles).notNull(),
    weekdays: jsonb().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    excludedDates: jsonb().notNull(),
    stops: jsonb().notNull(),
    passengerCount: integer(),
    riderIds: jsonb().notNull(),
    version: integer().notNull(),
    deletedAt: instant(),
  },
  (table) => [index().on(table.orgId, table.endDate)],
);

export const closures = pgTable(
  'closures',
  {
    id: createIdColumn(),
    orgId: createReferenceColumn(organizations).notNull(),
    date: date().notNull(),
    note: text(),
  },
  (table) => [unique('closures_org_date_unique').on(table.orgId, table.date)],
);

export const absences = pgTable(
  'absences',
  {
    id: createIdColumn(),
    riderId: createReferenceColumn(riders).notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    byUserId: createReferenceColumn(users).notNull(),
    byRole: text().notNull(),
  },
  (table) => [index().on(table.riderId, table.endDate)],
);

import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { createIdColumn, createReferenceColumn, instant } from './columns.js';
import { organizations } from './organizations.js';
import { drivers, riders, vehicles } from './records.js';
import { schedules } from './schedules.js';

// The overlap constraints are in the migration `0002_overlap_constraints.sql`.
export const manifests = pgTable(
  'manifests',
  {
    id: createIdColumn(),
    orgId: createReferenceColumn(organizations).notNull(),
    name: text(),
    date: date().notNull(),
    kind: text().notNull(),
    status: text().notNull(),
    driverId: createReferenceColumn(drivers),
    vehicleId: createReferenceColumn(vehicles),
    passengerCount: integer(),
    riderIds: uuid().array().notNull(),
    // False for a draft, also after it is cancelled. Only dispatch sees an unpublished manifest.
    isPublished: boolean().notNull(),
    // `version` counts edits of the plan. `revision` counts every change, events included.
    version: integer().notNull(),
    revision: integer().notNull(),
    deletedAt: instant(),

    groupStatus: text(),
    groupNote: text(),
    cancellationNote: text(),
    startedAt: instant(),
    endedAt: instant(),
    lastEventAt: instant(),
    undoableStartEventId: uuid(),
    // `[{ driverId, replacedAt }]`: drivers who may still send events recorded before that time.
    formerDrivers: jsonb().notNull(),

    scheduleId: createReferenceColumn(schedules),
    scheduleDate: date(),
    hasEditedStops: boolean().notNull(),
    hasSubstituteDriver: boolean().notNull(),
    hasSubstituteVehicle: boolean().notNull(),
    // The closure that cancelled this manifest.
    closureId: uuid(),

    // The result of `summarizeManifest`.
    spanStart: instant(),
    spanEnd: instant(),
    firstStopAt: instant(),
    lastStopAt: instant(),
    nextStopAt: instant(),
    checkOutDueAt: instant(),
    stopCount: integer().notNull(),
    finishedStopCount: integer().notNull(),
    onboardCount: integer().notNull(),
    peakPassengerCount: integer().notNull(),
    peakWheelchairCount: integer().notNull(),
    isActive: boolean().notNull(),
  },
  (table) => [
    index('manifests_list_index').on(
      table.orgId,
      table.date,
      sql`coalesce(first_stop_at, 'infinity')`,
      table.id,
    ),
    index('manifests_span_index')
      .using('gist', table.orgId, sql`tstzrange(span_start, span_end)`)
      .where(sql`status in ('scheduled', 'in_progress', 'completed')`),
    index().on(table.driverId, table.date),
    index().on(table.vehicleId, table.date),
    index().on(table.scheduleId, table.scheduleDate),
    index('manifests_active_index')
      .on(table.orgId)
      .where(sql`is_active`),
    index('manifests_scheduled_index')
      .on(table.firstStopAt)
      .where(sql`status = 'scheduled'`),
    index('manifests_group_date_index')
      .on(table.orgId, table.date, table.id)
      .where(sql`kind = 'group'`),
    index('manifests_group_riders_index')
      .using('gin', table.riderIds)
      .where(sql`kind = 'group'`),
    check(
      'manifests_published_complete',
      sql`not is_published or num_nulls(driver_id, vehicle_id) = 0`,
    ),
    // A range with a null bound is unbounded, and would overlap every other manifest.
    check(
      'manifests_span_required',
      sql`status in ('draft', 'cancelled') or num_nulls(span_start, span_end) = 0`,
    ),
  ],
);

export const stops = pgTable(
  'stops',
  {
    id: createIdColumn(),
    manifestId: createReferenceColumn(manifests).notNull(),
    riderId: createReferenceColumn(riders),
    // The id of the schedule's stop that this one was generated from.
    scheduleStopId: uuid(),
    type: text().notNull(),
    place: jsonb().notNull(),
    scheduledAt: instant().notNull(),
    seq: integer().notNull(),
    escortCount: integer().notNull(),
    state: text().notNull(),
    arrivedAt: instant(),
    checkInAt: instant(),
    checkOutAt: instant(),
    noShowAt: instant(),
    cancelledAt: instant(),
    eventHistory: jsonb().notNull(),
    deletedAt: instant(),
  },
  (table) => [index().on(table.manifestId), index().on(table.riderId, table.scheduledAt)],
);

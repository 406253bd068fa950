import {
  addMilliseconds,
  addMinutes,
  DAY_MS,
  DELAY_ALERT_WINDOW_MINUTES,
  idSchema,
  instantSchema,
} from '@ridebell/domain';
import { and, eq, gte, isNull, not, or, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { definePreparedQuery } from '../db/preparedQueries.js';
import { manifests, stops } from '../db/schema/index.js';
import { createPage, decodeCursor, selectPageRows } from '../http/pagination.js';
import { listsGroupRider } from '../manifests/manifestConditions.js';

// Bounds the index scan for trips that were started and never finished.
const UNFINISHED_LOOKBACK_MS = 7 * DAY_MS;

const SORT_KEYS = [
  { schema: instantSchema, getValue: (row) => row.scheduledAt },
  { schema: idSchema, getValue: (row) => row.id },
];

// The subquery hides the value from PostgreSQL's planner, which then reuses one plan. Planning
// these queries for each value takes longer than running them.
function createInstantPlaceholder(name) {
  return sql`(select ${sql.placeholder(name)}::timestamptz)`;
}

const IS_UNFINISHED = sql`(${manifests.kind} = 'group' or ${stops.state} in ('pending', 'arrived', 'onboard'))`;
const IS_STILL_EXPECTED = and(
  eq(manifests.status, 'scheduled'),
  gte(manifests.lastStopAt, createInstantPlaceholder('expectedSince')),
);

/** A trip is upcoming until it ends. A cancelled one stays until its time, so that it can be restored. */
function isUpcoming(timeColumn) {
  return and(
    gte(timeColumn, createInstantPlaceholder('unfinishedSince')),
    or(
      and(IS_UNFINISHED, or(manifests.isActive, IS_STILL_EXPECTED)),
      and(eq(stops.state, 'cancelled'), gte(timeColumn, createInstantPlaceholder('now'))),
    ),
  );
}

function isPast(timeColumn) {
  return not(isUpcoming(timeColumn));
}

function defineFirstStopsQuery(name, isInPeriod, isDescending) {
  const riderId = sql.placeholder('riderId');
  const order = { isDescending, rowCount: sql.placeholder('rowCount') };
  const cursorValues = [sql.placeholder('cursorAt'), sql.placeholder('cursorId')];

  return definePreparedQuery(name, (database) => {
    // Each side of the union is limited to a page, so that neither reads the rider's whole history.
    const selectStops = (timeColumn, stopCondition) =>
      selectPageRows(
        database
          .select({ id: stops.id, manifestId: stops.manifestId, scheduledAt: stops.scheduledAt })
          .from(stops)
          .innerJoin(manifests, eq(manifests.id, stops.manifestId)),
        and(
          stopCondition,
          isInPeriod(timeColumn),
          isNull(stops.deletedAt),
          manifests.isPublished,
          isNull(manifests.deletedAt),
        ),
        { ...order, columns: [timeColumn, stops.id], cursorValues },
      );
    const firstStops = unionAll(
      selectStops(stops.scheduledAt, and(eq(stops.riderId, riderId), eq(stops.type, 'pickup'))),
      selectStops(manifests.firstStopAt, and(listsGroupRider(riderId), eq(stops.seq, 1))),
    ).as('first_stops');
    const columns = [firstStops.scheduledAt, firstStops.id];
    return selectPageRows(database.select().from(firstStops), undefined, { ...order, columns });
  });
}

// Every row follows an initial cursor by its time alone, so that cursor needs no id.
const PERIODS = {
  upcoming: {
    queryRows: defineFirstStopsQuery('upcoming_first_stops', isUpcoming, false),
    initialCursor: ['-infinity', null],
  },
  past: {
    queryRows: defineFirstStopsQuery('past_first_stops', isPast, true),
    initialCursor: ['infinity', null],
  },
};

/** Returns a page of the first stops, `{ id, manifestId }`, of a rider's trips in `period`. */
export async function fetchFirstStops(database, { riderId, now }, { period, limit, cursor }) {
  const { queryRows, initialCursor } = PERIODS[period];
  const [cursorAt, cursorId] = cursor ? decodeCursor(SORT_KEYS, cursor) : initialCursor;
  const rows = await queryRows(database, {
    riderId,
    now,
    expectedSince: addMinutes(now, -DELAY_ALERT_WINDOW_MINUTES),
    unfinishedSince: addMilliseconds(now, -UNFINISHED_LOOKBACK_MS),
    cursorAt,
    cursorId,
    rowCount: limit + 1,
  });
  return createPage(SORT_KEYS, rows, limit);
}

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  createDropoff,
  createInstant,
  createPickup,
  DATE,
  DST_END_DATE,
  DST_START_DATE,
  listLocalTimes,
  NEXT_DATE,
  TIME_ZONE,
} from '../../test/builders.js';
import { addDays } from '../common/index.js';
import {
  convertToEditorStops,
  convertToScheduleStops,
  getFirstStopDate,
  moveStopsToDate,
} from './stopDates.js';

// The entry order differs from the time order.
const OVERNIGHT_STOPS = [
  createDropoff('Maya', '06:00', { date: NEXT_DATE, weekdays: [5] }),
  createPickup('Maya', '23:30', { weekdays: [5] }),
];

describe('getFirstStopDate', () => {
  it('returns the local date of the earliest stop', () => {
    assert.equal(getFirstStopDate(OVERNIGHT_STOPS, TIME_ZONE), DATE);
  });

  it('returns null without stops', () => {
    assert.equal(getFirstStopDate([], TIME_ZONE), null);
  });
});

describe('moveStopsToDate', () => {
  for (const changeDate of [DST_START_DATE, DST_END_DATE]) {
    it(`keeps the local times on both sides of the DST change of ${changeDate}`, () => {
      const date = addDays(changeDate, -1);

      const [dropoff, pickup] = moveStopsToDate(OVERNIGHT_STOPS, date, TIME_ZONE);

      assert.equal(pickup.scheduledAt, createInstant('23:30', date));
      assert.equal(dropoff.scheduledAt, createInstant('06:00', changeDate));
    });
  }

  it('moves a time that DST skips forward by an hour', () => {
    const stops = moveStopsToDate([createPickup('Maya', '02:30')], DST_START_DATE, TIME_ZONE);

    assert.deepEqual(listLocalTimes(stops), ['03:30']);
  });
});

describe('convertToScheduleStops', () => {
  it("counts dayOffset from the first stop's local date", () => {
    const [dropoff, pickup] = convertToScheduleStops(OVERNIGHT_STOPS, TIME_ZONE);

    assert.deepEqual([pickup.localTime, pickup.dayOffset], ['23:30', 0]);
    assert.deepEqual([dropoff.localTime, dropoff.dayOffset], ['06:00', 1]);
  });
});

describe('convertToEditorStops', () => {
  it('inverts convertToScheduleStops, for stops of other weekdays too', () => {
    const scheduleStops = convertToScheduleStops(OVERNIGHT_STOPS, TIME_ZONE);

    assert.deepEqual(convertToEditorStops(scheduleStops, DATE, TIME_ZONE), OVERNIGHT_STOPS);
  });
});

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  createInstant,
  DATE,
  DST_END_DATE,
  DST_START_DATE,
  listLocalTimes,
  NEXT_DATE,
  TIME_ZONE,
} from '../../test/builders.js';
import { expandScheduleDate, listScheduleDates, sortScheduleStops } from './expandSchedule.js';

// The range runs from a Monday to the next Monday.
const SCHEDULE = {
  startDate: '2027-01-11',
  endDate: '2027-01-18',
  weekdays: [1, 3],
  excludedDates: [],
  stops: [{ localTime: '07:30' }],
};

describe('listScheduleDates', () => {
  it('lists the weekdays from the start date through the end date', () => {
    assert.deepEqual(listScheduleDates(SCHEDULE), ['2027-01-11', '2027-01-13', '2027-01-18']);
  });

  it('omits excluded dates', () => {
    const dates = listScheduleDates({ ...SCHEDULE, excludedDates: ['2027-01-18'] });

    assert.deepEqual(dates, ['2027-01-11', '2027-01-13']);
  });

  it('omits a weekday without stops', () => {
    const stops = [{ localTime: '07:30', weekdays: [3] }];

    assert.deepEqual(listScheduleDates({ ...SCHEDULE, stops }), ['2027-01-13']);
  });
});

describe('expandScheduleDate', () => {
  for (const date of [DST_START_DATE, DST_END_DATE]) {
    it(`keeps 07:30 on the DST change of ${date}`, () => {
      assert.deepEqual(listLocalTimes(expandScheduleDate(SCHEDULE, date, TIME_ZONE).stops), [
        '07:30',
      ]);
    });
  }

  it('omits the stops of other weekdays', () => {
    const stops = [
      { localTime: '07:30', weekdays: [1] },
      { localTime: '07:40', weekdays: [2] },
    ];

    assert.deepEqual(listLocalTimes(expandScheduleDate({ stops }, DATE, TIME_ZONE).stops), [
      '07:40',
    ]);
  });

  it('puts a stop with dayOffset 1 on the next date', () => {
    const schedule = { stops: [{ localTime: '01:00', dayOffset: 1 }] };

    const { stops } = expandScheduleDate(schedule, DATE, TIME_ZONE);

    assert.equal(stops[0].scheduledAt, createInstant('01:00', NEXT_DATE));
  });

  it('reports a time that DST skips', () => {
    const schedule = { stops: [{ localTime: '02:30', dayOffset: 1 }] };

    assert.equal(expandScheduleDate(schedule, '2027-03-13', TIME_ZONE).skippedLocalTime, '02:30');
  });

  it('accepts a time that DST repeats', () => {
    const schedule = { stops: [{ localTime: '01:30' }] };

    assert.equal(expandScheduleDate(schedule, DST_END_DATE, TIME_ZONE).skippedLocalTime, null);
  });
});

describe('sortScheduleStops', () => {
  it('orders by day offset before local time', () => {
    const stops = [{ localTime: '01:00', dayOffset: 1 }, { localTime: '23:30' }];

    assert.deepEqual(sortScheduleStops(stops), [stops[1], stops[0]]);
  });
});

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import * as fc from 'fast-check';
import { DateTime } from 'luxon';
import { DATE, DST_END_DATE, DST_START_DATE, TIME_ZONE } from '../../test/builders.js';
import { assertProperty } from '../../test/properties.js';
import {
  addDays,
  getLocalDate,
  getLocalTime,
  getWeekday,
  listDates,
  resolveLocalTime,
  toInstant,
} from './time.js';

describe('resolveLocalTime', () => {
  const cases = [
    ['uses standard time on the day before DST starts', '2027-03-13', '07:30', '12:30'],
    ['uses daylight time on the day that DST starts', DST_START_DATE, '07:30', '11:30'],
    ['uses daylight time on the day before DST ends', '2027-11-06', '07:30', '11:30'],
    ['uses standard time on the day that DST ends', DST_END_DATE, '07:30', '12:30'],
    ['moves a skipped time forward by an hour', DST_START_DATE, '02:30', '07:30'],
    ['resolves a repeated time to its first occurrence', DST_END_DATE, '01:30', '05:30'],
  ];
  for (const [title, date, localTime, expectedUtcTime] of cases) {
    it(title, () => {
      assert.equal(
        resolveLocalTime(date, localTime, TIME_ZONE),
        `${date}T${expectedUtcTime}:00.000Z`,
      );
    });
  }

  it('returns the previous UTC date in a zone 14 hours ahead', () => {
    assert.equal(resolveLocalTime(DATE, '07:30', 'Pacific/Kiritimati'), '2027-01-11T17:30:00.000Z');
  });
});

describe('getLocalDate and getLocalTime', () => {
  it('equal an uncached luxon conversion', () => {
    const epochMsArbitrary = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2029, 0) });
    const zoneArbitrary = fc.constantFrom(TIME_ZONE, 'Asia/Kathmandu', 'Australia/Lord_Howe');
    assertProperty([epochMsArbitrary, zoneArbitrary], (epochMs, zone) => {
      const instant = toInstant(epochMs);

      const text = `${getLocalDate(instant, zone)} ${getLocalTime(instant, zone)}`;

      assert.equal(text, DateTime.fromMillis(epochMs, { zone }).toFormat('yyyy-MM-dd HH:mm'));
    });
  });
});

describe('date arithmetic', () => {
  it('adds days across a leap day', () => {
    assert.equal(addDays('2028-02-28', 2), '2028-03-01');
  });

  it('numbers Monday 1 and Sunday 7', () => {
    assert.deepEqual(['2027-01-11', '2027-01-17'].map(getWeekday), [1, 7]);
  });

  it('lists each date of a range once across a DST change', () => {
    assert.deepEqual(listDates('2027-11-06', '2027-11-08'), [
      '2027-11-06',
      DST_END_DATE,
      '2027-11-08',
    ]);
  });

  it('lists no dates for a reversed range', () => {
    assert.deepEqual(listDates('2027-01-12', '2027-01-01'), []);
  });
});

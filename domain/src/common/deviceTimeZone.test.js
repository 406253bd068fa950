import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';
import { DATE, ORGANIZATION, TIME_ZONE } from '../../test/builders.js';
import { formatDate, formatTime } from './format.js';
import { getLocalDate, getWeekday, resolveLocalTime } from './time.js';

// node:test runs each file in its own process, so TZ does not reach other test files.
for (const deviceTimeZone of ['Asia/Tokyo', 'Pacific/Honolulu']) {
  describe(`a device in ${deviceTimeZone}`, () => {
    before(() => {
      process.env.TZ = deviceTimeZone;
    });

    it("resolves an entered time in the organization's zone", () => {
      assert.equal(resolveLocalTime(DATE, '23:30', TIME_ZONE), '2027-01-13T04:30:00.000Z');
    });

    it("formats an instant in the organization's zone", () => {
      assert.equal(formatTime('2027-01-13T04:30:00.000Z', ORGANIZATION), '23:30');
    });

    it("returns the organization's date for an instant", () => {
      assert.equal(getLocalDate('2027-01-13T04:30:00.000Z', TIME_ZONE), DATE);
    });

    it('formats a date without shifting it', () => {
      assert.equal(formatDate(DATE), 'Tue 12 Jan');
    });

    it('returns the weekday of a date without shifting it', () => {
      assert.equal(getWeekday(DATE), 2);
    });
  });
}

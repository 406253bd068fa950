import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createInstant, DATE, NEXT_DATE, ORGANIZATION } from '../../test/builders.js';
import {
  formatCount,
  formatDateRange,
  formatDateWithYear,
  formatDistance,
  formatDuration,
  formatList,
  formatLocalTime,
  formatLongDate,
  formatManifestName,
  formatMonth,
  formatPlace,
  formatRelativeDate,
  formatTimeRange,
  getFirstName,
} from './format.js';

describe('formats', () => {
  const cases = [
    [formatLocalTime, ['07:52', '24h'], '07:52'],
    [formatLocalTime, ['00:05', '12h'], '12:05 AM'],
    [formatLocalTime, ['12:00', '12h'], '12:00 PM'],
    [formatLocalTime, ['15:30', '12h'], '3:30 PM'],
    [
      formatTimeRange,
      [createInstant('07:10'), createInstant('08:30'), ORGANIZATION],
      '07:10–08:30',
    ],
    [formatDateWithYear, [DATE], 'Tue 12 Jan 2027'],
    [formatLongDate, [DATE], 'Tuesday 12 January'],
    [formatMonth, [DATE], 'January 2027'],
    [formatDateRange, [DATE, DATE], 'Tue 12 Jan'],
    [formatDateRange, [DATE, NEXT_DATE], 'Tue 12 Jan – Wed 13 Jan'],
    [formatRelativeDate, [DATE, NEXT_DATE], 'Yesterday'],
    [formatRelativeDate, [DATE, DATE], 'Today'],
    [formatRelativeDate, [NEXT_DATE, DATE], 'Tomorrow'],
    [formatRelativeDate, ['2027-01-14', DATE], 'Thu 14 Jan'],
    [formatDistance, [1240, 'km'], '1.2 km'],
    [formatDistance, [3219, 'mi'], '2.0 mi'],
    [formatDuration, [12], '12 min'],
    [formatDuration, [59.6], '1 h'],
    [formatDuration, [65], '1 h 5 min'],
    [formatCount, [1, 'rider'], '1 rider'],
    [formatCount, [1200, 'rider'], '1,200 riders'],
    [formatCount, [0, 'bus', 'buses'], '0 buses'],
    [formatList, [['Maya']], 'Maya'],
    [formatList, [['Maya', 'Jonah', 'Ella']], 'Maya, Jonah and Ella'],
    [formatList, [['Maya', 'Jonah', 'Ella'], 1], 'Maya and 2 more'],
    [formatPlace, [{ label: 'Home', address: '14 Alder St' }], 'Home'],
    [formatPlace, [{ label: '', address: '14 Alder St' }], '14 Alder St'],
    [formatManifestName, [{ name: 'Route 4' }, ORGANIZATION], 'Route 4'],
    [formatManifestName, [{ firstStopAt: createInstant('07:50') }, ORGANIZATION], '07:50 trip'],
    [formatManifestName, [{}, ORGANIZATION], 'Untitled trip'],
    [getFirstName, ['Maya Chen'], 'Maya'],
    [getFirstName, ['Novak, Ella Rose'], 'Ella'],
    [getFirstName, ['Omar Haddad, Jr.'], 'Omar'],
  ];
  for (const [formatValue, args, expectedText] of cases) {
    it(`${formatValue.name} returns "${expectedText}"`, () => {
      assert.equal(formatValue(...args), expectedText);
    });
  }
});

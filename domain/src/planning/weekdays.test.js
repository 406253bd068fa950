import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { formatWeekdays } from './weekdays.js';

describe('formatWeekdays', () => {
  const cases = [
    [[1, 2, 3, 4, 5], 'Mon–Fri'],
    [[3, 1], 'Mon, Wed'],
    [[6, 7], 'Sat, Sun'],
    [[1, 2, 3, 5], 'Mon–Wed, Fri'],
    [[1, 2, 3, 4, 5, 6, 7], 'Every day'],
    [[], ''],
  ];
  for (const [weekdays, expectedText] of cases) {
    it(`formats [${weekdays}] as "${expectedText}"`, () => {
      assert.equal(formatWeekdays(weekdays), expectedText);
    });
  }
});

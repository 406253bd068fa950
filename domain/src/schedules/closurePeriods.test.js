import assert from 'node:assert/strict';
import { test } from 'node:test';
import { groupClosurePeriods } from './closurePeriods.js';

function createClosure(date, note = 'Winter break') {
  return { id: date, date, note };
}

test('consecutive closures with one note form one period', () => {
  const periods = groupClosurePeriods([createClosure('2027-01-31'), createClosure('2027-02-01')]);

  const ranges = periods.map(({ startDate, endDate }) => [startDate, endDate]);
  assert.deepEqual(ranges, [['2027-01-31', '2027-02-01']]);
});

test('an open date ends a period', () => {
  const periods = groupClosurePeriods([createClosure('2027-02-01'), createClosure('2027-02-03')]);

  assert.equal(periods.length, 2);
});

test('a different note starts a new period', () => {
  const closures = [createClosure('2027-02-01'), createClosure('2027-02-02', 'Snow day')];

  assert.equal(groupClosurePeriods(closures).length, 2);
});

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createPlace, DATE } from '../../test/builders.js';
import { getErrorMessage } from '../../test/schemas.js';
import { scheduleInputSchema } from './scheduleSchemas.js';

const INPUT = {
  name: 'Route 4',
  kind: 'group',
  weekdays: [1],
  startDate: DATE,
  endDate: '2027-06-18',
  stops: [{ type: 'pickup', place: createPlace(0), localTime: '07:30' }],
};

describe('scheduleInputSchema', () => {
  it('normalizes weekdays to a sorted set', () => {
    assert.deepEqual(scheduleInputSchema.parse({ ...INPUT, weekdays: [5, 1, 5] }).weekdays, [1, 5]);
  });

  it('defaults conflictPolicy to reject', () => {
    assert.equal(scheduleInputSchema.parse(INPUT).conflictPolicy, 'reject');
  });

  it('rejects an empty weekday list', () => {
    assert.equal(
      getErrorMessage(scheduleInputSchema, { ...INPUT, weekdays: [] }),
      'Choose at least one weekday',
    );
  });

  it('rejects 0 for Sunday', () => {
    const message = getErrorMessage(scheduleInputSchema, { ...INPUT, weekdays: [0] });

    assert.equal(message, 'Weekday must be a whole number from 1 to 7');
  });
});

import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { memoize } from './memoize.js';

test('memoize calculates the value of each key once', () => {
  const doubleNumber = mock.fn((number) => number * 2);

  const values = [1, 2, 1].map(memoize(doubleNumber));

  assert.deepEqual(values, [2, 4, 2]);
  assert.equal(doubleNumber.mock.callCount(), 2);
});

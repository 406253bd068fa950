import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { memoizeFunction } from './memoize.js';

test('memoizeFunction calculates the value of each key once', () => {
  const doubleNumber = mock.fn((number) => number * 2);

  const values = [1, 2, 1].map(memoizeFunction(doubleNumber));

  assert.deepEqual(values, [2, 4, 2]);
  assert.equal(doubleNumber.mock.callCount(), 2);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { columnMappingSchema, findColumnMappingError } from './importFields.js';

test('columnMappingSchema removes the fields that have no header', () => {
  assert.deepEqual(columnMappingSchema.parse({ name: 'Kid', needs: null, client: '' }), {
    name: 'Kid',
  });
});

test('columnMappingSchema rejects an unknown field', () => {
  assert.equal(columnMappingSchema.safeParse({ nickname: 'Kid' }).success, false);
});

test('a mapping with a first and a last name is valid', () => {
  assert.equal(findColumnMappingError({ firstName: 'A', lastName: 'B' }), null);
});

test('a mapping with only a first name is invalid', () => {
  assert.match(findColumnMappingError({ firstName: 'A' }), /first and last name/);
});

test('a mapping with a city and no street is invalid', () => {
  assert.match(findColumnMappingError({ name: 'A', dropoffCity: 'B' }), /street of the drop-off/);
});

import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assignColumn, columnMappingSchema, findColumnMappingError } from './importFields.js';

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

describe('assignColumn', () => {
  const MAPPING = { name: 'Student', client: 'School' };

  test("replaces the column's previous field", () => {
    const mapping = assignColumn(MAPPING, 'School', 'dropoffLabel');

    assert.deepEqual(mapping, { name: 'Student', dropoffLabel: 'School' });
  });

  test('takes the field from the column that had it', () => {
    const mapping = assignColumn(MAPPING, 'Nickname', 'name');

    assert.deepEqual(mapping, { name: 'Nickname', client: 'School' });
  });

  test('unmaps the column when the field is null', () => {
    assert.deepEqual(assignColumn(MAPPING, 'School', null), { name: 'Student' });
  });
});

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { assignColumn } from './importFields.js';

const MAPPING = { name: 'Student', client: 'School' };

describe('assignColumn', () => {
  it("replaces the column's previous field", () => {
    const mapping = assignColumn(MAPPING, 'School', 'dropoffLabel');

    assert.deepEqual(mapping, { name: 'Student', dropoffLabel: 'School' });
  });

  it('takes the field from the column that had it', () => {
    const mapping = assignColumn(MAPPING, 'Nickname', 'name');

    assert.deepEqual(mapping, { name: 'Nickname', client: 'School' });
  });

  it('unmaps the column when the field is null', () => {
    assert.deepEqual(assignColumn(MAPPING, 'School', null), { name: 'Student' });
  });
});

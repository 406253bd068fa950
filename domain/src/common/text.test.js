import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { normalizeSearchText } from './text.js';

describe('normalizeSearchText', () => {
  it('removes case and accents', () => {
    assert.equal(normalizeSearchText('SOFÍA Nuñez'), 'sofia nunez');
  });

  it('replaces the apostrophe that iOS types', () => {
    assert.equal(normalizeSearchText('O’Neil'), "o'neil");
  });

  it('collapses whitespace', () => {
    assert.equal(normalizeSearchText(' maya\u00a0 chen\n'), 'maya chen');
  });
});

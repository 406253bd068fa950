import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { createInstant } from '../../test/builders.js';
import { getErrorMessage } from '../../test/schemas.js';
import { tripEventBatchSchema, tripEventSchema } from './tripEventSchemas.js';

const EVENT = { id: randomUUID(), kind: 'group_status', at: createInstant('08:00') };

describe('tripEventSchema', () => {
  it('discards a byRole that the client sends', () => {
    assert.deepEqual(tripEventSchema.parse({ ...EVENT, byRole: 'admin' }), EVENT);
  });

  it('parses a blank note to null', () => {
    assert.equal(tripEventSchema.parse({ ...EVENT, note: '  ' }).note, null);
  });

  it('rejects a note of 141 characters', () => {
    const message = getErrorMessage(tripEventSchema, { ...EVENT, note: 'a'.repeat(141) });

    assert.equal(message, 'Note can have at most 140 characters');
  });
});

describe('tripEventBatchSchema', () => {
  it('rejects 501 events and names the limit', () => {
    const message = getErrorMessage(tripEventBatchSchema, { events: Array(501).fill(EVENT) });

    assert.equal(message, 'A request can have at most 500 events');
  });
});

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createInstant } from '../../test/builders.js';
import { getErrorMessage } from '../../test/schemas.js';
import { positionBatchSchema } from './positionSchemas.js';

const POSITION = { lat: 42, lng: -71, at: createInstant('08:00') };

describe('positionBatchSchema', () => {
  it('parses a missing heading and speed to null', () => {
    const { positions } = positionBatchSchema.parse({ positions: [POSITION] });

    assert.deepEqual(positions, [{ ...POSITION, heading: null, speed: null }]);
  });

  it('accepts a batch that contains an implausible position', () => {
    const positions = [POSITION, { ...POSITION, lat: 200, speed: -1 }];

    assert.equal(positionBatchSchema.safeParse({ positions }).success, true);
  });

  it('rejects 501 positions and names the limit', () => {
    const message = getErrorMessage(positionBatchSchema, { positions: Array(501).fill(POSITION) });

    assert.equal(message, 'A request can have at most 500 positions');
  });
});

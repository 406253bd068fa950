import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { createInstant, createPlace, DATE } from '../../test/builders.js';
import { getErrorMessage } from '../../test/schemas.js';
import {
  assignmentSchema,
  bulkShiftSchema,
  manifestInputSchema,
  manifestUpdateSchema,
  substitutionSchema,
} from './manifestSchemas.js';

const STOP = { type: 'pickup', place: createPlace(0), scheduledAt: createInstant('08:00') };
const INPUT = { date: DATE, kind: 'group', stops: [STOP] };

describe('manifestInputSchema', () => {
  it('accepts a draft without a driver, vehicle or stops', () => {
    const draft = manifestInputSchema.parse({ date: DATE, kind: 'individual', status: 'draft' });

    assert.deepEqual([draft.driverId, draft.vehicleId, draft.stops], [null, null, []]);
  });

  it("discards a stop's state", () => {
    const { stops } = manifestInputSchema.parse({ ...INPUT, stops: [{ ...STOP, state: 'done' }] });

    assert.deepEqual(stops, [{ ...STOP, riderId: null }]);
  });

  it('rejects a status that only an event can set', () => {
    assert.equal(manifestInputSchema.safeParse({ ...INPUT, status: 'completed' }).success, false);
  });

  it('accepts 400 stops', () => {
    assert.equal(
      manifestInputSchema.parse({ ...INPUT, stops: Array(400).fill(STOP) }).stops.length,
      400,
    );
  });

  it('rejects 401 stops and names the limit', () => {
    const message = getErrorMessage(manifestInputSchema, {
      ...INPUT,
      stops: Array(401).fill(STOP),
    });

    assert.equal(message, 'A manifest can have at most 400 stops');
  });
});

describe('manifestUpdateSchema', () => {
  it('requires a version', () => {
    assert.equal(
      getErrorMessage(manifestUpdateSchema, INPUT),
      'version must be the integer that was last read',
    );
  });
});

describe('assignmentSchema', () => {
  it('requires a driver or a vehicle', () => {
    assert.equal(getErrorMessage(assignmentSchema, {}), 'Choose a driver or a vehicle');
  });
});

describe('bulkShiftSchema', () => {
  it('parses negative minutes from a text input', () => {
    const input = { manifestIds: [randomUUID()], minutes: '-90', versions: {} };

    assert.equal(bulkShiftSchema.parse(input).minutes, -90);
  });
});

describe('substitutionSchema', () => {
  it('rejects the original as its own substitute', () => {
    const id = randomUUID();
    const input = {
      resourceType: 'driver',
      originalId: id,
      substituteId: id,
      startDate: DATE,
      endDate: DATE,
    };

    assert.equal(getErrorMessage(substitutionSchema, input), 'Choose a different substitute');
  });
});

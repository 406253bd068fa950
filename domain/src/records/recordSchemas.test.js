import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getErrorMessage } from '../../test/schemas.js';
import {
  addressChangeDecisionSchema,
  clientSchema,
  riderSchema,
  vehicleSchema,
} from './recordSchemas.js';

describe('vehicleSchema', () => {
  it("parses a form's text values", () => {
    const vehicle = vehicleSchema.parse({ label: 'Bus 4 ', capacity: '20', wheelchairSlots: '0' });

    assert.deepEqual(vehicle, { label: 'Bus 4', capacity: 20, wheelchairSlots: 0 });
  });

  for (const capacity of [0, 91]) {
    it(`rejects capacity ${capacity}`, () => {
      const message = getErrorMessage(vehicleSchema, { label: 'Bus 4', capacity });

      assert.equal(message, 'Capacity must be a whole number from 1 to 90');
    });
  }
});

describe('clientSchema', () => {
  it('parses a blank contact email to null', () => {
    assert.equal(clientSchema.parse({ name: 'Clinic', contactEmail: ' ' }).contactEmail, null);
  });

  it('rejects a malformed contact email', () => {
    const message = getErrorMessage(clientSchema, { name: 'Clinic', contactEmail: 'front desk' });

    assert.equal(message, 'Enter an email such as name@example.com');
  });
});

describe('riderSchema', () => {
  it('adds no absent field to a partial update', () => {
    assert.deepEqual(riderSchema.partial().parse({ usesWheelchair: true }), {
      usesWheelchair: true,
    });
  });

  it('keeps the leading zeros of an external id', () => {
    assert.equal(riderSchema.parse({ name: 'Maya', externalId: '00417' }).externalId, '00417');
  });

  it('rejects needs of 2,001 characters', () => {
    const message = getErrorMessage(riderSchema, { name: 'Maya', needs: 'a'.repeat(2001) });

    assert.equal(message, 'Needs can have at most 2,000 characters');
  });
});

describe('addressChangeDecisionSchema', () => {
  it('requires a date to move stops', () => {
    assert.equal(
      getErrorMessage(addressChangeDecisionSchema, { action: 'move' }),
      'Choose a valid date',
    );
  });
});

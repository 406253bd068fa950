import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createPlace, createUnpinnedPlace } from '../../test/builders.js';
import { calculateBearingDegrees, calculateDistanceMeters, isSamePlace } from './geography.js';

describe('calculateDistanceMeters', () => {
  it('returns 306 km from Boston to New York', () => {
    const meters = calculateDistanceMeters(
      { lat: 42.3601, lng: -71.0589 },
      { lat: 40.7128, lng: -74.006 },
    );

    assert.equal(Math.round(meters / 1000), 306);
  });

  it('measures across the antimeridian', () => {
    const meters = calculateDistanceMeters({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 });

    assert.equal(Math.round(meters / 1000), 111);
  });
});

describe('calculateBearingDegrees', () => {
  it('returns 270 for due west', () => {
    assert.equal(calculateBearingDegrees({ lat: 0, lng: 10 }, { lat: 0, lng: 9 }), 270);
  });
});

describe('isSamePlace', () => {
  it('is true for one point with different labels', () => {
    assert.equal(isSamePlace(createPlace(1, 'Home'), createPlace(1, '14 Alder St')), true);
  });

  it('is false for different points with one label', () => {
    assert.equal(isSamePlace(createPlace(1, 'Home'), createPlace(2, 'Home')), false);
  });

  it('compares places without a pin by address, ignoring case', () => {
    assert.equal(
      isSamePlace(createUnpinnedPlace('8 Cedar Ct'), createUnpinnedPlace('8 CEDAR CT')),
      true,
    );
  });
});

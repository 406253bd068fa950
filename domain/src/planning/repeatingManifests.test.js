import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  createDropoff,
  createInstant,
  createManifest,
  createPickup,
  createRideStops,
  createVehicle,
  ORGANIZATION,
} from '../../test/builders.js';
import { validateManifest } from '../manifests/index.js';
import { validateRepeatingManifest } from './repeatingManifests.js';

const OPTIONS = { organization: ORGANIZATION, now: createInstant('00:00') };
const MANIFEST = createManifest({
  weekdays: [1, 2, 3],
  vehicle: createVehicle('Car', { capacity: 1 }),
  stops: [
    ...createRideStops('Maya', '07:50', '08:30', { weekdays: [1] }),
    ...createRideStops('Jonah', '08:05', '08:30', { weekdays: [2] }),
  ],
});
const STOPS_WITH_DAILY_RIDER = [...MANIFEST.stops, createPickup('Ella', '08:10')];

function listErrorCodes(overrides) {
  return validateRepeatingManifest({ ...MANIFEST, ...overrides }, OPTIONS).errors.map(
    (error) => error.code,
  );
}

describe('validateRepeatingManifest', () => {
  it('accepts two riders in one seat on different weekdays', () => {
    assert.deepEqual(listErrorCodes({}), []);
  });

  it('reports an error that occurs on several weekdays once', () => {
    assert.deepEqual(listErrorCodes({ stops: STOPS_WITH_DAILY_RIDER }), ['capacity_exceeded']);
  });

  it("returns each stop's highest occupancy of the week", () => {
    const { occupancies } = validateRepeatingManifest(
      { ...MANIFEST, stops: STOPS_WITH_DAILY_RIDER },
      OPTIONS,
    );

    assert.deepEqual(
      occupancies.map((occupancy) => occupancy.passengerCount),
      [1, 1, 2, 1, 1],
    );
  });

  it('reports a dropoff on a weekday without its pickup', () => {
    const stops = [
      createPickup('Maya', '07:50', { weekdays: [1] }),
      createDropoff('Maya', '08:30'),
    ];

    assert.deepEqual(listErrorCodes({ stops }), ['dropoff_before_pickup']);
  });

  it('requires a stop on at least one weekday', () => {
    assert.deepEqual(listErrorCodes({ weekdays: [3] }), ['stop_required']);
  });

  it('equals validateManifest for a manifest that does not repeat', () => {
    const manifest = { ...MANIFEST, weekdays: null };

    assert.deepEqual(
      validateRepeatingManifest(manifest, OPTIONS),
      validateManifest(manifest, OPTIONS),
    );
  });
});

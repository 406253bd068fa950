import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createManifestSummary, createVehicle, ORGANIZATION } from '../../test/builders.js';
import { classifySubstitutes, findSubstitutionConflict } from './availability.js';

const VAN = createVehicle('Van 2', { capacity: 8, wheelchairSlots: 0 });

function createTrip(overrides) {
  const occupancy = { peakPassengerCount: 2, peakWheelchairCount: 0 };
  return createManifestSummary('08:00', '09:00', { id: 'trip', ...occupancy, ...overrides });
}

function findVanConflict(summary, substituteManifests = []) {
  return findSubstitutionConflict(summary, {
    resourceType: 'vehicle',
    substitute: VAN,
    substituteManifests,
    organization: ORGANIZATION,
  });
}

test("a substitute's manifest inside the buffer is a conflict", () => {
  const other = createManifestSummary('09:10', '10:00', { name: 'Swim team' });

  assert.equal(findVanConflict(createTrip(), [other]), 'Overlaps Swim team · 09:10–10:00');
});

test("a substitute's manifest whose span only touches is no conflict", () => {
  assert.equal(findVanConflict(createTrip(), [createManifestSummary('09:15', '10:00')]), null);
});

test("a substitute's cancelled manifest is no conflict", () => {
  const other = createManifestSummary('08:00', '09:00', { status: 'cancelled' });

  assert.equal(findVanConflict(createTrip(), [other]), null);
});

test('a draft accepts any substitute', () => {
  assert.equal(findVanConflict(createTrip({ status: 'draft', peakPassengerCount: 30 })), null);
});

test('a substitute vehicle without wheelchair slots is a conflict', () => {
  const conflict = findVanConflict(createTrip({ peakWheelchairCount: 1 }));

  assert.equal(conflict, '0 wheelchair slots, needs 1');
});

test('a substitute vehicle must hold the highest occupancy of all trips', () => {
  const summaries = [createTrip(), createTrip({ peakPassengerCount: 12 })];
  const conflicts = { spanCount: 2, drivers: {}, vehicles: {} };
  const availability = { drivers: [], vehicles: [VAN], conflicts, organization: ORGANIZATION };

  const { vehicles } = classifySubstitutes(summaries, availability);

  assert.deepEqual(vehicles, [{ resource: VAN, status: 'too_small', reason: 'Holds 8, needs 12' }]);
});

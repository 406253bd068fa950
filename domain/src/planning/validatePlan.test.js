import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  convertToAvailabilityQuery,
  createPlan,
  findResourceConflicts,
  validatePlan,
} from '../../index.js';
import {
  createDriver,
  createInstant,
  createManifestSummary,
  createRideStops,
  createVehicle,
  DATE,
  NEXT_DATE,
  ORGANIZATION,
  TIME_ZONE,
} from '../../test/builders.js';

const REPETITION = { weekdays: [2, 3], endDate: NEXT_DATE, excludedDates: [] };
const DRIVER_CONFLICT = createManifestSummary('08:00', '09:00', { vehicleId: 'Van 2' });

function validateTestPlan(fields, { otherManifests = [], vehicles = [createVehicle()] } = {}) {
  const plan = createPlan({
    date: DATE,
    driver: createDriver(),
    vehicle: createVehicle(),
    stops: createRideStops('Maya', '07:50', '08:30', { escortCount: 1 }),
    ...fields,
  });
  const availability = {
    drivers: [createDriver(), createDriver('Kim')],
    vehicles,
    conflicts: findResourceConflicts(otherManifests, convertToAvailabilityQuery(plan, TIME_ZONE)),
    riderBookings: [],
  };
  const now = createInstant('00:00');
  return validatePlan(plan, { availability, organization: ORGANIZATION, now });
}

test('an overlap of a single plan is an error with a free driver as its alternative', () => {
  const { errors } = validateTestPlan({}, { otherManifests: [DRIVER_CONFLICT] });

  assert.equal(errors[0].alternative.actionLabel, 'Use Kim');
});

test('an overlap of a repeating plan is a warning that counts the dates', () => {
  const { errors, warnings } = validateTestPlan(REPETITION, { otherManifests: [DRIVER_CONFLICT] });

  assert.deepEqual(errors, []);
  assert.equal(warnings[0].message, 'Sam is busy on 1 of 2 dates');
});

test("checks the vehicle's current capacity, not the one it had when it was chosen", () => {
  const { errors } = validateTestPlan({}, { vehicles: [createVehicle('Bus 4', { capacity: 1 })] });

  assert.equal(errors[0].message, 'Exceeds capacity 1');
});

test('warns of a rider whose weekdays were all removed from the plan', () => {
  const stops = createRideStops('Maya', '07:50', '08:30', { weekdays: [5] });

  const { warnings } = validateTestPlan({ ...REPETITION, stops });

  assert.equal(warnings[0].message, "Maya is on none of this schedule's days");
});

for (const [expectedCode, fields] of [
  ['no_weekdays', { weekdays: [] }],
  ['invalid_range', { endDate: '2027-01-01' }],
  ['no_dates', { excludedDates: [DATE, NEXT_DATE] }],
]) {
  test(`reports ${expectedCode} for ${JSON.stringify(fields)}`, () => {
    const { errors } = validateTestPlan({ ...REPETITION, ...fields });

    assert.equal(errors[0].code, expectedCode);
  });
}

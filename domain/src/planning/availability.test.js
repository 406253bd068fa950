import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  createDriver,
  createGroupManifest,
  createManifest,
  createManifestSummary,
  createRider,
  createRideStops,
  createSpan,
  createVehicle,
  DATE,
  NEXT_DATE,
  ORGANIZATION,
  validateTestManifest,
} from '../../test/builders.js';
import { addDays, listDates } from '../common/index.js';
import { calculateSpan } from '../manifests/index.js';
import { findAlternativeResource } from './alternativeResources.js';
import { classifyResources } from './availability.js';
import { findResourceConflicts } from './resourceConflicts.js';

const CAR = createVehicle('Car', { capacity: 1 });
const VAN = createVehicle('Van', { capacity: 8 });
const COACH = createVehicle('Coach', { capacity: 50, wheelchairSlots: 1 });
const WHEELCHAIR_MANIFEST = createManifest({
  stops: createRideStops('Maya', '07:50', '08:30', {
    rider: createRider('Maya', { usesWheelchair: true }),
  }),
});

function classifyFleet({
  manifest = createManifest(),
  spans = [calculateSpan(manifest)],
  otherManifests = [],
  drivers = [createDriver()],
  vehicles = [createVehicle()],
}) {
  const conflicts = findResourceConflicts(otherManifests, { spans, date: DATE });
  return classifyResources(manifest, { drivers, vehicles, conflicts, organization: ORGANIZATION });
}

function formatClassification({ status, reason }) {
  return `${status}: ${reason}`;
}

describe('classifyResources for a 07:50–08:30 manifest', () => {
  const earlierTrip = createManifestSummary('06:30', '07:35');
  const laterTrip = createManifestSummary('13:10', '14:00');
  const cases = [
    ['no manifest', [], 'available: No other trips'],
    [
      'a manifest on another date',
      [createManifestSummary('08:00', '09:00', { date: NEXT_DATE })],
      'available: No other trips',
    ],
    ['an earlier and a later manifest', [laterTrip, earlierTrip], 'available: Next trip 13:10'],
    [
      'an earlier manifest whose span touches',
      [earlierTrip],
      'available: Previous trip ends 07:35',
    ],
    [
      'an overlapping manifest',
      [createManifestSummary('07:10', '08:30')],
      'busy: Route 4 AM · 07:10–08:30',
    ],
  ];
  for (const [description, otherManifests, expectedText] of cases) {
    it(`classifies a resource with ${description}`, () => {
      const { drivers, vehicles } = classifyFleet({ otherManifests });

      assert.equal(formatClassification(drivers[0]), expectedText);
      assert.equal(formatClassification(vehicles[0]), expectedText);
    });
  }

  it('gives the capacity of a vehicle that is too small', () => {
    const { vehicles } = classifyFleet({ vehicles: [CAR] });

    assert.equal(formatClassification(vehicles[0]), 'too_small: Holds 1, needs 2');
  });

  it('gives the wheelchair slots of a vehicle that has too few', () => {
    const { vehicles } = classifyFleet({ manifest: WHEELCHAIR_MANIFEST });

    assert.equal(formatClassification(vehicles[0]), 'too_small: 0 wheelchair slots, needs 1');
  });

  it('accepts a vehicle that a group fills exactly', () => {
    const { vehicles } = classifyFleet({
      manifest: createGroupManifest({ passengerCount: 8 }),
      vehicles: [VAN],
    });

    assert.equal(vehicles[0].status, 'available');
  });

  it('omits inactive resources', () => {
    const availability = classifyFleet({
      drivers: [createDriver('Sam', { active: false })],
      vehicles: [{ ...VAN, active: false }],
    });

    assert.deepEqual(availability, { drivers: [], vehicles: [] });
  });
});

describe('classifyResources for a manifest without stops', () => {
  it("counts the date's other trips", () => {
    const otherManifests = [createManifestSummary('08:00', '09:00')];

    const { drivers } = classifyFleet({
      manifest: createManifest({ stops: [] }),
      spans: [],
      otherManifests,
    });

    assert.equal(formatClassification(drivers[0]), 'available: 1 other trip');
  });
});

describe('classifyResources for a schedule', () => {
  const dates = listDates(DATE, addDays(DATE, 179));
  const spans = dates.map((date) => createSpan('07:50', '08:30', date));

  it('counts the busy dates', () => {
    const otherManifests = dates
      .slice(-3)
      .map((date) => createManifestSummary('08:00', '09:00', { date }));

    const { drivers } = classifyFleet({ spans, otherManifests });

    assert.equal(formatClassification(drivers[0]), 'busy: Busy on 3 of 180 dates');
  });

  it('reports a resource that is free on every date', () => {
    assert.equal(
      formatClassification(classifyFleet({ spans }).drivers[0]),
      'available: Free on all 180 dates',
    );
  });

  it('does not add up riders who travel on different weekdays', () => {
    const stops = [
      ...createRideStops('Maya', '07:50', '08:30', { weekdays: [1] }),
      ...createRideStops('Jonah', '08:05', '08:30', { weekdays: [2] }),
      ...createRideStops('Ella', '08:10', '08:30'),
    ];

    const { vehicles } = classifyFleet({
      manifest: createManifest({ stops, weekdays: [1, 2] }),
      spans,
      vehicles: [CAR],
    });

    assert.equal(vehicles[0].reason, 'Holds 1, needs 2');
  });
});

describe('findAlternativeResource', () => {
  function findAlternativeForFirstError({ manifest = createManifest(), otherManifests, ...fleet }) {
    const [error] = validateTestManifest(manifest, { otherManifests }).errors;
    return findAlternativeResource(
      error,
      manifest,
      classifyFleet({ manifest, otherManifests, ...fleet }),
    );
  }

  const overCapacityFleet = {
    manifest: createManifest({ vehicle: CAR }),
    vehicles: [COACH, CAR, VAN],
  };

  it('offers the smallest vehicle that fits for a capacity error', () => {
    assert.deepEqual(findAlternativeForFirstError(overCapacityFleet), {
      resourceType: 'vehicle',
      resource: VAN,
      message: 'Van is free and holds 8.',
      actionLabel: 'Use Van',
    });
  });

  it('skips a vehicle that fits but is busy', () => {
    const otherManifests = [
      createManifestSummary('08:00', '09:00', { driverId: 'Kim', vehicleId: VAN.id }),
    ];

    assert.equal(
      findAlternativeForFirstError({ ...overCapacityFleet, otherManifests }).resource,
      COACH,
    );
  });

  it('offers a vehicle with a slot for a wheelchair error', () => {
    assert.equal(
      findAlternativeForFirstError({ manifest: WHEELCHAIR_MANIFEST, vehicles: [VAN, COACH] })
        .resource,
      COACH,
    );
  });

  it('prefers the vehicle with fewer wheelchair slots at equal capacity', () => {
    const vehicles = [createVehicle('Lift van', { capacity: 8, wheelchairSlots: 2 }), VAN];

    assert.equal(findAlternativeForFirstError({ ...overCapacityFleet, vehicles }).resource, VAN);
  });

  it('offers a vehicle that fits for a vehicle overlap', () => {
    const otherManifests = [createManifestSummary('08:00', '09:00', { driverId: 'Kim' })];

    assert.equal(
      findAlternativeForFirstError({ otherManifests, vehicles: [CAR, VAN] }).resource,
      VAN,
    );
  });

  it('offers a free driver who has an account for a driver overlap', () => {
    const otherManifests = [createManifestSummary('08:00', '09:00', { vehicleId: VAN.id })];
    const drivers = [
      createDriver('Sam'),
      createDriver('Lee'),
      createDriver('Kim', { userId: 'user' }),
    ];

    assert.equal(findAlternativeForFirstError({ otherManifests, drivers }).actionLabel, 'Use Kim');
  });

  it('does not offer the current driver when the classification is stale', () => {
    const error = { code: 'overlap', field: 'driverId' };

    assert.equal(findAlternativeResource(error, createManifest(), classifyFleet({})), null);
  });

  it('returns null when no vehicle fits', () => {
    assert.equal(findAlternativeForFirstError({ ...overCapacityFleet, vehicles: [CAR] }), null);
  });

  it('returns null for an error that no assignment resolves', () => {
    const manifest = createManifest({ stops: createRideStops('Maya', '08:00', '08:00') });

    assert.equal(findAlternativeForFirstError({ manifest, vehicles: [VAN] }), null);
  });
});

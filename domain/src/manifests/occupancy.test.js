import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import * as fc from 'fast-check';
import {
  createDropoff,
  createGroupManifest,
  createManifest,
  createPickup,
  createRider,
  createRideStops,
  createVehicle,
} from '../../test/builders.js';
import { assertProperty, stopsArbitrary } from '../../test/properties.js';
import { calculateOccupancies, calculatePeakOccupancy, listCapacityErrors } from './occupancy.js';

const VAN = createVehicle('Van', { capacity: 2, wheelchairSlots: 1 });

function createWheelchairRideStops(name, pickupTime, dropoffTime) {
  return createRideStops(name, pickupTime, dropoffTime, {
    rider: createRider(name, { usesWheelchair: true }),
  });
}

function listPassengerCounts(manifest) {
  return calculateOccupancies(manifest).map((occupancy) => occupancy.passengerCount);
}

function listMessages(manifest) {
  return listCapacityErrors(manifest).map((error) => error.message);
}

/** Recounts after each stop the riders whose pickup, but not whose dropoff, has been served. */
function calculateReferenceOccupancies(stops) {
  return stops.map((_, index) => {
    const servedStops = stops.slice(0, index + 1);
    const pickups = servedStops.filter(
      ({ riderId }) => servedStops.filter((stop) => stop.riderId === riderId).length === 1,
    );
    return {
      passengerCount: pickups.reduce((count, pickup) => count + 1 + pickup.escortCount, 0),
      wheelchairCount: pickups.filter((pickup) => pickup.rider.usesWheelchair).length,
    };
  });
}

describe('calculateOccupancies', () => {
  it('equals the reference count', () => {
    assertProperty([stopsArbitrary], (stops) => {
      const manifest = createManifest({ stops });

      assert.deepEqual(
        calculateOccupancies(manifest),
        calculateReferenceOccupancies(manifest.stops),
      );
    });
  });

  it("removes a pickup's escorts at its dropoff", () => {
    const stops = [
      createPickup('Maya', '08:00', { escortCount: 2 }),
      createDropoff('Maya', '08:30'),
    ];

    assert.deepEqual(listPassengerCounts(createManifest({ stops })), [3, 0]);
  });

  it('keeps a rider without a dropoff on board', () => {
    const stops = [createPickup('Maya', '07:50'), ...createRideStops('Jonah', '08:00', '08:30')];

    assert.deepEqual(listPassengerCounts(createManifest({ stops })), [1, 2, 1]);
  });

  for (const state of ['cancelled', 'no_show', 'done']) {
    it(`does not count a rider whose pickup is ${state}`, () => {
      const stops = createRideStops('Maya', '08:00', '08:30', { state });

      assert.deepEqual(listPassengerCounts(createManifest({ stops })), [0, 0]);
    });
  }

  it("counts a group's passengers until its final dropoff", () => {
    assert.deepEqual(listPassengerCounts(createGroupManifest({ passengerCount: 12 })), [12, 0]);
  });

  it("counts a group's rider list when it has no passenger count", () => {
    const manifest = createGroupManifest({ passengerCount: null, riders: [createRider('Maya')] });

    assert.deepEqual(listPassengerCounts(manifest), [1, 0]);
  });
});

describe('calculatePeakOccupancy', () => {
  it('finds the passenger and wheelchair peaks at different stops', () => {
    const stops = [
      ...createWheelchairRideStops('Maya', '08:00', '08:30'),
      ...createRideStops('Jonah', '09:00', '09:30', { escortCount: 2 }),
    ];

    assert.deepEqual(calculatePeakOccupancy(createManifest({ stops })), {
      passengerCount: 3,
      wheelchairCount: 1,
    });
  });
});

describe('listCapacityErrors', () => {
  it('marks the first stop at which the reference count exceeds capacity', () => {
    assertProperty([stopsArbitrary, fc.integer({ min: 1, max: 6 })], (stops, capacity) => {
      const vehicle = createVehicle('Van', { capacity, wheelchairSlots: 90 });
      const manifest = createManifest({ stops, vehicle });
      const expectedIndex = calculateReferenceOccupancies(manifest.stops).findIndex(
        (occupancy) => occupancy.passengerCount > capacity,
      );

      assert.equal(listCapacityErrors(manifest)[0]?.stopId, manifest.stops[expectedIndex]?.id);
    });
  });

  it('reports three pickups before any dropoff at capacity 2', () => {
    const stops = ['Maya', 'Jonah', 'Ella'].map((name) => createPickup(name, '08:00'));

    assert.deepEqual(listMessages(createManifest({ stops, vehicle: VAN })), ['Exceeds capacity 2']);
  });

  it('accepts two riders and then two more at capacity 2', () => {
    const stops = [
      ...createRideStops('Maya', '08:00', '08:30'),
      ...createRideStops('Jonah', '08:10', '08:30'),
      ...createRideStops('Ella', '08:30', '09:00'),
      ...createRideStops('Omar', '08:40', '09:00'),
    ];

    assert.deepEqual(listMessages(createManifest({ stops, vehicle: VAN })), []);
  });

  it('counts a wheelchair rider against capacity', () => {
    const stops = [
      ...createWheelchairRideStops('Maya', '08:00', '08:30'),
      ...createRideStops('Jonah', '08:10', '08:30', { escortCount: 1 }),
    ];

    assert.deepEqual(listMessages(createManifest({ stops, vehicle: VAN })), ['Exceeds capacity 2']);
  });

  it('reports two wheelchair riders in one slot', () => {
    const stops = ['Maya', 'Jonah'].flatMap((name) =>
      createWheelchairRideStops(name, '08:00', '08:30'),
    );

    assert.deepEqual(listMessages(createManifest({ stops, vehicle: VAN })), [
      'Exceeds wheelchair slots 1',
    ]);
  });

  it("checks a group's passenger count", () => {
    assert.deepEqual(listMessages(createGroupManifest({ passengerCount: 3, vehicle: VAN })), [
      'Exceeds capacity 2',
    ]);
  });

  it("checks the wheelchair riders of a group's rider list", () => {
    const riders = [createRider('Maya', { usesWheelchair: true })];

    assert.deepEqual(listMessages(createGroupManifest({ riders })), ['Exceeds wheelchair slots 0']);
  });
});

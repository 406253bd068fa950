import * as fc from 'fast-check';
import { addMinutes } from '../index.js';
import { createInstant, createPlace, createRider, createStop, createVehicle } from './builders.js';

const SEED = 20270112;

/** A vehicle that fits every generated manifest. */
export const LARGE_VEHICLE = createVehicle('Coach', { capacity: 90, wheelchairSlots: 90 });

/** Checks that `assertion` holds for values of `arbitraries`, with the same values on every run. */
export function assertProperty(arbitraries, assertion) {
  fc.assert(fc.property(...arbitraries, assertion), { seed: SEED, numRuns: 200 });
}

export function createInstantAtMinute(minute) {
  return addMinutes(createInstant('07:00'), minute);
}

// The ranges are narrow so that equal times and shared places are frequent.
const rideArbitrary = fc.record({
  pickupMinute: fc.nat(12),
  durationMinutes: fc.integer({ min: 1, max: 8 }),
  pickupKilometer: fc.nat(6),
  dropoffKilometer: fc.nat(6),
  escortCount: fc.nat(2),
  usesWheelchair: fc.boolean(),
});

function convertRideToStops(ride, index) {
  const rider = createRider(`Rider ${index}`, { usesWheelchair: ride.usesWheelchair });
  const createRideStop = (type, minute, kilometer) =>
    createStop(type, rider.name, '07:00', {
      rider,
      escortCount: ride.escortCount,
      place: createPlace(kilometer),
      scheduledAt: createInstantAtMinute(minute),
    });
  return [
    createRideStop('pickup', ride.pickupMinute, ride.pickupKilometer),
    createRideStop('dropoff', ride.pickupMinute + ride.durationMinutes, ride.dropoffKilometer),
  ];
}

/** Valid stops in entry order: a pickup and a later dropoff for each of 1 to 6 riders. */
export const stopsArbitrary = fc
  .array(rideArbitrary, { minLength: 1, maxLength: 6 })
  .map((rides) => rides.flatMap(convertRideToStops));

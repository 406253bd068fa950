import { isSamePlace } from '../common/index.js';
import { createRiderStop, insertStops } from './riderStops.js';
import { suggestStopTimes } from './suggestStopTimes.js';

/** Whether `stops` only pick up at the rider's default dropoff, as a trip home from school does. */
function isReturnTrip(stops, { defaultDropoff }) {
  if (!defaultDropoff) return false;
  const stopsAtPlace = stops.filter((stop) => isSamePlace(stop.place, defaultDropoff));
  return stopsAtPlace.length > 0 && stopsAtPlace.every((stop) => stop.type === 'pickup');
}

function createRide(stops, rider, createId) {
  const [from, to] = isReturnTrip(stops, rider)
    ? [rider.defaultDropoff, rider.defaultPickup]
    : [rider.defaultPickup, rider.defaultDropoff];
  return {
    pickup: createRiderStop({ id: createId(), rider, type: 'pickup', place: from }),
    dropoff: createRiderStop({ id: createId(), rider, type: 'dropoff', place: to }),
  };
}

/**
 * Returns `stops` with a pickup and a dropoff for each of `riders` that has no stop yet, at the
 * rider's default places, which are swapped on a return trip. The provisional times are valid, and
 * existing times do not change. `startAt` is the time of the first stop when `stops` is empty.
 */
export function addRiderStops(stops, riders, { startAt, createId }) {
  const existingRiderIds = new Set(stops.map((stop) => stop.riderId));
  const rides = riders
    .filter((rider) => !existingRiderIds.has(rider.id))
    .map((rider) => createRide(stops, rider, createId));
  const pickups = rides.map((ride) => ride.pickup);
  const dropoffs = rides.map((ride) => ride.dropoff);
  if (stops.length === 0) {
    return suggestStopTimes([...pickups, ...dropoffs], { anchor: 'leave_at', anchorAt: startAt });
  }
  return insertStops(insertStops(stops, pickups), dropoffs);
}

import { sortBy } from './collections.js';
import { FINAL_STOP_STATES, OPEN_STOP_STATES } from './enums.js';
import { isSamePlace } from './geography.js';
import { addMinutes } from './time.js';

export function isOpenStop(stop) {
  return OPEN_STOP_STATES.includes(stop.state);
}

export function isFinishedStop(stop) {
  return FINAL_STOP_STATES.includes(stop.state);
}

export function shiftStops(stops, minutes) {
  return stops.map((stop) => ({ ...stop, scheduledAt: addMinutes(stop.scheduledAt, minutes) }));
}

/** Orders stops by `scheduledAt`, keeping entry order for equal times, and sets `seq` from 1. */
export function sortStops(stops) {
  return sortBy(stops, (stop) => stop.scheduledAt).map((stop, index) => ({
    ...stop,
    seq: index + 1,
  }));
}

/**
 * Lists the rides of `stops`, which must be in `seq` order. A ride is `{ pickup, dropoff }`: a
 * dropoff pairs with its rider's previous pickup, and is null when the pickup has none. Stops
 * without a rider, and dropoffs without a pickup, are in no ride.
 */
export function listRides(stops) {
  const rides = [];
  const openRideByRiderId = new Map();
  for (const stop of stops) {
    if (!stop.riderId) continue;
    if (stop.type === 'pickup') {
      const ride = { pickup: stop, dropoff: null };
      rides.push(ride);
      openRideByRiderId.set(stop.riderId, ride);
    } else if (openRideByRiderId.has(stop.riderId)) {
      openRideByRiderId.get(stop.riderId).dropoff = stop;
      openRideByRiderId.delete(stop.riderId);
    }
  }
  return rides;
}

/** Splits stops into runs of consecutive stops that have the same place and type. */
export function groupConsecutiveStops(stops) {
  const groups = [];
  for (const stop of stops) {
    const previousStop = groups.at(-1)?.at(-1);
    if (previousStop?.type === stop.type && isSamePlace(previousStop.place, stop.place)) {
      groups.at(-1).push(stop);
    } else {
      groups.push([stop]);
    }
  }
  return groups;
}

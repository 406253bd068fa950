import { addMinutes, getMinutesBetween, listRides, sortStops } from '../common/index.js';
import { createRiderStop, insertStops } from './riderStops.js';
import { moveStopsToDate } from './stopDates.js';

const OPPOSITE_STOP_TYPES = { pickup: 'dropoff', dropoff: 'pickup' };

/** Copies a stop's planned fields, and leaves out its state and recorded times. */
function copyStop({ riderId, rider, type, place, scheduledAt, escortCount, weekdays }, id) {
  return {
    id,
    riderId,
    rider,
    type,
    place,
    scheduledAt,
    escortCount,
    ...(weekdays && { weekdays }),
  };
}

/** Returns new stops at the same local times on `date`. */
export function duplicateStops(stops, { date, timeZone, createId }) {
  return moveStopsToDate(stops, date, timeZone).map((stop) => copyStop(stop, createId()));
}

function addMissingDropoffs(stops, createId) {
  const dropoffs = listRides(sortStops(stops))
    .filter((ride) => !ride.dropoff)
    .map(({ pickup: { rider } }) =>
      createRiderStop({ id: createId(), rider, type: 'dropoff', place: rider.defaultDropoff }),
    );
  return insertStops(stops, dropoffs);
}

/**
 * Returns new stops that visit the places of `stops` in reverse order from `leaveAt`, with the
 * same intervals. A rider without a dropoff is picked up at their default dropoff.
 */
export function createReturnStops(stops, { leaveAt, createId }) {
  if (stops.length === 0) return [];
  const outboundStops = sortStops(addMissingDropoffs(stops, createId));
  const lastStopAt = outboundStops.at(-1).scheduledAt;
  const pickupByDropoff = new Map(
    listRides(outboundStops).map((ride) => [ride.dropoff, ride.pickup]),
  );
  return outboundStops.reverse().map((stop) => ({
    // A ride's escort count and weekdays are those of its pickup.
    ...copyStop(pickupByDropoff.get(stop) ?? stop, createId()),
    type: OPPOSITE_STOP_TYPES[stop.type],
    place: stop.place,
    scheduledAt: addMinutes(leaveAt, getMinutesBetween(stop.scheduledAt, lastStopAt)),
  }));
}

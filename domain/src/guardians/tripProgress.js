import { addMilliseconds, getMinutesBetween, LINKED_ROLES, SECOND_MS } from '../common/index.js';
import { isLivePosition } from '../positions/index.js';

function getGroupPhase({ status, stops }) {
  if (status === 'completed') return 'dropped_off';
  if (status !== 'in_progress') return status;
  const currentStop = stops.find((stop) => stop.state === 'arrived');
  if (currentStop) return currentStop.type === 'pickup' ? 'at_pickup' : 'at_dropoff';
  return stops.some((stop) => stop.state === 'done') ? 'on_board' : 'on_the_way';
}

function isMarkedNotRiding(pickup) {
  const lastEvent = pickup.eventHistory.at(-1);
  return Boolean(lastEvent?.absenceId) || LINKED_ROLES.includes(lastEvent?.byRole);
}

function getRidePhase({ status, stops: [pickup, dropoff] }) {
  return {
    pending: status === 'in_progress' ? 'on_the_way' : 'scheduled',
    arrived: 'at_pickup',
    onboard: dropoff?.state === 'arrived' ? 'at_dropoff' : 'on_board',
    done: 'dropped_off',
    no_show: 'no_show',
    cancelled: status !== 'cancelled' && isMarkedNotRiding(pickup) ? 'not_riding' : 'cancelled',
  }[pickup.state];
}

/**
 * Returns 'scheduled', 'on_the_way', 'at_pickup', 'on_board', 'at_dropoff' or 'dropped_off', or for
 * a trip that was not taken 'no_show', 'not_riding' or 'cancelled'.
 */
export function getTripPhase(trip) {
  return trip.kind === 'group' ? getGroupPhase(trip) : getRidePhase(trip);
}

/** Whether the vehicle of `trip`, which may be null, can be followed on a map. */
export function isTrackableTrip(trip) {
  return trip?.status === 'in_progress' && !trip.isOverdue;
}

/**
 * Returns `{ arrivalAt, remainingMinutes, earlierPlaceCount }` for a pending `stop`, counted from
 * the time of `position`, or null without a live ETA. `stop` and `position` may be null.
 */
export function estimateArrival(stop, position, now) {
  if (stop?.state !== 'pending' || !isLivePosition(position, now)) return null;
  const eta = position.etas.find(({ stopId }) => stopId === stop.id);
  if (!eta) return null;
  const arrivalAt = addMilliseconds(position.at, eta.etaSeconds * SECOND_MS);
  return {
    arrivalAt,
    remainingMinutes: Math.max(1, Math.round(getMinutesBetween(now, arrivalAt))),
    earlierPlaceCount: eta.earlierPlaceCount,
  };
}

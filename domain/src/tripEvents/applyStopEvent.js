import { isOpenStop } from '../common/index.js';
import { isUnstartedManifest } from '../manifests/index.js';
import {
  createAppliedOutcome,
  createRejectedOutcome,
  createStatusRejection,
  DUPLICATE_OUTCOME,
} from './outcomes.js';
import { findRideByStopId, replaceRideHistory, replayRideHistory } from './rideStates.js';

const RECORDED_TIME_FIELDS = {
  arrive: 'arrivedAt',
  check_in: 'checkInAt',
  check_out: 'checkOutAt',
  no_show: 'noShowAt',
  cancel_stop: 'cancelledAt',
};

const PICKUP_EVENT_KINDS_BY_STATE = {
  pending: ['arrive', 'check_in', 'no_show', 'cancel_stop'],
  arrived: ['check_in', 'no_show'],
  onboard: ['check_out'],
};

const DROPOFF_EVENT_KINDS_BY_STATE = {
  pending: ['arrive', 'check_out'],
  arrived: ['check_out'],
};

const PICKUP_STATE_PHRASES = {
  pending: 'has not been checked in',
  arrived: 'has not been checked in',
  onboard: 'is already on board',
  done: 'was already dropped off',
  no_show: 'was marked as a no-show',
};

function listTransitions(ride, stopType) {
  const states = replayRideHistory(ride.pickup);
  if (stopType === 'pickup') return PICKUP_EVENT_KINDS_BY_STATE[states.pickup.state] ?? [];
  return states.pickup.state === 'onboard'
    ? DROPOFF_EVENT_KINDS_BY_STATE[states.dropoff.state]
    : [];
}

function isAllowedByStatus(manifest, stop, kind) {
  if (isUnstartedManifest(manifest)) return kind === 'cancel_stop';
  // A cancelled draft sends no alerts, so an applied event would go unnoticed.
  if (manifest.isPublished === false) return false;
  // A driver who is offline learns of a cancellation late, and may have riders on board by then.
  if (manifest.status === 'cancelled') {
    return kind === 'check_in' || kind === 'check_out' || (kind === 'arrive' && isOpenStop(stop));
  }
  return manifest.status === 'in_progress';
}

/** Lists the stop event kinds that `applyTripEvent` accepts for one stop of `ride`. */
export function listAllowedStopEventKinds(manifest, ride, stop) {
  return listTransitions(ride, stop.type).filter((kind) => isAllowedByStatus(manifest, stop, kind));
}

function createTransitionRejection(manifest, { pickup }, stop, kind) {
  const riderName = pickup.rider.name;
  const pickupState = replayRideHistory(pickup).pickup.state;
  if (pickupState === 'cancelled') {
    return createRejectedOutcome('ride_cancelled', `${riderName}'s ride was cancelled.`);
  }
  if (!isAllowedByStatus(manifest, stop, kind)) return createStatusRejection(manifest);
  if (stop.type === 'dropoff' && kind !== 'arrive' && kind !== 'check_out') {
    return createRejectedOutcome('invalid_transition', `Record this at ${riderName}'s pickup.`);
  }
  const message =
    kind === 'cancel_stop' && pickupState === 'arrived'
      ? `The vehicle has already arrived for ${riderName}.`
      : `${riderName} ${PICKUP_STATE_PHRASES[pickupState]}.`;
  return createRejectedOutcome('invalid_transition', message);
}

export function applyStopEvent(manifest, { id, kind, stopId, at, byRole }) {
  if (manifest.kind === 'group') {
    return createRejectedOutcome('wrong_manifest_kind', 'A group trip uses group statuses.');
  }
  const ride = findRideByStopId(manifest, stopId);
  if (!ride) return createRejectedOutcome('stop_removed', 'This stop is no longer on the trip.');

  const stop = ride.pickup.id === stopId ? ride.pickup : ride.dropoff;
  if (stop[RECORDED_TIME_FIELDS[kind]]) return DUPLICATE_OUTCOME;
  if (!listAllowedStopEventKinds(manifest, ride, stop).includes(kind)) {
    return createTransitionRejection(manifest, ride, stop, kind);
  }

  const eventHistory = [...ride.pickup.eventHistory, { id, kind, stopId, at, byRole }];
  return createAppliedOutcome(
    replaceRideHistory(
      { ...manifest, undoableStartEventId: null },
      ride.pickup.id,
      eventHistory,
      at,
    ),
    { hasImpliedArrival: (kind === 'check_in' || kind === 'check_out') && !stop.arrivedAt },
  );
}

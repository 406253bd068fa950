import { isFinishedStop, isOpenStop, listRides } from '../common/index.js';

// A pickup's `eventHistory` lists the applied events of its ride that were not undone, as
// `{ id, kind, stopId, at, byRole, absenceId? }`. Both stops' states and recorded times follow from
// it, so an undo only has to remove the last entry.

export const PENDING_STOP_FIELDS = {
  state: 'pending',
  arrivedAt: null,
  checkInAt: null,
  checkOutAt: null,
  noShowAt: null,
  cancelledAt: null,
};

const STATE_FIELD_NAMES = Object.keys(PENDING_STOP_FIELDS);

function applyTransition({ pickup, dropoff }, stop, { kind, at }) {
  const cancelledFields = { state: 'cancelled', cancelledAt: at };
  switch (kind) {
    case 'arrive':
      Object.assign(stop, { state: 'arrived', arrivedAt: at });
      break;
    case 'check_in':
      stop.arrivedAt ??= at;
      Object.assign(pickup, { state: 'onboard', checkInAt: at });
      break;
    case 'check_out':
      stop.arrivedAt ??= at;
      Object.assign(pickup, { state: 'done', checkOutAt: at });
      Object.assign(dropoff, { state: 'done', checkOutAt: at });
      break;
    case 'no_show':
      Object.assign(pickup, { state: 'no_show', noShowAt: at });
      Object.assign(dropoff, cancelledFields);
      break;
    case 'cancel_stop':
      Object.assign(pickup, cancelledFields);
      Object.assign(dropoff, cancelledFields);
      break;
  }
}

/** Returns the state fields `{ pickup, dropoff }` that a pickup's `eventHistory` leads to. */
export function replayRideHistory(pickupStop) {
  const states = { pickup: { ...PENDING_STOP_FIELDS }, dropoff: { ...PENDING_STOP_FIELDS } };
  for (const event of pickupStop.eventHistory) {
    applyTransition(states, event.stopId === pickupStop.id ? states.pickup : states.dropoff, event);
  }
  return states;
}

function calculateRideStates(manifest, pickupStop) {
  const states = replayRideHistory(pickupStop);
  if (manifest.status === 'cancelled' && isOpenStop(states.pickup)) {
    applyTransition(states, states.pickup, { kind: 'cancel_stop', at: manifest.endedAt });
  }
  return states;
}

// A stop outside any ride (a group's, or a draft's unpaired one) is cancelled only with its manifest.
function calculateUnpairedStopState(manifest, stop) {
  if (manifest.status !== 'cancelled') {
    return stop.state === 'cancelled' ? PENDING_STOP_FIELDS : stop;
  }
  return isOpenStop(stop) ? { ...stop, state: 'cancelled', cancelledAt: manifest.endedAt } : stop;
}

/**
 * Sets each stop's state from its ride's history and the manifest's status, and completes an
 * individual manifest in progress whose stops are all finished. Unchanged stops keep their identity.
 */
export function deriveManifestState(manifest, at) {
  const stateByStop = new Map();
  for (const { pickup, dropoff } of listRides(manifest.stops)) {
    const states = calculateRideStates(manifest, pickup);
    stateByStop.set(pickup, states.pickup).set(dropoff, states.dropoff);
  }
  const stops = manifest.stops.map((stop) => {
    const fields = stateByStop.get(stop) ?? calculateUnpairedStopState(manifest, stop);
    const isUnchanged = STATE_FIELD_NAMES.every((name) => stop[name] === fields[name]);
    return isUnchanged ? stop : { ...stop, ...fields };
  });
  const isComplete =
    manifest.kind === 'individual' &&
    manifest.status === 'in_progress' &&
    stops.every(isFinishedStop);
  return { ...manifest, stops, ...(isComplete && { status: 'completed', endedAt: at }) };
}

export function replaceRideHistory(manifest, pickupId, eventHistory, at) {
  const stops = manifest.stops.map((stop) =>
    stop.id === pickupId ? { ...stop, eventHistory } : stop,
  );
  return deriveManifestState({ ...manifest, stops }, at);
}

export function findRideByStopId(manifest, stopId) {
  return listRides(manifest.stops).find(
    ({ pickup, dropoff }) => pickup.id === stopId || (dropoff !== null && dropoff.id === stopId),
  );
}

export function findPickupByEventId(manifest, eventId) {
  return manifest.stops.find((stop) => stop.eventHistory.some((event) => event.id === eventId));
}

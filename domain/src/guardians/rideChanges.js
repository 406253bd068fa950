import { LINKED_ROLES } from '../common/index.js';
import { isEndedManifest } from '../manifests/index.js';
import { findUndoRejection } from '../tripEvents/applyUndoEvent.js';
import { listAllowedStopEventKinds } from '../tripEvents/index.js';

export function canCancelTrip(trip) {
  if (trip.kind === 'group') return false;
  const [pickup, dropoff] = trip.stops;
  return listAllowedStopEventKinds(trip, { pickup, dropoff }, pickup).includes('cancel_stop');
}

/** Returns the event that cancelled a trip if a user with `role` may undo it, and otherwise null. */
export function findUndoableCancellation(trip, role) {
  const lastEvent = trip.stops[0].eventHistory.at(-1);
  if (lastEvent?.kind !== 'cancel_stop' || isEndedManifest(trip)) return null;
  return findUndoRejection(trip, lastEvent, { byRole: role }) ? null : lastEvent;
}

/** A guardian or rider can't remove an absence that dispatch entered. */
export function canRemoveAbsence(absence, role) {
  return !LINKED_ROLES.includes(role) || LINKED_ROLES.includes(absence.byRole);
}

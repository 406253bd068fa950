import { findPickupByEventId, isUnstartedManifest } from '@ridebell/domain';
import { findFormerDriver, findViewer, requireViewer } from '../access/manifestAccess.js';
import { createForbiddenError, createNotFoundError, requireResource } from '../http/errors.js';

const REASSIGNED_REJECTION = {
  status: 'rejected',
  code: 'driver_reassigned',
  message: 'Dispatch had taken this trip off the driver by then.',
};

const UNSTARTED_REJECTION = {
  status: 'rejected',
  code: 'manifest_unstarted',
  message: 'Before the trip starts, only dispatch or a guardian can change a ride.',
};

/** Returns the stop whose ride `event` cancels or corrects, or undefined for other events. */
function findTargetStop(manifest, { kind, stopId, targetEventId }) {
  if (kind === 'undo_event') return findPickupByEventId(manifest, targetEventId);
  return kind === 'cancel_stop' ? manifest.stops.find((stop) => stop.id === stopId) : undefined;
}

function isOwnRideEvent(manifest, viewer, event) {
  return viewer.riderIds.includes(findTargetStop(manifest, event)?.riderId);
}

/**
 * Whether `events` about a staff member's own riders count as those of a linked user. Dispatch's
 * undo stays dispatch's, because a linked user may undo less.
 */
function isActingAsLinkedUser(manifest, viewer, events) {
  if (viewer.isDispatch) return events.every((event) => event.kind === 'cancel_stop');
  return isUnstartedManifest(manifest);
}

/**
 * Returns in what capacity a user sends events, as `{ role, isStaff, isDispatch, replacedAt,
 * viewer }`. A former driver has a `replacedAt` if they were reassigned, and may have no `viewer`.
 */
export function requireSender(snapshot, userId, events) {
  const { manifest } = requireResource(snapshot, 'trip');
  const viewer = findViewer(snapshot, userId);
  // Staff, and a former driver, can also be the guardian of a rider on the manifest.
  const concernsOwnRiders =
    viewer && events.every((event) => isOwnRideEvent(manifest, viewer, event));

  const formerDriver = findFormerDriver(snapshot, userId);
  if (formerDriver && !viewer?.isStaff && !concernsOwnRiders) {
    const { replacedAt } = formerDriver;
    return { role: 'driver', isStaff: true, isDispatch: false, replacedAt, viewer };
  }
  const { role, linkedRole, isStaff, isDispatch } = requireViewer(snapshot, userId);
  if (concernsOwnRiders && isActingAsLinkedUser(manifest, viewer, events)) {
    return { role: linkedRole, isStaff: false, isDispatch: false, replacedAt: null, viewer };
  }
  return { role, isStaff, isDispatch, replacedAt: null, viewer };
}

/** Throws if the sender's role never allows `event`. A linked user may only cancel or restore their own ride. */
export function assertEventAllowed(manifest, sender, event) {
  if (sender.isStaff) {
    const isDispatchOnly = event.kind === 'cancel_manifest' && manifest.kind === 'individual';
    if (isDispatchOnly && !sender.isDispatch) throw createForbiddenError();
    return;
  }
  if (event.kind !== 'cancel_stop' && event.kind !== 'undo_event') throw createForbiddenError();
  if (!isOwnRideEvent(manifest, sender.viewer, event)) throw createNotFoundError('ride');
}

/**
 * Returns the rejected outcome of an event that a driver may not send at this point, or null. An
 * offline driver can't foresee these, so they reject one event and not the whole request.
 */
export function findDriverRejection(manifest, sender, event) {
  if (sender.role !== 'driver') return null;
  if (sender.replacedAt && event.at > sender.replacedAt) {
    return { ...REASSIGNED_REJECTION, manifest };
  }
  if (isUnstartedManifest(manifest) && findTargetStop(manifest, event)) {
    return { ...UNSTARTED_REJECTION, manifest };
  }
  return null;
}

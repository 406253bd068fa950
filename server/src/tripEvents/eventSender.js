import { findPickupByEventId } from '@ridebell/domain';
import { findFormerDriver, findViewer, requireViewer } from '../access/manifestAccess.js';
import { createForbiddenError, createNotFoundError } from '../http/errors.js';

/**
 * Returns in what capacity a user sends events, as `{ role, isStaff, isDispatch, replacedAt,
 * viewer }`. A former driver has a `replacedAt` if they were reassigned, and may have no `viewer`.
 */
export function requireSender(snapshot, userId, events) {
  const viewer = snapshot && findViewer(snapshot, userId);
  const formerDriver = snapshot && !viewer?.isStaff && findFormerDriver(snapshot, userId);
  // A former driver can also be the guardian of a rider on the manifest.
  const actsAsGuardian =
    viewer && events.every((event) => isOwnRideEvent(snapshot.manifest, viewer, event));
  if (formerDriver && !actsAsGuardian) {
    return {
      role: 'driver',
      isStaff: true,
      isDispatch: false,
      replacedAt: formerDriver.replacedAt,
      viewer,
    };
  }
  const { role, isStaff, isDispatch } = requireViewer(snapshot, userId);
  return { role, isStaff, isDispatch, replacedAt: null, viewer };
}

function findTargetStop(manifest, { kind, stopId, targetEventId }) {
  if (kind === 'undo_event') return findPickupByEventId(manifest, targetEventId);
  return kind === 'cancel_stop' ? manifest.stops.find((stop) => stop.id === stopId) : undefined;
}

function isOwnRideEvent(manifest, viewer, event) {
  return viewer.riderIds.includes(findTargetStop(manifest, event)?.riderId);
}

/** Throws unless the sender's role allows `event`. A linked user may only cancel or restore their own ride. */
export function assertEventAllowed(manifest, sender, event) {
  if (sender.isStaff) {
    const isDispatchOnly = event.kind === 'cancel_manifest' && manifest.kind === 'individual';
    if (isDispatchOnly && !sender.isDispatch) throw createForbiddenError();
    return;
  }
  if (event.kind !== 'cancel_stop' && event.kind !== 'undo_event') throw createForbiddenError();
  if (!isOwnRideEvent(manifest, sender.viewer, event)) throw createNotFoundError('ride');
}

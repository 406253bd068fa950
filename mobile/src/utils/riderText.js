import { getFirstName } from '@ridebell/domain';

/** Whether the signed-in user is this rider, and not their guardian or dispatcher. */
export function isOwnRider(rider) {
  return rider.role === 'rider';
}

/** Formats "Maya's", or 'Your' for the rider's own account. */
export function formatPossessive(rider) {
  return isOwnRider(rider) ? 'Your' : `${getFirstName(rider.name)}'s`;
}

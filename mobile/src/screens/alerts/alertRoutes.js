import { ADMIN_ROLES, DISPATCH_ROLES, isTrackableTrip, LINKED_ROLES } from '@ridebell/domain';

const ROLES_BY_RECIPIENT_TYPE = {
  dispatch: DISPATCH_ROLES,
  driver: ['driver'],
  linked: LINKED_ROLES,
};

// These kinds can precede their trip by days.
const ADVANCE_NOTICE_KINDS = [
  'trip_changed',
  'announcement',
  'cancel_stop',
  'cancel_manifest',
  'undo_event',
];

export function createTabRoute(screen, params) {
  return { name: 'Tabs', params: { screen, params } };
}

/** Returns the membership in which an alert was received, preferring the chosen one, or null. */
export function findAlertMembership({ kind, recipientType, orgId }, { membership, memberships }) {
  const roles = kind === 'link_requested' ? ADMIN_ROLES : ROLES_BY_RECIPIENT_TYPE[recipientType];
  // The guardian's screens combine all providers.
  const isMatch = (candidate) =>
    candidate.status === 'active' &&
    roles?.includes(candidate.role) &&
    (recipientType === 'linked' || candidate.orgId === orgId);
  return [membership, ...memberships].find(isMatch) ?? null;
}

/** Returns the `{ name, params }` of the screen for a dispatcher's or driver's alert. */
export function selectStaffRoute({ kind, recipientType, manifestId }) {
  if (kind === 'link_requested') return { name: 'LinkRequests' };
  const isDriver = recipientType === 'driver';
  if (!manifestId) return createTabRoute(isDriver ? 'Today' : 'Alerts');
  return { name: isDriver ? 'RunManifest' : 'ManifestDetail', params: { manifestId } };
}

/** Returns the `{ name, params }` of the screen for a guardian's or rider's alert. */
export function selectLinkedRoute({ kind, manifestId, riderIds }, linkedRiders) {
  if (riderIds.length === 0) return createTabRoute('Home');
  const rider = linkedRiders.find(
    ({ id, nextTrip }) => riderIds.includes(id) && nextTrip && nextTrip.manifestId === manifestId,
  );
  if (isTrackableTrip(rider?.nextTrip)) return createTabRoute('Map', { riderId: rider.id });
  const period = rider || ADVANCE_NOTICE_KINDS.includes(kind) ? 'upcoming' : 'past';
  return { name: 'RiderTrips', params: { riderId: rider?.id ?? riderIds[0], period, manifestId } };
}

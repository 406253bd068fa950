import { canServeLinkedUsers, DISPATCH_ROLES, SERVICE_UNAVAILABLE_MESSAGE } from '@ridebell/domain';
import { eq } from 'drizzle-orm';
import { loadManifest } from '../db/manifestQueries.js';
import { manifests } from '../db/schema/index.js';
import { createNotFoundError, HttpError, requireResource } from '../http/errors.js';
import { loadManifestAudience } from './audience.js';
import { authorizeOrganization } from './organizationAccess.js';

/** Loads a snapshot `{ manifest, audience }`, or returns null for an unknown id. */
export async function loadSnapshot(database, manifestId) {
  const manifest = await loadManifest(database, manifestId);
  if (!manifest) return null;
  return { manifest, audience: await loadManifestAudience(database, [manifest]) };
}

/**
 * Returns how a user may see a manifest, as `{ role, linkedRole, isDispatch, isDriver, isStaff,
 * riderIds }`, or null if they may not. REST and sockets both decide with this function.
 */
export function findViewer({ manifest, audience }, userId) {
  const members = audience.membersByUserId.get(userId);
  if (!members || manifest.deletedAt) return null;
  const dispatchMember = members.find((member) => DISPATCH_ROLES.includes(member.role));
  if (!dispatchMember && !manifest.isPublished) return null;

  const driverMember = members.find(({ driverId }) => driverId && driverId === manifest.driverId);
  const linkedMembers = members.filter(({ riderId }) =>
    audience.linkedMembersByRiderId.has(riderId),
  );
  const primaryMember = dispatchMember ?? driverMember ?? linkedMembers[0];
  if (!primaryMember) return null;
  return {
    role: primaryMember.role,
    linkedRole: linkedMembers[0]?.role,
    isDispatch: Boolean(dispatchMember),
    isDriver: Boolean(driverMember),
    isStaff: Boolean(dispatchMember ?? driverMember),
    riderIds: linkedMembers.map((member) => member.riderId),
  };
}

/**
 * For a user who lost a manifest as its driver, returns `{ replacedAt }`; otherwise undefined.
 * `replacedAt` is null for the driver of a removed manifest, whom nobody replaced.
 */
export function findFormerDriver({ manifest, audience }, userId) {
  const driverIds = (audience.membersByUserId.get(userId) ?? []).map((member) => member.driverId);
  if (manifest.deletedAt && manifest.isPublished && driverIds.includes(manifest.driverId)) {
    return { replacedAt: null };
  }
  return manifest.formerDrivers.findLast(({ driverId }) => driverIds.includes(driverId));
}

export function createServiceUnavailableError() {
  return new HttpError(403, 'service_unavailable', SERVICE_UNAVAILABLE_MESSAGE);
}

/** Returns the user's viewer of `snapshot`, which may be null, or throws the reason for having none. */
export function requireViewer(snapshot, userId) {
  const { manifest, audience } = requireResource(snapshot, 'trip');
  const viewer = findViewer(snapshot, userId);
  if (viewer) return viewer;
  const isLinked = audience.membersByUserId.get(userId)?.some((member) => member.riderId);
  if (isLinked && manifest.isPublished && !canServeLinkedUsers(audience.organization)) {
    throw createServiceUnavailableError();
  }
  throw createNotFoundError('trip');
}

/** Returns the actor for a request that only the dispatch of the manifest's organization may make. */
export async function authorizeManifestDispatch(database, user, manifestId) {
  const [manifest] = await database
    .select({ orgId: manifests.orgId })
    .from(manifests)
    .where(eq(manifests.id, manifestId));
  return authorizeOrganization(
    database,
    user,
    requireResource(manifest, 'trip').orgId,
    DISPATCH_ROLES,
  );
}

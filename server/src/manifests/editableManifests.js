import { isUnstartedManifest } from '@ridebell/domain';
import { and, eq } from 'drizzle-orm';
import { isAnyOf } from '../db/conditions.js';
import { lockAndLoadManifests } from '../db/manifestQueries.js';
import { manifests } from '../db/schema/index.js';
import { createNotFoundError, HttpError } from '../http/errors.js';
import { formatManifestList } from './checkManifests.js';

const STATUS_PHRASES = {
  in_progress: 'has already started',
  completed: 'is already completed',
  cancelled: 'was cancelled',
};

/** Locks and loads the organization's manifests with the given distinct ids, or throws a 404. */
export async function lockSelectedManifests(database, organization, manifestIds) {
  const selectedManifests = await lockAndLoadManifests(
    database,
    and(isAnyOf(manifests.id, manifestIds), eq(manifests.orgId, organization.id)),
  );
  if (selectedManifests.length < manifestIds.length) throw createNotFoundError('trip');
  return selectedManifests;
}

export function createClosedManifestError(manifest, organization) {
  const message = `${formatManifestList([manifest], organization)} ${STATUS_PHRASES[manifest.status]}, so it can't be changed.`;
  return new HttpError(409, `manifest_${manifest.status}`, message);
}

export function assertUnstarted(manifest, organization) {
  if (!isUnstartedManifest(manifest)) throw createClosedManifestError(manifest, organization);
}

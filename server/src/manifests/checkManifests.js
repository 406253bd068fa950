import {
  calculateSpan,
  formatDate,
  formatList,
  formatManifestName,
  listDistinct,
  listManifestErrors,
  summarizeManifest,
} from '@ridebell/domain';
import { and, not, or } from 'drizzle-orm';
import { isAnyOf } from '../db/queryHelpers.js';
import { manifests } from '../db/schema/index.js';
import { HttpError } from '../http/errors.js';
import { IS_RESERVING, overlapsPeriod } from './manifestConditions.js';

const MAX_NAMED_MANIFESTS = 3;

async function loadOverlapCandidates(database, checkedManifests) {
  const listValues = (getValue) => listDistinct(checkedManifests.map(getValue)).sort();
  const spanStarts = listValues((manifest) => calculateSpan(manifest).spanStart);
  const spanEnds = listValues((manifest) => calculateSpan(manifest).spanEnd);
  if (spanStarts.length === 0) return [];
  return database
    .select()
    .from(manifests)
    .where(
      and(
        IS_RESERVING,
        overlapsPeriod(spanStarts[0], spanEnds.at(-1)),
        or(
          isAnyOf(
            manifests.driverId,
            listValues((manifest) => manifest.driverId),
          ),
          isAnyOf(
            manifests.vehicleId,
            listValues((manifest) => manifest.vehicleId),
          ),
        ),
        not(
          isAnyOf(
            manifests.id,
            listValues((manifest) => manifest.id),
          ),
        ),
      ),
    );
}

/**
 * Returns the list of errors of each of `checkedManifests`. Each is compared with the stored
 * manifests and with the earlier ones of the list that have no error.
 */
export async function checkManifests(database, organization, checkedManifests) {
  const otherManifests = await loadOverlapCandidates(database, checkedManifests);
  return checkedManifests.map((manifest) => {
    const errors = listManifestErrors(manifest, { organization, otherManifests });
    if (errors.length === 0) otherManifests.push({ ...manifest, ...summarizeManifest(manifest) });
    return errors;
  });
}

export function createRuleError(errors, messagePrefix = '') {
  const [{ code, message, field }] = errors;
  const details = { errors, fieldErrors: { [field]: message } };
  return new HttpError(code === 'overlap' ? 409 : 422, code, `${messagePrefix}${message}`, details);
}

/** Names manifests for a message, as in 'Route 4 AM on Tue 12 Jan and 2 more'. */
export function formatManifestList(namedManifests, organization) {
  const names = namedManifests.map(
    (manifest) => `${formatManifestName(manifest, organization)} on ${formatDate(manifest.date)}`,
  );
  return formatList(names, MAX_NAMED_MANIFESTS);
}

/**
 * Refuses the first of `checkedManifests`, drafts aside, that has an error. `isRelevantError` keeps
 * an unrelated problem, such as a rider's new wheelchair, from blocking an urgent change.
 */
export async function assertValidManifests(
  database,
  organization,
  checkedManifests,
  isRelevantError = () => true,
) {
  const publishedManifests = checkedManifests.filter((manifest) => manifest.isPublished);
  const errorLists = await checkManifests(database, organization, publishedManifests);
  for (const [index, manifest] of publishedManifests.entries()) {
    const errors = errorLists[index].filter(isRelevantError);
    if (errors.length === 0) continue;
    const messagePrefix =
      checkedManifests.length > 1 ? `${formatManifestList([manifest], organization)}: ` : '';
    throw createRuleError(errors, messagePrefix);
  }
}

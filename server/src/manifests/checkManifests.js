import {
  calculateSpan,
  formatDate,
  formatList,
  formatManifestName,
  listDistinct,
  listManifestErrors,
  RESERVING_STATUSES,
  summarizeManifest,
} from '@ridebell/domain';
import { and, not, or } from 'drizzle-orm';
import { isAnyOf } from '../db/conditions.js';
import { manifests } from '../db/schema/index.js';
import { HttpError } from '../http/errors.js';
import { IS_RESERVING, overlapsPeriod } from './manifestConditions.js';

const MAX_NAMED_MANIFESTS = 3;

/** The part of a manifest summary that the overlap rules read. */
export const RESERVATION_COLUMNS = {
  id: manifests.id,
  name: manifests.name,
  date: manifests.date,
  status: manifests.status,
  driverId: manifests.driverId,
  vehicleId: manifests.vehicleId,
  spanStart: manifests.spanStart,
  spanEnd: manifests.spanEnd,
  firstStopAt: manifests.firstStopAt,
  lastStopAt: manifests.lastStopAt,
};

async function loadOverlapCandidates(database, checkedManifests) {
  const reservations = checkedManifests.map((manifest) => ({
    ...manifest,
    ...calculateSpan(manifest),
  }));
  const listValues = (field) =>
    listDistinct(reservations.map((manifest) => manifest[field])).sort();
  const [firstSpanStart] = listValues('spanStart');
  if (!firstSpanStart) return [];
  const sharesResource = or(
    isAnyOf(manifests.driverId, listValues('driverId')),
    isAnyOf(manifests.vehicleId, listValues('vehicleId')),
  );
  return database
    .select(RESERVATION_COLUMNS)
    .from(manifests)
    .where(
      and(
        IS_RESERVING,
        overlapsPeriod(firstSpanStart, listValues('spanEnd').at(-1)),
        sharesResource,
        not(isAnyOf(manifests.id, listValues('id'))),
      ),
    )
    .orderBy(manifests.spanStart);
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
 * Refuses the first of `changes`, drafts aside, whose manifest has an error. `isRelevantError(error,
 * change)` keeps an unrelated problem, such as a rider's new wheelchair, from blocking an urgent change.
 */
export async function assertValidChanges(
  database,
  organization,
  changes,
  isRelevantError = () => true,
) {
  const reservingChanges = changes.filter(({ after }) => RESERVING_STATUSES.includes(after.status));
  const editedManifests = reservingChanges.map((change) => change.after);
  const errorLists = await checkManifests(database, organization, editedManifests);
  for (const [index, change] of reservingChanges.entries()) {
    const errors = errorLists[index].filter((error) => isRelevantError(error, change));
    if (errors.length === 0) continue;
    const messagePrefix =
      changes.length > 1 ? `${formatManifestList([change.after], organization)}: ` : '';
    throw createRuleError(errors, messagePrefix);
  }
}

import { isEndedManifest } from '@ridebell/domain';
import { and, between, eq } from 'drizzle-orm';
import { lockAndLoadManifests } from '../db/manifestQueries.js';
import { manifests } from '../db/schema/index.js';
import { runWithOrganizationLock } from '../db/transactions.js';
import { HttpError } from '../http/errors.js';
import { assertValidChanges } from './checkManifests.js';
import { isEffectiveChange } from './commitChanges.js';
import { createClosedManifestError, lockSelectedManifests } from './editableManifests.js';
import { CAN_STILL_RUN } from './manifestConditions.js';
import { assignResources } from './manifestPlan.js';
import { loadResource } from './planRecords.js';
import { commitSingleDateEdits } from './scheduleExceptions.js';

function isErrorAtChangedField({ field }, { before, after }) {
  return before[field] !== after[field];
}

async function applyAssignment(
  transaction,
  organization,
  assignedManifests,
  { driverId, vehicleId },
) {
  const { database } = transaction;
  const resources = {
    driver: await loadResource(database, organization.id, 'driver', driverId),
    vehicle: await loadResource(database, organization.id, 'vehicle', vehicleId),
  };
  const changes = assignedManifests
    .map((before) => ({ before, after: assignResources(before, resources) }))
    .filter(isEffectiveChange);
  await assertValidChanges(database, organization, changes, isErrorAtChangedField);
  return commitSingleDateEdits(transaction, changes);
}

/** Replaces the driver, the vehicle or both on one manifest, also while it is in progress. */
export function reassignManifest(context, { organization }, manifestId, assignment) {
  return runWithOrganizationLock(context, organization.id, async (transaction) => {
    const [manifest] = await lockSelectedManifests(transaction.database, organization, [
      manifestId,
    ]);
    if (isEndedManifest(manifest)) throw createClosedManifestError(manifest, organization);
    const [reassignedManifest] = await applyAssignment(
      transaction,
      organization,
      [manifest],
      assignment,
    );
    return reassignedManifest ?? manifest;
  });
}

/** Replaces a driver or vehicle on all of its manifests in a date range, or on none of them. */
export function substituteResource(context, { organization }, substitution) {
  const { resourceType, originalId, substituteId, startDate, endDate } = substitution;
  const field = `${resourceType}Id`;
  return runWithOrganizationLock(context, organization.id, async (transaction) => {
    const assignedManifests = await lockAndLoadManifests(
      transaction.database,
      and(
        eq(manifests.orgId, organization.id),
        eq(manifests[field], originalId),
        between(manifests.date, startDate, endDate),
        CAN_STILL_RUN,
      ),
    );
    if (assignedManifests.every(isEndedManifest)) {
      throw new HttpError(422, 'no_manifests', `This ${resourceType} has no trips on those dates.`);
    }
    const assignment = { [field]: substituteId };
    const reassignedManifests = await applyAssignment(
      transaction,
      organization,
      assignedManifests,
      assignment,
    );
    // Those on a closure date get the substitute too, but are not trips to report.
    return reassignedManifests.filter((manifest) => !isEndedManifest(manifest));
  });
}

import { randomUUID } from 'node:crypto';
import { listDistinct } from '@ridebell/domain';
import { loadManifest } from '../db/manifestQueries.js';
import { isAnyOf } from '../db/queryHelpers.js';
import { stops } from '../db/schema/index.js';
import { runWithOrganizationLock } from '../db/transactions.js';
import { assertCurrentVersion, createIdConflictError } from '../http/errors.js';
import { applyAbsencesToEdits } from './absenceCancellations.js';
import { assertValidManifests } from './checkManifests.js';
import { assertUnstarted, lockSelectedManifests } from './editableManifests.js';
import { applyPlan, createEmptyManifest, setPlanStatus } from './manifestPlan.js';
import { loadPlan } from './planRecords.js';
import { commitSingleDateEdits } from './scheduleExceptions.js';

/** Drops each client-chosen stop id that is repeated, or that names a different stored stop. */
async function dropConflictingStopIds(database, manifestId, inputStops) {
  const storedStops = await database
    .select({
      id: stops.id,
      manifestId: stops.manifestId,
      riderId: stops.riderId,
      type: stops.type,
      deletedAt: stops.deletedAt,
    })
    .from(stops)
    .where(isAnyOf(stops.id, listDistinct(inputStops.map((stop) => stop.id))));
  const isDifferentStop = (storedStop, stop) =>
    storedStop.manifestId !== manifestId ||
    storedStop.riderId !== stop.riderId ||
    storedStop.type !== stop.type ||
    storedStop.deletedAt !== null;
  return inputStops.map((stop, index) => {
    const isRepeated = inputStops.findIndex(({ id }) => id === stop.id) < index;
    const isTaken = storedStops.some(
      (storedStop) => storedStop.id === stop.id && isDifferentStop(storedStop, stop),
    );
    return isRepeated || isTaken ? { ...stop, id: undefined } : stop;
  });
}

async function saveInput(transaction, actor, before, input) {
  const { database, now } = transaction;
  const { organization } = actor;
  const base = before ?? createEmptyManifest(organization.id, { id: input.id ?? randomUUID() });
  const inputStops = await dropConflictingStopIds(database, base.id, input.stops);
  const plan = await loadPlan(database, organization.id, { ...input, stops: inputStops });
  const after = applyPlan(setPlanStatus({ ...base, date: input.date }, input.status), plan, {
    timeZone: organization.timeZone,
    now,
  });

  const [change] = await applyAbsencesToEdits(transaction, actor, [{ before, after }]);
  await assertValidManifests(database, organization, [change.after]);
  const [manifest] = await commitSingleDateEdits(transaction, [change]);
  return manifest;
}

export function createManifest(context, actor, input) {
  return runWithOrganizationLock(context, actor.organization.id, async (transaction) => {
    const existingManifest = input.id && (await loadManifest(transaction.database, input.id));
    if (!existingManifest) return saveInput(transaction, actor, null, input);
    if (existingManifest.orgId !== actor.organization.id) throw createIdConflictError();
    return existingManifest;
  });
}

export function updateManifest(context, actor, manifestId, input) {
  const { organization } = actor;
  return runWithOrganizationLock(context, organization.id, async (transaction) => {
    const [manifest] = await lockSelectedManifests(transaction.database, organization, [
      manifestId,
    ]);
    assertUnstarted(manifest, organization);
    assertCurrentVersion(manifest, input.version, 'manifest');
    return saveInput(transaction, actor, manifest, input);
  });
}

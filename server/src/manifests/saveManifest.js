import { randomUUID } from 'node:crypto';
import { listDistinct, matchStops } from '@ridebell/domain';
import { isAnyOf } from '../db/conditions.js';
import { loadManifest } from '../db/manifestQueries.js';
import { stops } from '../db/schema/index.js';
import { runWithOrganizationLock } from '../db/transactions.js';
import { assertCurrentVersion, createIdConflictError } from '../http/errors.js';
import { applyAbsencesToEdits } from './absenceCancellations.js';
import { assertValidChanges } from './checkManifests.js';
import { assertUnstarted, lockSelectedManifests } from './editableManifests.js';
import { applyPlan, createEmptyManifest, setPlanStatus } from './manifestPlan.js';
import { loadPlan } from './planRecords.js';
import { commitSingleDateEdits } from './scheduleExceptions.js';

/**
 * Gives each input stop the id of the stop that it continues. A new stop keeps a client-generated
 * id only if no other stop has it, so an input can never overwrite another manifest's stop.
 */
async function assignStopIds(database, previousStops, inputStops) {
  const matches = matchStops(previousStops, inputStops);
  const newStops = inputStops.filter((_, index) => !matches[index]);
  const availableIds = new Set(listDistinct(newStops.map((stop) => stop.id)));
  const storedStops = await database
    .select({ id: stops.id })
    .from(stops)
    .where(isAnyOf(stops.id, [...availableIds]));
  for (const { id } of storedStops) availableIds.delete(id);
  const takeId = (id) => (availableIds.delete(id) ? id : randomUUID());
  return inputStops.map((stop, index) => ({ ...stop, id: matches[index]?.id ?? takeId(stop.id) }));
}

async function saveInput(transaction, actor, before, input) {
  const { database, now } = transaction;
  const { organization } = actor;
  const base = before ?? createEmptyManifest(organization.id, { id: input.id ?? randomUUID() });
  const inputStops = await assignStopIds(database, base.stops, input.stops);
  const plan = await loadPlan(database, organization.id, { ...input, stops: inputStops });
  const after = applyPlan(setPlanStatus({ ...base, date: input.date }, input.status), plan, {
    timeZone: organization.timeZone,
    now,
  });

  const [change] = await applyAbsencesToEdits(transaction, actor, [{ before, after }]);
  await assertValidChanges(database, organization, [change]);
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

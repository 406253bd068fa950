import {
  deriveManifestState,
  formatCount,
  formatDate,
  formatDateRange,
  getLocalDate,
  LIMITS,
  listDates,
} from '@ridebell/domain';
import { and, between, eq, gte, or } from 'drizzle-orm';
import { serializeManifestSummary } from '../access/manifestViews.js';
import { isAnyOf } from '../db/conditions.js';
import { lockAndLoadManifests, selectManifestSummaries } from '../db/manifestQueries.js';
import { closures, manifests } from '../db/schema/index.js';
import { runWithOrganizationLock } from '../db/transactions.js';
import { createFieldError, HttpError, requireResource } from '../http/errors.js';
import { createSinglePage } from '../http/pagination.js';
import { commitPlanChanges } from '../manifests/commitChanges.js';
import { IS_UNSTARTED } from '../manifests/manifestConditions.js';
import { markManifestDeleted, setPlanStatus } from '../manifests/manifestPlan.js';
import { cancelManifests } from '../tripEvents/cancelManifests.js';
import { draftConflictingChanges } from './scheduleManifest.js';

/** Lists the closures from today onward. */
export async function listClosures({ database, clock }, organization) {
  const today = getLocalDate(clock.now(), organization.timeZone);
  return createSinglePage(
    await database
      .select()
      .from(closures)
      .where(and(eq(closures.orgId, organization.id), gte(closures.date, today)))
      .orderBy(closures.date),
  );
}

function isClosureBetween(orgId, startDate, endDate) {
  return and(eq(closures.orgId, orgId), between(closures.date, startDate, endDate));
}

async function assertNoManifestsAffected(database, condition, datesText) {
  const manifestCount = await database.$count(manifests, condition);
  if (manifestCount === 0) return;
  const summaries = await selectManifestSummaries(database)
    .where(condition)
    .orderBy(manifests.date, manifests.firstStopAt)
    .limit(LIMITS.pageSize);
  const message = `Closing on ${datesText} cancels ${formatCount(manifestCount, 'trip')}.`;
  throw new HttpError(409, 'confirmation_required', message, {
    manifestCount,
    manifests: summaries.map(serializeManifestSummary),
  });
}

/**
 * Closes the open dates from `date` through `endDate`, and cancels their unstarted manifests, which
 * needs `isConfirmed`. Returns the first new closure, which gets `id`.
 */
export function createClosure(context, actor, { id, date, endDate = date, note }, { isConfirmed }) {
  const orgId = actor.organization.id;
  const datesText = formatDateRange(date, endDate);
  return runWithOrganizationLock(context, orgId, async (transaction) => {
    const { database, now } = transaction;
    if (date < getLocalDate(now, actor.organization.timeZone)) {
      throw createFieldError(
        422,
        'date_in_past',
        'date',
        `${formatDate(date)} has already passed.`,
      );
    }
    const storedClosures = await database
      .select()
      .from(closures)
      .where(isClosureBetween(orgId, date, endDate));
    const retriedClosure = storedClosures.find((closure) => closure.id === id);
    const closedDates = storedClosures.map((closure) => closure.date);
    const openDates = listDates(date, endDate).filter(
      (rangeDate) => !closedDates.includes(rangeDate),
    );
    if (openDates.length === 0) {
      if (retriedClosure) return retriedClosure;
      throw createFieldError(409, 'already_closed', 'date', `${datesText} is already closed.`);
    }

    const isAffected = and(
      eq(manifests.orgId, orgId),
      isAnyOf(manifests.date, openDates),
      IS_UNSTARTED,
    );
    if (!isConfirmed) await assertNoManifestsAffected(database, isAffected, datesText);
    const rows = openDates.map((openDate) => ({ orgId, date: openDate, note }));
    if (!retriedClosure) rows[0].id = id;
    const newClosures = await database.insert(closures).values(rows).returning();
    await cancelManifests(transaction, actor, await lockAndLoadManifests(database, isAffected), {
      note,
      closureIdByDate: Object.fromEntries(newClosures.map((closure) => [closure.date, closure.id])),
    });
    return newClosures[0];
  });
}

function restoreManifest(manifest, now) {
  const followsSchedule = manifest.scheduleId !== null && !manifest.hasEditedStops;
  if (followsSchedule && manifest.stops.length === 0) return markManifestDeleted(manifest, now);
  // A date that its schedule skipped was never published.
  const status = manifest.isPublished || followsSchedule ? 'scheduled' : 'draft';
  const restoredManifest = {
    ...setPlanStatus(manifest, status),
    endedAt: null,
    cancellationNote: null,
    groupStatus: null,
    groupNote: null,
    closureId: null,
  };
  return deriveManifestState(restoredManifest, now);
}

/** Deletes a closure and the later ones through `endDate`. Returns its `date` and all `closureIds`. */
async function deleteClosureRows(database, orgId, closureId, endDate) {
  const isFirstClosure = and(eq(closures.id, closureId), eq(closures.orgId, orgId));
  const [firstClosure] = await database.select().from(closures).where(isFirstClosure);
  const { date } = requireResource(firstClosure, 'closure date');
  const deletedClosures = await database
    .delete(closures)
    .where(or(isFirstClosure, endDate && isClosureBetween(orgId, date, endDate)))
    .returning();
  return { date, closureIds: deletedClosures.map((closure) => closure.id) };
}

/**
 * Removes a closure, and with `endDate` also the later ones through that date. Returns the restored
 * manifests, which are drafts where they now conflict.
 */
export function deleteClosure(context, actor, closureId, { endDate }) {
  const orgId = actor.organization.id;
  return runWithOrganizationLock(context, orgId, async (transaction) => {
    const { database, now } = transaction;
    const { date, closureIds } = await deleteClosureRows(database, orgId, closureId, endDate);
    const cancelledManifests = await lockAndLoadManifests(
      database,
      and(
        eq(manifests.orgId, orgId),
        gte(manifests.date, date),
        isAnyOf(manifests.closureId, closureIds),
      ),
    );
    const edits = cancelledManifests.map((before) => ({
      before,
      after: restoreManifest(before, now),
    }));
    const changes = await draftConflictingChanges(transaction, actor, edits);
    const storedManifests = await commitPlanChanges(transaction, changes);
    return storedManifests.filter((manifest) => !manifest.deletedAt);
  });
}

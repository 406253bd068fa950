import { deriveManifestState, formatCount, formatDate, getLocalDate } from '@ridebell/domain';
import { and, eq, gte } from 'drizzle-orm';
import { serializeManifestSummary } from '../access/manifestViews.js';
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

async function assertNoManifestsAffected(database, condition, date) {
  const summaries = await selectManifestSummaries(database)
    .where(condition)
    .orderBy(manifests.firstStopAt);
  if (summaries.length === 0) return;
  const message = `Closing on ${formatDate(date)} cancels ${formatCount(summaries.length, 'trip')}.`;
  throw new HttpError(409, 'confirmation_required', message, {
    manifests: summaries.map(serializeManifestSummary),
  });
}

/** Adds a closure date and cancels its unstarted manifests, which needs `isConfirmed`. */
export function createClosure(context, actor, { id, date, note }, { isConfirmed }) {
  const orgId = actor.organization.id;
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
    const [existingClosure] = await database
      .select()
      .from(closures)
      .where(and(eq(closures.orgId, orgId), eq(closures.date, date)));
    if (existingClosure) {
      if (existingClosure.id === id) return existingClosure;
      throw createFieldError(
        409,
        'already_closed',
        'date',
        `${formatDate(date)} is already a closure date.`,
      );
    }
    const isAffected = and(eq(manifests.orgId, orgId), eq(manifests.date, date), IS_UNSTARTED);
    if (!isConfirmed) await assertNoManifestsAffected(database, isAffected, date);
    const [closure] = await database.insert(closures).values({ id, orgId, date, note }).returning();
    await cancelManifests(transaction, actor, await lockAndLoadManifests(database, isAffected), {
      note,
      closureId: closure.id,
    });
    return closure;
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

/** Removes a closure and returns the restored manifests, which are drafts where they now conflict. */
export function deleteClosure(context, actor, closureId) {
  const { organization } = actor;
  return runWithOrganizationLock(context, organization.id, async (transaction) => {
    const { database, now } = transaction;
    const [closure] = await database
      .delete(closures)
      .where(and(eq(closures.id, closureId), eq(closures.orgId, organization.id)))
      .returning();
    const { date } = requireResource(closure, 'closure date');
    const cancelledManifests = await lockAndLoadManifests(
      database,
      and(
        eq(manifests.orgId, organization.id),
        gte(manifests.date, date),
        eq(manifests.closureId, closureId),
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

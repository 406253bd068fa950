import { listDistinct, listScheduleDates } from '@ridebell/domain';
import { and, eq, isNotNull, isNull, or } from 'drizzle-orm';
import { iterateBatches } from '../db/batches.js';
import { isAnyOf } from '../db/conditions.js';
import { lockAndLoadManifests } from '../db/manifestQueries.js';
import { closures, manifests } from '../db/schema/index.js';
import { isEffectiveChange, MANIFEST_BATCH_SIZE } from '../manifests/commitChanges.js';
import { IS_UNSTARTED } from '../manifests/manifestConditions.js';
import { markManifestDeleted } from '../manifests/manifestPlan.js';
import {
  applyScheduleToManifest,
  createScheduleManifest,
  draftConflictingChanges,
} from './scheduleManifest.js';
import { isInScheduleRange } from './scheduleRange.js';

// A manifest on a closure date follows its schedule, so that it is current when it is restored.
const FOLLOWS_SCHEDULE = or(IS_UNSTARTED, isNotNull(manifests.closureId));

// Stops edited on their own are kept through a dropped weekday, but not outside the schedule's range.
function isKeptException(manifest, schedule) {
  return manifest.hasEditedStops && isInScheduleRange(manifest.scheduleDate, schedule);
}

async function loadStoredDates(database, condition) {
  const rows = await database
    .select({ date: manifests.scheduleDate })
    .from(manifests)
    .where(and(condition, isNull(manifests.deletedAt)));
  return new Set(rows.map((row) => row.date));
}

async function loadClosureByDate(database, orgId, dates) {
  const rows = await database
    .select()
    .from(closures)
    .where(and(eq(closures.orgId, orgId), isAnyOf(closures.date, dates)));
  return new Map(rows.map((closure) => [closure.date, closure]));
}

function summarizeChanges(changes, draftChanges, closureByDate) {
  const listOpenDates = (selectedChanges) =>
    selectedChanges
      .map(({ after }) => after.scheduleDate)
      .filter((date) => !closureByDate.has(date));
  return {
    createdDates: listOpenDates(changes.filter(({ before }) => !before)),
    updatedDates: listOpenDates(changes.filter(({ before, after }) => before && !after.deletedAt)),
    removedDates: listOpenDates(changes.filter(({ after }) => after.deletedAt)),
    draftDates: listOpenDates(draftChanges),
    // A date that was already saved as a draft does not refuse the save again.
    conflicts: draftChanges
      .filter(({ before }) => before?.status !== 'draft')
      .map(({ after, conflictMessage }) => ({
        date: after.scheduleDate,
        message: conflictMessage,
      })),
  };
}

/**
 * Plans `editedDates`, given the schedule's `servedDates` and the `closureByDate`. Returns the
 * unchecked `edits`, and the `unchangedDates` whose stops were edited on their own.
 */
async function planBatch(
  { database, now },
  { schedule, servedDates, closureByDate, timeZone },
  editedDates,
) {
  const isOnEditedDate = and(
    eq(manifests.scheduleId, schedule.id),
    isAnyOf(manifests.scheduleDate, editedDates),
  );
  // A manifest in progress is not locked, so its driver's events do not wait for this save.
  const lockedManifests = await lockAndLoadManifests(
    database,
    and(isOnEditedDate, FOLLOWS_SCHEDULE),
  );
  const storedDates = await loadStoredDates(database, isOnEditedDate);

  const edits = [];
  const unchangedDates = [];
  for (const date of editedDates) {
    const before = lockedManifests.find((manifest) => manifest.scheduleDate === date) ?? null;
    const isStartedOrCancelled = !before && storedDates.has(date);
    if (isStartedOrCancelled) continue;
    if (before && isKeptException(before, schedule)) {
      unchangedDates.push(date);
    } else if (servedDates.includes(date)) {
      const manifest =
        before ?? createScheduleManifest(schedule, date, closureByDate.get(date), now);
      edits.push({ before, ...applyScheduleToManifest(schedule, manifest, { timeZone, now }) });
    } else if (before) {
      edits.push({ before, after: markManifestDeleted(before, now) });
    }
  }
  return { edits, unchangedDates };
}

/**
 * Calculates, without storing them, the changes that make the manifests on `dates` match
 * `schedule`. Returns them with the `result` that the API reports.
 */
export async function planScheduleDates(transaction, actor, schedule, dates) {
  const editedDates = listDistinct(dates).sort();
  const servedDates = listScheduleDates(schedule).filter((date) => editedDates.includes(date));
  const closureByDate = await loadClosureByDate(transaction.database, schedule.orgId, editedDates);
  const calendar = { schedule, servedDates, closureByDate, timeZone: actor.organization.timeZone };

  const batchPlans = [];
  for await (const batch of iterateBatches(editedDates, MANIFEST_BATCH_SIZE)) {
    batchPlans.push(await planBatch(transaction, calendar, batch));
  }
  const edits = batchPlans.flatMap((plan) => plan.edits);
  const checkedChanges = await draftConflictingChanges(transaction, actor, edits);
  const changes = checkedChanges.filter(isEffectiveChange);
  const draftChanges = checkedChanges.filter((change) => change.conflictMessage);

  return {
    changes,
    result: {
      dates: servedDates.filter((date) => !closureByDate.has(date)),
      closedDates: servedDates.filter((date) => closureByDate.has(date)),
      unchangedDates: batchPlans.flatMap((plan) => plan.unchangedDates),
      ...summarizeChanges(changes, draftChanges, closureByDate),
    },
  };
}

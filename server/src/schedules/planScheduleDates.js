import { listScheduleDates } from '@ridebell/domain';
import { and, eq, isNotNull, isNull, or } from 'drizzle-orm';
import { lockAndLoadManifests } from '../db/manifestQueries.js';
import { isAnyOf } from '../db/queryHelpers.js';
import { closures, manifests } from '../db/schema/index.js';
import { isEffectiveChange } from '../manifests/commitChanges.js';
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
 * Calculates, without storing them, the changes that make the manifests on `editedDates` match
 * `schedule`. Returns them with the `result` that the API reports.
 */
export async function planScheduleDates(transaction, actor, schedule, editedDates) {
  const { database, now } = transaction;
  const isOnEditedDate = and(
    eq(manifests.scheduleId, schedule.id),
    isAnyOf(manifests.scheduleDate, editedDates),
  );
  // A manifest in progress is not locked, so its driver's events do not wait for this save.
  const followingManifests = await lockAndLoadManifests(
    database,
    and(isOnEditedDate, FOLLOWS_SCHEDULE),
  );
  const storedDates = await loadStoredDates(database, isOnEditedDate);
  const closureByDate = await loadClosureByDate(database, schedule.orgId, editedDates);

  const exceptions = followingManifests.filter((manifest) => isKeptException(manifest, schedule));
  const editableManifests = followingManifests.filter((manifest) => !exceptions.includes(manifest));
  const editableManifestByDate = new Map(
    editableManifests.map((manifest) => [manifest.scheduleDate, manifest]),
  );
  const dates = listScheduleDates(schedule).filter((date) => editedDates.includes(date));

  const options = { timeZone: actor.organization.timeZone, now };
  const edits = dates
    .filter((date) => editableManifestByDate.has(date) || !storedDates.has(date))
    .map((date) => {
      const before = editableManifestByDate.get(date) ?? null;
      const manifest =
        before ?? createScheduleManifest(schedule, date, closureByDate.get(date), now);
      return { before, ...applyScheduleToManifest(schedule, manifest, options) };
    });
  const removals = editableManifests
    .filter((manifest) => !dates.includes(manifest.scheduleDate))
    .map((before) => ({ before, after: markManifestDeleted(before, now) }));
  const checkedChanges = await draftConflictingChanges(transaction, actor, [...edits, ...removals]);
  const changes = checkedChanges.filter(isEffectiveChange);
  const draftChanges = checkedChanges.filter((change) => change.conflictMessage);

  return {
    changes,
    result: {
      dates: dates.filter((date) => !closureByDate.has(date)),
      closedDates: dates.filter((date) => closureByDate.has(date)),
      unchangedDates: exceptions.map((manifest) => manifest.scheduleDate),
      ...summarizeChanges(changes, draftChanges, closureByDate),
    },
  };
}

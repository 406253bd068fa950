import { isUnstartedManifest, listScheduleDates } from '@ridebell/domain';
import { and, eq, gte } from 'drizzle-orm';
import { lockAndLoadManifests } from '../db/manifestQueries.js';
import { closures, manifests } from '../db/schema/index.js';
import { isEffectiveChange } from '../manifests/commitChanges.js';
import { markManifestDeleted } from '../manifests/manifestPlan.js';
import { createScheduleDateChange, draftConflictingChanges } from './scheduleManifest.js';

// A manifest that a closure cancelled follows its schedule, so that it is current when restored.
function followsSchedule(manifest) {
  return isUnstartedManifest(manifest) || manifest.closureId !== null;
}

// Stops edited on their own are kept through a dropped weekday, but not past the schedule's end.
function isKeptException(manifest, schedule) {
  const { hasEditedStops, scheduleDate } = manifest;
  return (
    hasEditedStops &&
    scheduleDate <= schedule.endDate &&
    !schedule.excludedDates.includes(scheduleDate)
  );
}

async function loadClosureDates(database, orgId, fromDate) {
  const rows = await database
    .select({ date: closures.date })
    .from(closures)
    .where(and(eq(closures.orgId, orgId), gte(closures.date, fromDate)));
  return new Set(rows.map((row) => row.date));
}

function listScheduleDatesOf(changes) {
  return changes.map((change) => change.after.scheduleDate);
}

/**
 * Calculates, without storing them, the changes that make the manifests from `fromDate` onward
 * match `schedule`. Returns them with the `result` that the API reports.
 */
export async function planScheduleDates(transaction, actor, schedule, fromDate) {
  const { database, now } = transaction;
  const storedManifests = await lockAndLoadManifests(
    database,
    and(eq(manifests.scheduleId, schedule.id), gte(manifests.scheduleDate, fromDate)),
  );
  const manifestByDate = new Map(
    storedManifests.map((manifest) => [manifest.scheduleDate, manifest]),
  );
  const followingManifests = storedManifests.filter(followsSchedule);
  const keptExceptions = followingManifests.filter((manifest) =>
    isKeptException(manifest, schedule),
  );
  const editableManifests = new Set(
    followingManifests.filter((manifest) => !isKeptException(manifest, schedule)),
  );
  const closureDates = await loadClosureDates(database, schedule.orgId, fromDate);
  const dates = listScheduleDates(schedule).filter((date) => date >= fromDate);

  const edits = dates
    .filter((date) =>
      manifestByDate.has(date)
        ? editableManifests.has(manifestByDate.get(date))
        : !closureDates.has(date),
    )
    .map((date) =>
      createScheduleDateChange(schedule, date, manifestByDate.get(date) ?? null, {
        timeZone: actor.organization.timeZone,
        now,
      }),
    );
  const checkedEdits = await draftConflictingChanges(transaction, actor, edits);
  const effectiveEdits = checkedEdits.filter(isEffectiveChange);
  const draftEdits = checkedEdits.filter((change) => change.conflictMessage);
  const removals = [...editableManifests]
    .filter((manifest) => !dates.includes(manifest.scheduleDate))
    .map((before) => ({ before, after: markManifestDeleted(before, now) }));

  return {
    changes: [...effectiveEdits, ...removals],
    result: {
      dates: dates.filter((date) => !closureDates.has(date)),
      closedDates: dates.filter((date) => closureDates.has(date)),
      createdDates: listScheduleDatesOf(effectiveEdits.filter((change) => !change.before)),
      updatedDates: listScheduleDatesOf(effectiveEdits.filter((change) => change.before)),
      removedDates: listScheduleDatesOf(removals),
      unchangedDates: keptExceptions.map((manifest) => manifest.scheduleDate),
      draftDates: listScheduleDatesOf(draftEdits),
      // A date that was already saved as a draft does not refuse the save again.
      conflicts: draftEdits
        .filter((change) => change.before?.status !== 'draft')
        .map((change) => ({ date: change.after.scheduleDate, message: change.conflictMessage })),
    },
  };
}

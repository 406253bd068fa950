import { indexById, listDistinct } from '@ridebell/domain';
import { isAnyOf } from '../db/conditions.js';
import { schedules } from '../db/schema/index.js';
import { commitPlanChanges } from './commitChanges.js';
import { haveSamePlannedStops } from './manifestPlan.js';

function markExceptions({ before, after }, schedule) {
  const isSubstitute = (field, wasSubstitute) =>
    after[field] === before[field] ? wasSubstitute : after[field] !== schedule[field];
  return {
    ...after,
    hasEditedStops: before.hasEditedStops || !haveSamePlannedStops(before, after),
    hasSubstituteDriver: isSubstitute('driverId', before.hasSubstituteDriver),
    hasSubstituteVehicle: isSubstitute('vehicleId', before.hasSubstituteVehicle),
  };
}

/** Commits edits of single manifests, and marks what a later edit of their schedule must keep. */
export async function commitSingleDateEdits(transaction, changes) {
  const scheduleIds = listDistinct(changes.map((change) => change.after.scheduleId));
  if (scheduleIds.length === 0) return commitPlanChanges(transaction, changes);
  const scheduleById = indexById(
    await transaction.database
      .select({ id: schedules.id, driverId: schedules.driverId, vehicleId: schedules.vehicleId })
      .from(schedules)
      .where(isAnyOf(schedules.id, scheduleIds)),
  );
  const markedChanges = changes.map((change) => {
    const schedule = scheduleById.get(change.after.scheduleId);
    return schedule ? { ...change, after: markExceptions(change, schedule) } : change;
  });
  return commitPlanChanges(transaction, markedChanges);
}

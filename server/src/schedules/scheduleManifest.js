import { expandScheduleDate, formatLocalTime } from '@ridebell/domain';
import { applyAbsencesToEdits } from '../manifests/absenceCancellations.js';
import { checkManifests } from '../manifests/checkManifests.js';
import { applyPlan, createEmptyManifest, setPlanStatus } from '../manifests/manifestPlan.js';

/**
 * Returns the change that gives `date` the schedule's plan. `before` is that date's manifest, or
 * null. The manifest keeps its substitutes and its cancelled stops.
 */
export function createScheduleDateChange(schedule, date, before, { timeZone, now }) {
  const manifest =
    before ??
    createEmptyManifest(schedule.orgId, { scheduleId: schedule.id, scheduleDate: date, date });
  const stopIdByScheduleStopId = new Map(
    manifest.stops.map((stop) => [stop.scheduleStopId, stop.id]),
  );
  const { stops, skippedLocalTime } = expandScheduleDate(schedule, date, timeZone);
  const plan = {
    ...schedule,
    driver: manifest.hasSubstituteDriver ? manifest.driver : schedule.driver,
    vehicle: manifest.hasSubstituteVehicle ? manifest.vehicle : schedule.vehicle,
    stops: stops.map((stop) => ({
      ...stop,
      id: stopIdByScheduleStopId.get(stop.id),
      scheduleStopId: stop.id,
    })),
  };
  const after = applyPlan(manifest, plan, { timeZone, now });
  return {
    before,
    after: after.closureId ? after : setPlanStatus(after, 'scheduled'),
    skippedLocalTime,
  };
}

function getConflictMessage({ skippedLocalTime }, errors, { timeFormat }) {
  if (!skippedLocalTime) return errors[0]?.message;
  return `The clocks change on this date and skip ${formatLocalTime(skippedLocalTime, timeFormat)}.`;
}

/** Applies absences, and turns each scheduled manifest that breaks a rule into a draft with a `conflictMessage`. */
export async function draftConflictingChanges(transaction, actor, edits) {
  const { organization } = actor;
  const changes = await applyAbsencesToEdits(transaction, actor, edits);
  const scheduledChanges = changes.filter((change) => change.after.status === 'scheduled');
  const errorLists = await checkManifests(
    transaction.database,
    organization,
    scheduledChanges.map((change) => change.after),
  );
  const errorsByChange = new Map(
    scheduledChanges.map((change, index) => [change, errorLists[index]]),
  );
  return changes.map((change) => {
    const errors = errorsByChange.get(change);
    const conflictMessage = errors && getConflictMessage(change, errors, organization);
    return conflictMessage
      ? { ...change, after: setPlanStatus(change.after, 'draft'), conflictMessage }
      : change;
  });
}

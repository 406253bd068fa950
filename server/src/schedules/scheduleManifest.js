import { expandScheduleDate, formatLocalTime } from '@ridebell/domain';
import { applyAbsencesToEdits } from '../manifests/absenceCancellations.js';
import { checkManifests } from '../manifests/checkManifests.js';
import { applyPlan, createEmptyManifest, setPlanStatus } from '../manifests/manifestPlan.js';

/**
 * Returns a schedule's manifest for `date`, without a plan. With a `closure` it is unpublished and
 * cancelled: no list shows it, and it holds the date's plan in case the closure is removed.
 */
export function createScheduleManifest(schedule, date, closure, now) {
  return createEmptyManifest(schedule.orgId, {
    date,
    scheduleId: schedule.id,
    scheduleDate: date,
    ...(closure && { status: 'cancelled', endedAt: now, closureId: closure.id }),
  });
}

/**
 * Gives a manifest its schedule's plan, and keeps its substitutes and its cancelled stops. Returns
 * it as `after`, with the `skippedLocalTime` of `expandScheduleDate`.
 */
export function applyScheduleToManifest(schedule, manifest, { timeZone, now }) {
  const stopIdByScheduleStopId = new Map(
    manifest.stops.map((stop) => [stop.scheduleStopId, stop.id]),
  );
  const { stops, skippedLocalTime } = expandScheduleDate(schedule, manifest.scheduleDate, timeZone);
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
  return { after: after.closureId ? after : setPlanStatus(after, 'scheduled'), skippedLocalTime };
}

function getConflictMessage({ skippedLocalTime }, errors, { timeFormat }) {
  if (!skippedLocalTime) return errors[0]?.message;
  return `The clocks change on this date and skip ${formatLocalTime(skippedLocalTime, timeFormat)}.`;
}

/** Applies absences, and turns each scheduled manifest that breaks a rule into a draft with a `conflictMessage`. */
export async function draftConflictingChanges(transaction, actor, edits) {
  const { organization } = actor;
  const changes = await applyAbsencesToEdits(transaction, actor, edits);
  const editedManifests = changes.map((change) => change.after);
  const errorLists = await checkManifests(transaction.database, organization, editedManifests);
  return changes.map((change, index) => {
    const conflictMessage =
      change.after.status === 'scheduled' &&
      getConflictMessage(change, errorLists[index], organization);
    return conflictMessage
      ? { ...change, after: setPlanStatus(change.after, 'draft'), conflictMessage }
      : change;
  });
}

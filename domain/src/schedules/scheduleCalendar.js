import { addDays, LIMITS, sortBy } from '../common/index.js';
import { listScheduleDates } from './expandSchedule.js';

export const SCHEDULE_END_NOTICE_DAYS = 14;

/** Returns 'ended', 'ending', 'upcoming' or 'active'. */
export function getScheduleState({ startDate, endDate }, today) {
  if (endDate < today) return 'ended';
  if (endDate <= addDays(today, SCHEDULE_END_NOTICE_DAYS)) return 'ending';
  return startDate > today ? 'upcoming' : 'active';
}

export function getFirstEditableDate({ startDate }, today) {
  return startDate > today ? startDate : today;
}

/** Returns the `{ minDate, maxDate }` to which a schedule can be extended, or null. */
export function getExtensionRange(schedule, today) {
  const minDate = schedule.endDate < today ? today : addDays(schedule.endDate, 1);
  const maxDate = addDays(getFirstEditableDate(schedule, today), LIMITS.scheduleDays);
  return minDate <= maxDate ? { minDate, maxDate } : null;
}

/** Returns the `{ minDate, maxDate }` on which a schedule can end early, or null. */
export function getEarlyEndRange(schedule, today) {
  const minDate = getFirstEditableDate(schedule, today);
  const maxDate = addDays(schedule.endDate, -1);
  return minDate <= maxDate ? { minDate, maxDate } : null;
}

function findManifestException(manifest) {
  if (manifest.closureId) return 'closed';
  if (manifest.status === 'cancelled' || manifest.status === 'draft') return manifest.status;
  if (manifest.hasEditedStops) return 'edited';
  return manifest.hasSubstituteDriver || manifest.hasSubstituteVehicle ? 'substitute' : null;
}

/**
 * Lists a schedule's dates in order, as `{ id, date, exception, manifest?, note? }`. `exception` is
 * 'closed', 'excluded', 'cancelled', 'draft', 'edited', 'substitute' or null. A date that the
 * schedule skips has no `manifest`.
 */
export function listScheduleCalendar(schedule, manifests, closures) {
  const entries = manifests.map((manifest) => ({
    id: manifest.id,
    date: manifest.date,
    exception: findManifestException(manifest),
    manifest,
    note: manifest.cancellationNote,
  }));
  const servedDates = new Set(manifests.map((manifest) => manifest.scheduleDate));
  for (const date of listScheduleDates({ ...schedule, excludedDates: [] })) {
    if (servedDates.has(date)) continue;
    const closure = closures.find((candidate) => candidate.date === date);
    if (schedule.excludedDates.includes(date)) {
      entries.push({ id: date, date, exception: 'excluded' });
    } else if (closure) entries.push({ id: date, date, exception: 'closed', note: closure.note });
  }
  return sortBy(entries, (entry) => entry.date);
}

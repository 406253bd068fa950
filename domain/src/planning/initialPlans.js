import { addDays, addMinutes, getLocalDate, LIMITS } from '../common/index.js';
import { createReturnStops, duplicateStops } from './copyStops.js';
import { createPlan, createTemplateStops } from './plans.js';

const DEFAULT_WEEKDAYS = [1, 2, 3, 4, 5];
const DEFAULT_SCHEDULE_DAYS = 90;
const DEFAULT_LAYOVER_MINUTES = 60;

function copyPlan({ name, kind, driver, vehicle, passengerCount, riders }, fields) {
  return createPlan({ name, kind, driver, vehicle, passengerCount, riders, ...fields });
}

function getLaterDate(firstDate, secondDate) {
  return firstDate > secondDate ? firstDate : secondDate;
}

/** Returns the fields that make a plan on `date` repeat. */
export function createDefaultRepetition(date) {
  return {
    weekdays: DEFAULT_WEEKDAYS,
    endDate: addDays(date, DEFAULT_SCHEDULE_DAYS),
    excludedDates: [],
  };
}

export function createManifestPlan(manifest) {
  return copyPlan(manifest, { date: manifest.date, stops: manifest.stops });
}

/** Returns the plan that edits `schedule` from `effectiveDate` onward. */
export function createSchedulePlan(schedule, { effectiveDate, timeZone }) {
  const { weekdays, startDate, endDate, excludedDates } = schedule;
  const date = getLaterDate(effectiveDate, startDate);
  return copyPlan(schedule, {
    date,
    storedStartDate: startDate,
    weekdays,
    endDate,
    excludedDates,
    stops: createTemplateStops(schedule.stops, { date, weekdays }, timeZone),
  });
}

/** Returns a copy of `manifest` on its next date, or on `today` if that is later. */
export function createDuplicatePlan(manifest, { today, timeZone, createId }) {
  const date = getLaterDate(addDays(manifest.date, 1), today);
  return copyPlan(manifest, {
    date,
    stops: duplicateStops(manifest.stops, { date, timeZone, createId }),
  });
}

function formatReturnName(name) {
  if (name.endsWith(' AM')) return name.replace(/AM$/, 'PM');
  const returnName = `${name} return`;
  return returnName.length <= LIMITS.nameLength ? returnName : name;
}

/** Returns the reverse of `manifest`, leaving an hour after its last stop. */
export function createReturnPlan(manifest, { timeZone, createId }) {
  const name = manifest.name && formatReturnName(manifest.name);
  if (manifest.stops.length === 0) return copyPlan(manifest, { name, date: manifest.date });
  const leaveAt = addMinutes(manifest.stops.at(-1).scheduledAt, DEFAULT_LAYOVER_MINUTES);
  return copyPlan(manifest, {
    name,
    date: getLocalDate(leaveAt, timeZone),
    stops: createReturnStops(manifest.stops, { leaveAt, createId }),
  });
}

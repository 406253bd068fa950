import { randomUUID } from 'node:crypto';
import {
  addDays,
  listManifestErrors,
  listScheduleDates,
  matchStops,
  sortScheduleStops,
} from '@ridebell/domain';
import { createFieldError } from '../http/errors.js';
import { createRuleError } from '../manifests/checkManifests.js';
import { loadPlan } from '../manifests/planRecords.js';
import { applyScheduleToManifest, createScheduleManifest } from './scheduleManifest.js';

/** Refuses a template that is invalid on one of its weekdays. UTC keeps DST out of this check. */
export function assertValidTemplate(schedule, organization, now) {
  const { startDate } = schedule;
  const firstWeek = { ...schedule, endDate: addDays(startDate, 6), excludedDates: [] };
  const firstWeekDates = listScheduleDates(firstWeek);
  for (const date of firstWeekDates.length > 0 ? firstWeekDates : [startDate]) {
    const manifest = createScheduleManifest(schedule, date);
    const { after } = applyScheduleToManifest(schedule, manifest, { timeZone: 'UTC', now });
    const errors = listManifestErrors(after, { organization });
    if (errors.length > 0) throw createRuleError(errors);
  }
}

/** Returns the version that follows `previousSchedule`, or throws if `input` is not a valid template. */
export async function buildSchedule({ database, now }, organization, previousSchedule, input) {
  const { conflictPolicy, effectiveDate, ...fields } = input;
  const matches = matchStops(previousSchedule.stops, fields.stops);
  const stops = sortScheduleStops(
    fields.stops.map((stop, index) => ({ ...stop, id: matches[index]?.id ?? randomUUID() })),
  );
  const schedule = {
    ...(await loadPlan(database, organization.id, { ...fields, stops })),
    id: previousSchedule.id,
    orgId: organization.id,
    version: previousSchedule.version + 1,
  };
  assertValidTemplate(schedule, organization, now);
  if (listScheduleDates(schedule).length === 0) {
    const message = 'No date in this range falls on the chosen weekdays.';
    throw createFieldError(422, 'no_dates', 'endDate', message);
  }
  return schedule;
}

import { randomUUID } from 'node:crypto';
import {
  addDays,
  formatCount,
  formatDate,
  getDaysBetween,
  getLocalDate,
  LIMITS,
  listManifestErrors,
  listScheduleDates,
  matchStops,
  sortScheduleStops,
} from '@ridebell/domain';
import { eq } from 'drizzle-orm';
import { schedules } from '../db/schema/index.js';
import { runWithOrganizationLock } from '../db/transactions.js';
import {
  assertCurrentVersion,
  createFieldError,
  createIdConflictError,
  HttpError,
} from '../http/errors.js';
import { createRuleError } from '../manifests/checkManifests.js';
import { commitPlanChanges } from '../manifests/commitChanges.js';
import { loadPlan } from '../manifests/planRecords.js';
import { planScheduleDates } from './planScheduleDates.js';
import { createScheduleDateChange } from './scheduleManifest.js';
import { loadSchedule, storeSchedule } from './scheduleQueries.js';

/** Refuses a template that is invalid on one of its weekdays. UTC keeps DST out of this check. */
function assertValidTemplate(schedule, organization, now) {
  const { startDate } = schedule;
  const firstWeekDates = listScheduleDates({
    ...schedule,
    endDate: addDays(startDate, 6),
    excludedDates: [],
  });
  for (const date of firstWeekDates.length > 0 ? firstWeekDates : [startDate]) {
    const { after } = createScheduleDateChange(schedule, date, null, { timeZone: 'UTC', now });
    const errors = listManifestErrors(after, { organization });
    if (errors.length > 0) throw createRuleError(errors);
  }
}

function createConflictError(conflicts) {
  const [{ date, message }] = conflicts;
  const summary = `${formatCount(conflicts.length, 'date has', 'dates have')} a conflict. ${formatDate(date)}: ${message}`;
  return new HttpError(409, 'schedule_conflict', summary, { conflicts });
}

async function applySchedule(transaction, actor, schedule, { fromDate, conflictPolicy, isDryRun }) {
  const { changes, result } = await planScheduleDates(transaction, actor, schedule, fromDate);
  if (!isDryRun) {
    if (result.conflicts.length > 0 && conflictPolicy !== 'draft')
      throw createConflictError(result.conflicts);
    await storeSchedule(transaction.database, schedule);
    await commitPlanChanges(transaction, changes);
  }
  return { ...schedule, ...result };
}

async function buildSchedule({ database, now }, { organization }, previousSchedule, input) {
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
    throw createFieldError(
      422,
      'no_dates',
      'endDate',
      'No date in this range falls on the chosen weekdays.',
    );
  }
  return schedule;
}

export function createSchedule(context, actor, input, { isDryRun }) {
  return runWithOrganizationLock(context, actor.organization.id, async (transaction) => {
    const { database } = transaction;
    const id = input.id ?? randomUUID();
    const [existingSchedule] = await database
      .select({ orgId: schedules.orgId })
      .from(schedules)
      .where(eq(schedules.id, id));
    if (existingSchedule) {
      if (existingSchedule.orgId !== actor.organization.id) throw createIdConflictError();
      return loadSchedule(database, id);
    }
    const schedule = await buildSchedule(transaction, actor, { id, version: 0, stops: [] }, input);
    return applySchedule(transaction, actor, schedule, {
      fromDate: schedule.startDate,
      conflictPolicy: input.conflictPolicy,
      isDryRun,
    });
  });
}

function editSchedule(context, { organization }, scheduleId, operation) {
  return runWithOrganizationLock(context, organization.id, async (transaction) => {
    const previousSchedule = await loadSchedule(transaction.database, scheduleId);
    return operation(
      transaction,
      previousSchedule,
      getLocalDate(transaction.now, organization.timeZone),
    );
  });
}

/** Applies an edit from `input.effectiveDate`, or from today, onward. */
export function updateSchedule(context, actor, scheduleId, input, { isDryRun }) {
  return editSchedule(context, actor, scheduleId, async (transaction, previousSchedule, today) => {
    assertCurrentVersion(previousSchedule, input.version, 'schedule');
    const schedule = await buildSchedule(transaction, actor, previousSchedule, input);
    // An edit that also extends the schedule leaves no gap before its effective date.
    const firstAddedDate = [addDays(previousSchedule.endDate, 1), today].sort().at(-1);
    const [fromDate] = [input.effectiveDate ?? today, firstAddedDate].sort();
    return applySchedule(transaction, actor, schedule, {
      fromDate,
      conflictPolicy: input.conflictPolicy,
      isDryRun,
    });
  });
}

// A running schedule can be extended year after year: its start moves up, and past manifests stay.
function getStartDateForEndDate({ startDate }, endDate, today) {
  if (endDate < startDate) {
    throw createFieldError(
      422,
      'end_before_start',
      'endDate',
      `This schedule starts on ${formatDate(startDate)}. Delete it instead.`,
    );
  }
  if (getDaysBetween(startDate, endDate) <= LIMITS.scheduleDays) return startDate;
  const earliestStartDate = addDays(endDate, -LIMITS.scheduleDays);
  if (earliestStartDate > today) {
    throw createFieldError(
      422,
      'range_too_long',
      'endDate',
      `A schedule can be planned at most ${LIMITS.scheduleDays} days ahead.`,
    );
  }
  return earliestStartDate;
}

/** Extends or shortens a schedule, and leaves the dates that it keeps untouched. */
export function setScheduleEndDate(context, actor, scheduleId, input, { isDryRun }) {
  const { endDate, excludedDates, conflictPolicy } = input;
  return editSchedule(context, actor, scheduleId, (transaction, previousSchedule, today) => {
    assertCurrentVersion(previousSchedule, input.version, 'schedule');
    const schedule = {
      ...previousSchedule,
      startDate: getStartDateForEndDate(previousSchedule, endDate, today),
      endDate,
      excludedDates: [...previousSchedule.excludedDates, ...excludedDates],
      version: previousSchedule.version + 1,
    };
    const isExtension = endDate > previousSchedule.endDate;
    if (isExtension) assertValidTemplate(schedule, actor.organization, transaction.now);
    const fromDate = isExtension
      ? [addDays(previousSchedule.endDate, 1), today].sort().at(-1)
      : addDays(endDate, 1);
    return applySchedule(transaction, actor, schedule, { fromDate, conflictPolicy, isDryRun });
  });
}

/** Removes the schedule and its unstarted manifests from today onward. */
export async function deleteSchedule(context, actor, scheduleId) {
  await editSchedule(context, actor, scheduleId, (transaction, schedule, today) => {
    const deletedSchedule = {
      ...schedule,
      endDate: addDays(today, -1),
      deletedAt: transaction.now,
    };
    return applySchedule(transaction, actor, deletedSchedule, { fromDate: today });
  });
}

import { randomUUID } from 'node:crypto';
import {
  addDays,
  formatCount,
  formatDate,
  getLocalDate,
  listDates,
  listDistinct,
} from '@ridebell/domain';
import { eq } from 'drizzle-orm';
import { schedules } from '../db/schema/index.js';
import { runWithOrganizationLock } from '../db/transactions.js';
import { assertCurrentVersion, createIdConflictError, HttpError } from '../http/errors.js';
import { commitPlanChanges } from '../manifests/commitChanges.js';
import { planScheduleDates } from './planScheduleDates.js';
import { loadSchedule, storeSchedule } from './scheduleQueries.js';
import { getStartDateForEndDate, listRangeChangeDates } from './scheduleRange.js';
import { assertValidTemplate, buildSchedule } from './scheduleTemplate.js';

function createConflictError(conflicts) {
  const [{ date, message }] = conflicts;
  const summary = `${formatCount(conflicts.length, 'date has', 'dates have')} a conflict. ${formatDate(date)}: ${message}`;
  return new HttpError(409, 'schedule_conflict', summary, { conflicts });
}

/** Stores `schedule`, and makes its manifests on `dates` match it. */
async function applySchedule(transaction, actor, schedule, { dates, conflictPolicy, isDryRun }) {
  const { changes, result } = await planScheduleDates(transaction, actor, schedule, dates);
  if (isDryRun) return { ...schedule, ...result };
  if (result.conflicts.length > 0 && conflictPolicy !== 'draft') {
    throw createConflictError(result.conflicts);
  }
  await storeSchedule(transaction.database, schedule);
  await commitPlanChanges(transaction, changes);
  return { ...schedule, ...result };
}

async function findStoredSchedule(database, orgId, scheduleId) {
  const [row] = await database
    .select({ orgId: schedules.orgId })
    .from(schedules)
    .where(eq(schedules.id, scheduleId));
  if (!row) return null;
  if (row.orgId !== orgId) throw createIdConflictError();
  return loadSchedule(database, scheduleId);
}

/** A retry with the same `input.id` returns the stored schedule and changes nothing. */
export function createSchedule(context, actor, input, { isDryRun }) {
  const { organization } = actor;
  const { id = randomUUID(), conflictPolicy } = input;
  return runWithOrganizationLock(context, organization.id, async (transaction) => {
    const storedSchedule = await findStoredSchedule(transaction.database, organization.id, id);
    const schedule =
      storedSchedule ??
      (await buildSchedule(transaction, organization, { id, version: 0, stops: [] }, input));
    return applySchedule(transaction, actor, schedule, {
      dates: listDates(schedule.startDate, schedule.endDate),
      conflictPolicy,
      isDryRun: isDryRun || storedSchedule !== null,
    });
  });
}

function editSchedule(context, { organization }, scheduleId, operation) {
  return runWithOrganizationLock(context, organization.id, async (transaction) => {
    const previousSchedule = await loadSchedule(transaction.database, scheduleId);
    const today = getLocalDate(transaction.now, organization.timeZone);
    return operation(transaction, previousSchedule, today);
  });
}

/** Applies an edit from `input.effectiveDate`, or from today, onward. */
export function updateSchedule(context, actor, scheduleId, input, { isDryRun }) {
  const { version, effectiveDate, conflictPolicy } = input;
  return editSchedule(context, actor, scheduleId, async (transaction, previousSchedule, today) => {
    assertCurrentVersion(previousSchedule, version, 'schedule');
    const schedule = await buildSchedule(transaction, actor.organization, previousSchedule, input);
    const dates = [
      ...listDates(effectiveDate ?? today, schedule.endDate),
      ...listRangeChangeDates(previousSchedule, schedule, today),
    ];
    return applySchedule(transaction, actor, schedule, { dates, conflictPolicy, isDryRun });
  });
}

/** Extends or shortens a schedule, and leaves the dates that it keeps untouched. */
export function setScheduleEndDate(context, actor, scheduleId, input, { isDryRun }) {
  const { version, endDate, excludedDates, conflictPolicy } = input;
  return editSchedule(context, actor, scheduleId, (transaction, previousSchedule, today) => {
    assertCurrentVersion(previousSchedule, version, 'schedule');
    const schedule = {
      ...previousSchedule,
      startDate: getStartDateForEndDate(previousSchedule, endDate, today),
      endDate,
      excludedDates: listDistinct([...previousSchedule.excludedDates, ...excludedDates]),
      version: version + 1,
    };
    if (endDate > previousSchedule.endDate) {
      assertValidTemplate(schedule, actor.organization, transaction.now);
    }
    const dates = listRangeChangeDates(previousSchedule, schedule, today);
    return applySchedule(transaction, actor, schedule, { dates, conflictPolicy, isDryRun });
  });
}

/** Removes the schedule and its unstarted manifests from today onward. */
export async function deleteSchedule(context, actor, scheduleId) {
  await editSchedule(context, actor, scheduleId, (transaction, previousSchedule, today) => {
    const schedule = {
      ...previousSchedule,
      endDate: addDays(today, -1),
      deletedAt: transaction.now,
    };
    const dates = listRangeChangeDates(previousSchedule, schedule, today);
    return applySchedule(transaction, actor, schedule, { dates });
  });
}

import { addDays, formatDate, getDaysBetween, LIMITS, listDates } from '@ridebell/domain';
import { createFieldError } from '../http/errors.js';

/** A schedule's range runs from its start date through its end date, without its excluded dates. */
export function isInScheduleRange(date, { startDate, endDate, excludedDates }) {
  return startDate <= date && date <= endDate && !excludedDates.includes(date);
}

/** Lists the dates, from `today` onward, that an edit adds, excludes or cuts from the end. */
export function listRangeChangeDates(previousSchedule, schedule, today) {
  const addedDates = listDates(schedule.startDate, schedule.endDate).filter(
    (date) => !isInScheduleRange(date, previousSchedule),
  );
  const removedDates = [
    ...listDates(addDays(schedule.endDate, 1), previousSchedule.endDate),
    ...schedule.excludedDates,
  ];
  return [...addedDates, ...removedDates].filter((date) => date >= today);
}

// A running schedule can be extended year after year: its start moves up, and past manifests stay.
export function getStartDateForEndDate({ startDate }, endDate, today) {
  if (endDate < startDate) {
    const message = `This schedule starts on ${formatDate(startDate)}. Delete it instead.`;
    throw createFieldError(422, 'end_before_start', 'endDate', message);
  }
  if (getDaysBetween(startDate, endDate) <= LIMITS.scheduleDays) return startDate;
  const earliestStartDate = addDays(endDate, -LIMITS.scheduleDays);
  if (earliestStartDate > today) {
    const message = `A schedule can be planned at most ${LIMITS.scheduleDays} days ahead.`;
    throw createFieldError(422, 'range_too_long', 'endDate', message);
  }
  return earliestStartDate;
}

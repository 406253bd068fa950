import { createDateRangeSchema, getWeekday, listDates } from '../common/index.js';
import { getPlanStartDate } from './plans.js';

const dateRangeSchema = createDateRangeSchema({});

/** Lists a repeating plan's dates from its `date` onward. It does not consider closure dates. */
export function listPlanDates({ date: firstDate, endDate, weekdays, excludedDates }) {
  return listDates(firstDate, endDate).filter(
    (date) => weekdays.includes(getWeekday(date)) && !excludedDates.includes(date),
  );
}

function createRepetitionError(code, message) {
  return { code, message, field: 'weekdays' };
}

/** Returns what is wrong with a repeating plan's weekdays and dates, or null. */
export function findRepetitionError(plan) {
  if (plan.weekdays.length === 0) {
    return createRepetitionError('no_weekdays', 'Choose at least one weekday');
  }
  const range = { startDate: getPlanStartDate(plan), endDate: plan.endDate };
  const { error } = dateRangeSchema.safeParse(range);
  if (error) return createRepetitionError('invalid_range', error.issues[0].message);
  if (listPlanDates(plan).length === 0) {
    return createRepetitionError('no_dates', 'No date is left on the chosen weekdays');
  }
  return null;
}

import { addDays } from '../common/index.js';

/**
 * Groups `closures`, which are in date order, into periods of consecutive dates with the same note.
 * A period is `{ id, startDate, endDate, note, closures }`, with the `id` of its first closure.
 */
export function groupClosurePeriods(closures) {
  const periods = [];
  for (const closure of closures) {
    const { id, date, note } = closure;
    const period = periods.at(-1);
    if (period?.endDate === addDays(date, -1) && period.note === note) {
      period.endDate = date;
      period.closures.push(closure);
    } else {
      periods.push({ id, startDate: date, endDate: date, note, closures: [closure] });
    }
  }
  return periods;
}

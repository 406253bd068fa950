export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const WEEKDAY_LABELS = {
  1: 'Mon',
  2: 'Tue',
  3: 'Wed',
  4: 'Thu',
  5: 'Fri',
  6: 'Sat',
  7: 'Sun',
};

const MIN_RANGE_LENGTH = 3;

function splitConsecutiveWeekdays(sortedWeekdays) {
  const ranges = [];
  for (const weekday of sortedWeekdays) {
    if (ranges.at(-1)?.at(-1) === weekday - 1) ranges.at(-1).push(weekday);
    else ranges.push([weekday]);
  }
  return ranges;
}

function formatWeekdayRange(range) {
  const labels = range.map((weekday) => WEEKDAY_LABELS[weekday]);
  return labels.length >= MIN_RANGE_LENGTH ? `${labels[0]}–${labels.at(-1)}` : labels.join(', ');
}

/** Formats weekday numbers (1 is Monday) as 'Mon–Fri', 'Mon, Wed' or 'Every day'. */
export function formatWeekdays(weekdays) {
  const sortedWeekdays = WEEKDAYS.filter((weekday) => weekdays.includes(weekday));
  if (sortedWeekdays.length === WEEKDAYS.length) return 'Every day';
  return splitConsecutiveWeekdays(sortedWeekdays).map(formatWeekdayRange).join(', ');
}

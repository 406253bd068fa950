import {
  formatDateWithYear,
  formatLocalTime,
  formatWeekdays,
  getScheduleState,
} from '@ridebell/domain';

const STATE_STYLES = {
  upcoming: { label: 'Upcoming', tone: 'info' },
  active: { label: 'Running', tone: 'success' },
  ending: { label: 'Ends soon', tone: 'accent' },
  ended: { label: 'Ended', tone: 'neutral' },
};

export function getScheduleStateStyle(schedule, today) {
  return STATE_STYLES[getScheduleState(schedule, today)];
}

/** Returns a summary's own name, or one such as '07:50 schedule'. */
export function formatScheduleName({ name, firstLocalTime }, { timeFormat }) {
  return name ?? `${formatLocalTime(firstLocalTime, timeFormat)} schedule`;
}

export function formatScheduleTimes({ firstLocalTime, lastLocalTime }, { timeFormat }) {
  return `${formatLocalTime(firstLocalTime, timeFormat)}–${formatLocalTime(lastLocalTime, timeFormat)}`;
}

/** Formats a summary as 'Mon–Fri · 07:30–08:10'. */
export function formatSchedulePattern(summary, organization) {
  return `${formatWeekdays(summary.weekdays)} · ${formatScheduleTimes(summary, organization)}`;
}

export function formatScheduleRange({ startDate, endDate }) {
  return `${formatDateWithYear(startDate)} – ${formatDateWithYear(endDate)}`;
}

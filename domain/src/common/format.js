import { DateTime } from 'luxon';
import { memoizeFunction } from './memoize.js';
import { getDaysBetween, getLocalTime } from './time.js';

export const STOP_TYPE_NOUNS = { pickup: 'pickup', dropoff: 'drop-off' };

const METERS_PER_UNIT = { km: 1000, mi: 1609.344 };
const NAME_SUFFIX_PATTERN = /^(jr|sr|ii|iii|iv)\.?$/i;
const RELATIVE_DAY_LABELS = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Formats 'HH:mm' as '07:52' or '7:52 AM'. */
export function formatLocalTime(localTime, timeFormat) {
  if (timeFormat !== '12h') return localTime;
  const hour = Number(localTime.slice(0, 2));
  return `${hour % 12 || 12}:${localTime.slice(3)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** Formats an instant with the organization's time zone and time format. */
export function formatTime(instant, { timeZone, timeFormat }) {
  return formatLocalTime(getLocalTime(instant, timeZone), timeFormat);
}

export function formatTimeRange(startInstant, endInstant, organization) {
  return `${formatTime(startInstant, organization)}–${formatTime(endInstant, organization)}`;
}

function formatDateWithPattern(date, pattern) {
  return DateTime.fromISO(date, { zone: 'utc', locale: 'en-US' }).toFormat(pattern);
}

/** Formats a date as 'Tue 12 Jan'. */
export const formatDate = memoizeFunction((date) => formatDateWithPattern(date, 'ccc d LLL'));

/** Formats a date as 'Tue 12 Jan 2027'. */
export function formatDateWithYear(date) {
  return formatDateWithPattern(date, 'ccc d LLL yyyy');
}

/** Formats a date as 'Tuesday 12 January'. */
export function formatLongDate(date) {
  return formatDateWithPattern(date, 'cccc d LLLL');
}

/** Formats a date as 'January 2027'. */
export function formatMonth(date) {
  return formatDateWithPattern(date, 'LLLL yyyy');
}

export function formatDateRange(startDate, endDate) {
  if (startDate === endDate) return formatDate(startDate);
  return `${formatDate(startDate)} – ${formatDate(endDate)}`;
}

/** Formats a date as 'Yesterday', 'Today', 'Tomorrow' or 'Tue 12 Jan'. */
export function formatRelativeDate(date, today) {
  return RELATIVE_DAY_LABELS[getDaysBetween(today, date)] ?? formatDate(date);
}

export function formatDistance(meters, distanceUnit) {
  return `${(meters / METERS_PER_UNIT[distanceUnit]).toFixed(1)} ${distanceUnit}`;
}

/** Formats minutes as '12 min', '2 h' or '1 h 5 min'. */
export function formatDuration(minutes) {
  const totalMinutes = Math.round(minutes);
  if (totalMinutes < 60) return `${totalMinutes} min`;
  const hoursText = `${Math.floor(totalMinutes / 60)} h`;
  return totalMinutes % 60 === 0 ? hoursText : `${hoursText} ${totalMinutes % 60} min`;
}

/** Formats a count as '1 rider' or '1,200 riders'. */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** Joins texts as 'A, B and C'. Past `maxCount` items it ends with 'and 2 more'. */
export function formatList(texts, maxCount = Infinity) {
  const omittedCount = texts.length - maxCount;
  const parts = omittedCount > 0 ? [...texts.slice(0, maxCount), `${omittedCount} more`] : texts;
  if (parts.length <= 1) return parts.join('');
  return `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}`;
}

export function formatPlace(place) {
  return place.label || place.address;
}

/** Returns 'Maya' for 'Maya Chen', and for 'Chen, Maya' as rosters write it. */
export function getFirstName(fullName) {
  const [firstPart, secondPart] = fullName
    .split(/\s*,\s*/)
    .filter((part, index) => index === 0 || !NAME_SUFFIX_PATTERN.test(part));
  return (secondPart || firstPart).split(' ')[0];
}

/** Returns the name that staff see: the manifest's own, or one such as '07:50 trip'. */
export function formatManifestName({ name, firstStopAt }, organization) {
  if (name) return name;
  return firstStopAt ? `${formatTime(firstStopAt, organization)} trip` : 'Untitled trip';
}

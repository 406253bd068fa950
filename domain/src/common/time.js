import { IANAZone } from 'luxon';
import { memoizeFunction } from './memoize.js';

// An instant is a UTC string in the format of Date#toISOString, so instants compare with < and >.
// A date is 'YYYY-MM-DD' and a local time is 'HH:mm', both in the organization's time zone.

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Zone offsets change only on quarter-hour boundaries, and each lookup calls Intl, which is slow.
const OFFSET_INTERVAL_MS = 15 * MINUTE_MS;

export function toInstant(epochMsOrDate) {
  return new Date(epochMsOrDate).toISOString();
}

export function addMilliseconds(instant, milliseconds) {
  return toInstant(Date.parse(instant) + milliseconds);
}

export function addMinutes(instant, minutes) {
  return addMilliseconds(instant, minutes * MINUTE_MS);
}

/** Returns `endInstant - startInstant`, unrounded. */
export function getSecondsBetween(startInstant, endInstant) {
  return (Date.parse(endInstant) - Date.parse(startInstant)) / SECOND_MS;
}

/** Returns `endInstant - startInstant`, unrounded. */
export function getMinutesBetween(startInstant, endInstant) {
  return getSecondsBetween(startInstant, endInstant) / 60;
}

export function isValidTimeZone(timeZone) {
  return IANAZone.isValidZone(timeZone);
}

/** Returns a time zone's cached conversions. Saving a school year converts over 100,000 times. */
const getZoneConverter = memoizeFunction((timeZone) => {
  const zone = IANAZone.create(timeZone);
  const getIntervalOffset = memoizeFunction((intervalIndex) =>
    zone.offset(intervalIndex * OFFSET_INTERVAL_MS),
  );
  const getOffsetMinutes = (epochMs) => getIntervalOffset(Math.floor(epochMs / OFFSET_INTERVAL_MS));
  return {
    getOffsetMinutes,
    getLocalTimestamp: memoizeFunction((instant) =>
      addMinutes(instant, getOffsetMinutes(Date.parse(instant))),
    ),
  };
});

export function getUtcOffsetMinutes(instant, timeZone) {
  return getZoneConverter(timeZone).getOffsetMinutes(Date.parse(instant));
}

export function getLocalDate(instant, timeZone) {
  return getZoneConverter(timeZone).getLocalTimestamp(instant).slice(0, 10);
}

export function getLocalTime(instant, timeZone) {
  return getZoneConverter(timeZone).getLocalTimestamp(instant).slice(11, 16);
}

/**
 * Returns the instant of `localTime` on `date`. A time that a DST change repeats resolves to its
 * first occurrence, and a time that it skips moves forward by the length of the change.
 */
export function resolveLocalTime(date, localTime, timeZone) {
  const { getOffsetMinutes } = getZoneConverter(timeZone);
  const localMs = Date.parse(`${date}T${localTime}:00.000Z`);
  const [withEarlierOffset, withLaterOffset] = [-DAY_MS, DAY_MS].map(
    (shiftMs) => localMs - getOffsetMinutes(localMs + shiftMs) * MINUTE_MS,
  );
  const isMatch = (epochMs) => epochMs + getOffsetMinutes(epochMs) * MINUTE_MS === localMs;
  return toInstant([withEarlierOffset, withLaterOffset].find(isMatch) ?? withEarlierOffset);
}

export function addDays(date, dayCount) {
  return addMilliseconds(date, dayCount * DAY_MS).slice(0, 10);
}

export function getDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getWeekday(date) {
  return new Date(date).getUTCDay() || 7;
}

/** Lists the dates from `startDate` through `endDate`. */
export function listDates(startDate, endDate) {
  const dateCount = getDaysBetween(startDate, endDate) + 1;
  return Array.from({ length: dateCount }, (_, index) => addDays(startDate, index));
}

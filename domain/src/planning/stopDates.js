import {
  addDays,
  getDaysBetween,
  getLocalDate,
  getLocalTime,
  resolveLocalTime,
} from '../common/index.js';

/** Returns the local date of the earliest stop, which is the manifest's date, or null. */
export function getFirstStopDate(stops, timeZone) {
  const [firstStopAt] = stops.map((stop) => stop.scheduledAt).sort();
  return firstStopAt ? getLocalDate(firstStopAt, timeZone) : null;
}

/** Replaces each `scheduledAt` with a `localTime` and a `dayOffset` from the first stop's date. */
export function convertToScheduleStops(stops, timeZone) {
  const firstStopDate = getFirstStopDate(stops, timeZone);
  return stops.map(({ scheduledAt, ...stop }) => ({
    ...stop,
    localTime: getLocalTime(scheduledAt, timeZone),
    dayOffset: getDaysBetween(firstStopDate, getLocalDate(scheduledAt, timeZone)),
  }));
}

/**
 * Returns all of a schedule's stops, whatever their `weekdays`, as editor stops on `date`. A time
 * that a DST change skips on that date moves forward, as in `resolveLocalTime`.
 */
export function convertToEditorStops(scheduleStops, date, timeZone) {
  return scheduleStops.map(({ localTime, dayOffset = 0, ...stop }) => ({
    ...stop,
    scheduledAt: resolveLocalTime(addDays(date, dayOffset), localTime, timeZone),
  }));
}

/** Moves the first stop to `date`. Every stop keeps its local time, also across a DST change. */
export function moveStopsToDate(stops, date, timeZone) {
  return convertToEditorStops(convertToScheduleStops(stops, timeZone), date, timeZone);
}

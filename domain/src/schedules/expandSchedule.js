import {
  addDays,
  getLocalTime,
  getWeekday,
  listDates,
  resolveLocalTime,
  sortBy,
} from '../common/index.js';

/** Orders a schedule's stops by day offset and local time, keeping entry order for equal times. */
export function sortScheduleStops(stops) {
  return sortBy(stops, getScheduleTimeKey);
}

function getScheduleTimeKey(stop) {
  return `${stop.dayOffset ?? 0} ${stop.localTime}`;
}

export function listStopsOnWeekday(schedule, weekday) {
  return schedule.stops.filter((stop) => !stop.weekdays || stop.weekdays.includes(weekday));
}

/** Lists the dates on which a schedule has stops. It does not consider closure dates. */
export function listScheduleDates(schedule) {
  const excludedDates = new Set(schedule.excludedDates);
  const servedWeekdays = schedule.weekdays.filter(
    (weekday) => listStopsOnWeekday(schedule, weekday).length > 0,
  );
  return listDates(schedule.startDate, schedule.endDate).filter(
    (date) => servedWeekdays.includes(getWeekday(date)) && !excludedDates.has(date),
  );
}

/**
 * Returns the schedule's stops for `date`, each with its `scheduledAt`. `skippedLocalTime` is a
 * stop time that a DST change skips on that date, or null.
 */
export function expandScheduleDate(schedule, date, timeZone) {
  const instantByTimeKey = new Map();
  let skippedLocalTime = null;
  const stops = listStopsOnWeekday(schedule, getWeekday(date)).map((stop) => {
    const timeKey = getScheduleTimeKey(stop);
    if (!instantByTimeKey.has(timeKey)) {
      const instant = resolveLocalTime(
        addDays(date, stop.dayOffset ?? 0),
        stop.localTime,
        timeZone,
      );
      if (getLocalTime(instant, timeZone) !== stop.localTime) skippedLocalTime ??= stop.localTime;
      instantByTimeKey.set(timeKey, instant);
    }
    return { ...stop, scheduledAt: instantByTimeKey.get(timeKey) };
  });
  return { stops, skippedLocalTime };
}

import {
  addDays,
  getLocalDate,
  getMinutesBetween,
  groupBy,
  groupConsecutiveStops,
  HOUR_MS,
  resolveLocalTime,
  shiftStops,
  sortStops,
  toInstant,
} from '../common/index.js';

const DEFAULT_START_TIME = '08:00';

/** Splits stops in `seq` order into runs that have the same place, type and time. */
export function groupSimultaneousStops(stops) {
  return groupConsecutiveStops(stops).flatMap((placeStops) => [
    ...groupBy(placeStops, (stop) => stop.scheduledAt).values(),
  ]);
}

export function updateStops(stops, stopIds, changes) {
  return stops.map((stop) => (stopIds.includes(stop.id) ? { ...stop, ...changes } : stop));
}

export function removeStops(stops, stopIds) {
  return stops.filter((stop) => !stopIds.includes(stop.id));
}

/** Lists the ids of all stops of `stop`'s rider. A group's stop has no rider and gives its own id. */
export function listRiderStopIds(stops, { id, riderId }) {
  if (!riderId) return [id];
  return stops.filter((stop) => stop.riderId === riderId).map((stop) => stop.id);
}

/** Returns the provisional time of a first stop: 08:00, or later that day the next full hour. */
export function getDefaultStartAt(date, now, timeZone) {
  const morningAt = resolveLocalTime(date, DEFAULT_START_TIME, timeZone);
  const elapsedHours = Math.ceil((Date.parse(now) - Date.parse(morningAt)) / HOUR_MS);
  const startAt = toInstant(Date.parse(morningAt) + Math.max(0, elapsedHours) * HOUR_MS);
  return getLocalDate(startAt, timeZone) === date ? startAt : morningAt;
}

/** Shifts `stops` so that they begin at the first occurrence of `localTime` from `earliestAt` on. */
export function shiftStopsToLocalTime(stops, localTime, { earliestAt, timeZone }) {
  const date = getLocalDate(earliestAt, timeZone);
  const startAt = [date, addDays(date, 1)]
    .map((candidateDate) => resolveLocalTime(candidateDate, localTime, timeZone))
    .find((instant) => instant >= earliestAt);
  return shiftStops(stops, getMinutesBetween(sortStops(stops)[0].scheduledAt, startAt));
}

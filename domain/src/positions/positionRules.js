import { addMinutes, getMinutesBetween, getSecondsBetween } from '../common/index.js';

const MAX_POSITION_AGE_SECONDS = 60;
const MAX_CLOCK_SKEW_MINUTES = 5;
const SHARING_TIMEOUT_MINUTES = 4 * 60;

export function isBeyondClockSkew(instant, now) {
  return getMinutesBetween(now, instant) > MAX_CLOCK_SKEW_MINUTES;
}

export function isPlausiblePoint({ lat, lng }) {
  if (lat == null || lng == null || (lat === 0 && lng === 0)) return false;
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
}

export function isPlausiblePosition(position, now) {
  return isPlausiblePoint(position) && !isBeyondClockSkew(position.at, now);
}

/** Whether `position`, which may be null, is recent enough for an ETA. Otherwise it is "No GPS". */
export function isLivePosition(position, now) {
  return Boolean(position) && getSecondsBetween(position.at, now) <= MAX_POSITION_AGE_SECONDS;
}

/** Returns the instant at which location sharing stops for a manifest that nobody ended. */
export function getSharingDeadline({ lastStopAt, lastEventAt }) {
  return addMinutes(lastEventAt > lastStopAt ? lastEventAt : lastStopAt, SHARING_TIMEOUT_MINUTES);
}

export function isSharingOverdue(manifest, now) {
  return now > getSharingDeadline(manifest);
}

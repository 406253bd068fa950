import { getMinutesBetween, isOpenStop, listRides } from '../common/index.js';

export const DELAY_THRESHOLD_MINUTES = 10;
export const DELAY_ALERT_WINDOW_MINUTES = 120;
export const CHECK_OUT_GRACE_MINUTES = 30;
const DELAY_REPEAT_MINUTES = 15;
const APPROACH_WINDOW_MINUTES = 20;
const DWELL_SECONDS_PER_PLACE = 30;

/** Lists `{ stop, riders }` for each stop that is pending and is its riders' next open stop. */
export function listNextPendingStops(manifest) {
  const nextStopByRiderId = new Map();
  for (const stop of manifest.stops) {
    if (isOpenStop(stop) && !nextStopByRiderId.has(stop.riderId)) {
      nextStopByRiderId.set(stop.riderId, stop);
    }
  }
  return [...nextStopByRiderId.values()]
    .filter((stop) => stop.state === 'pending')
    .map((stop) => ({ stop, riders: stop.rider ? [stop.rider] : manifest.riders }));
}

/** Returns the minutes until arrival, with the time spent at earlier places. */
export function calculateApproachMinutes({ etaSeconds, earlierPlaceCount }) {
  return (etaSeconds + earlierPlaceCount * DWELL_SECONDS_PER_PLACE) / 60;
}

export function isWithinApproachWindow(stop, now) {
  return getMinutesBetween(now, stop.scheduledAt) <= APPROACH_WINDOW_MINUTES;
}

export function isWithinDelayAlertWindow(stop, now) {
  return getMinutesBetween(stop.scheduledAt, now) <= DELAY_ALERT_WINDOW_MINUTES;
}

/** Returns 0 below 10 minutes of delay, 1 from 10 minutes, 2 from 25, 3 from 40, and so on. */
export function calculateDelayLevel(delayMinutes) {
  return Math.max(
    0,
    1 + Math.floor((delayMinutes - DELAY_THRESHOLD_MINUTES) / DELAY_REPEAT_MINUTES),
  );
}

export function isStopPastDue(stop, now) {
  return (
    getMinutesBetween(stop.scheduledAt, now) >= DELAY_THRESHOLD_MINUTES &&
    isWithinDelayAlertWindow(stop, now)
  );
}

/** Returns the time of a ride's dropoff, or of the manifest's last stop if it has none. */
export function getCheckOutDueAt(manifest, { dropoff }) {
  return dropoff?.scheduledAt ?? manifest.lastStopAt;
}

/** Lists `{ pickup, dueAt }` for each rider who is on board 30 minutes after their dropoff time. */
export function listOverdueCheckOuts(manifest, now) {
  return listRides(manifest.stops)
    .filter(({ pickup }) => pickup.state === 'onboard')
    .map((ride) => ({ pickup: ride.pickup, dueAt: getCheckOutDueAt(manifest, ride) }))
    .filter(({ dueAt }) => getMinutesBetween(dueAt, now) >= CHECK_OUT_GRACE_MINUTES);
}

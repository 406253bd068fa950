import {
  calculateDistanceMeters,
  getSecondsBetween,
  isOpenStop,
  listRides,
  ROAD_DISTANCE_FACTOR,
} from '../common/index.js';

export const SPEED_SAMPLE_COUNT = 5;
const MIN_SPEED_METERS_PER_SECOND = 15 / 3.6;

/** Appends a speed in m/s and keeps the last 5. iOS reports a negative speed when it has none. */
export function appendSpeedSample(speeds, speed) {
  if (speed == null || speed < 0) return speeds;
  return [...speeds, speed].slice(-SPEED_SAMPLE_COUNT);
}

function calculateAverageSpeed(speeds) {
  const totalSpeed = speeds.reduce((sum, speed) => sum + speed, 0);
  return Math.max(MIN_SPEED_METERS_PER_SECOND, totalSpeed / Math.max(1, speeds.length));
}

// A no-show before the scheduled time can be recorded from anywhere, so it is not a visit.
function getVisitTime({ arrivedAt, noShowAt, scheduledAt }) {
  if (arrivedAt) return arrivedAt;
  return noShowAt && noShowAt >= scheduledAt ? noShowAt : null;
}

function findLastVisitedStop(stops) {
  let lastVisit = null;
  for (const stop of stops) {
    const at = getVisitTime(stop);
    if (at && (!lastVisit || at >= lastVisit.at)) lastVisit = { stop, at };
  }
  return lastVisit?.stop;
}

function isSamePoint(first, second) {
  return first.lat === second.lat && first.lng === second.lng;
}

/**
 * Returns the Set of open stops that the driver passed over: those at an earlier place than the
 * stop visited last, and the dropoffs of such pickups.
 */
function findSkippedStops(stops) {
  const lastVisitedStop = findLastVisitedStop(stops);
  if (!lastVisitedStop) return new Set();
  const skippedStops = new Set(
    stops.filter(
      (stop) =>
        isOpenStop(stop) &&
        stop.seq < lastVisitedStop.seq &&
        !isSamePoint(stop.place, lastVisitedStop.place),
    ),
  );
  if (skippedStops.size === 0) return skippedStops;
  for (const { pickup, dropoff } of listRides(stops)) {
    if (dropoff && skippedStops.has(pickup)) skippedStops.add(dropoff);
  }
  return skippedStops;
}

function calculateRouteEtas(routeStops, position, speed) {
  let meters = 0;
  let earlierPlaceCount = 0;
  return routeStops.map((stop, index) => {
    const previousPoint = index === 0 ? position : routeStops[index - 1].place;
    if (!isSamePoint(previousPoint, stop.place)) {
      meters += calculateDistanceMeters(previousPoint, stop.place);
      if (index > 0) earlierPlaceCount += 1;
    }
    const etaSeconds = Math.round((meters * ROAD_DISTANCE_FACTOR) / speed);
    return { stopId: stop.id, etaSeconds, earlierPlaceCount };
  });
}

/**
 * Returns `{ stopId, etaSeconds, earlierPlaceCount }` for each open stop, counted from the time of
 * `position`. The stops ahead come first, in `seq` order. A skipped stop is left out of other
 * riders' routes.
 */
export function calculateEtas(stops, position, speeds) {
  const speed = calculateAverageSpeed(speeds);
  const openStops = stops.filter(isOpenStop);
  const skippedStops = findSkippedStops(stops);
  const stopsAhead = openStops.filter((stop) => !skippedStops.has(stop));
  const skippedStopEtas = [...skippedStops].map((skippedStop) => {
    const routeStops = openStops.filter(
      (stop) => !skippedStops.has(stop) || stop.riderId === skippedStop.riderId,
    );
    return calculateRouteEtas(routeStops, position, speed)[routeStops.indexOf(skippedStop)];
  });
  return [...calculateRouteEtas(stopsAhead, position, speed), ...skippedStopEtas];
}

/** Returns how many minutes after `scheduledAt` the vehicle is expected. Negative means early. */
export function calculateDelayMinutes(scheduledAt, position, etaSeconds) {
  return (getSecondsBetween(scheduledAt, position.at) + etaSeconds) / 60;
}

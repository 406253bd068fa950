import {
  calculateDistanceMeters,
  getPlaceKey,
  groupBy,
  hasCoordinates,
  ROAD_DISTANCE_FACTOR,
} from '../common/index.js';
import { optimizeStopOrder } from './optimizeStopOrder.js';

// A visit is `{ place, stops }`: the stops that the vehicle serves at one place and time.

export const DEFAULT_PLANNING_SPEED_KMH = 30;
export const DEFAULT_DWELL_MINUTES = 1;
const UNKNOWN_DISTANCE_MINUTES = 10;

/** Groups `stops` into visits, in visiting order. `ends` is `{ origin?, destination? }`. */
export function listVisits(stops, ends) {
  const stopsByPlaceKey = groupBy(stops, (stop) => getPlaceKey(stop.place));
  const places = [...stopsByPlaceKey.values()].map(([stop]) => stop.place);
  return optimizeStopOrder(places, ends).map((place) => ({
    place,
    stops: stopsByPlaceKey.get(getPlaceKey(place)),
  }));
}

function estimateDrivingMinutes(from, to, speedKmh) {
  if (!hasCoordinates(from) || !hasCoordinates(to)) return UNKNOWN_DISTANCE_MINUTES;
  const roadKilometers = (calculateDistanceMeters(from, to) * ROAD_DISTANCE_FACTOR) / 1000;
  return (roadKilometers / speedKmh) * 60;
}

/** Returns the whole minutes, at least 1, from arriving at `from` to arriving at `to`. */
export function estimateLegMinutes(
  from,
  to,
  { speedKmh = DEFAULT_PLANNING_SPEED_KMH, dwellMinutes = DEFAULT_DWELL_MINUTES } = {},
) {
  return Math.max(1, Math.ceil(dwellMinutes + estimateDrivingMinutes(from, to, speedKmh)));
}

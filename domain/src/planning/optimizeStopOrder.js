import { calculateDistanceMeters, getPlaceKey, groupBy, hasCoordinates } from '../common/index.js';
import { findShortPath } from './shortPath.js';

// A point without coordinates is at distance 0 from all others, which leaves that end of a path free.
function createDistanceMatrix(points) {
  const distances = points.map(() => new Float64Array(points.length));
  for (let row = 0; row < points.length; row += 1) {
    for (let column = 0; column < row; column += 1) {
      if (!hasCoordinates(points[row]) || !hasCoordinates(points[column])) continue;
      distances[row][column] = calculateDistanceMeters(points[row], points[column]);
      distances[column][row] = distances[row][column];
    }
  }
  return distances;
}

/**
 * Returns `places` in a visiting order with a short straight-line path from `origin` to
 * `destination`. Both ends are optional and are not part of the result. Places at one point stay
 * together in input order, and places without coordinates come last.
 */
export function optimizeStopOrder(places, { origin, destination } = {}) {
  const placeGroups = [...groupBy(places.filter(hasCoordinates), getPlaceKey).values()];
  const points = placeGroups.map(([place]) => place);
  const path = findShortPath(createDistanceMatrix([...points, origin, destination]));
  return [
    ...path.flatMap((index) => placeGroups[index]),
    ...places.filter((place) => !hasCoordinates(place)),
  ];
}

import {
  calculateBearingDegrees,
  calculateDistanceMeters,
  formatDistance,
} from '../common/index.js';

const COMPASS_DIRECTIONS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
];

// A shorter distance would be formatted as 0.0 mi.
const MIN_LEG_METERS = 81;

/** Formats the straight line between two points as '1.1 mi northeast', or as 'Nearby'. */
export function formatLeg(from, to, distanceUnit) {
  const meters = calculateDistanceMeters(from, to);
  if (meters < MIN_LEG_METERS) return 'Nearby';
  const directionIndex = Math.round(calculateBearingDegrees(from, to) / 45) % 8;
  return `${formatDistance(meters, distanceUnit)} ${COMPASS_DIRECTIONS[directionIndex]}`;
}

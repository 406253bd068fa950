import { calculateDistanceMeters, getSecondsBetween } from '../common/index.js';

const PUBLISH_INTERVAL_SECONDS = 10;
const PUBLISH_DISTANCE_METERS = 50;

function isPositionDue(position, previousPosition) {
  if (!previousPosition) return true;
  // The absolute value keeps positions due after the phone's clock is set back.
  const elapsedSeconds = Math.abs(getSecondsBetween(previousPosition.at, position.at));
  return (
    elapsedSeconds >= PUBLISH_INTERVAL_SECONDS ||
    calculateDistanceMeters(previousPosition, position) >= PUBLISH_DISTANCE_METERS
  );
}

/** Selects the positions that are 10 s or 50 m after the last published one, which may be null. */
export function selectDuePositions(positions, lastPublishedPosition) {
  const duePositions = [];
  for (const position of positions) {
    if (isPositionDue(position, duePositions.at(-1) ?? lastPublishedPosition)) {
      duePositions.push(position);
    }
  }
  return duePositions;
}

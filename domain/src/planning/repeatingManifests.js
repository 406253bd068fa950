import { groupBy, sortStops } from '../common/index.js';
import {
  calculateMaxOccupancy,
  calculatePeakOccupancy,
  validateManifest,
} from '../manifests/index.js';
import { listStopsOnWeekday } from '../schedules/index.js';

// A repeating manifest is a schedule in the editor: it has `weekdays`, and its stops may have their
// own. Riders who never travel on the same weekday must not be checked against each other.

function listWeekdayManifests(manifest) {
  if (!manifest.weekdays?.length || !manifest.stops.some((stop) => stop.weekdays)) {
    return [manifest];
  }
  const stopLists = manifest.weekdays
    .map((weekday) => listStopsOnWeekday(manifest, weekday))
    .filter((stops) => stops.length > 0);
  if (stopLists.length === 0) return [{ ...manifest, stops: [] }];
  return stopLists.map((stops) => ({ ...manifest, stops }));
}

function listDistinctIssues(issues) {
  const issuesByKey = groupBy(issues, ({ message, stopId }) => `${stopId}:${message}`);
  return [...issuesByKey.values()].map(([issue]) => issue);
}

/** Returns the highest occupancy on any weekday, for stops in entry order. */
export function calculateWeeklyPeakOccupancy(manifest) {
  const peaks = listWeekdayManifests(manifest).map((weekdayManifest) =>
    calculatePeakOccupancy({ ...weekdayManifest, stops: sortStops(weekdayManifest.stops) }),
  );
  return calculateMaxOccupancy(peaks);
}

/**
 * Runs `validateManifest` for each of `manifest.weekdays` and merges the results. A stop's
 * occupancy is its highest on any weekday. Without `weekdays` it equals `validateManifest`.
 */
export function validateRepeatingManifest(manifest, options) {
  const results = listWeekdayManifests(manifest).map((weekdayManifest) =>
    validateManifest(weekdayManifest, options),
  );
  const stopOccupancies = results.flatMap(({ stops, occupancies }) =>
    stops.map((stop, index) => ({ stopId: stop.id, ...occupancies[index] })),
  );
  const occupanciesByStopId = groupBy(stopOccupancies, (occupancy) => occupancy.stopId);
  const stops = sortStops(manifest.stops);
  return {
    stops,
    occupancies: stops.map((stop) => calculateMaxOccupancy(occupanciesByStopId.get(stop.id) ?? [])),
    errors: listDistinctIssues(results.flatMap((result) => result.errors)),
    warnings: listDistinctIssues(results.flatMap((result) => result.warnings)),
  };
}

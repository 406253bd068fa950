import { sortStops } from '../common/index.js';
import { listManifestErrors } from './manifestErrors.js';
import { listManifestWarnings } from './manifestWarnings.js';
import { calculateOccupancies } from './occupancy.js';

/**
 * Checks a manifest whose stops are in entry order, and whose `driver`, `vehicle`, `riders` and
 * `stops[].rider` hold the records. `options` is `{ organization, now, otherManifests?,
 * riderBookings? }`. Returns the stops in `seq` order, with the occupancy after each.
 */
export function validateManifest(manifest, options) {
  const sortedManifest = { ...manifest, stops: sortStops(manifest.stops) };
  return {
    stops: sortedManifest.stops,
    occupancies: calculateOccupancies(sortedManifest),
    errors: listManifestErrors(sortedManifest, options),
    warnings: listManifestWarnings(sortedManifest, options),
  };
}

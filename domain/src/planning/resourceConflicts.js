import { groupBy, sortBy } from '../common/index.js';
import { areSpansOverlapping, RESERVING_STATUSES } from '../manifests/index.js';

/** Returns a function that lists the `spans` that a manifest overlaps. */
function createOverlapLookup(spans) {
  // A fleet's manifests share few distinct times, so each distinct span is compared once.
  const overlapsByKey = new Map();
  return (manifest) => {
    const key = `${manifest.spanStart}/${manifest.spanEnd}`;
    if (!overlapsByKey.has(key)) {
      overlapsByKey.set(
        key,
        spans.filter((span) => areSpansOverlapping(span, manifest)),
      );
    }
    return overlapsByKey.get(key);
  };
}

function summarizeResource(manifests, date, listOverlappingSpans) {
  const sortedManifests = sortBy(manifests, (manifest) => manifest.spanStart);
  const conflicts = sortedManifests.filter((manifest) => listOverlappingSpans(manifest).length > 0);
  return {
    busySpanCount: new Set(conflicts.flatMap(listOverlappingSpans)).size,
    firstConflict: conflicts[0] ?? null,
    trips: sortedManifests
      .filter((manifest) => manifest.date === date)
      .map(({ firstStopAt, lastStopAt }) => ({ firstStopAt, lastStopAt })),
  };
}

/**
 * Compares `spans` (a manifest's span, or one per schedule date) with the summaries of other
 * manifests. Returns the JSON value `{ spanCount, drivers, vehicles }`, in which `drivers` and
 * `vehicles` map the id of each resource that has a manifest to:
 * - `busySpanCount`: how many of `spans` its manifests overlap;
 * - `firstConflict`: the summary of the earliest such manifest, or null;
 * - `trips`: `{ firstStopAt, lastStopAt }` of its manifests on `date`, in time order.
 */
export function findResourceConflicts(manifests, { spans, date, excludedManifestId }) {
  const listOverlappingSpans = createOverlapLookup(spans);
  const reservingManifests = manifests.filter(
    ({ id, status }) => id !== excludedManifestId && RESERVING_STATUSES.includes(status),
  );
  const summarizeResources = (idField) =>
    Object.fromEntries(
      [...groupBy(reservingManifests, (manifest) => manifest[idField])].map(
        ([id, resourceManifests]) => [
          id,
          summarizeResource(resourceManifests, date, listOverlappingSpans),
        ],
      ),
    );
  return {
    spanCount: spans.length,
    drivers: summarizeResources('driverId'),
    vehicles: summarizeResources('vehicleId'),
  };
}

/** Lists the conflicts of a manifest's driver and vehicle, as `validateManifest`'s `otherManifests`. */
export function listConflictingManifests({ driver, vehicle }, conflicts) {
  const driverConflict = conflicts.drivers[driver?.id]?.firstConflict;
  const vehicleConflict = conflicts.vehicles[vehicle?.id]?.firstConflict;
  if (driverConflict && driverConflict.id === vehicleConflict?.id) return [driverConflict];
  return [driverConflict, vehicleConflict].filter(Boolean);
}

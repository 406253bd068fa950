import { addMinutes, formatManifestName, formatTimeRange } from '../common/index.js';

export const SPAN_BUFFER_MINUTES = 15;

/** The statuses in which a manifest reserves its driver and vehicle. */
export const RESERVING_STATUSES = ['scheduled', 'in_progress', 'completed'];

/**
 * Returns the half-open span [first stop - 15 min, last stop) of a manifest whose stops are in
 * `seq` order. Completing early shortens it. Both bounds are null without stops.
 */
export function calculateSpan({ stops, status, endedAt }) {
  if (stops.length === 0) return { spanStart: null, spanEnd: null };
  const spanStart = addMinutes(stops[0].scheduledAt, -SPAN_BUFFER_MINUTES);
  const lastStopAt = stops.at(-1).scheduledAt;
  if (status !== 'completed' || endedAt >= lastStopAt) return { spanStart, spanEnd: lastStopAt };
  return { spanStart, spanEnd: endedAt > spanStart ? endedAt : spanStart };
}

function isEmptySpan({ spanStart, spanEnd }) {
  return spanStart === spanEnd;
}

export function areSpansOverlapping(firstSpan, secondSpan) {
  if (isEmptySpan(firstSpan) || isEmptySpan(secondSpan)) return false;
  return firstSpan.spanStart < secondSpan.spanEnd && secondSpan.spanStart < firstSpan.spanEnd;
}

function createOverlapError(field, resourceName, otherManifest, organization) {
  const manifestName = formatManifestName(otherManifest, organization);
  const times = formatTimeRange(otherManifest.firstStopAt, otherManifest.lastStopAt, organization);
  return {
    code: 'overlap',
    field,
    message: `${resourceName} is already on ${manifestName} (${times}). Trips need ${SPAN_BUFFER_MINUTES} min between them.`,
    otherManifestId: otherManifest.id,
  };
}

/** Lists an error for each manifest summary that holds the same driver or vehicle at that time. */
export function listOverlapErrors(manifest, otherManifests, organization) {
  const { driver, vehicle } = manifest;
  const span = calculateSpan(manifest);
  const errors = [];
  for (const other of otherManifests) {
    if (other.id === manifest.id || !RESERVING_STATUSES.includes(other.status)) continue;
    if (!areSpansOverlapping(span, other)) continue;
    if (driver && other.driverId === driver.id) {
      errors.push(createOverlapError('driverId', driver.name, other, organization));
    }
    if (vehicle && other.vehicleId === vehicle.id) {
      errors.push(createOverlapError('vehicleId', vehicle.label, other, organization));
    }
  }
  return errors;
}

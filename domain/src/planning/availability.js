import {
  formatCount,
  formatManifestName,
  formatTime,
  formatTimeRange,
  sortStops,
} from '../common/index.js';
import {
  areSpansOverlapping,
  calculateMaxOccupancy,
  RESERVING_STATUSES,
} from '../manifests/index.js';
import { calculateWeeklyPeakOccupancy } from './repeatingManifests.js';

const NO_CONFLICTS = { busySpanCount: 0, firstConflict: null, trips: [] };

// A schedule has one span per date, and a substitution one per trip.
const DATE_SPANS = { preposition: 'on', noun: 'dates' };
const TRIP_SPANS = { preposition: 'for', noun: 'trips' };

function formatConflict(manifest, organization) {
  const times = formatTimeRange(manifest.firstStopAt, manifest.lastStopAt, organization);
  return `${formatManifestName(manifest, organization)} · ${times}`;
}

function formatBusyReason({ busySpanCount, firstConflict }, { spanCount, spanUnit, organization }) {
  if (spanCount <= 1) return formatConflict(firstConflict, organization);
  return `Busy ${spanUnit.preposition} ${busySpanCount} of ${spanCount} ${spanUnit.noun}`;
}

function formatAvailableReason({ trips }, { spanCount, spanUnit, firstStopAt, organization }) {
  if (spanCount > 1) return `Free ${spanUnit.preposition} all ${spanCount} ${spanUnit.noun}`;
  if (trips.length === 0) return 'No other trips';
  if (!firstStopAt) return formatCount(trips.length, 'other trip');
  const nextTrip = trips.find((trip) => trip.firstStopAt > firstStopAt);
  if (nextTrip) return `Next trip ${formatTime(nextTrip.firstStopAt, organization)}`;
  return `Previous trip ends ${formatTime(trips.at(-1).lastStopAt, organization)}`;
}

function classifyByTime(resource, conflictsById, context) {
  const summary = conflictsById[resource.id] ?? NO_CONFLICTS;
  return summary.busySpanCount > 0
    ? { resource, status: 'busy', reason: formatBusyReason(summary, context) }
    : { resource, status: 'available', reason: formatAvailableReason(summary, context) };
}

function findTooSmallReason({ capacity, wheelchairSlots }, { passengerCount, wheelchairCount }) {
  if (passengerCount > capacity) return `Holds ${capacity}, needs ${passengerCount}`;
  if (wheelchairCount > wheelchairSlots) {
    return `${formatCount(wheelchairSlots, 'wheelchair slot')}, needs ${wheelchairCount}`;
  }
  return null;
}

function classifyForDemand(
  { peakOccupancy, firstStopAt, spanUnit },
  { drivers, vehicles, conflicts, organization },
) {
  const context = { spanCount: conflicts.spanCount, spanUnit, firstStopAt, organization };
  const classifyDriver = (driver) => classifyByTime(driver, conflicts.drivers, context);
  const classifyVehicle = (vehicle) => {
    const reason = findTooSmallReason(vehicle, peakOccupancy);
    if (reason) return { resource: vehicle, status: 'too_small', reason };
    return classifyByTime(vehicle, conflicts.vehicles, context);
  };
  const isActive = (resource) => resource.active !== false;
  return {
    drivers: drivers.filter(isActive).map(classifyDriver),
    vehicles: vehicles.filter(isActive).map(classifyVehicle),
  };
}

/**
 * Classifies the active `drivers` and `vehicles` for a manifest whose stops are in entry order.
 * `conflicts` is the result of `findResourceConflicts`. Returns `{ drivers, vehicles }`, each a list
 * of `{ resource, status, reason }` in input order, where `status` is 'available', 'busy' or
 * 'too_small' and `reason` is text for the user. A repeating manifest has `weekdays`.
 */
export function classifyResources(manifest, availability) {
  const demand = {
    peakOccupancy: calculateWeeklyPeakOccupancy(manifest),
    firstStopAt: sortStops(manifest.stops)[0]?.scheduledAt,
    spanUnit: DATE_SPANS,
  };
  return classifyForDemand(demand, availability);
}

function getSummaryOccupancy({ peakPassengerCount, peakWheelchairCount }) {
  return { passengerCount: peakPassengerCount, wheelchairCount: peakWheelchairCount };
}

/** Like `classifyResources`, for a substitute that must take every one of `summaries`. */
export function classifySubstitutes(summaries, availability) {
  const demand = {
    peakOccupancy: calculateMaxOccupancy(summaries.map(getSummaryOccupancy)),
    firstStopAt: summaries[0]?.firstStopAt,
    spanUnit: TRIP_SPANS,
  };
  return classifyForDemand(demand, availability);
}

/**
 * Returns why `substitute`, a 'driver' or 'vehicle' that already has `substituteManifests`, can't
 * take the manifest `summary`, or null. A draft reserves nothing, so it never conflicts.
 */
export function findSubstitutionConflict(
  summary,
  { resourceType, substitute, substituteManifests, organization },
) {
  if (!RESERVING_STATUSES.includes(summary.status)) return null;
  const conflict = substituteManifests.find(
    (other) =>
      other.id !== summary.id &&
      RESERVING_STATUSES.includes(other.status) &&
      areSpansOverlapping(summary, other),
  );
  if (conflict) return `Overlaps ${formatConflict(conflict, organization)}`;
  if (resourceType === 'driver') return null;
  return findTooSmallReason(substitute, getSummaryOccupancy(summary));
}

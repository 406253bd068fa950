import {
  formatCount,
  formatManifestName,
  formatTime,
  formatTimeRange,
  sortStops,
} from '../common/index.js';
import { calculateWeeklyPeakOccupancy } from './repeatingManifests.js';

const NO_CONFLICTS = { busySpanCount: 0, firstConflict: null, trips: [] };
const REASSIGNABLE_ERROR_CODES = ['capacity_exceeded', 'wheelchair_slots_exceeded', 'overlap'];

function formatBusyReason({ busySpanCount, firstConflict }, { spanCount, organization }) {
  if (spanCount > 1) return `Busy on ${busySpanCount} of ${spanCount} dates`;
  const times = formatTimeRange(firstConflict.firstStopAt, firstConflict.lastStopAt, organization);
  return `${formatManifestName(firstConflict, organization)} · ${times}`;
}

function formatAvailableReason({ trips }, { spanCount, firstStopAt, organization }) {
  if (spanCount > 1) return `Free on all ${spanCount} dates`;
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

/**
 * Classifies the active `drivers` and `vehicles` for a manifest whose stops are in entry order.
 * `conflicts` is the result of `findResourceConflicts`. Returns `{ drivers, vehicles }`, each a list
 * of `{ resource, status, reason }` in input order, where `status` is 'available', 'busy' or
 * 'too_small' and `reason` is text for the user. A repeating manifest has `weekdays`.
 */
export function classifyResources(manifest, { drivers, vehicles, conflicts, organization }) {
  const peakOccupancy = calculateWeeklyPeakOccupancy(manifest);
  const context = {
    spanCount: conflicts.spanCount,
    firstStopAt: sortStops(manifest.stops)[0]?.scheduledAt,
    organization,
  };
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

// The current resource is left out because the server can report a conflict that is newer than
// the classification.
function listCandidates(classifications, currentResource) {
  return classifications
    .filter(({ resource, status }) => status === 'available' && resource.id !== currentResource?.id)
    .map(({ resource }) => resource);
}

function findAlternativeDriver(manifest, availability) {
  const candidates = listCandidates(availability.drivers, manifest.driver);
  // Only a driver with an account can run the manifest in the app.
  const driver = candidates.find((candidate) => candidate.userId) ?? candidates[0];
  if (!driver) return null;
  return {
    resourceType: 'driver',
    resource: driver,
    message: `${driver.name} is free.`,
    actionLabel: `Use ${driver.name}`,
  };
}

function findAlternativeVehicle(manifest, availability) {
  const [vehicle] = listCandidates(availability.vehicles, manifest.vehicle).sort(
    (first, second) =>
      first.capacity - second.capacity || first.wheelchairSlots - second.wheelchairSlots,
  );
  if (!vehicle) return null;
  return {
    resourceType: 'vehicle',
    resource: vehicle,
    message: `${vehicle.label} is free and holds ${vehicle.capacity}.`,
    actionLabel: `Use ${vehicle.label}`,
  };
}

/**
 * Finds the free driver, or the smallest free vehicle that fits, that resolves a capacity,
 * wheelchair or overlap `error`. `availability` is the result of `classifyResources`. Returns
 * `{ resourceType, resource, message, actionLabel }`, or null.
 */
export function findAlternativeResource(error, manifest, availability) {
  if (!REASSIGNABLE_ERROR_CODES.includes(error.code)) return null;
  return error.field === 'driverId'
    ? findAlternativeDriver(manifest, availability)
    : findAlternativeVehicle(manifest, availability);
}

import { formatCount, formatPlace } from '../common/index.js';
import { validateManifest } from '../manifests/index.js';
import { findAlternativeResource } from './alternativeResources.js';
import { classifyResources } from './availability.js';
import { isRepeatingPlan } from './plans.js';
import { validateRepeatingManifest } from './repeatingManifests.js';
import { findRepetitionError } from './repetition.js';
import { listConflictingManifests } from './resourceConflicts.js';

const UNKNOWN_AVAILABILITY = {
  drivers: [],
  vehicles: [],
  conflicts: { spanCount: 0, drivers: {}, vehicles: {} },
  riderBookings: [],
};

// A schedule's busy dates can be excluded or saved as drafts, so they do not block it.
function listBusyDateWarnings({ driver, vehicle }, conflicts) {
  const resources = [
    { field: 'driverId', name: driver?.name, ...conflicts.drivers[driver?.id] },
    { field: 'vehicleId', name: vehicle?.label, ...conflicts.vehicles[vehicle?.id] },
  ];
  return resources
    .filter(({ busySpanCount }) => busySpanCount > 0)
    .map(({ field, name, busySpanCount }) => ({
      code: 'overlap',
      field,
      message: `${name} is busy on ${busySpanCount} of ${formatCount(conflicts.spanCount, 'date')}`,
    }));
}

function listUnservedStopWarnings({ stops, weekdays }) {
  return stops
    .filter((stop) => stop.weekdays?.every((weekday) => !weekdays.includes(weekday)))
    .map((stop) => ({
      code: 'stop_unserved',
      stopId: stop.id,
      message: `${stop.rider?.name ?? formatPlace(stop.place)} is on none of this schedule's days`,
    }));
}

function validateSchedulePlan(plan, conflicts, options) {
  const result = validateRepeatingManifest(plan, options);
  return {
    ...result,
    errors: [findRepetitionError(plan), ...result.errors].filter(Boolean),
    warnings: [
      ...listBusyDateWarnings(plan, conflicts),
      ...listUnservedStopWarnings(plan),
      ...result.warnings,
    ],
  };
}

function validateManifestPlan(plan, conflicts, options) {
  const otherManifests = listConflictingManifests(plan, conflicts);
  return validateManifest(plan, { ...options, otherManifests });
}

/**
 * Returns the result of `validateManifest` for a plan, in which each error and warning has the
 * `alternative` that resolves it, or null, and `vehicle` is the record that was checked.
 * `availability` is the API's response, if it has arrived.
 */
export function validatePlan(
  editedPlan,
  { availability = UNKNOWN_AVAILABILITY, organization, now },
) {
  const { vehicles, conflicts, riderBookings } = availability;
  // The vehicle's capacity can have changed since it was chosen.
  const currentVehicle = vehicles.find((vehicle) => vehicle.id === editedPlan.vehicle?.id);
  const plan = { ...editedPlan, vehicle: currentVehicle ?? editedPlan.vehicle };
  const validate = isRepeatingPlan(plan) ? validateSchedulePlan : validateManifestPlan;
  const result = validate(plan, conflicts, { organization, now, riderBookings });
  const resources = classifyResources(plan, { ...availability, organization });
  const addAlternative = (issue) => ({
    ...issue,
    alternative: findAlternativeResource(issue, plan, resources),
  });
  return {
    ...result,
    vehicle: plan.vehicle,
    errors: result.errors.map(addAlternative),
    warnings: result.warnings.map(addAlternative),
  };
}

import { formatPlace, hasCoordinates } from '../common/index.js';
import { listCapacityErrors } from './occupancy.js';
import { listOverlapErrors } from './spans.js';

function createStopError(stop, code, message) {
  return { code, message, field: 'stops', stopId: stop.id };
}

function listSequenceErrors(stops) {
  const errors = [];
  const openPickupByRiderId = new Map();
  for (const stop of stops) {
    if (!stop.riderId) {
      errors.push(createStopError(stop, 'rider_required', 'Choose a rider for each stop'));
      continue;
    }
    const riderName = stop.rider?.name ?? 'This rider';
    const openPickup = openPickupByRiderId.get(stop.riderId);
    if (stop.type === 'pickup' && openPickup) {
      const message = `${riderName} needs a drop-off before another pickup`;
      errors.push(createStopError(stop, 'repeated_pickup', message));
    }
    if (stop.type === 'dropoff' && (!openPickup || openPickup.scheduledAt >= stop.scheduledAt)) {
      const message = `${riderName}'s drop-off must be later than their pickup`;
      errors.push(createStopError(stop, 'dropoff_before_pickup', message));
    }
    openPickupByRiderId.set(stop.riderId, stop.type === 'pickup' ? stop : null);
  }
  return errors;
}

function listGroupStopErrors(stops) {
  return stops
    .filter((stop) => stop.riderId)
    .map((stop) => createStopError(stop, 'rider_not_allowed', "A group's stops have no rider"));
}

function listStopErrors({ kind, stops }) {
  if (stops.length === 0) {
    return [{ code: 'stop_required', message: 'Add at least one stop', field: 'stops' }];
  }
  const pinErrors = stops
    .filter((stop) => !hasCoordinates(stop.place))
    .map((stop) =>
      createStopError(stop, 'pin_required', `${formatPlace(stop.place)} needs a map pin`),
    );
  return [
    ...(kind === 'group' ? listGroupStopErrors(stops) : listSequenceErrors(stops)),
    ...pinErrors,
  ];
}

function listResourceErrors(resourceType, resource) {
  const field = `${resourceType}Id`;
  if (!resource) {
    return [{ code: `${resourceType}_required`, message: `Choose a ${resourceType}`, field }];
  }
  if (resource.active === false) {
    const message = `${resource.name ?? resource.label} is not active`;
    return [{ code: `${resourceType}_inactive`, message, field }];
  }
  return [];
}

/**
 * Lists what prevents scheduling, as `{ code, message, field, stopId? }`. The stops must be in
 * `seq` order. `otherManifests` are summaries of the manifests that might overlap this one.
 */
export function listManifestErrors(manifest, { organization, otherManifests = [] }) {
  return [
    ...listStopErrors(manifest),
    ...listCapacityErrors(manifest),
    ...listResourceErrors('driver', manifest.driver),
    ...listResourceErrors('vehicle', manifest.vehicle),
    ...listOverlapErrors(manifest, otherManifests, organization),
  ];
}

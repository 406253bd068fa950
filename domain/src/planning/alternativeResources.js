const REASSIGNABLE_ERROR_CODES = ['capacity_exceeded', 'wheelchair_slots_exceeded', 'overlap'];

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

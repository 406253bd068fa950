/** A group's stops have no rider, and everyone on its rider list sees them. */
export function canViewStop(viewer, stop) {
  return viewer.isStaff || stop.riderId === null || viewer.riderIds.includes(stop.riderId);
}

export function serializeManifestSummary({ stops, riders, formerDrivers, deletedAt, ...summary }) {
  return summary;
}

export function serializeStaffManifest({ formerDrivers, deletedAt, ...manifest }) {
  return manifest;
}

// Each field is listed, so that a new column is hidden from guardians until it is added here.
function serializeLinkedManifest(manifest, viewer) {
  return {
    id: manifest.id,
    orgId: manifest.orgId,
    // An individual manifest is often named after one of its riders.
    name: manifest.kind === 'group' ? manifest.name : null,
    date: manifest.date,
    kind: manifest.kind,
    status: manifest.status,
    groupStatus: manifest.groupStatus,
    groupNote: manifest.groupNote,
    cancellationNote: manifest.cancellationNote,
    driver: { name: manifest.driver.name },
    vehicle: { label: manifest.vehicle.label },
    riderIds: viewer.riderIds,
    stops: manifest.stops.filter((stop) => canViewStop(viewer, stop)),
  };
}

export function serializeManifest(manifest, viewer) {
  return viewer.isStaff
    ? serializeStaffManifest(manifest)
    : serializeLinkedManifest(manifest, viewer);
}

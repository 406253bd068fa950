import { isFinishedStop, isOpenStop, listRides } from '../common/index.js';
import { isEndedManifest } from '../manifests/index.js';

function listRiderStopLists({ kind, stops }, riderId) {
  if (kind === 'group') return [stops];
  return listRides(stops.filter((stop) => stop.riderId === riderId)).map(({ pickup, dropoff }) =>
    dropoff ? [pickup, dropoff] : [pickup],
  );
}

/**
 * Lists a rider's trips on a manifest: one per ride, or the whole of a group manifest. A trip
 * holds nothing about other riders, so an individual manifest's name is left out.
 */
export function listRiderTrips(manifest, riderId) {
  return listRiderStopLists(manifest, riderId).map((stops) => ({
    id: stops[0].id,
    manifestId: manifest.id,
    name: manifest.kind === 'group' ? manifest.name : null,
    date: manifest.date,
    kind: manifest.kind,
    status: manifest.status,
    groupStatus: manifest.groupStatus,
    groupNote: manifest.groupNote,
    cancellationNote: manifest.cancellationNote,
    driverName: manifest.driver.name,
    vehicleLabel: manifest.vehicle.label,
    pickupAt: stops[0].scheduledAt,
    stops,
  }));
}

export function isFinishedTrip(trip) {
  return trip.kind === 'group' ? isEndedManifest(trip) : isFinishedStop(trip.stops[0]);
}

export function isCancelledTrip(trip) {
  return trip.kind === 'group' ? trip.status === 'cancelled' : trip.stops[0].state === 'cancelled';
}

/** Returns the stop that the vehicle is at or goes to next. A group's passed stop can still be pending. */
export function findNextTripStop({ stops }) {
  const currentStop = stops.find((stop) => stop.state === 'arrived');
  const visitedIndex = stops.findLastIndex((stop) => stop.arrivedAt);
  return currentStop ?? stops.slice(visitedIndex + 1).find(isOpenStop) ?? null;
}

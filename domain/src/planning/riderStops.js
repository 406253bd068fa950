import {
  addMinutes,
  isSamePlace,
  sortStops,
  STOP_TYPE_NOUNS,
  STOP_TYPES,
} from '../common/index.js';
import { estimateLegMinutes, listVisits } from './visits.js';

const DEFAULT_PLACE_FIELDS = { pickup: 'defaultPickup', dropoff: 'defaultDropoff' };

export function getDefaultPlace(rider, stopType) {
  return rider[DEFAULT_PLACE_FIELDS[stopType]];
}

/** Lists the stop types, of 'pickup' and 'dropoff', for which `rider` has no default place. */
export function listMissingDefaultPlaces(rider) {
  return STOP_TYPES.filter((type) => !getDefaultPlace(rider, type));
}

/**
 * Creates an editor stop without a time. A missing `place` becomes one without a pin, so that
 * `validateManifest` marks the stop and a draft can still be saved.
 */
export function createRiderStop({ id, rider, type, place }) {
  const address = `${rider.name}'s ${STOP_TYPE_NOUNS[type]}`;
  return {
    id,
    riderId: rider.id,
    rider,
    type,
    place: place ?? { label: '', address, lat: null, lng: null },
    escortCount: rider.defaultEscortCount ?? 0,
  };
}

/** Times `newStops` as a route that leads away from `endStop`: later for 1, earlier for -1. */
function extendRoute(endStop, newStops, direction) {
  let { place, scheduledAt } = endStop;
  return listVisits(newStops, { origin: place }).flatMap((visit) => {
    scheduledAt = addMinutes(scheduledAt, direction * estimateLegMinutes(place, visit.place));
    place = visit.place;
    return visit.stops.map((stop) => ({ ...stop, scheduledAt }));
  });
}

/** Finds a stop of the same type and place that is later than all stops of `newStop`'s rider. */
function findStopToJoin(sortedStops, newStop) {
  const lastRiderStop = sortedStops.findLast((stop) => stop.riderId === newStop.riderId);
  return sortedStops.find(
    (stop) =>
      stop.type === newStop.type &&
      (!lastRiderStop || stop.scheduledAt > lastRiderStop.scheduledAt) &&
      isSamePlace(stop.place, newStop.place),
  );
}

/**
 * Appends `newStops` to the non-empty `stops`, whose times stay as they are. A new stop takes the
 * time of an existing one at its place. Otherwise a pickup goes before the first stop, and a
 * dropoff after the last. A dropoff's pickup must already be in `stops`.
 */
export function insertStops(stops, newStops) {
  const sortedStops = sortStops(stops);
  const joinedStops = [];
  const unjoinedStopsByType = { pickup: [], dropoff: [] };
  for (const newStop of newStops) {
    const existingStop = findStopToJoin(sortedStops, newStop);
    if (existingStop) joinedStops.push({ ...newStop, scheduledAt: existingStop.scheduledAt });
    else unjoinedStopsByType[newStop.type].push(newStop);
  }
  return [
    ...stops,
    ...joinedStops,
    ...extendRoute(sortedStops[0], unjoinedStopsByType.pickup, -1),
    ...extendRoute(sortedStops.at(-1), unjoinedStopsByType.dropoff, 1),
  ];
}

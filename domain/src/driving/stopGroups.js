import {
  groupConsecutiveStops,
  isFinishedStop,
  isOpenStop,
  listRides,
  sortBy,
} from '../common/index.js';
import { isUnstartedManifest } from '../manifests/index.js';
import { listAllowedStopEventKinds } from '../tripEvents/index.js';

/** Lists `{ id, type, place, scheduledAt, stops, isOpen }` per run of stops with one place and type. */
export function listStopGroups(manifest) {
  return groupConsecutiveStops(manifest.stops).map((stops) => {
    const openStop = stops.find(isOpenStop);
    const { type, place, scheduledAt } = openStop ?? stops[0];
    // A completed group manifest keeps its unserved stops pending.
    const isOpen = Boolean(openStop) && manifest.status !== 'completed';
    return { id: stops[0].id, type, place, scheduledAt, stops, isOpen };
  });
}

/** Returns when the vehicle arrived at a stop group that it is still serving, or undefined. */
export function getWaitStart(stopGroup) {
  return stopGroup.stops.find((stop) => stop.state === 'arrived')?.arrivedAt;
}

/**
 * Returns the group at which the vehicle waits, or else the first open one, or else the pickup of a
 * rider who is on board and has no dropoff.
 */
export function findNextStopGroup(stopGroups) {
  const openGroups = stopGroups.filter((stopGroup) => stopGroup.isOpen);
  return (
    sortBy(openGroups.filter(getWaitStart), getWaitStart).at(-1) ??
    openGroups[0] ??
    stopGroups.find(({ stops }) => stops.some((stop) => stop.state === 'onboard'))
  );
}

/** Lists `{ kind, stopId }` for each stop event that can be recorded at one of `stops`. */
export function listAllowedStopEvents(manifest, stops) {
  const unfinishedStops = new Set(stops.filter((stop) => !isFinishedStop(stop)));
  return listRides(manifest.stops).flatMap((ride) =>
    [ride.pickup, ride.dropoff]
      .filter((stop) => unfinishedStops.has(stop))
      .flatMap((stop) =>
        listAllowedStopEventKinds(manifest, ride, stop).map((kind) => ({ kind, stopId: stop.id })),
      ),
  );
}

/** Before Start, only dispatch and linked users can change a ride. */
export function listDriverStopEvents(manifest, stops) {
  return isUnstartedManifest(manifest) ? [] : listAllowedStopEvents(manifest, stops);
}

/** Returns the group status that follows when a group manifest goes as planned. */
export function suggestGroupStatus({ stops }) {
  const pendingStop = stops.find((stop) => stop.state === 'pending');
  if (!pendingStop) return 'completed';
  if (stops.some((stop) => stop.state === 'arrived')) return 'in_transit';
  return pendingStop.type === 'pickup' ? 'arrived_pickup' : 'arrived_dropoff';
}

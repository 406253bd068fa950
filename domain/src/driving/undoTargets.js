import { LINKED_ROLES, listRides, sortBy } from '../common/index.js';
import { isUnstartedManifest } from '../manifests/index.js';

// The events of one tap have the same kind and time.
function selectLatestAction(events) {
  const latestEvent = sortBy(events, (event) => event.at).at(-1);
  return events.filter(({ kind, at }) => kind === latestEvent.kind && at === latestEvent.at);
}

function listLatestRideEvents(rides) {
  return rides.flatMap(({ pickup }) => pickup.eventHistory.slice(-1));
}

/** Lists the events of the latest action that staff took since Start, or else an undoable Start. */
export function listManifestUndoTargets(manifest) {
  const { undoableStartEventId, startedAt } = manifest;
  if (undoableStartEventId) {
    return [{ id: undoableStartEventId, kind: 'start_manifest', at: startedAt }];
  }
  if (!startedAt) return [];
  const staffEvents = listLatestRideEvents(listRides(manifest.stops)).filter(
    ({ at, byRole }) => at >= startedAt && !LINKED_ROLES.includes(byRole),
  );
  // On a cancelled manifest, a restored ride would stay cancelled.
  return selectLatestAction(
    staffEvents.filter(({ kind }) => kind !== 'cancel_stop' || manifest.status !== 'cancelled'),
  );
}

/** Lists the events of the latest action at `stops` that no later event of the same ride follows. */
export function listStopUndoTargets(manifest, stops) {
  if (isUnstartedManifest(manifest)) return [];
  const stopIds = new Set(stops.map((stop) => stop.id));
  return selectLatestAction(
    listLatestRideEvents(listRides(manifest.stops)).filter((event) => stopIds.has(event.stopId)),
  );
}

/** Lists the events of the latest action on the rides that start or end at one of `stops`. */
export function listRideUndoTargets(manifest, stops) {
  const rides = listRides(manifest.stops).filter(
    ({ pickup, dropoff }) => stops.includes(pickup) || stops.includes(dropoff),
  );
  return selectLatestAction(listLatestRideEvents(rides));
}

export function createUndoEvents(targetEvents) {
  return targetEvents.map((event) => ({ kind: 'undo_event', targetEventId: event.id }));
}

import { listRides } from '../common/index.js';

/**
 * Lists the rides whose check-in was rejected because they had been cancelled, each as
 * `{ pickup, events }` with the ride's rejected events.
 */
export function listRejectedRides(manifest, rejectedEvents) {
  const cancelledRideEvents = rejectedEvents.filter((event) => event.code === 'ride_cancelled');
  return listRides(manifest.stops)
    .map(({ pickup, dropoff }) => ({
      pickup,
      events: cancelledRideEvents.filter(({ stopId }) => [pickup.id, dropoff?.id].includes(stopId)),
    }))
    .filter(({ events }) => events.some((event) => event.kind === 'check_in'));
}

/** Lists the events, without ids, that undo a ride's cancellation and repeat its rejected events. */
export function listRideRestorationEvents(manifest, { pickup, events }) {
  const repeatedEvents = events.map(({ kind, stopId, at, lat, lng }) => ({
    kind,
    stopId,
    at,
    lat,
    lng,
  }));
  const cancellation = pickup.eventHistory.at(-1);
  if (cancellation?.kind !== 'cancel_stop') return repeatedEvents;
  // The cancellation can have completed the manifest, which reopens only within an hour of its end.
  const [undoAt] = [events[0].at, manifest.endedAt].filter(Boolean).sort();
  return [{ kind: 'undo_event', targetEventId: cancellation.id, at: undoAt }, ...repeatedEvents];
}

import { groupBy, indexById, listDistinct, listStopGroups } from '@ridebell/domain';

// Each row has an `id`, and a `type` that selects its component.

function markLastRow(rows) {
  return rows.map((row, index) => ({ ...row, isLast: index === rows.length - 1 }));
}

/** Lists a row per place. A place that riders share is followed by a nested row per rider. */
export function listStopRows(manifest) {
  const rows = listStopGroups(manifest).flatMap((stopGroup) => {
    const placeRow = { id: `place ${stopGroup.id}`, type: 'stop', stopGroup, isNested: false };
    if (stopGroup.stops.length === 1) return [placeRow];
    const riderRows = stopGroup.stops.map((stop) => ({
      id: stop.id,
      type: 'stop',
      stopGroup: { ...stopGroup, scheduledAt: stop.scheduledAt, stops: [stop] },
      isNested: true,
      hasOwnTime: stop.scheduledAt !== stopGroup.scheduledAt,
    }));
    return [placeRow, ...riderRows];
  });
  return markLastRow(rows);
}

/** Lists the event log newest first. An undo has its `targetEvent`, which `isUndone`. */
export function listEventRows(events) {
  const eventById = indexById(events);
  const undoneIds = new Set(
    events.filter((event) => event.status === 'applied').map((event) => event.targetEventId),
  );
  const rows = events.map((event) => ({
    id: event.id,
    type: 'event',
    event,
    targetEvent: eventById.get(event.targetEventId),
    isUndone: undoneIds.has(event.id),
  }));
  return markLastRow(rows.reverse());
}

function findCommonValue(deliveries, field) {
  const values = listDistinct(deliveries.map((delivery) => delivery[field]));
  return values.length === 1 ? values[0] : null;
}

/**
 * Lists a row per alert, followed by a row per recipient. An alert's `title` or `body` is null when
 * its recipients were sent different texts.
 */
export function listDeliveryRows(allDeliveries) {
  const deliveriesByAlert = groupBy(
    allDeliveries,
    ({ eventId, kind, createdAt }) => eventId ?? `${kind} ${createdAt}`,
  );
  return [...deliveriesByAlert].flatMap(([alertKey, deliveries]) =>
    markLastRow([
      {
        id: `alert ${alertKey}`,
        type: 'alert',
        kind: deliveries[0].kind,
        createdAt: deliveries[0].createdAt,
        title: findCommonValue(deliveries, 'title'),
        body: findCommonValue(deliveries, 'body'),
      },
      ...deliveries.map((delivery) => ({ id: delivery.id, type: 'delivery', delivery })),
    ]),
  );
}

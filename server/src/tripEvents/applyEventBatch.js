import { randomUUID } from 'node:crypto';
import {
  applyTripEvent,
  isBeyondClockSkew,
  isPlausiblePoint,
  STOP_EVENT_KINDS,
} from '@ridebell/domain';
import { assertEventAllowed, findDriverRejection } from './eventSender.js';

/** Returns the event as it is logged: with its author, and only the fields that its kind uses. */
export function normalizeEvent(event, { actor, manifestId, now }) {
  const { id, kind } = event;
  return {
    manifestId,
    id,
    kind,
    at: isBeyondClockSkew(event.at, now) ? now : event.at,
    stopId: STOP_EVENT_KINDS.includes(kind) ? event.stopId : null,
    targetEventId: kind === 'undo_event' ? event.targetEventId : null,
    groupStatus: kind === 'group_status' ? event.groupStatus : null,
    note: event.note,
    ...(isPlausiblePoint(event) && { lat: event.lat, lng: event.lng }),
    byUserId: actor.user.id,
    byRole: actor.role,
  };
}

/** Lists the log rows for an event and its outcome. An implied arrival is logged before it. */
export function listLogRows({ event, outcome }) {
  const row = {
    ...event,
    status: outcome.status,
    rejectionCode: outcome.code,
    rejectionReason: outcome.message,
  };
  return outcome.hasImpliedArrival
    ? [{ ...row, id: randomUUID(), kind: 'arrive', note: null }, row]
    : [row];
}

function createResendResult({ id, status, rejectionCode, rejectionReason, byUserId }, userId) {
  if (status !== 'rejected') return { id, status: 'duplicate' };
  // A reason can name a rider, so only the event's author reads it.
  const message = byUserId === userId ? rejectionReason : 'This step was not accepted.';
  return { id, status, code: rejectionCode, message };
}

/**
 * Applies events in order, without I/O. `loggedRowById` holds the rows of the events that were sent
 * before. Returns the resulting `manifest`, a result per event, and `{ event, outcome }` per new one.
 */
export function applyEventBatch(
  initialManifest,
  inputEvents,
  { sender, actor, loggedRowById, now },
) {
  const knownRowById = new Map(loggedRowById);
  const newEvents = [];
  let manifest = initialManifest;

  const results = inputEvents.map((inputEvent) => {
    const knownRow = knownRowById.get(inputEvent.id);
    if (knownRow) return createResendResult(knownRow, actor.user.id);

    assertEventAllowed(manifest, sender, inputEvent);
    const event = normalizeEvent(inputEvent, { actor, manifestId: manifest.id, now });
    const outcome = findDriverRejection(manifest, sender, event) ?? applyTripEvent(manifest, event);
    if (outcome.undoneEvent) event.stopId = outcome.undoneEvent.stopId;

    manifest = outcome.manifest;
    newEvents.push({ event, outcome });
    knownRowById.set(event.id, listLogRows({ event, outcome }).at(-1));
    return { id: event.id, status: outcome.status, code: outcome.code, message: outcome.message };
  });
  return { manifest, results, newEvents };
}

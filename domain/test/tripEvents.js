import assert from 'node:assert/strict';
import { applyTripEvent } from '../index.js';
import { createInstant, createManifest } from './builders.js';

export function createEvent(kind, { localTime = '08:00', ...overrides } = {}) {
  return { id: kind, kind, at: createInstant(localTime), byRole: 'driver', ...overrides };
}

export const START_EVENT = createEvent('start_manifest', { localTime: '07:35' });

export function createStopEvent(kind, stopId, overrides) {
  return createEvent(kind, { id: `${kind} ${stopId}`, stopId, ...overrides });
}

export function createUndoEvent(targetEvent, overrides) {
  return createEvent('undo_event', { targetEventId: targetEvent.id, ...overrides });
}

export function createGroupStatusEvent(groupStatus, overrides) {
  return createEvent('group_status', { groupStatus, ...overrides });
}

/** Applies set-up events, and fails if one of them is not applied. */
export function applyEvents(manifest, events) {
  return events.reduce((currentManifest, event) => {
    const outcome = applyTripEvent(currentManifest, event);
    assert.equal(outcome.status, 'applied', `Set-up event "${event.id}" is ${outcome.status}`);
    return outcome.manifest;
  }, manifest);
}

export function createStartedManifest(events = [], manifest = createManifest()) {
  return applyEvents(manifest, [START_EVENT, ...events]);
}

export function getStop(manifest, stopId) {
  return manifest.stops.find((stop) => stop.id === stopId);
}

/** Lists the states of a rider's stops, or of a group's stops when `riderId` is null. */
export function listStopStates(manifest, riderId = null) {
  return manifest.stops.filter((stop) => stop.riderId === riderId).map((stop) => stop.state);
}

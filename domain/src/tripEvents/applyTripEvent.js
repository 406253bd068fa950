import { summarizeManifest } from '../manifests/index.js';
import {
  applyCancellationEvent,
  applyGroupStatusEvent,
  applyStartEvent,
} from './applyManifestEvent.js';
import { applyStopEvent } from './applyStopEvent.js';
import { applyUndoEvent } from './applyUndoEvent.js';

export { listAllowedStopEventKinds } from './applyStopEvent.js';

const HANDLERS_BY_KIND = {
  start_manifest: applyStartEvent,
  arrive: applyStopEvent,
  check_in: applyStopEvent,
  check_out: applyStopEvent,
  no_show: applyStopEvent,
  cancel_stop: applyStopEvent,
  undo_event: applyUndoEvent,
  group_status: applyGroupStatusEvent,
  cancel_manifest: applyCancellationEvent,
};

/**
 * Applies a trip event, which carries its author's role as `byRole`, without changing `manifest`.
 * Returns `{ status, manifest }`, where `status` is one of:
 * - 'applied', with `hasImpliedArrival` for a stop event and `undoneEvent` for an undo;
 * - 'duplicate', when the transition is already recorded;
 * - 'rejected', with a `code` and a `message` for the user.
 */
export function applyTripEvent(manifest, event) {
  const outcome = HANDLERS_BY_KIND[event.kind](manifest, event);
  if (outcome.status !== 'applied') return { ...outcome, manifest };
  const lastEventAt = manifest.lastEventAt > event.at ? manifest.lastEventAt : event.at;
  return { ...outcome, manifest: { ...outcome.manifest, lastEventAt } };
}

/** Applies `events` in order. Returns the `manifest`, the `appliedEvents` and the first `rejection`. */
export function applyTripEvents(initialManifest, events, byRole) {
  const appliedEvents = [];
  let manifest = initialManifest;
  let rejection = null;
  for (const event of events) {
    const outcome = applyTripEvent(manifest, { ...event, byRole });
    manifest = outcome.manifest;
    if (outcome.status === 'applied') appliedEvents.push(event);
    if (outcome.status === 'rejected') rejection ??= outcome;
  }
  if (appliedEvents.length > 0) manifest = { ...manifest, ...summarizeManifest(manifest) };
  return { manifest, appliedEvents, rejection };
}

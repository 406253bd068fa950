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

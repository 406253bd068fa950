import { getMinutesBetween } from '../common/index.js';
import { findPickupByEventId } from '../tripEvents/index.js';

const EARLY_START_MINUTES = 60;

function isEarlyStart(manifest, { kind, at }) {
  if (kind !== 'start_manifest') return false;
  return getMinutesBetween(at, manifest.stops[0].scheduledAt) > EARLY_START_MINUTES;
}

function isEarlyNoShow(manifest, { kind, stopId, at }) {
  if (kind !== 'no_show') return false;
  return manifest.stops.some((stop) => stop.id === stopId && at < stop.scheduledAt);
}

function undoesOthersCancellation(manifest, { kind, targetEventId }) {
  if (kind !== 'undo_event') return false;
  const target = findPickupByEventId(manifest, targetEventId)?.eventHistory.at(-1);
  return target?.kind === 'cancel_stop' && target.byRole !== 'driver';
}

/** Lists why a driver must confirm the `events` that turn the manifest `before` into `after`. */
export function listConfirmationReasons(before, events, after) {
  const hasEvent = (isMatch) => events.some((event) => isMatch(before, event));
  return [
    hasEvent(isEarlyStart) && 'early_start',
    hasEvent(isEarlyNoShow) && 'early_no_show',
    hasEvent(undoesOthersCancellation) && 'ride_restoration',
    before.status === 'in_progress' && after.status === 'completed' && 'completion',
  ].filter(Boolean);
}

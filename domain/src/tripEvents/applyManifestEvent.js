import { getMinutesBetween } from '../common/index.js';
import {
  createAppliedOutcome,
  createRejectedOutcome,
  createStatusRejection,
  DUPLICATE_OUTCOME,
} from './outcomes.js';
import { deriveManifestState } from './rideStates.js';

const MAX_EARLY_START_HOURS = 12;
const ARRIVAL_STOP_TYPES = { arrived_pickup: 'pickup', arrived_dropoff: 'dropoff' };

export function applyStartEvent(manifest, { id, at }) {
  if (manifest.startedAt) return DUPLICATE_OUTCOME;
  if (manifest.status !== 'scheduled') return createStatusRejection(manifest);
  if (getMinutesBetween(at, manifest.stops[0].scheduledAt) > MAX_EARLY_START_HOURS * 60) {
    const message = `A trip can start at most ${MAX_EARLY_START_HOURS} hours before its first stop.`;
    return createRejectedOutcome('start_too_early', message);
  }
  const startedFields = { status: 'in_progress', startedAt: at, undoableStartEventId: id };
  return createAppliedOutcome(deriveManifestState({ ...manifest, ...startedFields }, at));
}

export function applyCancellationEvent(manifest, { at, note }) {
  if (manifest.status === 'cancelled') return DUPLICATE_OUTCOME;
  if (manifest.status === 'completed') return createStatusRejection(manifest);
  const cancelledFields = {
    status: 'cancelled',
    endedAt: at,
    cancellationNote: note ?? null,
    undoableStartEventId: null,
    ...(manifest.kind === 'group' && { groupStatus: 'cancelled', groupNote: note ?? null }),
  };
  return createAppliedOutcome(deriveManifestState({ ...manifest, ...cancelledFields }, at));
}

function advanceGroupStops(stops, groupStatus, at) {
  if (groupStatus === 'delayed' || groupStatus === 'other') return stops;
  const arrivalType = ARRIVAL_STOP_TYPES[groupStatus];
  if (stops.some((stop) => stop.state === 'arrived' && stop.type === arrivalType)) return stops;
  const arrivalStop = stops.find((stop) => stop.state === 'pending' && stop.type === arrivalType);
  return stops.map((stop) => {
    if (stop === arrivalStop) return { ...stop, state: 'arrived', arrivedAt: at };
    // Moving on, or arriving at another stop, means that the vehicle has left this one.
    if (stop.state !== 'arrived') return stop;
    return { ...stop, state: 'done', [stop.type === 'pickup' ? 'checkInAt' : 'checkOutAt']: at };
  });
}

export function applyGroupStatusEvent(manifest, event) {
  const { groupStatus, note, at } = event;
  if (manifest.kind !== 'group') {
    return createRejectedOutcome('wrong_manifest_kind', 'Only a group trip has a group status.');
  }
  if (!groupStatus) return createRejectedOutcome('group_status_required', 'Choose a status.');
  if (groupStatus === 'cancelled') return applyCancellationEvent(manifest, event);
  if (groupStatus === 'completed' && manifest.status === 'completed') return DUPLICATE_OUTCOME;
  if (manifest.status !== 'in_progress') return createStatusRejection(manifest);
  if (groupStatus === 'other' && !note) {
    return createRejectedOutcome('note_required', 'Add a note that says what happened.');
  }
  const groupNote = note ?? null;
  if (groupStatus === manifest.groupStatus && groupNote === manifest.groupNote) {
    return DUPLICATE_OUTCOME;
  }
  return createAppliedOutcome({
    ...manifest,
    groupStatus,
    groupNote,
    undoableStartEventId: null,
    stops: advanceGroupStops(manifest.stops, groupStatus, at),
    ...(groupStatus === 'completed' && { status: 'completed', endedAt: at }),
  });
}

import { GROUP_STATUSES, groupBy } from '../common/index.js';
import { createUndoEvents, listAllowedStopEvents, listRideUndoTargets } from '../driving/index.js';
import { applyTripEvents } from '../tripEvents/index.js';

// An action is `{ kind, events }`, whose events have no `id` or `at` yet. An undo also has its
// `targetEvents`.

// Whether a rider is missing or cancels is decided for one rider at a time.
const SHARED_STOP_EVENT_KINDS = ['arrive', 'check_in', 'check_out'];

export function applyDispatchEvents(manifest, events, at) {
  return applyTripEvents(
    manifest,
    events.map((event) => ({ ...event, at })),
    'dispatcher',
  );
}

function createAction(events) {
  return { kind: events[0].kind, events };
}

function createUndoAction(targetEvents) {
  return { kind: 'undo_event', events: createUndoEvents(targetEvents), targetEvents };
}

function isApplicable(manifest, { events }, now) {
  const { appliedEvents, rejection } = applyDispatchEvents(manifest, events, now);
  return appliedEvents.length > 0 && !rejection;
}

function findStopUndoAction(manifest, stops, now) {
  const action = createUndoAction(listRideUndoTargets(manifest, stops));
  const isRideStillCancelled =
    manifest.status === 'cancelled' && action.targetEvents[0]?.kind === 'cancel_stop';
  return !isRideStillCancelled && isApplicable(manifest, action, now) ? action : null;
}

/** Lists what dispatch can record at one stop, or at all `stops` of a shared place at once. */
export function listStopActions(manifest, stops, now) {
  const isOffered = ({ kind }) => stops.length === 1 || SHARED_STOP_EVENT_KINDS.includes(kind);
  const events = listAllowedStopEvents(manifest, stops).filter(isOffered);
  const actions = [...groupBy(events, (event) => event.kind).values()].map(createAction);
  const undoAction = findStopUndoAction(manifest, stops, now);
  return undoAction?.targetEvents.every(isOffered) ? [...actions, undoAction] : actions;
}

/** Returns the action that starts the manifest or undoes its Start, or null if neither is allowed. */
export function findStartAction(manifest, now) {
  const { undoableStartEventId: id, startedAt: at } = manifest;
  const action = id
    ? createUndoAction([{ id, kind: 'start_manifest', at }])
    : createAction([{ kind: 'start_manifest' }]);
  return isApplicable(manifest, action, now) ? action : null;
}

/** Leaves out 'cancelled', because dispatch cancels the manifest itself. */
export function listGroupStatusActions({ kind, status }) {
  if (kind !== 'group' || status !== 'in_progress') return [];
  return GROUP_STATUSES.filter((groupStatus) => groupStatus !== 'cancelled').map((groupStatus) =>
    createAction([{ kind: 'group_status', groupStatus }]),
  );
}

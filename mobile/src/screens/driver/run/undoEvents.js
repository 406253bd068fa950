export function createUndoEvents(targetEvents) {
  return targetEvents.map((event) => ({ kind: 'undo_event', targetEventId: event.id }));
}

import { applyTripEvents, indexById } from '@ridebell/domain';
import { replaceEqualDeep } from '@tanstack/react-query';

// A run is what a driver's phone holds for one manifest:
// - `serverManifest`: the server's manifest without any of `pendingEvents`;
// - `pendingEvents`: the events that the server has not acknowledged, oldest first;
// - `manifest`: `serverManifest` with `pendingEvents` applied, which the screens render;
// - `deferredManifest`: the newest manifest that was fetched while events were pending;
// - `rejectedEvents`: events with the server's `code` and `message`, until the driver has seen them;
// - `isShared`: whether the driver started or resumed this manifest last;
// - `isRemoved`: whether the manifest is no longer one of the driver's.

/** Applies a driver's events. Returns the `manifest`, the `appliedEvents` and the first `rejection`. */
export function applyDriverEvents(manifest, events) {
  return applyTripEvents(manifest, events, 'driver');
}

/** Sets a run's `manifest` from its `serverManifest` and `pendingEvents`. */
export function replayPendingEvents(run) {
  const { manifest } = applyDriverEvents(run.serverManifest, run.pendingEvents);
  return { ...run, manifest: replaceEqualDeep(run.manifest, manifest) };
}

export function hasUnresolvedEvents(run) {
  return run.pendingEvents.length > 0 || run.rejectedEvents.length > 0;
}

/** Queues the `events` that change the manifest. Throws the reason if the rules reject one. */
export function appendEvents(run, events) {
  const { manifest, appliedEvents, rejection } = applyDriverEvents(run.manifest, events);
  if (rejection) throw new Error(rejection.message);
  return { ...run, manifest, pendingEvents: [...run.pendingEvents, ...appliedEvents] };
}

// A rider's name and needs change without a new revision, so `candidate` wins a tie.
function selectNewerManifest(current, candidate) {
  return !candidate || current?.revision > candidate.revision ? current : candidate;
}

/** Merges a fetched manifest into its run, which is undefined for a new one. */
export function mergeFetchedManifest(run, manifest) {
  if (!run) {
    return {
      id: manifest.id,
      serverManifest: manifest,
      manifest,
      pendingEvents: [],
      rejectedEvents: [],
      isShared: false,
      isRemoved: false,
    };
  }
  // The fetched manifest may already include pending events, and replaying them is not idempotent.
  if (run.pendingEvents.length > 0) {
    return { ...run, deferredManifest: selectNewerManifest(run.deferredManifest, manifest) };
  }
  const serverManifest = replaceEqualDeep(
    run.serverManifest,
    selectNewerManifest(run.serverManifest, manifest),
  );
  if (serverManifest === run.serverManifest && !run.isRemoved) return run;
  return replayPendingEvents({ ...run, serverManifest, isRemoved: false });
}

// An event and the driver's own undo of it cancel out, so their rejections need no attention.
function omitUndoneEvents(events) {
  const eventIds = new Set(events.map((event) => event.id));
  const targetIds = new Set(events.map((event) => event.targetEventId));
  return events.filter((event) => !targetIds.has(event.id) && !eventIds.has(event.targetEventId));
}

/** Merges the response to posted events. A former driver gets no `manifest`, or another driver's. */
export function mergeEventResults(run, { results, manifest }) {
  const resultById = indexById(results);
  const newRejectedEvents = run.pendingEvents.flatMap((event) => {
    const { status, code, message } = resultById.get(event.id) ?? {};
    return status === 'rejected' ? [{ ...event, code, message }] : [];
  });
  const isRemoved = manifest?.driverId !== run.serverManifest.driverId;
  return replayPendingEvents({
    ...run,
    serverManifest: isRemoved
      ? run.serverManifest
      : selectNewerManifest(manifest, run.deferredManifest),
    deferredManifest: undefined,
    pendingEvents: run.pendingEvents.filter((event) => !resultById.has(event.id)),
    rejectedEvents: omitUndoneEvents([...run.rejectedEvents, ...newRejectedEvents]),
    isRemoved,
  });
}

export function removeRejectedEvents(run, events) {
  const eventById = indexById(events);
  return { ...run, rejectedEvents: run.rejectedEvents.filter(({ id }) => !eventById.has(id)) };
}

import { isDeepStrictEqual } from 'node:util';
import { indexById, summarizeManifest } from '@ridebell/domain';
import { manifests, stops, tripEvents } from '../db/schema/index.js';
import { defineInsertWrite, defineUpsertWrite, executeWrites } from '../db/writes.js';

// A change is `{ before, after, events? }`: a manifest as it is stored (null for a new one), as it
// will be, and the rows to add to its event log.

const createManifestWrite = defineUpsertWrite(manifests);
const createStopWrite = defineUpsertWrite(stops);
const createEventWrite = defineInsertWrite(tripEvents);

/** Returns the manifest as its next revision, with the summary fields calculated again. */
export function createRevision(manifest) {
  return { ...manifest, ...summarizeManifest(manifest), revision: manifest.revision + 1 };
}

export function listChangedStops({ before, after }) {
  const previousStopById = indexById(before?.stops ?? []);
  return after.stops.filter((stop) => !isDeepStrictEqual(stop, previousStopById.get(stop.id)));
}

function listRemovedStops({ before, after }, now) {
  const stopById = indexById(after.stops);
  return (before?.stops ?? [])
    .filter((stop) => !stopById.has(stop.id))
    .map((stop) => ({ ...stop, deletedAt: now }));
}

/** Lists the writes of changes whose `after` comes from `createRevision`, or is `before` itself. */
export function listManifestWrites(changes, now) {
  const revisions = changes.filter(({ before, after }) => after !== before);
  return [
    createManifestWrite(revisions.map((change) => change.after)),
    createStopWrite(
      revisions.flatMap((change) => [
        ...listChangedStops(change),
        ...listRemovedStops(change, now),
      ]),
    ),
    createEventWrite(changes.flatMap((change) => change.events ?? [])),
  ];
}

/** Each `before` must be locked. */
export function storeManifests({ database, now }, changes) {
  return executeWrites(database, listManifestWrites(changes, now));
}

import { isDeepStrictEqual } from 'node:util';
import { indexById, summarizeManifest } from '@ridebell/domain';
import { defineBulkInsert, defineBulkUpsert } from '../db/queryHelpers.js';
import { manifests, stops, tripEvents } from '../db/schema/index.js';

// A change is `{ before, after, events? }`: a manifest as it is stored (null for a new one), as it
// will be, and the rows to add to its event log.

const upsertManifests = defineBulkUpsert(manifests);
const upsertStops = defineBulkUpsert(stops);
export const insertTripEvents = defineBulkInsert(tripEvents);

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

/** Writes changes whose `after` comes from `createRevision`. Each `before` must be locked. */
export async function storeManifests({ database, now }, changes) {
  await upsertManifests(
    database,
    changes.map((change) => change.after),
  );
  await upsertStops(
    database,
    changes.flatMap((change) => [...listChangedStops(change), ...listRemovedStops(change, now)]),
  );
  await insertTripEvents(
    database,
    changes.flatMap((change) => change.events ?? []),
  );
}

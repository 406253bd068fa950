import { isDeepStrictEqual } from 'node:util';
import { sql } from 'drizzle-orm';
import { loadManifestAudience } from '../access/audience.js';
import { iterateBatches } from '../db/batches.js';
import { listTripChangeAlerts } from '../notifications/alerts/tripChangeAlerts.js';
import { storeAlerts } from '../notifications/storeAlerts.js';
import { createRevision, storeManifests } from './storeManifests.js';

// A reopened manifest keeps its shortened span, because another one may hold the freed time.
function createChangeRevision({ before, after }) {
  const revision = createRevision(after);
  const keepsSpan = before?.startedAt && revision.spanEnd > before.spanEnd;
  return keepsSpan
    ? { ...revision, spanStart: before.spanStart, spanEnd: before.spanEnd }
    : revision;
}

/** A long save lets other requests run after each batch of this many manifests. */
export const MANIFEST_BATCH_SIZE = 15;

async function storeInBatches(transaction, changes) {
  // One batch can move a manifest into a span that a later batch vacates.
  if (changes.length > MANIFEST_BATCH_SIZE) {
    await transaction.database.execute(sql`set constraints all deferred`);
  }
  for await (const batch of iterateBatches(changes, MANIFEST_BATCH_SIZE)) {
    await storeManifests(transaction, batch);
  }
}

/**
 * Stores changes with the alerts from `listAlerts(audience, changes)`, and publishes them when the
 * transaction commits. Returns the stored manifests.
 */
export async function commitChanges(transaction, changes, listAlerts) {
  if (changes.length === 0) return [];
  const { database, realtime } = transaction;
  const revisedChanges = changes.map((change) => ({
    ...change,
    after: createChangeRevision(change),
  }));
  const versions = revisedChanges.flatMap(({ before, after }) =>
    before ? [before, after] : [after],
  );
  const audience = await loadManifestAudience(database, versions);

  // The alerts are composed while PostgreSQL writes. Neither may outlive the transaction.
  const alertListing = listAlerts(audience, revisedChanges);
  const storing = storeInBatches(transaction, revisedChanges);
  await Promise.allSettled([alertListing, storing]);
  await storing;
  await storeAlerts(transaction, await alertListing);

  const storedManifests = revisedChanges.map((change) => change.after);
  transaction.afterCommit(() => {
    realtime.publishPlanChange(storedManifests.map((manifest) => manifest.id));
    realtime.requestRefresh([...audience.membersByUserId.keys()], 'trips');
  });
  return storedManifests;
}

function createNextVersion({ before, after }, now) {
  const isDriverReplaced =
    before?.isPublished && (before.driverId !== after.driverId || !after.isPublished);
  const formerDrivers = isDriverReplaced
    ? [...after.formerDrivers, { driverId: before.driverId, replacedAt: now }]
    : after.formerDrivers;
  return { ...after, formerDrivers, version: after.version + 1 };
}

export function isEffectiveChange({ before, after }) {
  return !isDeepStrictEqual(before, after);
}

/** Commits edits of the plan as new versions, with a `trip_changed` alert per affected user. */
export function commitPlanChanges(transaction, changes) {
  const versionedChanges = changes.map((change) => ({
    ...change,
    after: createNextVersion(change, transaction.now),
  }));
  return commitChanges(transaction, versionedChanges, listTripChangeAlerts);
}

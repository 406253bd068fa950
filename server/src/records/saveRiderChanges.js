import { indexById, riderSchema } from '@ridebell/domain';
import { iterateBatches } from '../db/batches.js';
import { buildBulkInsert, buildUpsertAssignments, serializeRows } from '../db/bulkInserts.js';
import { definePreparedQuery } from '../db/preparedQueries.js';
import { riders } from '../db/schema/index.js';
import { isEffectiveChange } from '../manifests/commitChanges.js';
import { invalidateSnapshots } from '../realtime/changeChannel.js';
import { findFormerPlaces } from './addressChanges.js';
import { createSearchFields } from './recordQueries.js';
import { riderRecordType } from './riderRecords.js';

// `riderUserId` is not among these, so a link that is revoked meanwhile stays revoked.
const UPDATED_FIELDS = [
  ...Object.keys(riderSchema.shape),
  'formerPlaces',
  'importedPlaces',
  'sortKey',
  'searchText',
];

const upsertRiders = definePreparedQuery('save_rider_changes', (database) =>
  buildBulkInsert(database, riders).onConflictDoUpdate({
    target: riders.id,
    set: buildUpsertAssignments(UPDATED_FIELDS),
  }),
);

async function storeBatch(transaction, orgId, changes) {
  if (changes.length === 0) return [];
  const updates = changes.filter(({ before }) => before);
  const formerPlaceLists = await findFormerPlaces(transaction, updates);
  const rows = [
    ...updates.map(({ after }, index) => ({ ...after, formerPlaces: formerPlaceLists[index] })),
    ...changes.filter(({ before }) => !before).map(({ after }) => after),
  ].map((rider) => ({ ...rider, ...createSearchFields(rider), orgId }));
  await upsertRiders(transaction.database, { rowsJson: serializeRows(riders, rows) });
  return rows;
}

/**
 * Stores many rider changes `{ before, after }` with the effects of a single edit. `before` is null
 * for a new rider. The caller holds the organization's lock. Returns `addressChangedCount`, the
 * saved riders with future stops at a former place, and `overloadedManifests`.
 */
export async function saveRiderChanges(transaction, organization, changes) {
  let addressChangedCount = 0;
  for await (const batch of iterateBatches(changes)) {
    const rows = await storeBatch(transaction, organization.id, batch.filter(isEffectiveChange));
    addressChangedCount += rows.filter((row) => row.formerPlaces).length;
  }
  // Every snapshot depends on its organization's id. The riders' ids would exceed a NOTIFY payload.
  await invalidateSnapshots(transaction, [organization.id]);

  const overloadedManifests = [];
  for (const change of changes.filter(({ before }) => before)) {
    const result = await riderRecordType.finishUpdate(transaction, organization, change);
    overloadedManifests.push(...result.overloadedManifests);
  }
  return { addressChangedCount, overloadedManifests: [...indexById(overloadedManifests).values()] };
}

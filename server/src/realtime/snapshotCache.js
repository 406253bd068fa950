import { listManifestRiderIds } from '@ridebell/domain';
import { loadSnapshot } from '../access/manifestAccess.js';
import { isAnyOf } from '../db/conditions.js';
import { manifests } from '../db/schema/index.js';

function listDependencyIds({ manifest, audience }) {
  return [
    manifest.id,
    manifest.orgId,
    manifest.driverId,
    manifest.vehicleId,
    ...listManifestRiderIds(manifest),
    ...audience.membersByUserId.keys(),
  ];
}

/**
 * Caches snapshots (`{ manifest, audience }`), so that a position or a room join needs no query.
 * An entry is dropped when a manifest, record, user or organization that it depends on changes.
 */
export function createSnapshotCache(database) {
  const entries = new Map();

  async function loadEntrySnapshot(manifestId, entry) {
    try {
      const snapshot = await loadSnapshot(database, manifestId);
      entry.manifest = snapshot?.manifest;
      if (snapshot) entry.dependencyIds = new Set(listDependencyIds(snapshot));
      return snapshot;
    } finally {
      if (!entry.dependencyIds) entries.delete(manifestId);
    }
  }

  return {
    getSnapshot(manifestId) {
      if (!entries.has(manifestId)) {
        const newEntry = { manifest: null, dependencyIds: null };
        newEntry.snapshot = loadEntrySnapshot(manifestId, newEntry);
        entries.set(manifestId, newEntry);
      }
      const entry = entries.get(manifestId);
      entry.isRecentlyUsed = true;
      return entry.snapshot;
    },

    /**
     * Replaces a cached manifest after trip events, which leave its audience unchanged. An entry
     * that does not hold `before` may have newer records than `after`, and is dropped.
     */
    replaceManifest(before, after) {
      const entry = entries.get(before.id);
      if (entry?.manifest !== before) {
        entries.delete(before.id);
        return;
      }
      entry.manifest = after;
      entry.snapshot = entry.snapshot.then(({ audience }) => ({ manifest: after, audience }));
    },

    invalidateIds(ids) {
      for (const [manifestId, { dependencyIds }] of entries) {
        // An entry that is still loading may have read the old rows.
        if (!dependencyIds || ids.some((id) => dependencyIds.has(id))) entries.delete(manifestId);
      }
    },

    invalidateAll() {
      entries.clear();
    },

    /** Drops the entries whose manifest has a newer revision in the database. */
    async evictOutdatedEntries() {
      const rows = await database
        .select({ id: manifests.id, revision: manifests.revision })
        .from(manifests)
        .where(isAnyOf(manifests.id, [...entries.keys()]));
      for (const { id, revision } of rows) {
        if (entries.get(id)?.manifest?.revision < revision) entries.delete(id);
      }
    },

    /** Drops the entries that were not read since the previous call. */
    evictUnusedEntries() {
      for (const [manifestId, entry] of entries) {
        if (entry.isRecentlyUsed) entry.isRecentlyUsed = false;
        else entries.delete(manifestId);
      }
    },
  };
}

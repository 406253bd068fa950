import { appendSpeedSample, SECOND_MS, SPEED_SAMPLE_COUNT } from '@ridebell/domain';
import { desc, eq, sql } from 'drizzle-orm';
import { defineBulkInsert } from '../db/bulkInserts.js';
import { definePreparedQuery } from '../db/preparedQueries.js';
import { positions } from '../db/schema/index.js';

const FLUSH_DELAY_MS = SECOND_MS;

const insertPositions = defineBulkInsert(positions);

const queryLatestPositions = definePreparedQuery('latest_positions', (database) =>
  database
    .select()
    .from(positions)
    .where(eq(positions.manifestId, sql.placeholder('manifestId')))
    .orderBy(desc(positions.at))
    .limit(SPEED_SAMPLE_COUNT),
);

/** Moves a track to `position` and returns true, unless the track already has a newer one. */
export function advanceTrack(track, position) {
  if (track.position && position.at <= track.position.at) return false;
  track.position = position;
  track.speeds = appendSpeedSample(track.speeds, position.speed);
  return true;
}

/**
 * Keeps each manifest's track, `{ position, speeds, alertLevels }`, in memory, and inserts positions
 * in one batch per second. `alertLevels` caches the levels that `storeUniqueAlerts` has recorded.
 */
export function createPositionStore({ database, logger }) {
  let tracks = new Map();
  let idleTracks = new Map();
  let pendingRows = [];
  let flushTimer = null;

  async function loadTrack(manifestId) {
    const track = { position: null, speeds: [], alertLevels: new Map() };
    try {
      const rows = await queryLatestPositions(database, { manifestId });
      for (const row of rows.toReversed()) advanceTrack(track, row);
      return track;
    } catch (error) {
      tracks.delete(manifestId);
      idleTracks.delete(manifestId);
      throw error;
    }
  }

  async function flushPositions() {
    clearTimeout(flushTimer);
    flushTimer = null;
    const rows = pendingRows;
    pendingRows = [];
    try {
      await insertPositions(database, rows);
    } catch (error) {
      logger.error({ error, positionCount: rows.length }, 'Storing positions failed');
    }
  }

  return {
    flushPositions,

    getTrack(manifestId) {
      if (!tracks.has(manifestId)) {
        tracks.set(manifestId, idleTracks.get(manifestId) ?? loadTrack(manifestId));
      }
      return tracks.get(manifestId);
    },

    queuePositions(rows) {
      pendingRows.push(...rows);
      flushTimer ??= setTimeout(flushPositions, FLUSH_DELAY_MS);
    },

    /** Drops the tracks that were not read since the previous call. */
    evictUnusedTracks() {
      idleTracks = tracks;
      tracks = new Map();
    },
  };
}

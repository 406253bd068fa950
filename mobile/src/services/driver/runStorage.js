import { replayPendingEvents } from './runs';

/**
 * Keeps each user's runs on the device. A run is one value, so a manifest and its pending events
 * change atomically and no value holds more than one manifest. An index lists a user's runs.
 */
export function createRunStorage(keyValueStorage) {
  const getIndexKey = (userId) => `ridebell.runs.${userId}`;
  const getRunKey = (userId, runId) => `ridebell.runs.${userId}.${runId}`;

  async function readJson(key) {
    return JSON.parse(await keyValueStorage.getItem(key));
  }

  function writeJson(key, value) {
    return keyValueStorage.setItem(key, JSON.stringify(value));
  }

  async function readRunIds(userId) {
    return (await readJson(getIndexKey(userId))) ?? [];
  }

  return {
    async readRuns(userId) {
      const runIds = await readRunIds(userId);
      const runs = await Promise.all(runIds.map((runId) => readJson(getRunKey(userId, runId))));
      // The index lists a missing run if the process ended between the two writes.
      return runs.filter(Boolean).map(replayPendingEvents);
    },

    async writeRun(userId, { manifest, deferredManifest, ...storedRun }) {
      const runIds = await readRunIds(userId);
      if (!runIds.includes(storedRun.id)) {
        await writeJson(getIndexKey(userId), [...runIds, storedRun.id]);
      }
      await writeJson(getRunKey(userId, storedRun.id), storedRun);
    },

    async deleteRun(userId, runId) {
      await keyValueStorage.removeItem(getRunKey(userId, runId));
      const remainingIds = (await readRunIds(userId)).filter((id) => id !== runId);
      await writeJson(getIndexKey(userId), remainingIds);
    },
  };
}

import { addDays, getLocalDate } from '@ridebell/domain';
import { listDueEvents } from '../fakes/driveScript.js';
import { sendEvents } from '../fixtures/index.js';
import { isSeedId } from '../seed/seedIds.js';

function isDueSeededManifest({ id, scheduleId, status, isActive, spanStart }, now) {
  const isDue = isActive || (status === 'scheduled' && spanStart <= now);
  return isDue && (isSeedId(id) || isSeedId(scheduleId));
}

/**
 * Brings a scripted driver's seeded manifests up to the current time, and returns the one that is
 * in progress, or null. A manifest that a developer created is left as it is.
 */
export async function recordDueEvents(driver, { timeZone }) {
  const now = driver.server.clock.now();
  const today = getLocalDate(now, timeZone);
  const { items } = await driver.api.get(
    `/me/manifests?date=${addDays(today, -1)}&endDate=${addDays(today, 1)}`,
  );

  let runningManifest = null;
  for (const { id } of items.filter((summary) => isDueSeededManifest(summary, now))) {
    let manifest = await driver.api.get(`/manifests/${id}`);
    const events = listDueEvents(manifest, driver.script, now);
    if (events.length > 0) manifest = (await sendEvents(driver, manifest, events)).manifest;
    if (manifest.status === 'in_progress') runningManifest = manifest;
  }
  return runningManifest;
}

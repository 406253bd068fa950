import { groupBy, isSharingOverdue, sortBy } from '@ridebell/domain';
import { calculateScriptedPosition, listDueEvents } from '../fakes/driveScript.js';
import { sendEvents } from '../fixtures/index.js';

/**
 * Sets the server's clock if it is a fake one. An alert is dated by that clock, so with the system
 * clock the alerts of past events are all dated now.
 */
export async function setServerTime({ clock }, instant) {
  await clock.setInstant?.(instant);
}

export async function postScriptedPosition({ api, script }, manifest, at) {
  if (!script.hasGps) return;
  const positions = [calculateScriptedPosition(manifest, script, at)];
  await api.post(`/manifests/${manifest.id}/positions`, { positions });
}

/** Splits a manifest's due events into one request per minute. */
function listSteps({ provider, trip, manifest }, now) {
  const driver = provider.drivers[trip.driver];
  if (!driver.script || manifest.status !== 'scheduled') return [];
  const script = { ...driver.script, noShowRiderName: trip.noShowRiderName };
  const eventsByMinute = groupBy(listDueEvents(manifest, script, now), ({ at }) => at.slice(0, 16));
  return [...eventsByMinute.values()].map((events) => ({
    driver,
    manifest,
    events,
    at: events.at(-1).at,
  }));
}

/** Records, in chronological order, what the drivers of `{ provider, trip, manifest }` did by `now`. */
export async function replayTrips(server, seededTrips, now) {
  const steps = sortBy(
    seededTrips.flatMap((seededTrip) => listSteps(seededTrip, now)),
    ({ at }) => at,
  );
  for (const [at, concurrentSteps] of groupBy(steps, (step) => step.at)) {
    await setServerTime(server, at);
    await Promise.all(
      concurrentSteps.map(async ({ driver, manifest, events }) => {
        const { manifest: updatedManifest } = await sendEvents(driver, manifest, events);
        const isSharing =
          updatedManifest.status === 'in_progress' && !isSharingOverdue(updatedManifest, now);
        if (isSharing) await postScriptedPosition(driver, manifest, at);
      }),
    );
  }
}

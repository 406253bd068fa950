import { addDays, addMinutes, getLocalDate, resolveLocalTime } from '@ridebell/domain';
import { mapValuesConcurrently } from './mapValues.js';
import { seedProviders } from './providers.js';
import { postScriptedPosition, replayTrips, setServerTime } from './replayTrips.js';
import { addClosure, addPastTrip, addSchedule, addTodayTrip } from './trips.js';

const BOOKING_LEAD_MINUTES = 90;

/** Calls `mapTrip(provider, trip)` for one section of every definition, and returns the results by key. */
async function mapTrips(providers, section, mapTrip) {
  const results = Object.values(providers).map((provider) =>
    mapValuesConcurrently(provider.definition[section], (trip) => mapTrip(provider, trip)),
  );
  return Object.assign({}, ...(await Promise.all(results)));
}

/** Adds the manifests of `section`, drives them until `now`, and returns them by key. */
async function seedManifests({ server, providers, now }, section, addManifest) {
  const seededTrips = await mapTrips(providers, section, async (provider, trip) => ({
    provider,
    trip,
    manifest: await addManifest(provider, trip),
  }));
  await replayTrips(server, Object.values(seededTrips), now);
  return mapValuesConcurrently(seededTrips, ({ provider, manifest }) =>
    provider.admin.api.get(`/manifests/${manifest.id}`),
  );
}

/**
 * Fills an unseeded database through the API of `server`, which is `{ apiUrl, clock, timeZone? }`.
 * A fake clock is moved through the last two days and then restored. Returns:
 * - `providers`: `school`, `transfer` and `charter`, each with its records by name;
 * - `accounts`: by the keys of `TEST_LOGINS`, and `route4Driver`, whose manifest is in progress;
 * - `manifests` and `schedules`: by their keys in `data/`.
 */
export async function seedDemoData(server) {
  const now = server.clock.now();
  await setServerTime(server, addMinutes(now, -2 * 24 * 60));
  const { providers, accounts } = await seedProviders(server);
  const { timeZone } = providers.school.organization;
  const today = getLocalDate(now, timeZone);
  const yesterday = addDays(today, -1);
  const context = { server, providers, now };

  for (const provider of Object.values(providers)) {
    for (const closure of provider.definition.closures) await addClosure(provider, closure, today);
  }
  const schedules = await mapTrips(providers, 'schedules', (provider, trip) =>
    addSchedule(provider, trip, today),
  );

  await setServerTime(server, resolveLocalTime(yesterday, '06:30', timeZone));
  const pastManifests = await seedManifests(context, 'yesterdayTrips', (provider, trip) =>
    addPastTrip(provider, trip, yesterday),
  );
  await Promise.all(Object.values(accounts).map(({ api }) => api.post('/me/notifications/read')));

  await setServerTime(server, addMinutes(now, -BOOKING_LEAD_MINUTES));
  const todayManifests = await seedManifests(context, 'todayTrips', (provider, trip) =>
    addTodayTrip(provider, trip, now),
  );
  await setServerTime(server, now);

  return {
    providers,
    accounts: { ...accounts, route4Driver: providers.school.drivers['Sam Ortiz'] },
    manifests: { ...pastManifests, ...todayManifests },
    schedules,
  };
}

/** Posts one current position for each manifest of a `seedDemoData` result that is in progress with GPS. */
export async function postDemoPositions({ providers, manifests }) {
  const driverByName = Object.assign({}, ...Object.values(providers).map(({ drivers }) => drivers));
  const activeManifests = Object.values(manifests).filter(({ status }) => status === 'in_progress');
  for (const manifest of activeManifests) {
    const driver = driverByName[manifest.driver.name];
    await postScriptedPosition(driver, manifest, driver.server.clock.now());
  }
}

import { getLocalDate } from '@ridebell/domain';
import { startPositionEmitter } from '../fakes/positionEmitter.js';
import { PROVIDER_DEFINITIONS } from '../seed/data/index.js';
import { addDailyTrip, addRepeatedTrip } from './addMissingTrips.js';
import { recordDueEvents } from './recordDueEvents.js';
import { signInAsDriver, signInToProvider } from './sessions.js';

const UPDATE_INTERVAL_MS = 5000;

// A task is an async function that runs on every update.

function createTripTask(provider, trip) {
  if (trip.isRepeated) return () => addRepeatedTrip(provider, trip);
  let lastRunDate = null;
  return async () => {
    const today = getLocalDate(provider.server.clock.now(), provider.organization.timeZone);
    if (today === lastRunDate) return;
    lastRunDate = today;
    await addDailyTrip(provider, trip);
  };
}

/**
 * Plays the scripted dispatchers and drivers of a seeded `server`: adds the demo manifests that are
 * missing, records their events and emits their positions. A developer can edit or delete any
 * seeded record, so a failure stops no other task, and `onError` receives each distinct one once.
 */
export async function startDemoDrive(server, { onError }) {
  const tasks = [];
  const emitters = [];
  const reportedMessages = new Set();

  function reportError(error) {
    // A demo trip gives way to a schedule or a developer's manifest that holds its driver or vehicle.
    if (error.cause?.code === 'overlap' || reportedMessages.has(error.message)) return;
    reportedMessages.add(error.message);
    onError(error);
  }

  async function addDriverTask({ organization }, driverDefinition) {
    const driver = await signInAsDriver(server, driverDefinition);
    const emitter = startPositionEmitter(driver);
    emitters.push(emitter);
    tasks.push(async () => {
      const manifest = await recordDueEvents(driver, organization);
      if (driver.script.hasGps) emitter.setManifest(manifest);
    });
  }

  async function addProviderTasks(definition) {
    const provider = await signInToProvider(server, definition);
    tasks.push(
      ...Object.values(definition.todayTrips).map((trip) => createTripTask(provider, trip)),
    );
    for (const driver of definition.drivers.filter(({ script }) => script)) {
      await addDriverTask(provider, driver).catch(reportError);
    }
  }

  async function runTasks() {
    for (const runTask of tasks) await runTask().catch(reportError);
  }

  let activeUpdate = null;
  function runUpdate() {
    activeUpdate ??= runTasks().finally(() => {
      activeUpdate = null;
    });
    return activeUpdate;
  }

  for (const definition of Object.values(PROVIDER_DEFINITIONS)) {
    await addProviderTasks(definition).catch(reportError);
  }
  await runUpdate();
  const timer = setInterval(runUpdate, UPDATE_INTERVAL_MS);

  return {
    runUpdate,

    async stop() {
      clearInterval(timer);
      await activeUpdate;
      for (const emitter of emitters) emitter.stop();
    },
  };
}

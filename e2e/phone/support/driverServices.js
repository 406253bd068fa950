import { createTripScenario, waitUntil } from '@ridebell/dev/fixtures/index.js';
import { toInstant } from '@ridebell/domain';
import { createServices } from '@ridebell/mobile/src/services/createServices';
import { createSessionStore } from '@ridebell/mobile/src/services/sessionStore';
import { createDriverAdapters } from './driverApp.js';
import { startNetworkProxy } from './networkProxy.js';

const runningPhones = new Set();

afterEach(() => runningPhones.forEach((phone) => phone.closePhone()));

/** Starts the app's services without React, as Android does for the background task. */
export async function launchServices(apiUrl, adapters) {
  const proxy = await startNetworkProxy(apiUrl);
  proxy.setOnline(adapters.network.isOnline());
  const services = createServices({ adapters, apiUrl: proxy.apiUrl });

  const phone = {
    ...services,
    dropNextResponse: proxy.dropNextResponse,

    setOnline(isOnline) {
      proxy.setOnline(isOnline);
      adapters.network.setOnline(isOnline);
    },

    recordEvent(manifest, fields) {
      return services.eventQueue.recordEvents(manifest.id, [
        { at: toInstant(Date.now()), ...fields },
      ]);
    },

    /** Sends without backoff until no event is pending. */
    drainQueue: () =>
      waitUntil(async () => {
        await services.eventQueue.flushEvents();
        return services.runStore.getState().runs.every((run) => run.pendingEvents.length === 0);
      }),

    closePhone() {
      runningPhones.delete(phone);
      services.stopServices();
      proxy.closeProxy();
    },
  };
  runningPhones.add(phone);
  await services.runStore.loadRuns();
  return phone;
}

/** Creates a trip scenario, and returns it with its driver's `phone`, which has stored the manifest. */
export async function createPhoneScenario(server, options) {
  const scenario = await createTripScenario(server, { isStarted: true, ...options });
  const adapters = createDriverAdapters(server);
  await createSessionStore(adapters).startSession(scenario.driver);
  const phone = await launchServices(server.apiUrl, adapters);
  await phone.manifestSync.syncManifest(scenario.manifest.id);
  return { ...scenario, phone };
}

export function restartServices(apiUrl, phone) {
  phone.closePhone();
  return launchServices(apiUrl, phone.adapters);
}

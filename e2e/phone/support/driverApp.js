import { createTripScenario, waitUntil } from '@ridebell/dev/fixtures/index.js';
import { expectText, pressControl } from './actions.js';
import { createPhoneAdapters, launchApp } from './phoneApp.js';

export function createDriverAdapters(server) {
  const adapters = createPhoneAdapters(server);
  adapters.location.setPermission({ isGranted: true });
  return adapters;
}

/** Creates a trip scenario, and returns it with its driver's `app`, whose Today shows the manifest. */
export async function openToday(
  server,
  { adapters = createDriverAdapters(server), ...options } = {},
) {
  const scenario = await createTripScenario(server, options);
  const app = await launchApp(server, { account: scenario.driver, adapters });
  await expectText(options.isStarted ? 'Resume' : 'Start');
  return { ...scenario, app };
}

/** Like `openToday`, for a manifest in progress that is open in Run Manifest. */
export async function openRunManifest(server, options) {
  const scenario = await openToday(server, { isStarted: true, ...options });
  await pressControl('Resume');
  await expectText('Navigate');
  return scenario;
}

/** Waits until the app has stored its account, closes it and launches it again. */
export async function restartApp(server, app) {
  const { adapters } = app;
  await waitUntil(async () =>
    (await adapters.keyValueStorage.getItem('ridebell.queryCache'))?.includes('memberships'),
  );
  app.closeApp();
  return launchApp(server, { adapters });
}

export function fetchManifest({ admin, manifest }) {
  return admin.api.get(`/manifests/${manifest.id}`);
}

export async function listLoggedEvents({ admin, manifest }) {
  return (await admin.api.get(`/manifests/${manifest.id}/events?limit=500`)).items;
}

/** Resolves to the first event of `kind` in the server's log. */
export function waitForLoggedEvent(scenario, kind) {
  return waitUntil(async () =>
    (await listLoggedEvents(scenario)).find((event) => event.kind === kind),
  );
}

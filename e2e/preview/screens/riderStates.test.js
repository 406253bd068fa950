import { createTripScenario, requestLink, sendEvent } from '@ridebell/dev/fixtures/index.js';
import { captureScreen, expectText, pressControl } from '../support/actions.js';
import { test } from '../support/previewTest.js';

const RIDER_NAME = 'Maximiliana Featherstonehaugh-Oyelaran';

// Each screen is `[name, controls that open it, URL that it requests, text once it has loaded]`.
const SCREEN_SEQUENCES = [
  {
    title: "a driver's Today",
    role: 'driver',
    screens: [['driver-today', [], /\/me\/manifests/, 'Resume']],
  },
  {
    title: "a guardian's Map",
    role: 'guardian',
    screens: [['guardian-map', [/^Map tab/], /\/me\/riders/, 'No GPS']],
  },
  {
    title: "a guardian's trips and alerts",
    role: 'guardian',
    screens: [
      ['guardian-home', [], /\/me\/riders/, RIDER_NAME],
      ['guardian-trips', ["Maximiliana's trips"], /\/trips\?/, 'Add days not riding'],
      ['alerts', ['Back', /^Alerts tab/], /\/me\/notifications/, 'Mark all read'],
      ['alert-settings', ['Alert settings'], /\/alert-settings/, 'Time to get ready'],
    ],
  },
  {
    title: 'the rider records',
    role: 'admin',
    screens: [
      ['records-riders', [/^Records tab/, 'Riders'], /\/riders\?/, RIDER_NAME],
      ['rider-detail', [RIDER_NAME], /\/riders\/[\da-f-]{36}$/, RIDER_NAME],
      ['link-requests', ['Back', 'More actions', 'Link requests'], /\/link-requests\?/, 'Decline'],
      ['pins', ['Back', 'More actions', 'Map pins'], /\/unpinned-addresses/, /^Every address/],
    ],
  },
];

async function createLongNameScenario(server) {
  const scenario = await createTripScenario(server, {
    isStarted: true,
    organization: { name: 'Greater Middlesex County Regional Para-Transit Authority' },
  });
  const { admin, driver, manifest, pickup, provider } = scenario;
  await admin.api.patch(`${provider.path}/riders/${pickup.riderId}`, { name: RIDER_NAME });
  await admin.api.patch(`${provider.path}/vehicles/${manifest.vehicleId}`, {
    label: 'Wheelchair accessible minibus 14',
  });
  await requestLink(provider, { riderName: RIDER_NAME });
  await sendEvent(driver, manifest, { kind: 'check_in', stopId: pickup.id });
  return scenario;
}

/** Holds the requests for `url`. Resolves to a function that fails them and all later ones. */
async function holdRequests(context, url) {
  const heldRoutes = [];
  const failRequest = (route) => route.fulfill({ status: 503 });
  await context.route(url, (route) => heldRoutes.push(route));
  return async function failRequests() {
    await context.route(url, failRequest);
    await Promise.all(heldRoutes.map(failRequest));
  };
}

/** Makes the app refetch. A press on Retry would race with the refetch after a socket reconnection. */
function returnToForeground(page) {
  return page.evaluate(() => {
    globalThis.previewAdapters.appState.setForeground(false);
    globalThis.previewAdapters.appState.setForeground(true);
  });
}

for (const { title, role, screens } of SCREEN_SEQUENCES) {
  test(`the loading, error and offline states of ${title}`, async ({
    browser,
    server,
    openApp,
  }) => {
    const scenario = await createLongNameScenario(server);
    const [context] = browser.contexts();
    // A tab's badge requests its data before the screen opens.
    const failFunctions = await Promise.all(screens.map(([, , url]) => holdRequests(context, url)));
    const page = await openApp(scenario[role]);

    for (const [index, [name, controls, url, loadedText]] of screens.entries()) {
      for (const control of controls) await pressControl(page, control);
      await captureScreen(page, `${name}-loading`, 'Loading');

      await failFunctions[index]();
      await captureScreen(page, `${name}-error`, 'Retry');

      await context.unroute(url);
      await returnToForeground(page);
      await expectText(page, loadedText);
      await context.setOffline(true);
      await captureScreen(page, `${name}-offline`, /offline/i);
      await context.setOffline(false);
    }
  });
}

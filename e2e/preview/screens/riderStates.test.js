import { createTripScenario, requestLink, sendEvent } from '@ridebell/dev/fixtures/index.js';
import { test } from '../support/previewTest.js';
import { captureRequestStates } from '../support/requestStates.js';

const RIDER_NAME = 'Maximiliana Featherstonehaugh-Oyelaran';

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

for (const { title, role, screens } of SCREEN_SEQUENCES) {
  test(`the loading, error and offline states of ${title}`, async ({
    browser,
    server,
    openApp,
  }) => {
    const scenario = await createLongNameScenario(server);

    await captureRequestStates(browser, () => openApp(scenario[role]), screens);
  });
}

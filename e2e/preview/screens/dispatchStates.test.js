import { addDriverRecord, createTripScenario } from '@ridebell/dev/fixtures/index.js';
import { addDays, convertToScheduleStops, shiftStops, WEEKDAYS } from '@ridebell/domain';
import { captureScreen, expectText, pressControl, pressControls } from '../support/actions.js';
import { test } from '../support/previewTest.js';
import { captureRequestStates } from '../support/requestStates.js';

const TRIP_NAME = 'Dialysis transfers, north side, first shift';
const SCHEDULE_NAME = 'Whitcomb Academy extended day program';
const DRIVER_NAME = 'Bartholomew Vandenberghe-Okonkwo';
const RIDER_NAME = 'Maximiliana Featherstonehaugh-Oyelaran';

const SCREEN_SEQUENCES = {
  'Board and Manifest Detail': [
    ['board', [], /\/manifests\?/, TRIP_NAME],
    ['detail', [TRIP_NAME], /\/manifests\/[\da-f-]{36}$/, 'Event log'],
    ['detail-reassign', ['Driver'], /\/availability/, 'Lee Wong'],
  ],
  'schedules and closures': [
    ['schedules', [/^Manifests tab/, 'Schedules'], /\/schedules(\?|$)/, SCHEDULE_NAME],
    ['schedule', [SCHEDULE_NAME], /\/schedules\/[\da-f-]{36}$/, /^Exceptions/],
    ['substitution', ['More actions', 'Substitute the driver'], /driverId=/, /^Reassign 1 trip/],
    ['closures', ['Back', 'Back', 'Closure dates'], /\/closures/, 'No closures ahead'],
  ],
  'the day timeline': [
    ['day-timeline', [/^Manifests tab/, 'By driver'], /\/availability/, 'Lee Wong'],
  ],
  'the editor': [
    [
      'editor',
      [/^Manifests tab/, 'Needs attention', /is a draft$/],
      /\/manifests\/[\da-f-]{36}$/,
      'Keep draft',
    ],
  ],
};

/** Creates a trip today, a schedule of the next 3 dates and a later draft, all with long names. */
async function createLongNameScenario(server) {
  const { admin, provider, manifest, pickup } = await createTripScenario(server);
  const { api } = admin;
  const { path } = provider;
  const stops = manifest.stops.map((stop) => ({ ...stop, id: undefined }));
  const plan = { ...manifest, id: undefined, name: SCHEDULE_NAME };
  await api.put(`/manifests/${manifest.id}`, { ...manifest, name: TRIP_NAME });
  await api.patch(`${path}/riders/${pickup.riderId}`, { name: RIDER_NAME });
  await api.patch(`${path}/drivers/${manifest.driverId}`, { name: DRIVER_NAME });
  await api.patch(`${path}/vehicles/${manifest.vehicleId}`, { label: 'Wheelchair minibus 214' });
  await addDriverRecord(provider, { name: 'Lee Wong' });
  await api.post(`${path}/manifests`, {
    ...plan,
    status: 'draft',
    date: addDays(manifest.date, 5),
    stops: shiftStops(stops, 5 * 24 * 60),
  });
  const schedule = await api.post(`${path}/schedules`, {
    ...plan,
    weekdays: WEEKDAYS,
    startDate: addDays(manifest.date, 1),
    endDate: addDays(manifest.date, 3),
    stops: convertToScheduleStops(stops, server.timeZone),
  });
  return { admin, manifest, schedule };
}

async function delayManifest({ api }, manifestId) {
  const manifest = await api.get(`/manifests/${manifestId}`);
  await api.put(`/manifests/${manifestId}`, { ...manifest, stops: shiftStops(manifest.stops, 5) });
}

for (const [title, screens] of Object.entries(SCREEN_SEQUENCES)) {
  test(`the loading, error and offline states of ${title}`, async ({
    browser,
    server,
    openApp,
  }) => {
    const { admin } = await createLongNameScenario(server);

    await captureRequestStates(browser, () => openApp(admin), screens);
  });
}

test('Needs attention after its request has failed', async ({ server, openApp }) => {
  const { admin } = await createLongNameScenario(server);
  const page = await openApp(admin);
  await page.route(/attention/, (route) => route.abort());
  await pressControl(page, /^Manifests tab/);
  await captureScreen(page, 'day-attention-error', /^Couldn't be checked/);

  await page.unroute(/attention/);
  await pressControl(page, 'Needs attention');

  await expectText(page, `${SCHEDULE_NAME} is a draft`);
});

test('a save after another dispatcher has saved', async ({ server, openApp }) => {
  const { admin, manifest } = await createLongNameScenario(server);
  const page = await openApp(admin);
  await pressControls(page, [TRIP_NAME, 'Edit', 'Shift times', 'Shift all times']);
  await delayManifest(admin, manifest.id);

  await pressControl(page, 'Save');

  await captureScreen(page, 'editor-stale-save', 'Save mine anyway');
});

test('a schedule edit that leaves a date unchanged', async ({ server, openApp }) => {
  const { admin, schedule } = await createLongNameScenario(server);
  const { items } = await admin.api.get(`/schedules/${schedule.id}/manifests`);
  await delayManifest(admin, items[1].id);
  const page = await openApp(admin);
  await pressControls(page, [
    /^Manifests tab/,
    'Schedules',
    SCHEDULE_NAME,
    'Edit',
    /^Edit from \w+ \d/,
  ]);

  await pressControls(page, ['Shift times', 'Shift all times', 'Save', 'Save schedule']);

  await captureScreen(page, 'editor-unchanged-dates', 'Left unchanged');
});

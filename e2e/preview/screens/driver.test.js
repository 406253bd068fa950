import {
  addDriver,
  createProvider,
  createTripScenario,
  findStop,
  sendEvent,
  sendEvents,
} from '@ridebell/dev/fixtures/index.js';
import { captureScreen, expectText, getControl, pressControl } from '../support/actions.js';
import { test } from '../support/previewTest.js';

const ORGANIZATION = { phone: '+1 617 555 0142', distanceUnit: 'mi' };

async function createScenario(server, options) {
  const scenario = await createTripScenario(server, { organization: ORGANIZATION, ...options });
  const { admin, provider, riders } = scenario;
  await admin.api.patch(`${provider.path}/riders/${riders[0].id}`, { needs: 'Booster seat' });
  await admin.api.patch(`${provider.path}/riders/${riders[1].id}`, {
    name: 'Maximiliana Featherstonehaugh-Oyelaran',
    usesWheelchair: true,
    needs: 'Use the side ramp. Her father brings her to the curb.',
  });
  return scenario;
}

function emitPosition(page) {
  return page.evaluate(() =>
    globalThis.previewAdapters.location.emitPositions([{ lat: 42.2935, lng: -71.158 }]),
  );
}

async function resumeWithLocation(page) {
  await expectText(page, 'Resume');
  await page.evaluate(() => globalThis.previewAdapters.location.setPermission({ isGranted: true }));
  await pressControl(page, 'Resume');
  await expectText(page, 'Waiting for GPS');
  await emitPosition(page);
}

/** Captures the screen once its buttons accept taps again. */
async function captureWhenEnabled(page, name, controlName) {
  await getControl(page, controlName).click({ trial: true });
  await captureScreen(page, name, controlName);
}

test('Today and a trip before its start', async ({ demo, openApp }) => {
  const page = await openApp(demo.accounts.driver);
  await captureScreen(page, 'driver-today', 'View stops');

  await pressControl(page, 'View stops');
  await captureWhenEnabled(page, 'driver-run-scheduled', 'Start');

  await pressControl(page, 'Start');
  await captureScreen(page, 'driver-early-start', 'Start this trip early?');
});

test('Today with upcoming trips', async ({ demo, openApp }) => {
  const page = await openApp(demo.providers.school.drivers['Kim Diaz']);

  await captureScreen(page, 'driver-today-upcoming', 'Route 4 PM');
});

test('Today without trips', async ({ server, openApp }) => {
  const page = await openApp(await addDriver(await createProvider(server)));

  await captureScreen(page, 'driver-today-empty', 'No trips scheduled today');
});

test('an individual trip from Start to its end', async ({ server, openApp }) => {
  const { driver } = await createScenario(server, { riderCount: 3 });
  const page = await openApp(driver);
  await pressControl(page, 'Start');
  await captureScreen(page, 'driver-location-permission', 'Share your location on this trip');

  await pressControl(page, 'Continue');
  await expectText(page, 'Waiting for GPS');
  await emitPosition(page);
  await captureWhenEnabled(page, 'driver-run-next-stop', 'Arrived');

  await page.context().setOffline(true);
  await pressControl(page, 'Arrived');
  await expectText(page, 'Offline — 1 pending');
  await captureWhenEnabled(page, 'driver-run', 'Check-in');

  await pressControl(page, 'Check-in');
  await captureWhenEnabled(page, 'driver-run-long-name', 'Arrived');

  await pressControl(page, 'Back');
  await captureScreen(page, 'driver-today-in-progress', 'Resume');

  await page.context().setOffline(false);
  await pressControl(page, 'Resume');
  await pressControl(page, 'Check-in');
  await pressControl(page, '2 on board');
  await captureWhenEnabled(page, 'driver-on-board', 'Check-out Maya Chen');

  await pressControl(page, 'Close');
  await pressControl(page, 'No-show');
  await captureScreen(page, 'driver-early-no-show', 'Mark no-show');

  await pressControl(page, 'Mark no-show');
  await expectText(page, 'Select all');
  await pressControl(page, 'Arrived');
  await pressControl(page, 'Select all');
  await captureWhenEnabled(page, 'driver-shared-stop', 'Check-out (2)');

  await pressControl(page, 'Check-out (2)');
  await captureScreen(page, 'driver-vehicle-check', 'Finish trip');

  await pressControl(page, 'Finish trip');
  await captureWhenEnabled(page, 'driver-run-complete', 'Back to Today');
});

test('a group trip', async ({ server, openApp }) => {
  const { driver } = await createScenario(server, { kind: 'group', isStarted: true });
  const page = await openApp(driver);
  await resumeWithLocation(page);
  await pressControl(page, 'Arrived for pickup');
  await expectText(page, /^Waiting \d/);
  await captureWhenEnabled(page, 'driver-group', 'In transit');

  await pressControl(page, 'Other');
  await pressControl(page, 'Send update');
  await captureScreen(page, 'driver-group-note', 'Add a note that says what happened.');

  await pressControl(page, 'Close');
  await pressControl(page, /Show riders$/);
  await captureScreen(page, 'driver-group-riders', '18 riders');
});

test('changes by dispatch while the driver is offline', async ({ server, openApp }) => {
  const { admin, driver, manifest, pickup, riders } = await createScenario(server, {
    riderCount: 3,
    isStarted: true,
  });
  const page = await openApp(driver);
  await resumeWithLocation(page);
  await page.context().setOffline(true);
  await pressControl(page, 'Check-in');
  await expectText(page, '1 on board');
  await pressControl(page, 'Arrived');
  await expectText(page, 'Offline — 2 pending');
  await sendEvents(admin, manifest, [
    { kind: 'cancel_stop', stopId: pickup.id },
    { kind: 'cancel_stop', stopId: findStop(manifest, riders[1], 'pickup').id },
  ]);
  await page.context().setOffline(false);
  await captureWhenEnabled(page, 'driver-rejected-check-in', 'Yes, got on');

  await pressControl(page, 'Yes, got on');
  await pressControl(page, 'Back');
  await sendEvent(admin, manifest, { kind: 'cancel_manifest', note: 'Take everyone back home.' });
  await captureScreen(page, 'driver-today-cancelled', 'Cancelled with 1 rider on board');

  await pressControl(page, 'Got it');
  await pressControl(page, 'Check out 1 rider');
  await captureWhenEnabled(page, 'driver-run-cancelled', 'Arrived');
});

test('a trip without location or a map', async ({ server, openApp }) => {
  const { driver } = await createScenario(server, { riderCount: 4, isStarted: true });
  const page = await openApp(driver);
  await captureScreen(page, 'driver-today-not-sharing', "Location isn't shared");

  await page.evaluate(() => {
    globalThis.previewAdapters.map.setLoadFailure(true);
    globalThis.previewAdapters.location.setPermission({ isGranted: false });
  });
  await pressControl(page, 'Resume');
  await captureWhenEnabled(page, 'driver-run-no-map', 'Arrived');

  await pressControl(page, /^Pickup, Ella Novak/);
  await captureWhenEnabled(page, 'driver-run-out-of-order', 'Arrived');
});

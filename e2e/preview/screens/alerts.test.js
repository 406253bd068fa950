import { createProvider, createTripScenario, sendEvent } from '@ridebell/dev/fixtures/index.js';
import { captureScreen, openTab, pressControl } from '../support/actions.js';
import { test } from '../support/previewTest.js';

/** Changes the permission while the app is in the background, as the phone's Settings do. */
function setPushPermission(page, permission) {
  return page.evaluate((newPermission) => {
    const { appState, push } = globalThis.previewAdapters;
    appState.setForeground(false);
    push.setPermission(newPermission);
    appState.setForeground(true);
  }, permission);
}

test("a guardian's alerts and settings", async ({ demo, openApp }) => {
  const page = await openApp(demo.accounts.guardian);
  await openTab(page, 'Alerts');
  await captureScreen(page, 'alerts-guardian', 'Mark all read');
  await pressControl(page, 'Alert settings');
  await captureScreen(page, 'alert-settings-guardian', 'Trip starts');
});

test("dispatch's alerts", async ({ demo, openApp }) => {
  const page = await openApp(demo.accounts.admin);
  await openTab(page, 'Alerts');
  await captureScreen(page, 'alerts-dispatch', 'Mark all read');
});

test('no alerts, and a test alert', async ({ server, openApp }) => {
  const page = await openApp((await createProvider(server)).admin);
  await openTab(page, 'Alerts');
  await captureScreen(page, 'alerts-empty', 'No alerts yet');
  await pressControl(page, 'Alert settings');
  await pressControl(page, 'Send a test alert');
  await captureScreen(page, 'alert-settings-dispatch', 'A notification is on its way');
});

test('without the push permission', async ({ server, openApp }) => {
  const { guardian, driver, manifest, pickup } = await createTripScenario(server, {
    isStarted: true,
  });
  const page = await openApp(guardian);
  await setPushPermission(page, { isGranted: false, canAskAgain: true });
  await captureScreen(page, 'alerts-permission', 'Turn on notifications');

  await sendEvent(driver, manifest, { kind: 'check_in', stopId: pickup.id });
  await captureScreen(page, 'alerts-banner', 'New alert: Maya is on board');
  await pressControl(page, 'Dismiss the alert');

  await setPushPermission(page, { isGranted: false, canAskAgain: false });
  await openTab(page, 'Alerts');
  await captureScreen(page, 'alerts-permission-denied', 'Open Settings');
});

import {
  addVehicle,
  createProvider,
  createTripScenario,
  listAlerts,
  registerPushToken,
  sendEvent,
  sendEvents,
} from '@ridebell/dev/fixtures/index.js';
import { postDemoPositions } from '@ridebell/dev/seed/index.js';
import { captureScreen, enterText, expectText, pressControl } from '../support/actions.js';
import { test } from '../support/previewTest.js';

const A4_CONTENT_SIZE = { width: 688, height: 1017 };

async function scrollDown(page, distance) {
  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, distance);
}

test('Board with vehicles on the road', async ({ demo, openApp }) => {
  await postDemoPositions(demo);
  const page = await openApp(demo.accounts.admin);
  await captureScreen(page, 'board', 'No GPS');

  await pressControl(page, 'Bus 7 on the map');
  await captureScreen(page, 'board-selected', 'Route 7 AM');

  await pressControl(page, 'Status');
  await captureScreen(page, 'board-status-filter', 'Any status');

  await pressControl(page, 'Any status');
  await page.evaluate(() => globalThis.previewAdapters.map.setLoadFailure(true));
  await captureScreen(page, 'board-no-map', "The map couldn't load");
});

test('Board of a new organization', async ({ server, openApp }) => {
  const provider = await createProvider(server);
  await addVehicle(provider);

  await captureScreen(await openApp(provider.admin), 'board-first-steps', 'Add a driver');
});

test('Board without trips, past due', async ({ server, openApp }) => {
  const { provider } = await createTripScenario(server, { leadMinutes: 24 * 60 });
  await server.setSubscriptionState(provider, 'past_due');

  await captureScreen(await openApp(provider.admin), 'board-empty', 'No trips scheduled today');
});

test('Manifest Detail in progress, and its printed page', async ({ demo, openApp }) => {
  await postDemoPositions(demo);
  const page = await openApp(demo.accounts.admin);
  await pressControl(page, 'Route 4 AM');
  await captureScreen(page, 'detail', 'Event log');

  await scrollDown(page, 620);
  await captureScreen(page, 'detail-stops', 'Lincoln Elementary');

  await pressControl(page, 'More actions');
  await captureScreen(page, 'detail-menu', 'Share as PDF');

  await page.evaluate(() => {
    globalThis.previewAdapters.files.printHtml = async (html) => (globalThis.printedHtml = html);
  });
  await pressControl(page, 'Print');
  const printPage = await page.context().newPage();
  await printPage.setViewportSize(A4_CONTENT_SIZE);
  await printPage.setContent(await page.evaluate(() => globalThis.printedHtml));
  await captureScreen(printPage, 'detail-printed', 'Route 4 AM');
});

test('Manifest Detail of a group and of a draft', async ({ demo, openApp }) => {
  await postDemoPositions(demo);
  const page = await openApp(demo.accounts.admin);
  await pressControl(page, 'Museum trip');
  await captureScreen(page, 'detail-group', 'Set status');

  await pressControl(page, 'Set status');
  await pressControl(page, 'Completed');
  await captureScreen(page, 'detail-group-status', 'This completes the trip');

  await pressControl(page, 'Close');
  await pressControl(page, 'Back');
  await pressControl(page, 'Status');
  await expectText(page, 'Any status');
  await pressControl(page, 'Draft');
  await pressControl(page, 'Orchestra rehearsal');
  await captureScreen(page, 'detail-draft', 'Finish this draft');
});

test('Manifest Detail for a driver whose phone is down', async ({ server, openApp }) => {
  const { admin, driver, guardian, manifest, pickup, dropoff } = await createTripScenario(server, {
    leadMinutes: -5,
    riderCount: 3,
    organization: { timeFormat: '12h' },
  });
  await registerPushToken(guardian);
  const page = await openApp(admin);
  await pressControl(page, 'Route 4 AM');
  await captureScreen(page, 'detail-not-started', 'Record Start');

  await sendEvents(driver, manifest, [
    { kind: 'start_manifest' },
    { kind: 'check_out', stopId: dropoff.id },
  ]);
  const noShow = await sendEvent(driver, manifest, { kind: 'no_show', stopId: pickup.id });
  await sendEvent(admin, manifest, { kind: 'undo_event', targetEventId: noShow.id });
  await sendEvent(admin, manifest, { kind: 'check_in', stopId: pickup.id });
  const [alert] = await listAlerts(guardian);
  await guardian.api.post(`/me/notifications/${alert.id}/read`);
  await page.reload();
  await pressControl(page, 'Route 4 AM');
  await pressControl(page, /, Jonah Reyes, Pickup/);
  await captureScreen(page, 'detail-stop-actions', 'Cancel ride');

  await pressControl(page, 'Check-in');
  await captureScreen(page, 'detail-record-event', 'Time it happened');

  await pressControl(page, 'Close');
  await pressControl(page, 'Event log');
  await expectText(page, 'Rejected');
  await scrollDown(page, 330);
  await captureScreen(page, 'detail-event-log', 'Undone');

  await pressControl(page, 'Alerts sent');
  await expectText(page, 'Maya is on board');
  await scrollDown(page, 200);
  await captureScreen(page, 'detail-alerts-sent', '2 riders have nobody linked');

  await pressControl(page, 'More actions');
  await pressControl(page, 'Cancel manifest');
  await captureScreen(page, 'detail-cancellation', '1 rider is on board');

  await pressControl(page, 'Close');
  await pressControl(page, 'Announce');
  await enterText(page, 'Message', 'Beacon St is closed, so we are about 10 minutes late.');
  await captureScreen(page, 'detail-announcement', 'Send');
});

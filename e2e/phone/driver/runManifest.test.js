import { addDriver, sendEvent } from '@ridebell/dev/fixtures/index.js';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { expectText, findControl, pressControl } from '../support/actions.js';
import {
  fetchManifest,
  listLoggedEvents,
  openRunManifest,
  waitForLoggedEvent,
} from '../support/driverApp.js';
import { setUpPhoneServer } from '../support/phoneApp.js';

const server = setUpPhoneServer();

async function openWithAllOnBoard(options) {
  const scenario = await openRunManifest(server, options);
  const pickups = scenario.manifest.stops.filter((stop) => stop.type === 'pickup');
  for (const { id } of pickups) {
    await sendEvent(scenario.driver, scenario.manifest, { kind: 'check_in', stopId: id });
  }
  await expectText(`${pickups.length} on board`);
  return scenario;
}

function findCurrentStop(title) {
  return screen.findByRole('header', { name: title });
}

test('Arrived starts the wait timer and no longer offers Cancel', async () => {
  await openRunManifest(server);

  await pressControl('Arrived');

  await expectText(/^Waiting 0:\d\d$/);
  expect(screen.queryByLabelText('Cancel')).toBeNull();
});

test("a double tap on Check-in does not act on the next rider's card", async () => {
  const scenario = await openRunManifest(server);
  const button = await findControl('Check-in');
  // The second tap follows the card's change, and no time passes between them.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'Date'] });

  await fireEventAsync.press(button);
  const nextRiderHeading = screen.queryByRole('header', { name: 'Jonah Reyes' });
  await fireEventAsync.press(screen.getByLabelText('Check-in'));

  jest.useRealTimers();
  await scenario.app.services.eventQueue.flushEvents();
  expect(nextRiderHeading).not.toBeNull();
  expect((await fetchManifest(scenario)).onboardCount).toBe(1);
});

test('a stop can be served out of order', async () => {
  const scenario = await openRunManifest(server);
  await pressControl(/^Pickup, Jonah Reyes/);

  await pressControl('Check-in');

  expect(await waitForLoggedEvent(scenario, 'check_in')).toMatchObject({
    riderName: 'Jonah Reyes',
  });
  await findCurrentStop('Maya Chen');
});

test('Undo returns to the rider of the latest action', async () => {
  await openRunManifest(server);
  await pressControl('Cancel');
  await findCurrentStop('Jonah Reyes');

  await pressControl('Undo Cancellation');

  await findCurrentStop('Maya Chen');
});

test('declining the confirmation of an early No-show records nothing', async () => {
  const scenario = await openRunManifest(server);
  await pressControl('No-show');

  await pressControl('Keep waiting');

  await scenario.app.services.eventQueue.flushEvents();
  expect(await listLoggedEvents(scenario)).toMatchObject([{ kind: 'start_manifest' }]);
});

test('an action at a shared stop applies to the selected riders only', async () => {
  const scenario = await openWithAllOnBoard();
  await pressControl('Jonah Reyes');

  await pressControl('Check-out');

  expect(await waitForLoggedEvent(scenario, 'check_out')).toMatchObject({
    riderName: 'Jonah Reyes',
  });
  await expectText('1 on board');
});

test('checking out everyone completes the manifest after the vehicle check', async () => {
  await openWithAllOnBoard();
  await pressControl('Arrived');
  await pressControl('Select all');

  await pressControl('Check-out (2)');
  await expectText('Check that nobody is left in the vehicle');
  await pressControl('Finish trip');

  await expectText('Trip complete');
});

test('Undo after completion reopens the manifest and shares the location again', async () => {
  await openWithAllOnBoard({ riderCount: 1 });
  await pressControl('Check-out');
  await pressControl('Finish trip');

  await pressControl('Undo Check-out');

  await expectText('1 on board');
  await expectText('Waiting for GPS');
});

test('a rider can be checked out from the list of riders on board', async () => {
  const scenario = await openWithAllOnBoard();
  await pressControl(/Show riders$/);

  await pressControl('Check-out Maya Chen');

  expect(await waitForLoggedEvent(scenario, 'check_out')).toMatchObject({ riderName: 'Maya Chen' });
});

test("dispatch's cancellation of the next stop appears without a refresh", async () => {
  const { admin, manifest, pickup } = await openRunManifest(server);

  await sendEvent(admin, manifest, { kind: 'cancel_stop', stopId: pickup.id });

  await findCurrentStop('Jonah Reyes');
});

test('a reassignment takes the manifest off the screen', async () => {
  const { admin, provider, manifest, vehicle } = await openRunManifest(server);
  const substitute = await addDriver(provider, { name: 'Priya Nair' });

  await admin.api.put(`/manifests/${manifest.id}/assignment`, {
    driverId: substitute.record.id,
    vehicleId: vehicle.id,
  });

  await expectText('This trip is no longer assigned to you');
});

test('the turn list and the ETA remain when the map fails to load', async () => {
  const { app } = await openRunManifest(server);
  await expectText('Waiting for GPS');
  await app.adapters.location.emitPositions([{ lat: 42.28, lng: -71.15, speed: 10 }]);

  app.adapters.map.setLoadFailure(true);

  await expectText("The map couldn't load");
  await expectText('1.7 km north · 4 min away');
  await expectText('0.4 km northeast · 21 Birch Ave');
});

test.each([
  ['Navigate', 'geo:42.295,-71.15'],
  ['Call dispatch', 'tel:617 555 0142'],
])('%s opens %s', async (label, expectedUrl) => {
  const { app } = await openRunManifest(server, { organization: { phone: '617 555 0142' } });

  await pressControl(label);

  expect(app.adapters.links.openedUrls).toEqual([expectedUrl]);
});

test('the screen stays awake only while Run Manifest is open', async () => {
  const { device } = (await openRunManifest(server)).app.adapters;
  expect(device.isScreenKeptAwake()).toBe(true);

  await pressControl('Back');

  expect(device.isScreenKeptAwake()).toBe(false);
});

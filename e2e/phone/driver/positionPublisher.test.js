import {
  addDriver,
  addManifest,
  buildRideStops,
  connectSocket,
  getInstantFromNow,
  sendEvent,
  waitUntil,
} from '@ridebell/dev/fixtures/index.js';
import { addMilliseconds, HOUR_MS, SECOND_MS } from '@ridebell/domain';
import { listLoggedEvents } from '../support/driverApp.js';
import { createPhoneScenario, restartServices } from '../support/driverServices.js';
import { setUpPhoneServer } from '../support/phoneApp.js';

const server = setUpPhoneServer();
const POINT = { lat: 42.28, lng: -71.15 };
let dispatchSocket;

afterEach(() => dispatchSocket.socket.close());

/** Shares the phone's position with a manifest that `dispatchSocket` follows. */
async function startSharing() {
  const scenario = await createPhoneScenario(server);
  const { admin, phone, provider, manifest } = scenario;
  await phone.positionPublisher.shareWithManifest(manifest.id);
  dispatchSocket = await connectSocket(admin);
  await dispatchSocket.emitWithAck('organization:join', { orgId: provider.organization.id });
  await waitUntil(phone.realtime.isConnected);
  return { ...scenario, location: phone.adapters.location };
}

function createPosition(fields) {
  return { ...POINT, heading: 0, speed: 10, at: server.clock.now(), ...fields };
}

async function listReceivedPositions() {
  await dispatchSocket.flushEvents();
  return dispatchSocket.listPayloads('position');
}

test.each([
  ['the socket in the foreground', true, 0],
  ['HTTP in the background', false, 1],
])('sends a position by %s', async (_transport, isForeground, expectedRequestCount) => {
  const { phone, location } = await startSharing();
  const sendPositions = jest.spyOn(phone.api.tripEvents, 'sendPositions');
  phone.adapters.appState.setForeground(isForeground);

  await location.emitPositions([POINT]);

  expect(await listReceivedPositions()).toMatchObject([POINT]);
  expect(sendPositions).toHaveBeenCalledTimes(expectedRequestCount);
});

test('a parked vehicle reports every 10 seconds', async () => {
  const { location } = await startSharing();
  const now = server.clock.now();
  const instants = [-20, -15, -10, -5, 0].map((seconds) =>
    addMilliseconds(now, seconds * SECOND_MS),
  );

  for (const at of instants) await location.emitPositions([{ ...POINT, speed: 0, at }]);

  const positions = await listReceivedPositions();
  expect(positions.map(({ at }) => at)).toEqual([instants[0], instants[2], instants[4]]);
});

test('a speed and heading of -1 are sent as unknown, and the ETA stays positive', async () => {
  const { location } = await startSharing();

  await location.emitPositions([{ ...POINT, speed: -1, heading: -1 }]);

  const [position] = await listReceivedPositions();
  expect(position).toMatchObject({ speed: null, heading: null });
  expect(position.etas[0].etaSeconds).toBeGreaterThan(0);
});

test('shares only with the manifest that was started last', async () => {
  const { provider, driver, vehicle, riders, phone, location } = await startSharing();
  const laterManifest = await addManifest(provider, {
    driverId: driver.record.id,
    vehicleId: vehicle.id,
    stops: buildRideStops(riders, getInstantFromNow(server, 180)),
  });
  await sendEvent(driver, laterManifest, { kind: 'start_manifest' });
  await phone.manifestSync.syncManifest(laterManifest.id);

  await phone.positionPublisher.shareWithManifest(laterManifest.id);
  await location.emitPositions([POINT]);

  expect(await listReceivedPositions()).toMatchObject([{ manifestId: laterManifest.id }]);
});

test('resumes after an app restart', async () => {
  const { phone, location } = await startSharing();
  await location.stopUpdates();

  await restartServices(server.apiUrl, phone);

  expect(await waitUntil(location.isUpdating)).toBe(true);
});

test('restarts the updates on a return to the foreground', async () => {
  const { phone, location } = await startSharing();
  phone.adapters.appState.setForeground(false);
  await location.stopUpdates();

  phone.adapters.appState.setForeground(true);

  expect(await waitUntil(location.isUpdating)).toBe(true);
});

test('a token read that throws neither signs out nor ends sharing', async () => {
  const scenario = await startSharing();
  const { appState, secureStorage, location } = scenario.phone.adapters;
  appState.setForeground(false);
  secureStorage.setReadError(new Error('The keychain is locked'));
  const { positionPublisher } = await restartServices(server.apiUrl, scenario.phone);

  await positionPublisher.publishPositions([createPosition()]);
  secureStorage.setReadError(null);
  await positionPublisher.publishPositions([createPosition()]);

  expect(location.isUpdating()).toBe(true);
  expect(await listReceivedPositions()).toHaveLength(1);
});

test('the background task also sends pending events', async () => {
  const scenario = await startSharing();
  const { phone, location, manifest, pickup } = scenario;
  phone.adapters.appState.setForeground(false);
  jest.spyOn(phone.api.tripEvents, 'sendEvents').mockRejectedValueOnce({ isRetryable: true });
  await phone.recordEvent(manifest, { kind: 'arrive', stopId: pickup.id });
  await phone.eventQueue.flushEvents();

  await location.emitPositions([POINT]);

  expect((await listLoggedEvents(scenario)).at(-1).kind).toBe('arrive');
});

test('stops when dispatch has cancelled the manifest while the phone is locked', async () => {
  const { admin, phone, location, manifest } = await startSharing();
  phone.adapters.appState.setForeground(false);
  await sendEvent(admin, manifest, { kind: 'cancel_manifest' });

  await location.emitPositions([POINT]);

  expect(location.isUpdating()).toBe(false);
});

test('stops when dispatch has reassigned the manifest while the phone is locked', async () => {
  const { admin, provider, phone, location, manifest, vehicle } = await startSharing();
  phone.adapters.appState.setForeground(false);
  await admin.api.put(`/manifests/${manifest.id}/assignment`, {
    driverId: (await addDriver(provider, { name: 'Priya Nair' })).record.id,
    vehicleId: vehicle.id,
  });

  await location.emitPositions([POINT]);

  expect(location.isUpdating()).toBe(false);
});

test('stops offline when the manifest is overdue', async () => {
  const { phone, location } = await startSharing();
  phone.setOnline(false);
  const clockSpy = jest
    .spyOn(Date, 'now')
    .mockReturnValue(Date.parse(server.clock.now()) + 5 * HOUR_MS);

  await location.emitPositions([POINT]);

  clockSpy.mockRestore();
  expect(location.isUpdating()).toBe(false);
});

test('stops offline when the driver completes the manifest', async () => {
  const { phone, location, manifest } = await startSharing();
  phone.setOnline(false);

  for (const { id } of manifest.stops.filter((stop) => stop.type === 'pickup')) {
    await phone.recordEvent(manifest, { kind: 'no_show', stopId: id });
  }

  expect(await waitUntil(() => !location.isUpdating())).toBe(true);
});

test('stops at sign-out', async () => {
  const { phone, location } = await startSharing();

  await phone.sessionStore.endSession();

  expect(await waitUntil(() => !location.isUpdating())).toBe(true);
});

import { once } from 'node:events';
import { createServer } from 'node:http';
import {
  addDriver,
  addManifest,
  addRiders,
  addVehicle,
  buildRideStops,
  createProvider,
  findStop,
  getInstantFromNow,
  listAlerts,
  sendEvent,
  waitUntil,
} from '@ridebell/dev/fixtures/index.js';
import { listLoggedEvents, waitForLoggedEvent } from '../support/driverApp.js';
import { createPhoneScenario, restartServices } from '../support/driverServices.js';
import { setUpPhoneServer } from '../support/phoneApp.js';

const server = setUpPhoneServer();
const httpServers = [];

afterAll(() => httpServers.forEach((httpServer) => httpServer.close()));

async function queueOfflineCheckIn() {
  const scenario = await createPhoneScenario(server);
  const { phone, manifest, pickup } = scenario;
  phone.setOnline(false);
  await phone.recordEvent(manifest, { kind: 'check_in', stopId: pickup.id });
  await phone.eventQueue.flushEvents();
  return scenario;
}

/** Starts a loopback server that gives every request the same response. */
async function startFixedResponseServer(status, contentType, body) {
  const httpServer = createServer((_request, response) =>
    response.writeHead(status, { 'content-type': contentType }).end(body),
  );
  httpServers.push(httpServer);
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${httpServer.address().port}`;
}

test('resends by itself after a lost response, and the guardian is alerted once', async () => {
  const { phone, guardian, manifest, pickup } = await createPhoneScenario(server);
  phone.dropNextResponse(/^POST \S+\/events/);

  await phone.recordEvent(manifest, { kind: 'check_in', stopId: pickup.id });

  await waitUntil(() => phone.runStore.findRun(manifest.id).pendingEvents.length === 0);
  expect(await listAlerts(guardian, 'check_in')).toHaveLength(1);
});

test('sends queued events at the next launch', async () => {
  const scenario = await queueOfflineCheckIn();
  scenario.phone.closePhone();
  scenario.phone.adapters.network.setOnline(true);

  await restartServices(server.apiUrl, scenario.phone);

  expect(await waitForLoggedEvent(scenario, 'check_in')).toMatchObject({ status: 'applied' });
});

const ERROR_BODY = JSON.stringify({ code: 'failure', message: 'Try again.' });

test.each([
  [408, 'application/json', ERROR_BODY],
  [409, 'application/json', ERROR_BODY],
  [429, 'application/json', ERROR_BODY],
  [503, 'application/json', ERROR_BODY],
  [200, 'text/html', '<h1>Sign in to the Wi-Fi</h1>'],
  [200, 'application/json', '{"results":[]}'],
  [403, 'text/html', '<h1>Blocked by the proxy</h1>'],
])('keeps an event pending after a %i response of type %s', async (status, contentType, body) => {
  const scenario = await queueOfflineCheckIn();
  scenario.phone.closePhone();
  scenario.phone.adapters.network.setOnline(true);
  const apiUrl = await startFixedResponseServer(status, contentType, body);
  const phone = await restartServices(apiUrl, scenario.phone);

  await phone.eventQueue.flushEvents();

  expect(phone.runStore.findRun(scenario.manifest.id)).toMatchObject({
    pendingEvents: [{ kind: 'check_in' }],
    rejectedEvents: [],
  });
});

test('a rejected first event does not block the next one', async () => {
  const { admin, phone, manifest, pickup, riders } = await queueOfflineCheckIn();
  const secondPickup = findStop(manifest, riders[1], 'pickup');
  await phone.recordEvent(manifest, { kind: 'check_in', stopId: secondPickup.id });
  await sendEvent(admin, manifest, { kind: 'cancel_stop', stopId: pickup.id });

  phone.setOnline(true);
  await phone.drainQueue();

  const run = phone.runStore.findRun(manifest.id);
  expect(run.rejectedEvents).toMatchObject([{ stopId: pickup.id, code: 'ride_cancelled' }]);
  expect(run.serverManifest.stops[1].state).toBe('onboard');
});

test("a refused request is kept as rejected events and does not block another manifest's", async () => {
  const { admin, provider, driver, phone, manifest, pickup } = await createPhoneScenario(server);
  const otherProvider = await createProvider(server);
  const otherManifest = await addManifest(otherProvider, {
    driverId: (await addDriver(otherProvider, { account: driver })).record.id,
    vehicleId: (await addVehicle(otherProvider)).id,
    stops: buildRideStops(await addRiders(otherProvider, 1), getInstantFromNow(server, 20)),
  });
  await phone.manifestSync.syncManifest(otherManifest.id);
  phone.setOnline(false);
  await phone.recordEvent(manifest, { kind: 'check_in', stopId: pickup.id });
  await phone.recordEvent(otherManifest, { kind: 'start_manifest' });
  await admin.api.delete(`${provider.path}/memberships/${driver.membership.id}`);

  phone.setOnline(true);
  await phone.drainQueue();

  expect(phone.runStore.findRun(manifest.id).rejectedEvents).toMatchObject([{ code: 'not_found' }]);
  expect(phone.runStore.findRun(otherManifest.id).serverManifest.status).toBe('in_progress');
});

test('a reassigned driver delivers earlier events, and then no longer has the manifest', async () => {
  const { admin, provider, guardian, phone, manifest, vehicle } = await queueOfflineCheckIn();
  const substitute = await addDriver(provider, { name: 'Priya Nair' });
  await admin.api.put(`/manifests/${manifest.id}/assignment`, {
    driverId: substitute.record.id,
    vehicleId: vehicle.id,
  });

  phone.setOnline(true);
  await phone.drainQueue();

  expect(await listAlerts(guardian, 'check_in')).toHaveLength(1);
  expect(phone.runStore.getState().runs).toEqual([]);
});

test("a 401 keeps pending events for the driver's next sign-in", async () => {
  const scenario = await queueOfflineCheckIn();
  const { driver, phone } = scenario;
  await driver.api.post('/auth/logout');
  phone.setOnline(true);
  await waitUntil(async () => (await phone.adapters.secureStorage.readToken()) === null);

  const { email, password } = driver;
  await phone.sessionStore.startSession(
    await phone.api.account.signInWithPassword({ email, password }),
  );

  expect(await waitForLoggedEvent(scenario, 'check_in')).toMatchObject({ status: 'applied' });
});

test("another user on the same phone neither sees nor sends the driver's events", async () => {
  const scenario = await queueOfflineCheckIn();
  const { admin, phone } = scenario;
  await phone.sessionStore.endSession();
  await phone.sessionStore.startSession(admin);

  phone.setOnline(true);
  await phone.drainQueue();

  expect(phone.runStore.getState()).toEqual({ userId: admin.user.id, runs: [] });
  expect(await listLoggedEvents(scenario)).toMatchObject([{ kind: 'start_manifest' }]);
});

test('sign-out deletes a manifest without pending events from the device', async () => {
  const { driver, phone } = await createPhoneScenario(server);
  await phone.sessionStore.endSession();

  await phone.sessionStore.startSession(driver);
  await phone.runStore.loadRuns();

  expect(phone.runStore.getState().runs).toEqual([]);
});

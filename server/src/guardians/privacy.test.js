import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addGuardian,
  createTripScenario,
  registerPushToken,
  sendEvent,
} from '@ridebell/dev/fixtures/index.js';
import { shiftStops } from '@ridebell/domain';
import { listPushes, setUpTestServer, TODAY } from '../../test/testServer.js';
import {
  buildPosition,
  editManifest,
  joinManifestRoom,
  postPositions,
  sendStopEvent,
  sendUndo,
} from '../../test/tripRuns.js';

const server = setUpTestServer();

const OTHER_RIDER_NEEDS = 'Carries an EpiPen';
const DRIVER_LICENSE_NUMBER = 'LICENSE-5521';

/** Creates a trip with a second family, and lists the `privateValues` that its guardian may not see. */
async function createTripWithTwoFamilies(kind) {
  const trip = await createTripScenario(server, { kind });
  const {
    provider,
    admin,
    driver,
    manifest,
    riders: [, otherRider],
  } = trip;
  const otherGuardian = await addGuardian(provider, [otherRider], { displayName: 'Marta Vidal' });
  await admin.api.patch(`${provider.path}/riders/${otherRider.id}`, { needs: OTHER_RIDER_NEEDS });
  await admin.api.patch(`${provider.path}/drivers/${driver.record.id}`, {
    licenseNo: DRIVER_LICENSE_NUMBER,
  });
  const otherStops = manifest.stops.filter((stop) => stop.riderId === otherRider.id);
  const { address, lat, lng } = otherRider.defaultPickup;
  const privateValues = [
    ['Jonah', 'Reyes', otherRider.id, OTHER_RIDER_NEEDS, address, String(lat), String(lng)],
    otherStops.map((stop) => stop.id),
    ['Marta', otherGuardian.email, otherGuardian.user.id],
    [driver.email, driver.user.id, driver.record.id, DRIVER_LICENSE_NUMBER],
  ].flat();
  return { ...trip, otherRider, otherGuardian, otherStops, privateValues };
}

function listRequestedPaths({ provider, manifest, riders }) {
  return [
    ['/me', '/me/riders', '/me/notifications', '/me/alert-settings', `/me/manifests?date=${TODAY}`],
    ['', '/events', '/deliveries'].map((suffix) => `/manifests/${manifest.id}${suffix}`),
    riders.flatMap(({ id }) => [
      `/riders/${id}/trips`,
      `/riders/${id}/trips?period=past`,
      `/riders/${id}/absences`,
      `${provider.path}/riders/${id}`,
    ]),
    ['', '/riders', '/manifests', '/memberships'].map((suffix) => `${provider.path}${suffix}`),
  ].flat();
}

/** Runs `steps`, and returns as JSON all that the guardian receives by REST, socket and push. */
async function recordGuardianTraffic(trip, steps) {
  const { guardian, manifest } = trip;
  await registerPushToken(guardian);
  const connection = await joinManifestRoom(guardian, manifest);
  const responses = [];
  for (const runStep of steps) {
    await runStep();
    const requests = [
      ...listRequestedPaths(trip).map((path) => guardian.api.sendRequest('GET', path)),
      guardian.api.post(`/manifests/${manifest.id}/events`, { events: [] }),
      connection.emitWithAck('manifest:join', { manifestId: manifest.id }),
    ];
    responses.push(await Promise.all(requests));
  }
  return {
    rest: JSON.stringify(responses),
    socket: JSON.stringify(connection.events),
    push: JSON.stringify(await listPushes(guardian)),
  };
}

function assertOnlyOwnRider(traffic, { privateValues }) {
  for (const [channel, json] of Object.entries(traffic)) {
    assert.match(json, /Maya Chen/, `Nothing about the own rider was recorded by ${channel}`);
    const leakedValues = privateValues.filter((value) => json.includes(value));
    assert.deepEqual({ channel, leakedValues }, { channel, leakedValues: [] });
  }
}

function sendAnnouncement({ admin, manifest }) {
  return admin.api.post(`/manifests/${manifest.id}/announcements`, { message: 'Roads are icy.' });
}

function runJobsAfter(minutes) {
  server.clock.advanceMinutes(minutes);
  return server.runJobs();
}

test('a guardian receives nothing about another rider during an individual manifest', async () => {
  const trip = await createTripWithTwoFamilies('individual');
  const { driver, guardian, manifest, pickup, dropoff, otherGuardian, otherRider } = trip;
  const [otherPickup, otherDropoff] = trip.otherStops;
  const { lat, lng } = otherPickup.place;
  const absence = { startDate: '2027-01-13', endDate: '2027-01-13' };

  const traffic = await recordGuardianTraffic(trip, [
    () => editManifest(trip, { name: 'Jonah Reyes run', stops: shiftStops(manifest.stops, 10) }),
    () => otherGuardian.api.post(`/riders/${otherRider.id}/absences`, absence),
    async () =>
      sendUndo(otherGuardian, await sendStopEvent(otherGuardian, 'cancel_stop', otherPickup)),
    async () => sendUndo(guardian, await sendStopEvent(guardian, 'cancel_stop', pickup)),
    () => sendEvent(driver, manifest, { kind: 'start_manifest', lat, lng }),
    () => sendAnnouncement(trip),
    () => runJobsAfter(50),
    () => postPositions(driver, [buildPosition(server, pickup, 2)]),
    () => sendStopEvent(driver, 'check_in', pickup),
    () => sendStopEvent(driver, 'check_out', otherDropoff),
    async () => sendUndo(driver, await sendStopEvent(driver, 'no_show', otherPickup)),
    () => sendStopEvent(driver, 'check_in', otherPickup, { lat, lng, note: 'Jonah ran out' }),
    () => runJobsAfter(60),
    () => sendStopEvent(driver, 'check_out', dropoff),
    () => sendStopEvent(driver, 'check_out', otherDropoff),
  ]);

  assertOnlyOwnRider(traffic, trip);
});

test('a guardian receives nothing about another rider on board when the manifest is cancelled', async () => {
  const trip = await createTripWithTwoFamilies('individual');
  const { admin, driver, manifest, otherStops } = trip;

  const traffic = await recordGuardianTraffic(trip, [
    () => editManifest(trip, { name: 'Jonah Reyes run' }),
    () => sendEvent(driver, manifest, { kind: 'start_manifest' }),
    () => sendStopEvent(driver, 'check_in', otherStops[0]),
    () => sendEvent(admin, manifest, { kind: 'cancel_manifest' }),
  ]);

  assertOnlyOwnRider(traffic, trip);
});

test("a guardian receives nothing about the others on a group's rider list", async () => {
  const trip = await createTripWithTwoFamilies('group');
  const { driver, manifest, pickup } = trip;
  const statusSteps = ['delayed', 'arrived_pickup', 'in_transit', 'completed'].map(
    (groupStatus) => () => sendEvent(driver, manifest, { kind: 'group_status', groupStatus }),
  );

  const traffic = await recordGuardianTraffic(trip, [
    () => editManifest(trip, { stops: shiftStops(manifest.stops, -10) }),
    () => sendEvent(driver, manifest, { kind: 'start_manifest' }),
    () => sendAnnouncement(trip),
    () => postPositions(driver, [buildPosition(server, pickup, 2)]),
    ...statusSteps,
  ]);

  assertOnlyOwnRider(traffic, trip);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addVehicle,
  createTripScenario,
  registerPushToken,
  sendEvent,
} from '@ridebell/dev/fixtures/index.js';
import { getInstant, setUpTestServer, TODAY } from '../../test/testServer.js';
import { addReturnSchedule } from '../../test/tripRuns.js';

const server = setUpTestServer();

function sendAnnouncement({ admin, manifest }) {
  return admin.api.post(`/manifests/${manifest.id}/announcements`, {
    message: 'Use the side gate.',
  });
}

async function fetchDeliveries({ admin, manifest }) {
  await server.drainPushOutbox();
  return admin.api.get(`/manifests/${manifest.id}/deliveries`);
}

/** Creates a trip whose `manifest` is the second of its first rider's two manifests today. */
async function createSecondTrip() {
  const trip = await createTripScenario(server);
  const schedule = await addReturnSchedule(trip, TODAY);
  const { items } = await trip.admin.api.get(`/schedules/${schedule.id}/manifests`);
  return { ...trip, manifest: items[0] };
}

for (const role of ['guardian', 'driver']) {
  test(`returns 403 when a ${role} lists deliveries`, async () => {
    const trip = await createTripScenario(server);

    await assert.rejects(fetchDeliveries({ ...trip, admin: trip[role] }), /returned 403/);
  });
}

const PUSH_STATUS_BY_RESULT = { sent: 'sent', retryable: 'pending', unregistered: 'failed' };

for (const [result, pushStatus] of Object.entries(PUSH_STATUS_BY_RESULT)) {
  test(`a push whose result is ${result} is listed as ${pushStatus}`, async () => {
    const trip = await createTripScenario(server);
    server.pushGateway.resultByToken.set(await registerPushToken(trip.guardian), result);
    await sendAnnouncement(trip);

    const [delivery] = (await fetchDeliveries(trip)).items;

    assert.deepEqual([delivery.displayName, delivery.pushStatus], ['Grace Chen', pushStatus]);
  });
}

test('an alert to a guardian without a token is listed as no_device', async () => {
  const trip = await createTripScenario(server);
  await sendAnnouncement(trip);

  assert.equal((await fetchDeliveries(trip)).items[0].pushStatus, 'no_device');
});

test('a muted alert is listed as muted', async () => {
  const trip = await createTripScenario(server);
  await sendEvent(trip.driver, trip.manifest, { kind: 'start_manifest' });

  assert.equal((await fetchDeliveries(trip)).items[0].pushStatus, 'muted');
});

test('deliveries show when the guardian read an alert', async () => {
  const trip = await createTripScenario(server);
  await trip.guardian.api.post('/me/notifications/read');

  assert.equal((await fetchDeliveries(trip)).items[0].readAt, getInstant('07:30'));
});

test('deliveries list the riders who have no linked user', async () => {
  const trip = await createTripScenario(server);

  const { unlinkedRiders } = await fetchDeliveries(trip);

  assert.deepEqual(unlinkedRiders, [{ id: trip.riders[1].id, name: 'Jonah Reyes' }]);
});

test("a closure's alert is listed for the second manifest that it cancels", async () => {
  const trip = await createSecondTrip();

  await trip.admin.api.post(`${trip.provider.path}/closures?confirm=true`, { date: TODAY });

  assert.equal((await fetchDeliveries(trip)).items[0].title, '2 trips cancelled');
});

test("a substitution's alert is listed for the second manifest that it changes", async () => {
  const trip = await createSecondTrip();
  const substitute = await addVehicle(trip.provider, { label: 'Bus 9' });

  await trip.admin.api.post(`${trip.provider.path}/manifests/substitute`, {
    resourceType: 'vehicle',
    originalId: trip.vehicle.id,
    substituteId: substitute.id,
    startDate: TODAY,
    endDate: TODAY,
  });

  assert.match((await fetchDeliveries(trip)).items[0].body, /uses Bus 9 instead of Bus 4/);
});

test("an absence's alert is listed for a manifest whose ride it cancels", async () => {
  const trip = await createSecondTrip();
  const absence = { startDate: TODAY, endDate: TODAY };

  await trip.admin.api.post(`/riders/${trip.riders[0].id}/absences`, absence);

  assert.equal((await fetchDeliveries(trip)).items[0].title, 'Maya is not riding');
});

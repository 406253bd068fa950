import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createTripScenario, listAlerts } from '@ridebell/dev/fixtures/index.js';
import { setUpTestServer } from '../../test/testServer.js';
import { countAlertsByRole, editManifest, linkSibling } from '../../test/tripRuns.js';

const server = setUpTestServer();

function sendAnnouncement({ admin, manifest }, fields) {
  const body = { message: 'Use the side gate today.', ...fields };
  return admin.api.sendRequest('POST', `/manifests/${manifest.id}/announcements`, body);
}

test('an announcement reaches linked users and the driver', async () => {
  const trip = await createTripScenario(server);

  const { body } = await sendAnnouncement(trip);

  assert.equal(body.recipientCount, 2);
  const counts = await countAlertsByRole(trip, 'announcement');
  assert.deepEqual(counts, { guardian: 1, dispatch: 0, driver: 1 });
});

test('the guardian of siblings gets one announcement that names both', async () => {
  const trip = await createTripScenario(server);
  await linkSibling(trip);

  await sendAnnouncement(trip);

  const alerts = await listAlerts(trip.guardian, 'announcement');
  assert.deepEqual(
    alerts.map(({ title, body }) => [title, body]),
    [["About Maya Chen and Jonah Reyes's trip", 'Use the side gate today.']],
  );
});

test('an announcement that is retried with its id is sent once', async () => {
  const trip = await createTripScenario(server);
  const id = randomUUID();
  await sendAnnouncement(trip, { id });

  await sendAnnouncement(trip, { id });

  assert.equal((await listAlerts(trip.guardian, 'announcement')).length, 1);
});

test('refuses an announcement of more than 280 characters, naming the limit', async () => {
  const trip = await createTripScenario(server);

  const { body } = await sendAnnouncement(trip, { message: 'x'.repeat(281) });

  assert.match(body.message, /280/);
});

test('returns 422 for an announcement to a draft', async () => {
  const trip = await createTripScenario(server);
  await editManifest(trip, { status: 'draft' });

  assert.equal((await sendAnnouncement(trip)).status, 422);
});

for (const role of ['guardian', 'driver']) {
  test(`returns 403 for an announcement from a ${role}`, async () => {
    const trip = await createTripScenario(server);

    assert.equal((await sendAnnouncement({ ...trip, admin: trip[role] })).status, 403);
  });
}

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addGuardian, addRider, sendEvent } from '@ridebell/dev/fixtures/index.js';
import { setUpTestServer } from '../../test/testServer.js';
import {
  countAlertsByRole,
  createStartedTrip,
  joinManifestRoom,
  listAlertBodies,
  sendStopEvent,
} from '../../test/tripRuns.js';

const server = setUpTestServer();

function createGroupTrip() {
  return createStartedTrip(server, { kind: 'group' });
}

function sendGroupStatus({ driver, manifest }, groupStatus, note) {
  return sendEvent(driver, manifest, { kind: 'group_status', groupStatus, note });
}

const STOP_STATE_CASES = [
  { statuses: ['arrived_pickup'], states: ['arrived', 'pending'] },
  { statuses: ['arrived_pickup', 'delayed'], states: ['arrived', 'pending'] },
  { statuses: ['arrived_pickup', 'in_transit'], states: ['done', 'pending'] },
  { statuses: ['arrived_pickup', 'in_transit', 'arrived_dropoff'], states: ['done', 'arrived'] },
  { statuses: ['in_transit'], states: ['pending', 'pending'] },
];

for (const { statuses, states } of STOP_STATE_CASES) {
  test(`${statuses.join(', ')} leaves the stops ${states.join(' and ')}`, async () => {
    const trip = await createGroupTrip();

    for (const status of statuses) await sendGroupStatus(trip, status);

    const { stops } = await trip.guardian.api.get(`/manifests/${trip.manifest.id}`);
    assert.deepEqual(
      stops.map((stop) => stop.state),
      states,
    );
  });
}

for (const status of ['completed', 'cancelled']) {
  test(`the group status ${status} ends the manifest as ${status}`, async () => {
    const trip = await createGroupTrip();

    const { manifest } = await sendGroupStatus(trip, status);

    assert.deepEqual([manifest.status, manifest.groupStatus], [status, status]);
  });
}

const ALERT_CASES = [
  { status: 'in_transit', text: 'set off', dispatchCount: 0 },
  { status: 'arrived_pickup', text: 'arrived for pickup', dispatchCount: 0 },
  { status: 'arrived_dropoff', text: 'arrived for drop-off', dispatchCount: 0 },
  { status: 'completed', text: 'completed the trip', dispatchCount: 0 },
  { status: 'delayed', text: 'reported a delay', dispatchCount: 1 },
  { status: 'other', text: 'sent an update', dispatchCount: 1 },
];

for (const { status, text, dispatchCount } of ALERT_CASES) {
  test(`${status} alerts linked users${dispatchCount ? ' and dispatch' : ''}, with its note`, async () => {
    const trip = await createGroupTrip();

    await sendGroupStatus(trip, status, 'Gate B');

    assert.deepEqual(await listAlertBodies(trip.guardian, 'group_status'), [
      `Maya Chen's trip: Bus 4 ${text} at 07:30. “Gate B”`,
    ]);
    assert.equal((await countAlertsByRole(trip, 'group_status')).dispatch, dispatchCount);
  });
}

test('the group status cancelled alerts as a cancellation of the manifest', async () => {
  const trip = await createGroupTrip();

  await sendGroupStatus(trip, 'cancelled');

  const counts = await countAlertsByRole(trip, 'cancel_manifest');
  assert.deepEqual(counts, { guardian: 1, dispatch: 1, driver: 1 });
});

test('a guardian whose rider is not on the rider list gets no alert', async () => {
  const trip = await createGroupTrip();
  const otherRider = await addRider(trip.provider, { name: 'Ella Novak' });
  const otherGuardian = await addGuardian(trip.provider, [otherRider]);

  await sendGroupStatus(trip, 'delayed');

  assert.deepEqual(await listAlertBodies(otherGuardian, 'group_status'), []);
});

test('a group status is emitted as manifest:status', async () => {
  const trip = await createGroupTrip();
  const connection = await joinManifestRoom(trip.guardian, trip.manifest);

  await sendGroupStatus(trip, 'delayed', 'Traffic');

  assert.deepEqual(await connection.waitForPayload('manifest:status'), {
    manifestId: trip.manifest.id,
    status: 'in_progress',
    groupStatus: 'delayed',
    groupNote: 'Traffic',
  });
});

test('rejects the status other with a blank note', async () => {
  const trip = await createGroupTrip();

  assert.equal((await sendGroupStatus(trip, 'other', '  ')).code, 'note_required');
});

test('refuses a note of more than 140 characters, naming the limit', async () => {
  const trip = await createGroupTrip();

  await assert.rejects(sendGroupStatus(trip, 'other', 'x'.repeat(141)), /returned 4\d\d.*140/);
});

test('rejects a stop event on a group manifest', async () => {
  const { driver, pickup } = await createGroupTrip();

  assert.equal((await sendStopEvent(driver, 'check_in', pickup)).code, 'wrong_manifest_kind');
});

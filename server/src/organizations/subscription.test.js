import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { createFakeReceipt } from '@ridebell/dev/fakes/server/fakeStoreBilling.js';
import {
  addRider,
  connectSocket,
  createProvider,
  createTripScenario,
  listAlerts,
  registerPushToken,
  requestLink,
  sendEvent,
} from '@ridebell/dev/fixtures/index.js';
import { assertRefusal } from '../../test/accountSupport.js';
import { listPushes, setUpTestServer } from '../../test/testServer.js';
import { redeemReceipt, setSubscriptionState } from './subscription.js';

const server = setUpTestServer();

function setState({ organization }, state) {
  return setSubscriptionState(server.database, organization.id, state);
}

function runSubscriptionCommand(...commandArguments) {
  return promisify(execFile)(
    'npm',
    ['run', '--silent', 'subscription:set', '--', ...commandArguments],
    {
      cwd: new URL('../../..', import.meta.url),
      env: { ...process.env, DATABASE_URL: server.config.databaseUrl },
    },
  );
}

/** Creates a started trip that the guardian tracks on `guardianSocket`. */
async function createTrackedTrip() {
  const scenario = await createTripScenario(server, { isStarted: true });
  const guardianSocket = await connectSocket(scenario.guardian);
  await guardianSocket.emitWithAck('manifest:join', { manifestId: scenario.manifest.id });
  return { ...scenario, guardianSocket };
}

async function createTrackedTripInState(state) {
  const scenario = await createTrackedTrip();
  await setState(scenario.provider, state);
  await scenario.guardianSocket.waitForPayload('refresh');
  return scenario;
}

function postPosition({ driver, manifest }) {
  const positions = [{ lat: 42.29, lng: -71.16, at: server.clock.now() }];
  return driver.api.post(`/manifests/${manifest.id}/positions`, { positions });
}

function postReceipt({ admin, path }, receipt) {
  return admin.api.sendRequest('POST', `${path}/subscription/receipts`, { receipt });
}

for (const state of ['trial', 'active']) {
  test(`${state}: a link request is accepted`, async () => {
    const provider = await createProvider(server);
    await setState(provider, state);

    assert.equal((await requestLink(provider)).linkRequest.status, 'pending');
  });
}

for (const state of ['past_due', 'ended']) {
  test(`${state}: a link request is refused`, async () => {
    const provider = await createProvider(server);
    await setState(provider, state);

    await assert.rejects(requestLink(provider), /403.*"Provider not subscribed"/);
  });

  test(`${state}: approving an earlier link request is refused`, async () => {
    const provider = await createProvider(server);
    const rider = await addRider(provider);
    const { linkRequest } = await requestLink(provider);
    await setState(provider, state);

    const path = `${provider.path}/link-requests/${linkRequest.id}/approve`;
    const response = await provider.admin.api.sendRequest('POST', path, { riderIds: [rider.id] });

    assertRefusal(response, 403, 'provider_not_subscribed');
  });
}

for (const state of ['trial', 'active', 'past_due']) {
  test(`${state}: a guardian receives positions`, async () => {
    const scenario = await createTrackedTripInState(state);

    await postPosition(scenario);

    assert.equal((await scenario.guardianSocket.waitForPayload('position')).lat, 42.29);
  });

  test(`${state}: a guardian receives alerts`, async () => {
    const { driver, guardian, manifest, pickup } = await createTrackedTripInState(state);

    await sendEvent(driver, manifest, { kind: 'check_in', stopId: pickup.id });

    assert.equal((await listAlerts(guardian, 'check_in')).length, 1);
  });
}

test('ended: a guardian receives no alert by list, socket or push', async () => {
  const { driver, guardian, guardianSocket, manifest, pickup } =
    await createTrackedTripInState('ended');
  await registerPushToken(guardian);

  await sendEvent(driver, manifest, { kind: 'check_in', stopId: pickup.id });

  await guardianSocket.flushEvents();
  assert.deepEqual(guardianSocket.listPayloads('alert'), []);
  assert.deepEqual(await listAlerts(guardian, 'check_in'), []);
  assert.deepEqual(await listPushes(guardian), []);
});

test('ended: a guardian who reads a manifest gets "Service unavailable from provider"', async () => {
  const { guardian, manifest } = await createTrackedTripInState('ended');

  const { status, body } = await guardian.api.sendRequest('GET', `/manifests/${manifest.id}`);

  assert.deepEqual([status, body.message], [403, 'Service unavailable from provider']);
});

test('ended: a guardian cannot join a manifest room', async () => {
  const { guardianSocket, manifest } = await createTrackedTripInState('ended');

  const { code } = await guardianSocket.emitWithAck('manifest:join', { manifestId: manifest.id });

  assert.equal(code, 'service_unavailable');
});

test('ended: staff keep their data', async () => {
  const { admin, provider } = await createTrackedTripInState('ended');

  assert.equal((await admin.api.get(`${provider.path}/riders`)).items.length, 2);
});

test('an organization update cannot set the subscription state', async () => {
  const { admin, path } = await createProvider(server);

  const organization = await admin.api.patch(path, { subscriptionState: 'active' });

  assert.equal(organization.subscriptionState, 'trial');
});

test('a receipt that the store confirms activates the subscription', async () => {
  const provider = await createProvider(server);

  const { body } = await postReceipt(
    provider,
    createFakeReceipt(provider.organization.id, randomUUID()),
  );

  assert.equal(body.subscriptionState, 'active');
});

test('a receipt that the store does not confirm returns 422', async () => {
  assertRefusal(await postReceipt(await createProvider(server), 'unknown'), 422, 'invalid_receipt');
});

test("another organization's receipt returns 422", async () => {
  const receipt = createFakeReceipt(randomUUID(), randomUUID());

  assertRefusal(await postReceipt(await createProvider(server), receipt), 422, 'invalid_receipt');
});

test('a used receipt does not reactivate an ended subscription', async () => {
  const provider = await createProvider(server);
  const receipt = createFakeReceipt(provider.organization.id, randomUUID());
  await postReceipt(provider, receipt);
  await setState(provider, 'ended');

  assert.equal((await postReceipt(provider, receipt)).body.subscriptionState, 'ended');
});

test('a receipt is refused when there is no store', async () => {
  await assert.rejects(redeemReceipt({ storeBilling: null }, { id: randomUUID() }, 'receipt'), {
    code: 'billing_unavailable',
  });
});

test('subscription:set stores the state', async () => {
  const { admin, path, organization } = await createProvider(server);

  await runSubscriptionCommand(organization.id, 'past_due');

  assert.equal((await admin.api.get(path)).subscriptionState, 'past_due');
});

test("subscription:set to ended stops positions on a guardian's open socket", async () => {
  const scenario = await createTrackedTrip();
  const { provider, guardianSocket } = scenario;

  await runSubscriptionCommand(provider.organization.id, 'ended');

  await guardianSocket.waitForPayload('refresh');
  await postPosition(scenario);
  await guardianSocket.flushEvents();
  assert.deepEqual(guardianSocket.listPayloads('position'), []);
});

test('subscription:set fails with the valid states for an unknown state', async () => {
  await assert.rejects(runSubscriptionCommand(randomUUID(), 'paid'), {
    code: 1,
    stderr: /trial\|active\|past_due\|ended/,
  });
});

test('subscription:set fails for an unknown organization', async () => {
  await assert.rejects(runSubscriptionCommand(randomUUID(), 'active'), {
    code: 1,
    stderr: /No organization has the id/,
  });
});

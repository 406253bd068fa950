import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addGuardian,
  addRider,
  addStaffMember,
  createAccount,
  createProvider,
  listAlerts,
  registerPushToken,
  requestLink,
} from '@ridebell/dev/fixtures/index.js';
import { getInstant, setUpTestServer } from '../../test/testServer.js';
import { listAlertBodies, listPushedKinds } from '../../test/tripRuns.js';

const server = setUpTestServer();

function sendTestAlert(account) {
  return account.api.post('/me/notifications/test');
}

/** Returns an account with three `alerts`, newest first. */
async function createAccountWithAlerts() {
  const account = await createAccount(server);
  for (let index = 0; index < 3; index += 1) await sendTestAlert(account);
  return { ...account, alerts: await listAlerts(account) };
}

test('a page has the unread count of all pages', async () => {
  const { api, alerts } = await createAccountWithAlerts();

  const { items, unreadCount } = await api.get('/me/notifications?limit=2');

  assert.deepEqual({ items, unreadCount }, { items: alerts.slice(0, 2), unreadCount: 3 });
});

test('the unread count stops at 1,000', async () => {
  const { api, user } = await createAccount(server);
  await server.database.$client.query(
    `insert into notifications (user_id, rider_ids, kind, title, body, created_at)
     select $1, '{}', 'test', 'Title', 'Body', now() from generate_series(1, 1001)`,
    [user.id],
  );

  const { unreadCount } = await api.get('/me/notifications');

  assert.equal(unreadCount, 1000);
});

test('a new alert does not shift the next page', async () => {
  const account = await createAccountWithAlerts();
  const firstPage = await account.api.get('/me/notifications?limit=2');
  await sendTestAlert(account);

  const page = await account.api.get(`/me/notifications?limit=2&cursor=${firstPage.nextCursor}`);

  assert.deepEqual([page.items, page.nextCursor], [account.alerts.slice(2), null]);
});

test('marking one alert as read leaves the others unread', async () => {
  const account = await createAccountWithAlerts();

  await account.api.post(`/me/notifications/${account.alerts[1].id}/read`);

  const readTimes = (await listAlerts(account)).map((alert) => alert.readAt);
  assert.deepEqual(readTimes, [null, getInstant('07:30'), null]);
});

test('marking all as read keeps the time of an earlier read mark', async () => {
  const account = await createAccountWithAlerts();
  await account.api.post(`/me/notifications/${account.alerts[1].id}/read`);
  server.clock.advanceMinutes(5);

  await account.api.post('/me/notifications/read');

  const readTimes = (await listAlerts(account)).map((alert) => alert.readAt);
  assert.deepEqual(readTimes, [getInstant('07:35'), getInstant('07:30'), getInstant('07:35')]);
});

test("marking all as read leaves another user's alerts unread", async () => {
  const [account, otherAccount] = [await createAccount(server), await createAccountWithAlerts()];

  await account.api.post('/me/notifications/read');

  assert.equal((await otherAccount.api.get('/me/notifications')).unreadCount, 3);
});

test("returns 404 for marking another user's alert as read", async () => {
  const [account, { alerts }] = [await createAccount(server), await createAccountWithAlerts()];

  const { status } = await account.api.sendRequest(
    'POST',
    `/me/notifications/${alerts[0].id}/read`,
  );

  assert.equal(status, 404);
});

test('a test alert is pushed to a registered token', async () => {
  const account = await createAccount(server);
  await registerPushToken(account);

  const { isPushed } = await sendTestAlert(account);

  assert.deepEqual([isPushed, await listPushedKinds(account)], [true, ['test']]);
});

test('a test alert reports that it is not pushed without a token', async () => {
  const account = await createAccount(server);

  assert.equal((await sendTestAlert(account)).isPushed, false);
});

test('a link request alerts admins and not dispatchers', async () => {
  const provider = await createProvider(server);
  const dispatcher = await addStaffMember(provider, 'dispatcher');

  await requestLink(provider);

  assert.deepEqual(await listAlertBodies(provider.admin, 'link_requested'), [
    'Grace Chen asks to follow “Maya Chen”.',
  ]);
  assert.deepEqual(await listAlerts(dispatcher, 'link_requested'), []);
});

test('an approval tells the requester which riders they follow', async () => {
  const provider = await createProvider(server);

  const guardian = await addGuardian(provider, [await addRider(provider)]);

  assert.deepEqual(await listAlertBodies(guardian, 'link_decided'), [
    'Maple School Bus approved your request. You now get alerts for Maya Chen.',
  ]);
});

test('a declined link alerts the requester', async () => {
  const provider = await createProvider(server);
  const requester = await requestLink(provider);

  await provider.admin.api.post(
    `${provider.path}/link-requests/${requester.linkRequest.id}/decline`,
  );

  assert.deepEqual(await listAlertBodies(requester, 'link_decided'), [
    'Maple School Bus declined your request for Maya Chen. Contact them if this is a mistake.',
  ]);
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  connectSocket,
  createAccount,
  generateEmail,
  waitUntil,
} from '@ridebell/dev/fixtures/index.js';
import {
  assertRefusal,
  DAY_MINUTES,
  isSessionValid,
  listTablesContaining,
  postWithoutSession,
  repeatRequest,
  signIn,
} from '../../test/accountSupport.js';
import { setUpTestServer } from '../../test/testServer.js';
import { loadUser } from './users.js';

const server = setUpTestServer();

function signUp(fields) {
  const defaults = { displayName: 'Alex Morgan', email: generateEmail(), password: randomUUID() };
  return postWithoutSession(server, '/auth/signup', { ...defaults, ...fields });
}

function failSignIns(account, count) {
  return repeatRequest(count, () => signIn({ ...account, password: randomUUID() }));
}

async function changePassword(account) {
  const password = randomUUID();
  await account.api.put('/me/password', { currentPassword: account.password, password });
  return password;
}

test('sign-up returns a valid session token', async () => {
  const { body } = await signUp();

  assert.equal(await isSessionValid(server, body.token), true);
});

test('sign-up refuses an email that differs from a taken one only in case', async () => {
  const { email } = await createAccount(server);

  assertRefusal(await signUp({ email: email.toUpperCase() }), 409, 'email_taken');
});

test('sign-up reports each invalid field', async () => {
  const { body } = await signUp({ email: 'alex@', password: 'short' });

  assert.deepEqual(body.details.fieldErrors, {
    email: 'Enter an email such as name@example.com',
    password: 'Password needs at least 8 characters',
  });
});

test('concurrent sign-ups with one email create one account', async () => {
  const email = generateEmail();

  const responses = await Promise.all([signUp({ email }), signUp({ email }), signUp({ email })]);

  assert.deepEqual(responses.map((response) => response.status).sort(), [201, 409, 409]);
});

test('a password is stored as an argon2id hash', async () => {
  const { user } = await createAccount(server);

  assert.match((await loadUser(server.database, user.id)).passwordHash, /^\$argon2id\$/);
});

test('a session token is not stored in plain text', async () => {
  const { token } = await createAccount(server);

  assert.deepEqual(await listTablesContaining(server, token), []);
});

test('sign-in ignores the case and surrounding spaces of the email', async () => {
  const account = await createAccount(server);

  const { body } = await signIn({ ...account, email: ` ${account.email.toUpperCase()} ` });

  assert.deepEqual(body.user, account.user);
});

test('a wrong password and an unknown email get the same 401', async () => {
  const account = await createAccount(server);

  const wrongPasswordResponse = await signIn({ ...account, password: randomUUID() });
  const unknownEmailResponse = await signIn({ ...account, email: generateEmail() });

  assertRefusal(wrongPasswordResponse, 401, 'invalid_credentials');
  assert.deepEqual(unknownEmailResponse, wrongPasswordResponse);
});

test('after 10 failed sign-ins, the right password gets a 429 that names the limit', async () => {
  const account = await createAccount(server);
  await failSignIns(account, 10);

  const response = await signIn(account);

  assertRefusal(response, 429, 'rate_limited');
  assert.match(response.body.message, /10 per 15 minutes/);
});

test('successful sign-ins do not count toward the limit', async () => {
  const account = await createAccount(server);
  await failSignIns(account, 9);
  await signIn(account);

  assert.equal((await signIn(account)).status, 200);
});

test('sign-out revokes only its own session', async () => {
  const account = await createAccount(server);
  const { body: otherSession } = await signIn(account);

  await account.api.post('/auth/logout');

  assert.equal(await isSessionValid(server, account.token), false);
  assert.equal(await isSessionValid(server, otherSession.token), true);
});

test("sign-out disconnects the session's socket", async () => {
  const account = await createAccount(server);
  const { socket } = await connectSocket(account);

  await account.api.post('/auth/logout');

  assert.equal(await waitUntil(() => socket.disconnected), true);
});

test('a session expires after 90 days without use', async () => {
  const { token } = await createAccount(server);

  server.clock.advanceMinutes(90 * DAY_MINUTES + 1);

  assert.equal(await isSessionValid(server, token), false);
});

test('using a session restarts its 90 days', async () => {
  const { token, api } = await createAccount(server);
  server.clock.advanceMinutes(89 * DAY_MINUTES);
  await api.get('/me');

  server.clock.advanceMinutes(89 * DAY_MINUTES);

  assert.equal(await isSessionValid(server, token), true);
});

test('a password change replaces the password', async () => {
  const account = await createAccount(server);

  const password = await changePassword(account);

  assert.equal((await signIn({ ...account, password })).status, 200);
  assert.equal((await signIn(account)).status, 401);
});

test('a password change revokes only the other sessions', async () => {
  const account = await createAccount(server);
  const { body: otherSession } = await signIn(account);

  await changePassword(account);

  assert.equal(await isSessionValid(server, otherSession.token), false);
  assert.equal(await isSessionValid(server, account.token), true);
});

for (const [description, currentPassword] of [
  ['wrong', randomUUID()],
  ['missing', undefined],
]) {
  test(`a password change with a ${description} current password returns 422`, async () => {
    const { api } = await createAccount(server);

    const response = await api.sendRequest('PUT', '/me/password', {
      currentPassword,
      password: randomUUID(),
    });

    assertRefusal(response, 422, 'wrong_password');
  });
}

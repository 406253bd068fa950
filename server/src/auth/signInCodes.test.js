import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { createAccount, createApiClient, generateEmail } from '@ridebell/dev/fixtures/index.js';
import { eq } from 'drizzle-orm';
import {
  assertRefusal,
  isSessionValid,
  postWithoutSession,
  repeatRequest,
  signIn,
} from '../../test/accountSupport.js';
import { REJECTED_EMAIL, startSmtpServer } from '../../test/smtpServer.js';
import { setUpTestServer } from '../../test/testServer.js';
import { createSmtpMailer } from '../adapters/smtpMailer.js';
import { signInCodes } from '../db/schema/index.js';

const smtpServer = await startSmtpServer();
const server = setUpTestServer({
  mailer: createSmtpMailer({ smtpUrl: smtpServer.url, mailFrom: 'Ridebell <codes@example.com>' }),
});
after(() => smtpServer.close());

function requestCode(email) {
  return postWithoutSession(server, '/auth/code/request', { email });
}

async function receiveCode(email = generateEmail()) {
  await requestCode(email);
  const { source } = smtpServer.messages.findLast((message) => message.to === email);
  return { email, code: source.match(/code is (\d{6})\b/)[1] };
}

function verifyCode(credentials) {
  return postWithoutSession(server, '/auth/code/verify', credentials);
}

function sendWrongCodes({ email, code }, count) {
  return repeatRequest(count, () =>
    verifyCode({ email, code: code === '000000' ? '111111' : '000000' }),
  );
}

async function signInByCode(email) {
  const { body } = await verifyCode(await receiveCode(email));
  return { ...body, api: createApiClient(server.apiUrl, body.token) };
}

async function createVerifiedAccount() {
  const { api, token, user } = await signInByCode();
  const password = randomUUID();
  await api.put('/me/password', { password });
  return { server, api, token, email: user.email, password };
}

test('a code is sent from MAIL_FROM to the normalized email', async () => {
  const email = generateEmail();

  await requestCode(` ${email.toUpperCase()}`);

  const { from, to } = smtpServer.messages.at(-1);
  assert.deepEqual({ from, to }, { from: 'codes@example.com', to: email });
});

test('a code request gets the same empty 202 for known and unknown emails', async () => {
  const { email } = await createAccount(server);

  assert.deepEqual(await requestCode(email), { status: 202, body: {} });
  assert.deepEqual(await requestCode(generateEmail()), { status: 202, body: {} });
});

test('a code is stored as a hash', async () => {
  const { email } = await receiveCode();

  const [row] = await server.database
    .select()
    .from(signInCodes)
    .where(eq(signInCodes.email, email));
  assert.match(row.codeHash, /^\$argon2id\$/);
});

test('a code for a new email creates an account with no name or password', async () => {
  const { api } = await signInByCode();

  const { user } = await api.get('/me');
  assert.deepEqual([user.displayName, user.hasPassword], ['', false]);
});

test('a code is accepted with spaces in and around it', async () => {
  const { email, code } = await receiveCode();

  const response = await verifyCode({ email, code: ` ${code.slice(0, 3)} ${code.slice(3)}\n` });

  assert.equal(response.status, 200);
});

test('a code is valid just before 10 minutes have passed', async () => {
  const credentials = await receiveCode();
  server.clock.advanceSeconds(599);

  assert.equal((await verifyCode(credentials)).status, 200);
});

test('a code expires after 10 minutes', async () => {
  const credentials = await receiveCode();
  server.clock.advanceMinutes(10);

  assertRefusal(await verifyCode(credentials), 401, 'code_expired');
});

test('a used code is refused', async () => {
  const credentials = await receiveCode();
  await verifyCode(credentials);

  assertRefusal(await verifyCode(credentials), 401, 'code_expired');
});

test('of two concurrent uses of a code, one succeeds', async () => {
  const credentials = await receiveCode();

  const responses = await Promise.all([verifyCode(credentials), verifyCode(credentials)]);

  assert.deepEqual(responses.map((response) => response.status).sort(), [200, 401]);
});

test('a code is refused for another email', async () => {
  const { code } = await receiveCode();

  assert.equal((await verifyCode({ email: generateEmail(), code })).status, 401);
});

test('a code is accepted on the fifth attempt', async () => {
  const credentials = await receiveCode();
  await sendWrongCodes(credentials, 4);

  assert.equal((await verifyCode(credentials)).status, 200);
});

test('a code is refused after five wrong attempts', async () => {
  const credentials = await receiveCode();
  await sendWrongCodes(credentials, 5);

  assertRefusal(await verifyCode(credentials), 401, 'code_expired');
});

test('a new code has its own attempts', async () => {
  const credentials = await receiveCode();
  await sendWrongCodes(credentials, 5);

  assert.equal((await verifyCode(await receiveCode(credentials.email))).status, 200);
});

test('after 10 wrong attempts, a new code gets a 429', async () => {
  const credentials = await receiveCode();
  await sendWrongCodes(credentials, 10);

  assertRefusal(await verifyCode(await receiveCode(credentials.email)), 429, 'rate_limited');
});

test('the eleventh code request gets a 429', async () => {
  const email = generateEmail();
  await Promise.all(Array.from({ length: 10 }, () => requestCode(email)));

  assertRefusal(await requestCode(email), 429, 'rate_limited');
});

test('the first sign-in by code revokes the other sessions', async () => {
  const { email, token } = await createAccount(server);

  await signInByCode(email);

  assert.equal(await isSessionValid(server, token), false);
});

test('the first sign-in by code revokes the password and reports it', async () => {
  const account = await createAccount(server);

  const { isPasswordRevoked } = await signInByCode(account.email);

  assert.equal(isPasswordRevoked, true);
  assert.equal((await signIn(account)).status, 401);
});

test('a later sign-in by code revokes nothing', async () => {
  const account = await createVerifiedAccount();

  await signInByCode(account.email);

  assert.equal(await isSessionValid(server, account.token), true);
  assert.equal((await signIn(account)).status, 200);
});

test('a sign-in by code allows a password reset without the current password', async () => {
  const account = await createVerifiedAccount();
  const { api } = await signInByCode(account.email);
  const password = randomUUID();

  await api.put('/me/password', { password });

  assert.equal((await signIn({ ...account, password })).status, 200);
});

test('a password reset is refused more than 30 minutes after the sign-in by code', async () => {
  const { api } = await createVerifiedAccount();
  server.clock.advanceMinutes(31);

  const response = await api.sendRequest('PUT', '/me/password', { password: randomUUID() });

  assertRefusal(response, 422, 'wrong_password');
});

test('an SMTP failure returns a 503 with a retry message', async () => {
  const response = await requestCode(REJECTED_EMAIL);

  assertRefusal(response, 503, 'email_unavailable');
  assert.match(response.body.message, /Try again/);
});

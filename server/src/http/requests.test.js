import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { createAccount, createProvider, generateEmail } from '@ridebell/dev/fixtures/index.js';
import { LIMITS } from '@ridebell/domain';
import { assertRefusal } from '../../test/accountSupport.js';
import { setUpTestServer, TODAY } from '../../test/testServer.js';

const server = setUpTestServer();

async function postRawBody(body, headers) {
  const response = await fetch(`${server.apiUrl}/auth/code/request`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body,
  });
  return { status: response.status, body: await response.json() };
}

function buildValidBody(byteCount) {
  return JSON.stringify({ email: generateEmail() }).padEnd(byteCount);
}

test('a body of exactly 1 MB is accepted', async () => {
  assert.equal((await postRawBody(buildValidBody(LIMITS.jsonBodyBytes))).status, 202);
});

test('a body over 1 MB gets a 413 that names the limit', async () => {
  const response = await postRawBody(buildValidBody(LIMITS.jsonBodyBytes + 1));

  assertRefusal(response, 413, 'body_too_large');
  assert.match(response.body.message, /1 MB/);
});

test('a compressed body that expands past 1 MB returns 413', async () => {
  const body = gzipSync(buildValidBody(LIMITS.jsonBodyBytes + 1));

  assertRefusal(await postRawBody(body, { 'Content-Encoding': 'gzip' }), 413, 'body_too_large');
});

test('a list of 300,000 invalid items gets a 400 that names its limit', async () => {
  const { admin, path } = await createProvider(server);
  const input = { date: TODAY, kind: 'individual', stops: Array(300_000).fill({}) };

  const { status, body } = await admin.api.sendRequest('POST', `${path}/manifests`, input);

  assert.deepEqual([status, body.message], [400, 'A manifest can have at most 400 stops']);
});

test('invalid JSON returns 400', async () => {
  assertRefusal(await postRawBody('{"email":'), 400, 'malformed_request');
});

test('deeply nested JSON returns 400', async () => {
  const body = `{"email":${'['.repeat(100_000)}${']'.repeat(100_000)}}`;

  assert.equal((await postRawBody(body)).status, 400);
});

test('a body that is not JSON returns 400', async () => {
  assertRefusal(
    await postRawBody('email=a', { 'Content-Type': 'text/plain' }),
    400,
    'invalid_input',
  );
});

test('an unknown route returns a JSON 404', async () => {
  const { api } = await createAccount(server);

  assertRefusal(await api.sendRequest('GET', '/unknown'), 404, 'unknown_route');
});

test('an id that is not a UUID returns 404', async () => {
  const { api } = await createAccount(server);

  assertRefusal(await api.sendRequest('GET', '/manifests/42'), 404, 'not_found');
});

test('responses forbid caching', async () => {
  const { headers } = await fetch(`${server.apiUrl}/health`);

  assert.equal(headers.get('Cache-Control'), 'no-store');
});

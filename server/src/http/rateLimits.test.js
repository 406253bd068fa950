import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { waitUntil } from '@ridebell/dev/fixtures/index.js';
import { MINUTE_MS } from '@ridebell/domain';
import { repeatRequest } from '../../test/accountSupport.js';
import { setUpTestServer } from '../../test/testServer.js';
import { createRateLimits } from './rateLimits.js';

const server = setUpTestServer();

function buildCaller(fields) {
  return { account: randomUUID(), ipAddress: randomUUID(), ...fields };
}

// Each call builds its own limiters, as another server process would.
function countAttempt(fields) {
  return createRateLimits(server.database).passwordCheck.countAttempt(buildCaller(fields));
}

test("an account's limit holds across IP addresses", async () => {
  const { account } = buildCaller();
  await repeatRequest(10, () => countAttempt({ account }));

  await assert.rejects(countAttempt({ account }), { status: 429 });
});

test("an account's limit does not affect another account at its IP address", async () => {
  const caller = buildCaller();
  await repeatRequest(10, () => countAttempt(caller));

  await assert.doesNotReject(countAttempt({ ipAddress: caller.ipAddress }));
});

test("an account's limit ends after 15 minutes", async ({ mock }) => {
  const caller = buildCaller();
  await repeatRequest(10, () => countAttempt(caller));

  mock.timers.enable({ apis: ['Date'], now: Date.now() + 15 * MINUTE_MS });

  await assert.doesNotReject(countAttempt(caller));
});

test('an IP address is limited to 300 attempts across accounts', async () => {
  const { ipAddress } = buildCaller();
  await Promise.all(Array.from({ length: 300 }, () => countAttempt({ ipAddress })));

  await assert.rejects(countAttempt({ ipAddress }), /300 per 15 minutes/);
});

test('a burst of valid attempts does not lock the account', async () => {
  const caller = buildCaller();
  const { limitFailures } = createRateLimits(server.database).passwordCheck;
  let refusalCount = 0;
  const waitForRefusals = () => waitUntil(() => refusalCount === 10);

  await Promise.all(
    Array.from({ length: 20 }, () =>
      limitFailures(caller, waitForRefusals).catch(() => (refusalCount += 1)),
    ),
  );

  await assert.doesNotReject(countAttempt(caller));
});

import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { addRider, createProvider } from '@ridebell/dev/fixtures/index.js';
import { sql } from 'drizzle-orm';
import { postWithoutSession } from '../test/accountSupport.js';
import { getAllowedCaller, ROUTE_TABLE, sendValidRequest } from '../test/routeTable/index.js';
import { createRouteScenario } from '../test/routeTable/scenario.js';
import { setUpTestServer } from '../test/testServer.js';
import { createLogger } from './logger.js';

let logText = '';
const logger = createLogger({ level: 'debug' }, { write: (line) => (logText += line) });
const server = setUpTestServer({ logger });

beforeEach(() => {
  logText = '';
});

test('a request to every route logs no token, code, password, email, rider name or address', async () => {
  const scenario = await createRouteScenario(server);

  for (const row of ROUTE_TABLE.filter(({ isDestructive }) => !isDestructive)) {
    await sendValidRequest(scenario, getAllowedCaller(scenario, row), row);
  }

  const { admin, driver, guardian } = scenario;
  const privateValues = [
    ...[admin, driver, guardian].flatMap(({ token, password, email }) => [token, password, email]),
    ...server.mailer.emails.map(({ text }) => text.match(/code is (\w+)/)[1]),
    ...['Maya', 'Alder', 'Kennard'],
  ];
  // A timestamp, process id or UUID can contain a 6-digit code by chance.
  const searchedText = logText.replace(/"(time|pid)":\d+|\/[0-9a-f-]{36}/g, '');
  assert.match(searchedText, /"path":"\/auth\/code\/verify","status":200/);
  assert.deepEqual(
    privateValues.filter((value) => searchedText.includes(value)),
    [],
  );
});

test('a failed query is logged without its parameters or row', async () => {
  const provider = await createProvider(server);
  await server.database.execute(sql`alter table riders add check (name <> 'Zelda Voss')`);

  await assert.rejects(addRider(provider, { name: 'Zelda Voss' }), /500.*server_error/);

  assert.match(logText, /violates check constraint/);
  assert.doesNotMatch(logText, /Zelda|Alder/);
});

test('a data exception is logged without the value that its message quotes', async () => {
  const error = await server.database
    .execute(sql`select ${'Zelda Voss'}::uuid`)
    .catch((cause) => cause);

  logger.error({ error }, 'Request failed');

  assert.match(logText, /"code":"22P02"/);
  assert.doesNotMatch(logText, /Zelda/);
});

test('an SMTP failure is logged without its recipient', async ({ mock }) => {
  mock.method(server.mailer, 'sendEmail', ({ to }) =>
    Promise.reject(new Error(`No mailbox for ${to}`)),
  );

  await postWithoutSession(server, '/auth/code/request', { email: 'zelda@example.com' });

  assert.match(logText, /Sending an email failed/);
  assert.doesNotMatch(logText, /zelda/);
});

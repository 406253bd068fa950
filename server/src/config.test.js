import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig, readDatabaseUrl } from './config.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/ridebell',
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'alerts@example.com',
};

test('optional variables that are unset or empty take their defaults', () => {
  const { port, host, trustProxy } = readConfig({ ...REQUIRED_VARIABLES, PORT: '' });

  assert.deepEqual({ port, host, trustProxy }, { port: 3000, host: undefined, trustProxy: 0 });
});

test('one error names every missing variable', () => {
  assert.throws(
    () => readConfig({}),
    /Missing DATABASE_URL.*\nMissing SMTP_URL.*\nMissing MAIL_FROM/,
  );
});

for (const [name, value, expectation] of [
  ['PORT', 'abc', 'an integer from 0 to 65535'],
  ['PORT', '65536', 'an integer from 0 to 65535'],
  ['TRUST_PROXY', 'true', 'an integer from 0 to 10'],
  ['SOCKET_ADAPTER', 'redis', '"postgres" or no value'],
  ['MAIL_FROM', 'Ridebell', 'the sender of emails, such as alerts@example.com'],
]) {
  test(`${name}=${value} is refused with the expected form`, () => {
    assert.throws(() => readConfig({ ...REQUIRED_VARIABLES, [name]: value }), {
      message: `Invalid ${name} "${value}": expected ${expectation}`,
    });
  });
}

test('an invalid URL is refused without repeating its password', () => {
  assert.throws(
    () => readConfig({ ...REQUIRED_VARIABLES, SMTP_URL: 'smtp://user:a/b@localhost' }),
    {
      message: 'Invalid SMTP_URL: expected an address such as smtps://user:password@host',
    },
  );
});

test('DATABASE_URL can name a Unix socket', () => {
  const databaseUrl = 'postgres://ridebell@/ridebell?host=/var/run/postgresql';

  assert.equal(readDatabaseUrl({ DATABASE_URL: databaseUrl }), databaseUrl);
});

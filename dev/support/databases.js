import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { Client, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://ridebell:ridebell@localhost:5432/ridebell_dev';
const ENV_FILE_URL = new URL('../../.env', import.meta.url);

/** Returns DATABASE_URL from the environment or `.env`, or the local default. */
export function getDevDatabaseUrl() {
  if (existsSync(ENV_FILE_URL)) process.loadEnvFile(ENV_FILE_URL);
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

function replaceDatabaseName(databaseUrl, databaseName) {
  return Object.assign(new URL(databaseUrl), { pathname: databaseName }).href;
}

/** Runs one statement in the `postgres` database of the server that `databaseUrl` names. */
export async function runMaintenanceQuery(databaseUrl, statement, values) {
  const client = new Client({ connectionString: replaceDatabaseName(databaseUrl, 'postgres') });
  try {
    await client.connect();
  } catch (error) {
    const { username, host } = new URL(databaseUrl);
    throw new Error(
      `Cannot connect to PostgreSQL at ${host} as "${username}": ${error.message || error.code}. ` +
        'Start PostgreSQL, or set DATABASE_URL in the environment or in .env.',
    );
  }
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl) {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const { rowCount } = await runMaintenanceQuery(
    databaseUrl,
    'select from pg_database where datname = $1',
    [name],
  );
  if (rowCount === 0)
    await runMaintenanceQuery(databaseUrl, `create database ${escapeIdentifier(name)}`);
}

/** Creates an empty database on the development database's server. Returns `{ url, dropDatabase }`. */
export async function createTemporaryDatabase() {
  const devDatabaseUrl = getDevDatabaseUrl();
  const name = `ridebell_test_${randomBytes(6).toString('hex')}`;
  await runMaintenanceQuery(devDatabaseUrl, `create database ${escapeIdentifier(name)}`);
  return {
    url: replaceDatabaseName(devDatabaseUrl, name),
    dropDatabase: () =>
      runMaintenanceQuery(devDatabaseUrl, `drop database ${escapeIdentifier(name)}`),
  };
}

import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Pool } from 'pg';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const POOL_SIZE = 16;
const CONNECTION_TIMEOUT_MS = 10_000;

export function createDrizzle(client) {
  return drizzle({ client, casing: 'snake_case' });
}

/** Creates a pool that survives dropped connections, which pg otherwise raises as uncaught errors. */
export function createPool(databaseUrl, logger, poolSize) {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: 0,
    keepAlive: true,
  });
  const logConnectionError = (error) => logger.warn({ error }, 'Database connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

async function applyMigrations(pool) {
  const client = await pool.connect();
  try {
    // Processes that start together migrate one at a time. Closing the connection ends the lock.
    await client.query("select pg_advisory_lock(hashtext('ridebell_migrations'))");
    await migrate(createDrizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    client.release(true);
  }
}

/** Connects to PostgreSQL and applies the pending migrations. */
export async function openDatabase(databaseUrl, logger) {
  const pool = createPool(databaseUrl, logger, POOL_SIZE);
  try {
    await applyMigrations(pool);
  } catch (error) {
    await pool.end();
    const { message, code } = error.cause ?? error;
    throw new Error(`Cannot open the database at DATABASE_URL: ${message || code}`, {
      cause: error,
    });
  }
  return createDrizzle(pool);
}

export function closeDatabase(database) {
  return database.$client.end();
}

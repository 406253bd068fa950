import { createAdapter } from '@socket.io/postgres-adapter';
import { createPool } from '../db/database.js';

// One connection listens and one publishes. A second publishing connection would reorder emits.
const ADAPTER_POOL_SIZE = 2;

/** Returns Socket.IO's PostgreSQL adapter, and the pool to end after the Socket.IO server closes. */
export function createPostgresAdapter(databaseUrl, logger) {
  const pool = createPool(databaseUrl, logger, ADAPTER_POOL_SIZE);

  // The adapter reconnects without releasing its dropped connection, which would exhaust the pool.
  const acquiredClients = new Set();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) => {
    client.once('end', () => {
      if (acquiredClients.has(client)) client.release(true);
    });
  });

  const errorHandler = (error) => logger.warn({ error }, 'Socket adapter failed');
  return { pool, adapter: createAdapter(pool, { errorHandler }) };
}

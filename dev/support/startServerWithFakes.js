import { systemClock } from '@ridebell/server/src/adapters/systemClock.js';
import { createServer } from '@ridebell/server/src/createServer.js';
import { closeDatabase, openDatabase } from '@ridebell/server/src/db/database.js';
import { createLogger } from '@ridebell/server/src/logger.js';
import { createFakeMailer } from '../fakes/server/fakeMailer.js';
import { createFakePushGateway } from '../fakes/server/fakePushGateway.js';
import { fakeStoreBilling } from '../fakes/server/fakeStoreBilling.js';

/**
 * Starts the real server on loopback with fake mail, push and billing. `overrides` replaces any
 * dependency of `createServer`. Returns the dependencies, the server's functions and `apiUrl`.
 */
export async function startServerWithFakes(databaseUrl, { config, ...overrides } = {}) {
  const logger = overrides.logger ?? createLogger({ level: 'error' });
  const dependencies = {
    config: { databaseUrl, host: '127.0.0.1', port: 0, trustProxy: 0, corsOrigins: [], ...config },
    database: await openDatabase(databaseUrl, logger),
    mailer: createFakeMailer(),
    pushGateway: createFakePushGateway(),
    storeBilling: fakeStoreBilling,
    clock: systemClock,
    logger,
    ...overrides,
  };
  const server = createServer(dependencies);
  const { port } = await server.listen();
  return {
    ...dependencies,
    ...server,
    port,
    apiUrl: `http://127.0.0.1:${port}`,

    async close() {
      await server.close();
      await closeDatabase(dependencies.database);
    },
  };
}

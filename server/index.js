import { createRelayPushGateway } from './src/adapters/relayPushGateway.js';
import { createSmtpMailer } from './src/adapters/smtpMailer.js';
import { systemClock } from './src/adapters/systemClock.js';
import { readConfig } from './src/config.js';
import { createServer } from './src/createServer.js';
import { closeDatabase, openDatabase } from './src/db/database.js';
import { createLogger } from './src/logger.js';

async function startServer() {
  const config = readConfig(process.env);
  const logger = createLogger({ level: config.logLevel });
  const database = await openDatabase(config.databaseUrl, logger);
  const server = createServer({
    config,
    database,
    mailer: createSmtpMailer(config),
    pushGateway: config.pushRelayUrl ? createRelayPushGateway(config, logger) : null,
    storeBilling: null,
    clock: systemClock,
    logger,
  });
  const { port } = await server.listen();
  logger.info({ port }, 'Server is listening');

  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.once(signal, async () => {
      await server.close();
      await closeDatabase(database);
    });
  }
}

try {
  await startServer();
} catch (error) {
  console.error(error.message);
  process.exit(1);
}

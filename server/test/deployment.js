import { after } from 'node:test';
import { createTemporaryDatabase } from '@ridebell/dev/support/databases.js';
import { startServerProcess } from '@ridebell/dev/support/serverProcess.js';
import { startPushRelay } from './pushRelay.js';
import { startSmtpServer } from './smtpServer.js';

/**
 * Sets up a database, an SMTP server and a push relay for the tests of one file.
 * `startServer(variables)` runs the production entry point on them as a child process.
 */
export async function setUpDeployment() {
  const { url: databaseUrl, dropDatabase } = await createTemporaryDatabase();
  const smtpServer = await startSmtpServer();
  const relay = await startPushRelay();
  const servers = [];

  after(async () => {
    await Promise.all(servers.map((server) => server.kill()));
    relay.close();
    await smtpServer.close();
    await dropDatabase();
  });

  async function startServer(variables) {
    const environment = { SMTP_URL: smtpServer.url, PUSH_RELAY_URL: relay.url, ...variables };
    const server = await startServerProcess(databaseUrl, { environment });
    servers.push(server);
    return server;
  }

  return { databaseUrl, relay, startServer };
}

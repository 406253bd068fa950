import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import { createApp } from './createApp.js';
import { createRateLimits } from './http/rateLimits.js';
import { createJobRunner } from './jobs/jobRunner.js';
import { createPushWorker } from './notifications/delivery/pushWorker.js';
import { createPositionStore } from './positions/positionStore.js';
import { registerPositionHandlers } from './positions/socketHandlers.js';
import { createRealtime } from './realtime/createRealtime.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;
// Longer than the 60 s after which common load balancers close an idle connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const LISTEN_BACKLOG = 4096;

/**
 * Builds the HTTP and Socket.IO server from `{ config, database, mailer, pushGateway,
 * storeBilling, clock, logger }`. `pushGateway` and `storeBilling` are null when unavailable.
 * Every operation receives these, with the services built here, as its `context`.
 */
export function createServer(dependencies) {
  const { config, database } = dependencies;
  const context = {
    ...dependencies,
    rateLimits: createRateLimits(database),
    realtime: createRealtime(dependencies),
    pushWorker: createPushWorker(dependencies),
    positionStore: createPositionStore(dependencies),
  };
  const jobRunner = createJobRunner(context);
  const app = createApp(context);
  const httpServer = createHttpServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  registerPositionHandlers(context);

  async function finishOpenRequests() {
    const closing = once(httpServer, 'close');
    httpServer.close();
    context.realtime.closeConnections();
    const idleTimer = setInterval(
      () => httpServer.closeIdleConnections(),
      IDLE_CONNECTION_CHECK_INTERVAL_MS,
    );
    const deadlineTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await closing;
    clearInterval(idleTimer);
    clearTimeout(deadlineTimer);
  }

  return {
    app,
    io: context.realtime.io,
    runJobs: jobRunner.runJobs,
    drainPushOutbox: context.pushWorker.drainOutbox,

    async listen() {
      await context.realtime.start(httpServer);
      httpServer.listen({ port: config.port, host: config.host, backlog: LISTEN_BACKLOG });
      await once(httpServer, 'listening');
      context.pushWorker.start();
      jobRunner.start();
      return { port: httpServer.address().port };
    },

    async close() {
      await finishOpenRequests();
      await jobRunner.stop();
      await context.pushWorker.stop();
      await context.positionStore.flushPositions();
      await context.realtime.stop();
    },
  };
}

// The child process of `startServerProcess`: the real server with fakes, controlled over IPC.
import { createTemporaryDatabase } from '@ridebell/dev/support/databases.js';
import { startServerWithFakes } from '@ridebell/dev/support/startServerWithFakes.js';
import { toInstant } from '@ridebell/domain';
import { setSubscriptionState } from '@ridebell/server/src/organizations/subscription.js';

let clockOffsetMs = 0;
let temporaryDatabase;
let server;

const clock = { now: () => toInstant(Date.now() + clockOffsetMs) };

const COMMANDS = {
  async startServer(config) {
    temporaryDatabase = await createTemporaryDatabase();
    server = await startServerWithFakes(temporaryDatabase.url, { clock, config });
    return server.apiUrl;
  },

  async restartServer() {
    const { mailer, pushGateway, config, port } = server;
    await server.close();
    server = await startServerWithFakes(temporaryDatabase.url, {
      clock,
      mailer,
      pushGateway,
      config: { ...config, port },
    });
  },

  setClockOffset(offsetMs) {
    clockOffsetMs = offsetMs;
  },

  setMailerFailing(isFailing) {
    server.mailer.isFailing = isFailing;
  },

  async listPushes(userId) {
    await server.drainPushOutbox();
    return server.pushGateway.pushes.filter((push) => push.userId === userId);
  },

  listPushRegistrations: (userId) =>
    server.pushGateway.registrations.filter((registration) => registration.userId === userId),
  listEmails: (address) => server.mailer.emails.filter((email) => email.to === address),
  setSubscriptionState: (orgId, state) => setSubscriptionState(server.database, orgId, state),
};

process.on('message', async ({ id, name, commandArguments }) => {
  try {
    process.send({ id, result: await COMMANDS[name](...commandArguments) });
  } catch (error) {
    process.send({ id, errorMessage: error.message });
  }
});

// The channel also closes when the test process dies, so no server or database is left behind.
process.once('disconnect', async () => {
  await server?.close();
  await temporaryDatabase?.dropDatabase();
});

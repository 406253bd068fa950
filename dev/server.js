import { systemClock } from '@ridebell/server/src/adapters/systemClock.js';
import { loadUser } from '@ridebell/server/src/auth/users.js';
import { organizations } from '@ridebell/server/src/db/schema/index.js';
import { startDemoDrive } from './demoDrive/index.js';
import { createFakeClock } from './fakes/server/fakeClock.js';
import { createFakeMailer } from './fakes/server/fakeMailer.js';
import { createFakePushGateway } from './fakes/server/fakePushGateway.js';
import { registerPushToken } from './fixtures/index.js';
import { seedDemoData } from './seed/index.js';
import { createDatabaseIfMissing } from './support/databases.js';
import { startServerWithFakes } from './support/startServerWithFakes.js';

/** Seeds through a server of its own, whose fake clock dates past alerts in the past. */
async function seedEmptyDatabase(databaseUrl) {
  const server = await startServerWithFakes(databaseUrl, {
    clock: createFakeClock(systemClock.now()),
  });
  try {
    if ((await server.database.$count(organizations)) > 0) return;
    console.log('Seeding the demo data…');
    const { accounts } = await seedDemoData(server);
    // A push needs a token, and Expo Go on Android provides none.
    await registerPushToken(accounts.guardian);
    await registerPushToken(accounts.route9Guardian);
  } finally {
    await server.close();
  }
}

function printEmail({ to, subject, text }) {
  console.log(`[email] ${to}: ${subject}\n${text.replace(/^/gm, '        ')}`);
}

async function printPush(database, { userId, title, body }) {
  const user = await loadUser(database, userId);
  console.log(`[push] ${user.email}: ${title}. ${body}`);
}

/** Prepares the database, then runs the API with fakes on all interfaces, and the demo drive. */
export async function startDevServer({ databaseUrl, apiPort, previewPort }) {
  await createDatabaseIfMissing(databaseUrl);
  await seedEmptyDatabase(databaseUrl);
  const server = await startServerWithFakes(databaseUrl, {
    config: {
      host: undefined,
      port: apiPort,
      corsOrigins: [`http://localhost:${previewPort}`, `http://127.0.0.1:${previewPort}`],
    },
    mailer: createFakeMailer({ onEmail: printEmail }),
    pushGateway: createFakePushGateway({
      onPush: (push) => printPush(server.database, push).catch(console.error),
    }),
  });
  const demoDrive = await startDemoDrive(server, {
    onError: (error) => console.warn(`[demo drive] ${error.message}`),
  });

  return {
    async stop() {
      await demoDrive.stop();
      await server.close();
    },
  };
}

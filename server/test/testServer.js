import { after, before, beforeEach } from 'node:test';
import { createFakeClock } from '@ridebell/dev/fakes/server/fakeClock.js';
import { createTemporaryDatabase } from '@ridebell/dev/support/databases.js';
import { startServerWithFakes } from '@ridebell/dev/support/startServerWithFakes.js';
import { resolveLocalTime } from '@ridebell/domain';

/** A Tuesday. Each test starts at 07:30 on this date in the fixtures' time zone, America/New_York. */
export const TODAY = '2027-01-12';

export function getInstant(localTime, date = TODAY) {
  return resolveLocalTime(date, localTime, 'America/New_York');
}

/** Runs a server with its own database and a fake clock for the tests of one file. */
export function setUpTestServer(overrides) {
  const clock = createFakeClock(getInstant('07:30'));
  const server = {};
  let temporaryDatabase;

  before(async () => {
    temporaryDatabase = await createTemporaryDatabase();
    Object.assign(
      server,
      await startServerWithFakes(temporaryDatabase.url, { clock, ...overrides }),
    );
  });
  beforeEach(() => clock.setInstant(getInstant('07:30')));
  after(async () => {
    await server.close();
    await temporaryDatabase.dropDatabase();
  });
  return server;
}

/** Sends the due pushes, and lists all that `account` has received, oldest first. */
export async function listPushes({ server, user }) {
  await server.drainPushOutbox();
  return server.pushGateway.pushes.filter((push) => push.userId === user.id);
}

import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { createFakeClock } from '../fakes/server/fakeClock.js';
import {
  addManifest,
  buildRideStops,
  connectSocket,
  getInstantFromNow,
  listAlerts,
} from '../fixtures/index.js';
import { seedDemoData } from '../seed/index.js';
import { createTemporaryDatabase } from '../support/databases.js';
import { startServerWithFakes } from '../support/startServerWithFakes.js';
import { startDemoDrive } from './index.js';

const WEEK_MINUTES = 7 * 24 * 60;

// Saturday 23:40 in New York: the seeded trips fall on a weekend and cross midnight.
const clock = createFakeClock('2027-01-10T04:40:00.000Z');
const driveErrors = [];
let temporaryDatabase;
let server;
let demoData;
let demoDrive;

before(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  server = await startServerWithFakes(temporaryDatabase.url, { clock });
  demoData = await seedDemoData({ ...server, timeZone: 'America/New_York' });
  demoDrive = await startDemoDrive(server, { onError: (error) => driveErrors.push(error) });
});

after(async () => {
  await demoDrive?.stop();
  await server.close();
  await temporaryDatabase.dropDatabase();
});

async function advanceDemoDrive(minutes) {
  clock.advanceMinutes(minutes);
  // The first call may join an update that began earlier. The second ends trips, the third repeats them.
  for (let updateIndex = 0; updateIndex < 3; updateIndex += 1) await demoDrive.runUpdate();
  assert.deepEqual(driveErrors, []);
}

async function findDriverManifest(driver, status) {
  const { items } = await driver.api.get('/me/manifests');
  return items.find((manifest) => manifest.status === status);
}

test("emits Route 4's position to the guardian", async (context) => {
  const connection = await connectSocket(demoData.accounts.guardian);
  context.after(() => connection.socket.disconnect());
  await connection.emitWithAck('manifest:join', { manifestId: demoData.manifests.route4.id });

  await advanceDemoDrive(1);

  const position = await connection.waitForPayload('position', ({ at }) => at === clock.now());
  assert.ok(position.speed > 0);
});

test("alerts the guardian of their rider's check-in", async () => {
  await advanceDemoDrive(6);

  const [alert] = await listAlerts(demoData.accounts.guardian, 'check_in');
  assert.equal(alert.manifestId, demoData.manifests.route4.id);
});

test('starts Route 4 again after it has ended', async () => {
  await advanceDemoDrive(30);

  const manifest = await findDriverManifest(demoData.accounts.route4Driver, 'in_progress');
  assert.ok(manifest.firstStopAt > demoData.manifests.route4.lastStopAt);
});

test('gives the driver login a scheduled manifest on a later date', async () => {
  await advanceDemoDrive(WEEK_MINUTES);

  const manifest = await findDriverManifest(demoData.accounts.driver, 'scheduled');
  assert.ok(manifest.firstStopAt > clock.now());
});

test('leaves a manifest that a developer assigned to a scripted driver unstarted', async () => {
  const { school } = demoData.providers;
  const { id } = await addManifest(school, {
    driverId: school.drivers['Sam Ortiz'].record.id,
    vehicleId: school.vehicles['Bus 4'].id,
    stops: buildRideStops([school.riders['Maya Chen']], getInstantFromNow(server, WEEK_MINUTES)),
  });

  await advanceDemoDrive(WEEK_MINUTES);

  assert.equal((await school.admin.api.get(`/manifests/${id}`)).status, 'scheduled');
});

test('keeps running Route 4 after one of its riders is deleted', async () => {
  const { admin, path, riders } = demoData.providers.school;
  await admin.api.delete(`${path}/riders/${riders['Ella Novak'].id}?confirm=true`);

  await advanceDemoDrive(WEEK_MINUTES);

  const manifest = await findDriverManifest(demoData.accounts.route4Driver, 'in_progress');
  assert.equal(manifest.stopCount, demoData.manifests.route4.stopCount - 2);
});

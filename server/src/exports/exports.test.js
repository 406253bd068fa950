import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addClient,
  addManifest,
  addRider,
  buildRideStops,
  createProvider,
  createTripScenario,
  sendEvent,
  uploadRiderFile,
} from '@ridebell/dev/fixtures/index.js';
import { addDays, LIMITS } from '@ridebell/domain';
import { eq } from 'drizzle-orm';
import Papa from 'papaparse';
import { getInstant, setUpTestServer, TODAY } from '../../test/testServer.js';
import { manifests } from '../db/schema/index.js';

const server = setUpTestServer();

function getTripLogPath(startDate = TODAY, endDate = startDate) {
  return `trip-log?startDate=${startDate}&endDate=${endDate}`;
}

function requestExport({ admin, path }, exportPath) {
  return admin.api.sendRequest('GET', `${path}/exports/${exportPath}`);
}

async function listExportedRows(provider, exportPath) {
  const { body } = await requestExport(provider, exportPath);
  return Papa.parse(body, { header: true, skipEmptyLines: true }).data;
}

test('an export declares UTF-8 in its content type and with a byte order mark', async () => {
  const { admin, path } = await createProvider(server);

  const response = await fetch(`${server.apiUrl}${path}/exports/riders`, {
    headers: { Authorization: `Bearer ${admin.token}` },
  });

  assert.equal(response.headers.get('Content-Type'), 'text/csv; charset=utf-8');
  assert.match(Buffer.from(await response.arrayBuffer()).toString(), /^\ufeffName,/);
});

for (const needs of ['=1+1', '+1 escort', '-ramp', '@home', '=1+1\nsecond line']) {
  test(`the rider export keeps ${JSON.stringify(needs)} as text`, async () => {
    const provider = await createProvider(server);
    await addRider(provider, { needs });

    const [row] = await listExportedRows(provider, 'riders');

    assert.equal(row.Needs, `'${needs}`);
  });
}

test('the rider export keeps a negative coordinate as a number', async () => {
  const provider = await createProvider(server);
  await addRider(provider);

  const [row] = await listExportedRows(provider, 'riders');

  assert.equal(row['Pickup longitude'], '-71.15');
});

test('the rider export omits deleted riders', async () => {
  const provider = await createProvider(server);
  const rider = await addRider(provider);
  await provider.admin.api.delete(`${provider.path}/riders/${rider.id}`);

  assert.deepEqual(await listExportedRows(provider, 'riders'), []);
});

test('importing the rider export changes nothing', async () => {
  const provider = await createProvider(server);
  const client = await addClient(provider, { name: '@École "Nord"' });
  const riderInputs = [
    { name: 'Maya Chen' },
    { name: 'Maya Chen' },
    { name: '=Zoë  O’Neil', externalId: '007', clientId: client.id, usesWheelchair: true },
    { name: 'Lund, Sam', needs: '\'=Ramp; "slow"\r\nSecond line', defaultEscortCount: 2 },
    { name: 'Omar', defaultPickup: { label: 'Home' }, defaultDropoff: null },
    { name: 'Ella', defaultPickup: { address: '9 Elm Rd\nBoston' } },
  ];
  for (const input of riderInputs) await addRider(provider, input);
  const { body: csv } = await requestExport(provider, 'riders');

  const { body } = await uploadRiderFile(provider, csv);

  assert.deepEqual([body.createdCount, body.updatedCount, body.unchangedCount], [0, 0, 6]);
});

test('the trip log has a row per stop, in stop order', async () => {
  const { provider } = await createTripScenario(server);

  const rows = await listExportedRows(provider, getTripLogPath());

  assert.deepEqual(
    rows.map((row) => `${row.Type} ${row.Rider}`),
    ['pickup Maya Chen', 'pickup Jonah Reyes', 'drop-off Maya Chen', 'drop-off Jonah Reyes'],
  );
});

test("the trip log gives scheduled and recorded times in the organization's zone", async () => {
  const { provider, driver, manifest, pickup } = await createTripScenario(server, {
    isStarted: true,
  });
  server.clock.setInstant(getInstant('07:52'));
  await sendEvent(driver, manifest, { kind: 'check_in', stopId: pickup.id });

  const [row] = await listExportedRows(provider, getTripLogPath());

  assert.deepEqual(
    [row.Scheduled, row['Checked in'], row['Checked out']],
    ['2027-01-12 07:50', '2027-01-12 07:52', ''],
  );
});

test('the trip log includes the stops of a group manifest', async () => {
  const { provider } = await createTripScenario(server, { kind: 'group' });

  const rows = await listExportedRows(provider, getTripLogPath());

  assert.deepEqual(
    rows.map((row) => row.Place),
    ['Lincoln Elementary', 'Science Museum'],
  );
});

test('the trip log omits manifests outside the range', async () => {
  const { provider } = await createTripScenario(server);

  assert.deepEqual(await listExportedRows(provider, getTripLogPath(addDays(TODAY, 1))), []);
});

test('the trip log omits drafts', async () => {
  const provider = await createProvider(server);
  const stops = buildRideStops([await addRider(provider)], getInstant('09:00'));
  await addManifest(provider, { status: 'draft', stops });

  assert.deepEqual(await listExportedRows(provider, getTripLogPath()), []);
});

test('a trip log past the stop limit returns 413 with the limit', async () => {
  const { provider, manifest } = await createTripScenario(server);
  await server.database
    .update(manifests)
    .set({ stopCount: LIMITS.tripLogStopCount + 1 })
    .where(eq(manifests.id, manifest.id));

  const { status, body } = await requestExport(provider, getTripLogPath());

  assert.equal(status, 413);
  assert.match(body.message, /at most 100,000 stops/);
});

test('a trip log that ends before it starts returns 400', async () => {
  const provider = await createProvider(server);

  const { status } = await requestExport(provider, getTripLogPath(TODAY, addDays(TODAY, -1)));

  assert.equal(status, 400);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addRider,
  createProvider,
  createTripScenario,
  uploadRiderFile,
} from '@ridebell/dev/fixtures/index.js';
import { LIMITS } from '@ridebell/domain';
import { setUpTestServer } from '../../test/testServer.js';
import { buildWorkbook } from '../../test/workbooks.js';

const server = setUpTestServer();

const ROSTER = 'Name,ID,School,Address\nZoë Lund,S1,Lincoln,14 Alder St\nOmar Haddad,S2,Lincoln,';
const INVALID_ROSTER = 'Name,Client,Wheelchair\nMaya,Lincoln,No\n,Lincoln,No\nOmar,Lincoln,maybe';

async function listRecords({ admin, path }, relativePath) {
  const { items } = await admin.api.get(`${path}/${relativePath}`);
  return items;
}

test('an import stores searchable riders with their client', async () => {
  const provider = await createProvider(server);

  await uploadRiderFile(provider, ROSTER);

  const [rider] = await listRecords(provider, 'riders?search=ZOE');
  assert.deepEqual(
    [rider.name, rider.externalId, rider.clientName, rider.defaultPickup.address],
    ['Zoë Lund', 'S1', 'Lincoln', '14 Alder St'],
  );
});

test('a dry run reports the counts, mapping and preview', async () => {
  const provider = await createProvider(server);

  const { body } = await uploadRiderFile(
    provider,
    buildWorkbook([
      ['Student', 'Address'],
      ['Zoë Lund', '14 Alder St'],
    ]),
    { dryRun: true },
  );

  assert.deepEqual(body, {
    createdCount: 1,
    updatedCount: 0,
    unchangedCount: 0,
    needsPinCount: 1,
    createdClientCount: 0,
    rowCount: 1,
    rowErrorCount: 0,
    rowErrors: [],
    columnMapping: { name: 'Student', pickupAddress: 'Address' },
    columns: [
      { header: 'Student', sampleValues: ['Zoë Lund'] },
      { header: 'Address', sampleValues: ['14 Alder St'] },
    ],
    previewRiders: [
      {
        row: 2,
        action: 'create',
        name: 'Zoë Lund',
        externalId: null,
        clientName: null,
        needs: null,
        usesWheelchair: false,
        defaultEscortCount: 0,
        defaultPickup: { label: '', address: '14 Alder St', lat: null, lng: null },
        defaultDropoff: null,
      },
    ],
  });
});

test('a dry run stores nothing', async () => {
  const provider = await createProvider(server);

  await uploadRiderFile(provider, ROSTER, { dryRun: true });

  assert.deepEqual(await listRecords(provider, 'riders'), []);
  assert.deepEqual(await listRecords(provider, 'clients'), []);
});

test('a dry run returns row errors with status 200', async () => {
  const provider = await createProvider(server);

  const { status, body } = await uploadRiderFile(provider, INVALID_ROSTER, { dryRun: true });

  assert.deepEqual([status, body.rowErrorCount], [200, 2]);
});

test('an import with row errors returns 422 with each row and cause', async () => {
  const provider = await createProvider(server);

  const { status, body } = await uploadRiderFile(provider, INVALID_ROSTER);

  assert.equal(status, 422);
  assert.deepEqual(body.rowErrors, [
    { row: 3, field: 'name', message: 'Name is required' },
    { row: 4, field: 'usesWheelchair', message: 'Wheelchair must be Yes or No, not "maybe"' },
  ]);
});

test('an import with row errors stores nothing', async () => {
  const provider = await createProvider(server);

  await uploadRiderFile(provider, INVALID_ROSTER);

  assert.deepEqual(await listRecords(provider, 'riders'), []);
  assert.deepEqual(await listRecords(provider, 'clients'), []);
});

test('importing 1,200 riders again leaves all unchanged', async () => {
  const provider = await createProvider(server);
  const lines = Array.from({ length: 1200 }, (_, index) => `Rider ${index},${index} Elm Rd`);
  const csv = ['Name,Address', ...lines].join('\n');
  await uploadRiderFile(provider, csv);

  const { body } = await uploadRiderFile(provider, csv);

  assert.deepEqual([body.createdCount, body.updatedCount, body.unchangedCount], [0, 0, 1200]);
});

test('simultaneous imports of one file create each rider once', async () => {
  const provider = await createProvider(server);

  await Promise.all([
    uploadRiderFile(provider, 'Name\nMaya'),
    uploadRiderFile(provider, 'Name\nMaya'),
  ]);

  assert.equal((await listRecords(provider, 'riders')).length, 1);
});

test('an import changes only the mapped fields', async () => {
  const provider = await createProvider(server);
  const rider = await addRider(provider, { externalId: 'S1', needs: 'Ramp', usesWheelchair: true });
  const columnMapping = { name: 'Kid', externalId: 'Code' };

  await uploadRiderFile(provider, 'Kid,Code,Needs\nMaya Chen-Lund,S1,None', { columnMapping });

  assert.deepEqual(await listRecords(provider, 'riders'), [{ ...rider, name: 'Maya Chen-Lund' }]);
});

test("a Ridebell ID of another organization leaves that organization's rider unchanged", async () => {
  const otherProvider = await createProvider(server);
  const otherRider = await addRider(otherProvider);
  const provider = await createProvider(server);

  await uploadRiderFile(provider, `Name,Ridebell ID\nMaya Lund,${otherRider.id}`);

  assert.deepEqual(await listRecords(otherProvider, 'riders'), [otherRider]);
});

test('a new address flags a rider who has future stops', async () => {
  const { provider, riders } = await createTripScenario(server);

  await uploadRiderFile(provider, `Name,Address,Ridebell ID\nMaya Chen,9 Elm Rd,${riders[0].id}`);

  const flaggedRiders = await listRecords(provider, 'riders?filter=address_changed');
  assert.deepEqual(
    flaggedRiders.map((rider) => rider.name),
    ['Maya Chen'],
  );
});

test('new wheelchair flags report a manifest that no longer fits once', async () => {
  const { provider, manifest } = await createTripScenario(server);

  const { body } = await uploadRiderFile(provider, 'Name,Wheelchair\nMaya Chen,Y\nJonah Reyes,Y');

  assert.deepEqual(
    body.overloadedManifests.map(({ id }) => id),
    [manifest.id],
  );
});

test('a file over 10 MB returns 413 with the limit', async () => {
  const provider = await createProvider(server);

  const { status, body } = await uploadRiderFile(provider, 'a'.repeat(LIMITS.importFileBytes + 1));

  assert.equal(status, 413);
  assert.match(body.message, /at most 10 MB/);
});

test('an unreadable file returns 400 with the cause', async () => {
  const provider = await createProvider(server);

  const { status, body } = await uploadRiderFile(provider, '%PDF-1.7');

  assert.equal(status, 400);
  assert.match(body.message, /not a CSV/);
});

test('a request without a file returns 400', async () => {
  const { admin, path } = await createProvider(server);

  const { status, body } = await admin.api.sendRequest('POST', `${path}/riders/import`, {});

  assert.deepEqual([status, body.message], [400, 'Choose a file to import']);
});

test('a column mapping with an unknown field returns 400', async () => {
  const provider = await createProvider(server);

  const { status } = await uploadRiderFile(provider, ROSTER, {
    columnMapping: { nickname: 'Name' },
  });

  assert.equal(status, 400);
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  addClient,
  addGuardian,
  addRider,
  addRiders,
  addVehicle,
  createProvider,
} from '@ridebell/dev/fixtures/index.js';
import { assertRefusal } from '../../test/accountSupport.js';
import { setUpTestServer } from '../../test/testServer.js';

const server = setUpTestServer();

async function listRiderNames({ admin, path }, query) {
  const { items } = await admin.api.get(`${path}/riders?${new URLSearchParams(query)}`);
  return items.map((rider) => rider.name);
}

for (const [collection, input, update] of [
  ['vehicles', { label: 'Bus 4', capacity: 20, wheelchairSlots: 2 }, { capacity: 24 }],
  ['drivers', { name: 'Sam Ortiz', licenseNo: 'S123' }, { active: false }],
  ['clients', { name: 'Lincoln', contactEmail: 'office@example.com' }, { notes: 'Gate B' }],
  ['riders', { name: 'Maya Chen', externalId: '007', usesWheelchair: true }, { needs: 'Booster' }],
]) {
  const createRecord = async (fields) => {
    const { admin, path } = await createProvider(server);
    const listPath = `${path}/${collection}`;
    const record = await admin.api.post(listPath, { ...input, ...fields });
    return { api: admin.api, record, listPath, recordPath: `${listPath}/${record.id}` };
  };

  test(`${collection}: a created record is listed with its fields`, async () => {
    const { api, record, listPath } = await createRecord();

    assert.deepEqual(await api.get(listPath), {
      items: [{ ...record, ...input }],
      nextCursor: null,
    });
  });

  test(`${collection}: repeating a create with its id adds no record`, async () => {
    const { api, record, listPath } = await createRecord({ id: randomUUID() });

    await api.post(listPath, { ...input, id: record.id });

    assert.deepEqual((await api.get(listPath)).items, [record]);
  });

  test(`${collection}: an update changes only the given fields`, async () => {
    const { api, record, recordPath } = await createRecord();

    await api.patch(recordPath, update);

    assert.deepEqual(await api.get(recordPath), { ...record, ...update });
  });

  test(`${collection}: a deleted record is not listed`, async () => {
    const { api, listPath, recordPath } = await createRecord();

    await api.delete(recordPath);

    assert.deepEqual((await api.get(listPath)).items, []);
  });
}

test("a create with the id of another organization's record returns 409", async () => {
  const { id } = await addRider(await createProvider(server));

  await assert.rejects(addRider(await createProvider(server), { id }), /409.*id_conflict/);
});

test("a rider cannot belong to another organization's client", async () => {
  const { id: clientId } = await addClient(await createProvider(server));

  await assert.rejects(addRider(await createProvider(server), { clientId }), /404.*clientId/);
});

test('a request cannot set riderUserId', async () => {
  const provider = await createProvider(server);

  const rider = await addRider(provider, { riderUserId: provider.admin.user.id });

  assert.equal(rider.riderUserId, null);
});

test('a duplicate externalId is refused with the name of its rider', async () => {
  const provider = await createProvider(server);
  await addRider(provider, { externalId: '42' });

  await assert.rejects(addRider(provider, { name: 'Ada', externalId: '42' }), /409.*Maya Chen/);
});

test("deleting a client clears its riders' clientId", async () => {
  const provider = await createProvider(server);
  const { admin, path } = provider;
  const client = await addClient(provider);
  const rider = await addRider(provider, { clientId: client.id });

  await admin.api.delete(`${path}/clients/${client.id}`);

  assert.equal((await admin.api.get(`${path}/riders/${rider.id}`)).clientId, null);
});

for (const [search, expectedNames] of [
  ['JOSE', ['José Núñez']],
  ['uñe', ['José Núñez']],
  ['nunez jose', ['José Núñez']],
  ['o’neil', ["Ann O'Neil"]],
  ['%', ['Lee 100%']],
  ['_', ['Kim_Park']],
  ['\\', []],
]) {
  test(`searching for ${search} finds ${expectedNames[0] ?? 'no rider'}`, async () => {
    const provider = await createProvider(server);
    for (const name of ['José Núñez', "Ann O'Neil", 'Lee 100%', 'Kim_Park']) {
      await addRider(provider, { name });
    }

    assert.deepEqual(await listRiderNames(provider, { search }), expectedNames);
  });
}

test('numbers in names sort by value', async () => {
  const provider = await createProvider(server);
  await addVehicle(provider, { label: 'Bus 10' });
  await addVehicle(provider, { label: 'bus 4' });

  const { items } = await provider.admin.api.get(`${provider.path}/vehicles`);

  assert.deepEqual(
    items.map((vehicle) => vehicle.label),
    ['bus 4', 'Bus 10'],
  );
});

test('pages hold each of several riders with one name exactly once', async () => {
  const provider = await createProvider(server);
  const { admin, path } = provider;
  const riders = await addRiders(provider, 4, { name: 'Maya Chen' });

  const firstPage = await admin.api.get(`${path}/riders?limit=2`);
  const lastPage = await admin.api.get(`${path}/riders?limit=2&cursor=${firstPage.nextCursor}`);

  const listedIds = [...firstPage.items, ...lastPage.items].map((rider) => rider.id);
  assert.deepEqual(listedIds, riders.map((rider) => rider.id).sort());
  assert.equal(lastPage.nextCursor, null);
});

test('an invalid cursor returns 400', async () => {
  const { admin, path } = await createProvider(server);

  assertRefusal(
    await admin.api.sendRequest('GET', `${path}/riders?cursor=x`),
    400,
    'invalid_cursor',
  );
});

test('a page size over 500 is refused with the limit', async () => {
  await assert.rejects(
    listRiderNames(await createProvider(server), { limit: 501 }),
    /400.*1 to 500/,
  );
});

test('the needs_pin filter lists riders whose place has no coordinates', async () => {
  const provider = await createProvider(server);
  await addRider(provider);
  await addRider(provider, { name: 'Ada', defaultPickup: { address: '3 Oak St' } });

  assert.deepEqual(await listRiderNames(provider, { filter: 'needs_pin' }), ['Ada']);
});

test('the no_guardian filter lists riders with no linked user', async () => {
  const provider = await createProvider(server);
  const riders = await addRiders(provider, 3);
  await addGuardian(provider, [riders[0]]);
  await addGuardian(provider, [riders[1]], { role: 'rider' });

  assert.deepEqual(await listRiderNames(provider, { filter: 'no_guardian' }), ['Ella Novak']);
});

for (const [description, addRecord, fields, limitText] of [
  ['a long name', addRider, { name: 'a'.repeat(121) }, '120 characters'],
  ['a long address', addRider, { defaultPickup: { address: 'a'.repeat(301) } }, '300 characters'],
  ['a long note', addClient, { notes: 'a'.repeat(2001) }, '2,000 characters'],
  ['capacity 0', addVehicle, { capacity: 0 }, 'from 1 to 90'],
  ['capacity 91', addVehicle, { capacity: 91 }, 'from 1 to 90'],
]) {
  test(`${description} gets a 400 that names the limit`, async () => {
    const provider = await createProvider(server);

    await assert.rejects(addRecord(provider, fields), new RegExp(`returned 400.*${limitText}`));
  });
}

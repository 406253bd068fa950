import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addRider,
  addRiders,
  createProvider,
  createTripScenario,
  uploadRiderFile,
} from '@ridebell/dev/fixtures/index.js';
import { setUpTestServer } from '../../test/testServer.js';

const server = setUpTestServer();

const PIN = { lat: 42.3, lng: -71.1 };
const OTHER_PIN = { lat: 42.4, lng: -71.2 };
const CORNER_STOP = { label: 'Corner', address: 'Alder St & Elm Rd', ...PIN };

function addRiderAt(provider, name, address, pin) {
  return addRider(provider, { name, defaultPickup: { address, ...pin } });
}

function getRider({ admin, path }, rider) {
  return admin.api.get(`${path}/riders/${rider.id}`);
}

function listAddresses({ admin, path }, query) {
  return admin.api.get(`${path}/unpinned-addresses?${new URLSearchParams(query)}`);
}

function setAddressPin({ admin, path }, body) {
  return admin.api.sendRequest('POST', `${path}/address-pins`, body);
}

function setSharedPickup({ admin, path }, riders, place = CORNER_STOP) {
  const riderIds = riders.map((rider) => rider.id);
  return admin.api.sendRequest('POST', `${path}/shared-pickups`, { riderIds, place });
}

async function createUnpinnedScenario() {
  const provider = await createProvider(server);
  const siblings = [
    await addRiderAt(provider, 'Leo Chen', '9 Elm Rd'),
    await addRiderAt(provider, 'Maya Chen', '9 Elm Rd'),
    await addRiderAt(provider, 'Nia Chen', '9  ELM RD.'),
  ];
  const neighbor = await addRiderAt(provider, 'Omar Haddad', '1 Fir Way');
  return { provider, siblings, neighbor };
}

test('lists each unpinned address once with its riders, most riders first', async () => {
  const { provider } = await createUnpinnedScenario();

  const page = await listAddresses(provider);

  assert.deepEqual(page, {
    items: [
      {
        address: '9 Elm Rd',
        label: '',
        riderCount: 3,
        riderNames: ['Leo Chen', 'Maya Chen', 'Nia Chen'],
      },
      { address: '1 Fir Way', label: '', riderCount: 1, riderNames: ['Omar Haddad'] },
    ],
    nextCursor: null,
    totalCount: 2,
  });
});

test('continues the address list at its cursor', async () => {
  const { provider } = await createUnpinnedScenario();
  const { nextCursor } = await listAddresses(provider, { limit: 1 });

  const { items } = await listAddresses(provider, { cursor: nextCursor });

  assert.deepEqual(
    items.map((item) => item.address),
    ['1 Fir Way'],
  );
});

test('searches the address list', async () => {
  const { provider } = await createUnpinnedScenario();

  const { items } = await listAddresses(provider, { search: 'FIR' });

  assert.deepEqual(
    items.map((item) => item.address),
    ['1 Fir Way'],
  );
});

test('one pin serves every rider at the address', async () => {
  const { provider, siblings } = await createUnpinnedScenario();

  await setAddressPin(provider, { address: '9 Elm Rd', pin: PIN });

  for (const sibling of siblings) {
    const { defaultPickup } = await getRider(provider, sibling);
    assert.deepEqual(defaultPickup, { ...sibling.defaultPickup, ...PIN });
  }
});

test('a pin leaves other addresses unchanged', async () => {
  const { provider, neighbor } = await createUnpinnedScenario();

  await setAddressPin(provider, { address: '9 Elm Rd', pin: PIN });

  assert.deepEqual(await getRider(provider, neighbor), neighbor);
});

test("a pin leaves another organization's riders unchanged", async () => {
  const { provider, neighbor } = await createUnpinnedScenario();

  await setAddressPin(await createProvider(server), { address: '1 Fir Way', pin: PIN });

  assert.deepEqual(await getRider(provider, neighbor), neighbor);
});

test('a pin applies to a dropoff that has only a name', async () => {
  const provider = await createProvider(server);
  const rider = await addRider(provider, { defaultDropoff: { label: 'Irving School' } });

  await setAddressPin(provider, { address: 'Irving School', pin: PIN });

  const { defaultDropoff } = await getRider(provider, rider);
  assert.deepEqual(defaultDropoff, { label: 'Irving School', address: '', ...PIN });
});

test('a pin does not replace an existing pin', async () => {
  const provider = await createProvider(server);
  const rider = await addRiderAt(provider, 'Maya Chen', '9 Elm Rd', OTHER_PIN);

  await setAddressPin(provider, { address: '9 Elm Rd', pin: PIN });

  assert.deepEqual(await getRider(provider, rider), rider);
});

test('a pin replaces the one given as previousPin', async () => {
  const provider = await createProvider(server);
  const rider = await addRiderAt(provider, 'Maya Chen', '9 Elm Rd', OTHER_PIN);

  await setAddressPin(provider, { address: '9 Elm Rd', pin: PIN, previousPin: OTHER_PIN });

  assert.equal((await getRider(provider, rider)).defaultPickup.lat, PIN.lat);
});

test('a shared pickup becomes the default pickup of each rider', async () => {
  const provider = await createProvider(server);
  const riders = await addRiders(provider, 2);

  await setSharedPickup(provider, riders);

  for (const rider of riders) {
    assert.deepEqual((await getRider(provider, rider)).defaultPickup, CORNER_STOP);
  }
});

test('a shared pickup flags the riders who have future stops', async () => {
  const { provider, riders } = await createTripScenario(server);

  const { body } = await setSharedPickup(provider, riders);

  assert.deepEqual(body, { updatedCount: 2, addressChangedCount: 2 });
});

test('a shared pickup survives another import of the roster', async () => {
  const provider = await createProvider(server);
  const roster = 'Name,Address\nMaya Chen,14 Alder St';
  await uploadRiderFile(provider, roster);
  const { items: riders } = await provider.admin.api.get(`${provider.path}/riders`);
  await setSharedPickup(provider, riders);

  await uploadRiderFile(provider, roster);

  const { items } = await provider.admin.api.get(`${provider.path}/riders`);
  assert.deepEqual(
    items.map((rider) => rider.defaultPickup),
    [CORNER_STOP],
  );
});

test('a shared pickup without a pin returns 400', async () => {
  const provider = await createProvider(server);

  const { status, body } = await setSharedPickup(provider, [await addRider(provider)], {
    address: '9 Elm Rd',
  });

  assert.deepEqual([status, body.message], [400, 'Set the map pin']);
});

test("a shared pickup for another organization's rider returns 404", async () => {
  const otherRider = await addRider(await createProvider(server));

  const { status } = await setSharedPickup(await createProvider(server), [otherRider]);

  assert.equal(status, 404);
});

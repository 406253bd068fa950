import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addRider,
  addStaffMember,
  createTripScenario,
  SCHOOL_PLACE,
} from '@ridebell/dev/fixtures/index.js';
import { buildWeeklySchedule } from '../../test/accountSupport.js';
import { setUpTestServer } from '../../test/testServer.js';

const server = setUpTestServer();

const NAME = 'José Peña';

const ITEM_FIXTURE_BY_COLLECTION = {
  memberships: ({ provider }) => addStaffMember(provider, 'dispatcher', { displayName: NAME }),
  places: ({ provider }) => addRider(provider, { defaultPickup: { ...SCHOOL_PLACE, label: NAME } }),
  'unpinned-addresses': ({ provider }) => addRider(provider, { defaultPickup: { address: NAME } }),
  schedules: (trip) =>
    trip.admin.api.post(`${trip.provider.path}/schedules`, {
      ...buildWeeklySchedule(trip, trip.riders),
      name: NAME,
    }),
};

async function searchCollection({ admin, provider }, collection, search) {
  const query = new URLSearchParams({ search });
  return (await admin.api.get(`${provider.path}/${collection}?${query}`)).items;
}

for (const [collection, addItem] of Object.entries(ITEM_FIXTURE_BY_COLLECTION)) {
  test(`a search of ${collection} ignores case and accents`, async () => {
    const trip = await createTripScenario(server);
    await addItem(trip);

    const items = await searchCollection(trip, collection, 'JOSE PEÑA');

    assert.equal(items.length, 1);
  });
}

test('a search treats % as text', async () => {
  const trip = await createTripScenario(server);

  assert.deepEqual(await searchCollection(trip, 'memberships', '%'), []);
});

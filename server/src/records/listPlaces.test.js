import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTripScenario } from '@ridebell/dev/fixtures/index.js';
import { setUpTestServer } from '../../test/testServer.js';

const server = setUpTestServer();

test("the place list holds a group trip's places", async () => {
  const { provider } = await createTripScenario(server, { kind: 'group' });

  const { items } = await provider.admin.api.get(`${provider.path}/places?search=museum`);

  assert.deepEqual(
    items.map((place) => place.label),
    ['Science Museum'],
  );
});

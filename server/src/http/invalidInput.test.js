import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { connectSocket } from '@ridebell/dev/fixtures/index.js';
import * as fc from 'fast-check';
import { getAllowedCaller, ROUTE_TABLE, sendRouteRequest } from '../../test/routeTable/index.js';
import {
  applyMutation,
  createMutationArbitrary,
  createRequestMutationArbitrary,
} from '../../test/routeTable/mutations.js';
import { createRouteScenario } from '../../test/routeTable/scenario.js';
import { SOCKET_EVENT_TABLE } from '../../test/routeTable/tripRoutes.js';
import { setUpTestServer } from '../../test/testServer.js';

const SEED = Number(process.env.FUZZ_SEED ?? 20_270_112);
const RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 30);

const server = setUpTestServer();

function assertProperty(mutations, seedOffset, checkMutation) {
  const options = {
    seed: SEED + seedOffset,
    numRuns: RUN_COUNT,
    unbiased: true,
    endOnFailure: true,
  };
  return fc.assert(fc.asyncProperty(mutations, checkMutation), options);
}

describe('generated invalid input', () => {
  let scenario;
  before(async () => {
    scenario = await createRouteScenario(server);
  });

  for (const [index, row] of ROUTE_TABLE.entries()) {
    const { route, prepareRequest, isDestructive } = row;

    test(`${route} returns no 5xx`, async () => {
      const rowScenario = isDestructive ? await createRouteScenario(server) : scenario;
      const caller = getAllowedCaller(rowScenario, row);
      let validRequest = await prepareRequest(rowScenario, caller);
      const mutations = createRequestMutationArbitrary(rowScenario, route, validRequest);

      await assertProperty(mutations, index, async (mutation) => {
        const request = applyMutation(validRequest, mutation);
        const { status } = await sendRouteRequest(rowScenario, caller, route, request);

        assert.ok(status < 500, `Expected a status below 500, got ${status}`);
        // An accepted body has consumed its id, version or code.
        if (status < 300 && request.body) validRequest = await prepareRequest(rowScenario, caller);
      });
    });
  }

  for (const [index, [eventName, policy, buildPayload]] of SOCKET_EVENT_TABLE.entries()) {
    test(`the socket event ${eventName} causes no server error`, async () => {
      const { emitWithAck } = await connectSocket(getAllowedCaller(scenario, { policy }));
      const payload = buildPayload(scenario);

      await assertProperty(createMutationArbitrary(scenario, payload), index, async (mutation) => {
        const { code } = await emitWithAck(eventName, applyMutation(payload, mutation));

        assert.notEqual(code, 'server_error');
      });
    });
  }
});

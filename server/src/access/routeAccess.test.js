import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { connectSocket } from '@ridebell/dev/fixtures/index.js';
import { ROUTE_TABLE, sendRouteRequest, sendValidRequest } from '../../test/routeTable/index.js';
import { ALLOWED } from '../../test/routeTable/policies.js';
import { createRouteScenario } from '../../test/routeTable/scenario.js';
import { SOCKET_EVENT_TABLE } from '../../test/routeTable/tripRoutes.js';
import { setUpTestServer } from '../../test/testServer.js';

const STATUS_BY_ERROR_CODE = { unauthenticated: 401, forbidden: 403, not_found: 404 };

const server = setUpTestServer();

function listServedRoutes(router) {
  return router.stack.flatMap(({ route, handle }) => {
    if (!route) return handle.stack ? listServedRoutes(handle) : [];
    const path = route.path.replace('/organizations/:orgId', 'ORG');
    return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${path}`);
  });
}

async function collectOutcomes({ callers }, getOutcome) {
  const outcomes = {};
  for (const [name, caller] of Object.entries(callers)) {
    outcomes[name] = await getOutcome(caller, name);
  }
  return outcomes;
}

async function collectRouteOutcomes(scenario, { route, policy, prepareRequest }) {
  // A refusal consumes nothing, so the callers that must be refused share one request.
  const sharedRequest = await prepareRequest(scenario, scenario.admin);
  return collectOutcomes(scenario, async (caller, name) => {
    const request =
      policy[name] === ALLOWED ? await prepareRequest(scenario, caller) : sharedRequest;
    const { status } = await sendRouteRequest(scenario, caller, route, request);
    return status < 300 ? ALLOWED : status;
  });
}

async function getSocketOutcome(caller, eventName, payload) {
  const { ok, code } = await connectSocket(caller).then(
    (connection) => connection.emitWithAck(eventName, payload),
    (connectionError) => ({ ok: false, code: connectionError.message }),
  );
  return ok ? ALLOWED : STATUS_BY_ERROR_CODE[code];
}

function takesOrganizationResourceId({ route, hasIdsInBody }) {
  return hasIdsInBody || /ORG.*:id/.test(route);
}

function isRepeatableByGuardian({ policy, isDestructive }) {
  return policy.guardian === ALLOWED && !isDestructive;
}

describe('access', () => {
  let scenario;
  before(async () => {
    scenario = await createRouteScenario(server);
  });

  test('the route table lists every route that the server has', () => {
    const listedRoutes = ROUTE_TABLE.map((row) => row.route);

    const servedRoutes = listServedRoutes(server.app.router);

    assert.deepEqual(
      servedRoutes.filter((route) => !listedRoutes.includes(route)),
      [],
    );
    assert.equal(servedRoutes.length, listedRoutes.length);
  });

  test('the socket event table lists exactly the events that the server handles', async () => {
    const { socket } = await connectSocket(scenario.admin);

    const eventNames = server.io.sockets.sockets.get(socket.id).eventNames();

    // Socket.IO adds the `error` listener itself.
    assert.deepEqual(
      ['error', ...SOCKET_EVENT_TABLE.map(([name]) => name)].sort(),
      eventNames.sort(),
    );
  });

  for (const [eventName, policy, buildPayload] of SOCKET_EVENT_TABLE) {
    test(`the socket event ${eventName} follows its policy for every caller`, async () => {
      const outcomes = await collectOutcomes(scenario, (caller) =>
        getSocketOutcome(caller, eventName, buildPayload(scenario)),
      );

      assert.deepEqual(outcomes, policy);
    });
  }

  for (const row of ROUTE_TABLE) {
    test(`${row.route} follows its policy for every caller`, async () => {
      const rowScenario = row.isDestructive ? await createRouteScenario(server) : scenario;

      const outcomes = await collectRouteOutcomes(rowScenario, row);

      assert.deepEqual(outcomes, row.policy);
    });
  }

  for (const { route, prepareRequest } of ROUTE_TABLE.filter(takesOrganizationResourceId)) {
    test(`${route} returns 404 for an id of another organization`, async () => {
      const { admin, organization } = scenario.otherProvider;
      const request = { ...(await prepareRequest(scenario, admin)), orgId: organization.id };

      const { status } = await sendRouteRequest(scenario, admin, route, request);

      assert.equal(status, 404);
    });
  }

  for (const row of ROUTE_TABLE.filter(isRepeatableByGuardian)) {
    test(`${row.route} tells a guardian nothing about another rider`, async () => {
      const { id, name, defaultPickup } = scenario.riders[1];

      const { body } = await sendValidRequest(scenario, scenario.guardian, row);

      assert.doesNotMatch(
        JSON.stringify(body),
        new RegExp(`${id}|${name}|${defaultPickup.address}`),
      );
    });
  }
});

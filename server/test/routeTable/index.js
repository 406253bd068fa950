import { ACCOUNT_ROUTES } from './accountRoutes.js';
import { PLANNING_ROUTES } from './planningRoutes.js';
import { ALLOWED } from './policies.js';
import { RECORD_ROUTES } from './recordRoutes.js';
import { TRIP_ROUTES } from './tripRoutes.js';

/**
 * Every HTTP route of the server. A row is `[route, policy, prepareRequest?, options?]`:
 * - `route` is the method and path, where `ORG` stands for `/organizations/:orgId`;
 * - `prepareRequest(scenario, caller)` creates whatever the request consumes, and returns its valid
 *   `{ id?, body?, form?, query? }`;
 * - `options.isDestructive` marks a request after which the scenario can't be used for other rows;
 * - `options.hasIdsInBody` marks a body that names resources of the organization.
 */
export const ROUTE_TABLE = [
  ...ACCOUNT_ROUTES,
  ...RECORD_ROUTES,
  ...PLANNING_ROUTES,
  ...TRIP_ROUTES,
].map(([route, policy, prepareRequest = () => ({}), options]) => ({
  route,
  policy,
  prepareRequest,
  ...options,
}));

/** Returns the caller with the most rights among those that the row's policy allows. */
export function getAllowedCaller({ callers }, { policy }) {
  return callers[Object.keys(callers).findLast((name) => policy[name] === ALLOWED)];
}

export function sendRouteRequest({ provider }, caller, route, request) {
  const { orgId = provider.organization.id, id, body, form, query = {} } = request;
  const [method, pattern] = route.split(' ');
  const segments = { ORG: `/organizations/${orgId}`, ':id': id };
  const path = pattern.replace(/ORG|:id/g, (name) => segments[name]);
  const parameters = Object.entries(query).filter(([, value]) => value !== undefined);
  return caller.api.sendRequest(method, `${path}?${new URLSearchParams(parameters)}`, form ?? body);
}

export async function sendValidRequest(scenario, caller, { route, prepareRequest }) {
  return sendRouteRequest(scenario, caller, route, await prepareRequest(scenario, caller));
}

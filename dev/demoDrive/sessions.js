import { createApiClient } from '../fixtures/index.js';
import { getSeedId } from '../seed/seedIds.js';
import { createLogin } from '../seed/testLogins.js';

async function signIn(server, { email, password }) {
  const { token } = await createApiClient(server.apiUrl).post('/auth/login', { email, password });
  return { server, token, api: createApiClient(server.apiUrl, token) };
}

/** Signs in as a seeded provider's scripted dispatcher, and returns the provider for `addTrip`. */
export async function signInToProvider(server, definition) {
  const scriptedDispatcher = await signIn(server, definition.scriptedDispatcher);
  const path = `/organizations/${getSeedId('organization', definition.organization.name)}`;
  const organization = await scriptedDispatcher.api.get(path);
  return { server, definition, scriptedDispatcher, path, organization };
}

export async function signInAsDriver(server, { name, script }) {
  return { ...(await signIn(server, createLogin(name))), script };
}

import {
  addClient,
  addDriverRecord,
  addGuardian,
  addRider,
  addStaffMember,
  addVehicle,
  createAccount,
  createProvider,
  requestLink,
} from '../fixtures/index.js';
import { PROVIDER_DEFINITIONS } from './data/index.js';
import { mapValuesConcurrently } from './mapValues.js';
import { getSeedId } from './seedIds.js';
import { createLogin, TEST_LOGINS } from './testLogins.js';

/** Calls `addRecord` with each record and its seed id, and returns the results by record name. */
function addRecords(recordType, records, addRecord) {
  const recordByName = Object.fromEntries(
    records.map((record) => [record.name ?? record.label, record]),
  );
  return mapValuesConcurrently(recordByName, (record, name) =>
    addRecord({ ...record, id: getSeedId(recordType, name) }),
  );
}

async function seedDriver(provider, { script, login, ...fields }, getAccount) {
  const record = await addDriverRecord(provider, fields);
  if (!script && !login) return { record };
  const account = await getAccount(login ?? createLogin(record.name));
  return {
    ...(await addStaffMember(provider, 'driver', { account, driverId: record.id })),
    record,
    script,
  };
}

async function seedLinks(provider, { links, linkRequests }, getAccount) {
  await Promise.all(
    links.map(async ({ login, role, riderNames }) => {
      const riders = riderNames.map((name) => provider.riders[name]);
      await addGuardian(provider, riders, { account: await getAccount(login), role });
    }),
  );
  for (const { login, riderName } of linkRequests) {
    await requestLink(provider, { account: await getAccount(login), riderName });
  }
}

async function seedProvider(server, definition, getAccount) {
  const provider = await createProvider(server, {
    ...definition.organization,
    id: getSeedId('organization', definition.organization.name),
    timeZone: server.timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
    distanceUnit: 'mi',
    admin: await getAccount(definition.admin),
  });
  const addDispatcher = async (login) =>
    addStaffMember(provider, 'dispatcher', { account: await getAccount(login) });
  const [scriptedDispatcher, vehicles, drivers, clients] = await Promise.all([
    addDispatcher(definition.scriptedDispatcher),
    addRecords('vehicle', definition.vehicles, (vehicle) => addVehicle(provider, vehicle)),
    addRecords('driver', definition.drivers, (driver) => seedDriver(provider, driver, getAccount)),
    addRecords('client', definition.clients, (client) => addClient(provider, client)),
    ...definition.dispatchers.map(addDispatcher),
    ...definition.invitations.map((invitation) =>
      provider.admin.api.post(`${provider.path}/invitations`, invitation),
    ),
  ]);
  const riders = await addRecords('rider', definition.riders, ({ clientName, ...rider }) =>
    addRider(provider, { ...rider, clientId: clients[clientName].id }),
  );
  const seededProvider = {
    ...provider,
    definition,
    scriptedDispatcher,
    vehicles,
    drivers,
    clients,
    riders,
  };
  await seedLinks(seededProvider, definition, getAccount);
  return seededProvider;
}

/** Creates the organizations with their people and records. Returns `{ providers, accounts }`. */
export async function seedProviders(server) {
  const accounts = await mapValuesConcurrently(TEST_LOGINS, (login) =>
    createAccount(server, login),
  );
  const getAccount = async (login) =>
    Object.values(accounts).find(({ email }) => email === login.email) ??
    createAccount(server, login);
  const providers = await mapValuesConcurrently(PROVIDER_DEFINITIONS, (definition) =>
    seedProvider(server, definition, getAccount),
  );
  return { providers, accounts };
}

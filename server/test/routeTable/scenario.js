import {
  addDriver,
  addDriverRecord,
  addGuardian,
  addManifest,
  addRider,
  addStaffMember,
  addVehicle,
  buildManifestInput,
  buildRideStops,
  createApiClient,
  createProvider,
  createTripScenario,
  requestLink,
} from '@ridebell/dev/fixtures/index.js';
import { buildWeeklySchedule } from '../accountSupport.js';
import { getInstant } from '../testServer.js';

export const PLAN_DATE = '2027-01-14';

/**
 * Creates a started trip and one account per caller of the route table. `guardian` and `rider` are
 * linked to `riders[0]`. `otherDriver` and `otherGuardian` are members with no part in the trip.
 */
export async function createRouteScenario(server) {
  const trip = await createTripScenario(server, { isStarted: true });
  const { provider, admin, driver, guardian, riders } = trip;
  const otherProvider = await createProvider(server);
  const callers = {
    anonymous: { server, api: createApiClient(server.apiUrl) },
    outsider: otherProvider.admin,
    pendingGuardian: await requestLink(provider),
    otherGuardian: await addGuardian(provider, [await addRider(provider, { name: 'Ada Stone' })]),
    rider: await addGuardian(provider, [riders[0]], { role: 'rider' }),
    guardian,
    otherDriver: await addDriver(provider, { name: 'Kim Vogel' }),
    driver,
    dispatcher: await addStaffMember(provider, 'dispatcher'),
    admin,
  };
  return { ...trip, server, otherProvider, callers };
}

// Each plan gets its own driver and vehicle, so that plans never overlap.
async function addResources({ provider }) {
  return {
    driver: { record: await addDriverRecord(provider) },
    vehicle: await addVehicle(provider),
  };
}

export async function prepareManifestInput(scenario, fields) {
  const { driver, vehicle } = await addResources(scenario);
  return buildManifestInput(scenario.provider, {
    driverId: driver.record.id,
    vehicleId: vehicle.id,
    stops: buildRideStops([scenario.riders[0]], getInstant('09:00', PLAN_DATE)),
    ...fields,
  });
}

export async function addPlannedManifest(scenario, fields) {
  return addManifest(scenario.provider, await prepareManifestInput(scenario, fields));
}

export async function prepareScheduleInput(scenario) {
  const input = buildWeeklySchedule(await addResources(scenario), [scenario.riders[0]]);
  return { ...input, excludedDates: ['2027-01-20'], conflictPolicy: 'reject' };
}

/** Posts `body` as the admin to `collection` under the organization's path. */
export function addResource({ admin, provider }, collection, body) {
  return admin.api.post(`${provider.path}/${collection}`, body);
}

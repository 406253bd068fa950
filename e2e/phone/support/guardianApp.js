import {
  addDriver,
  addGuardian,
  addManifest,
  addRider,
  addVehicle,
  buildRideStops,
  createProvider,
  createTripScenario,
  getInstantFromNow,
  waitUntil,
} from '@ridebell/dev/fixtures/index.js';
import { addMinutes } from '@ridebell/domain';
import { expectText } from './actions.js';
import { launchApp } from './phoneApp.js';

/** At 10 m/s the ETA from here to the first rider's home is 300 s. */
export const POINT_5_MINUTES_AWAY = { lat: 42.27573, lng: -71.15 };
/** At 10 m/s the ETA from here to the first rider's home is 130 s. */
export const POINT_2_MINUTES_AWAY = { lat: 42.28665, lng: -71.15 };

/** Launches the app, and resolves once its socket is connected and its first requests have ended. */
export async function launchConnectedApp(server, options) {
  const app = await launchApp(server, options);
  const { realtime, queryClient } = app.services;
  await expectText('Alerts');
  await waitUntil(() => realtime.isConnected() && queryClient.isFetching() === 0);
  return app;
}

/** Returns a `createTripScenario` result with the guardian's `app`, open on Home. */
export async function launchGuardianScenario(server, options) {
  const scenario = await createTripScenario(server, options);
  return { ...scenario, app: await launchConnectedApp(server, { account: scenario.guardian }) };
}

export function postPosition({ driver, manifest }, fields) {
  return driver.api.post(`/manifests/${manifest.id}/positions`, {
    positions: [{ ...POINT_5_MINUTES_AWAY, speed: 10, at: driver.server.clock.now(), ...fields }],
  });
}

/** Books the scenario's riders again, `dayCount` days later. */
export function addLaterManifest({ provider, driver, vehicle, riders, pickup }, dayCount) {
  return addManifest(provider, {
    driverId: driver.record.id,
    vehicleId: vehicle.id,
    stops: buildRideStops(riders, addMinutes(pickup.scheduledAt, dayCount * 24 * 60)),
  });
}

/** Links `guardian` to Leo Chen at a second provider, with a trip in Van 1 in three hours. */
export async function addSecondProviderRider(guardian, organizationFields) {
  const { server } = guardian;
  const provider = await createProvider(server, { name: 'Harbor Charters', ...organizationFields });
  const rider = await addRider(provider, { name: 'Leo Chen' });
  const driver = await addDriver(provider, { name: 'Erin Doyle' });
  const vehicle = await addVehicle(provider, { label: 'Van 1' });
  await addGuardian(provider, [rider], { account: guardian });
  const manifest = await addManifest(provider, {
    driverId: driver.record.id,
    vehicleId: vehicle.id,
    stops: buildRideStops([rider], getInstantFromNow(server, 180)),
  });
  return { provider, rider, manifest };
}

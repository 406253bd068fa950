import {
  addDriver,
  addManifest,
  addVehicle,
  buildGroupStops,
  getInstantFromNow,
  sendEvent,
  waitUntil,
} from '@ridebell/dev/fixtures/index.js';
import { sortBy } from '@ridebell/domain';
import { screen } from '@testing-library/react-native';
import { expectText, getCellIndex, pressControl } from './actions.js';
import { launchApp } from './phoneApp.js';

/** Launches the app of a scenario's admin, and waits until Board receives live updates. */
export async function openBoard({ provider }, launchOptions) {
  const { server, admin, organization } = provider;
  const app = await launchApp(server, { account: admin, ...launchOptions });
  const { joinedRoomIdsStore } = app.services.realtime;
  await waitUntil(() => joinedRoomIdsStore.getState().includes(organization.id));
  return app;
}

export async function openManifestDetail(scenario, launchOptions) {
  const app = await openBoard(scenario, launchOptions);
  await pressControl(scenario.manifest.name);
  await expectText('Event log');
  return app;
}

/** Opens the actions of a row of Manifest Detail. `typeLabel` is 'Pickup' or 'Drop-off'. */
export function pressStop(title, typeLabel = 'Pickup') {
  return pressControl(new RegExp(`^[\\d:]+, ${title}, ${typeLabel}`));
}

/** Posts a current position, by default at the scenario's first pickup. */
export function postPosition({ driver, manifest }, fields) {
  const { lat, lng } = manifest.stops[0].place;
  const position = { lat, lng, speed: 10, at: driver.server.clock.now(), ...fields };
  return driver.api.post(`/manifests/${manifest.id}/positions`, { positions: [position] });
}

/** Adds the group manifest Swim team, driven by Lee Wong in Coach 1. Returns `{ driver, manifest }`. */
export async function addSecondTrip({ provider }, { leadMinutes = 40, isStarted = false } = {}) {
  const driver = await addDriver(provider, { name: 'Lee Wong' });
  const vehicle = await addVehicle(provider, { label: 'Coach 1' });
  const manifest = await addManifest(provider, {
    name: 'Swim team',
    kind: 'group',
    passengerCount: 12,
    driverId: driver.record.id,
    vehicleId: vehicle.id,
    stops: buildGroupStops(getInstantFromNow(provider.server, leadMinutes)),
  });
  if (isStarted) await sendEvent(driver, manifest, { kind: 'start_manifest' });
  return { driver, manifest };
}

/** Lists the texts of list rows that match `pattern`, top to bottom. */
export function listRowTexts(pattern) {
  return sortBy(screen.getAllByText(pattern), getCellIndex).map((text) => text.props.children);
}

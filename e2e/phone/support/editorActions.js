import {
  addDriverRecord,
  addManifest,
  addRiders,
  addVehicle,
  buildRideStops,
  createProvider,
} from '@ridebell/dev/fixtures/index.js';
import { getLocalDate, getLocalTime, resolveLocalTime, sortBy } from '@ridebell/domain';
import { screen } from '@testing-library/react-native';
import { chooseTime, expectText, getCellIndex, openTab, pressControl } from './actions.js';
import { launchApp } from './phoneApp.js';

const STOP_ROW_PATTERN = /^(\d\d:\d\d), (.+?), .* on board/;

/** Creates a provider with Sam Ortiz, Bus 4 and riders, and no manifest. */
export async function createPlanningScenario(server, { riderCount = 2, capacity = 20 } = {}) {
  const provider = await createProvider(server);
  const [driver, vehicle, riders] = await Promise.all([
    addDriverRecord(provider),
    addVehicle(provider, { capacity }),
    addRiders(provider, riderCount),
  ]);
  const today = getLocalDate(server.clock.now(), server.timeZone);
  return { ...provider, driver, vehicle, riders, today };
}

/** Adds Route 4 AM, whose riders are picked up 5 minutes apart from `localTime`. */
export function addScenarioManifest(scenario, options = {}) {
  const { date = scenario.today, localTime = '09:00', ...fields } = options;
  const firstStopAt = resolveLocalTime(date, localTime, scenario.organization.timeZone);
  return addManifest(scenario, {
    driverId: scenario.driver.id,
    vehicleId: scenario.vehicle.id,
    stops: buildRideStops(scenario.riders, firstStopAt),
    ...fields,
  });
}

export async function listManifestSummaries({ admin, path }, date, endDate = date) {
  const { items } = await admin.api.get(`${path}/manifests?date=${date}&endDate=${endDate}`);
  return items;
}

export async function listStoredManifests(scenario, date = scenario.today) {
  const summaries = await listManifestSummaries(scenario, date);
  return Promise.all(summaries.map(({ id }) => scenario.admin.api.get(`/manifests/${id}`)));
}

/** Lists a stored manifest's stops as in '09:00 pickup Maya Chen'. */
export function formatStoredStops({ organization }, manifest) {
  return manifest.stops.map(({ scheduledAt, type, rider, place }) =>
    [getLocalTime(scheduledAt, organization.timeZone), type, rider?.name ?? place.address].join(
      ' ',
    ),
  );
}

export async function openNewManifest({ server, admin }, launchOptions) {
  const app = await launchApp(server, { account: admin, ...launchOptions });
  await openTab('Manifests');
  await pressControl('New manifest');
  await expectText('No stops yet');
  return app;
}

/** Opens the editor through an action in the detail of today's Route 4 AM. */
export async function openManifestAction({ server, admin }, actionLabel) {
  const app = await launchApp(server, { account: admin });
  await openTab('Manifests');
  await pressControl(/^Route 4 AM/);
  if (actionLabel !== 'Edit') await pressControl('More actions');
  await pressControl(actionLabel);
  return app;
}

export async function chooseOption(fieldLabel, optionLabel) {
  await pressControl(fieldLabel);
  await pressControl(optionLabel);
}

export async function assignDriverAndVehicle() {
  await chooseOption('Driver', 'Sam Ortiz');
  await chooseOption('Vehicle', 'Bus 4');
}

/** Adds every rider to an empty editor, and accepts the times that arrive by `localTime`. */
export async function addAllRiders(localTime = '09:30') {
  await pressControl('Add riders');
  await pressControl('Select all');
  await pressControl(/^Add \d+ riders?$/);
  await pressControl('Last stop at');
  await chooseTime(localTime);
  await pressControl('Use these times');
}

export async function addRiderStop(riderName, localTime) {
  await pressControl('Add a stop');
  await chooseOption('Rider', riderName);
  await pressControl('Time');
  await chooseTime(localTime);
  await pressControl('Add stop');
}

/** Lists the editor's stop rows from top to bottom, as in '09:00 Maya Chen'. */
export function listEditorRows() {
  return sortBy(screen.getAllByLabelText(STOP_ROW_PATTERN), getCellIndex).map((row) =>
    row.props.accessibilityLabel.match(STOP_ROW_PATTERN).slice(1).join(' '),
  );
}

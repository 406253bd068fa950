import { addDriverRecord } from '@ridebell/dev/fixtures/index.js';
import { addDays } from '@ridebell/domain';
import { screen } from '@testing-library/react-native';
import { chooseDate, chooseTime, enterText, expectText, pressControl } from '../support/actions.js';
import {
  addScenarioManifest,
  chooseOption,
  createPlanningScenario,
  formatStoredStops,
  listEditorRows,
  listStoredManifests,
  openManifestAction,
} from '../support/editorActions.js';
import { setUpPhoneServer } from '../support/phoneApp.js';

const server = setUpPhoneServer();

let scenario;
let manifest;

beforeEach(async () => {
  scenario = await createPlanningScenario(server);
  manifest = await addScenarioManifest(scenario);
});

async function retimeSchoolDropoff(localTime) {
  await chooseOption(/^09:35, Lincoln Elementary, Drop-off · 2 riders, 0 on board/, 'Time');
  await chooseTime(localTime);
  await pressControl('Done');
}

function renameOnServer(name) {
  return scenario.admin.api.put(`/manifests/${manifest.id}`, { ...manifest, name });
}

async function attemptStaleSave() {
  await openManifestAction(scenario, 'Edit');
  await retimeSchoolDropoff('09:45');
  await renameOnServer('Route 5 AM');
  await pressControl('Save');
}

test('riders at one place and time are retimed together', async () => {
  await openManifestAction(scenario, 'Edit');

  await retimeSchoolDropoff('09:45');

  expect(listEditorRows()).toEqual([
    '09:00 Maya Chen',
    '09:05 Jonah Reyes',
    '09:45 Lincoln Elementary',
  ]);
});

test('Shift times moves every stop', async () => {
  await openManifestAction(scenario, 'Edit');
  await chooseOption('Shift times', 'Earlier');
  await enterText('Minutes', '25');

  await pressControl('Shift all times');

  await expectText('08:35');
  expect(listEditorRows()).toEqual([
    '08:35 Maya Chen',
    '08:40 Jonah Reyes',
    '09:10 Lincoln Elementary',
  ]);
});

test('Remove rider removes the pickup and the dropoff', async () => {
  await openManifestAction(scenario, 'Edit');
  await chooseOption(/^09:00, Maya Chen.* on board/, 'Remove rider');

  await pressControl('Remove');

  await expectText('Drop-off · Lincoln Elementary');
  expect(listEditorRows()).toEqual(['09:05 Jonah Reyes', '09:35 Jonah Reyes']);
});

test('the map numbers the places in visiting order', async () => {
  await openManifestAction(scenario, 'Edit');

  await pressControl('Show map');

  const markers = await screen.findAllByLabelText(/^Stop \d/);
  expect(markers.map((marker) => marker.props.accessibilityLabel)).toEqual([
    'Stop 1, Maya Chen',
    'Stop 2, Jonah Reyes',
    'Stop 3, Lincoln Elementary',
  ]);
});

test('Keep draft asks before it unschedules a manifest', async () => {
  await openManifestAction(scenario, 'Edit');

  await pressControl('Keep draft');

  await expectText('Keep it as a draft?');
  expect(await listStoredManifests(scenario)).toMatchObject([{ status: 'scheduled' }]);
});

test('a conflict that arises during an edit offers a free driver and keeps the input', async () => {
  await addDriverRecord(scenario, { name: 'Kim Diaz' });
  await openManifestAction(scenario, 'Edit');
  await retimeSchoolDropoff('10:30');
  await renameOnServer('Route 5 AM');

  await addScenarioManifest(scenario, { name: 'Swim club', localTime: '10:15' });

  await expectText('Use Kim Diaz');
  expect(listEditorRows()).toContain('10:30 Lincoln Elementary');
});

test('after a stale save, "Save mine anyway" stores the input', async () => {
  await attemptStaleSave();

  await pressControl('Save mine anyway');

  await expectText('Manifest saved');
  const [storedManifest] = await listStoredManifests(scenario);
  expect(formatStoredStops(scenario, storedManifest)).toContain('09:45 dropoff Maya Chen');
});

test('after a stale save, "Load the newer version" replaces the input', async () => {
  await attemptStaleSave();

  await pressControl('Load the newer version');

  await expectText('Route 5 AM');
  expect(listEditorRows()).toContain('09:35 Lincoln Elementary');
});

test('a duplicate has the same stops and times on the chosen date', async () => {
  const date = addDays(scenario.today, 2);
  await openManifestAction(scenario, 'Duplicate');
  await chooseDate(date);

  await pressControl('Save');

  await expectText('Manifest saved');
  const [duplicate] = await listStoredManifests(scenario, date);
  expect(formatStoredStops(scenario, duplicate)).toEqual(formatStoredStops(scenario, manifest));
});

test('a return trip visits the places in reverse from the chosen time', async () => {
  await openManifestAction(scenario, 'Create return trip');
  await chooseTime('15:00');

  await pressControl('Save');

  await expectText('Manifest saved');
  const [, returnManifest] = await listStoredManifests(scenario);
  expect(formatStoredStops(scenario, returnManifest)).toEqual([
    '15:00 pickup Jonah Reyes',
    '15:00 pickup Maya Chen',
    '15:30 dropoff Jonah Reyes',
    '15:35 dropoff Maya Chen',
  ]);
});

import { addVehicle } from '@ridebell/dev/fixtures/index.js';
import { addDays } from '@ridebell/domain';
import {
  HOUR_WIDTH,
  NAME_COLUMN_WIDTH,
} from '@ridebell/mobile/src/screens/dispatch/manifests/timeline/timelineLayout';
import { screen } from '@testing-library/react-native';
import { expectText, findControl, pressControl } from '../support/actions.js';
import { addSecondAssignment, openManifestsTab, setDateField } from '../support/dayActions.js';
import { addScenarioManifest, createPlanningScenario } from '../support/editorActions.js';
import { setUpPhoneServer } from '../support/phoneApp.js';

const server = setUpPhoneServer();
let scenario;

beforeEach(async () => {
  scenario = await createPlanningScenario(server, { riderCount: 1 });
});

test('a 09:00–09:30 block runs from 08:45, on an axis that starts at 05:00', async () => {
  await addScenarioManifest(scenario);

  await openManifestsTab(scenario, ['By driver']);

  expect(await findControl('Route 4 AM, 09:00–09:30, Scheduled')).toHaveStyle({
    left: NAME_COLUMN_WIDTH + 3.75 * HOUR_WIDTH,
  });
  expect(screen.getByTestId('span-block')).toHaveStyle({ width: 0.75 * HOUR_WIDTH });
});

test.each([
  ['By driver', 'Sam Ortiz', 'Lee Park'],
  ['By vehicle', 'Bus 4', 'Van 2'],
])('%s has a row for the busy %s and the free %s', async (tabLabel, busyName, freeName) => {
  await addScenarioManifest(scenario);
  await addSecondAssignment(scenario);

  await openManifestsTab(scenario, [tabLabel]);

  expect(await findControl(`${busyName}, 1 trip`)).toBeVisible();
  expect(screen.getByLabelText(`${freeName}, free all day`)).toBeVisible();
});

test('a draft without a vehicle is a dashed block in its own row', async () => {
  await addScenarioManifest(scenario, { status: 'draft', vehicleId: null });

  await openManifestsTab(scenario, ['By vehicle']);

  await expectText('No vehicle');
  expect(screen.getByTestId('span-block')).toHaveStyle({ borderStyle: 'dashed' });
});

test('an overnight manifest continues from midnight on its next date', async () => {
  await addScenarioManifest(scenario, { localTime: '23:45' });
  await openManifestsTab(scenario, ['By driver']);

  await setDateField('Go to date', addDays(scenario.today, 1));

  expect(await findControl('Route 4 AM, 23:45–00:15, Scheduled')).toHaveStyle({
    left: NAME_COLUMN_WIDTH,
  });
  expect(screen.getByTestId('span-block')).toHaveStyle({ width: 0.25 * HOUR_WIDTH });
});

test('today marks the current time', async () => {
  await openManifestsTab(scenario, ['By driver']);

  expect(await findControl(/^Now, 0[78]:\d\d$/)).toBeVisible();
});

test('another date marks no current time', async () => {
  await openManifestsTab(scenario, ['Next week', 'By driver']);

  await expectText('Sam Ortiz');
  expect(screen.queryByLabelText(/^Now/)).toBeNull();
});

test('a large fleet renders only the rows near the viewport', async () => {
  const labels = Array.from({ length: 100 }, (_, index) => `Van ${index + 1}`);
  await Promise.all(labels.map((label) => addVehicle(scenario, { label })));

  await openManifestsTab(scenario, ['By vehicle']);

  await expectText('Van 30');
  expect(screen.queryByText('Van 99')).toBeNull();
});

test('a block can be selected', async () => {
  await addScenarioManifest(scenario);
  await openManifestsTab(scenario, ['Select', 'By driver']);

  await pressControl(/^Route 4 AM/);

  await expectText('1 selected');
});

import { createTripScenario } from '@ridebell/dev/fixtures/index.js';
import { screen, within } from '@testing-library/react-native';
import { pressControl } from '../support/actions.js';
import { openBoard } from '../support/dispatchApp.js';
import { createDriverAdapters, fetchManifest } from '../support/driverApp.js';
import { launchApp, setUpPhoneServer } from '../support/phoneApp.js';

const server = setUpPhoneServer();

test('check 10: Board shows a group as delayed and then completed when its driver sets each', async () => {
  const scenario = await createTripScenario(server, { kind: 'group' });
  await openBoard(scenario);
  const board = within(screen.root);
  await launchApp(server, { account: scenario.driver, adapters: createDriverAdapters(server) });
  await pressControl('Start');

  await pressControl('Delayed');

  expect(await board.findByText('Delayed')).toBeVisible();

  await pressControl('Completed');
  await pressControl('Finish trip');

  expect(await board.findByText('Completed')).toBeVisible();
  expect(await fetchManifest(scenario)).toMatchObject({ status: 'completed' });
});

import { addVehicle } from '@ridebell/dev/fixtures/index.js';
import { resolveLocalTime } from '@ridebell/domain';
import { expectNoText, expectText, listVisibleTexts, pressControl } from '../support/actions.js';
import {
  addAllRiders,
  addRiderStop,
  addScenarioManifest,
  assignDriverAndVehicle,
  chooseOption,
  createPlanningScenario,
  listStoredManifests,
  openNewManifest,
} from '../support/editorActions.js';
import { setUpPhoneServer } from '../support/phoneApp.js';

const server = setUpPhoneServer();

test('check 3: stops entered as 08:20, 07:50, 08:05 show in time order after saving', async () => {
  await openNewManifest(await createPlanningScenario(server, { riderCount: 3 }));
  await assignDriverAndVehicle();
  await addRiderStop('Ella Novak', '08:20');
  await addRiderStop('Maya Chen', '07:50');
  await addRiderStop('Jonah Reyes', '08:05');

  await pressControl('Save');

  await expectNoText('Keep draft');
  await expectText('Ella Novak');
  const times = listVisibleTexts().filter((text) => /^\d\d:\d\d$/.test(text));
  expect(times).toEqual(['07:50', '08:05', '08:20']);
});

test('check 4: three pickups before any dropoff exceed a capacity of 2', async () => {
  const scenario = await createPlanningScenario(server, { riderCount: 3, capacity: 2 });
  await openNewManifest(scenario);
  await assignDriverAndVehicle();
  await addAllRiders();

  await pressControl('Save');

  await expectText('Exceeds capacity 2');
  await expectText(/^Not saved/);
  expect(await listStoredManifests(scenario)).toEqual([]);
});

test('check 11: an 08:30 manifest is refused for a driver who has one from 08:00 to 09:00', async () => {
  const scenario = await createPlanningScenario(server);
  const [rider] = scenario.riders;
  const buildStop = (type, place, localTime) => ({
    riderId: rider.id,
    type,
    place,
    scheduledAt: resolveLocalTime(scenario.today, localTime, server.timeZone),
  });
  await addScenarioManifest(scenario, {
    stops: [
      buildStop('pickup', rider.defaultPickup, '08:00'),
      buildStop('dropoff', rider.defaultDropoff, '09:00'),
    ],
  });
  await addVehicle(scenario, { label: 'Van 2' });
  await openNewManifest(scenario);
  await addRiderStop('Jonah Reyes', '08:30');
  await chooseOption('Vehicle', 'Van 2');
  await chooseOption('Driver', 'Sam Ortiz');

  await pressControl('Save');

  await expectText(/^Sam Ortiz is already on Route 4 AM \(08:00–09:00\)/);
  await expectText(/^Not saved/);
  expect(await listStoredManifests(scenario)).toHaveLength(1);
});

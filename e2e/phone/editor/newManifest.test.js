import { addClient, addDriverRecord, addRider, addVehicle } from '@ridebell/dev/fixtures/index.js';
import { addDays, resolveLocalTime } from '@ridebell/domain';
import {
  enterText,
  expectNoText,
  expectText,
  findControl,
  listVisibleTexts,
  pressControl,
} from '../support/actions.js';
import {
  addAllRiders,
  addRiderStop,
  addScenarioManifest,
  assignDriverAndVehicle,
  chooseOption,
  createPlanningScenario,
  formatStoredStops,
  listStoredManifests,
  openNewManifest,
} from '../support/editorActions.js';
import { createPhoneAdapters, setUpPhoneServer } from '../support/phoneApp.js';

const server = setUpPhoneServer();

describe('live checks', () => {
  test('an empty editor shows no error', async () => {
    await openNewManifest(await createPlanningScenario(server));

    await expectNoText(/Add at least one stop|Choose a driver|Choose a vehicle/);
  });

  test('Save names what an empty editor is missing', async () => {
    await openNewManifest(await createPlanningScenario(server));

    await pressControl('Save');

    await expectText('Add at least one stop');
  });

  test('an escort who exceeds the capacity marks the pickup', async () => {
    await openNewManifest(await createPlanningScenario(server, { capacity: 1 }));
    await chooseOption('Vehicle', 'Bus 4');
    await addRiderStop('Maya Chen', '09:00');

    await chooseOption(/^09:00, Maya Chen/, 'Increase Escorts');
    await pressControl('Done');

    expect(await findControl(/^09:00, Maya Chen/)).toHaveTextContent(/2\/1.*Exceeds capacity 1/);
  });

  test('one press replaces a vehicle that is too small', async () => {
    const scenario = await createPlanningScenario(server, { riderCount: 3, capacity: 2 });
    await addVehicle(scenario, { label: 'Van 2', capacity: 8 });
    await openNewManifest(scenario);
    await addAllRiders();
    await chooseOption('Vehicle', 'Bus 4');

    await pressControl('Use Van 2');

    await expectText('3/8');
    await expectNoText('Exceeds capacity 2');
  });

  test('the driver picker separates available from busy drivers, with the reason', async () => {
    const scenario = await createPlanningScenario(server);
    await addDriverRecord(scenario, { name: 'Kim Diaz' });
    await addScenarioManifest(scenario);
    await openNewManifest(scenario);
    await addRiderStop('Maya Chen', '09:30');

    await pressControl('Driver');

    await expectText('Route 4 AM · 09:00–09:35');
    expect(listVisibleTexts().join('|')).toMatch(/Available\|Kim Diaz\|.*Busy\|Sam Ortiz/);
  });
});

describe('adding riders', () => {
  test('Select all with a client filter adds only the riders of that client', async () => {
    const scenario = await createPlanningScenario(server);
    const client = await addClient(scenario, { name: 'Oak Middle' });
    await addRider(scenario, { name: 'Nora Quinn', clientId: client.id });
    await openNewManifest(scenario);
    await pressControl('Add riders');
    await chooseOption('All clients', 'Oak Middle');

    await pressControl('Select all');
    await pressControl('Add 1 rider');

    await expectText('Nora Quinn');
  });

  test('Select all includes riders beyond the first page', async () => {
    await openNewManifest(await createPlanningScenario(server, { riderCount: 52 }));
    await pressControl('Add riders');

    await pressControl('Select all');

    await expectText('Add 52 riders');
  });

  test('a rider who is created from the empty picker joins the unchanged edit', async () => {
    await openNewManifest(await createPlanningScenario(server, { riderCount: 0 }));
    await chooseOption('Driver', 'Sam Ortiz');
    await chooseOption('Add riders', 'Add a rider');
    await enterText('Name', 'Nora Quinn');
    await pressControl('Save');

    await pressControl('Select all');
    await pressControl('Add 1 rider');
    await pressControl('Use these times');

    await expectText('Nora Quinn');
    await expectText('Sam Ortiz');
  });
});

describe('saving', () => {
  test('Keep draft saves a manifest without a driver or vehicle', async () => {
    const scenario = await createPlanningScenario(server);
    await openNewManifest(scenario);
    await addRiderStop('Maya Chen', '09:00');

    await pressControl('Keep draft');

    await expectText('Draft saved');
    expect(await listStoredManifests(scenario)).toMatchObject([{ status: 'draft', stopCount: 1 }]);
  });

  test("a phone in another time zone enters times in the organization's zone", async () => {
    const scenario = await createPlanningScenario(server);
    const adapters = createPhoneAdapters(server);
    adapters.device.setTimeZone('Asia/Kathmandu');
    await openNewManifest(scenario, { adapters });
    await expectText(/^Times are in .+ time$/);
    await assignDriverAndVehicle();
    await addRiderStop('Maya Chen', '09:00');

    await pressControl('Save');

    await expectText('Manifest saved');
    const [manifest] = await listStoredManifests(scenario);
    expect(formatStoredStops(scenario, manifest)).toEqual(['09:00 pickup Maya Chen']);
  });

  test('an overnight manifest keeps the date of its first stop', async () => {
    const scenario = await createPlanningScenario(server);
    await openNewManifest(scenario);
    await assignDriverAndVehicle();
    await addRiderStop('Maya Chen', '23:30');
    await addRiderStop('Maya Chen', '01:00');
    await pressControl(/^01:00, Maya Chen/);
    await chooseOption('Day', 'Next day');
    await pressControl('Done');

    await pressControl('Save');

    await expectText('Manifest saved');
    const lastStopAt = resolveLocalTime(addDays(scenario.today, 1), '01:00', server.timeZone);
    expect(await listStoredManifests(scenario)).toMatchObject([
      { date: scenario.today, lastStopAt },
    ]);
  });

  test('a group manifest has a passenger count, a rider list and stops without riders', async () => {
    const scenario = await createPlanningScenario(server);
    await openNewManifest(scenario);
    await assignDriverAndVehicle();
    await chooseOption('Kind', 'Group');
    await pressControl('Passengers');
    await enterText('Number of passengers', '18');
    await pressControl('Done');
    await chooseOption('Rider list', 'Maya Chen');
    await pressControl('List 1 rider');
    await chooseOption('Add a stop', 'Place');
    await chooseOption('Saved places', 'Lincoln Elementary');
    await pressControl('Save place');
    await pressControl('Add stop');

    await pressControl('Save');

    await expectText('Manifest saved');
    expect(await listStoredManifests(scenario)).toMatchObject([
      {
        kind: 'group',
        passengerCount: 18,
        riders: [{ name: 'Maya Chen' }],
        stops: [{ type: 'pickup', riderId: null, place: { label: 'Lincoln Elementary' } }],
      },
    ]);
  });

  test('an edit after a lost response is saved to the same manifest', async () => {
    const scenario = await createPlanningScenario(server);
    const app = await openNewManifest(scenario);
    app.dropNextResponse(/^POST \S+\/manifests /);
    await pressControl('Keep draft');
    await expectText('Retry');
    await chooseOption('Driver', 'Sam Ortiz');

    await pressControl('Keep draft');

    await expectText('Draft saved');
    expect(await listStoredManifests(scenario)).toMatchObject([{ driverId: scenario.driver.id }]);
  });
});

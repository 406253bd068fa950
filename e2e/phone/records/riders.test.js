import {
  addClient,
  addGuardian,
  addRider,
  addRiders,
  buildHomePlace,
  createProvider,
  createTripScenario,
  findStop,
  uploadRiderFile,
} from '@ridebell/dev/fixtures/index.js';
import { addDays } from '@ridebell/domain';
import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  chooseDate,
  enterText,
  expectNoText,
  expectText,
  pressControl,
  setSwitch,
} from '../support/actions.js';
import { setUpPhoneServer } from '../support/phoneApp.js';
import { openRecords, openRider } from '../support/records.js';

const NEW_HOME = buildHomePlace(5);

const server = setUpPhoneServer();

async function openRiderList(provider) {
  await openRecords(provider.admin, 'Riders');
  await expectText('Maya Chen');
}

async function expectOnlyJonah() {
  await expectNoText('Maya Chen');
  await expectText('Jonah Reyes');
}

describe('the rider list', () => {
  test('a search shows only the matching riders', async () => {
    const provider = await createProvider(server);
    await addRiders(provider, 2);
    await openRiderList(provider);

    await enterText('Search riders', 'rey');

    await expectOnlyJonah();
  });

  test('"Needs a map pin" leaves out riders with pins', async () => {
    const provider = await createProvider(server);
    await addRider(provider);
    await addRider(provider, { name: 'Jonah Reyes', defaultPickup: { address: '210 Birch Ave' } });
    await openRiderList(provider);

    await pressControl('Needs a map pin');

    await expectOnlyJonah();
  });

  test('"No guardian" leaves out linked riders', async () => {
    const provider = await createProvider(server);
    const [maya] = await addRiders(provider, 2);
    await addGuardian(provider, [maya]);
    await openRiderList(provider);

    await pressControl('No guardian');

    await expectOnlyJonah();
  });

  test('"Address changed" leaves out riders who have not moved', async () => {
    const { provider, admin, riders } = await createTripScenario(server);
    await admin.api.patch(`${provider.path}/riders/${riders[1].id}`, { defaultPickup: NEW_HOME });
    await openRiderList(provider);

    await pressControl('Address changed');

    await expectOnlyJonah();
  });

  test("the client filter shows only that client's riders", async () => {
    const provider = await createProvider(server);
    const client = await addClient(provider, { name: 'Oak Middle' });
    await addRider(provider);
    await addRider(provider, { name: 'Jonah Reyes', clientId: client.id });
    await openRiderList(provider);
    await pressControl('Client');

    await pressControl('Oak Middle');

    await expectOnlyJonah();
  });

  test('reaching its end loads the next page', async () => {
    const provider = await createProvider(server);
    const names = Array.from({ length: 51 }, (_, index) => `Rider ${index + 1}`);
    await uploadRiderFile(provider, ['Name', ...names].join('\n'));
    await openRecords(provider.admin, 'Riders');
    const getList = () => screen.UNSAFE_getAllByType(FlashList).at(-1);

    fireEvent(await screen.findByText('Rider 1'), 'endReached');

    await waitFor(() => expect(getList().props.data).toHaveLength(51));
  });
});

test('a new rider is stored with their place, client and needs', async () => {
  const provider = await createProvider(server);
  await addClient(provider);
  await openRecords(provider.admin, 'Riders');
  await pressControl('Add rider');
  await enterText('Name', 'Maya Chen');
  await pressControl('Pickup');
  await enterText('Address', '14 Alder St');
  await pressControl('Save place');
  await expectText('Needs a map pin');
  await pressControl('Client');
  await pressControl('Lincoln Elementary');
  await pressControl('Increase Escorts');
  await enterText('Needs (optional)', 'Booster seat');

  await pressControl('Save');

  await expectText('Maya Chen was added');
  expect((await provider.admin.api.get(`${provider.path}/riders`)).items).toMatchObject([
    {
      defaultPickup: { address: '14 Alder St', lat: null },
      clientName: 'Lincoln Elementary',
      defaultEscortCount: 1,
      needs: 'Booster seat',
    },
  ]);
});

test('"Trips" opens the upcoming trips of the rider', async () => {
  const { admin, riders } = await createTripScenario(server);
  await openRider(admin, riders[0]);

  await pressControl('Trips');

  await expectText(/Bus 4/);
});

test('setting a wheelchair lists the manifests that no longer fit', async () => {
  const { admin, riders } = await createTripScenario(server);
  await openRider(admin, riders[0]);
  await pressControl('Edit rider');
  await setSwitch('Uses a wheelchair', true);

  await pressControl('Save');

  await expectText('1 manifest no longer fits');
  await expectText('Route 4 AM');
});

describe('an address change', () => {
  async function openMovedRider() {
    const scenario = await createTripScenario(server);
    const { admin, provider, riders } = scenario;
    await admin.api.patch(`${provider.path}/riders/${riders[0].id}`, { defaultPickup: NEW_HOME });
    await openRider(admin, riders[0]);
    return scenario;
  }

  async function fetchPickupPlace({ admin, manifest, riders }) {
    return findStop(await admin.api.get(`/manifests/${manifest.id}`), riders[0], 'pickup').place;
  }

  test('offers to move the future stops', async () => {
    const { admin, riders } = await createTripScenario(server);
    await openRider(admin, riders[0]);
    await pressControl('14 Alder St');
    await enterText('Address', '3 Oak St');

    await pressControl('Save place');

    await expectText('From 14 Alder St to 3 Oak St');
  });

  test('"Move stops" moves them to the new place', async () => {
    const scenario = await openMovedRider();

    await pressControl('Move stops');

    await expectText('Stops moved on 1 manifest');
    expect(await fetchPickupPlace(scenario)).toEqual(NEW_HOME);
  });

  test('"Move stops" leaves the stops before the chosen date', async () => {
    const scenario = await openMovedRider();
    await pressControl('Starting on');
    await chooseDate(addDays(scenario.manifest.date, 1));

    await pressControl('Move stops');

    await expectNoText('Move their future stops?');
    expect(await fetchPickupPlace(scenario)).toEqual(scenario.pickup.place);
  });

  test('"Keep stops" ends the offer and moves nothing', async () => {
    const scenario = await openMovedRider();

    await pressControl('Keep stops');

    await expectNoText('Move their future stops?');
    expect(await fetchPickupPlace(scenario)).toEqual(scenario.pickup.place);
  });
});

describe('deleting a rider with future stops', () => {
  async function requestDeletion() {
    const scenario = await createTripScenario(server);
    await openRider(scenario.admin, scenario.riders[0]);
    await pressControl('Delete rider');
    await pressControl('Delete');
    return scenario;
  }

  test('asks again, and names the manifests', async () => {
    await requestDeletion();

    await expectText(/removes them from 1 upcoming trip: Route 4 AM/);
  });

  test('removes their stops once it is confirmed', async () => {
    const { admin, manifest, riders } = await requestDeletion();

    await pressControl('Delete and remove stops');

    await expectText('Maya Chen was deleted');
    const { stops } = await admin.api.get(`/manifests/${manifest.id}`);
    expect(stops.map((stop) => stop.riderId)).toEqual([riders[1].id, riders[1].id]);
  });
});

import { addRider, addRiders, createProvider, SCHOOL_PLACE } from '@ridebell/dev/fixtures/index.js';
import { formatCoordinates } from '@ridebell/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  enterText,
  expectNoText,
  expectText,
  findControl,
  pressControl,
} from '../support/actions.js';
import { setUpPhoneServer } from '../support/phoneApp.js';
import { fetchRider, openRecordsMenuItem, openRider } from '../support/records.js';

const PIN = { lat: 42.33, lng: -71.12 };
const UNPINNED_HOME = { address: '210 Birch Ave' };

const server = setUpPhoneServer();

async function moveMap(point) {
  fireEvent(await findControl('Map for the pin'), 'centerChange', point);
}

function expectPin(place) {
  return waitFor(() =>
    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue(formatCoordinates(place)),
  );
}

async function fetchPickups(provider, riders) {
  const storedRiders = await Promise.all(riders.map((rider) => fetchRider(provider, rider)));
  return storedRiders.map((rider) => rider.defaultPickup);
}

describe('the place editor', () => {
  async function openPickupEditor(riderFields) {
    const provider = await createProvider(server);
    const rider = await addRider(provider, riderFields);
    const app = await openRider(provider.admin, rider);
    await pressControl(rider.defaultPickup.address);

    async function savePickup() {
      await pressControl('Save place');
      await expectNoText('Save place');
      return (await fetchRider(provider, rider)).defaultPickup;
    }
    return { ...app, rider, savePickup };
  }

  test('saves the center of the moved map as the pin', async () => {
    const { savePickup } = await openPickupEditor();

    await moveMap(PIN);

    expect(await savePickup()).toMatchObject(PIN);
  });

  test("opens the map on the organization's places when there is no pin", async () => {
    const { adapters } = await openPickupEditor({ defaultPickup: UNPINNED_HOME });
    const getMap = () => screen.UNSAFE_getAllByType(adapters.map.MapView).at(-1);

    await waitFor(() => expect(getMap().props.fitPoints).toEqual([SCHOOL_PLACE]));
  });

  test('saves pasted coordinates when the map has failed', async () => {
    const { adapters, savePickup } = await openPickupEditor();
    adapters.map.setLoadFailure(true);
    await expectText("The map couldn't load");

    await enterText('Coordinates', '42.33° N, 71.12° W');

    expect(await savePickup()).toMatchObject(PIN);
  });

  test('copies a place that the organization uses', async () => {
    const { savePickup } = await openPickupEditor();
    await pressControl('Saved places');

    await pressControl(SCHOOL_PLACE.address);

    expect(await savePickup()).toEqual(SCHOOL_PLACE);
  });

  test('sets the pin to the current location after explaining the permission', async () => {
    const { adapters } = await openPickupEditor();
    adapters.location.setCurrentPoint(PIN);
    await pressControl('My location');

    await pressControl('Continue');

    await expectPin(PIN);
  });

  test('links to Settings when the location permission is denied', async () => {
    const { adapters } = await openPickupEditor();
    adapters.location.setPermission({ isGranted: false });
    await pressControl('My location');

    await pressControl('Open Settings');

    expect(adapters.links.openedUrls).toEqual(['app-settings:']);
  });

  test('says so when the location cannot be read', async () => {
    const { adapters } = await openPickupEditor();
    adapters.location.setPermission({ isGranted: true });
    adapters.location.setServicesEnabled(false);

    await pressControl('My location');

    await expectText("Your location couldn't be found");
  });

  test('removes the pin when the address changes', async () => {
    const { savePickup } = await openPickupEditor();

    await enterText('Address', '3 Oak St');

    expect(await savePickup()).toMatchObject({ address: '3 Oak St', lat: null, lng: null });
  });

  test('keeps the pin of a corrected address on request', async () => {
    const { rider } = await openPickupEditor();
    await enterText('Address', '14 Alder Street');

    await pressControl('Keep old pin');

    await expectPin(rider.defaultPickup);
  });

  test('keeps the input when saving fails', async () => {
    const { setOnline } = await openPickupEditor();
    await moveMap(PIN);
    setOnline(false);

    await pressControl('Save place');

    await expectText('Retry');
    await expectPin(PIN);
  });
});

describe('map pins', () => {
  async function openSharedAddress() {
    const provider = await createProvider(server);
    const riders = await addRiders(provider, 2, { defaultPickup: UNPINNED_HOME });
    const { adapters } = await openRecordsMenuItem(provider.admin, 'Map pins');
    await pressControl(UNPINNED_HOME.address);
    return { provider, riders, adapters };
  }

  async function savePin(point) {
    await moveMap(point);
    await pressControl('Save pin');
    await expectNoText('Save pin');
  }

  test('one pin serves every rider at the address', async () => {
    const { provider, riders } = await openSharedAddress();

    await savePin(PIN);

    await expectText('Every address has a map pin');
    expect(await fetchPickups(provider, riders)).toMatchObject([PIN, PIN]);
  });

  test('the last pin can be adjusted for all of its riders', async () => {
    const { provider, riders } = await openSharedAddress();
    await savePin({ lat: 40, lng: -70 });
    await pressControl('Adjust');

    await savePin(PIN);

    expect(await fetchPickups(provider, riders)).toMatchObject([PIN, PIN]);
  });

  test('the address can be copied for a maps app', async () => {
    const { adapters } = await openSharedAddress();

    await pressControl('Copy address');

    expect(adapters.device.copiedTexts).toEqual([UNPINNED_HOME.address]);
  });

  test('saving without a pin is refused', async () => {
    await openSharedAddress();

    await pressControl('Save pin');

    await expectText('Set the map pin');
  });
});

test('a shared pickup replaces the pickup of the chosen riders only', async () => {
  const provider = await createProvider(server);
  const riders = await addRiders(provider, 3);
  await openRecordsMenuItem(provider.admin, 'Shared pickup');
  await pressControl(riders[0].name);
  await pressControl(riders[1].name);
  await pressControl('Set pickup for 2 riders');
  await enterText('Address', 'Elm Rd & Fir Way');
  await moveMap(PIN);

  await pressControl('Save place');

  await expectText('Pickup set for 2 riders');
  const corner = { label: '', address: 'Elm Rd & Fir Way', ...PIN };
  expect(await fetchPickups(provider, riders)).toEqual([corner, corner, riders[2].defaultPickup]);
});

import {
  addClient,
  addDriverRecord,
  addManifest,
  addStaffMember,
  addVehicle,
  buildRideStops,
  createProvider,
  createTripScenario,
  getInstantFromNow,
} from '@ridebell/dev/fixtures/index.js';
import { screen } from '@testing-library/react-native';
import { enterText, expectText, pressControl, setSwitch } from '../support/actions.js';
import { setUpPhoneServer } from '../support/phoneApp.js';
import { openRecords } from '../support/records.js';

const server = setUpPhoneServer();

async function openVehicle(account) {
  await openRecords(account, 'Vehicles');
  await pressControl('Bus 4');
}

async function deleteVehicle() {
  await pressControl('Delete vehicle');
  await pressControl('Delete');
}

test('a capacity out of range is refused at its field', async () => {
  const provider = await createProvider(server);
  await addVehicle(provider);
  await openVehicle(provider.admin);
  await enterText('Capacity', '91');

  await pressControl('Save');

  await expectText('Capacity must be a whole number from 1 to 90');
});

test('a capacity below a scheduled manifest is refused with its name', async () => {
  const { admin } = await createTripScenario(server);
  await openVehicle(admin);
  await enterText('Capacity', '1');

  await pressControl('Save');

  await expectText(/^Exceeds capacity 1: Route 4 AM/);
});

test('deleting an assigned vehicle is refused with the name of its manifest', async () => {
  const { admin } = await createTripScenario(server);
  await openVehicle(admin);

  await deleteVehicle();

  await expectText(/^Bus 4 is assigned to Route 4 AM/);
});

test('"Substitute" opens the substitution with every manifest that blocks a deletion', async () => {
  const { provider, admin, driver, vehicle, riders } = await createTripScenario(server);
  await addManifest(provider, {
    driverId: driver.record.id,
    vehicleId: vehicle.id,
    stops: buildRideStops(riders, getInstantFromNow(server, 48 * 60)),
  });
  await openVehicle(admin);
  await deleteVehicle();

  await pressControl('Substitute');

  await expectText('2 trips to reassign');
});

test('a deactivated driver is marked in the list', async () => {
  const provider = await createProvider(server);
  await addDriverRecord(provider);
  await openRecords(provider.admin, 'Drivers');
  await pressControl('Sam Ortiz');
  await setSwitch('Active', false);

  await pressControl('Save');

  await expectText('Inactive');
});

test("an admin's invitation from a driver's record names that record", async () => {
  const provider = await createProvider(server);
  const driver = await addDriverRecord(provider);
  await openRecords(provider.admin, 'Drivers');
  await pressControl('Sam Ortiz');
  await pressControl('Invite');
  await enterText('Email', 'sam@example.com');

  await pressControl('Send invitation');

  await expectText('Invitation sent to sam@example.com');
  const { items } = await provider.admin.api.get(`${provider.path}/invitations`);
  expect(items).toMatchObject([{ role: 'driver', driverId: driver.id }]);
});

test('a dispatcher cannot invite a driver', async () => {
  const provider = await createProvider(server);
  await addDriverRecord(provider);
  await openRecords(await addStaffMember(provider, 'dispatcher'), 'Drivers');

  await pressControl('Sam Ortiz');

  await expectText(/An admin can invite them/);
  expect(screen.queryByLabelText('Invite')).toBeNull();
});

test("an edit keeps a colleague's change of another field", async () => {
  const provider = await createProvider(server);
  const clientPath = `${provider.path}/clients/${(await addClient(provider)).id}`;
  await openRecords(provider.admin, 'Clients');
  await pressControl('Lincoln Elementary');
  await enterText('Name', 'Lincoln School');
  await provider.admin.api.patch(clientPath, { notes: 'Use the north gate' });

  await pressControl('Save');

  await expectText('Lincoln School was saved');
  expect((await provider.admin.api.get(clientPath)).notes).toBe('Use the north gate');
});

test('a retry after a lost response adds the record once', async () => {
  const { admin, path } = await createProvider(server);
  const app = await openRecords(admin, 'Clients');
  await pressControl('Add client');
  await enterText('Name', 'Oak Middle');
  app.dropNextResponse(/^POST \S+\/clients/);
  await pressControl('Save');

  await pressControl('Retry');

  await expectText('Oak Middle was added');
  expect((await admin.api.get(`${path}/clients`)).items).toHaveLength(1);
});

test('leaving with unsaved input asks first', async () => {
  const { admin } = await createProvider(server);
  await openRecords(admin, 'Drivers');
  await pressControl('Add driver');
  await enterText('Name', 'Kim Diaz');

  await pressControl('Back');

  await expectText('Discard your changes?');
});

test('a sheet hides the screen under it from screen readers', async () => {
  const { admin } = await createProvider(server);
  await openRecords(admin, 'Vehicles');

  await pressControl(/^More/);

  await expectText('Import riders');
  expect(screen.queryByLabelText('Vehicles')).toBeNull();
});

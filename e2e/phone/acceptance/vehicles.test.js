import { createProvider } from '@ridebell/dev/fixtures/index.js';
import { enterText, expectText, pressControl } from '../support/actions.js';
import { setUpPhoneServer } from '../support/phoneApp.js';
import { openRecords } from '../support/records.js';

const server = setUpPhoneServer();

test('check 2: the Vehicles list reflects an added, an edited and a deleted vehicle', async () => {
  const { admin } = await createProvider(server);
  await openRecords(admin, 'Vehicles');
  await expectText('No vehicles yet — add your first');

  await pressControl('Add vehicle');
  await enterText('Name', 'Bus 4');
  await enterText('Capacity', '20');
  await pressControl('Save');
  await expectText('Holds 20');

  await pressControl('Bus 4');
  await enterText('Capacity', '24');
  await pressControl('Save');
  await expectText('Holds 24');

  await pressControl('Bus 4');
  await pressControl('Delete vehicle');
  await pressControl('Delete');
  await expectText('No vehicles yet — add your first');
});

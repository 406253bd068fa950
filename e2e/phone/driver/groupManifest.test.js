import { enterText, expectText, pressControl } from '../support/actions.js';
import { openRunManifest, waitForLoggedEvent } from '../support/driverApp.js';
import { setUpPhoneServer } from '../support/phoneApp.js';

const server = setUpPhoneServer();

test('leaving the pickup shows the dropoff as the next stop', async () => {
  await openRunManifest(server, { kind: 'group' });
  await pressControl('Arrived for pickup');
  await expectText(/^Waiting 0:/);

  await pressControl('In transit');

  await expectText(/^Next · Drop-off/);
});

test('Other needs a note', async () => {
  await openRunManifest(server, { kind: 'group' });
  await pressControl('Other');
  await enterText('Note', '   ');

  await pressControl('Send update');

  await expectText('Add a note that says what happened.');
});

test('Other is sent with its note', async () => {
  const scenario = await openRunManifest(server, { kind: 'group' });
  await pressControl('Other');
  await enterText('Note', 'Flat tire on Route 9');

  await pressControl('Send update');

  expect(await waitForLoggedEvent(scenario, 'group_status')).toMatchObject({
    groupStatus: 'other',
    note: 'Flat tire on Route 9',
  });
});

test('the confirmation of Completed names the unserved stops', async () => {
  await openRunManifest(server, { kind: 'group' });

  await pressControl('Completed');

  await expectText(/the pickup at Lincoln Elementary and the drop-off at Science Museum/);
});

test('Cancelled ends the manifest after a confirmation', async () => {
  await openRunManifest(server, { kind: 'group' });
  await pressControl('Cancelled');

  await pressControl('Cancel trip');

  await expectText('Trip cancelled');
});

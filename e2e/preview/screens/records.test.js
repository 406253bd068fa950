import {
  addRider,
  addRiders,
  createProvider,
  createTripScenario,
  requestLink,
} from '@ridebell/dev/fixtures/index.js';
import {
  captureScreen,
  chooseFile,
  enterText,
  getControl,
  openTab,
  pressControl,
} from '../support/actions.js';
import { test } from '../support/previewTest.js';

const ROSTER = [
  'SIS ID,Student Name,Grade,PU Address,School,Wheelchair,Guardian Phone',
  '20417,Maya Chen,3,14 Alder St,Lincoln Elementary,No,617 555 0142',
  '20418,Jonah Reyes,4,210 Birch Ave,Lincoln Elementary,No,617 555 0177',
  '20419,Sofia Reyes,1,210 Birch Ave,Lincoln Elementary,No,617 555 0177',
  '20502,Isaac Feldman,7,26 Willow Cres,Oak Middle,Yes,617 555 0108',
  '20511,Linh Nguyễn,6,188 Aspen Ave,Oak Middle,No,617 555 0163',
].join('\n');
const INVALID_ROWS = '20512,,6,9 Elm Rd,Oak Middle,No,\n20513,Nora Quinn,8,,Oak Middle,Maybe,';

async function openRecords(openApp, account) {
  const page = await openApp(account);
  await openTab(page, 'Records');
  return page;
}

test('vehicles, drivers and clients', async ({ openApp, demo }) => {
  const page = await openRecords(openApp, demo.accounts.admin);
  await captureScreen(page, 'records-vehicles', 'Bus 4');
  await pressControl(page, 'Bus 4');
  await pressControl(page, 'Delete vehicle');
  await pressControl(page, 'Delete');
  await captureScreen(page, 'records-vehicle-in-use', 'Substitute');
  await pressControl(page, 'Back');
  await pressControl(page, 'Drivers');
  await captureScreen(page, 'records-drivers', /^No app account/);
  await pressControl(page, /^No app account/);
  await captureScreen(page, 'records-driver-editor', 'Invite');
  await pressControl(page, 'Back');
  await pressControl(page, 'Clients');
  await pressControl(page, 'Lincoln Elementary');
  await captureScreen(page, 'records-client-editor', 'Save');
  await pressControl(page, 'Back');
  await pressControl(page, 'More actions');
  await captureScreen(page, 'records-menu', 'Export');
  await pressControl(page, 'Export');
  await captureScreen(page, 'records-export', 'Share riders');
});

test('riders and places', async ({ openApp, demo }) => {
  const page = await openRecords(openApp, demo.accounts.admin);
  await pressControl(page, 'Riders');
  await captureScreen(page, 'records-riders', 'Amara Diallo');
  await enterText(page, 'Search riders', 'Maya');
  await pressControl(page, 'Maya Chen');
  await captureScreen(page, 'rider-detail', 'Grace Chen');
  await getControl(page, 'Delete rider').scrollIntoViewIfNeeded();
  await captureScreen(page, 'rider-links', 'Delete rider');
  await pressControl(page, 'Link guardian');
  await pressControl(page, 'Fatou Diallo');
  await captureScreen(page, 'rider-link-confirmation', 'Link');
  await pressControl(page, 'Not now');
  await pressControl(page, 'Edit rider');
  await captureScreen(page, 'rider-editor', 'Save');
  await pressControl(page, 'Pickup');
  await captureScreen(page, 'place-editor', 'Pin set');
  await enterText(page, 'Address', '3 Oak St');
  await captureScreen(page, 'place-editor-new-address', 'Keep old pin');
  await pressControl(page, 'Saved places');
  await captureScreen(page, 'place-editor-saved-places', 'Most used first');
});

test('rider changes that affect manifests', async ({ openApp, server }) => {
  const { admin } = await createTripScenario(server);
  const page = await openRecords(openApp, admin);
  await pressControl(page, 'Riders');
  await pressControl(page, 'Maya Chen');
  await pressControl(page, 'Edit rider');
  await page.getByRole('switch').click();
  await pressControl(page, 'Pickup');
  await enterText(page, 'Address', '3 Oak St');
  await enterText(page, 'Coordinates', '42.31, -71.14');
  await pressControl(page, 'Save place');
  await pressControl(page, 'Save');
  await captureScreen(page, 'rider-changes', 'Move their future stops?');
});

test('link requests', async ({ openApp, server }) => {
  const provider = await createProvider(server);
  await addRiders(provider, 3);
  await addRider(provider, { name: 'Mateo Chen', externalId: 'LE-20533' });
  const grace = await requestLink(provider, { email: 'grace.chen@example.org' });
  await grace.api.patch('/me', { phone: '617 555 0142' });
  await requestLink(provider, {
    displayName: 'Guadalupe Reyes de la Fuente-Whitaker',
    riderName: 'Jonah Reyes',
  });
  const page = await openRecords(openApp, provider.admin);
  await pressControl(page, 'Riders');
  await pressControl(page, '2 link requests');
  await captureScreen(page, 'link-requests', 'Select all');
  await pressControl(page, 'Select all');
  await pressControl(page, 'Review 2 requests');
  await captureScreen(page, 'link-requests-review', 'Give access?');
  await pressControl(page, 'Approve 2 requests');
  await captureScreen(page, 'link-requests-empty', 'No requests are waiting');
});

test('rider import and map pins', async ({ openApp, server }) => {
  const page = await openRecords(openApp, (await createProvider(server)).admin);
  await pressControl(page, 'Riders');
  await captureScreen(page, 'records-empty', 'No riders yet — add your first');
  await pressControl(page, 'Import riders');
  await captureScreen(page, 'import-file', 'Choose a file');
  const heldUpload = new Promise((resolve) => page.route(/riders\/import/, resolve, { times: 1 }));
  await chooseFile(page, 'Choose a file', `${ROSTER}\n${INVALID_ROWS}`);
  await captureScreen(page, 'import-progress', 'Fall roster.csv');
  await (await heldUpload).continue();
  await captureScreen(page, 'import-columns', 'Student Name');
  await pressControl(page, 'Grade');
  await captureScreen(page, 'import-column-field', 'First name');
  await pressControl(page, 'Close');
  await pressControl(page, 'Preview');
  await captureScreen(page, 'import-row-errors', 'Row 7');
  await chooseFile(page, 'Other file', ROSTER);
  await pressControl(page, 'Preview');
  await captureScreen(page, 'import-preview', 'Import');
  await pressControl(page, 'Import');
  await captureScreen(page, 'import-result', '5 riders imported');
  await pressControl(page, 'Set map pins');
  await pressControl(page, '14 Alder St');
  await captureScreen(page, 'pins-editor', 'Move the map to set the pin');
  await enterText(page, 'Coordinates', '42.31, -71.14');
  await pressControl(page, 'Save pin');
  await captureScreen(page, 'pins-list', '3 addresses left');
  await pressControl(page, 'Back');
  await pressControl(page, 'Done');
  await pressControl(page, 'More actions');
  await pressControl(page, 'Shared pickup');
  await pressControl(page, 'Select all');
  await captureScreen(page, 'shared-pickup', 'Set pickup for 5 riders');
});

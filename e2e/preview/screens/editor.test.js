import { addRiders, createProvider } from '@ridebell/dev/fixtures/index.js';
import {
  captureScreen,
  enterText,
  getControl,
  openTab,
  pressControl,
  pressControls,
} from '../support/actions.js';
import { test } from '../support/previewTest.js';

async function openNewManifest(openApp, account) {
  const page = await openApp(account);
  await openTab(page, 'Manifests');
  await pressControl(page, 'New manifest');
  return page;
}

test('an individual manifest, from empty to a capacity error', async ({ demo, openApp }) => {
  const page = await openNewManifest(openApp, demo.accounts.admin);
  await captureScreen(page, 'editor-empty', 'No stops yet');

  await pressControls(page, ['Add riders', 'Amara Diallo', 'Anika Menon', 'Caleb Frost']);
  await captureScreen(page, 'editor-add-riders', 'Add 3 riders');
  await pressControls(page, ['Add 3 riders', 'Pace']);
  await captureScreen(page, 'editor-suggestion', 'Time per place');
  await pressControls(page, ['Use these times', 'Driver']);
  await captureScreen(page, 'editor-driver-picker', 'Available');
  await pressControls(page, ['Gus Pappas', 'Vehicle']);
  await captureScreen(page, 'editor-vehicle-picker', 'Available');
  await enterText(page, 'Search vehicles', 'Car');
  await pressControl(page, 'Car 1');
  await captureScreen(page, 'editor-capacity-error', 'Exceeds capacity 2');
  await pressControl(page, 'Save');
  await getControl(page, 'Capacity 2').evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'editor-occupancy-chart', /^Not saved/);
  await pressControl(page, 'Show map');
  await captureScreen(page, 'editor-map', /^Stop 1, /);
  await pressControls(page, ['Close', /^Use /, 'Driver', 'Overlaps']);
  await captureScreen(page, 'editor-overlap-error', /is already on/);
});

test('a schedule, from its weekdays to its conflicts', async ({ demo, openApp }) => {
  const page = await openNewManifest(openApp, demo.accounts.transferAdmin);
  await pressControls(page, ['Repeats', '4 weeks']);
  await captureScreen(page, 'editor-repeats', 'Excluded dates');

  await pressControls(page, ['Done', 'Add riders', 'Dolores Pereira', 'Walter Briggs']);
  await pressControls(page, ['Add 2 riders', 'Use these times', 'Shift times']);
  await enterText(page, 'Minutes', '60');
  await captureScreen(page, 'editor-shift', /^It will run/);
  await pressControls(page, ['Shift all times', /, Dolores Pereira, /, 'Tue']);
  await captureScreen(page, 'editor-stop', 'Rides on');
  await pressControls(page, ['Done', 'Drop-off · 2 riders']);
  await captureScreen(page, 'editor-shared-stop', 'Change one rider');
  await pressControls(page, ['Done', 'Driver', 'Joy Adeyemi', 'Vehicle', 'Lift Van 3']);
  await captureScreen(page, 'editor-schedule', /^Joy Adeyemi is busy/);
  await pressControl(page, 'Save');
  await captureScreen(page, 'editor-schedule-conflicts', 'Save them as drafts');
});

test('a group manifest of a provider without drivers', async ({ server, openApp }) => {
  const provider = await createProvider(server);
  await addRiders(provider, 1);
  const page = await openNewManifest(openApp, provider.admin);
  await pressControl(page, 'Driver');
  await captureScreen(page, 'editor-no-drivers', 'No drivers yet');

  await pressControls(page, ['Close', 'Kind']);
  await captureScreen(page, 'editor-kind', 'Group');
  await pressControls(page, ['Group', 'Passengers']);
  await enterText(page, 'Number of passengers', '44');
  await captureScreen(page, 'editor-passengers', 'Done');
  await pressControls(page, ['Done', 'Name']);
  await enterText(page, 'Trip name', 'Fifth grade outing to the Science Museum');
  await pressControls(page, ['Done', 'Add a stop', 'Place', 'Saved places']);
  await pressControls(page, ['Lincoln Elementary', 'Save place']);
  await captureScreen(page, 'editor-new-stop', 'Lincoln Elementary · 19 Kennard Rd');
  await pressControls(page, ['Add stop', 'Save']);
  await captureScreen(page, 'editor-group', 'Choose a driver');
});

import { buildGroupStops, getInstantFromNow, sendEvents } from '@ridebell/dev/fixtures/index.js';
import { getLocalTime } from '@ridebell/domain';
import { fireEvent } from '@testing-library/react-native';
import {
  enterText,
  expectNoText,
  expectText,
  findControl,
  pressControl,
} from '../support/actions.js';
import {
  addSecondAssignment,
  listManifestValues,
  openManifestsTab,
  pressControls,
} from '../support/dayActions.js';
import { addScenarioManifest, createPlanningScenario } from '../support/editorActions.js';
import { setUpPhoneServer } from '../support/phoneApp.js';

const server = setUpPhoneServer();
let scenario;
let morningManifest;

beforeEach(async () => {
  scenario = await createPlanningScenario(server);
  morningManifest = await addScenarioManifest(scenario);
  await addScenarioManifest(scenario, { name: 'Route 4 PM', localTime: '15:00' });
});

async function listStartTimes() {
  const instants = await listManifestValues(scenario, 'firstStopAt');
  return instants.map((instant) => getLocalTime(instant, server.timeZone));
}

function startManifest(manifest, laterEvents = []) {
  return sendEvents(scenario.admin, manifest, [{ kind: 'start_manifest' }, ...laterEvents]);
}

describe('selecting', () => {
  test('a long press selects its manifest', async () => {
    await openManifestsTab(scenario);

    fireEvent(await findControl(/^Route 4 PM/), 'longPress');

    expect(await findControl(/^Route 4 PM/)).toBeChecked();
  });

  test('Select all leaves out ended manifests', async () => {
    await sendEvents(scenario.admin, morningManifest, [{ kind: 'cancel_manifest' }]);
    await openManifestsTab(scenario, ['Select']);

    await pressControl('Select all');

    await expectText('1 selected');
  });

  test('Select all takes only the search results', async () => {
    await openManifestsTab(scenario, ['Select', 'Search']);
    await enterText('Trip, driver or vehicle', 'pm');
    await expectText('Today · 1 trip');

    await pressControl('Select all');

    await expectText('1 selected');
  });

  test('changing the date ends the selection', async () => {
    await openManifestsTab(scenario, ['Select', 'Select all']);

    await pressControls(['Next week', 'Today']);

    await expectText('Select');
    await expectNoText('2 selected');
  });
});

describe('cancelling', () => {
  test('only the selected manifests are cancelled, with the note', async () => {
    await openManifestsTab(scenario, ['Select', /^Route 4 PM/, 'Cancel trips']);
    await enterText('Note for the alert (optional)', 'Ice on the roads');

    await pressControl('Cancel 1 trip');

    await findControl('Route 4 PM, 15:00–15:35, Cancelled');
    expect(await listManifestValues(scenario, 'cancellationNote')).toEqual([
      null,
      'Ice on the roads',
    ]);
  });

  test('the confirmation counts the riders on board', async () => {
    const pickups = morningManifest.stops.filter((stop) => stop.type === 'pickup');
    await startManifest(
      morningManifest,
      pickups.map(({ id }) => ({ kind: 'check_in', stopId: id })),
    );
    await openManifestsTab(scenario, ['Select', 'Select all']);

    await pressControl('Cancel trips');

    await expectText('2 riders are on board');
  });

  test('the confirmation counts a group that has left its pickup', async () => {
    const stops = buildGroupStops(getInstantFromNow(server, 5));
    const groupFields = {
      kind: 'group',
      stops,
      passengerCount: 18,
      ...(await addSecondAssignment(scenario)),
    };
    await startManifest(await addScenarioManifest(scenario, groupFields), [
      { kind: 'group_status', groupStatus: 'arrived_pickup' },
      { kind: 'group_status', groupStatus: 'in_transit' },
    ]);
    await openManifestsTab(scenario, ['Select', 'Select all']);

    await pressControl('Cancel trips');

    await expectText('18 riders are on board');
  });

  test('a failed cancellation keeps the note and offers a retry', async () => {
    const app = await openManifestsTab(scenario, ['Select', 'Select all', 'Cancel trips']);
    await enterText('Note for the alert (optional)', 'Ice');
    app.setOnline(false);

    await pressControl('Cancel 2 trips');

    await expectText('Retry');
    expect(await findControl('Note for the alert (optional)')).toHaveDisplayValue('Ice');
  });
});

describe('shifting', () => {
  test('the sheet shows the new times before the save', async () => {
    await openManifestsTab(scenario, ['Select', /^Route 4 PM/, 'Shift times']);

    await enterText('Minutes', '120');

    await expectText('15:00–15:35 → 13:00–13:35');
  });

  test('a shift to before the current time gets a warning', async () => {
    await openManifestsTab(scenario, ['Select', 'Select all', 'Shift times']);

    await enterText('Minutes', '180');

    await expectText('1 trip would start in the past');
  });

  test('every selected manifest moves', async () => {
    await openManifestsTab(scenario, ['Select', 'Select all', 'Shift times', 'Later']);
    await enterText('Minutes', '90');

    await pressControl('Move 2 trips later');

    await expectText('2 trips moved 1 h 30 min later');
    expect(await listStartTimes()).toEqual(['10:30', '16:30']);
  });

  test('a started manifest keeps its times', async () => {
    await startManifest(morningManifest);
    await openManifestsTab(scenario, ['Select', 'Select all', 'Shift times']);
    await expectText("1 selected trip won't move");

    await pressControl('Move 1 trip earlier');

    await expectText('1 trip moved 1 h earlier');
    expect(await listStartTimes()).toEqual(['09:00', '14:00']);
  });

  test('a shift into another manifest is refused and names it', async () => {
    await openManifestsTab(scenario, ['Select', /^Route 4 PM/, 'Shift times']);
    await enterText('Minutes', '345');

    await pressControl('Move 1 trip earlier');

    await expectText(/Sam Ortiz is already on Route 4 AM/);
    expect(await listStartTimes()).toEqual(['09:00', '15:00']);
  });

  test('a retry after a lost response does not shift twice', async () => {
    const app = await openManifestsTab(scenario, ['Select', /^Route 4 PM/, 'Shift times']);
    app.dropNextResponse(/manifests\/shift/);
    await pressControl('Move 1 trip earlier');

    await pressControl('Retry');

    await expectText('These trips have changed. Close this and check their times.');
    expect(await listStartTimes()).toEqual(['09:00', '14:00']);
  });
});

import {
  addDriverRecord,
  addRiders,
  addVehicle,
  buildHomePlace,
  createProvider,
} from '@ridebell/dev/fixtures/index.js';
import { addDays, formatDate, formatLongDate, getLocalDate, getWeekday } from '@ridebell/domain';
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import {
  enterText,
  expectNoText,
  expectText,
  findControl,
  pressControl,
} from '../support/actions.js';
import {
  addClosure,
  addDailySchedule,
  addSecondAssignment,
  openManifestsTab,
  setDateField,
} from '../support/dayActions.js';
import { addScenarioManifest, createPlanningScenario } from '../support/editorActions.js';
import { setUpPhoneServer } from '../support/phoneApp.js';

const server = setUpPhoneServer();
let scenario;

function emitKeyboardEvent(eventName) {
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY: 400, height: 240 } }));
}

afterEach(() => emitKeyboardEvent('keyboardDidHide'));

beforeEach(async () => {
  scenario = await createPlanningScenario(server);
});

function updateFirstRider(fields) {
  return scenario.admin.api.patch(`${scenario.path}/riders/${scenario.riders[0].id}`, fields);
}

/** Creates a scenario whose date differs from this process's. One of two zones 25 hours apart always does. */
async function createOtherDateScenario() {
  const now = server.clock.now();
  const processDate = getLocalDate(now, Intl.DateTimeFormat().resolvedOptions().timeZone);
  const timeZone = ['Pacific/Kiritimati', 'Pacific/Pago_Pago'].find(
    (zone) => getLocalDate(now, zone) !== processDate,
  );
  const provider = await createProvider(server, { timeZone });
  return {
    ...provider,
    driver: await addDriverRecord(provider),
    vehicle: await addVehicle(provider),
    riders: await addRiders(provider, 1),
    today: getLocalDate(now, timeZone),
  };
}

describe('the list', () => {
  test('an empty date shows the empty state', async () => {
    await openManifestsTab(scenario);

    await expectText('No trips scheduled today');
  });

  test('a manifest shows its times, status and assignment', async () => {
    await addScenarioManifest(scenario);

    await openManifestsTab(scenario);

    expect(await findControl('Route 4 AM, 09:00–09:35, Scheduled')).toHaveTextContent(
      /Bus 4 · Sam Ortiz · 4 stops/,
    );
  });

  test('an overnight manifest names the date on which it ends', async () => {
    await addScenarioManifest(scenario, { localTime: '23:45' });

    await openManifestsTab(scenario);

    await expectText(`Bus 4 · Sam Ortiz · Ends ${formatDate(addDays(scenario.today, 1))}`);
  });

  test("search keeps the manifests that match a driver's name", async () => {
    await addScenarioManifest(scenario);
    await addScenarioManifest(scenario, {
      name: 'Swim team',
      ...(await addSecondAssignment(scenario)),
    });
    await openManifestsTab(scenario, ['Search']);

    await enterText('Trip, driver or vehicle', 'lee');

    await expectText('Today · 1 trip');
    await expectText('Swim team');
  });

  test('the week strip is hidden while the keyboard is open', async () => {
    await openManifestsTab(scenario, ['Search']);

    emitKeyboardEvent('keyboardDidShow');

    expect(screen.queryByLabelText('Next week')).toBeNull();
  });

  test('a closure date has a banner and is marked in the week strip', async () => {
    await addClosure(scenario);

    await openManifestsTab(scenario);

    await expectText('Snow day');
    expect(
      screen.getByLabelText(`${formatLongDate(scenario.today)}, today, closed`),
    ).toBeSelected();
  });

  test('a date that cannot load offers a retry', async () => {
    const app = await openManifestsTab(scenario);
    app.setOnline(false);

    await pressControl('Next week');

    await expectText('Retry');
  });
});

describe('the week strip', () => {
  test('a day of the week shows its manifests', async () => {
    const date = addDays(scenario.today, getWeekday(scenario.today) === 7 ? 6 : 8);
    await addScenarioManifest(scenario, { date });
    await openManifestsTab(scenario, ['Next week']);

    await pressControl(formatLongDate(date));

    await expectText('Route 4 AM');
  });

  test('Previous week goes back 7 days', async () => {
    await openManifestsTab(scenario);

    await pressControl('Previous week');

    await expectText(`No trips scheduled on ${formatDate(addDays(scenario.today, -7))}`);
  });

  test('the calendar goes to any date', async () => {
    const date = addDays(scenario.today, 20);
    await openManifestsTab(scenario);

    await setDateField('Go to date', date);

    await expectText(`No trips scheduled on ${formatDate(date)}`);
  });

  test('Today returns from another week', async () => {
    await openManifestsTab(scenario, ['Next week']);

    await pressControl('Today');

    await expectText('No trips scheduled today');
  });

  test('New manifest opens the editor on the selected date', async () => {
    await openManifestsTab(scenario, ['Next week']);

    await pressControl('New manifest');

    expect(await findControl('Date')).toHaveTextContent(
      new RegExp(formatDate(addDays(scenario.today, 7))),
    );
  });
});

describe('a phone in another time zone', () => {
  test("today and the times are the organization's", async () => {
    const otherScenario = await createOtherDateScenario();
    await addScenarioManifest(otherScenario);

    await openManifestsTab(otherScenario);

    await findControl('Route 4 AM, 09:00–09:30, Scheduled');
    expect(screen.getByLabelText(`${formatLongDate(otherScenario.today)}, today`)).toBeSelected();
  });

  test("the organization's time zone is named", async () => {
    const provider = await createProvider(server, { timeZone: 'Pacific/Chatham' });

    await openManifestsTab(provider);

    await expectText('Times are in Chatham time');
  });
});

describe('Needs attention', () => {
  test('a draft of another date opens in the editor', async () => {
    await addScenarioManifest(scenario, { status: 'draft', date: addDays(scenario.today, 9) });
    await openManifestsTab(scenario, ['Needs attention']);

    await pressControl('Route 4 AM is a draft');

    await expectText('Edit manifest');
  });

  test('an ending schedule opens where it can be extended', async () => {
    await addDailySchedule(scenario);
    await openManifestsTab(scenario, ['Needs attention']);

    await pressControl('School run ends soon');

    await expectText('Extend');
  });

  test('a manifest that no longer fits opens in the editor with its error', async () => {
    await addScenarioManifest(scenario);
    await updateFirstRider({ usesWheelchair: true });
    await openManifestsTab(scenario, ['Needs attention']);

    await pressControl('Route 4 AM no longer fits Bus 4');

    await expectText('Edit manifest');
    await expectText('Exceeds wheelchair slots 0');
  });

  test("a new address opens the rider's detail", async () => {
    const defaultPickup = buildHomePlace(5);
    await addScenarioManifest(scenario);
    await updateFirstRider({ defaultPickup });
    await openManifestsTab(scenario, ['Needs attention']);

    await pressControl('Maya Chen has a new address');

    await expectText(new RegExp(defaultPickup.address));
  });

  test('the bar disappears when another dispatcher resolves the last item', async () => {
    const draft = await addScenarioManifest(scenario, { status: 'draft' });
    await openManifestsTab(scenario);
    await expectText('Needs attention');

    await scenario.admin.api.delete(`/manifests/${draft.id}`);

    await expectNoText('Needs attention');
  });
});

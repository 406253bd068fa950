import { addDays, formatDate, formatDateRange } from '@ridebell/domain';
import { screen } from '@testing-library/react-native';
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
  listManifestValues,
  openManifestsTab,
  pressControls,
  setDateField,
} from '../support/dayActions.js';
import { addScenarioManifest, createPlanningScenario } from '../support/editorActions.js';
import { setUpPhoneServer } from '../support/phoneApp.js';

const server = setUpPhoneServer();
let scenario;

beforeEach(async () => {
  scenario = await createPlanningScenario(server);
});

function getDate(dayOffset) {
  return addDays(scenario.today, dayOffset);
}

function openSchedule(controlNames = []) {
  return openManifestsTab(scenario, ['Schedules', /^School run, Every day/, ...controlNames]);
}

async function listScheduleManifests(schedule) {
  const { items } = await scenario.admin.api.get(`/schedules/${schedule.id}/manifests`);
  return items;
}

describe('the list', () => {
  test('search keeps the schedules that match', async () => {
    await addDailySchedule(scenario);
    await addDailySchedule(scenario, {
      name: 'Dialysis',
      ...(await addSecondAssignment(scenario)),
    });
    await openManifestsTab(scenario, ['Schedules']);
    await findControl('School run, Every day · 09:00–09:35, Ends soon');

    await enterText('Schedule, driver or vehicle', 'van 2');

    await expectNoText('School run');
    await expectText('Dialysis');
  });

  test('New schedule opens the editor with weekdays', async () => {
    await openManifestsTab(scenario, ['Schedules']);

    await pressControl('New schedule');

    await expectText(/Mon–Fri/);
  });
});

describe('the detail', () => {
  test('Stops lists the riders and the shared drop-off', async () => {
    await addDailySchedule(scenario);

    await openSchedule(['Stops']);

    await expectText('Maya Chen');
    await expectText('Drop-off · 2 riders');
  });

  test('Exceptions lists each date that differs from the schedule', async () => {
    const {
      admin: { api },
      path,
    } = scenario;
    const { driverId } = await addSecondAssignment(scenario);
    await addScenarioManifest(scenario, { date: getDate(5) });
    await addClosure(scenario, { date: getDate(6) });
    const schedule = await addDailySchedule(scenario, {
      dateCount: 8,
      excludedDates: [getDate(7)],
      conflictPolicy: 'draft',
    });
    const [substituted, edited, cancelled] = (await listScheduleManifests(schedule)).slice(2);
    await api.put(`/manifests/${substituted.id}/assignment`, { driverId });
    await api.post(`${path}/manifests/shift`, {
      manifestIds: [edited.id],
      versions: { [edited.id]: edited.version },
      minutes: 30,
    });
    await api.post(`${path}/manifests/cancel`, { manifestIds: [cancelled.id] });

    await openSchedule(['Exceptions 6']);

    ['Substitute', 'Edited', 'Cancelled', 'Draft', 'Closed', 'Excluded'].forEach((label, index) =>
      expect(
        screen.getByLabelText(`${formatDate(getDate(2 + index))}, ${label}`),
      ).toBeOnTheScreen(),
    );
    await expectNoText('Tomorrow');
  });

  test('an edit applies from the chosen date onward', async () => {
    await addSecondAssignment(scenario);
    await addDailySchedule(scenario);
    await openSchedule(['Edit']);
    await setDateField('Changes start on', getDate(1));
    await pressControls([`Edit from ${formatDate(getDate(1))}`, 'Driver', 'Lee Park', 'Save']);

    await pressControl('Save schedule');

    await expectText('Bus 4 · Lee Park');
    const drivers = await listManifestValues(scenario, 'driver');
    expect(drivers.map(({ name }) => name)).toEqual(['Sam Ortiz', 'Lee Park', 'Lee Park']);
  });

  test('ending early removes the later manifests after a confirmation', async () => {
    await addDailySchedule(scenario, { dateCount: 5 });
    await openSchedule(['More actions', 'End early']);
    await setDateField('New last day', getDate(1));

    await pressControls(['End schedule', 'Remove 3 trips']);

    await expectText('Ahead 2');
    expect(await listManifestValues(scenario, 'date')).toEqual([getDate(0), getDate(1)]);
  });

  test('deleting removes the schedule and its manifests', async () => {
    await addDailySchedule(scenario);
    await openSchedule(['More actions', 'Delete schedule']);

    await pressControl('Delete');

    await expectText('No schedules yet');
    expect(await listManifestValues(scenario, 'date')).toEqual([]);
  });
});

describe('extending', () => {
  let schedule;

  beforeEach(async () => {
    schedule = await addDailySchedule(scenario);
  });

  async function getStatusOnDate(date) {
    return (await listScheduleManifests(schedule)).find((manifest) => manifest.date === date)
      ?.status;
  }

  test('the review names the added dates and conflicts, and stores nothing', async () => {
    await addScenarioManifest(scenario, { date: getDate(5) });
    await openSchedule(['Extend']);

    await pressControl('Review added dates');

    await expectText(`Every day · ${formatDateRange(getDate(3), getDate(30))} · 1 conflict`);
    await expectText(/Sam Ortiz is already on Route 4 AM/);
    expect(await listScheduleManifests(schedule)).toHaveLength(3);
  });

  test('saving adds the dates through the chosen end', async () => {
    await openSchedule(['Extend']);
    await setDateField('Until', getDate(9));

    await pressControls(['Review added dates', 'Save schedule']);

    await expectText('Ahead 10');
  });

  test('a conflicting date can be excluded', async () => {
    await addScenarioManifest(scenario, { date: getDate(5) });
    await openSchedule(['Extend', 'Review added dates']);

    await pressControl('Exclude this date and save');

    await expectText(/^Extended to/);
    expect(await getStatusOnDate(getDate(5))).toBeUndefined();
  });

  test('a conflicting date can be saved as a draft', async () => {
    await addScenarioManifest(scenario, { date: getDate(5) });
    await openSchedule(['Extend', 'Review added dates']);

    await pressControl('Save it as a draft');

    await expectText(/with 1 draft to finish$/);
    expect(await getStatusOnDate(getDate(5))).toBe('draft');
  });

  test('a conflict that appears after the review refuses the save', async () => {
    await openSchedule(['Extend', 'Review added dates']);
    await expectText('28 trips');
    await addScenarioManifest(scenario, { date: getDate(5) });

    await pressControl('Save schedule');

    await expectText(/^1 date has a conflict/);
    expect(await listScheduleManifests(schedule)).toHaveLength(3);
  });
});

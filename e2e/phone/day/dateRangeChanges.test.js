import { addDays, formatDate, formatDateRange } from '@ridebell/domain';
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
let tomorrow;

beforeEach(async () => {
  scenario = await createPlanningScenario(server);
  tomorrow = addDays(scenario.today, 1);
  await addDailySchedule(scenario, { dateCount: 3 });
});

function openMenuItem(controlNames) {
  return openManifestsTab(scenario, ['Closures and substitutes', ...controlNames]);
}

describe('closures', () => {
  test('the confirmation lists the manifests before any is cancelled', async () => {
    await openMenuItem(['Closure dates', 'New closure']);

    await pressControl('Add closure');

    await expectText('Cancel 1 trip?');
    await expectText(`${formatDate(scenario.today)} · 09:00–09:35`);
    expect(await listManifestValues(scenario, 'status')).not.toContain('cancelled');
  });

  test('one form closes a range of dates with its note', async () => {
    await openMenuItem(['Closure dates', 'New closure']);
    await setDateField('Last day', tomorrow);
    await enterText('Note (optional)', 'Winter break');

    await pressControls(['Add closure', 'Close and cancel 2 trips']);

    await expectText(formatDateRange(scenario.today, tomorrow));
    expect(await listManifestValues(scenario, 'cancellationNote')).toEqual([
      'Winter break',
      'Winter break',
      null,
    ]);
  });

  test('closing the confirmation keeps the note', async () => {
    await openMenuItem(['Closure dates', 'New closure']);
    await enterText('Note (optional)', 'Winter break');
    await pressControl('Add closure');
    await expectText('Cancel 1 trip?');

    await pressControl('Close');

    expect(await findControl('Note (optional)')).toHaveDisplayValue('Winter break');
  });

  test('a date without manifests closes without a confirmation', async () => {
    const date = addDays(scenario.today, 10);
    await openMenuItem(['Closure dates', 'New closure']);
    await setDateField('First day', date);

    await pressControl('Add closure');

    await expectText(`Closed ${formatDate(date)}`);
  });

  test('a closed date is refused', async () => {
    await addClosure(scenario);
    await openMenuItem(['Closure dates', 'New closure']);

    await pressControl('Add closure');

    await expectText(`${formatDate(scenario.today)} is already closed.`);
  });

  test('reopening a period shows the restored manifests and the drafts', async () => {
    await addClosure(scenario, { endDate: tomorrow });
    await addScenarioManifest(scenario, { date: tomorrow, localTime: '09:10' });
    await openMenuItem(['Closure dates', 'Reopen']);

    await pressControl('Reopen and restore trips');

    await expectText('2 trips restored');
    await expectText('1 trip is a draft');
  });

  test('one date of a period can be reopened', async () => {
    await addClosure(scenario, { endDate: addDays(scenario.today, 2) });
    await openMenuItem(['Closure dates', 'Reopen', formatDate(tomorrow)]);

    await pressControl('Reopen and restore trips');

    await expectText('1 trip restored');
    expect(await listManifestValues(scenario, 'status')).toEqual([
      'cancelled',
      'scheduled',
      'cancelled',
    ]);
  });
});

describe('substitution', () => {
  const REPLACE_DRIVER = ['Substitute a driver', 'Replace', 'Sam Ortiz'];

  async function addConflictingManifest() {
    const assignment = await addSecondAssignment(scenario);
    return addScenarioManifest(scenario, { name: 'Swim team', date: tomorrow, ...assignment });
  }

  test("only the vehicle's manifests in the range are listed", async () => {
    await addConflictingManifest();
    await openMenuItem(['Substitute a vehicle', 'Replace', 'Bus 4']);

    await setDateField('Last day', tomorrow);

    await expectText('2 trips to reassign');
    await expectNoText('Swim team');
  });

  test('a substitute driver takes the manifests of the range', async () => {
    const { driverId } = await addSecondAssignment(scenario);
    await openMenuItem(REPLACE_DRIVER);
    await setDateField('Last day', tomorrow);
    await pressControls(['With', 'Lee Park']);

    await pressControl('Reassign 2 trips');

    await expectText('Lee Park is now on 2 trips');
    expect(await listManifestValues(scenario, 'driverId')).toEqual([
      driverId,
      driverId,
      scenario.driver.id,
    ]);
  });

  test("a schedule's menu substitutes its vehicle", async () => {
    const { vehicleId } = await addSecondAssignment(scenario);
    await openManifestsTab(scenario, ['Schedules', /^School run, Every day/, 'More actions']);
    await pressControls(['Substitute the vehicle', '1 week', 'With', 'Van 2']);

    await pressControl('Reassign 3 trips');

    await expectText('Exceptions 3');
    expect(await listManifestValues(scenario, 'vehicleId')).toEqual([
      vehicleId,
      vehicleId,
      vehicleId,
    ]);
  });

  test('the picker says for how many trips a driver is busy', async () => {
    await addConflictingManifest();
    await openMenuItem([...REPLACE_DRIVER, '1 week']);

    await pressControl('With');

    await expectText('Busy for 1 of 3 trips');
  });

  test("a busy substitute's conflict is named and blocks the save", async () => {
    await addConflictingManifest();
    await openMenuItem([...REPLACE_DRIVER, '1 week', 'With']);

    await pressControl('Lee Park');

    await expectText('Overlaps Swim team · 09:00–09:35');
    await expectNoText('Reassign 3 trips');
  });

  test('a substitute vehicle that is too small is a conflict', async () => {
    await addSecondAssignment(scenario, { capacity: 1 });
    await openMenuItem(['Substitute a vehicle', 'Replace', 'Bus 4', 'With']);

    await pressControl('Van 2');

    await expectText("Van 2 can't take 1 trip");
    await expectText('Holds 1, needs 2');
  });
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import {
  convertToAvailabilityQuery,
  convertToManifestInput,
  convertToScheduleInput,
  createDuplicatePlan,
  createPlan,
  createReturnPlan,
  createSchedulePlan,
  shiftStops,
  updatePlan,
} from '../../index.js';
import {
  createInstant,
  createManifest,
  createRideStops,
  createSpan,
  DATE,
  DST_START_DATE,
  listLocalTimes,
  NEXT_DATE,
  TIME_ZONE,
} from '../../test/builders.js';

const COPY_OPTIONS = { today: DATE, timeZone: TIME_ZONE, createId: randomUUID };
const SINGLE_PLAN = createPlan({ date: DATE, stops: createRideStops('Maya', '07:50', '08:30') });
const SUNDAY_SCHEDULE = {
  riders: [],
  weekdays: [7],
  startDate: DATE,
  endDate: '2027-06-01',
  excludedDates: [],
  stops: [{ localTime: '02:30', dayOffset: 0 }],
};

function createRepeatingPlan(fields) {
  const repetition = { weekdays: [2, 3], endDate: NEXT_DATE, excludedDates: [] };
  return updatePlan(SINGLE_PLAN, { ...repetition, ...fields }, TIME_ZONE);
}

describe('updatePlan', () => {
  test('moves the stops to a new date at the same local times', () => {
    const plan = updatePlan(SINGLE_PLAN, { date: DST_START_DATE }, TIME_ZONE);

    assert.equal(plan.stops[0].scheduledAt, createInstant('07:50', DST_START_DATE));
  });

  test('takes the date from a first stop that moved past midnight', () => {
    const stops = shiftStops(SINGLE_PLAN.stops, 17 * 60);

    assert.equal(updatePlan(SINGLE_PLAN, { stops }, TIME_ZONE).date, NEXT_DATE);
  });

  test('keeps the time of a repeating plan that starts when DST skips that time', () => {
    const stops = createRideStops('Maya', '02:30', '04:00');

    const plan = createRepeatingPlan({ stops, date: DST_START_DATE, weekdays: [7] });

    assert.deepEqual(listLocalTimes(plan.stops), ['02:30', '04:00']);
  });
});

describe('initial plans', () => {
  const convertOnwardEdit = (effectiveDate) =>
    convertToScheduleInput(
      createSchedulePlan(SUNDAY_SCHEDULE, { effectiveDate, timeZone: TIME_ZONE }),
      TIME_ZONE,
    );

  test('an onward edit keeps the start date of its schedule', () => {
    const { startDate, effectiveDate } = convertOnwardEdit(NEXT_DATE);

    assert.deepEqual([startDate, effectiveDate], [DATE, NEXT_DATE]);
  });

  test('an onward edit of a future schedule begins on its start date', () => {
    assert.equal(convertOnwardEdit('2027-01-01').effectiveDate, DATE);
  });

  test('an onward edit from a DST change keeps a time that the change skips', () => {
    assert.equal(convertOnwardEdit(DST_START_DATE).stops[0].localTime, '02:30');
  });

  test('the duplicate of a past manifest is dated today', () => {
    const plan = createDuplicatePlan(createManifest(), { ...COPY_OPTIONS, today: '2027-02-01' });

    assert.equal(plan.date, '2027-02-01');
  });

  for (const [name, expectedName] of [
    ['Route 4 AM', 'Route 4 PM'],
    ['Museum trip', 'Museum trip return'],
    [null, null],
  ]) {
    test(`the return of ${name} is named ${expectedName}`, () => {
      assert.equal(createReturnPlan(createManifest({ name }), COPY_OPTIONS).name, expectedName);
    });
  }
});

describe('API inputs', () => {
  test('the draft of a repeating plan is on its date, whatever its weekdays', () => {
    const input = convertToManifestInput(createRepeatingPlan({ weekdays: [5] }), TIME_ZONE);

    assert.equal(input.stops[0].scheduledAt, createInstant('07:50'));
  });

  test("each span of a repeating plan covers only that weekday's stops", () => {
    const wednesdayStops = createRideStops('Jonah', '07:00', '09:00', { weekdays: [3] });
    const plan = createRepeatingPlan({ stops: [...SINGLE_PLAN.stops, ...wednesdayStops] });

    const { spans } = convertToAvailabilityQuery(plan, TIME_ZONE);

    assert.deepEqual(spans, [
      createSpan('07:50', '08:30'),
      createSpan('07:00', '09:00', NEXT_DATE),
    ]);
  });

  test('a range past the schedule limit queries no spans', () => {
    const plan = createRepeatingPlan({ endDate: '2037-01-01' });

    assert.deepEqual(convertToAvailabilityQuery(plan, TIME_ZONE).spans, []);
  });
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createDriver,
  createInstant,
  createManifestSummary,
  createSpan,
  DATE,
  DST_END_DATE,
  DST_START_DATE,
  listIds,
  NEXT_DATE,
  TIME_ZONE,
} from '../../test/builders.js';
import { getLocalTime } from '../common/index.js';
import {
  getDateSpan,
  listTimelineHours,
  listTimelineManifests,
  listTimelineRows,
} from './dayTimeline.js';

const ANA = createDriver('Ana');
const SAM = createDriver('Sam');
const OVERNIGHT_SPAN = {
  spanStart: createInstant('23:15'),
  spanEnd: createInstant('01:00', NEXT_DATE),
};

function createTrip(firstTime, lastTime, { driver = SAM, ...overrides } = {}) {
  const fields = { id: firstTime, driver, driverId: driver?.id ?? null, ...overrides };
  return createManifestSummary(firstTime, lastTime, fields);
}

function getFirstAndLastHour(spans, date = DATE) {
  const hours = listTimelineHours(spans, date, TIME_ZONE);
  return [hours[0], hours.at(-1)].map((hour) => getLocalTime(hour, TIME_ZONE));
}

test('an empty timeline covers 05:00 to 22:00', () => {
  assert.deepEqual(getFirstAndLastHour([]), ['05:00', '21:00']);
});

test("the hours include an early span's buffer", () => {
  assert.deepEqual(getFirstAndLastHour([createSpan('05:00', '06:00')]), ['04:00', '21:00']);
});

test('an overnight span extends its first date to midnight', () => {
  assert.deepEqual(getFirstAndLastHour([OVERNIGHT_SPAN]), ['05:00', '23:00']);
});

test('an overnight span starts its second date at midnight', () => {
  assert.deepEqual(getFirstAndLastHour([OVERNIGHT_SPAN], NEXT_DATE), ['00:00', '21:00']);
});

for (const [date, expectedHourCount] of [
  [DST_START_DATE, 23],
  [DST_END_DATE, 25],
]) {
  test(`the whole of ${date} has ${expectedHourCount} hours`, () => {
    const hours = listTimelineHours([getDateSpan(date, TIME_ZONE)], date, TIME_ZONE);

    assert.equal(hours.length, expectedHourCount);
  });
}

test('a cancelled manifest is not on the timeline', () => {
  const summaries = [createTrip('08:00', '09:00', { status: 'cancelled' })];

  assert.deepEqual(listTimelineManifests(summaries, DATE, TIME_ZONE), []);
});

test('a draft without stops is not on the timeline', () => {
  const summaries = [{ id: 'draft', status: 'draft', spanStart: null, spanEnd: null }];

  assert.deepEqual(listTimelineManifests(summaries, DATE, TIME_ZONE), []);
});

test('spans that touch share a lane', () => {
  const summaries = [createTrip('09:15', '10:00'), createTrip('08:00', '09:00')];

  const [row] = listTimelineRows(summaries, 'driver', [SAM]);

  assert.deepEqual(row.lanes.map(listIds), [['08:00', '09:15']]);
});

test('an overlapping draft gets its own lane', () => {
  const draft = createTrip('08:30', '09:30', { status: 'draft' });

  const [row] = listTimelineRows([createTrip('08:00', '09:00'), draft], 'driver', [SAM]);

  assert.deepEqual(row.lanes.map(listIds), [['08:00'], ['08:30']]);
});

test('rows are ordered unassigned, busy, free', () => {
  const draft = createTrip('10:00', '11:00', { status: 'draft', driver: null });

  const rows = listTimelineRows([createTrip('08:00', '09:00'), draft], 'driver', [ANA, SAM]);

  assert.deepEqual(listIds(rows), ['unassigned', SAM.id, ANA.id]);
});

test('a deactivated driver keeps a row for their manifests', () => {
  const rows = listTimelineRows([createTrip('08:00', '09:00')], 'driver', []);

  assert.deepEqual(listIds(rows), [SAM.id]);
});

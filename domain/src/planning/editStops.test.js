import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  getDefaultStartAt,
  groupSimultaneousStops,
  listRiderStopIds,
  shiftStopsToLocalTime,
} from '../../index.js';
import {
  createDropoff,
  createInstant,
  createRideStops,
  DATE,
  listIds,
  NEXT_DATE,
  TIME_ZONE,
} from '../../test/builders.js';

test('groupSimultaneousStops separates stops at one place that have different times', () => {
  const stops = [
    createDropoff('Maya', '08:30'),
    createDropoff('Jonah', '08:30'),
    createDropoff('Ella', '08:35'),
  ];

  assert.deepEqual(groupSimultaneousStops(stops).map(listIds), [
    ['Maya dropoff', 'Jonah dropoff'],
    ['Ella dropoff'],
  ]);
});

test("listRiderStopIds does not link a group's stops to each other", () => {
  const stops = createRideStops(null, '09:00', '10:00');

  assert.deepEqual(listRiderStopIds(stops, stops[0]), ['09:00 pickup']);
});

for (const [currentTime, expectedTime] of [
  ['06:10', '08:00'],
  ['13:20', '14:00'],
  ['23:20', '08:00'],
]) {
  test(`getDefaultStartAt is ${expectedTime} on the current date at ${currentTime}`, () => {
    const startAt = getDefaultStartAt(DATE, createInstant(currentTime), TIME_ZONE);

    assert.equal(startAt, createInstant(expectedTime));
  });
}

test('shiftStopsToLocalTime moves a time before earliestAt to the next date', () => {
  const options = { earliestAt: createInstant('19:00'), timeZone: TIME_ZONE };

  const [pickup] = shiftStopsToLocalTime(createRideStops(null, '20:00', '21:00'), '00:30', options);

  assert.equal(pickup.scheduledAt, createInstant('00:30', NEXT_DATE));
});

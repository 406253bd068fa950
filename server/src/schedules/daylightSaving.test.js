import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@ridebell/domain';
import {
  buildScheduleStops,
  createFleet,
  listScheduleValues,
  postSchedule,
} from '../../test/planning.js';
import { setUpTestServer } from '../../test/testServer.js';

const server = setUpTestServer();

// In New York, DST starts on 2027-03-14 and ends on 2027-11-07.
function postTwoDateSchedule(fleet, startDate, firstPickupTime) {
  return postSchedule(fleet, {
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    startDate,
    endDate: addDays(startDate, 1),
    stops: buildScheduleStops(fleet.riders, firstPickupTime),
  });
}

test('07:30 stays 07:30 when DST starts', async () => {
  const fleet = await createFleet(server);

  const { body } = await postTwoDateSchedule(fleet, '2027-03-13', '07:30');

  assert.deepEqual(await listScheduleValues(fleet, body, 'firstStopAt'), [
    '2027-03-13T12:30:00.000Z',
    '2027-03-14T11:30:00.000Z',
  ]);
});

test('07:30 stays 07:30 when DST ends', async () => {
  const fleet = await createFleet(server);

  const { body } = await postTwoDateSchedule(fleet, '2027-11-06', '07:30');

  assert.deepEqual(await listScheduleValues(fleet, body, 'firstStopAt'), [
    '2027-11-06T11:30:00.000Z',
    '2027-11-07T12:30:00.000Z',
  ]);
});

test('a time that DST skips is a conflict on that date', async () => {
  const fleet = await createFleet(server);

  const { body } = await postTwoDateSchedule(fleet, '2027-03-13', '02:30');

  assert.deepEqual(body.details.conflicts, [
    { date: '2027-03-14', message: 'The clocks change on this date and skip 02:30.' },
  ]);
});

test('a time that DST repeats is its first occurrence', async () => {
  const fleet = await createFleet(server);

  const { body } = await postTwoDateSchedule(fleet, '2027-11-07', '01:30');

  const [firstStopAt] = await listScheduleValues(fleet, body, 'firstStopAt');
  assert.equal(firstStopAt, '2027-11-07T05:30:00.000Z');
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  getEarlyEndRange,
  getExtensionRange,
  getScheduleState,
  listScheduleCalendar,
} from './scheduleCalendar.js';

const SCHEDULE = {
  startDate: '2027-01-18',
  endDate: '2027-03-19',
  weekdays: [1, 2, 3, 4, 5],
  excludedDates: [],
  stops: [{ localTime: '08:00' }],
};

function listExceptions(entries) {
  return entries.map(({ date, exception }) => [date, exception]);
}

for (const [today, expectedState] of [
  ['2027-01-17', 'upcoming'],
  ['2027-03-04', 'active'],
  ['2027-03-05', 'ending'],
  ['2027-03-19', 'ending'],
  ['2027-03-20', 'ended'],
]) {
  test(`a schedule from 2027-01-18 to 2027-03-19 is ${expectedState} on ${today}`, () => {
    assert.equal(getScheduleState(SCHEDULE, today), expectedState);
  });
}

test('a running schedule extends from after its end to 366 days from today', () => {
  const range = getExtensionRange(SCHEDULE, '2027-02-01');

  assert.deepEqual(range, { minDate: '2027-03-20', maxDate: '2028-02-02' });
});

test('an ended schedule extends from today', () => {
  assert.equal(getExtensionRange(SCHEDULE, '2027-09-01').minDate, '2027-09-01');
});

test('a schedule of the maximum length has no extension range', () => {
  assert.equal(getExtensionRange({ ...SCHEDULE, endDate: '2028-01-19' }, '2027-01-01'), null);
});

test('an upcoming schedule ends no earlier than its start date', () => {
  const range = getEarlyEndRange(SCHEDULE, '2027-01-01');

  assert.deepEqual(range, { minDate: '2027-01-18', maxDate: '2027-03-18' });
});

test('a schedule on its last date has no early end range', () => {
  assert.equal(getEarlyEndRange(SCHEDULE, '2027-03-19'), null);
});

test('the calendar lists skipped dates between the manifests', () => {
  const schedule = { ...SCHEDULE, excludedDates: ['2027-01-18'] };
  const manifest = { date: '2027-01-19', scheduleDate: '2027-01-19', status: 'scheduled' };

  const entries = listScheduleCalendar(schedule, [manifest], [{ date: '2027-01-20' }]);

  assert.deepEqual(listExceptions(entries), [
    ['2027-01-18', 'excluded'],
    ['2027-01-19', null],
    ['2027-01-20', 'closed'],
  ]);
});

test('a manifest that a closure cancelled is listed once', () => {
  const date = '2027-01-19';
  const manifest = { date, scheduleDate: date, status: 'cancelled', closureId: 'closure' };

  const entries = listScheduleCalendar(SCHEDULE, [manifest], [{ date }]);

  assert.deepEqual(listExceptions(entries), [[date, 'closed']]);
});

test('a closure on a weekday without service is not listed', () => {
  assert.deepEqual(listScheduleCalendar(SCHEDULE, [], [{ date: '2027-01-23' }]), []);
});

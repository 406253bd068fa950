import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  createGroupManifest,
  createInstant,
  createManifest,
  createPickup,
  createRider,
} from '../../test/builders.js';
import { createStartedManifest, createStopEvent } from '../../test/tripEvents.js';
import {
  calculateApproachMinutes,
  calculateDelayLevel,
  isStopPastDue,
  isWithinApproachWindow,
  listNextPendingStops,
  listOverdueCheckOuts,
} from './timedAlertRules.js';

const STOP = createPickup('Maya', '08:00');
const CHECK_IN = createStopEvent('check_in', 'Maya pickup');

describe('listNextPendingStops', () => {
  const listStopIds = (events) =>
    listNextPendingStops(createStartedManifest(events)).map(({ stop }) => stop.id);

  it("lists each rider's pickup after Start", () => {
    assert.deepEqual(listStopIds([]), ['Maya pickup', 'Jonah pickup']);
  });

  it('lists the dropoff of a rider on board', () => {
    assert.deepEqual(listStopIds([CHECK_IN]), ['Jonah pickup', 'Maya dropoff']);
  });

  for (const kind of ['arrive', 'cancel_stop']) {
    it(`lists no stop of a rider after ${kind}`, () => {
      assert.deepEqual(listStopIds([createStopEvent(kind, 'Maya pickup')]), ['Jonah pickup']);
    });
  }

  it("lists a group's next stop with its rider list", () => {
    const riders = [createRider('Maya'), createRider('Jonah')];
    const manifest = createGroupManifest({ riders });

    assert.deepEqual(listNextPendingStops(manifest), [{ stop: manifest.stops[0], riders }]);
  });
});

describe('calculateApproachMinutes', () => {
  it('adds 30 seconds per earlier place', () => {
    assert.equal(calculateApproachMinutes({ etaSeconds: 180, earlierPlaceCount: 3 }), 4.5);
  });
});

describe('isWithinApproachWindow for a stop at 08:00', () => {
  for (const [localTime, expected] of Object.entries({
    '07:39': false,
    '07:40': true,
    '08:45': true,
  })) {
    it(`is ${expected} at ${localTime}`, () => {
      assert.equal(isWithinApproachWindow(STOP, createInstant(localTime)), expected);
    });
  }
});

describe('isStopPastDue for a stop at 08:00', () => {
  const expectedByTime = { '08:09': false, '08:10': true, '10:00': true, '10:01': false };
  for (const [localTime, expected] of Object.entries(expectedByTime)) {
    it(`is ${expected} at ${localTime}`, () => {
      assert.equal(isStopPastDue(STOP, createInstant(localTime)), expected);
    });
  }
});

describe('calculateDelayLevel', () => {
  it('rises at 10 minutes and then every 15 minutes', () => {
    assert.deepEqual([-30, 9.9, 10, 24.9, 25, 40].map(calculateDelayLevel), [0, 0, 1, 1, 2, 3]);
  });
});

describe('listOverdueCheckOuts', () => {
  it('lists only the riders on board 30 minutes after their dropoff time', () => {
    const checkOuts = listOverdueCheckOuts(
      createStartedManifest([CHECK_IN]),
      createInstant('09:00'),
    );

    assert.deepEqual(
      checkOuts.map(({ pickup }) => pickup.riderId),
      ['Maya'],
    );
  });

  it('lists nobody after 29 minutes', () => {
    assert.deepEqual(
      listOverdueCheckOuts(createStartedManifest([CHECK_IN]), createInstant('08:59')),
      [],
    );
  });

  it('counts from the last stop for a rider without a dropoff', () => {
    const lastStopAt = createInstant('08:20');
    const stops = [STOP, createPickup('Jonah', '08:20')];
    const manifest = createStartedManifest([CHECK_IN], createManifest({ stops, lastStopAt }));

    const [checkOut] = listOverdueCheckOuts(manifest, createInstant('08:50'));

    assert.equal(checkOut.dueAt, lastStopAt);
  });
});

import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  addMilliseconds,
  findNextStopGroup,
  formatLeg,
  listConfirmationReasons,
  listDriverStopEvents,
  listManifestUndoTargets,
  listRejectedRides,
  listRideRestorationEvents,
  listStopGroups,
  selectDuePositions,
  suggestGroupStatus,
} from '../../index.js';
import {
  createDropoff,
  createGroupManifest,
  createInstant,
  createManifest,
  createPickup,
  createPlace,
  createRideStops,
  listIds,
} from '../../test/builders.js';
import {
  applyEvents,
  createEvent,
  createGroupStatusEvent,
  createStartedManifest,
  createStopEvent,
  createUndoEvent,
  listStopStates,
} from '../../test/tripEvents.js';

const GUARDIAN_CANCELLATION = createStopEvent('cancel_stop', 'Maya pickup', { byRole: 'guardian' });

describe('findNextStopGroup', () => {
  const stops = [
    createPickup('Maya', '07:50', { place: createPlace(1) }),
    createPickup('Jonah', '08:05', { place: createPlace(2) }),
    createDropoff('Maya', '08:30', { place: createPlace(3) }),
  ];

  function findNextGroupId(events) {
    const manifest = createStartedManifest(events, createManifest({ stops }));
    return findNextStopGroup(listStopGroups(manifest)).id;
  }

  test('prefers the stop at which the vehicle waits', () => {
    assert.equal(findNextGroupId([createStopEvent('arrive', 'Jonah pickup')]), 'Jonah pickup');
  });

  test('returns to a skipped stop', () => {
    assert.equal(findNextGroupId([createStopEvent('check_in', 'Jonah pickup')]), 'Maya pickup');
  });

  test('ends with a rider on board who has no dropoff', () => {
    const events = [
      createStopEvent('check_in', 'Jonah pickup'),
      createStopEvent('no_show', 'Maya pickup'),
    ];

    assert.equal(findNextGroupId(events), 'Jonah pickup');
  });
});

test('listDriverStopEvents offers no check-in on a cancelled manifest', () => {
  const manifest = createStartedManifest([createEvent('cancel_manifest')]);

  assert.deepEqual(listDriverStopEvents(manifest, manifest.stops), []);
});

describe('suggestGroupStatus', () => {
  const plannedStatuses = ['arrived_pickup', 'in_transit', 'arrived_dropoff', 'completed'];

  plannedStatuses.forEach((expectedStatus, index) => {
    test(`suggests ${expectedStatus} as step ${index + 1}`, () => {
      const events = plannedStatuses
        .slice(0, index)
        .map((status) => createGroupStatusEvent(status));

      const manifest = createStartedManifest(events, createGroupManifest());

      assert.equal(suggestGroupStatus(manifest), expectedStatus);
    });
  });
});

describe('listManifestUndoTargets', () => {
  test('lists every event of the latest tap', () => {
    const checkIns = ['Maya pickup', 'Jonah pickup'].map((id) => createStopEvent('check_in', id));

    const targets = listManifestUndoTargets(createStartedManifest(checkIns));

    assert.deepEqual(listIds(targets), listIds(checkIns));
  });

  test("leaves out a guardian's cancellation", () => {
    assert.deepEqual(listManifestUndoTargets(createStartedManifest([GUARDIAN_CANCELLATION])), []);
  });
});

describe('listConfirmationReasons', () => {
  function listReasons(manifest, event) {
    return listConfirmationReasons(manifest, [event], applyEvents(manifest, [event]));
  }

  for (const [localTime, expectedReasons] of [
    ['06:49', ['early_start']],
    ['06:50', []],
  ]) {
    test(`lists [${expectedReasons}] for a Start at ${localTime} before a stop at 07:50`, () => {
      const event = createEvent('start_manifest', { localTime });

      assert.deepEqual(listReasons(createManifest(), event), expectedReasons);
    });
  }

  for (const [localTime, expectedReasons] of [
    ['07:49', ['early_no_show']],
    ['07:50', []],
  ]) {
    test(`lists [${expectedReasons}] for a no-show at ${localTime} of a stop at 07:50`, () => {
      const event = createStopEvent('no_show', 'Maya pickup', { localTime });

      assert.deepEqual(listReasons(createStartedManifest(), event), expectedReasons);
    });
  }

  test("lists ride_restoration for the undo of a guardian's cancellation", () => {
    const manifest = createStartedManifest([GUARDIAN_CANCELLATION]);

    const reasons = listReasons(manifest, createUndoEvent(GUARDIAN_CANCELLATION));

    assert.deepEqual(reasons, ['ride_restoration']);
  });
});

test('restoration events reopen a manifest that the cancellation completed hours earlier', () => {
  const stops = createRideStops('Maya', '11:00', '11:30');
  const manifest = createStartedManifest([GUARDIAN_CANCELLATION], createManifest({ stops }));
  const [ride] = listRejectedRides(manifest, [
    createStopEvent('check_in', 'Maya pickup', { localTime: '11:00', code: 'ride_cancelled' }),
    createStopEvent('check_out', 'Maya dropoff', { localTime: '11:30', code: 'ride_cancelled' }),
  ]);

  const restoredManifest = applyEvents(manifest, listRideRestorationEvents(manifest, ride));

  assert.deepEqual(listStopStates(restoredManifest, 'Maya'), ['done', 'done']);
});

describe('formatLeg', () => {
  for (const [to, expectedText] of [
    [{ lat: 42.01, lng: -71.001 }, '1.1 km north'],
    [{ lat: 41.99, lng: -71.013 }, '1.5 km southwest'],
    [{ lat: 42.0001, lng: -71 }, 'Nearby'],
  ]) {
    test(`formats "${expectedText}"`, () => {
      assert.equal(formatLeg({ lat: 42, lng: -71 }, to, 'km'), expectedText);
    });
  }
});

describe('selectDuePositions', () => {
  const lastPosition = { ...createPlace(0), at: createInstant('08:00') };

  for (const [seconds, meters, expectedCount] of [
    [9, 49, 0],
    [10, 0, 1],
    [2, 51, 1],
    [-3600, 0, 1],
  ]) {
    test(`selects ${expectedCount} after ${seconds} s and ${meters} m`, () => {
      const at = addMilliseconds(lastPosition.at, seconds * 1000);

      const positions = selectDuePositions([{ ...createPlace(meters / 1000), at }], lastPosition);

      assert.equal(positions.length, expectedCount);
    });
  }
});

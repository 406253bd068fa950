import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createGroupManifest, createInstant } from '../../test/builders.js';
import {
  createEvent,
  createGroupStatusEvent,
  createStartedManifest,
  createStopEvent,
} from '../../test/tripEvents.js';
import { findNextTripStop, listRiderTrips } from './riderTrips.js';
import { estimateArrival, getTripPhase, isTrackableTrip } from './tripProgress.js';

const CHECK_IN = createStopEvent('check_in', 'Maya pickup');
const GUARDIAN_CANCELLATION = createStopEvent('cancel_stop', 'Maya pickup', { byRole: 'guardian' });

function createGroupTrip(groupStatuses) {
  const events = groupStatuses.map((groupStatus) => createGroupStatusEvent(groupStatus));
  return listRiderTrips(createStartedManifest(events, createGroupManifest()), 'Maya')[0];
}

describe('getTripPhase', () => {
  for (const [expectedPhase, cause, events] of [
    ['on_the_way', 'Start', []],
    ['at_pickup', 'an arrival at the pickup', [createStopEvent('arrive', 'Maya pickup')]],
    ['on_board', 'a check-in', [CHECK_IN]],
    [
      'on_board',
      'a cancellation with the rider on board',
      [CHECK_IN, createEvent('cancel_manifest')],
    ],
    [
      'at_dropoff',
      'an arrival at the dropoff',
      [CHECK_IN, createStopEvent('arrive', 'Maya dropoff')],
    ],
    ['dropped_off', 'a check-out', [CHECK_IN, createStopEvent('check_out', 'Maya dropoff')]],
    ['no_show', 'a no-show', [createStopEvent('no_show', 'Maya pickup')]],
    ['not_riding', "a guardian's cancellation", [GUARDIAN_CANCELLATION]],
    ['cancelled', "the driver's cancellation", [createStopEvent('cancel_stop', 'Maya pickup')]],
  ]) {
    it(`returns ${expectedPhase} after ${cause}`, () => {
      const [trip] = listRiderTrips(createStartedManifest(events), 'Maya');

      assert.equal(getTripPhase(trip), expectedPhase);
    });
  }

  for (const [expectedPhase, groupStatuses] of [
    ['on_the_way', ['in_transit']],
    ['at_pickup', ['arrived_pickup', 'delayed']],
    ['on_board', ['arrived_pickup', 'in_transit']],
    ['at_dropoff', ['arrived_dropoff']],
    ['dropped_off', ['completed']],
    ['cancelled', ['cancelled']],
  ]) {
    it(`returns ${expectedPhase} for a group after ${groupStatuses.join(' and ')}`, () => {
      assert.equal(getTripPhase(createGroupTrip(groupStatuses)), expectedPhase);
    });
  }
});

describe("a group's next stop", () => {
  it('is not a pickup whose status the driver skipped', () => {
    assert.equal(findNextTripStop(createGroupTrip(['arrived_dropoff'])).type, 'dropoff');
  });
});

describe('isTrackableTrip', () => {
  it('is false once location sharing has timed out', () => {
    assert.equal(isTrackableTrip({ status: 'in_progress', isOverdue: true }), false);
  });
});

describe('estimateArrival', () => {
  const stop = { id: 'pickup', state: 'pending' };
  const createPosition = (etaSeconds, stopId = stop.id) => ({
    at: createInstant('07:40'),
    etas: [{ stopId, etaSeconds, earlierPlaceCount: 2 }],
  });

  it("counts from the position's time", () => {
    assert.deepEqual(estimateArrival(stop, createPosition(300), createInstant('07:41')), {
      arrivalAt: createInstant('07:45'),
      remainingMinutes: 4,
      earlierPlaceCount: 2,
    });
  });

  it('reports at least 1 minute until the driver records the arrival', () => {
    const estimate = estimateArrival(stop, createPosition(5), createInstant('07:41'));

    assert.equal(estimate.remainingMinutes, 1);
  });

  it('returns null for a position older than 60 s', () => {
    assert.equal(estimateArrival(stop, createPosition(300), createInstant('07:42')), null);
  });

  it("returns null when the position has only a sibling's ETA", () => {
    const position = createPosition(300, 'sibling pickup');

    assert.equal(estimateArrival(stop, position, createInstant('07:40')), null);
  });
});

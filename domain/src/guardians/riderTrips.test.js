import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  createGroupManifest,
  createInstant,
  createManifest,
  createRideStops,
} from '../../test/builders.js';
import {
  createGroupStatusEvent,
  createStartedManifest,
  createStopEvent,
} from '../../test/tripEvents.js';
import { findNextTripStop, isCancelledTrip, isFinishedTrip, listRiderTrips } from './riderTrips.js';

function createTripAfterEvent(kind) {
  return listRiderTrips(createStartedManifest([createStopEvent(kind, 'Maya pickup')]), 'Maya')[0];
}

describe('listRiderTrips', () => {
  it("contains nothing about another rider, the manifest's name included", () => {
    const trips = listRiderTrips(createManifest({ name: 'Jonah to dialysis' }), 'Maya');

    assert.equal(trips.length, 1);
    assert.doesNotMatch(JSON.stringify(trips), /Jonah/);
  });

  it('lists a round trip as two trips', () => {
    const stops = [
      ...createRideStops('Maya', '08:00', '08:30'),
      ...createRideStops('Maya', '12:00', '12:30'),
    ];

    const trips = listRiderTrips(createManifest({ stops }), 'Maya');

    assert.deepEqual(
      trips.map((trip) => trip.pickupAt),
      [createInstant('08:00'), createInstant('12:00')],
    );
  });

  it('lists a group manifest as one trip with all its stops', () => {
    const manifest = createGroupManifest();

    const trips = listRiderTrips(manifest, 'Maya');

    assert.deepEqual(
      trips.map((trip) => trip.stops),
      [manifest.stops],
    );
  });
});

describe('isFinishedTrip', () => {
  it('is false while the rider is on board', () => {
    assert.equal(isFinishedTrip(createTripAfterEvent('check_in')), false);
  });

  it('is true after a no-show while the manifest continues', () => {
    assert.equal(isFinishedTrip(createTripAfterEvent('no_show')), true);
  });

  it('is true for a completed group with unserved stops', () => {
    const manifest = createStartedManifest(
      [createGroupStatusEvent('completed')],
      createGroupManifest(),
    );

    assert.equal(isFinishedTrip(listRiderTrips(manifest, 'Maya')[0]), true);
  });
});

describe('isCancelledTrip', () => {
  it('is true after a cancellation', () => {
    assert.equal(isCancelledTrip(createTripAfterEvent('cancel_stop')), true);
  });

  it('is false after a no-show', () => {
    assert.equal(isCancelledTrip(createTripAfterEvent('no_show')), false);
  });
});

describe('findNextTripStop', () => {
  it('returns the dropoff once the rider is on board', () => {
    assert.equal(findNextTripStop(createTripAfterEvent('check_in')).id, 'Maya dropoff');
  });
});

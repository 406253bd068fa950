import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createGroupManifest, createManifest } from '../../test/builders.js';
import { applyEvents, createEvent, createStopEvent, START_EVENT } from '../../test/tripEvents.js';
import { canCancelTrip, findUndoableCancellation } from './rideChanges.js';
import { listRiderTrips } from './riderTrips.js';

function createTrip(events, manifest = createManifest()) {
  return listRiderTrips(applyEvents(manifest, events), 'Maya')[0];
}

function createCancellation(byRole) {
  return createStopEvent('cancel_stop', 'Maya pickup', { byRole });
}

describe('canCancelTrip', () => {
  it('is true after Start while the pickup is pending', () => {
    assert.equal(canCancelTrip(createTrip([START_EVENT])), true);
  });

  it('is false once the vehicle has arrived', () => {
    const trip = createTrip([START_EVENT, createStopEvent('arrive', 'Maya pickup')]);

    assert.equal(canCancelTrip(trip), false);
  });

  it('is false for a group trip', () => {
    assert.equal(canCancelTrip(createTrip([], createGroupManifest())), false);
  });
});

describe('findUndoableCancellation', () => {
  const cancellation = createCancellation('guardian');

  it("returns a guardian's cancellation to the rider before Start", () => {
    assert.equal(findUndoableCancellation(createTrip([cancellation]), 'rider').id, cancellation.id);
  });

  it('returns null to a guardian after Start', () => {
    assert.equal(
      findUndoableCancellation(createTrip([cancellation, START_EVENT]), 'guardian'),
      null,
    );
  });

  it('returns the cancellation to dispatch after Start', () => {
    const trip = createTrip([cancellation, START_EVENT]);

    assert.equal(findUndoableCancellation(trip, 'dispatcher').id, cancellation.id);
  });

  it("returns null to a guardian for dispatch's cancellation", () => {
    const trip = createTrip([createCancellation('dispatcher')]);

    assert.equal(findUndoableCancellation(trip, 'guardian'), null);
  });

  it('returns null once the whole manifest is cancelled', () => {
    const trip = createTrip([cancellation, createEvent('cancel_manifest')]);

    assert.equal(findUndoableCancellation(trip, 'dispatcher'), null);
  });
});

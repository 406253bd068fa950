import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import * as fc from 'fast-check';
import {
  createGroupManifest,
  createManifest,
  createRideStops,
  createVehicle,
  listIds,
} from '../../test/builders.js';
import { assertProperty } from '../../test/properties.js';
import {
  applyEvents,
  createEvent,
  createGroupStatusEvent,
  createStartedManifest,
  createStopEvent,
  createUndoEvent,
  listStopStates,
  START_EVENT,
} from '../../test/tripEvents.js';
import { applyTripEvent } from './applyTripEvent.js';
import { STOP_EVENT_KINDS } from './tripEventSchemas.js';

const ARRIVAL = createStopEvent('arrive', 'Maya pickup');
const CHECK_IN = createStopEvent('check_in', 'Maya pickup');
const CHECK_OUT = createStopEvent('check_out', 'Maya dropoff', { localTime: '08:30' });
const GUARDIAN_CANCELLATION = createStopEvent('cancel_stop', 'Maya pickup', {
  byRole: 'guardian',
  localTime: '07:00',
});
const DISPATCH_CANCELLATION = { ...GUARDIAN_CANCELLATION, byRole: 'dispatcher' };
const SINGLE_RIDE_MANIFEST = createManifest({ stops: createRideStops('Maya', '07:50', '08:30') });

describe('undo of a stop event', () => {
  it('restores every stop, after any sequence of events', () => {
    const stepArbitrary = fc.tuple(
      fc.constantFrom(...STOP_EVENT_KINDS),
      fc.constantFrom(...listIds(createManifest().stops)),
    );
    assertProperty([fc.array(stepArbitrary, { minLength: 30 })], (steps) => {
      let manifest = createStartedManifest();
      for (const [kind, stopId] of steps) {
        const event = createStopEvent(kind, stopId);
        const nextManifest = applyTripEvent(manifest, event).manifest;
        if (nextManifest === manifest) continue;

        const outcome = applyTripEvent(nextManifest, createUndoEvent(event));

        assert.deepEqual(outcome.manifest.stops, manifest.stops);
        manifest = nextManifest;
      }
    });
  });

  it('returns the undone event', () => {
    const outcome = applyTripEvent(createStartedManifest([CHECK_IN]), createUndoEvent(CHECK_IN));

    assert.deepEqual(outcome.undoneEvent, CHECK_IN);
  });

  it("applies after another rider's later event", () => {
    const manifest = createStartedManifest([
      ARRIVAL,
      CHECK_IN,
      createStopEvent('arrive', 'Jonah pickup'),
    ]);

    const outcome = applyTripEvent(manifest, createUndoEvent(CHECK_IN));

    assert.deepEqual(listStopStates(outcome.manifest, 'Maya'), ['arrived', 'pending']);
  });

  it('applies to the previous event once the latest is undone', () => {
    const manifest = createStartedManifest([ARRIVAL, CHECK_IN, createUndoEvent(CHECK_IN)]);

    const outcome = applyTripEvent(manifest, createUndoEvent(ARRIVAL));

    assert.deepEqual(listStopStates(outcome.manifest, 'Maya'), ['pending', 'pending']);
  });

  it('is rejected after a later event on the paired dropoff', () => {
    const manifest = createStartedManifest([CHECK_IN, createStopEvent('arrive', 'Maya dropoff')]);

    assert.equal(applyTripEvent(manifest, createUndoEvent(CHECK_IN)).code, 'not_undoable');
  });

  it('is rejected without a targetEventId', () => {
    const event = createEvent('undo_event', { targetEventId: null });

    assert.equal(applyTripEvent(createStartedManifest([CHECK_IN]), event).code, 'not_undoable');
  });

  it('is rejected when the restored rider exceeds capacity', () => {
    const vehicle = createVehicle('Car', { capacity: 1 });
    const manifest = { ...applyEvents(createManifest(), [DISPATCH_CANCELLATION]), vehicle };

    const outcome = applyTripEvent(manifest, createUndoEvent(DISPATCH_CANCELLATION));

    assert.equal(outcome.message, 'Exceeds capacity 1');
  });
});

describe('undo on a completed manifest', () => {
  const completedManifest = createStartedManifest([CHECK_IN, CHECK_OUT], SINGLE_RIDE_MANIFEST);

  it('reopens it 60 minutes after completion', () => {
    const { manifest } = applyTripEvent(
      completedManifest,
      createUndoEvent(CHECK_OUT, { localTime: '09:30' }),
    );

    assert.deepEqual([manifest.status, manifest.endedAt], ['in_progress', null]);
  });

  it('is rejected 61 minutes after completion', () => {
    const outcome = applyTripEvent(
      completedManifest,
      createUndoEvent(CHECK_OUT, { localTime: '09:31' }),
    );

    assert.equal(outcome.message, 'This trip was completed more than an hour ago.');
  });
});

describe('undo by a guardian', () => {
  const guardianUndo = createUndoEvent(GUARDIAN_CANCELLATION, { byRole: 'guardian' });

  it("restores a guardian's cancellation before Start", () => {
    const outcome = applyTripEvent(
      applyEvents(createManifest(), [GUARDIAN_CANCELLATION]),
      guardianUndo,
    );

    assert.deepEqual(listStopStates(outcome.manifest, 'Maya'), ['pending', 'pending']);
  });

  it('is rejected after Start', () => {
    const manifest = applyEvents(createManifest(), [GUARDIAN_CANCELLATION, START_EVENT]);

    assert.equal(applyTripEvent(manifest, guardianUndo).message, 'This trip has already started.');
  });

  it("is rejected for dispatch's cancellation", () => {
    const manifest = applyEvents(createManifest(), [DISPATCH_CANCELLATION]);

    assert.match(
      applyTripEvent(manifest, guardianUndo).message,
      /^Your provider cancelled this ride/,
    );
  });
});

describe('undo of Start', () => {
  const startUndo = createUndoEvent(START_EVENT);

  it('returns the manifest to scheduled', () => {
    const { manifest } = applyTripEvent(createStartedManifest(), startUndo);

    assert.deepEqual([manifest.status, manifest.startedAt], ['scheduled', null]);
  });

  it('is rejected after a stop event', () => {
    assert.equal(applyTripEvent(createStartedManifest([ARRIVAL]), startUndo).code, 'not_undoable');
  });

  it('is rejected after a group status', () => {
    const manifest = createStartedManifest(
      [createGroupStatusEvent('in_transit')],
      createGroupManifest(),
    );

    assert.equal(applyTripEvent(manifest, startUndo).code, 'not_undoable');
  });

  it('is rejected after the manifest is cancelled', () => {
    const manifest = createStartedManifest([createEvent('cancel_manifest')]);

    assert.equal(applyTripEvent(manifest, startUndo).code, 'not_undoable');
  });

  describe('when every ride was cancelled, so that Start completed the manifest', () => {
    const completedManifest = applyEvents(SINGLE_RIDE_MANIFEST, [
      GUARDIAN_CANCELLATION,
      START_EVENT,
    ]);

    it('returns the manifest to scheduled', () => {
      const { manifest } = applyTripEvent(completedManifest, startUndo);

      assert.deepEqual([manifest.status, manifest.endedAt], ['scheduled', null]);
    });

    it('is rejected more than an hour later', () => {
      const outcome = applyTripEvent(
        completedManifest,
        createUndoEvent(START_EVENT, { localTime: '08:36' }),
      );

      assert.equal(outcome.code, 'not_undoable');
    });
  });
});

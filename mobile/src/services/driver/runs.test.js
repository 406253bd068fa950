import { createGroupManifest, createRideStops } from '@ridebell/domain/test/builders.js';
import {
  applyEvents,
  createGroupStatusEvent,
  createStartedManifest,
  createStopEvent,
  createUndoEvent,
  listStopStates,
} from '@ridebell/domain/test/tripEvents.js';
import { appendEvents, mergeEventResults, mergeFetchedManifest } from './runs';

const CHECK_IN = createStopEvent('check_in', 'Maya pickup');
const CANCELLATION = createStopEvent('cancel_stop', 'Jonah pickup', { byRole: 'admin' });

/** Returns the server's manifest after `events`. */
function createRevision(events) {
  return { ...createStartedManifest(events), driverId: 'Sam', revision: 1 + events.length };
}

function createRun(pendingEvents, manifest = createRevision([])) {
  return appendEvents(mergeFetchedManifest(undefined, manifest), pendingEvents);
}

function acknowledgeCheckIn(run) {
  const results = [{ id: CHECK_IN.id, status: 'applied' }];
  return mergeEventResults(run, { results, manifest: createRevision([CHECK_IN]) });
}

test('a refetch that is older than a response does not revert it', () => {
  const run = acknowledgeCheckIn(createRun([CHECK_IN]));

  const { manifest } = mergeFetchedManifest(run, createRevision([]));

  expect(listStopStates(manifest, 'Maya')).toEqual(['onboard', 'pending']);
});

test('a response that is older than a refetch does not hide it', () => {
  const run = mergeFetchedManifest(createRun([CHECK_IN]), createRevision([CHECK_IN, CANCELLATION]));

  const { manifest } = acknowledgeCheckIn(run);

  expect(listStopStates(manifest, 'Jonah')).toEqual(['cancelled', 'cancelled']);
});

test('pending events are not applied again to a refetch that includes them', () => {
  const stops = [
    ...createRideStops(null, '08:00', '09:00'),
    ...createRideStops(null, '12:00', '13:00'),
  ];
  const roundTrip = createStartedManifest([], createGroupManifest({ stops, revision: 1 }));
  const events = ['arrived_pickup', 'in_transit'].map((status) => createGroupStatusEvent(status));

  const { manifest } = mergeFetchedManifest(createRun(events, roundTrip), {
    ...applyEvents(roundTrip, events),
    revision: 2,
  });

  expect(listStopStates(manifest)).toEqual(['done', 'pending', 'pending', 'pending']);
});

test('an unchanged refetch returns the same run', () => {
  const run = createRun([]);

  expect(mergeFetchedManifest(run, createRevision([]))).toBe(run);
});

test('a transition that is already recorded is not queued again', () => {
  const run = createRun([CHECK_IN, { ...CHECK_IN, id: 'second tap' }]);

  expect(run.pendingEvents).toEqual([CHECK_IN]);
});

test('a rejected event that the driver had undone is not reported', () => {
  const events = [CHECK_IN, createUndoEvent(CHECK_IN)];
  const results = events.map(({ id }) => ({ id, status: 'rejected' }));

  const run = mergeEventResults(createRun(events), { results, manifest: createRevision([]) });

  expect(run.rejectedEvents).toEqual([]);
});

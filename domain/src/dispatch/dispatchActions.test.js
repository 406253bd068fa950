import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addMilliseconds,
  applyTripEvents,
  findStartAction,
  listStopActions,
  resolveReportedEvents,
} from '../../index.js';
import { createInstant, createManifest, DATE, ORGANIZATION } from '../../test/builders.js';

const NOW = createInstant('08:10');
const EVENT_AT = addMilliseconds(createInstant('07:52'), 40_000);
const START = { kind: 'start_manifest' };
const MAYA_CHECK_IN = { kind: 'check_in', stopId: 'Maya pickup' };
const MAYA_CHECK_OUT = { kind: 'check_out', stopId: 'Maya dropoff' };
const MAYA_CANCELLATION = { kind: 'cancel_stop', stopId: 'Maya pickup' };

function createManifestAfter(...events) {
  const timedEvents = events.map((event, index) => ({ ...event, id: `e${index}`, at: EVENT_AT }));
  return applyTripEvents(createManifest(), timedEvents, 'dispatcher').manifest;
}

function listActionKinds(manifest, stopIds, now = NOW) {
  const stops = manifest.stops.filter((stop) => stopIds.includes(stop.id));
  return listStopActions(manifest, stops, now).map((action) => action.kind);
}

function resolveCheckOut(localTime) {
  const manifest = createManifestAfter(START, MAYA_CHECK_IN);
  const context = { organization: ORGANIZATION, now: NOW };
  return resolveReportedEvents(manifest, [MAYA_CHECK_OUT], { date: DATE, localTime }, context);
}

test('before Start a pickup can only be cancelled', () => {
  assert.deepEqual(listActionKinds(createManifest(), ['Maya pickup']), ['cancel_stop']);
});

test('a ride that was cancelled before Start can be restored', () => {
  const manifest = createManifestAfter(MAYA_CANCELLATION);

  assert.deepEqual(listActionKinds(manifest, ['Maya pickup']), ['undo_event']);
});

test('a ride of a cancelled manifest cannot be restored', () => {
  const manifest = createManifestAfter(MAYA_CANCELLATION, { kind: 'cancel_manifest' });

  assert.deepEqual(listActionKinds(manifest, ['Maya pickup']), []);
});

test('a shared pickup offers no no-show or cancellation for everyone', () => {
  const kinds = listActionKinds(createManifestAfter(START), ['Maya pickup', 'Jonah pickup']);

  assert.deepEqual(kinds, ['arrive', 'check_in']);
});

test('a shared dropoff checks out only the riders on board', () => {
  const manifest = createManifestAfter(START, MAYA_CHECK_IN);

  const actions = listStopActions(manifest, manifest.stops.slice(2), NOW);

  assert.deepEqual(actions.find(({ kind }) => kind === 'check_out').events, [MAYA_CHECK_OUT]);
});

test('no undo is offered more than an hour after completion', () => {
  const jonahNoShow = { kind: 'no_show', stopId: 'Jonah pickup' };
  const manifest = createManifestAfter(START, MAYA_CANCELLATION, jonahNoShow);

  assert.deepEqual(listActionKinds(manifest, ['Jonah pickup'], createInstant('09:00')), []);
});

test('no Start is offered more than 12 hours before the first stop', () => {
  assert.equal(findStartAction(createManifest(), createInstant('19:00', '2027-01-11')), null);
});

test('a Start that no event has followed can be undone', () => {
  const { events } = findStartAction(createManifestAfter(START), NOW);

  assert.deepEqual(events, [{ kind: 'undo_event', targetEventId: 'e0' }]);
});

test("a reported time is read in the organization's zone", () => {
  assert.equal(resolveCheckOut('08:05').events[0].at, '2027-01-12T13:05:00.000Z');
});

test('a reported time in the future is refused', () => {
  assert.equal(resolveCheckOut('08:11').errorMessage, '08:11 is in the future.');
});

test('a reported check-out before its check-in is refused', () => {
  assert.match(resolveCheckOut('07:51').errorMessage, /previous step, Check-in at 07:52/);
});

test('a check-out reported for the minute of its check-in does not precede it', () => {
  assert.equal(resolveCheckOut('07:52').events[0].at, EVENT_AT);
});

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createInstant } from '../../test/builders.js';
import { addMilliseconds } from '../common/index.js';
import {
  getSharingDeadline,
  isLivePosition,
  isPlausiblePosition,
  isSharingOverdue,
} from './positionRules.js';

const NOW = createInstant('08:00');
const POSITION = { lat: 42, lng: -71, at: NOW };

describe('isPlausiblePosition', () => {
  const cases = [
    ['a point on the equator', { lat: 0 }, true],
    ['a time 5 minutes in the future', { at: createInstant('08:05') }, true],
    ['a time 6 minutes in the future', { at: createInstant('08:06') }, false],
    ['the point 0, 0', { lat: 0, lng: 0 }, false],
    ['latitude 91', { lat: 91 }, false],
    ['longitude -181', { lng: -181 }, false],
  ];
  for (const [description, overrides, expected] of cases) {
    it(`is ${expected} for ${description}`, () => {
      assert.equal(isPlausiblePosition({ ...POSITION, ...overrides }, NOW), expected);
    });
  }
});

describe('isLivePosition', () => {
  it('is true at an age of 60 seconds', () => {
    assert.equal(isLivePosition(POSITION, addMilliseconds(NOW, 60_000)), true);
  });

  it('is false at an age of 61 seconds', () => {
    assert.equal(isLivePosition(POSITION, addMilliseconds(NOW, 61_000)), false);
  });

  it('is false without a position', () => {
    assert.equal(isLivePosition(null, NOW), false);
  });
});

describe('sharing deadline', () => {
  it('is 4 hours after the last stop when the last event is earlier', () => {
    const manifest = { lastStopAt: NOW, lastEventAt: createInstant('07:30') };

    assert.equal(getSharingDeadline(manifest), createInstant('12:00'));
  });

  it('is 4 hours after the last event when that is later', () => {
    const manifest = { lastStopAt: NOW, lastEventAt: createInstant('09:30') };

    assert.equal(getSharingDeadline(manifest), createInstant('13:30'));
  });

  it('makes a manifest without events overdue once it passes', () => {
    assert.equal(
      isSharingOverdue({ lastStopAt: NOW, lastEventAt: null }, createInstant('12:01')),
      true,
    );
  });
});

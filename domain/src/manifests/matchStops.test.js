import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createPickup } from '../../test/builders.js';
import { matchStops } from './matchStops.js';

const OUTBOUND_STOP = createPickup('Maya', '08:00', { id: 'outbound' });
const RETURN_STOP = createPickup('Maya', '12:00', { id: 'return' });
const NEW_STOP = createPickup('Maya', '07:00', { id: 'new' });

describe('matchStops', () => {
  it('matches by id before it matches by order', () => {
    assert.deepEqual(matchStops([OUTBOUND_STOP, RETURN_STOP], [NEW_STOP, OUTBOUND_STOP]), [
      RETURN_STOP,
      OUTBOUND_STOP,
    ]);
  });

  it('matches a rider who was removed and added again', () => {
    assert.deepEqual(matchStops([OUTBOUND_STOP], [NEW_STOP]), [OUTBOUND_STOP]);
  });

  it('does not match an id that now has another rider', () => {
    assert.deepEqual(matchStops([OUTBOUND_STOP], [{ ...OUTBOUND_STOP, riderId: 'Jonah' }]), [
      undefined,
    ]);
  });

  it('matches a previous stop at most once', () => {
    assert.deepEqual(matchStops([OUTBOUND_STOP], [OUTBOUND_STOP, OUTBOUND_STOP]), [
      OUTBOUND_STOP,
      undefined,
    ]);
  });
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { getErrorMessage } from '../../test/schemas.js';
import { alertSettingsUpdateSchema, announcementSchema } from './notificationSchemas.js';

describe('alertSettingsUpdateSchema', () => {
  for (const kind of [
    'no_show',
    'cancel_stop',
    'undo_event',
    'cancel_manifest',
    'trip_changed',
    'announcement',
  ]) {
    it(`rejects muting ${kind} for a rider`, () => {
      const riders = { [randomUUID()]: { mutedKinds: [kind], pushesAtDefaultDropoff: false } };

      assert.equal(
        getErrorMessage(alertSettingsUpdateSchema, { riders }),
        "This kind of alert can't be muted",
      );
    });
  }

  it('accepts muting a stop event for dispatch', () => {
    const update = { dispatchMutedKinds: ['no_show'] };

    assert.deepEqual(alertSettingsUpdateSchema.parse(update), update);
  });

  it('rejects an approach threshold of 7 minutes', () => {
    const message = getErrorMessage(alertSettingsUpdateSchema, { approachThresholdMinutes: 7 });

    assert.equal(message, 'Choose 2, 5 or 10 minutes');
  });
});

describe('announcementSchema', () => {
  it('rejects a message of 281 characters', () => {
    const message = getErrorMessage(announcementSchema, { message: 'a'.repeat(281) });

    assert.equal(message, 'Message can have at most 280 characters');
  });
});

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  DEFAULT_ALERT_SETTINGS,
  getRiderAlertSettings,
  mergeAlertSettings,
} from './alertSettings.js';

describe('getRiderAlertSettings', () => {
  it('mutes Start and the default dropoff for a rider without settings', () => {
    assert.deepEqual(getRiderAlertSettings(DEFAULT_ALERT_SETTINGS, 'Maya'), {
      mutedKinds: ['start_manifest'],
      pushesAtDefaultDropoff: false,
    });
  });
});

describe('mergeAlertSettings', () => {
  it('keeps the settings that an update does not name', () => {
    const settings = { approachThresholdMinutes: 10, riders: { Maya: { mutedKinds: ['arrive'] } } };

    const mergedSettings = mergeAlertSettings(settings, { riders: { Jonah: { mutedKinds: [] } } });

    assert.deepEqual(mergedSettings, {
      approachThresholdMinutes: 10,
      riders: { Maya: { mutedKinds: ['arrive'] }, Jonah: { mutedKinds: [] } },
    });
  });
});

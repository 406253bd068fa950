import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { runExpo } from './runExpo.js';

async function introspectConfig({ androidKey, iosKey }) {
  const stdout = await runExpo(['config', '--type', 'introspect', '--json'], {
    GOOGLE_MAPS_ANDROID_API_KEY: androidKey,
    GOOGLE_MAPS_IOS_API_KEY: iosKey,
  });
  const config = JSON.parse(stdout);
  const { ios, android } = config._internal.modResults;
  return { ios, androidManifest: android.manifest.manifest, extra: config.extra };
}

const { ios, androidManifest, extra } = await introspectConfig({
  androidKey: 'android-key',
  iosKey: 'ios-key',
});

describe('the iOS project', () => {
  test('declares the location background mode', () => {
    assert.ok(ios.infoPlist.UIBackgroundModes.includes('location'));
  });

  test('explains why it uses the location', () => {
    assert.match(ios.infoPlist.NSLocationWhenInUseUsageDescription, /while you drive a trip/);
  });

  test('does not ask for "Always" location access', () => {
    assert.equal(ios.infoPlist.NSLocationAlwaysAndWhenInUseUsageDescription, undefined);
  });

  test('has the push entitlement', () => {
    assert.ok(ios.entitlements['aps-environment']);
  });

  test('registers the ridebell URL scheme', () => {
    const schemes = ios.infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);

    assert.ok(schemes.includes('ridebell'));
  });

  test('has the Maps key from the environment', () => {
    assert.equal(ios.infoPlist.GMSApiKey, 'ios-key');
  });
});

describe('the Android project', () => {
  const [application] = androidManifest.application;
  const permissions = androidManifest['uses-permission']
    .filter((element) => element.$['tools:node'] !== 'remove')
    .map((element) => element.$['android:name'].replace('android.permission.', ''));

  for (const permission of [
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'RECEIVE_BOOT_COMPLETED',
  ]) {
    test(`declares ${permission}`, () => {
      assert.ok(permissions.includes(permission));
    });
  }

  test('does not declare ACCESS_BACKGROUND_LOCATION', () => {
    assert.ok(!permissions.includes('ACCESS_BACKGROUND_LOCATION'));
  });

  test('is excluded from backups', () => {
    assert.equal(application.$['android:allowBackup'], 'false');
  });

  test('has the Maps key from the environment', () => {
    const keyElement = application['meta-data'].find(
      (element) => element.$['android:name'] === 'com.google.android.geo.API_KEY',
    );

    assert.equal(keyElement.$['android:value'], 'android-key');
  });
});

describe('the runtime configuration', () => {
  test('reports the Maps keys that the build has', () => {
    assert.deepEqual(extra.hasGoogleMapsApiKey, { android: true, ios: true });
  });

  test('reports a missing Maps key per platform', async () => {
    const config = await introspectConfig({ androidKey: '', iosKey: 'ios-key' });

    assert.deepEqual(config.extra.hasGoogleMapsApiKey, { android: false, ios: true });
  });
});

import { setImmediate as flushPromises } from 'node:timers/promises';
import { device } from '@ridebell/mobile/src/adapters/device';
import * as Clipboard from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';
import { Share } from 'react-native';

jest.mock('expo-clipboard');
jest.mock('expo-haptics');
jest.mock('expo-keep-awake');
jest.mock('expo-splash-screen');

function trackWakeLockTags() {
  const tags = new Set();
  activateKeepAwakeAsync.mockImplementation(async (tag) => tags.add(tag));
  deactivateKeepAwake.mockImplementation(async (tag) => tags.delete(tag));
  return tags;
}

test('keeps the splash screen visible from import', () => {
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
});

test('hides the splash screen', () => {
  device.hideSplashScreen();

  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('releases only its own wake lock', async () => {
  const activeTags = trackWakeLockTags();
  const releaseFirstLock = device.keepScreenAwake();
  device.keepScreenAwake();
  const [, secondTag] = activeTags;

  releaseFirstLock();
  await flushPromises();

  expect([...activeTags]).toStrictEqual([secondTag]);
});

test.each([
  ['tap', Haptics.impactAsync, 'light'],
  ['success', Haptics.notificationAsync, 'success'],
  ['warning', Haptics.notificationAsync, 'warning'],
])('plays the haptic feedback %s', (kind, playEffect, expectedEffect) => {
  playEffect.mockResolvedValue();

  device.playHapticFeedback(kind);

  expect(playEffect).toHaveBeenLastCalledWith(expectedEffect);
});

test('copies text to the clipboard', async () => {
  await device.copyText('ABCD2345');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('ABCD2345');
});

test('shares text through the system share sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await device.shareText('Code ABCD2345');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Code ABCD2345' });
});

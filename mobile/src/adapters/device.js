import * as Clipboard from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';
import { Share } from 'react-native';
import { ignoreError } from '../utils/promises';

const HAPTIC_EFFECTS = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

let wakeLockCount = 0;

// This must run at module scope, before the first render would hide the splash screen.
SplashScreen.preventAutoHideAsync();

export const device = {
  getTimeZone() {
    return new Intl.DateTimeFormat().resolvedOptions().timeZone;
  },

  hideSplashScreen() {
    SplashScreen.hide();
  },

  /** Keeps the screen on until the returned function is called. Each call holds its own lock. */
  keepScreenAwake() {
    wakeLockCount += 1;
    const tag = `ridebell-${wakeLockCount}`;
    // Both calls reject once Android has destroyed the activity.
    const activation = activateKeepAwakeAsync(tag).catch(ignoreError);
    return () => {
      activation.then(() => deactivateKeepAwake(tag)).catch(ignoreError);
    };
  },

  /** `kind` is 'tap', 'success' or 'warning'. A device without a vibrator plays nothing. */
  playHapticFeedback(kind) {
    HAPTIC_EFFECTS[kind]().catch(ignoreError);
  },

  async copyText(text) {
    await Clipboard.setStringAsync(text);
  },

  async shareText(text) {
    await Share.share({ message: text });
  },
};

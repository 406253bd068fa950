import { ALERT_CHANNEL_ID } from '@ridebell/domain';
import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { convertPermission } from './permissions';

// Android shows no banner for a notification without sound.
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

// Android 13 and later show the permission dialog only once a channel exists.
async function createAlertChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ALERT_CHANNEL_ID, {
    name: 'Trip alerts',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function convertToken({ data, type }) {
  return { token: data, platform: type };
}

export function createPush() {
  const deliveredTapIds = new Set();

  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    async getPermission() {
      await createAlertChannel();
      return convertPermission(await Notifications.getPermissionsAsync());
    },

    async requestPermission() {
      await createAlertChannel();
      return convertPermission(await Notifications.requestPermissionsAsync());
    },

    /**
     * Resolves to `{ token, platform }`, or to null where push is unavailable. It stays pending
     * while iOS cannot reach APNs, so sign-in must not await it.
     */
    async getToken() {
      // Expo Go has no push on Android, and on iOS its token belongs to another bundle id.
      if (isRunningInExpoGo()) return null;
      try {
        return convertToken(await Notifications.getDevicePushTokenAsync());
      } catch {
        // The build has no push credentials, or the phone has no Google Play services.
        return null;
      }
    },

    /** `getToken` also triggers the listener, so calling it from the listener loops. */
    subscribeToToken(listener) {
      if (isRunningInExpoGo()) return () => {};
      const subscription = Notifications.addPushTokenListener((deviceToken) =>
        listener(convertToken(deviceToken)),
      );
      return () => subscription.remove();
    },

    /**
     * Calls `listener(data)` once per tapped notification. A tap that preceded the subscription,
     * such as the one that launched the app, is delivered before this function returns.
     */
    subscribeToTaps(listener) {
      function deliverTap(response) {
        const { identifier, content } = response.notification.request;
        Notifications.clearLastNotificationResponse();
        if (deliveredTapIds.has(identifier)) return;
        deliveredTapIds.add(identifier);
        listener(content.data ?? {});
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(deliverTap);
      const earlierResponse = Notifications.getLastNotificationResponse();
      if (earlierResponse) deliverTap(earlierResponse);
      return () => subscription.remove();
    },

    dismissAll() {
      return Notifications.dismissAllNotificationsAsync();
    },
  };
}

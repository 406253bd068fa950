import { ALERT_CHANNEL_ID } from '@ridebell/domain';
import { createPush } from '@ridebell/mobile/src/adapters/push';
import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 'high' },
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const TAP_DATA = { id: 'notification-1', kind: 'check_in', manifestId: 'manifest-1' };
const TAP_RESPONSE = {
  notification: { request: { identifier: 'request-1', content: { data: TAP_DATA } } },
};

function emitTap(response) {
  const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  handleResponse(response);
}

beforeEach(() => {
  jest.clearAllMocks();
  isRunningInExpoGo.mockReturnValue(false);
  Notifications.getLastNotificationResponse.mockReturnValue(null);
});

test('shows a foreground notification as a banner with sound', async () => {
  createPush();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});

describe('the permission', () => {
  test('is read without a request', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

    const permission = await createPush().getPermission();

    expect(permission).toEqual({ isGranted: false, canAskAgain: false });
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('is requested after Android has the high-importance alert channel', async () => {
    let channelsAtRequest;
    Notifications.requestPermissionsAsync.mockImplementation(async () => {
      channelsAtRequest = [...Notifications.setNotificationChannelAsync.mock.calls];
      return { granted: true, canAskAgain: true };
    });

    await createPush().requestPermission();

    const channel = { name: 'Trip alerts', importance: Notifications.AndroidImportance.HIGH };
    expect(channelsAtRequest).toEqual(
      Platform.select({ android: [[ALERT_CHANNEL_ID, channel]], ios: [] }),
    );
  });
});

describe('the token', () => {
  test("is the device's own, with its platform", async () => {
    Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'abc' });

    expect(await createPush().getToken()).toEqual({ token: 'abc', platform: Platform.OS });
  });

  test('is null in a build without push credentials', async () => {
    Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('No FirebaseApp'));

    expect(await createPush().getToken()).toBeNull();
  });

  test('is null in Expo Go', async () => {
    isRunningInExpoGo.mockReturnValue(true);
    Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'abc' });

    expect(await createPush().getToken()).toBeNull();
  });

  test('is reported when it changes', () => {
    const listener = jest.fn();
    createPush().subscribeToToken(listener);
    const [emitToken] = Notifications.addPushTokenListener.mock.lastCall;

    emitToken({ type: Platform.OS, data: 'rotated' });

    expect(listener).toHaveBeenCalledWith({ token: 'rotated', platform: Platform.OS });
  });

  test('has no listener in Expo Go, where adding one throws', () => {
    isRunningInExpoGo.mockReturnValue(true);

    const unsubscribe = createPush().subscribeToToken(jest.fn());

    expect(Notifications.addPushTokenListener).not.toHaveBeenCalled();
    expect(unsubscribe).not.toThrow();
  });
});

describe('a tap', () => {
  test('delivers the data of its notification', () => {
    const listener = jest.fn();
    createPush().subscribeToTaps(listener);

    emitTap(TAP_RESPONSE);

    expect(listener.mock.calls).toEqual([[TAP_DATA]]);
  });

  test('that launched the app is delivered on subscription and cleared', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(TAP_RESPONSE);
    const listener = jest.fn();

    createPush().subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[TAP_DATA]]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test('that launched the app is not delivered again as an event', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(TAP_RESPONSE);
    const listener = jest.fn();
    createPush().subscribeToTaps(listener);

    emitTap(TAP_RESPONSE);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

test('dismisses all delivered notifications', async () => {
  await createPush().dismissAll();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

import { setImmediate as flushPromises } from 'node:timers/promises';
import appConfig from '@ridebell/mobile/app.config';
import { createLinks } from '@ridebell/mobile/src/adapters/links';
import Constants from 'expo-constants';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {},
}));

// `createURL` and `parse` stay real.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
  getInitialURL: jest.fn(),
  openSettings: jest.fn(),
  openURL: jest.fn(),
}));

const DEV_SERVER_CONSTANTS = {
  expoConfig: { ...appConfig, hostUri: '192.0.2.10:8081' },
  expoGoConfig: { developer: { tool: 'expo-cli' } },
};

const CONSTANTS_BY_RUNTIME = {
  'a release build': { executionEnvironment: 'bare', expoConfig: appConfig, expoGoConfig: null },
  'a development build': { executionEnvironment: 'bare', ...DEV_SERVER_CONSTANTS },
  'Expo Go': { executionEnvironment: 'storeClient', ...DEV_SERVER_CONSTANTS },
};

let links;

async function subscribeListener() {
  const listener = jest.fn();
  links.subscribeToAppUrls(listener);
  await flushPromises();
  return listener;
}

function emitUrl(url) {
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;
  handleUrl({ url });
}

beforeEach(() => {
  Object.assign(Constants, CONSTANTS_BY_RUNTIME['a release build']);
  Linking.getInitialURL.mockResolvedValue(null);
  links = createLinks();
});

test("opens the platform's maps app at the coordinates of a place", async () => {
  await links.openNavigation({ label: 'Home', address: '14 Alder St', lat: 45.5, lng: -122.6 });

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=45.5,-122.6&dirflg=d',
      android: 'geo:0,0?q=45.5,-122.6',
    }),
  );
});

test('navigates to the encoded address of a place without coordinates', async () => {
  await links.openNavigation({ label: 'Home', address: 'Alder & 3rd #2', lat: null, lng: null });

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    expect.stringContaining('=Alder%20%26%203rd%20%232'),
  );
});

test('dials a phone number without its punctuation', async () => {
  await links.callPhone('+1 (617) 555-0142');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+16175550142');
});

test("opens the app's system settings", async () => {
  await links.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('creates an app URL with the ridebell scheme', () => {
  expect(links.createAppUrl('link', { code: 'ABCD2345' })).toBe('ridebell://link?code=ABCD2345');
});

test.each(Object.entries(CONSTANTS_BY_RUNTIME))(
  'parses its own app URL in %s',
  async (_runtime, constants) => {
    Object.assign(Constants, constants);
    const listener = await subscribeListener();

    emitUrl(links.createAppUrl('link', { code: 'ABCD2345' }));

    expect(listener).toHaveBeenCalledWith({ path: 'link', queryParams: { code: 'ABCD2345' } });
  },
);

test('delivers the launch URL to the first subscriber only', async () => {
  Linking.getInitialURL.mockResolvedValue('ridebell://link?code=ABCD2345');
  const firstListener = await subscribeListener();

  const secondListener = await subscribeListener();

  expect(firstListener).toHaveBeenCalledTimes(1);
  expect(secondListener).not.toHaveBeenCalled();
});

test('keeps the launch URL when the first subscriber leaves before it is read', async () => {
  Linking.getInitialURL.mockResolvedValue('ridebell://link?code=ABCD2345');
  const unsubscribe = links.subscribeToAppUrls(jest.fn());
  unsubscribe();

  const listener = await subscribeListener();

  expect(listener).toHaveBeenCalledTimes(1);
});

test("ignores the dev server's URL that launches the app in Expo Go", async () => {
  Object.assign(Constants, CONSTANTS_BY_RUNTIME['Expo Go']);
  Linking.getInitialURL.mockResolvedValue('exp://192.0.2.10:8081');

  const listener = await subscribeListener();

  expect(listener).not.toHaveBeenCalled();
});

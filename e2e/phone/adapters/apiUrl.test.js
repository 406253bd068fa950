import { getApiUrl } from '@ridebell/mobile/src/config/apiUrl';
import Constants from 'expo-constants';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

beforeEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
  delete process.env.EXPO_PUBLIC_API_PORT;
  Constants.expoConfig.hostUri = '192.0.2.10:8081';
});

test('prefers EXPO_PUBLIC_API_URL to the dev server host', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';

  expect(getApiUrl()).toBe('https://api.example.com');
});

test('removes surrounding whitespace and a trailing slash from EXPO_PUBLIC_API_URL', () => {
  process.env.EXPO_PUBLIC_API_URL = ' https://api.example.com/ ';

  expect(getApiUrl()).toBe('https://api.example.com');
});

test('throws when EXPO_PUBLIC_API_URL has no protocol', () => {
  process.env.EXPO_PUBLIC_API_URL = 'api.example.com';

  expect(getApiUrl).toThrow('Invalid EXPO_PUBLIC_API_URL "api.example.com"');
});

test('uses port 3000 of the dev server host by default', () => {
  expect(getApiUrl()).toBe('http://192.0.2.10:3000');
});

test('uses EXPO_PUBLIC_API_PORT on the dev server host', () => {
  process.env.EXPO_PUBLIC_API_PORT = '4100';

  expect(getApiUrl()).toBe('http://192.0.2.10:4100');
});

test('throws when there is neither a URL nor a dev server', () => {
  Constants.expoConfig.hostUri = undefined;

  expect(getApiUrl).toThrow('EXPO_PUBLIC_API_URL is not set');
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { secureStorage } from '@ridebell/mobile/src/adapters/secureStorage';
import * as SecureStore from 'expo-secure-store';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: jest.fn(async (key) => keychain.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => keychain.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => keychain.delete(key)),
  };
});

beforeEach(() => secureStorage.writeToken('stored-token'));

test('reads the token that was written', async () => {
  expect(await secureStorage.readToken()).toBe('stored-token');
});

test('writes the token so that it is readable while the phone is locked', () => {
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(expect.any(String), 'stored-token', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

test('reads null after the token is deleted', async () => {
  await secureStorage.deleteToken();

  expect(await secureStorage.readToken()).toBeNull();
});

test('discards a token that survived a reinstall', async () => {
  const [tokenKey] = SecureStore.setItemAsync.mock.lastCall;
  await AsyncStorage.clear();

  const token = await secureStorage.readToken();

  expect(token).toBeNull();
  expect(await SecureStore.getItemAsync(tokenKey)).toBeNull();
});

test.each([
  ['keychain', SecureStore.getItemAsync],
  ['install marker', AsyncStorage.getItem],
])('rejects and keeps the token when the %s cannot be read', async (_source, readItem) => {
  readItem.mockRejectedValueOnce(new Error('Read failed'));

  await expect(secureStorage.readToken()).rejects.toThrow('Read failed');

  expect(await secureStorage.readToken()).toBe('stored-token');
});

test('reads no tokens to revoke before any are written', async () => {
  SecureStore.getItemAsync.mockResolvedValueOnce(null);

  expect(await secureStorage.readTokensToRevoke()).toEqual([]);
});

test("keeps the tokens to revoke when the session's token is deleted", async () => {
  await secureStorage.writeTokensToRevoke(['stored-token']);

  await secureStorage.deleteToken();

  expect(await secureStorage.readTokensToRevoke()).toEqual(['stored-token']);
});

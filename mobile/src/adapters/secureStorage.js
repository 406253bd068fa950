import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'ridebell.sessionToken';
const TOKENS_TO_REVOKE_KEY = 'ridebell.tokensToRevoke';
const INSTALL_MARKER_KEY = 'ridebell.installMarker';

// The location task reads the token while the phone is locked, which the default level refuses.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage = {
  /** Resolves to the token or null. A rejection does not mean that the user is signed out. */
  async readToken() {
    // The iOS keychain survives a reinstall and AsyncStorage does not.
    if ((await AsyncStorage.getItem(INSTALL_MARKER_KEY)) === null) {
      await secureStorage.deleteToken();
      return null;
    }
    return SecureStore.getItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS);
  },

  async writeToken(token) {
    await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
    await SecureStore.setItemAsync(TOKEN_KEY, token, KEYCHAIN_OPTIONS);
  },

  deleteToken() {
    return SecureStore.deleteItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS);
  },

  /** Resolves to the tokens of signed-out sessions that the server has not revoked yet. */
  async readTokensToRevoke() {
    return JSON.parse(await SecureStore.getItemAsync(TOKENS_TO_REVOKE_KEY, KEYCHAIN_OPTIONS)) ?? [];
  },

  writeTokensToRevoke(tokens) {
    return SecureStore.setItemAsync(TOKENS_TO_REVOKE_KEY, JSON.stringify(tokens), KEYCHAIN_OPTIONS);
  },
};

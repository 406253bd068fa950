const TOKEN_KEY = 'secureStorage.token';
const TOKENS_TO_REVOKE_KEY = 'secureStorage.tokensToRevoke';

/** The part of the Web Storage API that the fakes use. The preview passes `sessionStorage`. */
function createMemoryStore() {
  const values = new Map();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: (key) => values.delete(key),
  };
}

export function createFakeKeyValueStorage(store = createMemoryStore()) {
  let writeError = null;

  return {
    async getItem(key) {
      return store.getItem(key);
    },
    async setItem(key, value) {
      if (typeof value !== 'string') {
        throw new TypeError(`Invalid value for key "${key}": expected a string`);
      }
      if (writeError) throw writeError;
      store.setItem(key, value);
    },
    async removeItem(key) {
      store.removeItem(key);
    },

    // Controls

    /** Makes `setItem` reject with `error`, until it is called with null. */
    setWriteError(error) {
      writeError = error;
    },
  };
}

export function createFakeSecureStorage(store = createMemoryStore()) {
  let readError = null;

  return {
    async readToken() {
      if (readError) throw readError;
      return store.getItem(TOKEN_KEY);
    },
    async writeToken(token) {
      store.setItem(TOKEN_KEY, token);
    },
    async deleteToken() {
      store.removeItem(TOKEN_KEY);
    },
    async readTokensToRevoke() {
      if (readError) throw readError;
      return JSON.parse(store.getItem(TOKENS_TO_REVOKE_KEY)) ?? [];
    },
    async writeTokensToRevoke(tokens) {
      store.setItem(TOKENS_TO_REVOKE_KEY, JSON.stringify(tokens));
    },

    // Controls

    /** Makes every read reject with `error`, until it is called with null. */
    setReadError(error) {
      readError = error;
    },
  };
}

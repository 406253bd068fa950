import { createStore } from './createStore';

const USER_ID_KEY = 'ridebell.userId';
const SIGNED_OUT_STATE = { status: 'signed_out', token: null, userId: null };

/**
 * Holds `{ status, token, userId, isExpired }`. `status` is 'loading', 'signed_out', 'signed_in', or
 * 'unreadable' when secure storage fails, which does not mean that the user has signed out.
 */
export function createSessionStore({ secureStorage, keyValueStorage }) {
  const store = createStore({ ...SIGNED_OUT_STATE, status: 'loading' });
  let pendingRead = null;

  async function readStoredSession() {
    try {
      const token = await secureStorage.readToken();
      const userId = await keyValueStorage.getItem(USER_ID_KEY);
      store.setState(token && userId ? { status: 'signed_in', token, userId } : SIGNED_OUT_STATE);
    } catch {
      store.setState({ ...SIGNED_OUT_STATE, status: 'unreadable' });
      pendingRead = null;
    }
  }

  async function clearSession(state) {
    store.setState(state);
    await Promise.all([keyValueStorage.removeItem(USER_ID_KEY), secureStorage.deleteToken()]);
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,

    /** Resolves to the state, after reading storage if no read has succeeded yet. */
    async restoreSession() {
      pendingRead ??= readStoredSession();
      await pendingRead;
      return store.getState();
    },

    async startSession({ token, user }) {
      await keyValueStorage.setItem(USER_ID_KEY, user.id);
      await secureStorage.writeToken(token);
      store.setState({ status: 'signed_in', token, userId: user.id });
    },

    /** Removes the session from this phone only. `services.signOut` also revokes it on the server. */
    endSession: () => clearSession(SIGNED_OUT_STATE),

    /** Removes a session that the server no longer accepts. */
    expireSession: () => clearSession({ ...SIGNED_OUT_STATE, isExpired: true }),
  };
}

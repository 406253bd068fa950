import { Platform } from 'react-native';
import { createId } from './createId.js';
import { createBufferedEmitter, createEmitter } from './emitter.js';
import { createFakePermission } from './permission.js';

export function createFakePush() {
  const platform = Platform.OS === 'android' ? 'android' : 'ios';
  const tokenEmitter = createEmitter();
  const tapEmitter = createBufferedEmitter();
  let deviceToken = { token: createId(), platform };
  let isAvailable = true;
  let dismissCount = 0;

  return {
    ...createFakePermission(),
    getToken: async () => (isAvailable ? deviceToken : null),
    subscribeToToken: tokenEmitter.subscribe,
    subscribeToTaps: tapEmitter.subscribe,
    async dismissAll() {
      dismissCount += 1;
    },

    // Controls and records

    setAvailable(value) {
      isAvailable = value;
    },
    /** Replaces the token, and returns the new `{ token, platform }`. */
    rotateToken(token = createId()) {
      deviceToken = { token, platform };
      tokenEmitter.emit(deviceToken);
      return deviceToken;
    },
    /** Taps a notification with `data`. Before the app subscribes, it is a cold-start tap. */
    emitTap: tapEmitter.emit,
    getDismissCount: () => dismissCount,
  };
}

import { createEmitter } from './emitter.js';

export function createFakeNetwork() {
  const emitter = createEmitter();
  let isOnline = true;

  return {
    subscribeToConnectivity(listener) {
      listener(isOnline);
      return emitter.subscribe(listener);
    },

    // Controls

    /** Changes what the app is told. It does not block requests. */
    setOnline(value) {
      isOnline = value;
      emitter.emit(isOnline);
    },
    isOnline: () => isOnline,
  };
}

export function createFakeAppState() {
  const emitter = createEmitter();
  let isForeground = true;

  return {
    isForeground: () => isForeground,
    subscribeToForeground: emitter.subscribe,

    // Controls

    setForeground(value) {
      if (value === isForeground) return;
      isForeground = value;
      emitter.emit(isForeground);
    },
  };
}

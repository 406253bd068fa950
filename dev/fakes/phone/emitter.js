export function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(value) {
      [...listeners].forEach((listener) => listener(value));
    },
    hasListeners: () => listeners.size > 0,
  };
}

/** An emitter that keeps a value emitted without listeners, and gives it to the next subscriber. */
export function createBufferedEmitter() {
  const emitter = createEmitter();
  const bufferedValues = [];
  return {
    subscribe(listener) {
      const unsubscribe = emitter.subscribe(listener);
      bufferedValues.splice(0).forEach((value) => listener(value));
      return unsubscribe;
    },
    emit(value) {
      if (emitter.hasListeners()) emitter.emit(value);
      else bufferedValues.push(value);
    },
  };
}

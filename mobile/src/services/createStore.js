/** An observable value. React reads it with `useStore`. */
export function createStore(initialState) {
  const listeners = new Set();
  let state = initialState;
  return {
    getState: () => state,

    setState(nextState) {
      state = nextState;
      for (const listener of [...listeners]) listener(state);
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

import { useSyncExternalStore } from 'react';

/** Returns the state of a store from `createStore`, and renders again when it changes. */
export function useStore(store) {
  return useSyncExternalStore(store.subscribe, store.getState);
}

import { AppState } from 'react-native';

// iOS reports `inactive` under a permission dialog or Control Center, while the app still runs.
function isForegroundState(state) {
  return state !== 'background';
}

export const appState = {
  isForeground() {
    return isForegroundState(AppState.currentState);
  },

  /** Calls `listener(isForeground)` on each change. Returns the unsubscribe function. */
  subscribeToForeground(listener) {
    let wasForeground = appState.isForeground();
    const subscription = AppState.addEventListener('change', (state) => {
      const isForeground = isForegroundState(state);
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};

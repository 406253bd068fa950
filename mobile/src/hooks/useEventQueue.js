import { useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesProvider';
import { useToast } from '../context/ToastProvider';
import { useStore } from './useStore';

/** Returns how many of the signed-in user's events the server has not acknowledged. */
export function usePendingEventCount() {
  const { runStore } = useServices();
  return useSyncExternalStore(runStore.subscribe, () =>
    runStore.getState().runs.reduce((count, run) => count + run.pendingEvents.length, 0),
  );
}

/** Returns whether the latest attempt to send the pending events failed. */
export function useHasSendFailed() {
  return useStore(useServices().eventQueue.sendFailureStore);
}

/** Returns the driver's answers to a manifest's rejected events. A failure is shown as a toast. */
export function useRejectionActions(manifestId) {
  const { eventQueue } = useServices();
  const showToast = useToast();
  const showError = (error) => showToast(error.message, { tone: 'danger' });
  return {
    dismissEvents: (events) =>
      eventQueue.dismissRejectedEvents(manifestId, events).catch(showError),
    restoreRide: (ride) => eventQueue.restoreRejectedRide(manifestId, ride).catch(showError),
  };
}

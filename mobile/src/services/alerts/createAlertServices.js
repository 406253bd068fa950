import { ignoreError } from '../../utils/promises';
import { createStore } from '../createStore';
import { createPushRegistration } from './pushRegistration';

/**
 * `tappedAlertStore` holds a tapped alert or push until its screen opens. It is outside React
 * because the navigator mounts later at a cold start, and mounts again on a change of membership.
 */
export function createAlertServices(core) {
  const { adapters, sessionStore } = core;
  const pushRegistration = createPushRegistration(core);
  const tappedAlertStore = createStore(null);

  const unsubscribeFromTaps = adapters.push.subscribeToTaps((alert) => {
    if (alert.id && sessionStore.getState().status !== 'signed_out') {
      tappedAlertStore.setState(alert);
    }
  });

  sessionStore.subscribe(({ status }) => {
    if (status !== 'signed_out') return;
    tappedAlertStore.setState(null);
    // Delivered notifications name riders and addresses, which the phone's next user must not read.
    adapters.push.dismissAll().catch(ignoreError);
  });

  return {
    pushRegistration,
    tappedAlertStore,

    stopAlertServices() {
      unsubscribeFromTaps();
      pushRegistration.stopRegistration();
    },
  };
}

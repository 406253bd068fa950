import { createAlertServices } from './alerts/createAlertServices';
import { createApi } from './api';
import { createConnectionRefetch } from './connectionRefetch';
import { createDriverServices } from './driver/createDriverServices';
import { createHttpClient } from './httpClient';
import { createInviteLinks } from './inviteLinks';
import { createLivePositions } from './livePositions';
import { createPersistOptions, createQueryClient } from './queryClient';
import { createRealtime } from './realtime';
import { createSessionStore } from './sessionStore';
import { createSignOut } from './signOut';
import { syncQueryCache } from './syncQueryCache';

/** Builds everything that runs without React, from the device's `adapters` and the server's address. */
export function createServices({ adapters, apiUrl }) {
  const sessionStore = createSessionStore(adapters);
  const realtime = createRealtime({ apiUrl, sessionStore, adapters });
  const queryClient = createQueryClient(adapters);
  const { waitForConnection, stopRefetching } = createConnectionRefetch({ queryClient, realtime });
  const core = {
    adapters,
    sessionStore,
    api: createApi(createHttpClient({ apiUrl, sessionStore, waitForConnection })),
    realtime,
    queryClient,
    persistOptions: createPersistOptions(adapters),
  };
  const livePositions = createLivePositions(core);
  const { stopDriverServices, ...driverServices } = createDriverServices(core);
  const { stopAlertServices, ...alertServices } = createAlertServices(core);
  const { signOut, stopRevocations } = createSignOut(core);
  const inviteLinks = createInviteLinks(adapters);
  syncQueryCache(core);
  sessionStore.restoreSession();

  return {
    ...core,
    ...driverServices,
    ...alertServices,
    inviteLinks,
    livePositions,
    signOut,

    /** Stops the socket and every timer, as the end of the process would. */
    stopServices() {
      stopDriverServices();
      stopAlertServices();
      stopRevocations();
      inviteLinks.stopListening();
      realtime.closeSocket();
      stopRefetching();
      queryClient.clear();
    },
  };
}

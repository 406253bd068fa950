import { createFakeAdapters } from '@ridebell/dev/fakes/phone/index.js';
import App from '@ridebell/mobile/App';
import { createServices } from '@ridebell/mobile/src/services/createServices';
import { createSessionStore } from '@ridebell/mobile/src/services/sessionStore';
import { timeoutManager } from '@tanstack/react-query';
import { configure, render } from '@testing-library/react-native';
import { startServerProcess } from '../../support/serverProcess.js';
import { startNetworkProxy } from './networkProxy.js';

const runningApps = new Set();

configure({ asyncUtilTimeout: 20_000 });

// A query that a sign-out removed starts its 5-minute eviction timer when its screen unmounts.
// `queryClient.clear()` no longer reaches that timer, which would keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

/** Runs a server for the tests of one file, and closes the apps that each test launched. */
export function setUpPhoneServer() {
  const server = {};
  beforeAll(async () => Object.assign(server, await startServerProcess()));
  afterEach(() => runningApps.forEach((app) => app.closeApp()));
  afterAll(() => server.stopServer());
  return server;
}

/** Returns the fake adapters of a phone in the organizations' time zone that has allowed push. */
export function createPhoneAdapters(server) {
  const adapters = createFakeAdapters();
  adapters.device.setTimeZone(server.timeZone);
  adapters.push.setPermission({ isGranted: true });
  return adapters;
}

/**
 * Renders the whole app, signed in as `account` if one is given. `screen` queries the app that was
 * launched last. To restart an app, close it and launch again with its `adapters`.
 */
export async function launchApp(server, { account, adapters = createPhoneAdapters(server) } = {}) {
  // Responses and socket events arrive at any time, so their updates can't be wrapped in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  if (account) await createSessionStore(adapters).startSession(account);
  const proxy = await startNetworkProxy(server.apiUrl);
  proxy.setOnline(adapters.network.isOnline());
  const services = createServices({ adapters, apiUrl: proxy.apiUrl });
  const { unmount } = render(<App services={services} />);

  const app = {
    adapters,
    services,
    dropNextResponse: proxy.dropNextResponse,

    /** Turns airplane mode off or on. */
    setOnline(isOnline) {
      proxy.setOnline(isOnline);
      adapters.network.setOnline(isOnline);
    },

    closeApp() {
      runningApps.delete(app);
      unmount();
      services.stopServices();
      proxy.closeProxy();
    },
  };
  runningApps.add(app);
  return app;
}

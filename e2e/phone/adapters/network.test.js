import { addEventListener, configure } from '@react-native-community/netinfo';
import { createNetwork } from '@ridebell/mobile/src/adapters/network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null }, true],
  [{ isConnected: false }, false],
])('maps the state %j to isOnline = %s', (state, expected) => {
  const listener = jest.fn();
  createNetwork().subscribeToConnectivity(listener);
  const [emitState] = addEventListener.mock.lastCall;

  emitState(state);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('disables the third-party reachability request', () => {
  createNetwork();

  const [configuration] = configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

import { appState } from '@ridebell/mobile/src/adapters/appState';
import { AppState } from 'react-native';

function subscribeInForeground() {
  AppState.currentState = 'active';
  const subscription = { remove: jest.fn() };
  AppState.addEventListener.mockReturnValue(subscription);
  const listener = jest.fn();
  const unsubscribe = appState.subscribeToForeground(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;
  return { listener, unsubscribe, subscription, emitState };
}

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('maps the state %s to isForeground = %s', (state, expected) => {
  AppState.currentState = state;

  expect(appState.isForeground()).toBe(expected);
});

test('reports only changes between foreground and background', () => {
  const { listener, emitState } = subscribeInForeground();

  ['inactive', 'active', 'inactive', 'background', 'active'].forEach(emitState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('removes its subscription on unsubscribe', () => {
  const { unsubscribe, subscription } = subscribeInForeground();

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalled();
});

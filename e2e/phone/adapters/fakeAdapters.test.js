import { createFakeAdapters } from '@ridebell/dev/fakes/phone/index.js';
import { idSchema } from '@ridebell/domain';
import { nativeAdapters } from '@ridebell/mobile/src/adapters';
import { act, render, screen } from '@testing-library/react-native';

// The app uses only these three of AsyncStorage's methods.
jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: jest.fn(),
  setItem: jest.fn(),
  removeItem: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('react-native-maps', () => ({}));

const adapterNames = Object.keys(nativeAdapters).filter((name) => nativeAdapters[name] !== null);

test.each(adapterNames)('the fake %s has every native member', (adapterName) => {
  const fakeAdapter = createFakeAdapters()[adapterName];

  expect(Object.keys(fakeAdapter)).toEqual(
    expect.arrayContaining(Object.keys(nativeAdapters[adapterName])),
  );
});

test('the fake createId returns an id that the server accepts', () => {
  const id = createFakeAdapters().createId();

  expect(idSchema.parse(id)).toBe(id);
});

test("the fake map exposes a marker's point without a layout event", () => {
  const { MapView, MapMarker } = createFakeAdapters().map;

  render(
    <MapView>
      <MapMarker point={{ lat: 45.5, lng: -122.6 }} accessibilityLabel="Bus 4" />
    </MapView>,
  );

  expect(screen.getByLabelText('Bus 4')).toHaveAccessibilityValue({ text: '45.5,-122.6' });
});

test('the fake map reports a load failure and renders nothing', () => {
  const { MapView, setLoadFailure } = createFakeAdapters().map;
  const onLoadFailure = jest.fn();
  render(<MapView onLoadFailure={onLoadFailure} />);

  act(() => setLoadFailure(true));

  expect(onLoadFailure).toHaveBeenCalledTimes(1);
  expect(screen.toJSON()).toBeNull();
});

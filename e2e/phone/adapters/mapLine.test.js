import MapLine from '@ridebell/mobile/src/adapters/map/MapLine';
import { render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';

jest.mock('expo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('react-native-maps', () => ({ Polyline: 'Polyline' }));

// 15 km apart.
const START = { lat: 45, lng: -122 };
const END = { lat: 45.1349, lng: -122 };

test('draws a line through the points', () => {
  render(<MapLine points={[START, END]} />);

  expect(screen.root).toHaveProp('coordinates', [
    { latitude: 45, longitude: -122 },
    { latitude: 45.1349, longitude: -122 },
  ]);
});

test('spaces the dots in pixels on Android and in meters on iOS', () => {
  render(<MapLine points={[START, END]} />);

  expect(screen.root.props.lineDashPattern.map(Math.round)).toEqual(
    Platform.select({ android: [1, 7 * PixelRatio.get()], ios: [100, 200] }),
  );
});

test('draws nothing for one point', () => {
  render(<MapLine points={[START]} />);

  expect(screen.toJSON()).toBeNull();
});

import MapMarker from '@ridebell/mobile/src/adapters/map/MapMarker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

jest.mock('expo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('react-native-maps', () => ({ Marker: 'Marker' }));
jest.useFakeTimers();

const START = { lat: 45, lng: -122 };
const END = { lat: 46, lng: -122 };

function createMarker(props) {
  return <MapMarker point={START} icon="vehicle" accessibilityLabel="Marker" {...props} />;
}

function createFleet(vehicleCount, point) {
  return Array.from({ length: vehicleCount }, (_, index) => (
    <MapMarker key={index} point={point} accessibilityLabel="Marker" isAnimated />
  ));
}

function getLatitudes() {
  return screen.getAllByLabelText('Marker').map((marker) => marker.props.coordinate.latitude);
}

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

test('draws an icon as a bundled image without a view', () => {
  render(createMarker());

  const marker = screen.getByLabelText('Marker');
  expect(marker).toHaveProp(Platform.select({ ios: 'icon', android: 'image' }));
  expect(marker).toBeEmptyElement();
});

test('draws a number instead of the icon', () => {
  render(createMarker({ number: 12 }));

  expect(screen.getByLabelText('Marker')).toHaveTextContent('12');
});

test('stops redrawing a label after its snapshot', () => {
  render(createMarker({ label: 'Bus 4' }));

  advanceTime(500);

  const [, labelMarker] = screen.getAllByLabelText('Marker');
  expect(labelMarker).toHaveTextContent('Bus 4');
  expect(labelMarker).toHaveProp('tracksViewChanges', false);
});

test.each([
  ['redraws a label when its text changes', { label: 'Bus 5' }, true],
  ['does not redraw a label when the marker moves', { label: 'Bus 4', point: END }, false],
])('%s', (_title, nextProps, expectedTracking) => {
  render(createMarker({ label: 'Bus 4' }));
  advanceTime(500);

  screen.rerender(createMarker(nextProps));

  const [, labelMarker] = screen.getAllByLabelText('Marker');
  expect(labelMarker).toHaveProp('tracksViewChanges', expectedTracking);
});

test('calls onPress', () => {
  const onPress = jest.fn();
  render(createMarker({ onPress }));

  fireEvent.press(screen.getByLabelText('Marker'), { nativeEvent: {} });

  expect(onPress).toHaveBeenCalledWith();
});

test('moves at once without isAnimated', () => {
  render(createMarker());

  screen.rerender(createMarker({ point: END }));

  expect(getLatitudes()).toEqual([END.lat]);
});

test.each([
  [400, 45.4],
  [1000, 46],
  [5000, 46],
])('is, %i ms into an animation, at latitude %d', (elapsedMs, expectedLatitude) => {
  render(createMarker({ isAnimated: true }));

  screen.rerender(createMarker({ isAnimated: true, point: END }));
  advanceTime(elapsedMs);

  expect(getLatitudes()).toEqual([expect.closeTo(expectedLatitude)]);
});

test('continues an interrupted animation from the displayed point', () => {
  render(createMarker({ isAnimated: true }));
  screen.rerender(createMarker({ isAnimated: true, point: END }));
  advanceTime(400);

  screen.rerender(createMarker({ isAnimated: true, point: START }));
  advanceTime(400);

  expect(getLatitudes()).toEqual([expect.closeTo(45.24)]);
});

test('animates 12 of 750 moving vehicles and moves the others in one step', () => {
  render(<>{createFleet(750, START)}</>);

  screen.rerender(<>{createFleet(750, END)}</>);
  advanceTime(40);

  expect(getLatitudes().filter((latitude) => latitude !== END.lat)).toHaveLength(12);
});

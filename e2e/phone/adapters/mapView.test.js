import MapView from '@ridebell/mobile/src/adapters/map/MapView';
import { act, fireEvent, fireEventAsync, render, screen } from '@testing-library/react-native';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'NativeMapView',
  PROVIDER_GOOGLE: 'google',
}));
jest.useFakeTimers();

const HOME = { lat: 45.5, lng: -122.6 };
const SCHOOL = { lat: 45.6, lng: -122.4 };

const nativeMap = {
  animateToRegion: jest.fn(),
  getCamera: async () => ({ center: { latitude: SCHOOL.lat, longitude: SCHOOL.lng } }),
};

function createMap(props) {
  return <MapView accessibilityLabel="Map" {...props} />;
}

function getMap() {
  return screen.getByLabelText('Map');
}

function renderMap(props) {
  render(createMap(props), { createNodeMock: () => nativeMap });
}

function runTimers() {
  act(() => jest.runAllTimers());
}

function loadMap(layout = { width: 390, height: 600 }) {
  fireEvent(getMap(), 'layout', { nativeEvent: { layout } });
  fireEvent(getMap(), 'mapReady');
  fireEvent(getMap(), 'mapLoaded');
  runTimers();
}

function getFittedRegion() {
  const [region] = nativeMap.animateToRegion.mock.lastCall;
  return region;
}

function removeApiKey() {
  Constants.expoConfig.extra.hasGoogleMapsApiKey[Platform.OS] = false;
}

beforeEach(() => {
  nativeMap.animateToRegion.mockClear();
  isRunningInExpoGo.mockReturnValue(false);
  Constants.expoConfig.extra.hasGoogleMapsApiKey = { android: true, ios: true };
});

describe('loading', () => {
  test('uses Google Maps in a build with an API key', () => {
    renderMap();

    expect(getMap()).toHaveProp('provider', 'google');
  });

  test("uses the platform's own map in Expo Go, which needs no API key", () => {
    removeApiKey();
    isRunningInExpoGo.mockReturnValue(true);

    renderMap();

    expect(getMap().props.provider).toBe(Platform.select({ android: 'google', ios: undefined }));
  });

  test('fails without mounting the native map in a build that has no API key', () => {
    removeApiKey();
    const onLoadFailure = jest.fn();

    renderMap({ onLoadFailure });

    expect(onLoadFailure).toHaveBeenCalledTimes(1);
    expect(screen.toJSON()).toBeNull();
  });

  test('fails when the map has not loaded by the timeout', () => {
    const onLoadFailure = jest.fn();
    renderMap({ onLoadFailure });

    runTimers();

    expect(onLoadFailure).toHaveBeenCalledTimes(1);
    expect(screen.toJSON()).toBeNull();
  });

  test('calls onLoadRecovery when the map loads after the timeout', () => {
    const onLoadRecovery = jest.fn();
    renderMap({ onLoadRecovery });
    runTimers();

    loadMap();

    expect(onLoadRecovery).toHaveBeenCalledTimes(1);
  });

  test('does not time out once the map has loaded', () => {
    const onLoadFailure = jest.fn();
    renderMap({ onLoadFailure });

    loadMap();

    expect(onLoadFailure).not.toHaveBeenCalled();
  });
});

describe('the camera', () => {
  test('fits all points with a margin', () => {
    renderMap({ fitPoints: [HOME, SCHOOL] });

    loadMap();

    expect(getFittedRegion()).toEqual({
      latitude: expect.closeTo(45.55),
      longitude: expect.closeTo(-122.5),
      latitudeDelta: expect.closeTo(0.16),
      longitudeDelta: expect.closeTo(0.32),
    });
  });

  test('shows one point at street level', () => {
    renderMap({ fitPoints: [HOME] });

    loadMap();

    expect(getFittedRegion()).toMatchObject({ latitude: HOME.lat, latitudeDelta: 0.005 });
  });

  test('ignores a place without coordinates', () => {
    renderMap({ fitPoints: [HOME, { lat: null, lng: null }] });

    loadMap();

    expect(getFittedRegion().latitude).toBe(HOME.lat);
  });

  test('shows a wide view without points', () => {
    renderMap({ fitPoints: [] });

    loadMap();

    expect(getFittedRegion().latitudeDelta).toBe(90);
  });

  test('does not move while the map has no size', () => {
    renderMap({ fitPoints: [HOME] });

    loadMap({ width: 390, height: 0 });

    expect(nativeMap.animateToRegion).not.toHaveBeenCalled();
  });

  test.each([
    ['fits new points when fitKey changes', 'second', SCHOOL],
    ['ignores new points while fitKey is unchanged', 'first', HOME],
  ])('%s', (_title, fitKey, expectedCenter) => {
    renderMap({ fitPoints: [HOME], fitKey: 'first' });
    loadMap();

    screen.rerender(createMap({ fitPoints: [SCHOOL], fitKey }));
    runTimers();

    expect(getFittedRegion().latitude).toBe(expectedCenter.lat);
  });

  test('is padded by edgePadding, which also moves the logo', () => {
    renderMap({ edgePadding: { bottom: 300 } });

    loadMap();

    expect(getMap()).toHaveProp('mapPadding', { top: 0, right: 0, bottom: 300, left: 0 });
  });
});

describe('gestures', () => {
  test('report the center of the camera', async () => {
    const onCenterChange = jest.fn();
    renderMap({ onCenterChange });

    await fireEventAsync(getMap(), 'regionChangeComplete', {}, { isGesture: true });

    expect(onCenterChange).toHaveBeenCalledWith(SCHOOL);
  });

  test('are recognized by a drag event where the map does not set isGesture', async () => {
    const onCenterChange = jest.fn();
    renderMap({ onCenterChange });
    fireEvent(getMap(), 'panDrag');

    await fireEventAsync(getMap(), 'regionChangeComplete', {}, { isGesture: false });

    expect(onCenterChange).toHaveBeenCalledWith(SCHOOL);
  });

  test('do not include a camera animation', async () => {
    const onCenterChange = jest.fn();
    renderMap({ onCenterChange });

    await fireEventAsync(getMap(), 'regionChangeComplete', {}, { isGesture: false });

    expect(onCenterChange).not.toHaveBeenCalled();
  });

  test('are disabled when isInteractive is false', () => {
    renderMap({ isInteractive: false });

    expect(getMap().props).toMatchObject({ scrollEnabled: false, zoomEnabled: false });
  });

  test.each([
    ['press', 1],
    ['marker-press', 0],
  ])('with the action %s call onPress %i times', (action, expectedCallCount) => {
    const onPress = jest.fn();
    renderMap({ onPress });

    fireEvent.press(getMap(), { nativeEvent: { action } });

    expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
  });
});

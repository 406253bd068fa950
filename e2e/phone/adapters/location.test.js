import { createLocation, defineLocationTask } from '@ridebell/mobile/src/adapters/location';
import { isRunningInExpoGo } from 'expo';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const DEVICE_LOCATION = {
  coords: { latitude: 45.5, longitude: -122.6, heading: 90, speed: -1, accuracy: 5 },
  timestamp: Date.parse('2027-01-12T07:52:00Z'),
};
const POSITION = { lat: 45.5, lng: -122.6, heading: 90, speed: -1, at: '2027-01-12T07:52:00.000Z' };

beforeEach(() => {
  jest.clearAllMocks();
  isRunningInExpoGo.mockReturnValue(false);
});

test('reads the foreground permission', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

  expect(await createLocation().getPermission()).toEqual({ isGranted: false, canAskAgain: true });
});

test('requests only the foreground permission', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({
    granted: true,
    canAskAgain: true,
  });

  const permission = await createLocation().requestPermission();

  expect(permission).toEqual({ isGranted: true, canAskAgain: true });
  expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
});

test('reports that location services are off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await createLocation().areServicesEnabled()).toBe(false);
});

test('returns the current point', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(DEVICE_LOCATION);

  expect(await createLocation().getCurrentPoint()).toEqual({ lat: 45.5, lng: -122.6 });
});

describe('updates in a build', () => {
  test('start the defined task as a foreground service that never pauses', async () => {
    defineLocationTask({});
    const [taskName] = TaskManager.defineTask.mock.lastCall;

    await createLocation().startUpdates(jest.fn());

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
      taskName,
      expect.objectContaining({
        accuracy: Location.Accuracy.High,
        distanceInterval: 0,
        timeInterval: 3000,
        pausesUpdatesAutomatically: false,
        foregroundService: expect.objectContaining({ notificationTitle: 'Trip in progress' }),
      }),
    );
  });

  test('stop a task that an earlier launch registered', async () => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

    await createLocation().stopUpdates();

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalled();
  });

  test('do not stop an unregistered task', async () => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);

    await createLocation().stopUpdates();

    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  test('can start after a start that failed', async () => {
    const location = createLocation();
    Location.startLocationUpdatesAsync.mockRejectedValueOnce(new Error('Services are off'));
    await expect(location.startUpdates(jest.fn())).rejects.toThrow('Services are off');

    await location.startUpdates(jest.fn());

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(2);
  });
});

describe('updates in Expo Go', () => {
  let watchers;

  beforeEach(() => {
    watchers = new Set();
    isRunningInExpoGo.mockReturnValue(true);
    Location.watchPositionAsync.mockImplementation(async (_options, watcher) => {
      watchers.add(watcher);
      return { remove: () => watchers.delete(watcher) };
    });
  });

  test('deliver each watched position', async () => {
    const onPositions = jest.fn();
    await createLocation().startUpdates(onPositions);

    watchers.forEach((watcher) => watcher(DEVICE_LOCATION));

    expect(onPositions).toHaveBeenCalledWith([POSITION]);
  });

  test('keep one watcher after two concurrent starts', async () => {
    const location = createLocation();

    await Promise.all([location.startUpdates(jest.fn()), location.startUpdates(jest.fn())]);

    expect(watchers.size).toBe(1);
  });

  test('end when they are stopped during a pending start', async () => {
    const location = createLocation();

    await Promise.all([location.startUpdates(jest.fn()), location.stopUpdates()]);

    expect(watchers.size).toBe(0);
  });
});

describe('the location task', () => {
  function defineTask(publishPositions) {
    defineLocationTask({ publishPositions });
    const [, runTask] = TaskManager.defineTask.mock.lastCall;
    return runTask;
  }

  test('finishes only after its batch is published', async () => {
    const publishedPositions = [];
    const runTask = defineTask(async (positions) => {
      await new Promise(setImmediate);
      publishedPositions.push(...positions);
    });

    await runTask({ data: { locations: [DEVICE_LOCATION, DEVICE_LOCATION] }, error: null });

    expect(publishedPositions).toEqual([POSITION, POSITION]);
  });

  test('publishes nothing when the device reports an error', async () => {
    const publishPositions = jest.fn();
    const runTask = defineTask(publishPositions);

    await runTask({ data: null, error: { code: 0, message: 'Location unknown' } });

    expect(publishPositions).not.toHaveBeenCalled();
  });
});

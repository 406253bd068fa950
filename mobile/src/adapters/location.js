import { isRunningInExpoGo } from 'expo';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { colors } from '../styles/tokens';
import { createOperationQueue } from '../utils/promises';
import { convertPermission } from './permissions';

const LOCATION_TASK_NAME = 'ridebell-position-sharing';

// Android delivers a position only when both intervals have passed, and iOS ignores
// `timeInterval`. So every position is requested, and the position publisher selects among them.
const WATCH_OPTIONS = { accuracy: Location.Accuracy.High, distanceInterval: 0, timeInterval: 3000 };

const TASK_OPTIONS = {
  ...WATCH_OPTIONS,
  activityType: Location.ActivityType.AutomotiveNavigation,
  // The native default is true, which ends the updates when the vehicle waits at a stop.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Trip in progress',
    notificationBody: 'Ridebell is sharing your location until the trip ends.',
    notificationColor: colors.accent,
  },
};

function convertLocation({ coords, timestamp }) {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    heading: coords.heading,
    speed: coords.speed,
    at: new Date(timestamp).toISOString(),
  };
}

/** Call at module scope of the entry file: Android can run the task without a React tree. */
export function defineLocationTask(positionPublisher) {
  TaskManager.defineTask(LOCATION_TASK_NAME, async ({ data, error }) => {
    // A failed fix has no locations. The task stays registered, and Board shows "No GPS".
    if (error) return;
    await positionPublisher.publishPositions(data.locations.map(convertLocation));
  });
}

/** Updates that continue in the background. They arrive through `defineLocationTask`. */
function createBackgroundUpdates() {
  return {
    // Starting a registered task again restarts its location request.
    startUpdates: () => Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, TASK_OPTIONS),

    async stopUpdates() {
      // Stopping an unregistered task throws. A registration persists across launches.
      if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
      }
    },
  };
}

/** Updates for Expo Go, which has no background location. */
function createForegroundUpdates() {
  let subscription = null;

  function stopUpdates() {
    subscription?.remove();
    subscription = null;
  }

  async function startUpdates(onPositions) {
    stopUpdates();
    subscription = await Location.watchPositionAsync(WATCH_OPTIONS, (location) =>
      onPositions([convertLocation(location)]),
    );
  }

  return { startUpdates, stopUpdates };
}

export function createLocation() {
  const updates = isRunningInExpoGo() ? createForegroundUpdates() : createBackgroundUpdates();
  // A stop that overtook a pending start would leave the location shared after the trip.
  const enqueueOperation = createOperationQueue();

  return {
    async getPermission() {
      return convertPermission(await Location.getForegroundPermissionsAsync());
    },

    async requestPermission() {
      return convertPermission(await Location.requestForegroundPermissionsAsync());
    },

    areServicesEnabled() {
      return Location.hasServicesEnabledAsync();
    },

    async getCurrentPoint() {
      const location = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
      const { lat, lng } = convertLocation(location);
      return { lat, lng };
    },

    /**
     * Call in the foreground, and again on each return to it; a second call adds no watcher.
     * Rejects without the permission, on Android in the background, and on iOS with services off.
     */
    startUpdates(onPositions) {
      return enqueueOperation(() => updates.startUpdates(onPositions));
    },

    stopUpdates() {
      return enqueueOperation(() => updates.stopUpdates());
    },
  };
}

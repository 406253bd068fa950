import { createFakePermission } from './permission.js';

export function createFakeLocation() {
  const permission = createFakePermission();
  let areServicesEnabled = true;
  let currentPoint = { lat: 45.5231, lng: -122.6765 };
  let positionListener = null;

  function assertPermission() {
    if (!permission.isPermissionGranted()) throw new Error('Location permission is not granted');
  }

  return {
    ...permission,
    areServicesEnabled: async () => areServicesEnabled,
    async getCurrentPoint() {
      assertPermission();
      if (!areServicesEnabled) throw new Error('Location services are disabled');
      return currentPoint;
    },
    async startUpdates(onPositions) {
      assertPermission();
      positionListener = onPositions;
    },
    async stopUpdates() {
      positionListener = null;
    },

    // Controls

    setServicesEnabled(value) {
      areServicesEnabled = value;
    },
    setCurrentPoint(point) {
      currentPoint = point;
    },
    isUpdating: () => positionListener !== null,

    /** Delivers `positions` while updates run. Only `lat` and `lng` are required. */
    async emitPositions(positions) {
      if (!areServicesEnabled) return;
      const defaults = { heading: 0, speed: 10, at: new Date().toISOString() };
      await positionListener?.(positions.map((position) => ({ ...defaults, ...position })));
    },
  };
}

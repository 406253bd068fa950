export * from './absenceSchemas.js';
export * from './rideChanges.js';
export * from './riderTrips.js';
export * from './tripProgress.js';

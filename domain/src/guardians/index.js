export * from './absenceSchemas.js';
export * from './riderTrips.js';

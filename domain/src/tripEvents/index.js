export * from './applyTripEvent.js';
export * from './rideStates.js';
export * from './tripEventSchemas.js';

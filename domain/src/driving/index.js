export * from './confirmationReasons.js';
export * from './legs.js';
export * from './positionSampling.js';
export * from './rejectedRides.js';
export * from './stopGroups.js';
export * from './undoTargets.js';

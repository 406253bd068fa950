export * from './eta.js';
export * from './positionRules.js';
export * from './positionSchemas.js';

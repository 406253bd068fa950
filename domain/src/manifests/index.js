export * from './manifestErrors.js';
export * from './manifestSchemas.js';
export * from './manifestSummary.js';
export * from './manifestWarnings.js';
export * from './matchStops.js';
export * from './occupancy.js';
export * from './spans.js';
export * from './validateManifest.js';

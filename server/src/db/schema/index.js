export * from './accounts.js';
export * from './manifests.js';
export * from './notifications.js';
export * from './organizations.js';
export * from './records.js';
export * from './schedules.js';
export * from './system.js';
export * from './tracking.js';

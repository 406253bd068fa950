export * from './expandSchedule.js';
export * from './scheduleSchemas.js';

export * from './expandSchedule.js';
export * from './scheduleSchemas.js';
export * from './closurePeriods.js';
export * from './scheduleCalendar.js';

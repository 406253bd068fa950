export * from './closurePeriods.js';
export * from './expandSchedule.js';
export * from './scheduleCalendar.js';
export * from './scheduleSchemas.js';
export * from './scheduleSummary.js';

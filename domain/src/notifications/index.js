export * from './alertSettings.js';
export * from './notificationSchemas.js';
export * from './timedAlertRules.js';

export * from './accountSchemas.js';
export * from './organizationSchemas.js';
export * from './subscriptions.js';

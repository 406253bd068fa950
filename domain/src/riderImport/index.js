export * from './importFields.js';
export * from './pinSchemas.js';
export * from './proposeColumnMapping.js';

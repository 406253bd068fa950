export * from './recordSchemas.js';

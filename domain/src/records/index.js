export * from './coordinateText.js';
export * from './placeFormSchema.js';
export * from './recordSchemas.js';

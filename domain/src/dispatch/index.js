export * from './boardEntries.js';
export * from './dispatchActions.js';
export * from './manifestProblems.js';
export * from './mergeSummaries.js';
export * from './reportedEvents.js';

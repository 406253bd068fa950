export * from './addRiderStops.js';
export * from './alternativeResources.js';
export * from './availability.js';
export * from './copyStops.js';
export * from './dayTimeline.js';
export * from './editorSchemas.js';
export * from './editStops.js';
export * from './initialPlans.js';
export * from './optimizeStopOrder.js';
export * from './planInputs.js';
export {
  createPlan,
  createTemplateStops,
  getPlanStartDate,
  isRepeatingPlan,
  updatePlan,
} from './plans.js';
export { validateRepeatingManifest } from './repeatingManifests.js';
export * from './repetition.js';
export * from './resourceConflicts.js';
export { getDefaultPlace, listMissingDefaultPlaces } from './riderStops.js';
export * from './stopDates.js';
export * from './suggestStopTimes.js';
export * from './validatePlan.js';
export { DEFAULT_DWELL_MINUTES, DEFAULT_PLANNING_SPEED_KMH } from './visits.js';
export * from './weekdays.js';

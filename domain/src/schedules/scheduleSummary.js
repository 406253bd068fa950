import { listManifestRiderIds } from '../manifests/index.js';
import { sortScheduleStops } from './expandSchedule.js';

/** Replaces a schedule's stops with the counts and times that a list shows. */
export function summarizeSchedule(schedule) {
  const { stops, ...summary } = schedule;
  const sortedStops = sortScheduleStops(stops);
  return {
    ...summary,
    stopCount: stops.length,
    riderCount: listManifestRiderIds(schedule).length,
    firstLocalTime: sortedStops[0]?.localTime ?? null,
    lastLocalTime: sortedStops.at(-1)?.localTime ?? null,
  };
}

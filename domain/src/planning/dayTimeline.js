import {
  addDays,
  addMinutes,
  getMinutesBetween,
  groupBy,
  indexById,
  resolveLocalTime,
  sortBy,
} from '../common/index.js';
import { areSpansOverlapping } from '../manifests/index.js';

const DEFAULT_START_TIME = '05:00';
const DEFAULT_END_TIME = '22:00';

/** Returns the span from a date's midnight to the next, which a DST change makes 23 or 25 hours. */
export function getDateSpan(date, timeZone) {
  return {
    spanStart: resolveLocalTime(date, '00:00', timeZone),
    spanEnd: resolveLocalTime(addDays(date, 1), '00:00', timeZone),
  };
}

/** Lists the distinct summaries that take up time on `date`. Cancelled manifests take up none. */
export function listTimelineManifests(summaries, date, timeZone) {
  const dateSpan = getDateSpan(date, timeZone);
  return [...indexById(summaries).values()].filter(
    (summary) => summary.status !== 'cancelled' && areSpansOverlapping(summary, dateSpan),
  );
}

/** Lists the start of each hour from 05:00 to 22:00, and of any more hours of `date` that `spans` need. */
export function listTimelineHours(spans, date, timeZone) {
  const bounds = [
    resolveLocalTime(date, DEFAULT_START_TIME, timeZone),
    resolveLocalTime(date, DEFAULT_END_TIME, timeZone),
    ...spans.flatMap(({ spanStart, spanEnd }) => [spanStart, spanEnd]),
  ].sort();
  const { spanStart: dayStart, spanEnd: dayEnd } = getDateSpan(date, timeZone);
  const hourCount = Math.ceil(getMinutesBetween(dayStart, dayEnd) / 60);
  const hours = Array.from({ length: hourCount }, (_, index) => addMinutes(dayStart, index * 60));
  return hours.filter((hour) => addMinutes(hour, 60) > bounds[0] && hour < bounds.at(-1));
}

/** Splits summaries into lanes without overlap. Only a draft can need a second lane. */
function assignLanes(summaries) {
  const lanes = [];
  for (const summary of sortBy(summaries, ({ spanStart }) => spanStart)) {
    const freeLane = lanes.find((lane) => !areSpansOverlapping(lane.at(-1), summary));
    if (freeLane) freeLane.push(summary);
    else lanes.push([summary]);
  }
  return lanes;
}

/**
 * Lists `{ id, resource, lanes }` per 'driver' or 'vehicle': first the unassigned drafts, whose
 * `resource` is null, then the busy resources, then the free ones. A resource that is not among
 * `activeResources` has a row only while it has manifests.
 */
export function listTimelineRows(summaries, resourceType, activeResources) {
  const summariesByResourceId = groupBy(summaries, (summary) => summary[`${resourceType}Id`]);
  const assignedResources = summaries.map((summary) => summary[resourceType]).filter(Boolean);
  const resources = [...indexById([...activeResources, ...assignedResources]).values()];
  const rows = [null, ...resources].map((resource) => ({
    id: resource?.id ?? 'unassigned',
    resource,
    lanes: assignLanes(summariesByResourceId.get(resource?.id ?? null) ?? []),
  }));
  return [
    ...rows.filter((row) => row.lanes.length > 0),
    ...rows.filter((row) => row.lanes.length === 0 && row.resource),
  ];
}

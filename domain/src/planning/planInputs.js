import { getWeekday, sortStops } from '../common/index.js';
import { calculateSpan, listManifestRiderIds } from '../manifests/index.js';
import {
  expandScheduleDate,
  listScheduleDates,
  listStopsOnWeekday,
  sortScheduleStops,
} from '../schedules/index.js';
import { getPlanStartDate, isRepeatingPlan, updatePlan } from './plans.js';
import { findRepetitionError } from './repetition.js';
import { convertToScheduleStops } from './stopDates.js';

function convertSharedFields({ name, kind, driver, vehicle, passengerCount, riders }) {
  return {
    name,
    kind,
    driverId: driver?.id ?? null,
    vehicleId: vehicle?.id ?? null,
    passengerCount,
    riderIds: riders.map((rider) => rider.id),
  };
}

function convertStopFields({ id, riderId, type, place, escortCount }) {
  return { id, riderId, type, place, escortCount };
}

/** Returns the API's manifest input without `status`. A repeating plan gives its first date. */
export function convertToManifestInput(plan, timeZone) {
  const { date, stops } = updatePlan(plan, { weekdays: null }, timeZone);
  return {
    ...convertSharedFields(plan),
    date,
    stops: stops.map((stop) => ({ ...convertStopFields(stop), scheduledAt: stop.scheduledAt })),
  };
}

export function convertToScheduleInput(plan, timeZone) {
  return {
    ...convertSharedFields(plan),
    weekdays: plan.weekdays,
    startDate: getPlanStartDate(plan),
    effectiveDate: plan.date,
    endDate: plan.endDate,
    excludedDates: plan.excludedDates,
    stops: convertToScheduleStops(plan.stops, timeZone).map((stop) => ({
      ...convertStopFields(stop),
      localTime: stop.localTime,
      dayOffset: stop.dayOffset,
      weekdays: stop.weekdays,
    })),
  };
}

// Only each weekday's first and last stop are resolved, so the cost does not grow with the stops.
function listScheduleSpans(plan, timeZone) {
  const stops = sortScheduleStops(convertToScheduleStops(plan.stops, timeZone));
  const schedule = { ...plan, startDate: plan.date, stops };
  const stopsByWeekday = new Map(
    plan.weekdays.map((weekday) => [weekday, listStopsOnWeekday(schedule, weekday)]),
  );
  return listScheduleDates(schedule).map((date) => {
    const dateStops = stopsByWeekday.get(getWeekday(date));
    const boundaryStops = [dateStops[0], dateStops.at(-1)];
    return calculateSpan(expandScheduleDate({ stops: boundaryStops }, date, timeZone));
  });
}

function listPlanSpans(plan, timeZone) {
  if (plan.stops.length === 0) return [];
  if (!isRepeatingPlan(plan)) return [calculateSpan({ stops: sortStops(plan.stops) })];
  return findRepetitionError(plan) ? [] : listScheduleSpans(plan, timeZone);
}

/** Returns the API's availability query for a plan or a stored manifest. */
export function convertToAvailabilityQuery(plan, timeZone) {
  return {
    date: plan.date,
    spans: listPlanSpans(plan, timeZone),
    riderIds: listManifestRiderIds({ ...plan, ...convertSharedFields(plan) }),
  };
}

import { z } from 'zod';
import {
  addMinutes,
  getMinutesBetween,
  groupBy,
  hasCoordinates,
  instantSchema,
  sortBy,
} from '../common/index.js';
import { estimateLegMinutes, listVisits } from './visits.js';

const optionsSchema = z.object({
  anchor: z.enum(['arrive_by', 'leave_at']),
  anchorAt: instantSchema,
  speedKmh: z.number().positive().optional(),
  dwellMinutes: z.number().nonnegative().optional(),
});

// A round is a set of stops whose pickups are all served before its dropoffs.

/** Round N holds each rider's Nth pickup and Nth dropoff. */
function splitRiderRounds(stops) {
  const countByKey = new Map();
  const roundsByIndex = groupBy(stops, (stop) => {
    const key = `${stop.riderId}:${stop.type}`;
    const roundIndex = countByKey.get(key) ?? 0;
    countByKey.set(key, roundIndex + 1);
    return roundIndex;
  });
  return [...roundsByIndex.values()];
}

/** A new round begins where the group boards again after a dropoff. */
function splitGroupRounds(stops) {
  const rounds = [[]];
  for (const stop of stops) {
    const round = rounds.at(-1);
    const isBoardingAgain = isPickup(stop) && round.some(isPickup) && !isPickup(round.at(-1));
    if (isBoardingAgain) rounds.push([stop]);
    else round.push(stop);
  }
  return rounds;
}

function isPickup(stop) {
  return stop.type === 'pickup';
}

function calculateCentroid(stops) {
  const points = stops.map((stop) => stop.place).filter(hasCoordinates);
  if (points.length === 0) return undefined;
  return {
    lat: points.reduce((sum, point) => sum + point.lat, 0) / points.length,
    lng: points.reduce((sum, point) => sum + point.lng, 0) / points.length,
  };
}

function planVisits(stops) {
  const hasRiders = stops.some((stop) => stop.riderId);
  const visits = [];
  for (const round of hasRiders ? splitRiderRounds(stops) : splitGroupRounds(stops)) {
    const pickups = round.filter(isPickup);
    const dropoffs = round.filter((stop) => !isPickup(stop));
    // Each order depends on the other, so a first estimate picks the dropoff that pickups lead to.
    const destination = listVisits(dropoffs, { origin: calculateCentroid(pickups) })[0]?.place;
    visits.push(...listVisits(pickups, { origin: visits.at(-1)?.place, destination }));
    visits.push(...listVisits(dropoffs, { origin: visits.at(-1)?.place }));
  }
  return visits;
}

/** Maps each pickup that directly follows a dropoff of its rider, or its group, to that dropoff. */
function mapPreviousDropoffs(stops) {
  const dropoffByPickup = new Map();
  for (const riderStops of groupBy(stops, (stop) => stop.riderId ?? null).values()) {
    riderStops.forEach((stop, index) => {
      const previousStop = riderStops[index - 1];
      if (isPickup(stop) && previousStop?.type === 'dropoff') {
        dropoffByPickup.set(stop, previousStop);
      }
    });
  }
  return dropoffByPickup;
}

/** Returns a Map, in visiting order, from each stop to its minutes after the first stop. */
function calculateOffsets(stops, travelOptions) {
  const visits = planVisits(stops);
  const dropoffByPickup = mapPreviousDropoffs(stops);
  const offsetByStop = new Map();
  const getEarliestOffset = (stop) => {
    const dropoff = dropoffByPickup.get(stop);
    if (!offsetByStop.has(dropoff)) return 0;
    const layoverMinutes = Math.ceil(getMinutesBetween(dropoff.scheduledAt, stop.scheduledAt));
    return offsetByStop.get(dropoff) + layoverMinutes;
  };
  let offset = 0;
  visits.forEach((visit, index) => {
    if (index > 0) {
      offset += estimateLegMinutes(visits[index - 1].place, visit.place, travelOptions);
    }
    offset = Math.max(offset, ...visit.stops.map(getEarliestOffset));
    for (const stop of visit.stops) offsetByStop.set(stop, offset);
  });
  return offsetByStop;
}

/**
 * Returns `stops` in a suggested visiting order, pickups before dropoffs, with new `scheduledAt`
 * values. `options` is `{ anchor, anchorAt, speedKmh?, dwellMinutes? }`: 'arrive_by' puts the last
 * stop at `anchorAt`, and 'leave_at' the first. Return rides follow the outbound rides, and keep at
 * least their current layover, because that is the time of the appointment or activity.
 */
export function suggestStopTimes(stops, options) {
  const { anchor, anchorAt, ...travelOptions } = optionsSchema.parse(options);
  const offsetByStop = calculateOffsets(
    sortBy(stops, (stop) => stop.scheduledAt),
    travelOptions,
  );
  const anchorOffset = anchor === 'arrive_by' ? Math.max(...offsetByStop.values()) : 0;
  return [...offsetByStop].map(([stop, offset]) => ({
    ...stop,
    scheduledAt: addMinutes(anchorAt, offset - anchorOffset),
  }));
}

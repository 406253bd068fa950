import { randomUUID } from 'node:crypto';
import {
  addMinutes,
  applyTripEvent,
  calculateBearingDegrees,
  calculateDistanceMeters,
  getSecondsBetween,
  groupConsecutiveStops,
  isOpenStop,
  ROAD_DISTANCE_FACTOR,
} from '@ridebell/domain';

// A scripted drive is a function of the manifest and the time, so it resumes after any restart.
// `script.delay` is `{ minutes, note }`, and applies from the first stop onward.
// `script.noShowRiderName` names a rider who is not at their pickup.

const DWELL_MINUTES = 0.5;
const MINUTES_TO_DELAY_REPORT = 4;

function listVisits(manifest, { delay }) {
  return groupConsecutiveStops(manifest.stops).map((stops, index) => {
    const [{ place, type, scheduledAt }] = stops;
    const arrivalAt = addMinutes(scheduledAt, delay && index > 0 ? delay.minutes : 0);
    return {
      openStops: stops.filter(isOpenStop),
      place,
      type,
      arrivalAt,
      departureAt: addMinutes(arrivalAt, DWELL_MINUTES),
    };
  });
}

function listStopEvents(visits, { noShowRiderName }) {
  function getDepartureKind({ type, rider }) {
    if (type === 'dropoff') return 'check_out';
    return rider.name === noShowRiderName ? 'no_show' : 'check_in';
  }
  return visits.flatMap(({ openStops, arrivalAt, departureAt }) => [
    ...openStops.map((stop) => ({ kind: 'arrive', stopId: stop.id, at: arrivalAt })),
    ...openStops.map((stop) => ({
      kind: getDepartureKind(stop),
      stopId: stop.id,
      at: departureAt,
    })),
  ]);
}

function listGroupEvents(visits, { delay }, lastEventAt) {
  const statuses = visits.flatMap(({ type, arrivalAt, departureAt }, index) => [
    { groupStatus: `arrived_${type}`, at: arrivalAt },
    { groupStatus: index === visits.length - 1 ? 'completed' : 'in_transit', at: departureAt },
    ...(delay && index === 0
      ? [
          {
            groupStatus: 'delayed',
            note: delay.note,
            at: addMinutes(arrivalAt, MINUTES_TO_DELAY_REPORT),
          },
        ]
      : []),
  ]);
  // Group statuses are accepted in any order, so only the time shows which ones were recorded.
  return statuses
    .filter(({ at }) => !lastEventAt || at > lastEventAt)
    .map((status) => ({ kind: 'group_status', ...status }));
}

/** Lists the events that the driver would have recorded by `now` and that `manifest` still accepts. */
export function listDueEvents(manifest, script, now) {
  const visits = listVisits(manifest, script);
  const scriptedEvents = [
    { kind: 'start_manifest', at: manifest.spanStart },
    ...(manifest.kind === 'group'
      ? listGroupEvents(visits, script, manifest.lastEventAt)
      : listStopEvents(visits, script)),
  ];
  const dueEvents = [];
  let currentManifest = manifest;
  for (const fields of scriptedEvents.filter(({ at }) => at <= now)) {
    const event = { id: randomUUID(), ...fields };
    const outcome = applyTripEvent(currentManifest, { ...event, byRole: 'driver' });
    if (outcome.status === 'applied') dueEvents.push(event);
    currentManifest = outcome.manifest;
  }
  return dueEvents;
}

/** Returns the vehicle's position at `at`. It starts at the last stop and drives straight legs. */
export function calculateScriptedPosition(manifest, script, at) {
  const visits = listVisits(manifest, script);
  const origin = { place: visits.at(-1).place, departureAt: manifest.spanStart };
  const { place: from, departureAt } = visits.findLast((visit) => visit.arrivalAt <= at) ?? origin;
  const nextVisit = visits.find((visit) => visit.arrivalAt > at);
  if (!nextVisit || at < departureAt)
    return { lat: from.lat, lng: from.lng, heading: null, speed: 0, at };

  const { place: to, arrivalAt } = nextVisit;
  const legSeconds = getSecondsBetween(departureAt, arrivalAt);
  const legFraction = getSecondsBetween(departureAt, at) / legSeconds;
  return {
    lat: from.lat + (to.lat - from.lat) * legFraction,
    lng: from.lng + (to.lng - from.lng) * legFraction,
    heading: calculateBearingDegrees(from, to),
    speed: (calculateDistanceMeters(from, to) * ROAD_DISTANCE_FACTOR) / legSeconds,
    at,
  };
}

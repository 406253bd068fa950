import {
  calculateDistanceMeters,
  formatDistance,
  formatDuration,
  formatPlace,
  formatTime,
  formatTimeRange,
  getLocalTime,
  getSecondsBetween,
  groupBy,
  hasCoordinates,
  isFinishedStop,
  isOpenStop,
  listRides,
  ROAD_DISTANCE_FACTOR,
} from '../common/index.js';

const MAX_LEG_SPEED_METERS_PER_SECOND = 100 / 3.6;
// Stop times have minute precision, so stops with equal times can be this far apart.
const MIN_LEG_SECONDS = 30;
const EARLIEST_USUAL_LOCAL_TIME = '05:00';

/** Lists the periods in which riders travel, as `{ rider, stopId, startAt, endAt }`. */
export function listRiderPeriods({ kind, stops, riders = [] }) {
  if (stops.length === 0) return [];
  const createPeriod = (rider, firstStop, lastStop) => ({
    rider,
    stopId: firstStop.id,
    startAt: firstStop.scheduledAt,
    endAt: lastStop.scheduledAt,
  });
  if (kind === 'group') return riders.map((rider) => createPeriod(rider, stops[0], stops.at(-1)));
  return listRides(stops)
    .filter(({ pickup }) => !isFinishedStop(pickup))
    .map(({ pickup, dropoff }) => createPeriod(pickup.rider, pickup, dropoff ?? pickup));
}

function arePeriodsOverlapping(first, second) {
  return (
    first.startAt === second.startAt ||
    (first.startAt < second.endAt && second.startAt < first.endAt)
  );
}

function listRiderOverlapWarnings(manifest, riderBookings, organization) {
  if (riderBookings.length === 0) return [];
  const bookingsByRiderId = groupBy(riderBookings, (booking) => booking.riderId);
  return listRiderPeriods(manifest).flatMap((period) => {
    const booking = bookingsByRiderId
      .get(period.rider.id)
      ?.find((candidate) => arePeriodsOverlapping(candidate, period));
    if (!booking) return [];
    const times = formatTimeRange(booking.startAt, booking.endAt, organization);
    const message = `${period.rider.name} is also on ${booking.manifestName} (${times})`;
    return [{ code: 'rider_overlap', message, stopId: period.stopId }];
  });
}

function listSpeedWarnings(stops, organization) {
  const pinnedStops = stops.filter((stop) => hasCoordinates(stop.place));
  return pinnedStops.slice(1).flatMap((stop, previousIndex) => {
    const previousStop = pinnedStops[previousIndex];
    const meters = calculateDistanceMeters(previousStop.place, stop.place) * ROAD_DISTANCE_FACTOR;
    const seconds = getSecondsBetween(previousStop.scheduledAt, stop.scheduledAt);
    if (meters <= MAX_LEG_SPEED_METERS_PER_SECOND * Math.max(seconds, MIN_LEG_SECONDS)) return [];
    const leg = `${formatDistance(meters, organization.distanceUnit)} in ${formatDuration(seconds / 60)}`;
    const message = `Not enough time to reach ${formatPlace(stop.place)}: ${leg}`;
    return [{ code: 'leg_too_fast', message, stopId: stop.id }];
  });
}

function listTimeWarnings(stops, organization, now) {
  const warnings = [];
  const pastStop = stops.find((stop) => stop.scheduledAt < now);
  if (pastStop) {
    const message = `${formatTime(pastStop.scheduledAt, organization)} is in the past`;
    warnings.push({ code: 'time_in_past', message, stopId: pastStop.id });
  }
  const nightStop = stops.find(
    (stop) => getLocalTime(stop.scheduledAt, organization.timeZone) < EARLIEST_USUAL_LOCAL_TIME,
  );
  if (nightStop) {
    const message = `${formatTime(nightStop.scheduledAt, organization)} is at night. Did you mean the afternoon?`;
    warnings.push({ code: 'time_at_night', message, stopId: nightStop.id });
  }
  return warnings;
}

/**
 * Lists likely mistakes that do not block a save, as `{ code, message, stopId }`.
 * `riderBookings` are the riders' other trips: `{ riderId, manifestName, startAt, endAt }`.
 */
export function listManifestWarnings(manifest, { organization, now, riderBookings = [] }) {
  const plannedStops = manifest.stops.filter((stop) => !stop.state || isOpenStop(stop));
  return [
    ...listRiderOverlapWarnings(manifest, riderBookings, organization),
    ...listSpeedWarnings(plannedStops, organization),
    ...listTimeWarnings(plannedStops, organization, now),
  ];
}

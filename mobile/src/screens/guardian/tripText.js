import {
  formatDate,
  formatDuration,
  formatPlace,
  formatRelativeDate,
  formatTime,
  getDaysBetween,
  getLocalDate,
  GROUP_STATUS_LABELS,
} from '@ridebell/domain';
import { isOwnRider } from '../../utils/riderText';
import { joinDetails } from '../../utils/text';

/** Returns the `{ icon, title, message }` for a provider whose subscription has ended. */
export function describeUnavailableService(organization) {
  return {
    icon: 'pause-circle',
    title: 'Service unavailable from provider',
    message: `Tracking and alerts are off. Ask ${organization.name} about trips.`,
  };
}

/** Formats the day of `instant` for use inside a sentence: 'today' or 'on Tue 12 Jan'. */
export function formatDayPhrase(instant, now, { timeZone }) {
  const date = getLocalDate(instant, timeZone);
  const today = getLocalDate(now, timeZone);
  const isAdjacent = Math.abs(getDaysBetween(today, date)) <= 1;
  return isAdjacent ? formatRelativeDate(date, today).toLowerCase() : `on ${formatDate(date)}`;
}

/** Formats 'tomorrow at 07:50'. */
export function formatDayAndTime(instant, now, organization) {
  return `${formatDayPhrase(instant, now, organization)} at ${formatTime(instant, organization)}`;
}

export function formatRemainingTime(estimate) {
  return `${formatDuration(estimate.remainingMinutes)} away`;
}

/** Returns `{ caption, instant }`: the one time that matters now, for a result of `useTripTracking`. */
export function describeKeyTime(trip, { stop, estimate, now }, organization) {
  if (!stop) {
    const { place, checkInAt, checkOutAt } = trip.stops.at(-1);
    return { caption: `Left ${formatPlace(place)}`, instant: checkOutAt ?? checkInAt };
  }
  const place = formatPlace(stop.place);
  if (stop.state === 'arrived') {
    return { caption: `${trip.vehicleLabel} arrived at ${place}`, instant: stop.arrivedAt };
  }
  const instant = estimate?.arrivalAt ?? stop.scheduledAt;
  const caption =
    stop.type === 'pickup'
      ? `Pickup ${formatDayPhrase(instant, now, organization)} at ${place}`
      : `Arrives at ${place}`;
  return { caption, instant };
}

/** Returns a sentence on why a trip is not going as planned. It is empty otherwise. */
export function describeTripProblem(trip, now) {
  if (trip.status === 'cancelled') {
    return joinDetails(['The rest of this trip was cancelled', trip.cancellationNote]);
  }
  if (trip.isOverdue) return "The driver hasn't recorded the end of this trip";
  if (trip.status === 'scheduled' && now > trip.pickupAt) {
    return "The driver hasn't started this trip yet";
  }
  return joinDetails([trip.groupStatus === 'delayed' && 'Running late', trip.groupNote]);
}

const EVENT_STYLES = {
  arrive: { icon: 'location', iconTone: 'info', label: 'Vehicle arrived' },
  check_in: {
    icon: 'checkmark-circle',
    iconTone: 'success',
    label: 'Got on',
    ownLabel: 'You got on',
  },
  check_out: { icon: 'flag', iconTone: 'neutral', label: 'Dropped off', ownLabel: 'You got off' },
  no_show: { icon: 'alert-circle', iconTone: 'danger', label: 'Marked as a no-show' },
  cancel_stop: { icon: 'close-circle', iconTone: 'neutral', label: 'Another trip was cancelled' },
  group_status: { icon: 'people', iconTone: 'neutral', label: 'Update from the driver' },
};

/** Returns the IconLine props for a rider's `latestEvent`. */
export function describeLatestEvent(rider, now) {
  const { organization, latestEvent } = rider;
  const { kind, at, groupStatus, place, stopType } = latestEvent;
  const { icon, iconTone, label, ownLabel = label } = EVENT_STYLES[kind];
  const groupLabel = groupStatus !== 'other' && GROUP_STATUS_LABELS[groupStatus];
  const subject = groupLabel || (isOwnRider(rider) ? ownLabel : label);
  if (getLocalDate(at, organization.timeZone) !== getLocalDate(now, organization.timeZone)) {
    return { icon, iconTone, text: `${subject} ${formatDayAndTime(at, now, organization)}` };
  }
  // A check-out can be recorded at the ride's pickup, which is not where the rider got off.
  const isAtPlace = kind === 'check_out' ? stopType === 'dropoff' : kind !== 'cancel_stop';
  const text = joinDetails([
    `${subject} at ${formatTime(at, organization)}`,
    isAtPlace && place && formatPlace(place),
  ]);
  return { icon, iconTone, text };
}

/** Formats what the driver recorded at a stop, as 'Arrived 07:51 · Got on 07:52'. It may be empty. */
export function formatRecordedTimes(trip, stop, organization) {
  const isLastStop = stop === trip.stops.at(-1);
  const laterTimes =
    trip.kind === 'group'
      ? { Left: stop.checkInAt ?? stop.checkOutAt }
      : {
          'Got on': stop.checkInAt,
          'No-show': stop.noShowAt,
          'Got off': isLastStop && stop.checkOutAt,
        };
  return joinDetails(
    Object.entries({ Arrived: stop.arrivedAt, ...laterTimes }).map(
      ([label, instant]) => instant && `${label} ${formatTime(instant, organization)}`,
    ),
  );
}

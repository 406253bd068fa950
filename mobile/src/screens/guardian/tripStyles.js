import { getTripPhase, isFinishedTrip } from '@ridebell/domain';
import { getManifestStatusStyle } from '../../utils/statusStyles';

const PHASE_STYLES = {
  scheduled: { label: 'Scheduled', tone: 'info' },
  on_the_way: { label: 'On the way', tone: 'success' },
  at_pickup: { label: 'At the stop', tone: 'info' },
  on_board: { label: 'On board', tone: 'success' },
  at_dropoff: { label: 'At drop-off', tone: 'info' },
  dropped_off: { label: 'Dropped off', tone: 'success' },
  no_show: { label: 'No-show', tone: 'danger' },
  not_riding: { label: 'Not riding', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
};

// Nobody checks a group's riders in or out, so its labels make no claim about one rider.
const GROUP_PHASE_STYLES = {
  ...PHASE_STYLES,
  on_board: { label: 'In transit', tone: 'success' },
  dropped_off: { label: 'Completed', tone: 'success' },
};

/** Returns the `{ label, tone }` of a trip's StatusChip. */
export function getTripStyle(trip) {
  if (trip.groupStatus === 'delayed') return getManifestStatusStyle(trip);
  return (trip.kind === 'group' ? GROUP_PHASE_STYLES : PHASE_STYLES)[getTripPhase(trip)];
}

/** A past trip that its driver never started or finished is no longer scheduled or on the way. */
export function getPastTripStyle(trip) {
  return isFinishedTrip(trip) ? getTripStyle(trip) : { label: 'Not recorded', tone: 'neutral' };
}

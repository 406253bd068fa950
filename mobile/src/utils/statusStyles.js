import { GROUP_STATUS_LABELS } from '@ridebell/domain';

// Each entry is the `{ label, tone }` of a StatusChip.

export const MANIFEST_STATUS_STYLES = {
  draft: { label: 'Draft', tone: 'neutral' },
  scheduled: { label: 'Scheduled', tone: 'info' },
  in_progress: { label: 'In progress', tone: 'success' },
  completed: { label: 'Completed', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
};

export const STOP_STATE_STYLES = {
  pending: { label: 'Scheduled', tone: 'neutral' },
  arrived: { label: 'Arrived', tone: 'info' },
  onboard: { label: 'On board', tone: 'success' },
  done: { label: 'Done', tone: 'success' },
  no_show: { label: 'No-show', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
};

export const STOP_TYPE_STYLES = {
  pickup: { label: 'Pickup', tone: 'accent' },
  dropoff: { label: 'Drop-off', tone: 'info' },
};

export const PROBLEM_STYLES = {
  cancelled_with_riders: { label: 'Still on board', tone: 'danger' },
  check_out_overdue: { label: 'Still on board', tone: 'danger' },
  not_started: { label: 'Not started', tone: 'danger' },
  sharing_overdue: { label: 'Overdue', tone: 'danger' },
  no_gps: { label: 'No GPS', tone: 'danger' },
  delayed: { label: GROUP_STATUS_LABELS.delayed, tone: 'accent' },
  late: { label: 'Late', tone: 'accent' },
};

const GROUP_STATUS_TONES = {
  in_transit: 'success',
  arrived_pickup: 'info',
  arrived_dropoff: 'info',
  delayed: 'accent',
  other: 'accent',
};

/** A group manifest in progress shows its group status. */
export function getManifestStatusStyle({ status, groupStatus }) {
  if (status !== 'in_progress' || !groupStatus) return MANIFEST_STATUS_STYLES[status];
  return { label: GROUP_STATUS_LABELS[groupStatus], tone: GROUP_STATUS_TONES[groupStatus] };
}

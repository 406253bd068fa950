import { getMinutesBetween } from '../common/index.js';
import { CHECK_OUT_GRACE_MINUTES, DELAY_THRESHOLD_MINUTES } from '../notifications/index.js';
import { isLivePosition, isSharingOverdue } from '../positions/index.js';

/** What can be wrong with a manifest, most urgent first. */
export const MANIFEST_PROBLEMS = [
  'cancelled_with_riders',
  'check_out_overdue',
  'not_started',
  'sharing_overdue',
  'no_gps',
  'delayed',
  'late',
];

function isCheckOutOverdue({ checkOutDueAt }, now) {
  return Boolean(checkOutDueAt) && getMinutesBetween(checkOutDueAt, now) >= CHECK_OUT_GRACE_MINUTES;
}

function findTrackingProblem(summary, { position, isConnected, now }) {
  if (isSharingOverdue(summary, now)) return 'sharing_overdue';
  if (!isConnected) return null;
  if (!isLivePosition(position, now)) return 'no_gps';
  return position.delayMinutes >= DELAY_THRESHOLD_MINUTES ? 'late' : null;
}

/**
 * Lists a manifest's `MANIFEST_PROBLEMS`. `tracking` is `{ position, isConnected, now }`. A viewer
 * who is not connected receives no positions, so their absence then says nothing about the vehicle.
 */
export function listManifestProblems(summary, tracking) {
  const { status, nextStopAt, onboardCount, groupStatus } = summary;
  if (status === 'cancelled' && onboardCount > 0) return ['cancelled_with_riders'];
  if (status === 'scheduled' && nextStopAt && nextStopAt <= tracking.now) return ['not_started'];
  if (status !== 'in_progress') return [];
  const problems = [
    isCheckOutOverdue(summary, tracking.now) && 'check_out_overdue',
    groupStatus === 'delayed' && 'delayed',
    findTrackingProblem(summary, tracking),
  ];
  return MANIFEST_PROBLEMS.filter((problem) => problems.includes(problem));
}

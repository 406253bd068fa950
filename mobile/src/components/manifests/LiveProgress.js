import {
  addMilliseconds,
  formatDuration,
  formatTime,
  formatTimeRange,
  SECOND_MS,
} from '@ridebell/domain';
import { useOrganization } from '../../context/SessionProvider';
import { useLivePositionText } from '../../hooks/useRealtime';
import ManifestProgress from './ManifestProgress';

// A smaller delay is within the error of the ETA.
const MIN_SHOWN_DELAY_MINUTES = 3;

function formatEstimate({ at, etas, delayMinutes }, organization) {
  const arrivalAt = addMilliseconds(at, etas[0].etaSeconds * SECOND_MS);
  const lateness =
    delayMinutes >= MIN_SHOWN_DELAY_MINUTES ? `${formatDuration(delayMinutes)} late` : 'On time';
  return `ETA ${formatTime(arrivalAt, organization)} · ${lateness}`;
}

function formatSchedule({ status, firstStopAt, nextStopAt, lastStopAt, endedAt }, organization) {
  if (status === 'completed') return `Ended ${formatTime(endedAt, organization)}`;
  if (status === 'in_progress' && nextStopAt) return `Next ${formatTime(nextStopAt, organization)}`;
  return formatTimeRange(firstStopAt, lastStopAt, organization);
}

/** A board entry's progress, with the ETA of its next stop or, without GPS, the scheduled time. */
export default function LiveProgress({ entry, tone }) {
  const organization = useOrganization();
  const { manifest, problems, hasLivePosition } = entry;
  const estimate = useLivePositionText(manifest.id, (position) =>
    hasLivePosition && position?.etas.length > 0 ? formatEstimate(position, organization) : null,
  );
  if (manifest.status === 'draft' || manifest.status === 'cancelled') return null;
  return (
    <ManifestProgress
      manifest={manifest}
      tone={tone}
      detail={estimate ?? formatSchedule(manifest, organization)}
      detailTone={problems.includes('late') ? 'accent' : 'neutral'}
    />
  );
}

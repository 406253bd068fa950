import {
  calculateDelayMinutes,
  calculateEtas,
  formatDuration,
  formatLeg,
  isLivePosition,
  SECOND_MS,
} from '@ridebell/domain';
import IconLine from '../../../components/display/IconLine';
import { useOrganization } from '../../../context/SessionProvider';
import { useNow } from '../../../hooks/useClock';
import { useOwnTrack, useSharingState } from '../../../hooks/useLocationSharing';
import { joinDetails } from '../../../utils/text';

const UPDATE_INTERVAL_MS = 10 * SECOND_MS;
const MIN_REPORTED_DELAY_MINUTES = 2;

/** The distance, direction and ETA to a stop. The phone calculates them, so they also work offline. */
export default function ApproachLine({ stopGroup }) {
  const { distanceUnit } = useOrganization();
  const { position, speeds } = useOwnTrack();
  const isSharing = useSharingState().status === 'sharing';
  const now = useNow(UPDATE_INTERVAL_MS);
  if (!isLivePosition(position, now)) {
    return <IconLine icon="navigate-outline" text={isSharing ? 'Waiting for GPS' : 'No GPS'} />;
  }

  const [{ etaSeconds }] = calculateEtas(stopGroup.stops, position, speeds);
  const delayMinutes = calculateDelayMinutes(stopGroup.scheduledAt, position, etaSeconds);
  const text = joinDetails([
    formatLeg(position, stopGroup.place, distanceUnit),
    `${formatDuration(Math.max(1, etaSeconds / 60))} away`,
    delayMinutes >= MIN_REPORTED_DELAY_MINUTES && `${formatDuration(delayMinutes)} late`,
  ]);
  return <IconLine icon="navigate" iconTone="success" text={text} />;
}

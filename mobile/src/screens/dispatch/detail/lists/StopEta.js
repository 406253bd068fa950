import { estimateArrival, formatTime, isOpenStop, SECOND_MS } from '@ridebell/domain';
import IconLine from '../../../../components/display/IconLine';
import { useOrganization } from '../../../../context/SessionProvider';
import { useNow } from '../../../../hooks/useClock';
import { useLivePositionText } from '../../../../hooks/useRealtime';

const EXPIRY_CHECK_INTERVAL_MS = 10 * SECOND_MS;

/** The ETA at the place of `stops`, while the vehicle's position is live. */
export default function StopEta({ manifestId, stops }) {
  const organization = useOrganization();
  const now = useNow(EXPIRY_CHECK_INTERVAL_MS);
  const text = useLivePositionText(manifestId, (position) => {
    const estimate = estimateArrival(stops.find(isOpenStop), position, now);
    return estimate && `ETA ${formatTime(estimate.arrivalAt, organization)}`;
  });
  return text ? <IconLine icon="navigate-outline" iconTone="success" text={text} /> : null;
}

import {
  formatDuration,
  formatPlace,
  formatTime,
  getMinutesBetween,
  SECOND_MS,
} from '@ridebell/domain';
import AppText from '../../../components/display/AppText';
import Column from '../../../components/layout/Column';
import Row from '../../../components/layout/Row';
import { useOrganization } from '../../../context/SessionProvider';
import { useNow } from '../../../hooks/useClock';

const UPDATE_INTERVAL_MS = 10 * SECOND_MS;

function formatCountdown(minutes) {
  if (minutes === 0) return 'Now';
  return minutes > 0 ? `in ${formatDuration(minutes)}` : `${formatDuration(-minutes)} ago`;
}

export default function NextStopTime({ label, stop }) {
  const organization = useOrganization();
  const minutes = Math.ceil(getMinutesBetween(useNow(UPDATE_INTERVAL_MS), stop.scheduledAt));
  return (
    <Column gap="none">
      <AppText variant="caption" tone="neutral" numberOfLines={2}>
        {`${label} at ${formatPlace(stop.place)}`}
      </AppText>
      <Row isSpread wraps gap="tinyGap">
        <AppText variant="display" tone="accent">
          {formatTime(stop.scheduledAt, organization)}
        </AppText>
        <AppText variant="subtitle" tone={minutes < 0 ? 'danger' : 'neutral'}>
          {formatCountdown(minutes)}
        </AppText>
      </Row>
    </Column>
  );
}

import { getSecondsBetween, SECOND_MS } from '@ridebell/domain';
import IconLine from '../../../components/display/IconLine';
import { useNow } from '../../../hooks/useClock';

export default function WaitTimer({ startedAt }) {
  const seconds = Math.max(0, Math.floor(getSecondsBetween(startedAt, useNow(SECOND_MS))));
  const duration = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return <IconLine icon="hourglass-outline" tone="info" text={`Waiting ${duration}`} />;
}

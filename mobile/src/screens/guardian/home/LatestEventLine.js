import IconLine from '../../../components/display/IconLine';
import { describeLatestEvent } from '../tripText';

export default function LatestEventLine({ rider, now }) {
  const { latestEvent, cancelledTrip } = rider;
  const repeatsBanner = latestEvent?.kind === 'cancel_stop' && cancelledTrip;
  if (!latestEvent || repeatsBanner) return null;
  return <IconLine {...describeLatestEvent(rider, now)} />;
}

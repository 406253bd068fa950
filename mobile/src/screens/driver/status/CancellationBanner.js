import { formatCount } from '@ridebell/domain';
import Banner from '../../../components/feedback/Banner';

/** Warns of a cancelled manifest that still has riders on board. */
export default function CancellationBanner({ manifest }) {
  const { status, onboardCount, cancellationNote } = manifest;
  if (status !== 'cancelled' || onboardCount === 0) return null;
  return (
    <Banner
      title={`Cancelled with ${formatCount(onboardCount, 'rider')} on board`}
      message={cancellationNote ?? 'Ask dispatch where to take them.'}
    />
  );
}

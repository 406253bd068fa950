import { formatCount } from '@ridebell/domain';
import Banner from '../../../../components/feedback/Banner';
import { listShownWarnings } from '../detailText';

/** Gives the first warning. Each one is also shown at its stop. */
export default function WarningBanner({ manifest }) {
  const [warning, ...otherWarnings] = listShownWarnings(manifest);
  if (!warning) return null;
  const otherCount = formatCount(otherWarnings.length, 'more warning');
  return (
    <Banner
      tone="accent"
      title={warning.message}
      message={otherWarnings.length > 0 && `${otherCount} at the stops below`}
    />
  );
}

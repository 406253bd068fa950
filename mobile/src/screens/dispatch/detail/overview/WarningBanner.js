import { formatCount } from '@ridebell/domain';
import Banner from '../../../../components/feedback/Banner';

/** Gives the first warning. Each one is also shown at its stop. */
export default function WarningBanner({ entry: { manifest, problems } }) {
  const [warning, ...otherWarnings] = manifest.warnings.filter(
    ({ code }) => code !== 'time_in_past' || !problems.includes('not_started'),
  );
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

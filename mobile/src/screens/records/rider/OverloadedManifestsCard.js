import { formatCount } from '@ridebell/domain';
import AppText from '../../../components/display/AppText';
import IconTile from '../../../components/display/IconTile';
import ListRow from '../../../components/display/ListRow';
import Card from '../../../components/layout/Card';
import OverloadedManifestRow from './OverloadedManifestRow';

const MAX_LISTED_MANIFESTS = 3;

/** The manifests that a rider's wheelchair made too large for their vehicle, if there are any. */
export default function OverloadedManifestsCard({ manifests }) {
  if (manifests.length === 0) return null;
  return (
    <Card tone="danger">
      <ListRow
        leading={<IconTile icon="warning" tone="danger" />}
        title={formatCount(manifests.length, 'manifest no longer fits', 'manifests no longer fit')}
        subtitle="Not enough wheelchair slots"
      />
      {manifests.slice(0, MAX_LISTED_MANIFESTS).map((summary) => (
        <OverloadedManifestRow key={summary.id} summary={summary} />
      ))}
      {manifests.length > MAX_LISTED_MANIFESTS && (
        <AppText variant="caption" tone="neutral">
          The others are under Needs attention on the Manifests tab.
        </AppText>
      )}
    </Card>
  );
}

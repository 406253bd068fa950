import { formatCount, formatLongDate } from '@ridebell/domain';
import IconLine from '../../../../components/display/IconLine';
import ListRow from '../../../../components/display/ListRow';
import StatusChip from '../../../../components/display/StatusChip';
import Card from '../../../../components/layout/Card';
import LiveProgress from '../../../../components/manifests/LiveProgress';
import { getManifestStatusStyle } from '../../../../utils/statusStyles';
import { joinDetails } from '../../../../utils/text';
import { formatRiderCount } from '../detailText';

export default function SummaryCard({ entry }) {
  const { manifest } = entry;
  const { onboardCount, peakWheelchairCount } = manifest;
  const statusStyle = getManifestStatusStyle(manifest);
  const note = manifest.cancellationNote ?? manifest.groupNote;
  const facts = joinDetails([
    manifest.kind === 'group' && 'Group',
    formatRiderCount(manifest),
    onboardCount > 0 && `${onboardCount} on board`,
    peakWheelchairCount > 0 && formatCount(peakWheelchairCount, 'wheelchair'),
    manifest.scheduleId && 'Repeats',
  ]);
  return (
    <Card>
      <ListRow
        title={formatLongDate(manifest.date)}
        subtitle={facts}
        trailing={<StatusChip {...statusStyle} />}
      />
      {Boolean(note) && <IconLine icon="chatbubble-outline" text={note} />}
      {manifest.status === 'draft' && (
        <IconLine icon="eye-off-outline" text="Drivers and guardians don't see a draft." />
      )}
      <LiveProgress entry={entry} tone={statusStyle.tone} />
    </Card>
  );
}

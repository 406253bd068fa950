import { formatManifestName } from '@ridebell/domain';
import IconTile from '../../../components/display/IconTile';
import ListRow from '../../../components/display/ListRow';
import StatusChip from '../../../components/display/StatusChip';
import { useOrganization } from '../../../context/SessionProvider';
import { getManifestStatusStyle } from '../../../utils/statusStyles';
import { formatDateAndTimes } from './manifestText';

/** A manifest in a list of those that a change affects. */
export default function ManifestSummaryRow({
  manifest,
  subtitle,
  statusStyle = getManifestStatusStyle(manifest),
  onPress,
}) {
  const organization = useOrganization();
  return (
    <ListRow
      leading={<IconTile icon="bus" tone={statusStyle.tone} />}
      title={formatManifestName(manifest, organization)}
      subtitle={subtitle ?? formatDateAndTimes(manifest, organization)}
      trailing={<StatusChip {...statusStyle} />}
      onPress={onPress}
    />
  );
}

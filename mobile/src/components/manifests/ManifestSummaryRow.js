import { formatManifestName } from '@ridebell/domain';
import { useOrganization } from '../../context/SessionProvider';
import { formatDateAndTimes } from '../../utils/manifestText';
import { getManifestStatusStyle } from '../../utils/statusStyles';
import IconTile from '../display/IconTile';
import ListRow from '../display/ListRow';
import StatusChip from '../display/StatusChip';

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

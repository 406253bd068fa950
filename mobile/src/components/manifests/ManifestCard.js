import { formatManifestName } from '@ridebell/domain';
import { formatAssignment } from '../../utils/manifestText';
import { getManifestStatusStyle } from '../../utils/statusStyles';
import IconTile from '../display/IconTile';
import ListRow from '../display/ListRow';
import StatusChip from '../display/StatusChip';
import Card from '../layout/Card';

/** A manifest's name, `subtitle` and status chip above `children`. */
export default function ManifestCard({
  manifest,
  organization,
  subtitle = formatAssignment(manifest),
  statusStyle = getManifestStatusStyle(manifest),
  icon = 'bus',
  children,
  ...cardProps
}) {
  return (
    <Card {...cardProps}>
      <ListRow
        leading={<IconTile icon={icon} tone={statusStyle.tone} />}
        title={formatManifestName(manifest, organization)}
        subtitle={subtitle}
        trailing={<StatusChip {...statusStyle} />}
      />
      {children}
    </Card>
  );
}

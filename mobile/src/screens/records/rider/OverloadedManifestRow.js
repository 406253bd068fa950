import { useNavigation } from '@react-navigation/native';
import { formatDate, formatManifestName, listCapacityErrors } from '@ridebell/domain';
import ListRow from '../../../components/display/ListRow';
import StatusChip from '../../../components/display/StatusChip';
import { useOrganization } from '../../../context/SessionProvider';
import { useManifest } from '../../../hooks/useManifests';
import { joinDetails } from '../../../utils/text';

/** Opens a manifest that did not fit its vehicle, and shows when it fits again. */
export default function OverloadedManifestRow({ summary }) {
  const navigation = useNavigation();
  const organization = useOrganization();
  const manifest = useManifest(summary.id).data;
  const isFixed = Boolean(manifest) && listCapacityErrors(manifest).length === 0;
  const { date, vehicle } = manifest ?? summary;
  return (
    <ListRow
      title={formatManifestName(summary, organization)}
      subtitle={joinDetails([formatDate(date), vehicle?.label])}
      trailing={isFixed ? <StatusChip label="Fits now" tone="success" /> : undefined}
      onPress={() => navigation.navigate('ManifestDetail', { manifestId: summary.id })}
    />
  );
}

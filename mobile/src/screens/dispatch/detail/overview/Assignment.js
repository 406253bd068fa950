import { isEndedManifest } from '@ridebell/domain';
import IconLine from '../../../../components/display/IconLine';
import SelectorRow from '../../../../components/forms/SelectorRow';
import Row from '../../../../components/layout/Row';
import { formatAssignment } from '../../../../utils/manifestText';

/** The driver and the vehicle, which can be replaced until the manifest ends. */
export default function Assignment({ manifest, onReassign }) {
  if (isEndedManifest(manifest)) {
    return <IconLine icon="bus-outline" text={formatAssignment(manifest)} />;
  }
  return (
    <Row gap="smallGap">
      <SelectorRow
        isCompact
        icon="person"
        label={manifest.hasSubstituteDriver ? 'Substitute driver' : 'Driver'}
        value={manifest.driver?.name}
        accessibilityHint="Chooses another driver"
        onPress={() => onReassign('driver')}
      />
      <SelectorRow
        isCompact
        icon="bus"
        label={manifest.hasSubstituteVehicle ? 'Substitute vehicle' : 'Vehicle'}
        value={manifest.vehicle?.label}
        accessibilityHint="Chooses another vehicle"
        onPress={() => onReassign('vehicle')}
      />
    </Row>
  );
}

import { formatTime } from '@ridebell/domain';
import IconTile from '../../../components/display/IconTile';
import ListRow from '../../../components/display/ListRow';
import Card from '../../../components/layout/Card';
import Row from '../../../components/layout/Row';
import { useOrganization } from '../../../context/SessionProvider';
import SecondaryAction from '../SecondaryAction';
import { useTapGuard } from '../useTapGuard';

export default function RejectedRideCard({ ride, onConfirm, onDeny }) {
  const organization = useOrganization();
  const isLocked = useTapGuard(ride.pickup.id);
  const checkIn = ride.events.find((event) => event.kind === 'check_in');
  return (
    <Card tone="danger">
      <ListRow
        leading={<IconTile icon="help" tone="danger" />}
        title={`Did ${ride.pickup.rider.name} get on?`}
        subtitle={`The ride was cancelled before your ${formatTime(checkIn.at, organization)} check-in reached dispatch.`}
      />
      <Row gap="smallGap">
        <SecondaryAction label="No" disabled={isLocked} onPress={onDeny} />
        <SecondaryAction
          label="Yes, got on"
          variant="primary"
          disabled={isLocked}
          onPress={onConfirm}
        />
      </Row>
    </Card>
  );
}

import PillButton from '../../../../components/controls/PillButton';
import IconTile from '../../../../components/display/IconTile';
import ListRow from '../../../../components/display/ListRow';
import Card from '../../../../components/layout/Card';
import Row from '../../../../components/layout/Row';

const HINTS = {
  individual: 'Choose the riders, and Ridebell suggests the order and the times.',
  group: 'Add where the group is picked up, then where it is going.',
};

export default function NoStopsCard({ editor: { plan, openSheet } }) {
  const buttonProps = { variant: 'secondary', size: 'small', fillsRow: true };
  return (
    <Card>
      <ListRow
        leading={<IconTile icon="location" />}
        title="No stops yet"
        subtitle={HINTS[plan.kind]}
      />
      <Row gap="smallGap">
        {plan.kind === 'individual' && (
          <PillButton {...buttonProps} label="Add riders" onPress={() => openSheet('addRiders')} />
        )}
        <PillButton {...buttonProps} label="Add a stop" onPress={() => openSheet('newStop')} />
      </Row>
    </Card>
  );
}

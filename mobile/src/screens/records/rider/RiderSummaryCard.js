import { formatCount } from '@ridebell/domain';
import AppText from '../../../components/display/AppText';
import Avatar from '../../../components/display/Avatar';
import IconLine from '../../../components/display/IconLine';
import StatusChip from '../../../components/display/StatusChip';
import Card from '../../../components/layout/Card';
import Column from '../../../components/layout/Column';
import Row from '../../../components/layout/Row';
import { joinDetails } from '../../../utils/text';

export default function RiderSummaryCard({ rider }) {
  const { name, clientName, externalId, needs, usesWheelchair, defaultEscortCount } = rider;
  return (
    <Card>
      <Row>
        <Avatar name={name} size={56} />
        <Column gap="none" fills>
          <AppText variant="heading">{name}</AppText>
          <AppText variant="caption" tone="neutral">
            {joinDetails([clientName ?? 'No client', externalId && `ID ${externalId}`])}
          </AppText>
        </Column>
      </Row>
      {(usesWheelchair || defaultEscortCount > 0) && (
        <Row gap="smallGap" wraps>
          {usesWheelchair && <StatusChip label="Wheelchair" tone="info" />}
          {defaultEscortCount > 0 && (
            <StatusChip label={formatCount(defaultEscortCount, 'escort')} tone="info" />
          )}
        </Row>
      )}
      {Boolean(needs) && <IconLine icon="information-circle" tone="accent" text={needs} />}
    </Card>
  );
}

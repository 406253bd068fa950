import { formatDateWithYear } from '@ridebell/domain';
import AppText from '../../../components/display/AppText';
import IconTile from '../../../components/display/IconTile';
import ListRow from '../../../components/display/ListRow';
import StatusChip from '../../../components/display/StatusChip';
import Card from '../../../components/layout/Card';
import Row from '../../../components/layout/Row';
import { useOrganization } from '../../../context/SessionProvider';
import { formatAssignment } from '../../../utils/manifestText';
import { joinDetails } from '../../../utils/text';
import { formatScheduleName, formatSchedulePattern, getScheduleStateStyle } from './scheduleText';

export default function ScheduleCard({ schedule, today, onPress }) {
  const organization = useOrganization();
  const stateStyle = getScheduleStateStyle(schedule, today);
  const name = formatScheduleName(schedule, organization);
  const pattern = formatSchedulePattern(schedule, organization);
  const details = [formatAssignment(schedule), `Until ${formatDateWithYear(schedule.endDate)}`];

  return (
    <Card
      accessibilityLabel={`${name}, ${pattern}, ${stateStyle.label}`}
      accessibilityHint={joinDetails(details)}
      onPress={onPress}
    >
      <ListRow
        leading={<IconTile icon="repeat" tone={stateStyle.tone} />}
        title={name}
        subtitle={pattern}
        trailing={<StatusChip {...stateStyle} />}
      />
      <Row isSpread wraps gap="tinyGap">
        {details.map((detail) => (
          <AppText key={detail} variant="caption" tone="neutral">
            {detail}
          </AppText>
        ))}
      </Row>
    </Card>
  );
}

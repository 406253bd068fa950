import { formatCount, formatWeekdays } from '@ridebell/domain';
import IconLine from '../../../../components/display/IconLine';
import IconTile from '../../../../components/display/IconTile';
import ListRow from '../../../../components/display/ListRow';
import StatusChip from '../../../../components/display/StatusChip';
import TimeZoneNotice from '../../../../components/display/TimeZoneNotice';
import Card from '../../../../components/layout/Card';
import Column from '../../../../components/layout/Column';
import { useOrganization } from '../../../../context/SessionProvider';
import { formatAssignment } from '../../../../utils/manifestText';
import { joinDetails } from '../../../../utils/text';
import { formatScheduleRange, formatScheduleTimes, getScheduleStateStyle } from '../scheduleText';

function formatPassengers({ kind, passengerCount, riderCount }) {
  if (kind === 'individual') return formatCount(riderCount, 'rider');
  return `Group of ${passengerCount ?? riderCount}`;
}

export default function ScheduleSummaryCard({ summary, today }) {
  const organization = useOrganization();
  const stateStyle = getScheduleStateStyle(summary, today);
  return (
    <Card>
      <ListRow
        leading={<IconTile icon="repeat" tone={stateStyle.tone} />}
        title={formatWeekdays(summary.weekdays)}
        subtitle={formatScheduleTimes(summary, organization)}
        trailing={<StatusChip {...stateStyle} />}
      />
      <Column gap="smallGap">
        <IconLine icon="calendar-outline" text={formatScheduleRange(summary)} />
        <IconLine icon="bus-outline" text={formatAssignment(summary)} />
        <IconLine
          icon="people-outline"
          text={joinDetails([formatPassengers(summary), formatCount(summary.stopCount, 'stop')])}
        />
        <TimeZoneNotice timeZone={organization.timeZone} />
      </Column>
    </Card>
  );
}

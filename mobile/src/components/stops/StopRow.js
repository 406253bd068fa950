import { formatTime, getDaysBetween, getLocalDate } from '@ridebell/domain';
import { joinDetails } from '../../utils/text';
import StatusChip from '../display/StatusChip';
import TimelineRow from '../display/TimelineRow';
import StopIssues from './StopIssues';
import {
  formatDayOffset,
  formatRowSubtitle,
  formatRowTitle,
  getRowTone,
  isCancelledStop,
} from './stopRows';

function getOccupancyStyle({ passengerCount, wheelchairCount }, vehicle) {
  if (!vehicle) return { label: String(passengerCount), tone: 'neutral' };
  const label = `${passengerCount}/${vehicle.capacity}`;
  if (passengerCount > vehicle.capacity || wheelchairCount > vehicle.wheelchairSlots) {
    return { label, tone: 'danger' };
  }
  return { label, tone: passengerCount === vehicle.capacity ? 'accent' : 'neutral' };
}

export default function StopRow({
  row,
  organization,
  firstStopDate,
  vehicle,
  isRepeating,
  ...rowProps
}) {
  const { stops, occupancy, errors, warnings } = row;
  const [{ scheduledAt }] = stops;
  const dayOffset = getDaysBetween(firstStopDate, getLocalDate(scheduledAt, organization.timeZone));
  const time = formatTime(scheduledAt, organization);
  const title = formatRowTitle(row);
  const subtitle = joinDetails([
    dayOffset > 0 && formatDayOffset(dayOffset),
    formatRowSubtitle(row, isRepeating),
  ]);
  const spokenParts = [
    `${time}, ${title}, ${subtitle}`,
    occupancy && `${occupancy.passengerCount} on board`,
    (errors[0] ?? warnings[0])?.message,
  ];

  return (
    <TimelineRow
      time={time}
      tone={getRowTone(row)}
      title={title}
      subtitle={subtitle}
      trailing={occupancy && <StatusChip {...getOccupancyStyle(occupancy, vehicle)} />}
      isDimmed={stops.every(isCancelledStop)}
      accessibilityLabel={spokenParts.filter(Boolean).join(', ')}
      {...rowProps}
    >
      <StopIssues errors={errors} warnings={warnings} />
    </TimelineRow>
  );
}

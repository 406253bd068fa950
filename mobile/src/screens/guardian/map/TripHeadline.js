import {
  formatDuration,
  formatPlace,
  formatTime,
  getSecondsBetween,
  isLivePosition,
  isTrackableTrip,
  STOP_TYPE_NOUNS,
} from '@ridebell/domain';
import AppText from '../../../components/display/AppText';
import StatusChip from '../../../components/display/StatusChip';
import Column from '../../../components/layout/Column';
import Row from '../../../components/layout/Row';
import { formatPossessive } from '../../../utils/riderText';
import { joinDetails } from '../../../utils/text';
import { getTripStyle } from '../tripStyles';
import { describeKeyTime, formatRemainingTime } from '../tripText';

function getPositionStyle({ position, now }) {
  if (!position) return { label: 'No GPS', tone: 'danger' };
  const ageSeconds = Math.max(0, Math.floor(getSecondsBetween(position.at, now)));
  return isLivePosition(position, now)
    ? { label: `Live · ${ageSeconds} s ago`, tone: 'success' }
    : { label: `Last seen ${formatDuration(ageSeconds / 60)} ago`, tone: 'danger' };
}

function describeHeadline(trip, tracking, organization) {
  const { stop, estimate, position, now } = tracking;
  if (!isTrackableTrip(trip) || stop?.state !== 'pending') {
    const { caption, instant } = describeKeyTime(trip, tracking, organization);
    const time = formatTime(instant, organization);
    return stop?.state === 'arrived'
      ? { title: 'At the stop', tone: 'accent', detail: `${caption} at ${time}` }
      : { title: time, detail: caption };
  }

  const scheduledText = `Scheduled ${formatTime(stop.scheduledAt, organization)}`;
  if (estimate) {
    const expectedText = `Expected ${formatTime(estimate.arrivalAt, organization)}`;
    const detail = joinDetails([expectedText, scheduledText]);
    return { title: formatRemainingTime(estimate), tone: 'accent', detail };
  }
  return {
    title: isLivePosition(position, now) ? 'On the way' : 'No live location',
    detail: joinDetails([scheduledText, formatPlace(stop.place)]),
  };
}

/** The ETA, or what is known instead, with the age of the vehicle's position. */
export default function TripHeadline({ rider, trip, tracking }) {
  const { title, tone, detail } = describeHeadline(trip, tracking, rider.organization);
  const chipStyle = isTrackableTrip(trip) ? getPositionStyle(tracking) : getTripStyle(trip);
  return (
    <Column gap="none">
      <Row isSpread wraps gap="tinyGap">
        <AppText variant="overline" tone="neutral" accessibilityRole="header">
          {`${formatPossessive(rider)} ${STOP_TYPE_NOUNS[tracking.stop?.type] ?? 'trip'}`}
        </AppText>
        <StatusChip {...chipStyle} />
      </Row>
      <AppText variant="display" tone={tone} maxFontSizeMultiplier={1.2}>
        {title}
      </AppText>
      <AppText tone="neutral">{detail}</AppText>
    </Column>
  );
}

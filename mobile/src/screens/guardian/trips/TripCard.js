import { formatPlace, formatRelativeDate, formatTime, getLocalDate } from '@ridebell/domain';
import { StyleSheet, View } from 'react-native';
import IconLine from '../../../components/display/IconLine';
import ListRow from '../../../components/display/ListRow';
import StatusChip from '../../../components/display/StatusChip';
import TimelineRow from '../../../components/display/TimelineRow';
import Card from '../../../components/layout/Card';
import { spacing } from '../../../styles/tokens';
import { STOP_TYPE_STYLES } from '../../../utils/statusStyles';
import { joinDetails } from '../../../utils/text';
import { getPastTripStyle, getTripStyle } from '../tripStyles';
import { formatRecordedTimes } from '../tripText';

/** A trip's stops, each with its scheduled time and the times that the driver recorded. */
export default function TripCard({ trip, organization, today, isPast, isHighlighted, children }) {
  const note = trip.cancellationNote ?? trip.groupNote;
  return (
    <Card tone={isHighlighted ? 'accent' : undefined}>
      <ListRow
        title={formatRelativeDate(getLocalDate(trip.pickupAt, organization.timeZone), today)}
        subtitle={joinDetails([trip.name, trip.vehicleLabel, trip.driverName])}
        trailing={<StatusChip {...(isPast ? getPastTripStyle(trip) : getTripStyle(trip))} />}
      />
      <View style={styles.timeline}>
        {trip.stops.map((stop, index) => {
          const { label, tone } = STOP_TYPE_STYLES[stop.type];
          const isCancelled = stop.state === 'cancelled';
          return (
            <TimelineRow
              key={stop.id}
              time={formatTime(stop.scheduledAt, organization)}
              tone={isCancelled ? 'neutral' : tone}
              title={formatPlace(stop.place)}
              subtitle={formatRecordedTimes(trip, stop, organization) || label}
              isDimmed={isCancelled}
              isLast={index === trip.stops.length - 1}
            />
          );
        })}
      </View>
      {Boolean(note) && <IconLine icon="chatbox-ellipses-outline" text={note} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Cancels the padding that the last TimelineRow has below it.
  timeline: { marginBottom: -spacing.card },
});

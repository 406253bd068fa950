import { useNavigation } from '@react-navigation/native';
import { isTrackableTrip, MINUTE_MS } from '@ridebell/domain';
import { StyleSheet } from 'react-native';
import SpringPressable from '../../../components/controls/SpringPressable';
import AppText from '../../../components/display/AppText';
import Avatar from '../../../components/display/Avatar';
import Icon from '../../../components/display/Icon';
import ListRow from '../../../components/display/ListRow';
import StatusChip from '../../../components/display/StatusChip';
import TimeZoneNotice from '../../../components/display/TimeZoneNotice';
import Card from '../../../components/layout/Card';
import { useNow } from '../../../hooks/useClock';
import { colors, spacing, touchTargets } from '../../../styles/tokens';
import { formatPossessive } from '../../../utils/riderText';
import { joinDetails } from '../../../utils/text';
import { getTripStyle } from '../tripStyles';
import CancelledTripBanner from './CancelledTripBanner';
import LatestEventLine from './LatestEventLine';
import NextTrip from './NextTrip';
import UnavailableRiderCard from './UnavailableRiderCard';

export default function RiderCard({ rider }) {
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  if (!rider.isServiceAvailable) return <UnavailableRiderCard rider={rider} />;

  const { name, organization, nextTrip, cancelledTrip } = rider;
  const isLive = isTrackableTrip(nextTrip);
  // The Track button names a live trip's vehicle. No-break spaces keep 'Bus 4' on one line.
  const vehicleLabel = !isLive && nextTrip?.vehicleLabel.replaceAll(' ', '\u00a0');
  const tripsLabel = `${formatPossessive(rider)} trips`;
  return (
    <Card tone={isLive ? 'accent' : undefined} style={styles.card}>
      <ListRow
        leading={<Avatar name={name} tone={isLive ? 'accent' : 'info'} />}
        title={name}
        subtitle={joinDetails([organization.name, vehicleLabel])}
        trailing={nextTrip && <StatusChip {...getTripStyle(nextTrip)} />}
      />
      {cancelledTrip && <CancelledTripBanner rider={rider} trip={cancelledTrip} now={now} />}
      {nextTrip ? (
        <NextTrip key={nextTrip.id} rider={rider} trip={nextTrip} />
      ) : (
        <>
          <AppText variant="subtitle" tone="neutral">
            {cancelledTrip ? 'No other trips are booked' : 'No upcoming trips'}
          </AppText>
          <LatestEventLine rider={rider} now={now} />
        </>
      )}
      <TimeZoneNotice timeZone={organization.timeZone} />
      <SpringPressable
        accessibilityLabel={tripsLabel}
        onPress={() => navigation.navigate('RiderTrips', { riderId: rider.id })}
        style={styles.tripsLink}
      >
        <AppText variant="label" numberOfLines={1} style={styles.tripsLabel}>
          {tripsLabel}
        </AppText>
        <Icon name="chevron-forward" tone="neutral" size={18} />
      </SpringPressable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.none },
  tripsLink: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: touchTargets.standard + spacing.tinyGap,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  tripsLabel: { flex: 1 },
});

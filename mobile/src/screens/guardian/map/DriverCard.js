import { formatCount } from '@ridebell/domain';
import { StyleSheet } from 'react-native';
import IconButton from '../../../components/controls/IconButton';
import Avatar from '../../../components/display/Avatar';
import ListRow from '../../../components/display/ListRow';
import Card from '../../../components/layout/Card';
import Row from '../../../components/layout/Row';
import { spacing } from '../../../styles/tokens';
import { joinDetails } from '../../../utils/text';
import CallProviderButton from '../CallProviderButton';

function formatEarlierStops({ earlierPlaceCount }) {
  if (earlierPlaceCount === 0) return 'Yours is next';
  return `${formatCount(earlierPlaceCount, 'stop')} before yours`;
}

/** `estimate` and `onRecenter` may be null. */
export default function DriverCard({ trip, estimate, organization, onRecenter }) {
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<Avatar name={trip.driverName} />}
        title={trip.driverName}
        subtitle={joinDetails([trip.vehicleLabel, estimate && formatEarlierStops(estimate)])}
        trailing={
          <Row gap="smallGap">
            {onRecenter && (
              <IconButton
                icon="locate-outline"
                label="Recenter the map"
                tone="neutral"
                onPress={onRecenter}
              />
            )}
            <CallProviderButton organization={organization} />
          </Row>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.gap },
});

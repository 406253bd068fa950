import { formatTime } from '@ridebell/domain';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/display/AppText';
import { formatRemainingTime } from '../tripText';

/** Says whether the time beside it is a live `estimate`, which may be null, or the schedule's. */
export default function EtaSummary({ stop, estimate, organization }) {
  return (
    <View style={styles.summary}>
      <AppText variant="label">
        {estimate ? formatRemainingTime(estimate) : 'Scheduled time'}
      </AppText>
      <AppText variant="caption" tone="neutral">
        {estimate ? `Scheduled ${formatTime(stop.scheduledAt, organization)}` : 'No live location'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-end' },
});

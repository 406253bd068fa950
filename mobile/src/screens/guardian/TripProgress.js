import { getTripPhase } from '@ridebell/domain';
import { StyleSheet } from 'react-native';
import AppText from '../../components/display/AppText';
import ProgressBar from '../../components/display/ProgressBar';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';

const STEP_LABELS_BY_KIND = {
  individual: ['On the way', 'Arrived', 'On board', 'Dropped off'],
  group: ['On the way', 'At pickup', 'In transit', 'At drop-off'],
};

const STEP_INDEXES_BY_KIND = {
  individual: { on_the_way: 0, at_pickup: 1, on_board: 2, at_dropoff: 2 },
  group: { on_the_way: 0, at_pickup: 1, on_board: 2, at_dropoff: 3 },
};

/** The four steps of a trip in progress. */
export default function TripProgress({ trip }) {
  const labels = STEP_LABELS_BY_KIND[trip.kind];
  const currentIndex = STEP_INDEXES_BY_KIND[trip.kind][getTripPhase(trip)];
  return (
    <Row
      gap="tinyGap"
      accessible
      accessibilityLabel={`Step ${currentIndex + 1} of ${labels.length}: ${labels[currentIndex]}`}
      style={styles.steps}
    >
      {labels.map((label, index) => (
        <Column key={label} gap="smallGap" fills>
          <ProgressBar fraction={index <= currentIndex ? 1 : 0} />
          <AppText
            variant={index === currentIndex ? 'captionStrong' : 'caption'}
            tone={index === currentIndex ? 'success' : 'neutral'}
            maxFontSizeMultiplier={1.3}
            style={styles.label}
          >
            {label}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  steps: { alignItems: 'flex-start' },
  label: { fontSize: 11, lineHeight: 15 },
});

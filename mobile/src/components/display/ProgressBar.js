import { StyleSheet, View } from 'react-native';
import { colors, tones } from '../../styles/tokens';

/** A thin bar filled to `fraction`, from 0 to 1. The text beside it states the same value. */
export default function ProgressBar({ fraction, tone = 'success' }) {
  const fill = { width: `${Math.min(1, fraction) * 100}%`, backgroundColor: tones[tone].color };
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, fill]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: 2, backgroundColor: colors.outline },
  fill: { height: 4, borderRadius: 2 },
});

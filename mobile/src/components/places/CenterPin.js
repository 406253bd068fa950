import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../styles/tokens';
import IconLine from '../display/IconLine';

const HEAD_SIZE = 24;
const STEM_HEIGHT = 16;

/** Covers a map with a pin whose tip is at its center, and a line that says whether the pin is set. */
export default function CenterPin({ isSet }) {
  const color = isSet ? colors.accent : colors.foregroundSubtle;
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={styles.status} accessibilityLiveRegion="polite">
        {isSet ? (
          <IconLine icon="checkmark-circle" tone="success" text="Pin set" />
        ) : (
          <IconLine icon="move" tone="accent" text="Move the map to set the pin" />
        )}
      </View>
      <View style={styles.pin}>
        <View style={[styles.head, { borderColor: color }]} />
        <View style={[styles.stem, { backgroundColor: color }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  pin: { alignItems: 'center', marginBottom: HEAD_SIZE + STEM_HEIGHT },
  head: {
    width: HEAD_SIZE,
    height: HEAD_SIZE,
    borderRadius: HEAD_SIZE / 2,
    borderWidth: 8,
    backgroundColor: colors.background,
  },
  stem: { width: 3, height: STEM_HEIGHT },
  // The map provider's logo is at the bottom, and must stay visible.
  status: {
    position: 'absolute',
    top: spacing.smallGap,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
});

import { StyleSheet, Text, View } from 'react-native';
import { colors, fontFamilies, radii, tones } from '../../styles/tokens';
import { LABEL_HEIGHT, MARKER_SIZE, MAX_LABEL_WIDTH, RING_SIZE } from './markerLayout';

/** The parts of a marker that no bundled image can hold: a number, a label, the selection ring. */
export default function MarkerOverlay({ tone, number, label, isSelected }) {
  const { color } = tones[tone];
  return (
    // Android sizes a marker's bitmap from its first native child, so this view must not collapse.
    <View collapsable={false} style={styles.container}>
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        {number != null && (
          <View style={[styles.disc, { backgroundColor: color }]}>
            <Text style={styles.number} allowFontScaling={false}>
              {number}
            </Text>
          </View>
        )}
      </View>
      {Boolean(label) && (
        <View style={styles.pill}>
          <Text style={styles.label} numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: RING_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedRing: { borderWidth: 3, borderColor: colors.foreground },
  disc: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.background,
    alignItems: 'center',
    justifyContent: 'center',
  },
  number: { fontFamily: fontFamilies.bold, fontSize: 13, color: colors.onAccent },
  pill: {
    height: LABEL_HEIGHT,
    maxWidth: MAX_LABEL_WIDTH,
    paddingHorizontal: 8,
    borderRadius: radii.chip,
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
  label: { fontFamily: fontFamilies.bold, fontSize: 12, color: colors.foreground },
});

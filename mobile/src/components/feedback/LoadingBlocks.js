import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../styles/tokens';

const BLOCK_OPACITIES = [1, 0.7, 0.4];

/** Placeholder cards while content loads. */
export default function LoadingBlocks() {
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel="Loading"
      style={styles.blocks}
    >
      {BLOCK_OPACITIES.map((opacity) => (
        <View key={opacity} style={[styles.block, { opacity }]}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.gap },
  block: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    padding: spacing.card,
    borderRadius: radii.card,
    backgroundColor: colors.cardBackground,
  },
  tile: { width: 40, height: 40, borderRadius: radii.tile, backgroundColor: colors.divider },
  lines: { flex: 1, gap: spacing.smallGap },
  line: { width: '65%', height: 12, borderRadius: 6, backgroundColor: colors.divider },
  shortLine: { width: '40%' },
});

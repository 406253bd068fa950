import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';

/** Lays children out horizontally. `gap` is a key of the spacing tokens. */
export default function Row({ gap = 'gap', isSpread = false, wraps = false, style, ...viewProps }) {
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        isSpread && styles.spread,
        wraps && styles.wrapping,
        { gap: spacing[gap] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
});

import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';

/** Lays children out vertically. `gap` is a key of the spacing tokens. `fills` takes the free space. */
export default function Column({
  gap = 'gap',
  fills = false,
  hasScreenPadding = false,
  style,
  ...viewProps
}) {
  return (
    <View
      {...viewProps}
      style={[
        fills && styles.filling,
        hasScreenPadding && styles.padded,
        { gap: spacing[gap] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  filling: { flex: 1 },
  padded: { paddingHorizontal: spacing.screen },
});

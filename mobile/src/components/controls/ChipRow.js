import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { spacing } from '../../styles/tokens';

/** A row of chips inside screen padding, which scrolls sideways to the screen's edges. */
export default function ChipRow({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  content: { gap: spacing.smallGap, paddingHorizontal: spacing.screen },
});

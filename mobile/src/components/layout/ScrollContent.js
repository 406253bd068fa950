import { ScrollView, StyleSheet } from 'react-native';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { spacing } from '../../styles/tokens';

/** Padded, scrolling content of a screen or sheet. `onRefresh` adds pull to refresh. */
export default function ScrollContent({ onRefresh, ...scrollProps }) {
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.gap,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.card,
  },
});

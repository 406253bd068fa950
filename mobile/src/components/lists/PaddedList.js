import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/tokens';

// FlashList otherwise scrolls after a row that a new time has moved.
const VISIBLE_CONTENT_POSITION = { disabled: true };

function getItemId(item) {
  return item.id;
}

/** A virtualized list of local `items` inside screen padding. Rows are recycled and hold no state. */
export default function PaddedList({ items, renderRow, header, footer, emptyState }) {
  return (
    <FlashList
      data={items}
      keyExtractor={getItemId}
      renderItem={({ item, index }) => renderRow(item, index)}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      // The list also captures the taps of a time picker that its header opens.
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.header}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingVertical: spacing.card },
  header: { paddingBottom: spacing.gap },
});

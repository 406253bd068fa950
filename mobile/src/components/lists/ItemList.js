import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../../styles/tokens';

/** A padded, virtualized list of `items` that are already loaded. In a sheet, it is as tall as its rows. */
export default function ItemList({ items, renderRow, header, footer, keyExtractor }) {
  return (
    <FlatList
      data={items}
      keyExtractor={keyExtractor}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap, paddingHorizontal: spacing.screen, paddingVertical: spacing.card },
});

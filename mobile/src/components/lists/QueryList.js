import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { spacing } from '../../styles/tokens';
import LoadingBlocks from '../feedback/LoadingBlocks';
import QueryStatus, { getVisibleData } from '../feedback/QueryStatus';
import Column from '../layout/Column';

const NO_ITEMS = [];
// FlashList otherwise keeps rows that are added at the top out of view.
const VISIBLE_CONTENT_POSITION = { disabled: true };

function getItemId(item) {
  return item.id;
}

/**
 * A virtualized list of a query's items, with its loading, error and empty states, pull to refresh
 * and paging. `items` replaces `data.items`, for a filtered or sectioned list. `gap` is a key of the
 * spacing tokens. Rows are recycled, so they must hold no state.
 */
export default function QueryList({
  query,
  items,
  renderRow,
  emptyState,
  header,
  footer,
  gap = 'gap',
  canRefresh = true,
  ...listProps
}) {
  const refreshControl = usePullToRefresh(canRefresh ? query.refetch : undefined);
  const data = getVisibleData(query);
  const rows = data === undefined ? NO_ITEMS : (items ?? data.items);
  const hasHeader = Boolean(header) || data === undefined || Boolean(query.error);
  const rowStyle = { paddingBottom: spacing[gap] };

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={getItemId}
      renderItem={({ item, index }) => <View style={rowStyle}>{renderRow(item, index)}</View>}
      ListHeaderComponent={
        <Column style={hasHeader && styles.header}>
          {header}
          <QueryStatus query={query} />
        </Column>
      }
      ListEmptyComponent={data === undefined ? null : emptyState}
      ListFooterComponent={query.isFetchingNextPage ? <LoadingBlocks /> : footer}
      onEndReached={loadNextPage}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      indicatorStyle="white"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingVertical: spacing.gap },
  header: { paddingBottom: spacing.gap },
});

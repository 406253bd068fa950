import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '../styles/tokens';

/** Returns a `refreshControl` that spins only for the user's own pull, or undefined without `onRefresh`. */
export function usePullToRefresh(onRefresh) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.controlBackground}
    />
  );
}

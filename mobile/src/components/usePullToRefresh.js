import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '../theme';

/** Returns a `refreshControl` that spins during a pull, and not during a background refetch. */
export default function usePullToRefresh(onRefresh) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
      onRefresh={refresh}
    />
  );
}

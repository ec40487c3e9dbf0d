import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';
import { useTheme } from './use-theme';

/** Returns RefreshControl props whose spinner follows the gesture only, not background refetches. */
export function usePullToRefresh(refreshData?: () => Promise<unknown>): RefreshControlProps {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    try {
      await refreshData?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  return {
    refreshing: isRefreshing,
    onRefresh: handleRefresh,
    tintColor: colors.secondary,
    colors: [colors.text],
    progressBackgroundColor: colors.card,
  };
}

import { FlashList } from '@shopify/flash-list';
import { useEffect, type ReactNode } from 'react';
import { RefreshControl } from 'react-native';

import { useNetworkTime } from '../../hooks/use-network-time';
import { useMarkReadMutation, useNotificationsQuery } from '../../hooks/use-notifications';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh';
import { QueryFallback } from '../connection/query-fallback';
import { EmptyState, SkeletonRows } from '../ui';
import { NotificationCard } from './notification-card';

const CLOCK_INTERVAL_MS = 60_000;

export function NotificationList(): ReactNode {
  const query = useNotificationsQuery();
  const { mutate: markRead } = useMarkReadMutation();
  const now = useNetworkTime(CLOCK_INTERVAL_MS);
  const refreshProps = usePullToRefresh(query.refetch);
  const newestUnreadId = query.data?.find((notification) => !notification.isRead)?.id;

  useEffect(() => {
    if (newestUnreadId) markRead(newestUnreadId);
  }, [newestUnreadId, markRead]);

  if (!query.data) return <QueryFallback query={query} skeleton={<SkeletonRows />} />;
  if (query.data.length === 0) {
    return (
      <EmptyState
        icon="notifications-outline"
        title="No notifications yet"
        message="We’ll tell you here when an agreement is accepted, funded, delivered or paid."
      />
    );
  }
  return (
    <FlashList
      data={query.data}
      keyExtractor={(notification) => notification.id}
      renderItem={({ item }) => <NotificationCard notification={item} now={now} />}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<RefreshControl {...refreshProps} />}
      onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
      ListFooterComponent={query.isFetchingNextPage ? <SkeletonRows count={1} /> : null}
    />
  );
}

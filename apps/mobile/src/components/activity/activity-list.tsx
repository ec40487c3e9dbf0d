import { FlashList } from '@shopify/flash-list';
import type { ActivityFilter } from '@tramo/domain/schemas';
import { router } from 'expo-router';
import { useMemo, type ComponentProps, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { groupByDay } from '../../activity/activity-rows';
import { SPACING } from '../../constants/theme';
import { useActivityFeed } from '../../hooks/use-activity-queries';
import { useIsOnline } from '../../hooks/use-is-online';
import { useNetworkTime } from '../../hooks/use-network-time';
import { useFormat } from '../../hooks/use-format';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh';
import { QueryFallback } from '../connection/query-fallback';
import { ConnectionBanner } from '../connection/connection-banner';
import { EmptyState, Notice, SkeletonRows, Text } from '../ui';
import { ActivityListItem } from './activity-list-item';

const DAY_CHECK_INTERVAL_MS = 60_000;
const RECEIVE_ACTION = { label: 'Show my address', onPress: () => router.navigate('/receive') };

const EMPTY_STATES: Record<ActivityFilter, ComponentProps<typeof EmptyState>> = {
  all: {
    icon: 'time-outline',
    title: 'No activity yet',
    message: 'Money that you send, receive or lock in an agreement appears here.',
    action: RECEIVE_ACTION,
  },
  payments: {
    icon: 'swap-vertical',
    title: 'No payments yet',
    message: 'Payments that you send or receive appear here.',
    action: RECEIVE_ACTION,
  },
  agreements: {
    icon: 'shield-checkmark-outline',
    title: 'Nothing from agreements yet',
    message: 'Money that you lock, earn or get refunded appears here.',
    action: { label: 'Go to agreements', onPress: () => router.navigate('/agreements') },
  },
};

function ListFooter({ feed }: { feed: ReturnType<typeof useActivityFeed> }): ReactNode {
  const { formatDate } = useFormat();
  const isOnline = useIsOnline();
  const historyStartsAt = feed.latestPageQuery.data?.historyStartsAt;
  if (!historyStartsAt) return null;
  if (feed.olderItemsError) {
    return (
      <Notice
        title="Older activity didn’t load"
        action={{ label: 'Try again', onPress: feed.loadOlderItems }}
      />
    );
  }
  if (feed.hasOlderItems && isOnline) return <SkeletonRows count={1} />;
  return (
    <Text variant="caption" color="secondary" align="center">
      {feed.hasOlderItems
        ? 'Older activity loads once you’re back online.'
        : `Activity starts on ${formatDate(historyStartsAt)}, when this wallet was first used with Tramo.`}
    </Text>
  );
}

export function ActivityList({ filter }: { filter: ActivityFilter }): ReactNode {
  const feed = useActivityFeed(filter);
  const { latestPageQuery: query, items } = feed;
  const now = useNetworkTime(DAY_CHECK_INTERVAL_MS);
  const rows = useMemo(() => groupByDay(items, now), [items, now]);
  const refreshControl = <RefreshControl {...usePullToRefresh(query.refetch)} />;
  const footer = (
    <View style={styles.footer}>
      <ListFooter feed={feed} />
    </View>
  );

  return (
    <>
      <ConnectionBanner updatedAt={query.dataUpdatedAt} />
      {rows.length > 0 ? (
        <FlashList
          data={rows}
          keyExtractor={({ item }) => item.id}
          renderItem={({ item: row }) => <ActivityListItem row={row} now={now} />}
          ListFooterComponent={footer}
          onEndReached={feed.loadOlderItems}
          refreshControl={refreshControl}
          showsVerticalScrollIndicator={false}
          // The default keeps the first visible row in place, which hides a new payment above it.
          maintainVisibleContentPosition={{ disabled: true }}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.placeholder} refreshControl={refreshControl}>
          {query.data ? (
            <EmptyState {...EMPTY_STATES[filter]} />
          ) : (
            <QueryFallback query={query} skeleton={<SkeletonRows count={6} />} />
          )}
          {footer}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1 },
  footer: { paddingBottom: SPACING.lg },
});

import { FlashList } from '@shopify/flash-list';
import type { AgreementFilter } from '@tramo/domain/schemas';
import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAgreementListQuery } from '../../hooks/use-agreement-queries';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh';
import { ConnectionBanner } from '../connection/connection-banner';
import { QueryFallback } from '../connection/query-fallback';
import { EmptyState, SkeletonRows } from '../ui';
import { AgreementCard } from './agreement-card';

const EMPTY_STATES: Record<AgreementFilter, ComponentProps<typeof EmptyState>> = {
  active: {
    title: 'No active agreements',
    message: 'Set the milestones, share a link, and lock the payment before work starts.',
    action: { label: 'Start an agreement', onPress: () => router.navigate('/agreement/new') },
    secondaryAction: { label: 'I have a link or code', onPress: () => router.navigate('/agreement/open') },
  },
  awaiting: {
    icon: 'checkmark-done',
    title: 'You’re all caught up',
    message: 'An agreement appears here when it’s your turn to fund, deliver or review.',
  },
  closed: {
    icon: 'archive-outline',
    title: 'Nothing closed yet',
    message: 'Completed and cancelled agreements are kept here.',
  },
};

interface AgreementListProps {
  filter: AgreementFilter;
  /** Replaces the empty state of `filter`. */
  emptyState?: ReactNode;
}

export function AgreementList({ filter, emptyState }: AgreementListProps): ReactNode {
  const query = useAgreementListQuery(filter);
  const refreshControl = <RefreshControl {...usePullToRefresh(query.refetch)} />;
  const banner = <ConnectionBanner updatedAt={query.dataUpdatedAt} />;

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  if (!query.data?.length) {
    return (
      <ScrollView contentContainerStyle={styles.placeholder} refreshControl={refreshControl}>
        {banner}
        {query.data ? (
          emptyState || <EmptyState {...EMPTY_STATES[filter]} />
        ) : (
          <QueryFallback query={query} skeleton={<SkeletonRows count={5} />} />
        )}
      </ScrollView>
    );
  }

  return (
    <>
      {banner}
      <FlashList
        data={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <AgreementCard agreement={item} />
          </View>
        )}
        ListFooterComponent={query.isFetchingNextPage ? <SkeletonRows count={1} /> : null}
        onEndReached={loadNextPage}
        refreshControl={refreshControl}
        showsVerticalScrollIndicator={false}
        // The default keeps the first visible row in place, which hides a new agreement above it.
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, gap: SPACING.md },
  item: { paddingBottom: SPACING.md },
});

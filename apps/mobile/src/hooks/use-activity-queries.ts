import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ActivityFilter, ActivityItem, ActivityPage } from '@tramo/domain/schemas';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import { findOlderItems } from '../activity/activity-pages';
import { api } from '../services/api/client';
import { downloadFile } from '../services/api/download-file';
import { queryClient } from '../services/api/query-client';
import { getServices } from '../services/registry';

const POLL_INTERVAL_MS = 5000;
const PENDING_POLL_INTERVAL_MS = 1000;

interface ActivityFeed {
  latestPageQuery: UseQueryResult<ActivityPage>;
  items: ActivityItem[];
  hasOlderItems: boolean;
  olderItemsError: Error | null;
  loadOlderItems: () => void;
}

async function fetchPage(
  filter: ActivityFilter,
  cursor: string | null,
  signal: AbortSignal,
): Promise<ActivityPage> {
  return (await api.get<ActivityPage>('/activity', { params: { filter, cursor }, signal })).data;
}

export function useLatestActivityQuery(filter: ActivityFilter): UseQueryResult<ActivityPage> {
  return useQuery({
    queryKey: ['activity', 'latest', filter],
    queryFn: ({ signal }) => fetchPage(filter, null, signal),
    enabled: useIsFocused(),
    refetchInterval: ({ state }) =>
      state.data?.items[0]?.status === 'pending' ? PENDING_POLL_INTERVAL_MS : POLL_INTERVAL_MS,
  });
}

/**
 * Only the latest page is polled and kept for offline use. Older pages never change, and one infinite
 * query would request and store every loaded page on each poll.
 */
export function useActivityFeed(filter: ActivityFilter): ActivityFeed {
  const latestPageQuery = useLatestActivityQuery(filter);
  const historyKey = ['activity', 'history', filter];
  const historyQuery = useInfiniteQuery({
    queryKey: historyKey,
    queryFn: ({ pageParam, signal }) => fetchPage(filter, pageParam, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: false,
    gcTime: 0,
    meta: { persist: false },
  });

  const latestPage = latestPageQuery.data;
  const history = historyQuery.data?.pages;
  const olderItems = useMemo(
    () => latestPage && history && findOlderItems(latestPage, history),
    [latestPage, history],
  );
  const items = useMemo(() => latestPage?.items.concat(olderItems ?? []) ?? [], [latestPage, olderItems]);
  const hasOlderItems = olderItems ? historyQuery.hasNextPage : Boolean(latestPage?.nextCursor);

  function loadOlderItems(): void {
    if (!hasOlderItems) return;
    if (!olderItems) queryClient.setQueryData(historyKey, { pages: [latestPage], pageParams: [null] });
    void historyQuery.fetchNextPage({ cancelRefetch: false });
  }

  const olderItemsError = historyQuery.isFetching ? null : historyQuery.error;
  return { latestPageQuery, items, hasOlderItems, olderItemsError, loadOlderItems };
}

/** Lets the detail screen open without a request, also offline. */
export function cacheActivityItem(item: ActivityItem): void {
  queryClient.setQueryData(['activity', 'item', item.id], item);
}

export function useActivityItemQuery(id: string): UseQueryResult<ActivityItem> {
  return useQuery({
    queryKey: ['activity', 'item', id],
    queryFn: async ({ signal }) =>
      (await api.get<ActivityItem>(`/activity/${encodeURIComponent(id)}`, { signal })).data,
    refetchInterval: ({ state }) => state.data?.status === 'pending' && PENDING_POLL_INTERVAL_MS,
    meta: { persist: false },
  });
}

export function useActivityExport(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () => {
      const file = await downloadFile('/activity/export', {
        name: 'tramo-activity.csv',
        mimeType: 'text/csv',
      });
      await getServices().sharing.shareFile(file);
    },
  });
}

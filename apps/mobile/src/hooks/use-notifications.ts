import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Notification, NotificationPage } from '@tramo/domain/schemas';

import { api } from '../services/api/client';
import { queryClient } from '../services/api/query-client';
import type { PermissionStatus } from '../services/device/types';
import { getServices } from '../services/registry';
import { useSession } from './use-session';

const LATEST_QUERY_KEY = ['notifications', 'latest'];
const POLL_INTERVAL_MS = 10_000;

async function fetchNotifications(signal: AbortSignal, cursor?: string): Promise<NotificationPage> {
  return (await api.get<NotificationPage>('/notifications', { params: { cursor }, signal })).data;
}

/** Polls the first page, for the unread count and for local alerts. */
export function useLatestNotificationsQuery(): UseQueryResult<NotificationPage> {
  return useQuery({
    queryKey: LATEST_QUERY_KEY,
    queryFn: ({ signal }) => fetchNotifications(signal),
    refetchInterval: POLL_INTERVAL_MS,
    enabled: useSession().isSignedIn,
  });
}

export function useNotificationsQuery(): UseInfiniteQueryResult<Notification[]> {
  return useInfiniteQuery({
    queryKey: ['notifications', 'list'],
    queryFn: ({ signal, pageParam }) => fetchNotifications(signal, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    enabled: useSession().isSignedIn,
  });
}

/** Leaves the open list as it is, so that its unread marks last for this visit. */
export function useMarkReadMutation(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (lastId: string) => api.post('/notifications/read', { lastId }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: LATEST_QUERY_KEY }),
  });
}

export function usePushPermissionQuery(): UseQueryResult<PermissionStatus> {
  return useQuery({
    queryKey: ['pushPermission'],
    queryFn: () => getServices().push.getPermission(),
    networkMode: 'always',
    meta: { persist: false },
  });
}

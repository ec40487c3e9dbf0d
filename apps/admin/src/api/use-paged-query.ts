import { keepPreviousData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { fetchJson } from './client.ts';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Reads a route with cursor paging. `data` has the items of every loaded page. */
export function usePagedQuery<Item>(
  path: string,
  params: object,
  refetchInterval?: number,
): UseInfiniteQueryResult<Item[]> {
  return useInfiniteQuery({
    queryKey: [path, params],
    queryFn: ({ pageParam }) => fetchJson<Page<Item>>(path, { ...params, cursor: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: (data) => data.pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
    // Polling without data would keep replacing the error state with the loading state.
    refetchInterval: ({ state }) => state.data && refetchInterval,
  });
}

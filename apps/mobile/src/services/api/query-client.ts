import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type InfiniteData, type Query } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { DAY_MS } from '@tramo/domain';

import type { WalletStorage } from '../storage/wallet-storage';
import { isTransientError } from './api-error';

/** Increment when a cached response changes shape: the stored cache is then discarded. */
const CACHE_FORMAT_VERSION = '1';
const CACHE_ITEM_NAME = 'queries';
const MAX_RETRY_COUNT = 2;
const MAX_PERSISTED_AGE_MS = 90 * DAY_MS;
const MAX_PERSISTED_PAGE_COUNT = 2;

function shouldRetry(failureCount: number, error: Error): boolean {
  return isTransientError(error) && failureCount < MAX_RETRY_COUNT;
}

// A query whose latest refetch failed still holds the data that an offline launch needs.
function shouldPersist(query: Query): boolean {
  return query.meta?.persist !== false && Date.now() - query.state.dataUpdatedAt < MAX_PERSISTED_AGE_MS;
}

/** Keeps a long scrolled list from growing the stored cache past the 2 MB that Android can read back. */
function truncatePages(data: Partial<InfiniteData<unknown>> | null): unknown {
  if (!data?.pages || !data.pageParams) return data;
  return {
    pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
  };
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { gcTime: DAY_MS, retry: shouldRetry },
    // By default an offline mutation is queued and runs later, when the user no longer expects it.
    mutations: { networkMode: 'always' },
    hydrate: { queries: { gcTime: Infinity } },
  },
});

let shouldDiscardStoredCache = false;

/** Empties the cache. Saving is throttled, so the next restoration also drops the stored copy. */
export function discardQueryCache(): void {
  shouldDiscardStoredCache = true;
  queryClient.clear();
}

/** Restores the cache from `storage` and keeps saving it. The returned function stops that and empties it. */
export async function attachQueryCache(storage: WalletStorage): Promise<() => void> {
  if (shouldDiscardStoredCache) await storage.removeItem(CACHE_ITEM_NAME);
  shouldDiscardStoredCache = false;
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({ storage, key: CACHE_ITEM_NAME }),
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: shouldPersist,
      shouldDehydrateMutation: () => false,
      serializeData: truncatePages,
    },
  });
  // The persister discards an unreadable cache, and the next responses rebuild it.
  await restoration.catch(() => undefined);
  return () => {
    unsubscribe();
    queryClient.clear();
  };
}

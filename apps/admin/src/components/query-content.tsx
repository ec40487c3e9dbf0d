import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { IoCloudOfflineOutline, IoRefresh } from 'react-icons/io5';
import { Button, EmptyState, Notice, Skeleton } from './ui/index.ts';

interface QueryContentProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  /** Completes "Couldn’t load …". */
  contentName: string;
  skeletonHeights: number[];
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading state, error state or data. Data stays visible when a refresh fails. */
export function QueryContent<Data>({
  query,
  contentName,
  skeletonHeights,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return (
      <>
        {query.error && (
          <Notice
            role="status"
            tone="warning"
            icon={IoCloudOfflineOutline}
            title={`Couldn’t refresh ${contentName}`}
          >
            {query.error.message}
          </Notice>
        )}
        {children(query.data)}
      </>
    );
  }
  if (!query.error) return <Skeleton heights={skeletonHeights} />;
  return (
    <EmptyState
      role="alert"
      icon={IoCloudOfflineOutline}
      title={`Couldn’t load ${contentName}`}
      action={
        <Button variant="secondary" size="compact" icon={IoRefresh} onClick={() => query.refetch()}>
          Try again
        </Button>
      }
    >
      {query.error.message}
    </EmptyState>
  );
}

export function LoadMoreButton({ query }: { query: UseInfiniteQueryResult }): ReactNode {
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="secondary"
      size="compact"
      isLoading={query.isFetchingNextPage}
      onClick={() => query.fetchNextPage()}
    >
      Show more
    </Button>
  );
}

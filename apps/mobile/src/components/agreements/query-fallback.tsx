import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../../services/api/api-error';
import { EmptyState, ErrorState } from '../ui';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'isPaused'> & { refetch: () => Promise<unknown> };
  skeleton: ReactNode;
}

/** Stands in for the content of a query that has no data. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactNode {
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Not saved on this phone"
        message="This loads by itself once you’re back online."
      />
    );
  }
  if (query.error)
    return <ErrorState message={getErrorMessage(query.error)} onRetry={() => query.refetch()} />;
  return skeleton;
}

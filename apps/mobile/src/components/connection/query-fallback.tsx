import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { getErrorMessage } from '../../services/api/api-error';
import { EmptyState, ErrorState } from '../ui';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'isPaused'> & { refetch: () => Promise<unknown> };
  skeleton: ReactNode;
}

/** Stands in for the content of a query that has no data. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactNode {
  // Each poll of a query without data clears its error, which would flash the skeleton.
  const [lastError, setLastError] = useState(query.error);
  const [retriedError, setRetriedError] = useState<Error | null>(null);
  if (query.error && query.error !== lastError) setLastError(query.error);

  function retryQuery(): void {
    setRetriedError(lastError);
    void query.refetch();
  }

  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Not saved on this phone"
        message="This loads by itself once you’re back online."
      />
    );
  }
  if (lastError && lastError !== retriedError) {
    return <ErrorState message={getErrorMessage(lastError)} onRetry={retryQuery} />;
  }
  return skeleton;
}

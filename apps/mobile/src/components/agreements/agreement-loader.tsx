import type { Agreement } from '@tramo/domain/schemas';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useSession } from '../../hooks/use-session';
import { useAgreementQuery } from '../../hooks/use-agreement-queries';
import { pruneStatementDrafts } from '../../stores/statement-draft-store';
import { AgreementFallback } from './agreement-fallback';

export interface LoadedAgreement {
  agreement: Agreement;
  updatedAt: number;
  onRefresh: () => Promise<unknown>;
}

/** Loads and polls the agreement in the route's `id` parameter. */
export function AgreementLoader({
  children,
}: {
  children: (loaded: LoadedAgreement) => ReactNode;
}): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { isSignedIn } = useSession();
  const query = useAgreementQuery(id);
  const agreement = query.data;

  useEffect(() => {
    if (agreement) pruneStatementDrafts(agreement);
  }, [agreement]);

  if (!agreement || !isSignedIn) return <AgreementFallback query={query} />;
  return children({ agreement, updatedAt: query.dataUpdatedAt, onRefresh: query.refetch });
}

import type { ReactNode } from 'react';

import { useWalletData } from '../../hooks/use-wallet-data';
import type { WalletData } from '../../utils/holdings';
import { QueryFallback } from '../connection/query-fallback';
import { ConnectionBanner } from '../connection/connection-banner';
import { Screen, SkeletonRows } from '../ui';

/** Renders a screen that needs the balances and rules, or a placeholder screen until they have loaded. */
export function WalletDataBoundary({ children }: { children: (wallet: WalletData) => ReactNode }): ReactNode {
  const query = useWalletData();
  if (query.data) return children(query.data);
  return (
    <Screen>
      <ConnectionBanner updatedAt={query.dataUpdatedAt} />
      <QueryFallback query={query} skeleton={<SkeletonRows />} />
    </Screen>
  );
}

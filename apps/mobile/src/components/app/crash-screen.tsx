import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { discardQueryCache } from '../../services/api/query-client';
import { EmptyState, Screen } from '../ui';
import { AppProviders } from './app-providers';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  // A cached response can be the cause, and it would crash every later launch too.
  useEffect(() => discardQueryCache(), []);

  return (
    <AppProviders>
      <Screen hasBackButton={false}>
        <EmptyState
          icon="construct-outline"
          title="Something went wrong"
          message="Tramo hit a problem showing this screen. Your wallet and your funds are not affected."
          action={{ label: 'Restart Tramo', onPress: retry }}
        />
      </Screen>
    </AppProviders>
  );
}

import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { TransactionWatcher } from '../../src/components/signing/transaction-watcher';
import { useAppStage } from '../../src/hooks/use-app-stage';
import { usePendingLink } from '../../src/hooks/use-pending-link';
import { usePush } from '../../src/hooks/use-push';

// A screen that is opened by a link has the tabs beneath it, so Back reaches Home.
export const unstable_settings = { anchor: '(tabs)' };

function MainStack(): ReactNode {
  usePendingLink();
  usePush();
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <TransactionWatcher />
    </>
  );
}

export default function MainLayout(): ReactNode {
  // Every screen here requires a wallet, so none may render between its removal and the redirect.
  return useAppStage() === 'main' ? <MainStack /> : null;
}

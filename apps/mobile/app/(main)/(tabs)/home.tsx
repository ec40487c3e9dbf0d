import { shortenAddress } from '@tramo/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryFallback } from '../../../src/components/connection/query-fallback';
import { ConnectionBanner } from '../../../src/components/connection/connection-banner';
import { HomeContent } from '../../../src/components/home/home-content';
import { HomeSkeleton } from '../../../src/components/home/home-skeleton';
import { NotificationsButton } from '../../../src/components/notifications/notifications-button';
import { SubmissionNotice } from '../../../src/components/signing/submission-notice';
import { CopyButton, IconButton, Screen } from '../../../src/components/ui';
import { useWallet } from '../../../src/hooks/use-wallet';
import { useWalletData } from '../../../src/hooks/use-wallet-data';
import { useAgreementOverviewQuery } from '../../../src/hooks/use-agreement-queries';
import { queryClient } from '../../../src/services/api/query-client';

export default function HomeRoute(): ReactNode {
  const { publicKey } = useWallet();
  const query = useWalletData();
  const overview = useAgreementOverviewQuery().data;

  return (
    <Screen
      isTab
      headerLeft={
        <CopyButton variant="chip" value={publicKey} label="Copy address" text={shortenAddress(publicKey)} />
      }
      headerRight={
        <>
          <NotificationsButton />
          <IconButton icon="scan-outline" label="Scan a QR code" onPress={() => router.navigate('/scan')} />
        </>
      }
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <ConnectionBanner updatedAt={query.dataUpdatedAt} />
      <SubmissionNotice />
      {query.data ? (
        <HomeContent wallet={query.data} overview={overview} />
      ) : (
        <QueryFallback query={query} skeleton={<HomeSkeleton />} />
      )}
    </Screen>
  );
}

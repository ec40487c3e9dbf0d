import { isPartnerFeature } from '@tramo/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { WalletDataBoundary } from '../../../../src/components/assets/wallet-data-boundary';
import { PartnerDirectory } from '../../../../src/components/partners/partner-directory';

export default function PartnerDirectoryRoute(): ReactNode {
  const { feature } = useLocalSearchParams<{ feature: string }>();
  if (!isPartnerFeature(feature)) return <Redirect href="/availability" />;
  return (
    <WalletDataBoundary>
      {({ availability }) => <PartnerDirectory feature={feature} availability={availability} />}
    </WalletDataBoundary>
  );
}

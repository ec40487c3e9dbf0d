import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AssetScreen } from '../../../src/components/assets/asset-screen';
import { WalletDataBoundary } from '../../../src/components/assets/wallet-data-boundary';
import { findHolding } from '../../../src/utils/holdings';

export default function AssetRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WalletDataBoundary>
      {(wallet) => {
        const holding = findHolding(wallet, id);
        if (!holding) return <Redirect href="/home" />;
        return <AssetScreen holding={holding} isSendOffered={wallet.availability.isSendOffered(id)} />;
      }}
    </WalletDataBoundary>
  );
}

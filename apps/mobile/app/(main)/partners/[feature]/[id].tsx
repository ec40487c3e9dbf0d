import { isPartnerFeature, listPartners } from '@tramo/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { WalletDataBoundary } from '../../../../src/components/assets/wallet-data-boundary';
import { PartnerScreen } from '../../../../src/components/partners/partner-screen';

export default function PartnerRoute(): ReactNode {
  const { feature, id } = useLocalSearchParams<{ feature: string; id: string }>();
  const [assetId, setAssetId] = useState<string | null>(null);
  if (!isPartnerFeature(feature)) return <Redirect href="/availability" />;

  return (
    <WalletDataBoundary>
      {({ availability: { config, market, isOffered } }) => {
        const partner = listPartners(config, feature, market).find((candidate) => candidate.id === id);
        const terms = partner?.assets.find((asset) => asset.assetId === assetId) ?? partner?.assets[0];
        if (!partner || !terms || !isOffered({ feature })) return <Redirect href={`/partners/${feature}`} />;
        return <PartnerScreen partner={partner} terms={terms} onSelectAsset={setAssetId} />;
      }}
    </WalletDataBoundary>
  );
}

import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { listAddableAssets, listOfferedHoldings, type WalletData } from '../../utils/holdings';
import { AddAssetSheet } from '../assets/add-asset-sheet';
import { HoldingRow } from '../assets/holding-row';
import { describeHiddenSubjects } from '../availability/hidden-summary';
import { ListRow, RowGroup, SectionLabel } from '../ui';

export function AssetList({ wallet }: { wallet: WalletData }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const addableCodes = listAddableAssets(wallet).map((asset) => asset.code);
  const hiddenSummary = describeHiddenSubjects(wallet);

  return (
    <>
      <SectionLabel>Assets</SectionLabel>
      <RowGroup>
        {listOfferedHoldings(wallet).map((holding) => (
          <HoldingRow key={holding.assetId} holding={holding} />
        ))}
        {addableCodes.length > 0 && (
          <ListRow
            icon="add"
            tone="accent"
            title="Add asset"
            subtitle={addableCodes.join(', ')}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        {hiddenSummary && (
          <ListRow icon="globe-outline" {...hiddenSummary} onPress={() => router.navigate('/availability')} />
        )}
      </RowGroup>
      <AddAssetSheet wallet={wallet} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

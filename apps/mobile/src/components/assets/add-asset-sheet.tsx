import { BASE_RESERVE } from '@tramo/domain';
import type { ReactNode } from 'react';

import { useAddAsset } from '../../hooks/use-add-asset';
import { useFormat } from '../../hooks/use-format';
import { useOfflineReason } from '../../hooks/use-offline-reason';
import { canAddAsset, listAddableAssets, type WalletData } from '../../utils/holdings';
import { AssetIcon, ListRow, RowGroup, Sheet, Text } from '../ui';

interface AddAssetSheetProps {
  wallet: WalletData;
  isOpen: boolean;
  onClose: () => void;
}

export function AddAssetSheet({ wallet, isOpen, onClose }: AddAssetSheetProps): ReactNode {
  const { account } = wallet;
  const { formatAmount } = useFormat();
  const addAsset = useAddAsset(account);
  const offlineReason = useOfflineReason();

  function getDisabledReason(assetId: string): string | null {
    return canAddAsset(account, assetId) ? offlineReason : 'Activate your wallet with XLM first.';
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Add an asset">
      <Text color="secondary">
        Add an asset once, and you can receive it from then on. The network reserves{' '}
        {formatAmount(BASE_RESERVE, 'XLM')} for each.
      </Text>
      <RowGroup>
        {listAddableAssets(wallet).map(({ id, code, name }) => (
          <ListRow
            key={id}
            leading={<AssetIcon code={code} />}
            title={name}
            subtitle={getDisabledReason(id) ?? code}
            isDisabled={getDisabledReason(id) !== null}
            onPress={() => {
              onClose();
              addAsset(id);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

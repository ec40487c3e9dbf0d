import type { Asset } from '@tramo/domain/schemas';
import type { ReactNode } from 'react';

import { useAddAsset } from '../../hooks/use-add-asset';
import { canAddAsset, findHolding, type WalletData } from '../../utils/holdings';
import { AssetIcon, Icon, ListRow, RowGroup, SectionLabel } from '../ui';

function ReceivableAssetRow({ wallet, asset }: { wallet: WalletData; asset: Asset }): ReactNode {
  const { account } = wallet;
  const addAsset = useAddAsset(account);
  const holding = findHolding(wallet, asset.id);
  const row = {
    title: asset.name,
    leading: <AssetIcon code={asset.code} isMuted={!holding?.isAuthorized} />,
  };

  if (holding?.isAuthorized) {
    const checkmark = <Icon name="checkmark-circle" size="large" color="success" />;
    return <ListRow {...row} subtitle={`Ready to receive ${asset.code}`} trailing={checkmark} />;
  }
  if (holding) return <ListRow {...row} subtitle="Frozen by its issuer" />;
  if (asset.issuer === null) return <ListRow {...row} subtitle="Your first XLM activates the wallet" />;
  if (!canAddAsset(account, asset.id))
    return <ListRow {...row} subtitle={`Activate your wallet, then add ${asset.code}`} />;
  return (
    <ListRow {...row} subtitle={`Add ${asset.code} first to receive it`} onPress={() => addAsset(asset.id)} />
  );
}

export function ReceivableAssets({ wallet }: { wallet: WalletData }): ReactNode {
  const { offeredAssets } = wallet.availability;
  if (offeredAssets.length === 0) return null;
  return (
    <>
      <SectionLabel>Assets</SectionLabel>
      <RowGroup>
        {offeredAssets.map((asset) => (
          <ReceivableAssetRow key={asset.id} wallet={wallet} asset={asset} />
        ))}
      </RowGroup>
    </>
  );
}

import type { ReactNode } from 'react';

import { useBalanceMask } from '../../hooks/use-balance-mask';
import { useFormat } from '../../hooks/use-format';
import { startSend } from '../../send/start-send';
import { listMoveOutHoldings, type WalletData } from '../../utils/holdings';
import { AssetIcon, ListRow, RowGroup, SectionLabel } from '../ui';

export function MoveOutSection({ wallet }: { wallet: WalletData }): ReactNode {
  const { formatAmount } = useFormat();
  const maskAmount = useBalanceMask();
  const holdings = listMoveOutHoldings(wallet);
  if (holdings.length === 0) return null;

  return (
    <>
      <SectionLabel>Still yours</SectionLabel>
      <RowGroup>
        {holdings.map(({ assetId, asset, available }) => (
          <ListRow
            key={assetId}
            leading={<AssetIcon code={asset.code} />}
            title={`Move out ${maskAmount(formatAmount(available))} ${asset.code}`}
            subtitle="To any wallet, with no operator fee"
            onPress={() => startSend({ initialAssetId: assetId, isMoveOut: true })}
          />
        ))}
      </RowGroup>
    </>
  );
}

import { toStroops } from '@tramo/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useBalanceMask } from '../../hooks/use-balance-mask';
import { useFiatEstimate } from '../../hooks/use-fiat-estimate';
import { useFormat } from '../../hooks/use-format';
import type { Holding } from '../../utils/holdings';
import { truncateAmount } from '../../utils/amount-rounding';
import { AssetIcon, ListRow } from '../ui';

export function HoldingRow({ holding }: { holding: Holding }): ReactNode {
  const { formatAmount } = useFormat();
  const maskAmount = useBalanceMask();
  const estimateFiat = useFiatEstimate();
  const { assetId, asset, balance, reserved, available, isAuthorized } = holding;
  const fiatText = estimateFiat({ assetId, amount: toStroops(balance) });
  const formatValue = (amount: string): string => maskAmount(formatAmount(truncateAmount(amount)));

  function getSubtitle(): string {
    if (!isAuthorized) return `${asset.code} · frozen by its issuer`;
    if (toStroops(reserved) === 0n) return asset.code;
    return `${formatValue(available)} ${asset.code} available\n${formatValue(reserved)} ${asset.code} reserved`;
  }

  return (
    <ListRow
      leading={<AssetIcon code={asset.code} isMuted={!isAuthorized} />}
      title={asset.name}
      subtitle={getSubtitle()}
      value={formatValue(balance)}
      valueCaption={fiatText && maskAmount(fiatText)}
      onPress={() => router.navigate({ pathname: '/asset/[id]', params: { id: assetId } })}
    />
  );
}

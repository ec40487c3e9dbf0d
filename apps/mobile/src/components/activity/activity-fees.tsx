import { calculateDebit, getAssetCode, NATIVE_ASSET_ID, toStroops } from '@tramo/domain';
import type { ActivityItem } from '@tramo/domain/schemas';
import type { ReactNode } from 'react';

import { useFormat } from '../../hooks/use-format';
import { KeyValueRow, RowGroup } from '../ui';

export function ActivityFees({ item }: { item: ActivityItem }): ReactNode {
  const { formatAmount } = useFormat();
  const { assetId, direction, status } = item;
  const operatorFee = toStroops(item.operatorFee);
  const networkFee = toStroops(item.networkFee);
  if (operatorFee + networkFee === 0n) {
    return (
      <RowGroup>
        <KeyValueRow label="Fees" value="None" />
      </RowGroup>
    );
  }

  const code = getAssetCode(assetId);
  const total = calculateDebit({ assetId, amount: toStroops(item.amount), operatorFee, networkFee });
  const networkFeeText = `${status === 'pending' ? 'up to ' : ''}${formatAmount(networkFee, 'XLM')}`;
  return (
    <RowGroup>
      {operatorFee > 0n && <KeyValueRow label="Operator fee" value={formatAmount(operatorFee, code)} />}
      {networkFee > 0n && <KeyValueRow label="Network fee" value={networkFeeText} />}
      {direction === 'out' && (
        <KeyValueRow
          isEmphasized
          label="Total"
          value={formatAmount(total, code)}
          caption={networkFee > 0n && assetId !== NATIVE_ASSET_ID ? `+ ${networkFeeText}` : null}
        />
      )}
    </RowGroup>
  );
}

import { calculateOperatorFee, calculateTotal, getAssetCode } from '@tramo/domain';
import type { AgreementInput } from '@tramo/domain/schemas';
import type { ReactNode } from 'react';
import { useFormat } from '../../hooks/use-format';
import { formatCount } from '../../utils/text';
import { OperatorFeeRow } from '../agreements/operator-fee-row';
import { KeyValueRow, RowGroup } from '../ui';

export function DraftSummary({ input, feeRate }: { input: AgreementInput; feeRate: string }): ReactNode {
  const { formatAmount } = useFormat();
  const { role, milestones } = input;
  const assetCode = getAssetCode(input.assetId);
  const total = calculateTotal(milestones);
  return (
    <RowGroup>
      <KeyValueRow
        label={formatCount(milestones.length, 'milestone')}
        value={formatAmount(total, assetCode)}
      />
      <OperatorFeeRow total={total} feeRate={feeRate} assetCode={assetCode} role={role} />
      {role === 'client' ? (
        <KeyValueRow
          isEmphasized
          label="Total"
          value={formatAmount(total + calculateOperatorFee(total, feeRate), assetCode)}
          caption="+ network fee, when you fund"
        />
      ) : (
        <KeyValueRow isEmphasized label="You get" value={formatAmount(total, assetCode)} />
      )}
    </RowGroup>
  );
}

import { calculateOperatorFee, type Role } from '@tramo/domain';
import type { ReactNode } from 'react';
import { describeParty } from '../../agreements/parties';
import { useFormat } from '../../hooks/use-format';
import { KeyValueRow } from '../ui';

interface OperatorFeeRowProps {
  total: bigint;
  feeRate: string;
  assetCode: string;
  role: Role;
}

export function OperatorFeeRow({ total, feeRate, assetCode, role }: OperatorFeeRowProps): ReactNode {
  const format = useFormat();
  return (
    <KeyValueRow
      label={`Operator fee (${format.formatPercent(feeRate)})`}
      value={format.formatAmount(calculateOperatorFee(total, feeRate), assetCode)}
      caption={`paid by ${describeParty('client', role)}`}
    />
  );
}

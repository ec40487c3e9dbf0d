import { calculateTotal } from '@tramo/domain';
import type { ReactNode } from 'react';
import { useFormat } from '../../hooks/use-format';
import { formatCount } from '../../utils/text';
import { KeyValueRow, SegmentBar, type BarSegment } from '../ui';

interface DraftTotalProps {
  milestones: { amount: string }[];
  assetCode: string;
}

export function DraftTotal({ milestones, assetCode }: DraftTotalProps): ReactNode {
  const format = useFormat();
  const segments = milestones.map(({ amount }): BarSegment => ({
    weight: Number(amount),
    color: amount === '0' ? 'fill' : 'accent',
  }));
  return (
    <>
      <SegmentBar label="Each milestone’s share of the total" segments={segments} />
      <KeyValueRow
        label={`Total · ${formatCount(milestones.length, 'milestone')}`}
        value={format.formatAmount(calculateTotal(milestones), assetCode)}
      />
    </>
  );
}

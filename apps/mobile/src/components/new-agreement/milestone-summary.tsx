import type { ReactNode } from 'react';
import type { MilestoneDraft } from '../../agreements/agreement-draft';
import { useFormat } from '../../hooks/use-format';
import { Card, IconCircle, RowContent } from '../ui';

interface MilestoneSummaryProps {
  milestone: MilestoneDraft;
  index: number;
  amount: string;
  assetCode: string;
  hasError: boolean;
  onPress: () => void;
}

export function MilestoneSummary({
  milestone,
  index,
  amount,
  assetCode,
  hasError,
  onPress,
}: MilestoneSummaryProps): ReactNode {
  const format = useFormat();
  return (
    <Card onPress={onPress}>
      <RowContent
        leading={<IconCircle text={String(index + 1)} tone={hasError ? 'warning' : 'neutral'} />}
        title={milestone.title.trim() || `Milestone ${index + 1}`}
        subtitle={
          milestone.deadline && !hasError
            ? `Due ${format.formatDate(milestone.deadline)}`
            : 'Needs your attention'
        }
        value={format.formatAmount(amount)}
        valueCaption={assetCode}
      />
    </Card>
  );
}

import type { Agreement } from '@tramo/domain/schemas';
import type { ReactNode } from 'react';
import { sumMilestonesByOutcome } from '../../agreements/amounts';
import { describeUnfundedAgreement } from '../../agreements/protection-text';
import { useTextContext } from '../../hooks/use-text-context';
import { Card, Notice, RowContent } from '../ui';
import { EscrowStatus } from './escrow-status';
import { MilestoneBar } from './milestone-bar';

function CompletedCard({ agreement }: { agreement: Agreement }): ReactNode {
  const { format, assetCode } = useTextContext(agreement);
  const totals = sumMilestonesByOutcome(agreement.milestones);
  const outcomes = (['released', 'refunded'] as const)
    .filter((outcome) => totals[outcome] > 0n)
    .map((outcome) => `${format.formatAmount(totals[outcome], assetCode)} ${outcome}`);
  return (
    <Card>
      <RowContent
        icon="checkmark-done"
        tone="accent"
        title="Every milestone is settled"
        subtitle={outcomes.join(' · ')}
      />
      <MilestoneBar milestones={agreement.milestones} />
    </Card>
  );
}

/** Answers whether the money is protected, in every status. */
export function ProtectionStatus({ agreement }: { agreement: Agreement }): ReactNode {
  const context = useTextContext(agreement);
  const { status, escrow } = agreement;
  if (status === 'Completed') return <CompletedCard agreement={agreement} />;
  if (escrow) return <EscrowStatus agreement={agreement} escrow={escrow} />;

  const { message, ...notice } = describeUnfundedAgreement(agreement, context);
  return <Notice {...notice}>{message}</Notice>;
}

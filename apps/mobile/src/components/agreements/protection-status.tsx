import { isFundingExpired, type Role } from '@tramo/domain';
import type { Agreement } from '@tramo/domain/schemas';
import type { ReactNode } from 'react';
import { sumMilestonesByOutcome } from '../../agreements/amounts';
import { useTextContext } from '../../hooks/use-text-context';
import { Card, Notice, RowContent } from '../ui';
import { EscrowStatus } from './escrow-status';
import { MilestoneBar } from './milestone-bar';

function describeUnfundedState({ status }: Agreement, role: Role): string {
  if (status === 'Funding') return 'The deposit is signed, but the network hasn’t confirmed it.';
  if (status === 'Draft')
    return 'Sharing or accepting these terms locks no money. The client funds them afterwards.';
  return role === 'client'
    ? 'The terms are agreed. Fund the agreement so that work can start.'
    : 'The terms are agreed, but no money is locked. Don’t start work until it is.';
}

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
  const { now, role } = useTextContext(agreement);
  const { status, escrow, events, milestones } = agreement;

  if (status === 'Completed') return <CompletedCard agreement={agreement} />;
  if (escrow) return <EscrowStatus agreement={agreement} escrow={escrow} />;
  if (events.some(({ type }) => type === 'cancelled')) {
    return (
      <Notice tone="neutral" icon="close-circle-outline" title="This draft was cancelled">
        It can no longer be accepted. No money moved.
      </Notice>
    );
  }
  if (status === 'Cancelled' || (status !== 'Funding' && isFundingExpired(milestones, now))) {
    return (
      <Notice tone="neutral" icon="time-outline" title="This agreement expired">
        It wasn’t funded before its first deadline. No money moved.
      </Notice>
    );
  }
  return (
    <Notice icon="lock-open-outline" title="Not protected yet">
      {describeUnfundedState(agreement, role)}
    </Notice>
  );
}

import { getNextStep, listAgreementSubjects } from '@tramo/domain';
import type { Agreement } from '@tramo/domain/schemas';
import type { ReactNode } from 'react';
import { describeNextStep, NEXT_STEP_ICONS } from '../../agreements/next-step-text';
import { useTextContext } from '../../hooks/use-text-context';
import { useUnavailableReason } from '../../hooks/use-unavailable-reason';
import { MilestoneProgress } from '../milestones/milestone-progress';
import { Card, RowContent } from '../ui';

/** Answers whose turn it is, and by when. A dispute or a blocked payout is shown beside the next step. */
export function NextSteps({ agreement }: { agreement: Agreement }): ReactNode {
  const context = useTextContext(agreement);
  const unavailableReason = useUnavailableReason(listAgreementSubjects(agreement));
  const step = getNextStep(agreement, agreement.viewerRole, context.now);
  if (!step || (agreement.viewerRole === null && unavailableReason)) return null;

  if (step.milestoneIndex !== null) {
    return agreement.milestones
      .filter(
        ({ index, status, payoutProblem }) =>
          index === step.milestoneIndex || status === 'Disputed' || payoutProblem,
      )
      .map((milestone) => (
        <MilestoneProgress key={milestone.id} agreement={agreement} milestone={milestone} isLink />
      ));
  }

  const { title, detail } = describeNextStep(step, context);
  return (
    <Card>
      <RowContent {...NEXT_STEP_ICONS[step.kind]} title={title} subtitle={detail} />
    </Card>
  );
}

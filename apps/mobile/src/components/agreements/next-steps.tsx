import { getNextStep, listAgreementSubjects } from '@tramo/domain';
import type { Agreement } from '@tramo/domain/schemas';
import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { describeNextStep, NEXT_STEP_ICONS } from '../../agreements/next-step-text';
import { useTextContext } from '../../hooks/use-text-context';
import { useUnavailableReason } from '../../hooks/use-unavailable-reason';
import { MilestoneProgress } from '../milestones/milestone-progress';
import { UnsentFilesNotice } from '../statements/unsent-files-notice';
import { Card, Notice, RowContent } from '../ui';

/** Answers whose turn it is, and by when. A dispute, a blocked payout and the first delivery in review are shown too. */
export function NextSteps({ agreement }: { agreement: Agreement }): ReactNode {
  const context = useTextContext(agreement);
  const unavailableReason = useUnavailableReason(listAgreementSubjects(agreement));
  const step = getNextStep(agreement, agreement.viewerRole, context.now);
  if (!step) return null;

  if (agreement.viewerRole === null && unavailableReason) {
    return (
      <Notice
        tone="danger"
        icon="globe-outline"
        title="You can’t accept this agreement"
        action={{ label: 'See what is offered', onPress: () => router.navigate('/availability') }}
      >
        {unavailableReason} Ask the sender for terms that you can use.
      </Notice>
    );
  }

  if (step.milestoneIndex !== null) {
    const deliveredIndex = agreement.milestones.findIndex(({ status }) => status === 'Delivered');
    const shownIndexes = [step.milestoneIndex, deliveredIndex];
    return agreement.milestones
      .filter(
        ({ index, status, payoutProblem }) =>
          shownIndexes.includes(index) || status === 'Disputed' || payoutProblem,
      )
      .map((milestone) => (
        <Fragment key={milestone.id}>
          <MilestoneProgress agreement={agreement} milestone={milestone} isLink />
          <UnsentFilesNotice agreement={agreement} milestone={milestone} />
        </Fragment>
      ));
  }

  const { title, detail } = describeNextStep(step, context);
  return (
    <Card>
      <RowContent {...NEXT_STEP_ICONS[step.kind]} title={title} subtitle={detail} />
    </Card>
  );
}

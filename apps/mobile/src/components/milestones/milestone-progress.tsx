import { getMilestoneNextStep, toEpochMs } from '@tramo/domain';
import type { ReactNode } from 'react';
import { describePayoutProblem, PENDING_ACTION_TEXTS } from '../../agreements/milestone-text';
import { describeNextStep, NEXT_STEP_ICONS } from '../../agreements/next-step-text';
import { useTextContext } from '../../hooks/use-text-context';
import { Card, ProgressBar, RowContent } from '../ui';
import type { MilestoneProps } from './milestone-loader';

function getElapsedFraction(start: string, end: string, now: Date): number {
  return (now.getTime() - toEpochMs(start)) / (toEpochMs(end) - toEpochMs(start));
}

/** What a funded, unsettled milestone is waiting for. Renders nothing for any other milestone. */
export function MilestoneProgress({
  agreement,
  milestone,
  onPress,
}: MilestoneProps & { onPress?: () => void }): ReactNode {
  const context = useTextContext(agreement);
  const { pendingAction, payoutProblem, deliveredAt, reviewEndsAt } = milestone;
  const step = getMilestoneNextStep(agreement, milestone, context.now);
  const hasChevron = Boolean(onPress);
  if (!step) return null;

  if (pendingAction) {
    return (
      <Card onPress={onPress}>
        <RowContent
          icon="time-outline"
          tone="warning"
          title={PENDING_ACTION_TEXTS[pendingAction]}
          subtitle="Waiting for the network to confirm"
          hasChevron={hasChevron}
        />
      </Card>
    );
  }
  if (payoutProblem) {
    return (
      <Card onPress={onPress}>
        <RowContent
          icon="pause"
          tone="warning"
          title="The payment is on hold"
          subtitle={describePayoutProblem(payoutProblem, context)}
          hasChevron={hasChevron}
        />
      </Card>
    );
  }

  const { title, detail } = describeNextStep(step, context);
  return (
    <Card onPress={onPress}>
      <RowContent {...NEXT_STEP_ICONS[step.kind]} title={title} subtitle={detail} hasChevron={hasChevron} />
      {step.kind === 'review' && deliveredAt && reviewEndsAt && !onPress ? (
        <ProgressBar
          label="Review period elapsed"
          progress={getElapsedFraction(deliveredAt, reviewEndsAt, context.now)}
        />
      ) : null}
    </Card>
  );
}

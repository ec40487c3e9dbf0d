import { getMilestoneNextStep, toEpochMs, type NextStep } from '@tramo/domain';
import type { Milestone } from '@tramo/domain/schemas';
import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { describePayoutProblem, PENDING_ACTION_TEXTS } from '../../agreements/milestone-text';
import { describeNextStep, NEXT_STEP_ICONS } from '../../agreements/next-step-text';
import { getMilestoneRoute } from '../../agreements/routes';
import type { TextContext } from '../../agreements/text-context';
import { useTextContext } from '../../hooks/use-text-context';
import { Card, ProgressBar, RowContent } from '../ui';
import type { MilestoneProps } from './milestone-loader';

function describeProgress(
  { pendingAction, payoutProblem }: Milestone,
  step: NextStep,
  context: TextContext,
): ComponentProps<typeof RowContent> {
  if (pendingAction) {
    return {
      icon: 'time-outline',
      tone: 'warning',
      title: PENDING_ACTION_TEXTS[pendingAction],
      subtitle: 'Waiting for the network to confirm',
    };
  }
  if (payoutProblem) {
    return {
      icon: 'pause',
      tone: 'warning',
      title: 'The payment is on hold',
      subtitle: describePayoutProblem(payoutProblem, context),
    };
  }
  const { title, detail } = describeNextStep(step, context);
  return { ...NEXT_STEP_ICONS[step.kind], title, subtitle: detail };
}

function getElapsedFraction(start: string, end: string, now: Date): number {
  return (now.getTime() - toEpochMs(start)) / (toEpochMs(end) - toEpochMs(start));
}

/** What a funded, unsettled milestone is waiting for. Renders nothing for any other milestone. */
export function MilestoneProgress({
  agreement,
  milestone,
  isLink,
}: MilestoneProps & { isLink?: boolean }): ReactNode {
  const context = useTextContext(agreement);
  const { index, deliveredAt, reviewEndsAt } = milestone;
  const step = getMilestoneNextStep(agreement, milestone, context.now);
  if (!step) return null;

  const content = describeProgress(milestone, step, context);
  if (isLink) {
    return (
      <Card onPress={() => router.navigate(getMilestoneRoute(agreement.id, index))}>
        <RowContent {...content} overline={`Milestone ${index + 1}`} hasChevron />
      </Card>
    );
  }
  return (
    <Card>
      <RowContent {...content} />
      {step.kind === 'review' && deliveredAt && reviewEndsAt ? (
        <ProgressBar
          label="Review period elapsed"
          progress={getElapsedFraction(deliveredAt, reviewEndsAt, context.now)}
        />
      ) : null}
    </Card>
  );
}

import { getMilestoneNextStep, toEpochMs } from '@tramo/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { describeMilestoneProgress } from '../../agreements/milestone-text';
import { getMilestoneRoute } from '../../agreements/routes';
import { useTextContext } from '../../hooks/use-text-context';
import { Card, ProgressBar, RowContent } from '../ui';
import type { MilestoneProps } from './milestone-loader';
import { ProtectionLine } from './protection-line';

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

  const content = describeMilestoneProgress(milestone, step, context);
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
      {agreement.isProtected && (
        <ProtectionLine amountText={context.format.formatAmount(milestone.amount, context.assetCode)} />
      )}
    </Card>
  );
}

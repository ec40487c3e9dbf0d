import { getNextStep } from '@tramo/domain';
import type { Agreement } from '@tramo/domain/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { describeNextStep, NEXT_STEP_ICONS } from '../../agreements/next-step-text';
import { getMilestoneRoute } from '../../agreements/routes';
import { useTextContext } from '../../hooks/use-text-context';
import { MilestoneProgress } from '../milestones/milestone-progress';
import { Card, RowContent } from '../ui';

/** Answers whose turn it is, and by when. */
export function NextStepCard({ agreement }: { agreement: Agreement }): ReactNode {
  const context = useTextContext(agreement);
  const step = getNextStep(agreement, agreement.viewerRole, context.now);
  if (!step) return null;

  const milestone = agreement.milestones.find(({ index }) => index === step.milestoneIndex);
  if (milestone) {
    const route = getMilestoneRoute(agreement.id, milestone.index);
    return (
      <MilestoneProgress agreement={agreement} milestone={milestone} onPress={() => router.push(route)} />
    );
  }

  const { title, detail } = describeNextStep(step, context);
  return (
    <Card>
      <RowContent {...NEXT_STEP_ICONS[step.kind]} title={title} subtitle={detail} />
    </Card>
  );
}

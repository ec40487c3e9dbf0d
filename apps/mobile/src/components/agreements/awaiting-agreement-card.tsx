import { getNextStep } from '@tramo/domain';
import type { AgreementSummary } from '@tramo/domain/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { describeNextStep, NEXT_STEP_ICONS } from '../../agreements/next-step-text';
import { getAgreementRoute } from '../../agreements/routes';
import { useTextContext } from '../../hooks/use-text-context';
import { Card, RowContent } from '../ui';
import { MilestoneBar } from './milestone-bar';

export function AwaitingAgreementCard({ agreement }: { agreement: AgreementSummary }): ReactNode {
  const context = useTextContext(agreement);
  const step = getNextStep(agreement, context.role, context.now);
  if (!step) return null;

  return (
    <Card onPress={() => router.navigate(getAgreementRoute(agreement.id))}>
      <RowContent
        {...NEXT_STEP_ICONS[step.kind]}
        title={agreement.title}
        subtitle={describeNextStep(step, context).summary}
        hasChevron
      />
      <MilestoneBar milestones={agreement.milestones} />
    </Card>
  );
}

import { getMilestoneNextStep, type MilestoneStatus } from '@tramo/domain';
import type { Agreement, Milestone } from '@tramo/domain/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { describeMilestone } from '../../agreements/milestone-text';
import { getMilestoneRoute } from '../../agreements/routes';
import { MILESTONE_TONES } from '../../agreements/status-tones';
import { useTextContext } from '../../hooks/use-text-context';
import { Card, StepList, type IconName, type Step } from '../ui';

const SETTLED_ICONS: Partial<Record<MilestoneStatus, IconName>> = {
  Released: 'checkmark',
  Refunded: 'arrow-undo-outline',
};

export function MilestoneList({ agreement }: { agreement: Agreement }): ReactNode {
  const context = useTextContext(agreement);
  const { format, now, assetCode } = context;

  function buildStep(milestone: Milestone): Step {
    const step = {
      key: milestone.id,
      title: milestone.title,
      value: format.formatAmount(milestone.amount, assetCode),
      text: String(milestone.index + 1),
    };
    // The holder of a link decides on this one screen, so a Draft shows each milestone in full.
    if (agreement.acceptedAt === null) {
      return {
        ...step,
        subtitle: `Due ${format.formatDateTime(milestone.deadline, now)}`,
        description: milestone.deliverables,
      };
    }
    return {
      ...step,
      ...describeMilestone(milestone, getMilestoneNextStep(agreement, milestone, now), context),
      icon: SETTLED_ICONS[milestone.status],
      tone: MILESTONE_TONES[milestone.status],
      onPress: () => router.navigate(getMilestoneRoute(agreement.id, milestone.index)),
    };
  }

  return (
    <Card>
      <StepList steps={agreement.milestones.map(buildStep)} />
    </Card>
  );
}

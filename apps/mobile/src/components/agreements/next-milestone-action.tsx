import type { AgreementNextStep } from '@tramo/domain';
import type { Agreement, Milestone } from '@tramo/domain/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { listMilestoneButtons } from '../../agreements/milestone-controls';
import { getMilestoneRoute } from '../../agreements/routes';
import { useTextContext } from '../../hooks/use-text-context';
import { MilestoneButtons } from '../milestones/milestone-buttons';
import { Button, type ButtonProps } from '../ui';

interface NextMilestoneActionProps {
  agreement: Agreement;
  step: AgreementNextStep;
}

/** A client's decisions only link to the milestone, so that nobody pays without seeing the delivery. */
export function NextMilestoneAction({ agreement, step }: NextMilestoneActionProps): ReactNode {
  const context = useTextContext(agreement);
  const { role } = context;
  const { milestones } = agreement;
  const milestone = milestones[step.milestoneIndex ?? 0];
  if (!milestone) return null;

  function renderLink({ index }: Milestone, label: string, variant?: ButtonProps['variant']): ReactNode {
    const route = getMilestoneRoute(agreement.id, index);
    return <Button label={label} variant={variant} onPress={() => router.navigate(route)} />;
  }

  if (step.kind === 'respond' && step.actor === role) return renderLink(milestone, 'Respond to the dispute');
  if (role === 'client' && step.actor === role) {
    return renderLink(milestone, step.kind === 'reclaim' ? 'Take back or pay' : 'Review delivery');
  }

  const hasButtons = listMilestoneButtons(agreement, milestone, context).length > 0;
  // Beside a delivery in review, "Record delivery" would read as if that one had not been recorded.
  const hasOtherDelivery = milestones.some((other) => other !== milestone && other.status === 'Delivered');
  if (role === 'provider' && milestone.status !== 'Disputed' && hasButtons && !hasOtherDelivery) {
    return <MilestoneButtons agreement={agreement} milestone={milestone} />;
  }
  const disputedMilestone = milestones.find(({ status }) => status === 'Disputed');
  return disputedMilestone
    ? renderLink(disputedMilestone, 'View dispute', 'secondary')
    : renderLink(milestone, `View milestone ${milestone.index + 1}`, 'secondary');
}

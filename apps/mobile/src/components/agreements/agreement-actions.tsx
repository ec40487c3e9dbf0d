import { getAgreementActions, getNextStep, listAgreementSubjects } from '@tramo/domain';
import type { Agreement } from '@tramo/domain/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { getMilestoneRoute } from '../../agreements/routes';
import { useOfflineReason } from '../../hooks/use-offline-reason';
import { usePayoutSetup } from '../../hooks/use-payout-setup';
import { useStartSigning } from '../../hooks/use-start-signing';
import { useTextContext } from '../../hooks/use-text-context';
import { useUnavailableReason } from '../../hooks/use-unavailable-reason';
import { MilestoneButtons } from '../milestones/milestone-buttons';
import { Button } from '../ui';
import { AcceptAction } from './accept-action';
import { DraftActions } from './draft-actions';
import { DuplicateButton } from './duplicate-button';

function FundButton({ agreement }: { agreement: Agreement }): ReactNode {
  const { format, assetCode } = useTextContext(agreement);
  const startSigning = useStartSigning();
  const offlineReason = useOfflineReason();
  const unavailableReason = useUnavailableReason(listAgreementSubjects(agreement));
  return (
    <Button
      label={`Fund ${format.formatAmount(agreement.total, assetCode)}`}
      icon="lock-closed"
      disabledReason={offlineReason ?? unavailableReason}
      onPress={() => startSigning({ type: 'fund', agreement })}
    />
  );
}

/** The footer of an agreement: the one thing that the viewer does next. */
export function AgreementActions({ agreement }: { agreement: Agreement }): ReactNode {
  const { now, role } = useTextContext(agreement);
  const offlineReason = useOfflineReason();
  const setupAction = usePayoutSetup(agreement)?.action;
  const actions = getAgreementActions(agreement, agreement.viewerRole, now);
  const step = getNextStep(agreement, agreement.viewerRole, now);

  if (actions.includes('accept')) return <AcceptAction agreement={agreement} />;
  if (actions.includes('fund')) return <FundButton agreement={agreement} />;
  if (!step) return <DuplicateButton agreement={agreement} variant="button" />;
  if (actions.includes('cancel')) return <DraftActions agreement={agreement} />;
  if (setupAction) return <Button {...setupAction} icon="flash" disabledReason={offlineReason} />;

  const milestone = agreement.milestones[step.milestoneIndex ?? 0];
  if (!milestone) return null;
  if (role === 'provider' && milestone.status === 'Pending' && step.kind !== 'reclaim') {
    return <MilestoneButtons agreement={agreement} milestone={milestone} />;
  }

  const openMilestone = (index: number): void => router.navigate(getMilestoneRoute(agreement.id, index));
  if (step.actor === role) {
    return (
      <Button
        label={milestone.deliveredAt ? 'Review delivery' : 'Take back or pay'}
        onPress={() => openMilestone(milestone.index)}
      />
    );
  }
  const disputedMilestone = agreement.milestones.find(({ status }) => status === 'Disputed');
  return (
    <Button
      label={disputedMilestone ? 'View dispute' : `View milestone ${milestone.index + 1}`}
      variant="secondary"
      onPress={() => openMilestone((disputedMilestone ?? milestone).index)}
    />
  );
}

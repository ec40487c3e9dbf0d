import { getAgreementActions, getNextStep, listAgreementSubjects } from '@tramo/domain';
import type { Agreement } from '@tramo/domain/schemas';
import type { ReactNode } from 'react';
import { useOfflineReason } from '../../hooks/use-offline-reason';
import { usePayoutSetup } from '../../hooks/use-payout-setup';
import { useStartSigning } from '../../hooks/use-start-signing';
import { useTextContext } from '../../hooks/use-text-context';
import { useUnavailableReason } from '../../hooks/use-unavailable-reason';
import { Button } from '../ui';
import { AcceptAction } from './accept-action';
import { DraftActions } from './draft-actions';
import { DuplicateButton } from './duplicate-button';
import { NextMilestoneAction } from './next-milestone-action';

function FundButton({ agreement }: { agreement: Agreement }): ReactNode {
  const { format, assetCode } = useTextContext(agreement);
  const startSigning = useStartSigning();
  const offlineReason = useOfflineReason();
  const unavailableReason = useUnavailableReason(listAgreementSubjects(agreement));
  return (
    <Button
      label={`Fund ${format.formatAmount(agreement.total, assetCode)}`}
      icon="lock-closed"
      isLoading={agreement.status === 'Funding'}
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
  const isViewerFunding = role === 'client' && agreement.status === 'Funding';

  if (actions.includes('accept')) return <AcceptAction agreement={agreement} />;
  if (actions.includes('fund') || isViewerFunding) return <FundButton agreement={agreement} />;
  if (!step) return <DuplicateButton agreement={agreement} variant="secondary" />;
  if (actions.includes('cancel')) return <DraftActions agreement={agreement} />;
  if (setupAction) return <Button {...setupAction} icon="flash" disabledReason={offlineReason} />;
  return <NextMilestoneAction agreement={agreement} step={step} />;
}

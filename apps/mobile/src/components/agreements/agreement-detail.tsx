import { getAssetCode, isAgreementClosed } from '@tramo/domain';
import type { Agreement } from '@tramo/domain/schemas';
import type { ReactNode } from 'react';
import { getCounterparty, getPartyName, getViewerSide } from '../../agreements/parties';
import { getAgreementBadge } from '../../agreements/status-tones';
import { useFormat } from '../../hooks/use-format';
import { ConnectionBanner } from '../connection/connection-banner';
import { SubmissionNotice } from '../signing/submission-notice';
import { Screen, SectionLabel, StatusPill } from '../ui';
import { AgreementActions } from './agreement-actions';
import type { LoadedAgreement } from './agreement-loader';
import { CounterpartySection } from './counterparty-section';
import { DuplicateButton } from './duplicate-button';
import { MilestoneList } from './milestone-list';
import { NextSteps } from './next-steps';
import { PayoutSetupNotice } from './payout-setup-notice';
import { ProtectionStatus } from './protection-status';
import { TermsSection } from './terms-section';
import { Timeline } from './timeline';

function describePayment(agreement: Agreement, totalText: string): string {
  const counterparty = getCounterparty(agreement);
  const isClient = getViewerSide(agreement) === 'client';
  const payment = `${isClient ? 'You pay' : 'You get'} ${totalText}`;
  if (isAgreementClosed(agreement.status))
    return counterparty ? `${totalText} · with ${getPartyName(counterparty)}` : totalText;
  // The name is last, so that a right-to-left one cannot reorder the amount.
  return counterparty ? `${payment} ${isClient ? 'to' : 'from'} ${getPartyName(counterparty)}` : payment;
}

export function AgreementDetail({ agreement, updatedAt, onRefresh }: LoadedAgreement): ReactNode {
  const format = useFormat();
  return (
    <Screen
      title={agreement.title}
      subtitle={describePayment(
        agreement,
        format.formatAmount(agreement.total, getAssetCode(agreement.assetId)),
      )}
      headerCenter={<StatusPill {...getAgreementBadge(agreement)} />}
      footer={<AgreementActions agreement={agreement} />}
      onRefresh={onRefresh}
    >
      <ConnectionBanner updatedAt={updatedAt} />
      <SubmissionNotice agreementId={agreement.id} />
      <ProtectionStatus agreement={agreement} />
      <PayoutSetupNotice agreement={agreement} hasAction={false} />
      <NextSteps agreement={agreement} />
      <SectionLabel>Milestones</SectionLabel>
      <MilestoneList agreement={agreement} />
      <CounterpartySection agreement={agreement} />
      <TermsSection agreement={agreement} />
      <Timeline agreement={agreement} />
      {!isAgreementClosed(agreement.status) && <DuplicateButton agreement={agreement} variant="link" />}
    </Screen>
  );
}

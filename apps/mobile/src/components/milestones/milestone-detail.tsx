import { isMilestoneSettled } from '@tramo/domain';
import type { ReactNode } from 'react';
import { listMilestoneButtons } from '../../agreements/milestone-controls';
import { MILESTONE_TONES } from '../../agreements/status-tones';
import { useTextContext } from '../../hooks/use-text-context';
import { PayoutSetupNotice } from '../agreements/payout-setup-notice';
import { ProtectionStatus } from '../agreements/protection-status';
import { ReceiptButton } from '../agreements/receipt-button';
import { ConnectionBanner } from '../connection/connection-banner';
import { UnsentFilesNotice } from '../statements/unsent-files-notice';
import { Card, Screen, SectionLabel, StatusPill, Text } from '../ui';
import { DeliverySection } from './delivery-section';
import { DisputeSection } from './dispute-section';
import { MilestoneButtons } from './milestone-buttons';
import type { LoadedMilestone } from './milestone-loader';
import { MilestoneProgress } from './milestone-progress';
import { ProviderOptions } from './provider-options';
import { SettlementCard } from './settlement-card';

export function MilestoneDetail({ updatedAt, onRefresh, ...milestoneProps }: LoadedMilestone): ReactNode {
  const { agreement, milestone } = milestoneProps;
  const context = useTextContext(agreement);
  const { format, now, assetCode } = context;
  const footer =
    milestone.status === 'Released' ? (
      <ReceiptButton agreementId={agreement.id} milestoneIndex={milestone.index} />
    ) : (
      listMilestoneButtons(agreement, milestone, context).length > 0 && (
        <MilestoneButtons {...milestoneProps} />
      )
    );

  return (
    <Screen
      headerCenter={`Milestone ${milestone.index + 1} of ${agreement.milestones.length}`}
      title={milestone.title}
      subtitle={`${format.formatAmount(milestone.amount, assetCode)} · due ${format.formatShortDate(milestone.deadline, now)}`}
      titleBadge={<StatusPill label={milestone.status} tone={MILESTONE_TONES[milestone.status]} />}
      footer={footer}
      onRefresh={onRefresh}
    >
      <ConnectionBanner updatedAt={updatedAt} />
      {isMilestoneSettled(milestone.status) ? (
        <SettlementCard {...milestoneProps} />
      ) : (
        <>
          {!agreement.isProtected && <ProtectionStatus agreement={agreement} />}
          <MilestoneProgress {...milestoneProps} />
          <UnsentFilesNotice {...milestoneProps} />
          <PayoutSetupNotice agreement={agreement} hasAction />
        </>
      )}
      <DisputeSection {...milestoneProps} />
      <SectionLabel>Agreed</SectionLabel>
      <Card>
        <Text selectable>{milestone.deliverables}</Text>
      </Card>
      <DeliverySection {...milestoneProps} />
      <ProviderOptions {...milestoneProps} />
    </Screen>
  );
}

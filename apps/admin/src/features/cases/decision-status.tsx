import type { CaseDetail, Decision, SettlementAction } from '@tramo/domain/schemas';
import type { ReactNode } from 'react';
import { IoCheckmarkCircle, IoTimeOutline } from 'react-icons/io5';
import { CopyButton } from '../../components/copy-button.tsx';
import { DetailList, Notice, Stack, Text, UserText } from '../../components/ui/index.ts';
import { formatDateTime, shortenHash } from '../../format.ts';

const SETTLEMENT_TEXTS: Record<SettlementAction, string> = {
  resolve: 'The network confirmed the decision.',
  approve: 'The client approved the delivery.',
  refund: 'The provider returned the money.',
  release: 'The review period ended.',
  reclaim: 'The client reclaimed the money.',
};

function DecisionNote({ decision }: { decision: Decision }): ReactNode {
  return (
    <Stack gap="none">
      <Text variant="caption">Note from {decision.adminEmail}</Text>
      <UserText>{decision.note}</UserText>
    </Stack>
  );
}

export function PendingDecision({ decision }: { decision: Decision }): ReactNode {
  return (
    <>
      <Notice role="status" tone="warning" icon={IoTimeOutline} title={`${decision.outcome} pending`}>
        Waiting for the network to confirm. You can leave this page.
      </Notice>
      <DecisionNote decision={decision} />
    </>
  );
}

export function Settlement({ detail: { milestone, decision } }: { detail: CaseDetail }): ReactNode {
  const { status, settledBy, settledAt, releaseTxHash } = milestone;
  return (
    <>
      <Notice
        role="status"
        tone="success"
        icon={IoCheckmarkCircle}
        title={status === 'Released' ? 'Released to the provider' : 'Refunded to the client'}
      >
        {settledBy && SETTLEMENT_TEXTS[settledBy]}
      </Notice>
      {decision?.status === 'Confirmed' && <DecisionNote decision={decision} />}
      <DetailList
        details={[
          ['Confirmed', settledAt ? formatDateTime(settledAt) : 'Unknown'],
          [
            'Transaction',
            releaseTxHash ? (
              <CopyButton value={releaseTxHash}>{shortenHash(releaseTxHash)}</CopyButton>
            ) : (
              'Unknown'
            ),
          ],
        ]}
      />
    </>
  );
}

import type { ReactNode } from 'react';
import { describeSettlement } from '../../agreements/milestone-text';
import { describeParty } from '../../agreements/parties';
import { MILESTONE_TONES } from '../../agreements/status-tones';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useTextContext } from '../../hooks/use-text-context';
import { FadeIn, KeyValueRow, ListRow, RowGroup, Text, TransactionHashRow } from '../ui';
import type { MilestoneProps } from './milestone-loader';

export function SettlementCard({ agreement, milestone }: MilestoneProps): ReactNode {
  const context = useTextContext(agreement);
  const { format, now, role, assetCode } = context;
  const { status, settledAt, releaseTxHash, dispute } = milestone;
  const isReleased = status === 'Released';
  const recipient = describeParty(isReleased ? 'provider' : 'client', role);
  const title = `${format.formatAmount(milestone.amount, assetCode)} ${status.toLowerCase()} to ${recipient}`;
  const cause = describeSettlement(milestone, context);
  useAnnouncement(title);

  return (
    <FadeIn>
      <RowGroup>
        <ListRow
          icon={isReleased ? 'checkmark' : 'arrow-undo-outline'}
          tone={MILESTONE_TONES[status]}
          title={title}
          subtitle={settledAt ? `${cause} · ${format.formatDateTime(settledAt, now)}` : cause}
        />
        {dispute?.adminNote ? (
          <KeyValueRow label="The administrator’s note">
            <Text selectable>{dispute.adminNote}</Text>
          </KeyValueRow>
        ) : null}
        {releaseTxHash ? <TransactionHashRow label="Transaction" hash={releaseTxHash} /> : null}
      </RowGroup>
    </FadeIn>
  );
}

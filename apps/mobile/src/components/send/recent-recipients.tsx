import { shortenAddress } from '@tramo/domain';
import type { ReactNode } from 'react';

import { useFormat } from '../../hooks/use-format';
import { getNetworkTime } from '../../services/api/network-time';
import { useRecentRecipientsStore, type RecentRecipient } from '../../stores/recent-recipients-store';
import { ListRow, RowGroup, SectionLabel } from '../ui';

const VISIBLE_RECIPIENT_COUNT = 6;

export function RecentRecipients({
  onSelect,
}: {
  onSelect: (recipient: RecentRecipient) => void;
}): ReactNode {
  const { formatRelativeDateTime } = useFormat();
  const recipients = useRecentRecipientsStore((state) => state.recipients);
  if (recipients.length === 0) return null;

  function describeRecipient({ paidAt, memo }: RecentRecipient): string {
    const payment = `Paid ${formatRelativeDateTime(paidAt, getNetworkTime())}`;
    return memo ? `${payment} · Memo ${memo.value}` : payment;
  }

  return (
    <>
      <SectionLabel>Recent</SectionLabel>
      <RowGroup>
        {recipients.slice(0, VISIBLE_RECIPIENT_COUNT).map((recipient) => (
          <ListRow
            key={recipient.address}
            icon="person-outline"
            title={shortenAddress(recipient.address)}
            subtitle={describeRecipient(recipient)}
            onPress={() => onSelect(recipient)}
          />
        ))}
      </RowGroup>
    </>
  );
}

import { shortenAddress } from '@tramo/domain';
import type { ReactNode } from 'react';

import { useFormat } from '../../hooks/use-format';
import { getNetworkTime } from '../../services/api/network-time';
import { useAddressName } from '../../stores/address-names-store';
import type { RecentRecipient } from '../../stores/recent-recipients-store';
import { ListRow, RowGroup, SectionLabel } from '../ui';

const VISIBLE_RECIPIENT_COUNT = 10;

interface RecentRecipientsProps {
  recipients: RecentRecipient[];
  onSelect: (recipient: RecentRecipient) => void;
}

function RecipientRow({
  address,
  memo,
  paidAt,
  onPress,
}: RecentRecipient & { onPress: () => void }): ReactNode {
  const { formatRelativeDateTime } = useFormat();
  const name = useAddressName(address);
  const payment = `Paid ${formatRelativeDateTime(paidAt, getNetworkTime())}`;
  return (
    <ListRow
      icon="person-outline"
      tone={name ? 'accent' : 'neutral'}
      title={name ?? shortenAddress(address)}
      subtitle={memo ? `${payment} · Memo ${memo.value}` : payment}
      onPress={onPress}
    />
  );
}

export function RecentRecipients({ recipients, onSelect }: RecentRecipientsProps): ReactNode {
  if (recipients.length === 0) return null;
  return (
    <>
      <SectionLabel>Recent</SectionLabel>
      <RowGroup>
        {recipients.slice(0, VISIBLE_RECIPIENT_COUNT).map((recipient) => (
          <RecipientRow key={recipient.address} {...recipient} onPress={() => onSelect(recipient)} />
        ))}
      </RowGroup>
    </>
  );
}

import { shortenAddress } from '@tramo/domain';
import type { ActivityItem } from '@tramo/domain/schemas';

import type { IconName } from '../components/ui';
import type { ColorName, Tone } from '../constants/theme';

interface ActivityHeading {
  title: string;
  icon: IconName;
  tone: Tone;
}

interface ActivityText extends ActivityHeading {
  subject: string;
  counterpartyLabel: string;
  sign: string;
  amountColor: ColorName;
}

const HEADINGS: Record<ActivityItem['kind'], ActivityHeading> = {
  sent: { title: 'Sent', icon: 'arrow-up', tone: 'neutral' },
  received: { title: 'Received', icon: 'arrow-down', tone: 'success' },
  funded: { title: 'Agreement funded', icon: 'lock-closed-outline', tone: 'accent' },
  released: { title: 'Milestone released', icon: 'lock-open-outline', tone: 'success' },
  refunded: { title: 'Milestone refunded', icon: 'return-down-back', tone: 'success' },
  clawedBack: { title: 'Taken back by the issuer', icon: 'alert-circle-outline', tone: 'danger' },
};

function getHeading({ status, kind }: ActivityItem): ActivityHeading {
  if (status === 'confirmed') return HEADINGS[kind];
  return {
    title: kind === 'funded' ? 'Funding agreement' : 'Sending',
    icon: 'time-outline',
    tone: 'warning',
  };
}

export function describeActivity(
  item: ActivityItem,
  counterpartyName = shortenAddress(item.counterparty),
): ActivityText {
  const isIncoming = item.direction === 'in';
  const counterpartyLabel = isIncoming ? 'From' : 'To';
  return {
    ...getHeading(item),
    subject: item.agreement?.title ?? `${counterpartyLabel} ${counterpartyName}`,
    counterpartyLabel,
    sign: isIncoming ? '+' : '−',
    amountColor: isIncoming ? 'success' : 'text',
  };
}

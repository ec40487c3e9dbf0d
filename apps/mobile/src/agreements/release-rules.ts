import { GRACE_PERIOD_DAYS, type Role } from '@tramo/domain';
import type { IconName } from '../components/ui';
import { capitalizeText, formatCount } from '../utils/text';
import { describeParty } from './parties';

export interface ReleaseTerms {
  role: Role;
  reviewDays: number;
  autoRelease: boolean;
}

/** Lists every way in which an agreement can end, worded for the party in `role`. */
export function listReleaseRules({
  role,
  reviewDays,
  autoRelease,
}: ReleaseTerms): { icon: IconName; title: string; subtitle: string }[] {
  const client = describeParty('client', role);
  const provider = describeParty('provider', role);
  const reviewPeriod = formatCount(reviewDays, 'day');
  const gracePeriod = formatCount(GRACE_PERIOD_DAYS, 'day');
  return [
    {
      icon: 'checkmark',
      title: 'If a delivery is approved',
      subtitle: `That milestone’s full amount goes to ${provider} right away.`,
    },
    {
      icon: 'hourglass-outline',
      title: 'If a delivery gets no answer',
      subtitle: autoRelease
        ? `It is paid to ${provider} automatically after ${reviewPeriod}.`
        : `It stays locked. ${gracePeriod} after the review period ends, an administrator can release or refund it.`,
    },
    {
      icon: 'flag-outline',
      title: 'If you disagree',
      subtitle: `Either of you can open a dispute within ${reviewPeriod} of a delivery. The money stays locked until an administrator decides, or the two of you settle it.`,
    },
    {
      icon: 'alarm-outline',
      title: 'If nothing is delivered',
      subtitle: `${gracePeriod} after the deadline, ${client} can take that milestone’s money back, or pay anyway.`,
    },
    {
      icon: 'arrow-undo-outline',
      title: 'If the work is called off',
      subtitle: `${capitalizeText(provider)} can refund any unpaid milestone. ${capitalizeText(client)} can’t cancel after funding.`,
    },
    {
      icon: 'time-outline',
      title: 'If it is never funded',
      subtitle: 'The agreement expires at the first deadline, and nobody pays anything.',
    },
  ];
}

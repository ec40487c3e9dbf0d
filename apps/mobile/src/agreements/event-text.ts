import type { AgreementEvent, AgreementEventType, Milestone } from '@tramo/domain/schemas';
import type { IconName, Step } from '../components/ui';
import type { Tone } from '../constants/theme';
import { capitalizeText } from '../utils/text';
import { describeParty } from './parties';
import type { TextContext } from './text-context';

const EVENT_STYLES: Record<AgreementEventType, { title: string; icon: IconName; tone?: Tone }> = {
  created: { title: 'Created', icon: 'create-outline' },
  accepted: { title: 'Terms accepted', icon: 'checkmark' },
  cancelled: { title: 'Draft cancelled', icon: 'close' },
  expired: { title: 'Expired without funding', icon: 'time-outline' },
  funded: { title: 'Funded', icon: 'lock-closed', tone: 'success' },
  delivered: { title: 'Delivered', icon: 'cube-outline', tone: 'accent' },
  disputed: { title: 'Dispute opened', icon: 'flag-outline', tone: 'danger' },
  approved: { title: 'Approved and released', icon: 'checkmark', tone: 'success' },
  autoReleased: { title: 'Released after the review period', icon: 'checkmark', tone: 'success' },
  resolvedRelease: { title: 'Released by an administrator', icon: 'checkmark', tone: 'success' },
  resolvedRefund: { title: 'Refunded by an administrator', icon: 'arrow-undo-outline', tone: 'warning' },
  refunded: { title: 'Refunded', icon: 'arrow-undo-outline', tone: 'warning' },
  reclaimed: { title: 'Taken back', icon: 'arrow-undo-outline', tone: 'warning' },
  completed: { title: 'Agreement completed', icon: 'checkmark-done', tone: 'accent' },
};

const ACTORLESS_EVENT_TYPES: AgreementEventType[] = ['expired', 'autoReleased', 'completed'];

export function describeEvent(
  event: AgreementEvent,
  milestones: Milestone[],
  { format, now, role }: TextContext,
): Step {
  const { title, icon, tone } = EVENT_STYLES[event.type];
  const actorRole = ACTORLESS_EVENT_TYPES.includes(event.type) ? null : event.actorRole;
  const milestone = milestones.find(({ index }) => index === event.milestoneIndex);
  const time = capitalizeText(format.formatRelativeDateTime(event.at, now));
  return {
    key: event.id,
    icon,
    tone,
    title: actorRole ? `${title} by ${describeParty(actorRole, role)}` : title,
    subtitle: milestone ? `${time} · ${milestone.title}` : time,
  };
}

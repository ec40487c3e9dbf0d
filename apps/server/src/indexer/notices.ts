import type { Role } from '@tramo/domain';
import type { NotificationType } from '@tramo/domain/schemas';
import type { AgreementEntity } from '../agreements/agreement.entity.ts';
import type { Notice } from '../notifications/notice.ts';
import type { MilestoneChange } from './milestone-changes.ts';
import { getAttribution } from './timeline.ts';

type Parties = Pick<AgreementEntity, 'id' | 'clientPubKey' | 'providerPubKey'>;

const NOTIFICATION_TYPES: Record<MilestoneChange['status'], NotificationType> = {
  Delivered: 'delivered',
  Disputed: 'disputed',
  Released: 'released',
  Refunded: 'refunded',
};

/** Addresses every party except the one who acted. */
export function buildNotice(type: NotificationType, agreement: Parties, actorRole: Role | null): Notice {
  const recipients = [
    actorRole === 'client' ? null : agreement.clientPubKey,
    actorRole === 'provider' ? null : agreement.providerPubKey,
  ].filter((publicKey) => publicKey !== null);
  return { type, agreementId: agreement.id, recipients };
}

/** Announces only each milestone's last change, so that nobody is asked to review a settled delivery. */
export function buildMilestoneNotices(agreement: AgreementEntity, changes: MilestoneChange[]): Notice[] {
  return agreement.milestones.flatMap((milestone) => {
    const change = changes.findLast(({ index }) => index === milestone.index);
    if (!change) return [];
    const isDecision = 'settledBy' in change && change.settledBy === 'resolve';
    const type = isDecision ? 'decided' : NOTIFICATION_TYPES[change.status];
    const actorRole = getAttribution(change)?.actorRole ?? null;
    return { ...buildNotice(type, agreement, actorRole), milestoneId: milestone.id };
  });
}

import type { SettlementAction } from '@tramo/domain/schemas';
import type { AgreementEventEntity } from '../agreements/agreement-event.entity.ts';
import type { MilestoneChange } from './milestone-changes.ts';

export type TimelineEntry = Omit<AgreementEventEntity, 'id' | 'agreementId'>;
type Attribution = Pick<TimelineEntry, 'type' | 'actorRole'>;

const SETTLEMENT_ATTRIBUTIONS: Record<Exclude<SettlementAction, 'resolve'>, Attribution> = {
  approve: { type: 'approved', actorRole: 'client' },
  release: { type: 'autoReleased', actorRole: null },
  refund: { type: 'refunded', actorRole: 'provider' },
  reclaim: { type: 'reclaimed', actorRole: 'client' },
};

/** Omits a settlement whose event was lost: every settlement entry names its cause, and storage does not. */
export function toTimelineEntries(changes: MilestoneChange[]): TimelineEntry[] {
  return changes.flatMap((change) => {
    const attribution = getAttribution(change);
    return attribution
      ? { ...attribution, milestoneIndex: change.index, txHash: change.txHash, at: change.at }
      : [];
  });
}

export function getAttribution(change: MilestoneChange): Attribution | null {
  if (change.status === 'Delivered') return { type: 'delivered', actorRole: 'provider' };
  if (change.status === 'Disputed') return { type: 'disputed', actorRole: change.openedBy };
  if (change.settledBy === 'resolve') {
    return { type: change.status === 'Released' ? 'resolvedRelease' : 'resolvedRefund', actorRole: null };
  }
  return change.settledBy && SETTLEMENT_ATTRIBUTIONS[change.settledBy];
}

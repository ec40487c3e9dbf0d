import type { AgreementStatus } from '@tramo/domain';
import type { SettlementAction } from '@tramo/domain/schemas';
import type { AgreementEventEntity } from '../agreements/agreement-event.entity.ts';
import type { MilestoneChange } from './milestone-changes.ts';

export interface Funding {
  at: Date;
  /** Null if the transaction left RPC retention before it was verified. */
  txHash: string | null;
}

type TimelineEntry = Omit<AgreementEventEntity, 'id' | 'agreementId'>;
type Attribution = Pick<TimelineEntry, 'type' | 'actorRole'>;

const SETTLEMENT_ATTRIBUTIONS: Record<Exclude<SettlementAction, 'resolve'>, Attribution> = {
  approve: { type: 'approved', actorRole: 'client' },
  release: { type: 'autoReleased', actorRole: null },
  refund: { type: 'refunded', actorRole: 'provider' },
  reclaim: { type: 'reclaimed', actorRole: 'client' },
};

/** `changes` must be sorted by time; `status` is the agreement's status after them. */
export function buildTimelineEntries(
  funding: Funding | null,
  changes: MilestoneChange[],
  status: AgreementStatus,
): TimelineEntry[] {
  const entries: TimelineEntry[] = [];
  if (funding) entries.push({ type: 'funded', actorRole: 'client', milestoneIndex: null, ...funding });
  for (const change of changes) {
    const { index: milestoneIndex, txHash, at } = change;
    const attribution = getAttribution(change);
    if (attribution) entries.push({ ...attribution, milestoneIndex, txHash, at });
  }
  const lastChange = changes.at(-1);
  if (lastChange && status === 'Completed') {
    entries.push({
      type: 'completed',
      actorRole: null,
      milestoneIndex: null,
      txHash: null,
      at: lastChange.at,
    });
  }
  return entries;
}

/** Returns null for a settlement whose event was lost: contract storage does not hold its cause. */
export function getAttribution(change: MilestoneChange): Attribution | null {
  if (change.status === 'Delivered') return { type: 'delivered', actorRole: 'provider' };
  if (change.status === 'Disputed') return { type: 'disputed', actorRole: change.openedBy };
  if (change.settledBy === 'resolve') {
    return { type: change.status === 'Released' ? 'resolvedRelease' : 'resolvedRefund', actorRole: null };
  }
  return change.settledBy && SETTLEMENT_ATTRIBUTIONS[change.settledBy];
}

import type { Role } from '@tramo/domain';
import type { SettlementAction } from '@tramo/domain/schemas';
import type { MilestoneEntity } from '../agreements/milestone.entity.ts';
import type { EscrowMilestone } from '../stellar/escrow-storage.ts';
import type { EscrowEvent } from './escrow-events.ts';

interface ChangeOrigin {
  index: number;
  at: Date;
  txHash: string | null;
}

// The nullable fields are null when the change's event was lost to RPC retention.
export type Delivery = ChangeOrigin & { status: 'Delivered'; evidenceHash: string | null };
export type DisputeOpening = ChangeOrigin & {
  status: 'Disputed';
  evidenceHash: string | null;
  openedBy: Role | null;
};
export type Settlement = ChangeOrigin & {
  status: 'Released' | 'Refunded';
  settledBy: SettlementAction | null;
};
export type MilestoneChange = Delivery | DisputeOpening | Settlement;

export function toMilestoneChange(
  event: Exclude<EscrowEvent, { name: 'funded' }>,
  txHash: string,
  clientPubKey: string | null,
): MilestoneChange {
  const origin = { index: event.index, at: event.at, txHash };
  switch (event.name) {
    case 'delivered':
      return { ...origin, status: 'Delivered', evidenceHash: event.evidence_hash };
    case 'disputed': {
      const openedBy = event.party === clientPubKey ? 'client' : 'provider';
      return { ...origin, status: 'Disputed', evidenceHash: event.evidence_hash, openedBy };
    }
    case 'settled':
      return { ...origin, status: event.outcome, settledBy: event.cause };
  }
}

/** Sorts by time, which has a resolution of one second, and then by the order in `eventChanges`. */
export function sortChanges(changes: MilestoneChange[], eventChanges: MilestoneChange[]): MilestoneChange[] {
  return changes.toSorted(
    (first, second) =>
      first.at.getTime() - second.at.getTime() || eventChanges.indexOf(first) - eventChanges.indexOf(second),
  );
}

/**
 * Returns the changes that take `milestone` to `target`, in order. Each is the one in `eventChanges`
 * or, if its event was lost, has only what contract storage shows and is dated `detectedAt`.
 */
export function listMilestoneChanges(
  { index, status }: Pick<MilestoneEntity, 'index' | 'status'>,
  target: Pick<EscrowMilestone, 'status' | 'deliveredAt'>,
  eventChanges: MilestoneChange[],
  detectedAt: Date,
): MilestoneChange[] {
  if (status === target.status) return [];
  const eventsByStatus = new Map(eventChanges.map((change) => [change.status, change]));
  const lostEvent = { index, at: detectedAt, txHash: null };
  const changes: MilestoneChange[] = [];

  if (status === 'Pending' && target.deliveredAt) {
    const at = target.deliveredAt;
    changes.push(
      eventsByStatus.get('Delivered') ?? { ...lostEvent, at, status: 'Delivered', evidenceHash: null },
    );
  }
  if (eventsByStatus.has('Disputed') || target.status === 'Disputed') {
    changes.push(
      eventsByStatus.get('Disputed') ?? {
        ...lostEvent,
        status: 'Disputed',
        evidenceHash: null,
        openedBy: null,
      },
    );
  }
  if (target.status === 'Released' || target.status === 'Refunded') {
    changes.push(
      eventsByStatus.get(target.status) ?? { ...lostEvent, status: target.status, settledBy: null },
    );
  }
  return changes;
}

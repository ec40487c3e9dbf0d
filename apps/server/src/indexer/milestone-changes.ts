import type { Role, StoredMilestoneStatus } from '@tramo/domain';
import type { SettlementAction } from '@tramo/domain/schemas';
import type { MilestoneEntity } from '../agreements/milestone.entity.ts';
import type { EscrowMilestone } from '../stellar/escrow-storage.ts';
import type { EscrowSnapshot } from '../stellar/ledger-reader.ts';
import type { EscrowEvent } from './escrow-events.ts';
import type { IndexerPosition } from './event-page.ts';

/** The contract moves a milestone only to a higher rank. */
const STATUS_RANKS: Record<StoredMilestoneStatus, number> = {
  Pending: 0,
  Delivered: 1,
  Disputed: 2,
  Released: 3,
  Refunded: 3,
};

type IndexedMilestone = Pick<MilestoneEntity, 'index' | 'status'>;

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
  clientPubKey: string,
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

export function getLastStatus(
  milestone: IndexedMilestone,
  changes: MilestoneChange[],
): StoredMilestoneStatus {
  return changes.findLast(({ index }) => index === milestone.index)?.status ?? milestone.status;
}

/**
 * Returns the changes that take `milestone` to its state at `position`, in order. Each is the one in
 * `eventChanges` or, if its event was lost, has only what contract storage shows.
 */
export function listMilestoneChanges(
  milestone: IndexedMilestone,
  eventChanges: MilestoneChange[],
  snapshot: EscrowSnapshot,
  position: IndexerPosition,
): MilestoneChange[] {
  const { index, status } = milestone;
  const target = getStateAtPosition(milestone, eventChanges, snapshot, position);
  if (STATUS_RANKS[target.status] <= STATUS_RANKS[status]) return [];

  const ownEvents = eventChanges.filter((change) => change.index === index);
  const eventsByStatus = new Map(ownEvents.map((change) => [change.status, change]));
  const lostEvent = { index, at: position.indexedUntil, txHash: null };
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

/**
 * Storage is read at the latest ledger, so it can be ahead of `position`. The status then follows the
 * events so far, which keeps it consistent with the timeline; the later event causes another sync.
 */
function getStateAtPosition(
  milestone: IndexedMilestone,
  eventChanges: MilestoneChange[],
  { storage, lastModifiedLedger }: EscrowSnapshot,
  position: IndexerPosition,
): EscrowMilestone {
  const stored = storage.milestones[milestone.index];
  if (!stored) throw new RangeError(`Contract storage has no milestone at index ${milestone.index}`);
  const isStorageAhead = lastModifiedLedger > position.ledger;
  return isStorageAhead ? { ...stored, status: getLastStatus(milestone, eventChanges) } : stored;
}

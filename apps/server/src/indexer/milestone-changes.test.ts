import type { StoredMilestoneStatus } from '@tramo/domain';
import { describe, expect, it } from 'vitest';
import type { EscrowSnapshot } from '../stellar/ledger-reader.ts';
import { listMilestoneChanges, type MilestoneChange } from './milestone-changes.ts';

const deliveredAt = new Date('2027-01-01');
const position = { eventCursor: null, ledger: 100, indexedUntil: new Date('2027-01-09') };
const origin = { index: 0, at: deliveredAt, txHash: 'hash', evidenceHash: 'evidence' };
const delivery: MilestoneChange = { ...origin, status: 'Delivered' };
const dispute: MilestoneChange = { ...origin, status: 'Disputed', openedBy: 'client' };
const lostDelivery = { ...delivery, txHash: null, evidenceHash: null };

/** In contract storage, the milestone was delivered and then released in `releaseLedger`. */
function listChanges(status: StoredMilestoneStatus, eventChanges: MilestoneChange[], releaseLedger: number) {
  const snapshot = {
    storage: { milestones: [{ status: 'Released', deliveredAt }] },
    lastModifiedLedger: releaseLedger,
  };
  return listMilestoneChanges({ index: 0, status }, eventChanges, snapshot as EscrowSnapshot, position);
}

describe('listMilestoneChanges', () => {
  it('takes from storage the changes that no event reported', () => {
    expect(listChanges('Pending', [], position.ledger)).toEqual([
      lostDelivery,
      { index: 0, status: 'Released', at: position.indexedUntil, txHash: null, settledBy: null },
    ]);
  });

  it('leaves a change after the position to its own event', () => {
    expect(listChanges('Pending', [delivery], position.ledger + 1)).toEqual([delivery]);
  });

  it('adds the lost delivery before a dispute while storage is ahead', () => {
    expect(listChanges('Pending', [dispute], position.ledger + 1)).toEqual([lostDelivery, dispute]);
  });

  it('ignores the events of other milestones', () => {
    expect(listChanges('Pending', [{ ...delivery, index: 1 }], position.ledger + 1)).toEqual([]);
  });

  it('never reopens a settled milestone', () => {
    expect(listChanges('Released', [dispute], position.ledger + 1)).toEqual([]);
  });
});

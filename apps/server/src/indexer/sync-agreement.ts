import { deriveFundedStatus, isMilestoneSettled, sumAmounts } from '@tramo/domain';
import type { EntityManager } from 'typeorm';
import { AgreementEventEntity } from '../agreements/agreement-event.entity.ts';
import { AgreementEntity } from '../agreements/agreement.entity.ts';
import type { Notice } from '../notifications/notice.ts';
import type { EscrowSnapshot } from '../stellar/ledger-reader.ts';
import type { IndexerPosition } from './event-page.ts';
import type { AcceptedAgreement } from './find-agreements.ts';
import {
  getLastStatus,
  listMilestoneChanges,
  type MilestoneChange,
  sortChanges,
} from './milestone-changes.ts';
import { buildMilestoneNotices, buildNotice } from './notices.ts';
import { recoverEvidenceHash } from './recover-evidence-hash.ts';
import { buildTimelineEntries, type Funding } from './timeline.ts';
import { writeMilestoneChange } from './write-milestone-change.ts';

/** What one batch learned about a funded agreement. */
export interface AgreementUpdate {
  /** As stored before the batch. */
  agreement: AcceptedAgreement;
  /** Set if the deployment is part of this batch. */
  funding: Funding | null;
  eventChanges: MilestoneChange[];
}

/**
 * Copies an escrow's state at `position` to the database, and returns the notices to send.
 * Nothing else changes a funded agreement.
 */
export async function syncAgreement(
  manager: EntityManager,
  { agreement, funding, eventChanges }: AgreementUpdate,
  snapshot: EscrowSnapshot,
  position: IndexerPosition,
): Promise<Notice[]> {
  const changes: MilestoneChange[] = [];
  for (const milestone of agreement.milestones) {
    for (const observed of listMilestoneChanges(milestone, eventChanges, snapshot, position)) {
      const change = await recoverEvidenceHash(manager, agreement, milestone.id, observed);
      await writeMilestoneChange(manager, milestone.id, change, agreement.reviewDays);
      changes.push(change);
    }
  }

  const status = deriveFundedStatus(
    agreement.milestones.map((milestone) => getLastStatus(milestone, changes)),
  );
  const escrowProblem = findEscrowProblem(snapshot, funding ? funding.txHash : agreement.fundingTxHash);
  await manager.update(AgreementEntity, agreement.id, {
    status,
    escrowBalance: snapshot.balance.amount,
    escrowProblem,
    ...(funding && { fundedAt: funding.at, fundingTxHash: funding.txHash }),
  });

  const timeline = buildTimelineEntries(funding, sortChanges(changes, eventChanges), status);
  await manager.insert(
    AgreementEventEntity,
    timeline.map((entry) => ({ ...entry, agreementId: agreement.id })),
  );

  const notices = funding && !escrowProblem ? [buildNotice('funded', agreement, 'client')] : [];
  // Settling the last milestone ends a problem too, but leaves nothing to protect.
  if (escrowProblem !== agreement.escrowProblem && sumUnpaidAmounts(snapshot) > 0n) {
    const type = escrowProblem ? 'protectionLost' : 'protectionRestored';
    notices.push({ ...buildNotice(type, agreement, null), occurrenceId: String(snapshot.latestLedger) });
  }
  return [...notices, ...buildMilestoneNotices(agreement, changes)];
}

/** A verified constructor transferred the total, so only the issuer can have caused a shortfall. */
function findEscrowProblem(
  snapshot: EscrowSnapshot,
  fundingTxHash: string | null,
): AgreementEntity['escrowProblem'] {
  const unpaidAmount = sumUnpaidAmounts(snapshot);
  if (unpaidAmount > 0n && !snapshot.balance.isAuthorized) return 'frozen';
  if (fundingTxHash === null) return 'unverified';
  return snapshot.balance.amount < unpaidAmount ? 'shortfall' : null;
}

function sumUnpaidAmounts({ storage }: EscrowSnapshot): bigint {
  return sumAmounts(
    storage.milestones.filter(({ status }) => !isMilestoneSettled(status)).map(({ amount }) => amount),
  );
}

import { deriveFundedStatus, isMilestoneSettled, sumAmounts } from '@tramo/domain';
import type { EntityManager } from 'typeorm';
import { AgreementEventEntity } from '../agreements/agreement-event.entity.ts';
import { AgreementEntity } from '../agreements/agreement.entity.ts';
import type { Notice } from '../notifications/notifications.service.ts';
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
import { buildTimelineEntries, type Funding } from './timeline.ts';
import { writeMilestoneChange } from './write-milestone-change.ts';

/** What one batch learned about an agreement whose deployment is verified. */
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
    for (const change of listMilestoneChanges(milestone, eventChanges, snapshot, position)) {
      await writeMilestoneChange(manager, milestone.id, change, agreement.reviewDays);
      changes.push(change);
    }
  }

  const status = deriveFundedStatus(
    agreement.milestones.map((milestone) => getLastStatus(milestone, changes)),
  );
  const escrowProblem = findEscrowProblem(snapshot);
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

  const fundingNotices = funding && !escrowProblem ? [buildNotice('funded', agreement, 'client')] : [];
  return [...fundingNotices, ...buildMilestoneNotices(agreement, changes)];
}

/** The verified constructor transferred the total, so only the issuer can have caused either problem. */
function findEscrowProblem({ storage, balance }: EscrowSnapshot): AgreementEntity['escrowProblem'] {
  const unpaidMilestones = storage.milestones.filter(({ status }) => !isMilestoneSettled(status));
  if (unpaidMilestones.length === 0) return null;
  if (!balance.isAuthorized) return 'frozen';
  return balance.amount < sumAmounts(unpaidMilestones.map(({ amount }) => amount)) ? 'shortfall' : null;
}

import { addDays, getOtherRole } from '@tramo/domain';
import type { EntityManager } from 'typeorm';
import { MilestoneEntity } from '../agreements/milestone.entity.ts';
import { confirmStatement } from '../disputes/confirm-statement.ts';
import { DisputeEntity } from '../disputes/dispute.entity.ts';
import type { Delivery, DisputeOpening, MilestoneChange, Settlement } from './milestone-changes.ts';

export function writeMilestoneChange(
  manager: EntityManager,
  milestoneId: string,
  change: MilestoneChange,
  reviewDays: number,
): Promise<void> {
  switch (change.status) {
    case 'Delivered':
      return writeDelivery(manager, milestoneId, change, reviewDays);
    case 'Disputed':
      return writeDisputeOpening(manager, milestoneId, change);
    default:
      return writeSettlement(manager, milestoneId, change);
  }
}

async function writeDelivery(
  manager: EntityManager,
  milestoneId: string,
  { status, at, evidenceHash }: Delivery,
  reviewDays: number,
): Promise<void> {
  await manager.update(MilestoneEntity, milestoneId, {
    status,
    deliveredAt: at,
    reviewEndsAt: addDays(at, reviewDays),
    deliveryHash: evidenceHash,
  });
  if (evidenceHash) {
    await confirmStatement(
      manager,
      { milestoneId, kind: 'delivery', authorRole: 'provider', evidenceHash },
      at,
    );
  }
}

async function writeDisputeOpening(
  manager: EntityManager,
  milestoneId: string,
  { status, at, evidenceHash, openedBy }: DisputeOpening,
): Promise<void> {
  const disputeRespondent = openedBy && getOtherRole(openedBy);
  await manager.update(MilestoneEntity, milestoneId, { status, disputeRespondent });
  await manager.insert(DisputeEntity, { milestoneId, status: 'Open', openedBy, openedAt: at, evidenceHash });
  if (evidenceHash && openedBy) {
    await confirmStatement(manager, { milestoneId, kind: 'dispute', authorRole: openedBy, evidenceHash }, at);
  }
}

async function writeSettlement(
  manager: EntityManager,
  milestoneId: string,
  { status, at, txHash, settledBy }: Settlement,
): Promise<void> {
  await manager.update(MilestoneEntity, milestoneId, {
    status,
    settledAt: at,
    settledBy,
    releaseTxHash: txHash,
    disputeRespondent: null,
    payoutProblem: null,
    payoutRecipient: null,
  });

  const closure = {
    status: status === 'Released' ? 'ResolvedRelease' : 'ResolvedRefund',
    resolvedAt: at,
    txHash,
  } as const;
  const { affected } = await manager.update(DisputeEntity, { milestoneId }, closure);
  // The decision on an overdue review is recorded as a dispute that neither party opened.
  if (affected === 0 && settledBy === 'resolve') {
    await manager.insert(DisputeEntity, { ...closure, milestoneId, openedBy: null, openedAt: at });
  }
}

import type { EntityManager } from 'typeorm';
import { getPartyRole } from '../agreements/agreement-access.ts';
import { TransactionEntity } from '../transactions/transaction.entity.ts';
import type { AcceptedAgreement } from './find-agreements.ts';
import type { MilestoneChange } from './milestone-changes.ts';

const TRANSACTION_TYPES = { Delivered: 'recordDelivery', Disputed: 'openDispute' } as const;

/**
 * Completes a delivery or dispute whose event was lost, if this server saw its transaction confirmed.
 * The contract accepts each of these calls once per milestone. Any other `change` is returned as it is.
 */
export async function recoverEvidenceHash(
  manager: EntityManager,
  agreement: AcceptedAgreement,
  milestoneId: string,
  change: MilestoneChange,
): Promise<MilestoneChange> {
  if (!('evidenceHash' in change) || change.evidenceHash !== null) return change;
  const type = TRANSACTION_TYPES[change.status];
  const call = await manager.findOneBy(TransactionEntity, {
    agreementId: agreement.id,
    milestoneId,
    type,
    status: 'Confirmed',
  });
  if (!call?.signer) return change;

  const recovered = { ...change, txHash: call.feeBumpHash ?? call.hash, evidenceHash: call.evidenceHash };
  return recovered.status === 'Disputed'
    ? { ...recovered, openedBy: getPartyRole(agreement, call.signer) }
    : recovered;
}

import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { TimeColumn } from '../../database/columns.ts';
import type { FailureCode } from '../failure-codes.ts';
import { TransactionEntity } from '../transaction.entity.ts';

interface MilestoneTarget {
  agreementId: string;
  milestoneId: string;
  contractId: string;
  milestoneIndex: number;
}

export type PayoutRequest = MilestoneTarget &
  ({ type: 'release' } | { type: 'resolve'; outcome: 'Release' | 'Refund' });

export type MaintenanceRequest =
  | { type: 'extendCodeTtl'; extendTo: number }
  | { type: 'restoreCode' }
  | { type: 'deployAssetContract'; assetId: string }
  | { type: 'addFeeTrustline'; assetId: string };

export type OperatorRequest = PayoutRequest | MaintenanceRequest;

/** A durable request for a transaction that the operator signs and pays for. Times are the database's. */
@Entity('operator_jobs')
@Index('operator_jobs_active_key_idx', ['key'], { unique: true, where: `status IN ('Queued', 'Pending')` })
@Index('operator_jobs_queue_idx', ['id'], { where: `status = 'Queued'` })
@Index('operator_jobs_history_idx', ['key', 'id'])
@Index('operator_jobs_transaction_idx', ['transactionHash'])
export class OperatorJobEntity {
  @PrimaryGeneratedColumn({ type: 'bigint' })
  id: string;

  /** Chosen by the caller. At most one job per key is Queued or Pending. */
  @Column('text')
  key: string;

  @Column('jsonb')
  request: OperatorRequest;

  @Column('text', { default: 'Queued' })
  status: 'Queued' | 'Pending' | 'Confirmed' | 'Failed';

  /** The number of transactions submitted for this job. */
  @Column('integer', { default: 0 })
  attemptCount: number;

  /** The inner hash of the latest attempt. */
  @Column('text', { nullable: true })
  @ForeignKey(() => TransactionEntity)
  transactionHash: string | null;

  @Column('text', { nullable: true })
  failureCode: FailureCode | null;

  @TimeColumn({ default: () => 'now()' })
  createdAt: Date;

  @TimeColumn({ nullable: true })
  finishedAt: Date | null;
}

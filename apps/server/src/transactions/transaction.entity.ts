import type { Memo, TransactionAction } from '@tramo/stellar';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { AgreementEntity } from '../agreements/agreement.entity.ts';
import { MilestoneEntity } from '../agreements/milestone.entity.ts';
import { StroopsColumn, TimeColumn } from '../database/columns.ts';
import type { FailureCode } from './failure-codes.ts';
import type { OperatorRequest } from './operator/operator-job.entity.ts';

export type TransactionType = TransactionAction['type'] | OperatorRequest['type'];
export type FeePayer = 'user' | 'operator';

/** Matches the rows of `transactions` whose effect the agreements do not show yet: pending, or not yet indexed. */
export const IS_IN_PROGRESS_SQL = `(transactions.status = 'Pending' OR (transactions.status = 'Confirmed'
  AND transactions.ledger > COALESCE((SELECT ledger FROM indexer_cursor), 0)))`;

/** A transaction that this server prepared, for a user or for the operator. Every time is network time. */
@Entity('transactions')
// The network queues one transaction per source account. This index is also what assigns a channel.
@Index('transactions_pending_source_idx', ['source'], { unique: true, where: `status = 'Pending'` })
@Index('transactions_pending_signer_idx', ['signer'], { unique: true, where: `status = 'Pending'` })
// A key is sponsored once.
@Index('transactions_activation_idx', ['signer'], {
  unique: true,
  where: `type = 'activate' AND status IN ('Pending', 'Confirmed')`,
})
@Index('transactions_confirmed_signer_idx', ['signer', 'ledger'], { where: `status = 'Confirmed'` })
@Index('transactions_prepared_idx', ['expiresAt'], { where: `status = 'Prepared'` })
@Index('transactions_covered_idx', ['submittedAt'], { where: `fee_payer = 'operator'` })
@Index('transactions_agreement_idx', { synchronize: false })
export class TransactionEntity {
  /** The hash that the signer signs; for a fee bump, the inner hash. */
  @PrimaryColumn('text')
  hash: string;

  /** The outer hash, which the network's events carry. */
  @Column('text', { nullable: true, unique: true })
  feeBumpHash: string | null;

  @Column('text')
  type: TransactionType;

  @Column('text')
  status: 'Prepared' | 'Pending' | 'Confirmed' | 'Failed';

  /** The user's key; null for the operator's own transactions. */
  @Column('text', { nullable: true })
  signer: string | null;

  /** The account whose sequence number the transaction consumes: the signer's or a channel. */
  @Column('text')
  source: string;

  @Column('bigint')
  sequence: string;

  @Column('uuid', { nullable: true })
  @ForeignKey(() => AgreementEntity)
  agreementId: string | null;

  @Column('uuid', { nullable: true })
  @ForeignKey(() => MilestoneEntity)
  milestoneId: string | null;

  @Column('text', { nullable: true })
  assetId: string | null;

  @StroopsColumn({ nullable: true })
  amount: bigint | null;

  @StroopsColumn({ default: 0 })
  operatorFee: bigint;

  @Column('text', { nullable: true })
  destination: string | null;

  @Column('jsonb', { nullable: true })
  memo: Memo | null;

  /** Of a delivery or a dispute. */
  @Column('text', { nullable: true })
  evidenceHash: string | null;

  @Column('text')
  feePayer: FeePayer;

  /** The bid per operation. */
  @StroopsColumn()
  inclusionFee: bigint;

  /** The most that the network can charge `feePayer`. */
  @StroopsColumn()
  maxFee: bigint;

  /** Null until the outcome is known. */
  @StroopsColumn({ nullable: true })
  feeCharged: bigint | null;

  /** Base64 XDR, unsigned. */
  @Column('text')
  envelope: string;

  /** The bytes to send, with the latest fee bump if there is one; null while Prepared. */
  @Column('text', { nullable: true })
  signedEnvelope: string | null;

  /** Incremented before each `sendTransaction` call, and decremented when that call returns ERROR. */
  @Column('integer', { default: 0 })
  unrejectedSendCount: number;

  /** The ledger that applied the transaction. */
  @Column('integer', { nullable: true })
  ledger: number | null;

  @Column('text', { nullable: true })
  failureCode: FailureCode | null;

  @TimeColumn()
  createdAt: Date;

  /** The upper time bound, inclusive. */
  @TimeColumn()
  expiresAt: Date;

  /** When `signedEnvelope` was stored. */
  @TimeColumn({ nullable: true })
  submittedAt: Date | null;

  @TimeColumn({ nullable: true })
  finishedAt: Date | null;
}

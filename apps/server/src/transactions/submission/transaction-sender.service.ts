import { Injectable, Logger } from '@nestjs/common';
import { Counter } from 'prom-client';
import { EntityManager, type FindOptionsWhere } from 'typeorm';
import { LedgerReader } from '../../stellar/ledger-reader.ts';
import { RpcClient } from '../../stellar/rpc-client.ts';
import type { AppliedTransaction, LedgerRange } from '../../stellar/rpc-types.ts';
import { classifyResult } from '../classify-failure.ts';
import { TransactionEntity } from '../transaction.entity.ts';
import { isStalled } from './stall-timeout.ts';

/** `failureCode` is null for a confirmed transaction. */
type Outcome = Pick<TransactionEntity, 'failureCode' | 'feeCharged' | 'finishedAt'> &
  Partial<Pick<TransactionEntity, 'ledger' | 'feePayer' | 'feeBumpHash'>>;

const outcomeCount = new Counter({
  name: 'tramo_transactions_total',
  help: 'Finished transactions; outcome is "confirmed" or the failure code.',
  labelNames: ['type', 'outcome'],
});

/** Sends stored envelopes and records their outcomes. An `RpcError` leaves a transaction pending. */
@Injectable()
export class TransactionSenderService {
  private readonly logger = new Logger(TransactionSenderService.name);

  constructor(
    private readonly manager: EntityManager,
    private readonly rpc: RpcClient,
    private readonly ledger: LedgerReader,
  ) {}

  /** Sends the stored bytes, unless the transaction is no longer pending. */
  async sendTransaction(hash: string): Promise<void> {
    const [[pending]] = await this.manager.query<
      [(Pick<TransactionEntity, 'type' | 'feePayer'> & { envelope: string })[]]
    >(
      `UPDATE transactions SET unrejected_send_count = unrejected_send_count + 1
       WHERE hash = $1 AND status = 'Pending'
       RETURNING type, fee_payer AS "feePayer", signed_envelope AS envelope`,
      [hash],
    );
    if (!pending) return;
    const { errorResult } = await this.rpc.sendTransaction(pending.envelope);
    if (!errorResult) return;

    await this.manager.decrement(TransactionEntity, { hash }, 'unrejectedSendCount', 1);
    const lookup = await this.rpc.getTransaction(hash);
    if (lookup.status !== 'NOT_FOUND') return;
    const failureCode = classifyResult(errorResult, pending);
    // A rejection is final only if every attempt got one: any other may be in a validator's queue.
    await this.storeOutcome(
      { hash, type: pending.type },
      { failureCode, feeCharged: 0n, finishedAt: lookup.latest.closeTime },
      { unrejectedSendCount: 0 },
    );
  }

  /** Records the outcome of a pending transaction if the network has decided it, and returns whether it has. */
  async syncOutcome(transaction: TransactionEntity): Promise<boolean> {
    const lookup = await this.rpc.getTransaction(transaction.hash);
    const outcome =
      lookup.status === 'NOT_FOUND'
        ? await this.findUnappliedOutcome(transaction, lookup)
        : getAppliedOutcome(transaction, lookup);
    if (outcome) await this.storeOutcome(transaction, outcome);
    return outcome !== null;
  }

  /** Returns null while a transaction that is in none of the retained ledgers can still be applied. */
  private async findUnappliedOutcome(
    transaction: TransactionEntity,
    { oldest, latest }: LedgerRange,
  ): Promise<Outcome | null> {
    const finishedAt = latest.closeTime;
    const isExpired = finishedAt > transaction.expiresAt;
    if (!isExpired && !isStalled(transaction, finishedAt)) return null;

    const account = await this.ledger.getAccount(transaction.source);
    const isSequenceUnused = account !== null && account.sequence < BigInt(transaction.sequence);
    // The account may come from a node that is ahead, so the lookup must have covered its last change.
    const isSuperseded =
      account !== null && !isSequenceUnused && account.lastModifiedLedger < latest.sequence;
    if (!isExpired && !isSuperseded) return null;

    // After an outage longer than retention, an unused sequence number is the only proof of failure.
    const isProven = oldest.closeTime <= transaction.createdAt || isSequenceUnused;
    if (isProven)
      return { failureCode: isExpired ? 'expired' : 'stale_sequence', feeCharged: 0n, finishedAt };
    return isExpired ? { failureCode: 'outcome_unknown', feeCharged: null, finishedAt } : null;
  }

  private async storeOutcome(
    { hash, type }: Pick<TransactionEntity, 'hash' | 'type'>,
    outcome: Outcome,
    condition: FindOptionsWhere<TransactionEntity> = {},
  ): Promise<void> {
    const { failureCode } = outcome;
    const { affected } = await this.manager.update(
      TransactionEntity,
      { ...condition, hash, status: 'Pending' },
      { ...outcome, status: failureCode ? 'Failed' : 'Confirmed' },
    );
    if (!affected) return;
    outcomeCount.inc({ type, outcome: failureCode ?? 'confirmed' });
    if (failureCode) this.logger.warn('Transaction failed', { hash, type, failureCode });
  }
}

function getAppliedOutcome(
  transaction: TransactionEntity,
  { status, result, ledger }: AppliedTransaction,
): Outcome {
  const isFeeBump = result.result.type.startsWith('txFeeBumpInner');
  return {
    // After a raised bid, the network can still apply the user's original envelope.
    ...(!isFeeBump && { feePayer: 'user', feeBumpHash: null }),
    failureCode: status === 'SUCCESS' ? null : classifyResult(result, transaction),
    feeCharged: result.feeCharged,
    ledger: ledger.sequence,
    finishedAt: ledger.closeTime,
  };
}

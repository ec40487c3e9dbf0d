import { Injectable, Logger } from '@nestjs/common';
import { Counter } from 'prom-client';
import { EntityManager, type FindOptionsWhere } from 'typeorm';
import { LedgerReader } from '../../stellar/ledger-reader.ts';
import { RpcClient } from '../../stellar/rpc-client.ts';
import type { AppliedTransaction, LedgerRange } from '../../stellar/rpc-types.ts';
import { classifyResult } from '../classify-failure.ts';
import { TransactionEntity } from '../transaction.entity.ts';

/** `failureCode` is null for a confirmed transaction. */
type Outcome = Pick<TransactionEntity, 'failureCode' | 'feeCharged' | 'finishedAt'> & { ledger?: number };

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
    const failureCode = classifyResult(errorResult, pending.feePayer === 'operator');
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
    if (lookup.status === 'NOT_FOUND' && lookup.latest.closeTime <= transaction.expiresAt) return false;

    const outcome =
      lookup.status === 'NOT_FOUND'
        ? await this.getExpiredOutcome(transaction, lookup)
        : getAppliedOutcome(transaction, lookup);
    await this.storeOutcome(transaction, outcome);
    return true;
  }

  /**
   * NOT_FOUND proves a failure only if the RPC server retains every ledger since the transaction was built.
   * After a longer outage, an unused sequence number is the only remaining proof.
   */
  private async getExpiredOutcome(transaction: TransactionEntity, range: LedgerRange): Promise<Outcome> {
    const finishedAt = range.latest.closeTime;
    const isProven =
      range.oldest.closeTime <= transaction.createdAt || (await this.isSequenceUnused(transaction));
    return isProven
      ? { failureCode: 'expired', feeCharged: 0n, finishedAt }
      : { failureCode: 'outcome_unknown', feeCharged: null, finishedAt };
  }

  private async isSequenceUnused({ source, sequence }: TransactionEntity): Promise<boolean> {
    const account = await this.ledger.getAccount(source);
    return account !== null && account.sequence < BigInt(sequence);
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
  return {
    failureCode: status === 'SUCCESS' ? null : classifyResult(result, transaction.feePayer === 'operator'),
    feeCharged: result.feeCharged,
    ledger: ledger.sequence,
    finishedAt: ledger.closeTime,
  };
}
